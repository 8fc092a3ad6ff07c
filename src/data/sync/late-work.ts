import { shownVersion, type RecordTransaction } from '../records/record-store';
import { rowKey, type PlacedRow } from '../records/synced-row';

interface Crossing {
  propertyId: string;
  /** The device showed the property as deleted before this reply. */
  wasDeleted: boolean;
  sent: readonly PlacedRow[];
  /** Versions in the reply that other devices made. */
  foreign: readonly PlacedRow[];
}

function isWork({ table, row }: PlacedRow): boolean {
  return table !== 'properties' && table !== 'conflicts' && !row.deleted;
}

/** Notes work that crossed with the property's deletion: theirs if this device deleted it, and its own otherwise. */
export function noteLateWork(transaction: RecordTransaction, crossing: Crossing): void {
  const { propertyId, wasDeleted, sent, foreign } = crossing;
  const property = shownVersion(transaction, rowKey('properties', propertyId));
  if (!property?.row.deleted || property.row.erased) return transaction.lateWork.delete(propertyId);

  const unsent = transaction.pending
    .where((change) => change.propertyId === propertyId)
    .flatMap(([key]) => shownVersion(transaction, key) ?? []);
  const work = (wasDeleted ? foreign : sent.concat(unsent)).filter(isWork);
  if (work.length === 0) return;
  const keys = work.map(({ table, row }) => rowKey(table, row.id));
  transaction.lateWork.set(propertyId, [...new Set(keys.concat(transaction.lateWork.get(propertyId) ?? []))]);
}
