import { createStore } from 'zustand/vanilla';

import { success, type Result } from '../../core/result';
import type { Watchable } from '../account';
import type { AccountContext } from '../account-context';
import type { Overview } from '../api/replies';
import type { RecordContents } from '../records/record-store';
import { createRetryingTask } from './retrying-task';
import { syncProperty } from './sync-property';
import { fetchOverview, sendSettings } from './sync-settings';

const POLL_MS = 15_000;

export interface SyncEngine {
  /** How the last pass ended. Null before the first. */
  outcome: Watchable<Result | null>;
  /** Sends the queue, and fetches whatever changed in the account. */
  sync(): Promise<Result>;
  /** Only sends the queue, which takes one request after an edit. */
  push(): void;
  stop(): Promise<void>;
}

function propertiesOutOfStep({ cursors }: RecordContents, overview: Overview): string[] {
  const listed = new Map(overview.properties.map(({ id, cursor }) => [id, cursor]));
  return [...listed.keys(), ...cursors.keys()].filter((id) => listed.get(id) !== cursors.get(id));
}

async function syncRows(context: AccountContext, outOfStep: readonly string[]): Promise<Result> {
  const scopes = new Set<string | null>(outOfStep);
  context.store.contents.pending.forEach(({ propertyId }) => scopes.add(propertyId));
  let outcome: Result = success();
  for (const propertyId of scopes) {
    const result = await (propertyId === null ? sendSettings(context) : syncProperty(context, propertyId));
    if (!result.ok && result.code === 'offline') return result;
    // Trouble with one property must not hold up the others.
    if (!result.ok) outcome = result;
  }
  return outcome;
}

export function createSyncEngine(context: AccountContext, onEmail: (email: string) => Promise<unknown>): SyncEngine {
  const { services, store } = context;
  const outcome = createStore<Result | null>(() => null);
  let wantsOverview = true;
  let cancelPoll: (() => void) | undefined;

  async function syncAccount(): Promise<Result> {
    const overview = await fetchOverview(context);
    if (!overview.ok) return overview;
    await onEmail(overview.value.email);
    const result = await syncRows(context, propertiesOutOfStep(store.contents, overview.value));
    if (!result.ok) return result;
    return store.update(({ times }) => {
      if (!times.has('listedAtMs')) times.set('listedAtMs', services.now().getTime());
    });
  }

  const task = createRetryingTask(services, async () => {
    // After a failure, the small account call finds out whether a large batch is worth building.
    const isWhole = wantsOverview || !outcome.getState()?.ok;
    wantsOverview = false;
    const result = await (isWhole ? syncAccount() : syncRows(context, []));
    if (isWhole || !result.ok) cancelPoll?.();
    if (isWhole && result.ok) cancelPoll = services.setTimer(POLL_MS, poll);
    outcome.setState(result, true);
    return result;
  });

  function sync(): Promise<Result> {
    wantsOverview = true;
    return task.run();
  }

  function poll(): void {
    if (services.isInView()) void sync();
  }

  async function stop(): Promise<void> {
    await task.stop();
    cancelPoll?.();
  }

  return { outcome, sync, push: () => void task.run(), stop };
}
