import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import path from 'node:path';

import { Client } from 'pg';

import { putHome, request, requestOk, type Caller } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { waitUntil } from '../../dev/stack/wait-until';
import { aDocument, aHome, anExpense, aProject, fileFields } from '../support/records';

const BLOCKED_STATEMENTS = `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** For tests and hooks that start JVMs. */
export const PROCESS_TEST_TIMEOUT_MS = 180_000;

/** The paths of all files under `filesDir`, relative to it. */
export function listStoredFiles(filesDir: string) {
  return readdirSync(filesDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(filesDir, path.join(entry.parentPath, entry.name)));
}

/** Stores a property and a document's row. The file is not uploaded. */
export async function createDocument(caller: Caller, sizeBytes = 500_000) {
  const bytes = Buffer.alloc(sizeBytes, '%PDF-1.7');
  const document = aDocument({ mime: 'application/pdf', ...fileFields(bytes) });
  await putHome(caller, aHome({ documents: [document] }));
  return { path: `/documents/${document.id}`, bytes };
}

type TestDocument = Awaited<ReturnType<typeof createDocument>>;

export async function isDownloadIntact(caller: Caller, document: TestDocument) {
  return document.bytes.equals(await requestOk(caller, `GET ${document.path}`));
}

/** Sends all but the last byte, and waits until the server has created its temporary file. */
export async function startPausedUpload(caller: Caller, document: TestDocument, filesDir: string) {
  const upload = createHttpRequest(caller.serverUrl + document.path, {
    method: 'PUT',
    agent: false,
    headers: { Authorization: `Bearer ${caller.accessToken}`, 'Content-Length': document.bytes.length },
  });
  const status = once(upload, 'response').then(
    ([response]: IncomingMessage[]) => response!.resume().statusCode,
    () => 'connection lost',
  );
  upload.write(document.bytes.subarray(0, -1));
  await waitUntil(() => listStoredFiles(filesDir).some((file) => file.startsWith('incoming')));
  return {
    finishUpload() {
      upload.end(document.bytes.subarray(-1));
      return status;
    },
  };
}

/**
 * Sends an expense and a project while holding a lock on `projects`. When this returns, the server's transaction has
 * inserted the expense and is blocked on the project.
 */
export async function startBlockedBatch(caller: Caller, databaseUrl: string) {
  const home = aHome();
  await putHome(caller, home);
  const propertyId = home.property.id;
  const recordsPath = `/properties/${propertyId}/records`;
  const changes = [
    { table: 'expenses', row: anExpense({ propertyId }) },
    { table: 'projects', row: aProject({ propertyId }) },
  ];
  const sendBatch = () => request(caller, `PUT ${recordsPath}`, { changes });

  const lockHolder = new Client(databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE projects IN SHARE MODE');
  const response = sendBatch().catch(() => 'connection lost');
  await waitUntil(async () => (await query(databaseUrl, BLOCKED_STATEMENTS)).length > 0);
  return {
    response,
    sendBatch,
    releaseLock: () => lockHolder.end(),
    listStoredTables: async () => Object.keys((await requestOk(caller, `GET ${recordsPath}`)).rows).sort(),
  };
}
