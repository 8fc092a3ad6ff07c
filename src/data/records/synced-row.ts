import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import type { Version } from '../../core/records/fields';
import type { TableRow } from '../../core/records/tables';

/** What every format of every row has. Sync reads no more, so it can carry rows that this app cannot show. */
export interface SyncedRow {
  id: string;
  changeId: string;
  replaces: string | null;
  updatedAt: string;
  deleted: boolean;
  erased?: boolean;
}

/** The property is null for the settings. The table may be one that only a newer app knows. */
export interface Place {
  table: string;
  propertyId: string | null;
}

export interface PlacedRow extends Place {
  row: SyncedRow;
}

// These guards run for every row at launch, where `z.object` would allocate a copy of each.
function isSyncedRow(value: unknown): value is SyncedRow {
  const row = value as Partial<SyncedRow> | null | undefined;
  return (
    typeof row?.id === 'string' &&
    typeof row.changeId === 'string' &&
    (row.replaces === null || typeof row.replaces === 'string') &&
    typeof row.updatedAt === 'string' &&
    typeof row.deleted === 'boolean'
  );
}

export function isPlacedRow(value: unknown): value is PlacedRow {
  const version = value as Partial<PlacedRow> | null | undefined;
  return (
    typeof version?.table === 'string' &&
    (version.propertyId === null || typeof version.propertyId === 'string') &&
    isSyncedRow(version.row)
  );
}

/** Validates the sync fields and preserves all others. */
export const syncedRowSchema = z.custom<SyncedRow>(isSyncedRow);

export function placed(change: TableRow): PlacedRow {
  if (change.table === 'settings') return { ...change, propertyId: null };
  return { ...change, propertyId: change.table === 'properties' ? change.row.id : change.row.propertyId };
}

export function rowKey(table: string, id: string): string {
  return `${table}/${id}`;
}

/** No later version can undo "Delete forever", or the deletion of a document. */
export function isFinal({ table, row }: PlacedRow): boolean {
  return row.erased === true || (table === 'documents' && row.deleted);
}

export function isLater(row: SyncedRow, other: SyncedRow): boolean {
  return row.updatedAt === other.updatedAt ? row.changeId > other.changeId : row.updatedAt > other.updatedAt;
}

const NO_STAMP: Partial<Version> = { changeId: '', replaces: null, updatedAt: '' };

export function saysTheSame(row: object, other: object): boolean {
  return isEqual({ ...row, ...NO_STAMP }, { ...other, ...NO_STAMP });
}
