import { failure, success, type Result } from '../../core/result';
import type { AccountFiles, KeptFile } from '../account';
import type { AccountContext } from '../account-context';
import { shownVersion, type RecordTransaction } from '../records/record-store';
import { trashFile } from '../records/removal';
import { rowKey } from '../records/synced-row';
import type { FileFolder } from '../services/data-services';
import { attemptStorage } from '../store/storage-failure';
import { createRetryingTask } from '../sync/retrying-task';
import { describeFile } from './describe-file';

/** Another tab may be between keeping a file and saving its row. */
const ABANDONED_AFTER_MS = 7 * 24 * 60 * 60_000;

export interface KeptFiles extends Pick<AccountFiles, 'keep' | 'discard'> {
  put(documentId: string, bytes: Uint8Array): Promise<Result>;
  /** Removes files that were kept long ago and belong to no row and no draft. */
  sweep(isInDraft: (documentId: string) => boolean): Promise<void>;
  stop(): Promise<void>;
}

function hasRow(transaction: RecordTransaction, id: string): boolean {
  const shown = shownVersion(transaction, rowKey('documents', id));
  return shown ? !shown.row.deleted : transaction.refused.where(({ row }) => row.id === id).length > 0;
}

/** The files on this device: putting them there, and removing them when their documents go. */
export function createKeptFiles({ services, store }: AccountContext, folder: FileFolder): KeptFiles {
  const emptying = createRetryingTask(services, async () => {
    const ids = [...store.contents.trash.keys()];
    const removed = await attemptStorage(() => Promise.all(ids.map((id) => folder.remove(id))));
    return removed.ok ? store.update(({ trash }) => ids.forEach((id) => trash.delete(id))) : removed;
  });
  store.subscribe(() => {
    if (store.contents.trash.size > 0) emptying.nudge();
  });

  async function put(id: string, bytes: Uint8Array): Promise<Result> {
    const written = await attemptStorage(() => folder.write(id, bytes));
    if (!written.ok) return written;
    return store.update((transaction) => {
      transaction.files.set(id, { keptAtMs: services.now().getTime() });
      transaction.trash.delete(id);
      if (shownVersion(transaction, rowKey('documents', id))?.row.deleted) trashFile(transaction, id);
    });
  }

  async function keep(bytes: Uint8Array, id = services.newId()): Promise<Result<KeptFile>> {
    const described = await describeFile(services, bytes);
    if (!described.ok) return described;
    const row = shownVersion(store.contents, rowKey('documents', id))?.row;
    if (row && 'sha256' in row && row.sha256 !== described.value.sha256) {
      return failure('different_file', 'This document already has a different file.');
    }
    const stored = await put(id, bytes);
    return stored.ok ? success({ id, ...described.value }) : stored;
  }

  /** What cannot be removed now is found again by the sweep at a later launch. */
  async function removeRowless(choose: (transaction: RecordTransaction) => string[]): Promise<void> {
    await store.update((transaction) => choose(transaction).forEach((id) => trashFile(transaction, id)));
    await emptying.run();
  }

  function sweep(isInDraft: (documentId: string) => boolean): Promise<void> {
    const cutoffMs = services.now().getTime() - ABANDONED_AFTER_MS;
    return removeRowless((transaction) =>
      transaction.files
        .where(({ keptAtMs }) => keptAtMs < cutoffMs)
        .map(([id]) => id)
        .filter((id) => !hasRow(transaction, id) && !isInDraft(id)),
    );
  }

  function discard(id: string): Promise<void> {
    return removeRowless((transaction) => (hasRow(transaction, id) ? [] : [id]));
  }

  return { keep, put, sweep, discard, stop: emptying.stop };
}
