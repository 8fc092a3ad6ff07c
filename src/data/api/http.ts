import * as z from 'zod';

import { failure, type Failure, type Result } from '../../core/result';
import { parseJson } from '../json';
import type { DataServices } from '../services/data-services';

const HEADERS_TIMEOUT_MS = 20_000;
const BODY_TIMEOUT_MS = 120_000;
const MIN_BYTES_PER_MS = 20;

export interface Call<Value> {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  body?: { type: string; content: string | Uint8Array };
  /** The one status that means success. A hotel's Wi-Fi page answers 200 to anything. */
  status: number;
  replyBytes?: number;
  read(response: Response): Promise<Result<Value>>;
}

export type Reply<Value> = { ok: true; value: Value } | (Failure & { status?: number });
export type Send = <Value>(call: Call<Value>) => Promise<Reply<Value>>;

export interface Http {
  send<Value>(call: Call<Value>, accessToken?: string): Promise<Reply<Value>>;
  /** Ends the requests under way, and refuses new ones. */
  close(): void;
}

export const OFFLINE = failure('offline', 'Can’t reach the server. Check your connection and try again.');

const errorSchema = z.object({ code: z.string(), message: z.string() });

/** A response without the API's error body comes from a proxy or, with a 2xx status, from a captive portal. */
async function readErrorResponse(response: Response): Promise<Reply<never>> {
  const { ok, status } = response;
  const error = errorSchema.safeParse(parseJson(await response.text())).data;
  if (ok) return OFFLINE;
  if (error) return { ...failure(error.code, error.message), status };
  const message = `The request did not get through to the server (error ${status}). Try again later.`;
  return { ...failure('proxy_error', message), status };
}

export function createHttp(services: DataServices): Http {
  const inFlightRequests = new Set<AbortController>();
  let closed = false;

  async function send<Value>(call: Call<Value>, accessToken?: string): Promise<Reply<Value>> {
    if (closed) return OFFLINE;
    const request = new AbortController();
    const startTimeout = (timeoutMs: number, bytes = 0): (() => void) =>
      services.setTimer(timeoutMs + bytes / MIN_BYTES_PER_MS, () => request.abort());
    let cancelTimeout = startTimeout(HEADERS_TIMEOUT_MS, call.body?.content.length);

    async function fetchReply(): Promise<Reply<Value>> {
      const response = await services.fetch(services.serverUrl + call.path, {
        method: call.method,
        headers: {
          ...(call.body && { 'Content-Type': call.body.type }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: call.body?.content as BodyInit | undefined,
        signal: request.signal,
      });
      if (request.signal.aborted) return OFFLINE;
      cancelTimeout();
      cancelTimeout = startTimeout(BODY_TIMEOUT_MS, call.replyBytes);
      return response.status === call.status ? call.read(response) : readErrorResponse(response);
    }

    inFlightRequests.add(request);
    try {
      // The timeout must apply even if aborting does not reject a pending read of the body.
      const aborted = new Promise<Failure>((resolve) =>
        request.signal.addEventListener('abort', () => resolve(OFFLINE)),
      );
      return await Promise.race([fetchReply(), aborted]);
    } catch {
      return OFFLINE;
    } finally {
      cancelTimeout();
      inFlightRequests.delete(request);
    }
  }

  function close(): void {
    closed = true;
    inFlightRequests.forEach((request) => request.abort());
  }

  return { send, close };
}
