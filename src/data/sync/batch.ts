import type { PendingChange, RecordContents } from '../records/record-store';
import { rowKey, type PlacedRow } from '../records/synced-row';

const MAX_CHANGES = 2_000;
/** A character takes three bytes at most, which keeps a batch under the server's 8 MB. */
const MAX_CHARACTERS = 2_000_000;

/** The next changes of one property to send: its own row first, and each row's versions in order. */
export function nextBatch({ pending }: RecordContents, propertyId: string): PlacedRow[] {
  const batch: PlacedRow[] = [];
  let characters = 0;

  function takeWhole({ table, versions }: PendingChange): boolean {
    for (const row of versions) {
      if (batch.length === MAX_CHANGES || characters > MAX_CHARACTERS) return false;
      characters += JSON.stringify(row).length;
      batch.push({ table, propertyId, row });
    }
    return true;
  }

  const property = pending.get(rowKey('properties', propertyId));
  if (property) takeWhole(property);
  for (const change of pending.values()) {
    if (change.propertyId === propertyId && change !== property && !takeWhole(change)) break;
  }
  return batch;
}
