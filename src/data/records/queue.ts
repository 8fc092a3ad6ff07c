import type { RecordTransaction } from './record-store';
import { clearAfterFinal } from './removal';
import { isFinal, rowKey, type PlacedRow } from './synced-row';

export function enqueue(transaction: RecordTransaction, change: PlacedRow): void {
  const { table, propertyId, row } = change;
  const key = rowKey(table, row.id);
  const earlier = row.erased ? [] : (transaction.pending.get(key)?.versions ?? []);
  transaction.pending.set(key, { table, propertyId, versions: [...earlier, row] });

  if (table === 'properties') transaction.lateWork.delete(row.id);
  if (row.erased) transaction.confirmed.delete(key);
  if (isFinal(change)) clearAfterFinal(transaction, change);
  else if (table === 'documents' && !transaction.confirmed.has(key)) {
    transaction.uploads.set(row.id, { propertyId, attempts: 0 });
  }
}

/** Queues a version that the server once had and has lost, ahead of any later edit of it. */
export function sendAgain(transaction: RecordTransaction, lost: PlacedRow): void {
  const { table, propertyId, row } = lost;
  const key = rowKey(table, row.id);
  const queued = isFinal(lost) ? [] : (transaction.pending.get(key)?.versions ?? []);
  const isQueued = queued.some((version) => version.changeId === row.changeId);
  if (!isQueued) transaction.pending.set(key, { table, propertyId, versions: [row, ...queued] });
  transaction.confirmed.delete(key);
}

export function dequeue(transaction: RecordTransaction, { table, row }: PlacedRow): void {
  const key = rowKey(table, row.id);
  const pending = transaction.pending.get(key);
  if (!pending) return;
  const versions = pending.versions.filter((version) => version.changeId !== row.changeId);
  if (versions.length === 0) transaction.pending.delete(key);
  else transaction.pending.set(key, { ...pending, versions });
}

/** Moves a refused change to "Needs attention", unless the user has already replaced it. */
export function setAside(transaction: RecordTransaction, change: PlacedRow, message: string): void {
  const { changeId, id } = change.row;
  const versions = transaction.pending.get(rowKey(change.table, id))?.versions ?? [];
  const isQueued = versions.some((version) => version.changeId === changeId);
  const isReplaced = versions.some((version) => version.replaces === changeId);
  if (isQueued && !isReplaced) transaction.refused.set(changeId, { ...change, message });
  dequeue(transaction, change);
}
