import pLimit from 'p-limit';

import type { Result } from '../../core/result';
import type { DataServices } from '../services/data-services';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Gives the result of a run that starts after this call. Calls made while one waits share it. */
  run(): Promise<Result>;
  /** As `run`, unless a failure is being waited out. */
  nudge(): void;
  /** Cancels the retry, and waits for the run under way. */
  stop(): Promise<void>;
}

/** Work that runs one at a time, and again after a failure, backing off from 2 seconds to 5 minutes. */
export function createRetryingTask(
  services: Pick<DataServices, 'setTimer'>,
  work: () => Promise<Result>,
): RetryingTask {
  const runExclusive = pLimit(1);
  let waiting: Promise<Result> | null = null;
  let cancelRetry: (() => void) | undefined;
  let failureCount = 0;
  let stopped = false;

  async function attempt(): Promise<Result> {
    waiting = null;
    cancelRetry?.();
    const result = await work();
    failureCount = result.ok ? 0 : failureCount + 1;
    if (!result.ok && !stopped) {
      const delayMs = Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), LONGEST_RETRY_MS);
      cancelRetry = services.setTimer(delayMs, () => void run());
    }
    return result;
  }

  function run(): Promise<Result> {
    waiting ??= runExclusive(attempt);
    return waiting;
  }

  function nudge(): void {
    void runExclusive(async () => {
      if (failureCount === 0) void run();
    });
  }

  function stop(): Promise<void> {
    stopped = true;
    return runExclusive(async () => cancelRetry?.());
  }

  return { run, nudge, stop };
}
