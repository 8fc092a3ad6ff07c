import type { RecordTransaction } from './record-store';
import type { Place, PlacedRow } from './synced-row';

export function trashFile(transaction: RecordTransaction, documentId: string): void {
  if (transaction.files.has(documentId)) transaction.trash.set(documentId, true);
  transaction.files.delete(documentId);
  transaction.uploads.delete(documentId);
}

function clearProperty(transaction: RecordTransaction, propertyId: string): void {
  const isChild = (place: Place): boolean => place.propertyId === propertyId && place.table !== 'properties';
  for (const collection of [transaction.confirmed, transaction.refused]) {
    for (const [key, { table, row }] of collection.where(isChild)) {
      collection.delete(key);
      if (table === 'documents') trashFile(transaction, row.id);
    }
  }
  for (const [key, { table, versions }] of transaction.pending.where(isChild)) {
    transaction.pending.delete(key);
    if (table === 'documents') versions.forEach(({ id }) => trashFile(transaction, id));
  }
  transaction.lateWork.delete(propertyId);
}

/** Removes what goes with a final version: a deleted document's file, or all that an erased property held. */
export function clearAfterFinal(transaction: RecordTransaction, { table, row }: PlacedRow): void {
  for (const [changeId] of transaction.refused.where((change) => change.table === table && change.row.id === row.id)) {
    transaction.refused.delete(changeId);
  }
  if (table === 'documents') trashFile(transaction, row.id);
  if (table === 'properties') clearProperty(transaction, row.id);
}
