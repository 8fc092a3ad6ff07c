import { createStore } from 'zustand/vanilla';

import { failure, success, type Result } from '../../core/result';
import type { Watchable } from '../account';
import type { AccountContext } from '../account-context';
import { putFile } from '../api/calls';
import type { Reply } from '../api/http';
import { rowKey } from '../records/synced-row';
import type { FileFolder } from '../services/data-services';
import { attemptStorage } from '../store/storage-failure';
import { createRetryingTask, type RetryingTask } from '../sync/retrying-task';
import type { SyncEngine } from '../sync/sync-engine';
import { MAX_UPLOAD_ATTEMPTS, uploadProgress, type UploadActivity, type UploadProgress } from './upload-progress';

const GONE = failure('file_gone', 'A file is no longer on this device. Delete its document and attach it again.');
const NOT_KEPT = failure('file_not_kept', 'The server did not keep a file. It will be sent again.');

/** An ended session, a rate limit, and an unavailable server or database. */
const TRANSIENT_STATUSES = [401, 429, 502, 503, 504];

/** A failure that is unrelated to the file, and so does not count towards `MAX_UPLOAD_ATTEMPTS`. */
function isTransientFailure(reply: Reply<void>): boolean {
  return !reply.ok && (reply.code === 'offline' || TRANSIENT_STATUSES.some((status) => status === reply.status));
}

export interface Uploader extends Pick<RetryingTask, 'run' | 'stop'> {
  progress: Watchable<UploadProgress>;
  retry(documentId: string): Promise<void>;
}

/** Uploads each file that this device has and the server says it lacks. */
export function createUploader(
  { services, store, send }: AccountContext,
  folder: FileFolder,
  engine: SyncEngine,
): Uploader {
  const { uploads, files, confirmed } = store.contents;
  const activity: UploadActivity = { uploadingId: null, sentIds: new Set(), problems: new Map() };
  const progress = createStore(() => uploadProgress(store.contents, activity));
  const publish = (): void => progress.setState(uploadProgress(store.contents, activity));
  let interruptedId: string | null = null;

  function isDue(id: string): boolean {
    const hasAttemptsLeft = (uploads.get(id)?.attempts ?? Infinity) < MAX_UPLOAD_ATTEMPTS;
    return hasAttemptsLeft && files.has(id) && confirmed.has(rowKey('documents', id)) && !activity.sentIds.has(id);
  }

  function setAttempts(id: string, count: (attempts: number) => number): Promise<Result> {
    return store.update((transaction) => {
      const upload = transaction.uploads.get(id);
      if (upload) transaction.uploads.set(id, { ...upload, attempts: count(upload.attempts) });
    });
  }

  async function sendFile(id: string): Promise<Reply<void>> {
    const bytes = await attemptStorage(() => folder.read(id));
    if (!bytes.ok) return bytes;
    return bytes.value ? send(putFile(id, bytes.value)) : GONE;
  }

  async function attemptUpload(id: string): Promise<Reply<void>> {
    activity.uploadingId = id;
    publish();
    const result = await sendFile(id);
    activity.problems.delete(id);
    if (result.ok) activity.sentIds.add(id);
    else if (isTransientFailure(result)) interruptedId = id;
    else {
      activity.problems.set(id, result.message);
      await setAttempts(id, (attempts) => attempts + 1);
    }
    activity.uploadingId = null;
    publish();
    return result;
  }

  /** A file counts as uploaded for good only under a cursor, since only a cursor reveals a restored server. */
  async function confirmSent(): Promise<Result> {
    const synced = await engine.sync();
    if (!synced.ok) return synced;
    const notKept = [...activity.sentIds].filter((id) => uploads.has(id));
    activity.sentIds.clear();
    publish();
    return notKept.length > 0 ? NOT_KEPT : success();
  }

  async function uploadAll(): Promise<Result> {
    if (!engine.outcome.getState()?.ok) return success();
    // Start after the file whose connection broke, so that it cannot hold up the rest.
    const ids = [...uploads.keys()];
    const start = ids.findIndex((id) => id === interruptedId) + 1;
    let outcome: Result = success();
    for (const id of ids.slice(start).concat(ids.slice(0, start))) {
      if (!isDue(id)) continue;
      const result = await attemptUpload(id);
      if (result.ok) continue;
      if (isTransientFailure(result)) return result;
      outcome = result;
    }
    const confirmation = activity.sentIds.size > 0 ? await confirmSent() : success();
    return outcome.ok ? confirmation : outcome;
  }

  const task = createRetryingTask(services, uploadAll);
  store.subscribe((writes) => {
    if (writes.some(([collection]) => collection === 'uploads' || collection === 'files')) publish();
  });
  engine.outcome.subscribe((outcome, previous) => {
    if (outcome?.ok && previous?.ok) task.nudge();
    else if (outcome?.ok) void task.run();
  });

  async function retry(documentId: string): Promise<void> {
    const reset = await setAttempts(documentId, () => 0);
    if (!reset.ok) activity.problems.set(documentId, reset.message);
    publish();
    void engine.sync().then(task.run);
  }

  return { progress, retry, run: task.run, stop: task.stop };
}
