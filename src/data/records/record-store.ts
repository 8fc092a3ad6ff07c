import * as z from 'zod';

import type { Contents, JournalStore, Schemas } from '../store/journal-store';
import type { Transaction } from '../store/transaction';
import { isFinal, isPlacedRow, syncedRowSchema, type Place, type PlacedRow, type SyncedRow } from './synced-row';

/** One row's versions that the server has not acknowledged, oldest first. */
export interface PendingChange extends Place {
  versions: SyncedRow[];
}

export interface StampedRow extends PlacedRow {
  /** Identifies the row schemas that `row` passed. See validation-stamp.ts. */
  schemaHash?: string;
}

interface RecordShape {
  /** By row key: the server's version, as of the property's cursor. */
  confirmed: StampedRow;
  /** By row key. */
  pending: PendingChange;
  /** By change id. */
  refused: PlacedRow & { message: string };
  /** By property id. */
  cursors: string;
  /** By property id: the keys of rows that were changed while another device deleted it. */
  lateWork: string[];
  /** By document id: the server lacks the file. */
  uploads: { propertyId: string | null; attempts: number };
  /** By document id: this device has the file. */
  files: { keptAtMs: number };
  /** By document id: the file is yet to be removed from this device. */
  trash: true;
  /** `listedAtMs` is set once the first sync is through. `clockOffsetMs` is the server's time less the device's. */
  times: number;
}

export type RecordStore = JournalStore<RecordShape>;
export type RecordContents = Contents<RecordShape>;
export type RecordTransaction = Transaction<RecordShape>;

const propertyId = z.string().nullable();
const place = { table: z.string(), propertyId };

export const recordSchemas: Schemas<RecordShape> = {
  confirmed: { validate: isPlacedRow },
  pending: z.object({ ...place, versions: z.array(syncedRowSchema).min(1) }),
  refused: z.object({ ...place, row: syncedRowSchema, message: z.string() }),
  cursors: z.string(),
  lateWork: z.array(z.string()),
  uploads: z.object({ propertyId, attempts: z.int() }),
  files: z.object({ keptAtMs: z.number() }),
  trash: z.literal(true),
  times: z.number(),
};

/** The version that the device shows: the last pending one, on top of the confirmed one. */
export function shownVersion(source: RecordContents | RecordTransaction, key: string): StampedRow | undefined {
  const confirmed = source.confirmed.get(key);
  const pending = source.pending.get(key);
  const row = pending?.versions[pending.versions.length - 1];
  if (!pending || !row || (confirmed && isFinal(confirmed))) return confirmed;
  return { table: pending.table, propertyId: pending.propertyId, row };
}
