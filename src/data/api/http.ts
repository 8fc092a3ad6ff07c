import * as z from 'zod';

import { failure, type Failure, type Result } from '../../core/result';
import { parseJson } from '../json';
import type { DataServices } from '../services/data-services';

const ANSWER_LIMIT_MS = 20_000;
const BODY_LIMIT_MS = 120_000;
const SLOWEST_BYTES_PER_MS = 20;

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

async function refusalOf(response: Response): Promise<Reply<never>> {
  const error = errorSchema.safeParse(parseJson(await response.text())).data;
  // Any other answer is not our server's, but that of a proxy in front of it or of a network's sign-in page.
  return error && !response.ok ? { ...failure(error.code, error.message), status: response.status } : OFFLINE;
}

export function createHttp(services: DataServices): Http {
  const underWay = new Set<AbortController>();
  let closed = false;

  async function send<Value>(call: Call<Value>, accessToken?: string): Promise<Reply<Value>> {
    if (closed) return OFFLINE;
    const request = new AbortController();
    const abortAfter = (limitMs: number, bytes = 0): (() => void) =>
      services.setTimer(limitMs + bytes / SLOWEST_BYTES_PER_MS, () => request.abort());
    let cancelLimit = abortAfter(ANSWER_LIMIT_MS, call.body?.content.length);

    async function exchange(): Promise<Reply<Value>> {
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
      cancelLimit();
      cancelLimit = abortAfter(BODY_LIMIT_MS, call.replyBytes);
      return response.status === call.status ? call.read(response) : refusalOf(response);
    }

    underWay.add(request);
    try {
      // The limit must hold even where an abort leaves the reading of a body unsettled.
      const aborted = new Promise<Failure>((resolve) =>
        request.signal.addEventListener('abort', () => resolve(OFFLINE)),
      );
      return await Promise.race([exchange(), aborted]);
    } catch {
      return OFFLINE;
    } finally {
      cancelLimit();
      underWay.delete(request);
    }
  }

  function close(): void {
    closed = true;
    underWay.forEach((request) => request.abort());
  }

  return { send, close };
}
