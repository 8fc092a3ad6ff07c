// Validating every stored row at launch is slow without a JIT. A confirmed row is validated once, and stamped with
// the hash of the schemas that it passed. An app with other schemas ignores the stamp.
import { ROW_SCHEMA_HASH } from '../../core/records/schema-hash';
import type { RecordStore, StampedRow } from './record-store';
import type { RowReader } from './row-reader';

export function hasCurrentStamp({ schemaHash }: StampedRow): boolean {
  return schemaHash === ROW_SCHEMA_HASH;
}

export function stampIfValid(version: StampedRow, readRow: RowReader): StampedRow {
  const isValid = !version.row.erased && readRow(version.table, version.row).ok;
  return isValid ? { ...version, schemaHash: ROW_SCHEMA_HASH } : version;
}

/** Stamps the valid rows that another version of the app stored, so that only one launch validates them. */
export async function refreshStamps(store: RecordStore, readRow: RowReader): Promise<void> {
  let stampedCount = 0;
  const result = await store.update(({ confirmed }) => {
    for (const [key, version] of confirmed.where((stored) => !hasCurrentStamp(stored))) {
      const stamped = stampIfValid(version, readRow);
      if (hasCurrentStamp(stamped)) confirmed.set(key, stamped);
    }
    stampedCount = confirmed.staged.size;
  });
  // Until it is compacted, the journal holds each stamped row twice.
  if (result.ok && stampedCount > 0) await store.compact();
}
