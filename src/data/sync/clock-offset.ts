import type { RecordTransaction } from '../records/record-store';

/** Within this, a difference is only the reply's time on the way, and not worth a write. */
const TOLERANCE_MS = 2_000;

export function noteServerTime(transaction: RecordTransaction, serverTime: string, deviceTime: Date): void {
  const offsetMs = Date.parse(serverTime) - deviceTime.getTime();
  const knownMs = transaction.times.get('clockOffsetMs') ?? 0;
  if (Math.abs(offsetMs - knownMs) > TOLERANCE_MS) transaction.times.set('clockOffsetMs', offsetMs);
}
