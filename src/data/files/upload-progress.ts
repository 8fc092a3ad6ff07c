import type { SyncStatus } from '../account';
import type { RecordContents } from '../records/record-store';

export const MAX_UPLOAD_ATTEMPTS = 5;

export interface UploadProgress {
  states: SyncStatus['uploads'];
  /** Files that this device has and the server lacks. */
  unsentCount: number;
  /** Those of them that have attempts left. */
  waitingCount: number;
  /** Why one of them was turned down. */
  problem: string | null;
}

/** Held in memory only, so that `uploading` is `pending` again after a launch. */
export interface UploadActivity {
  uploadingId: string | null;
  /** The server has taken these, and the next sync will confirm it. */
  sentIds: Set<string>;
  problems: Map<string, string>;
}

export function uploadProgress({ uploads, files }: RecordContents, activity: UploadActivity): UploadProgress {
  const states = new Map<string, 'pending' | 'uploading' | 'failed'>();
  let unsentCount = 0;
  let waitingCount = 0;
  uploads.forEach(({ attempts }, id) => {
    if (activity.sentIds.has(id)) return;
    const hasFailed = attempts >= MAX_UPLOAD_ATTEMPTS;
    if (hasFailed) states.set(id, 'failed');
    else states.set(id, id === activity.uploadingId ? 'uploading' : 'pending');
    if (files.has(id)) unsentCount += 1;
    if (files.has(id) && !hasFailed) waitingCount += 1;
  });
  const problem = [...activity.problems].find(([id]) => states.has(id))?.[1] ?? null;
  return { states, unsentCount, waitingCount, problem };
}
