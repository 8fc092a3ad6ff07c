import { failure, success, type Result } from '../../core/result';
import type { AccountFiles, KeptFile } from '../account';
import type { AccountContext } from '../account-context';
import { shownVersion, type RecordContents } from '../records/record-store';
import { rowKey } from '../records/synced-row';
import type { FileFolder } from '../services/data-services';
import { attemptStorage } from '../store/storage-failure';
import { createRetryingTask } from '../sync/retrying-task';
import { describeFile } from './describe-file';

/** Another tab may be between keeping a file and saving its row. */
const ABANDONED_AFTER_MS = 7 * 24 * 60 * 60_000;

export interface KeptFiles extends Pick<AccountFiles, 'keep' | 'discard'> {
  /** Keeps nothing if the document was deleted while its file was on the way. */
  keepDownload(documentId: string, bytes: Uint8Array): Promise<Result>;
  /** Removes files that were kept long ago and belong to no row and no draft, such as one that `discard` missed. */
  sweep(isInDraft: (documentId: string) => boolean): Promise<Result>;
  stop(): Promise<void>;
}

function hasRow(contents: RecordContents, id: string): boolean {
  const shown = shownVersion(contents, rowKey('documents', id));
  return shown ? !shown.row.deleted : [...contents.refused.values()].some(({ row }) => row.id === id);
}

/** The files on this device: putting them there, and removing them when their documents go. */
export function createKeptFiles({ services, store }: AccountContext, folder: FileFolder): KeptFiles {
  const { contents } = store;

  // The bytes go first, since a full device has no room to note anything until they do.
  async function remove(ids: readonly string[]): Promise<Result> {
    const removed = await attemptStorage(() => Promise.all(ids.map((id) => folder.remove(id))));
    if (!removed.ok) return removed;
    return store.update(({ files, trash }) => {
      ids.forEach((id) => files.delete(id));
      ids.forEach((id) => trash.delete(id));
    });
  }

  const emptying = createRetryingTask(services, () => remove([...contents.trash.keys()]));
  store.subscribe(() => {
    if (contents.trash.size > 0) emptying.nudge();
  });

  async function put(id: string, bytes: Uint8Array, isWanted: () => boolean): Promise<Result> {
    const written = await attemptStorage(() => folder.write(id, bytes));
    if (!written.ok) return written;
    const noted = await store.update(({ files }) => {
      if (isWanted()) files.set(id, { keptAtMs: services.now().getTime() });
    });
    if (!contents.files.has(id)) await remove([id]);
    return noted;
  }

  async function keep(bytes: Uint8Array, id = services.newId()): Promise<Result<KeptFile>> {
    const described = await describeFile(services, bytes);
    if (!described.ok) return described;
    const row = shownVersion(contents, rowKey('documents', id))?.row;
    if (row && 'sha256' in row && row.sha256 !== described.value.sha256) {
      return failure('different_file', 'This document already has a different file.');
    }
    const stored = await put(id, bytes, () => !row?.deleted);
    return stored.ok ? success({ id, ...described.value }) : stored;
  }

  function sweep(isInDraft: (documentId: string) => boolean): Promise<Result> {
    const cutoffMs = services.now().getTime() - ABANDONED_AFTER_MS;
    const old = [...contents.files].flatMap(([id, { keptAtMs }]) => (keptAtMs < cutoffMs ? [id] : []));
    return remove([...contents.trash.keys(), ...old.filter((id) => !hasRow(contents, id) && !isInDraft(id))]);
  }

  async function discard(id: string): Promise<void> {
    // Its row may be in a save that is still being written, here or in another tab.
    const caughtUp = await store.catchUp();
    if (caughtUp.ok && !hasRow(contents, id)) await remove([id]);
  }

  const keepDownload: KeptFiles['keepDownload'] = (id, bytes) => put(id, bytes, () => hasRow(contents, id));

  return { keep, keepDownload, sweep, discard, stop: emptying.stop };
}
