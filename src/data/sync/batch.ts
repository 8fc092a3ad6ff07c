import { shownVersion, type PendingChange, type RecordContents } from '../records/record-store';
import { rowKey, type PlacedRow, type SyncedRow } from '../records/synced-row';

const MAX_CHANGES = 2_000;
/** A character takes three bytes at most, which keeps a batch under the server's 8 MB. */
const MAX_CHARACTERS = 2_000_000;

/** The SHA-256 of each file that this device has yet to upload. */
function collectUnsentFileHashes(contents: RecordContents): Set<unknown> {
  const hashes = new Set<unknown>();
  for (const id of contents.uploads.keys()) {
    const row = shownVersion(contents, rowKey('documents', id))?.row;
    if (row && 'sha256' in row && contents.files.has(id)) hashes.add(row.sha256);
  }
  return hashes;
}

/** The next changes of one property to send: its own row first, and each row's versions in order. */
export function nextBatch(contents: RecordContents, propertyId: string): PlacedRow[] {
  const { pending } = contents;
  const unsentFileHashes = collectUnsentFileHashes(contents);
  const batch: PlacedRow[] = [];
  let characters = 0;

  // A move to another property copies a document and deletes the original. The server must have one file throughout.
  const isAwaitingCopy = (row: SyncedRow): boolean =>
    row.deleted && 'sha256' in row && unsentFileHashes.has(row.sha256);

  function appendVersions({ table, versions }: PendingChange): boolean {
    for (const row of versions) {
      if (batch.length === MAX_CHANGES || characters > MAX_CHARACTERS) return false;
      if (isAwaitingCopy(row)) continue;
      characters += JSON.stringify(row).length;
      batch.push({ table, propertyId, row });
    }
    return true;
  }

  const property = pending.get(rowKey('properties', propertyId));
  if (property) appendVersions(property);
  for (const change of pending.values()) {
    if (change.propertyId === propertyId && change !== property && !appendVersions(change)) break;
  }
  return batch;
}
