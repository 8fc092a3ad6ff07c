import type * as z from 'zod';

import { failure, success } from '../../core/result';
import type { KeptFile } from '../account';
import { parseJson } from '../json';
import type { PlacedRow, SyncedRow } from '../records/synced-row';
import { OFFLINE, type Call } from './http';
import { overviewSchema, pullSchema, tokensSchema, type Overview, type Pull, type Tokens } from './replies';

const UNREADABLE = failure('unreadable_reply', 'The server’s answer could not be read. The app may need an update.');

function json(content: object): Call<unknown>['body'] {
  return { type: 'application/json', content: JSON.stringify(content) };
}

function answering<Value>(schema: z.ZodType<Value>): Pick<Call<Value>, 'status' | 'read'> {
  return {
    status: 200,
    async read(response) {
      const content = parseJson(await response.text());
      if (content === undefined) return OFFLINE;
      const parsed = schema.safeParse(content);
      return parsed.success ? success(parsed.data) : UNREADABLE;
    },
  };
}

function answeringNothing(status: 202 | 204): Pick<Call<void>, 'status' | 'read'> {
  return { status, read: async () => success() };
}

export function postForTokens(path: string, content: object): Call<Tokens> {
  return { method: 'POST', path, body: json(content), ...answering(tokensSchema) };
}

export function postForMail(path: string, content: object): Call<void> {
  return { method: 'POST', path, body: json(content), ...answeringNothing(202) };
}

export function post(path: string, content: object): Call<void> {
  return { method: 'POST', path, body: json(content), ...answeringNothing(204) };
}

export function getAccount(): Call<Overview> {
  return { method: 'GET', path: '/account', ...answering(overviewSchema) };
}

export function deleteAccount(): Call<void> {
  return { method: 'DELETE', path: '/account', ...answeringNothing(204) };
}

export function putSettings(row: SyncedRow): Call<Overview> {
  return { method: 'PUT', path: '/account/settings', body: json({ row }), ...answering(overviewSchema) };
}

export function getRecords(propertyId: string, cursor: string | null): Call<Pull> {
  const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
  return { method: 'GET', path: `/properties/${propertyId}/records${query}`, ...answering(pullSchema) };
}

export function putRecords(propertyId: string, cursor: string | null, batch: readonly PlacedRow[]): Call<Pull> {
  const body = json({ cursor, changes: batch.map(({ table, row }) => ({ table, row })) });
  return { method: 'PUT', path: `/properties/${propertyId}/records`, body, ...answering(pullSchema) };
}

export function putFile(documentId: string, bytes: Uint8Array): Call<void> {
  const body = { type: 'application/octet-stream', content: bytes };
  return { method: 'PUT', path: `/documents/${documentId}`, body, ...answeringNothing(204) };
}

export function getFile(file: KeptFile): Call<Uint8Array> {
  return {
    method: 'GET',
    path: `/documents/${file.id}`,
    status: 200,
    replyBytes: file.sizeBytes,
    read: async (response) => success(new Uint8Array(await response.arrayBuffer())),
  };
}
