import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 25;

/** Polls `condition` until it gives a truthy value, and returns that value. `description` is for the timeout's error. */
export async function waitUntil<Value>(
  condition: () => Value | Promise<Value>,
  description: string = String(condition),
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = await condition();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
