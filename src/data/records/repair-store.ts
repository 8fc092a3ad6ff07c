import type { Result } from '../../core/result';
import type { FileFolder } from '../services/data-services';
import { attemptStorage } from '../store/storage-failure';
import type { RecordStore } from './record-store';

/** Ids of the pending uploads whose bytes are in `folder` but missing from the `files` index. */
async function findUnindexedUploads({ contents }: RecordStore, folder: FileFolder): Promise<string[]> {
  const documentIds: string[] = [];
  for (const id of contents.uploads.keys()) {
    if (!contents.files.has(id) && (await folder.read(id))) documentIds.push(id);
  }
  return documentIds;
}

/** Recovers from a missing or corrupt journal entry. Without cursors, the next sync downloads every row. */
export async function repairStore(store: RecordStore, folder: FileFolder, now: Date): Promise<Result> {
  const unindexedIds = await attemptStorage(() => findUnindexedUploads(store, folder));
  if (!unindexedIds.ok) return unindexedIds;
  const repaired = await store.update(({ cursors, files }) => {
    for (const propertyId of store.contents.cursors.keys()) cursors.delete(propertyId);
    for (const id of unindexedIds.value) files.set(id, { keptAtMs: now.getTime() });
  });
  // Compaction drops the corrupt entry. If it fails, the repair runs again at the next launch.
  if (repaired.ok) void store.compact();
  return repaired;
}
