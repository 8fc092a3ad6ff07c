import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SyncStatus, Watchable } from '../account';
import type { Uploader } from '../files/uploader';
import type { RecordStore } from '../records/record-store';
import type { SyncEngine } from './sync-engine';

export function createSyncStatus(
  store: RecordStore,
  engine: SyncEngine,
  uploader: Uploader,
  storageWasDamaged: boolean,
): Watchable<SyncStatus> {
  function computeStatus(): SyncStatus {
    const outcome = engine.outcome.getState();
    const { states, unsentCount, waitingCount, problem } = uploader.progress.getState();
    const pendingChangeCount = store.contents.pending.size;
    const counts = { pendingChangeCount, unsentFileCount: unsentCount, uploads: states, storageWasDamaged };
    if (outcome && !outcome.ok) {
      return { ...counts, phase: outcome.code === 'offline' ? 'offline' : 'failing', problem: outcome.message };
    }
    const isBusy = outcome === null || pendingChangeCount > 0 || waitingCount > 0;
    return { ...counts, phase: isBusy ? 'syncing' : 'synced', problem };
  }

  const status = createStore(computeStatus);
  function updateStatus(): void {
    const next = computeStatus();
    if (!shallow(status.getState(), next)) status.setState(next, true);
  }
  store.subscribe(updateStatus);
  engine.outcome.subscribe(updateStatus);
  uploader.progress.subscribe(updateStatus);
  return status;
}
