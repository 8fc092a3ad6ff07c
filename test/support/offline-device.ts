import { randomUUID } from 'node:crypto';

import type { PropertyRecords } from '../../src/core/records/property-records';
import type { Settings } from '../../src/core/records/settings';
import type { Conflict, TableRow } from '../../src/core/records/tables';
import { openSignInStore, startSignIn, type SignIn } from '../../src/data/auth/sign-in-store';
import { MAX_UPLOAD_ATTEMPTS } from '../../src/data/files/upload-progress';
import { recordSchemas } from '../../src/data/records/record-store';
import { createRowReader } from '../../src/data/records/row-reader';
import { placed, rowKey } from '../../src/data/records/synced-row';
import { stampIfValid } from '../../src/data/records/validation-stamp';
import { JournalStore } from '../../src/data/store/journal-store';
import { createMemoryServices } from './memory-services';
import { settingsRow } from './records';
import { launch, rowsOf, valueOf } from './running-device';

export interface StoredState {
  homes?: PropertyRecords[];
  settings?: Partial<Settings> | null;
  /** Rows besides the homes' own, such as conflicts. */
  rows?: TableRow[];
  /** By document id. */
  files?: Record<string, Uint8Array>;
  uploads?: Record<string, 'pending' | 'failed'>;
  refused?: (TableRow & { message: string })[];
  /** Rows that crossed with the deletion of their property. */
  lateWork?: TableRow<'expenses' | 'documents'>[];
  known?: boolean;
  email?: string;
  refusal?: SignIn['refusal'];
}

/** The conflict row that the server keeps for a version that lost. */
export function aConflict({ table, row }: TableRow<Conflict['rowTable']>): TableRow<'conflicts'> {
  const { format, updatedAt } = row;
  const version = { format, changeId: randomUUID(), replaces: null, updatedAt, deleted: false };
  const propertyId = 'propertyId' in row ? row.propertyId : row.id;
  return {
    table: 'conflicts',
    row: { id: row.changeId, propertyId, ...version, rowTable: table, rowId: row.id, loser: row },
  };
}

/** The services of a device that signed in, synced these rows, and has been offline since. */
export async function createSignedInServices(state: StoredState = {}) {
  const { homes = [], settings = {}, known = true, email = 'owner@example.com', refusal = null } = state;
  const services = createMemoryServices();
  const userId = randomUUID();

  const signIns = valueOf(await openSignInStore(services));
  await startSignIn(signIns, { id: randomUUID(), userId, email, accessToken: 'a', refreshToken: 'r', refusal });
  await signIns.close();

  const rows = [...homes.flatMap(rowsOf), ...(state.rows ?? [])];
  if (settings) rows.push({ table: 'settings', row: settingsRow({ ...settings, id: userId }) });
  const storage = await services.openAccountStorage(userId);
  const files = Object.entries(state.files ?? {});
  await Promise.all(files.map(([id, bytes]) => storage.files.write(id, bytes)));

  const store = valueOf(await JournalStore.open(storage.records, recordSchemas));
  const readRow = createRowReader();
  await store.update((stored) => {
    if (known) stored.times.set('listedAtMs', Date.now());
    for (const each of rows) {
      stored.confirmed.set(rowKey(each.table, each.row.id), stampIfValid(placed(each), readRow));
    }
    for (const [id] of files) stored.files.set(id, { keptAtMs: Date.now() });
    for (const [id, upload] of Object.entries(state.uploads ?? {})) {
      const { propertyId } = stored.confirmed.get(rowKey('documents', id))!;
      stored.uploads.set(id, { propertyId, attempts: upload === 'failed' ? MAX_UPLOAD_ATTEMPTS : 0 });
    }
    for (const each of state.refused ?? []) {
      stored.refused.set(each.row.changeId, { ...placed(each), message: each.message });
    }
    for (const { table, row } of state.lateWork ?? []) {
      stored.lateWork.set(row.propertyId, [...(stored.lateWork.get(row.propertyId) ?? []), rowKey(table, row.id)]);
    }
  });
  await store.close();
  return services;
}

/** The same device, running. */
export async function offlineDevice(state: StoredState = {}) {
  return launch(await createSignedInServices(state));
}
