import type { Edit } from '../../core/records/tables';
import type { Failure } from '../../core/result';
import type { AttentionItem, SettleChoice } from '../account';
import { saveEdits, type Editing } from './edits';
import { enqueue } from './queue';
import { shownVersion, type RecordTransaction } from './record-store';
import { trashFile } from './removal';
import { rowKey } from './synced-row';

type ConflictItem = Extract<AttentionItem, { kind: 'conflict' }>;

function settleConflict(editing: Editing, { id, current, other }: ConflictItem, keepOther: boolean): Failure | void {
  const conflict = shownVersion(editing.transaction, rowKey('conflicts', id));
  const { changeId, updatedAt } = current.row;
  const closing = conflict ? [{ table: 'conflicts', row: { ...conflict.row, deleted: true } }] : [];
  const choosing = keepOther ? [{ table: other.table, row: { ...other.row, changeId, updatedAt } }] : [];
  return saveEdits(editing, [...choosing, ...closing] as Edit[]);
}

function retryRefused(transaction: RecordTransaction, changeId: string): void {
  const refused = transaction.refused.get(changeId);
  if (!refused) return;
  // A new property's rows were refused along with it.
  const together = transaction.refused.where(
    (other) => other === refused || (refused.table === 'properties' && other.propertyId === refused.propertyId),
  );
  for (const [id, { table, propertyId, row }] of together) {
    transaction.refused.delete(id);
    enqueue(transaction, { table, propertyId, row });
  }
}

function discardRefused(transaction: RecordTransaction, changeId: string): void {
  const refused = transaction.refused.get(changeId);
  transaction.refused.delete(changeId);
  if (refused?.table === 'documents' && !shownVersion(transaction, rowKey('documents', refused.row.id))) {
    trashFile(transaction, refused.row.id);
  }
}

export function settle(editing: Editing, item: AttentionItem, choice: SettleChoice): Failure | void {
  switch (item.kind) {
    case 'conflict':
      return settleConflict(editing, item, choice === 'other');
    case 'refused':
      return (choice === 'discard' ? discardRefused : retryRefused)(editing.transaction, item.id);
    case 'work_under_deleted_property':
      return editing.transaction.lateWork.delete(item.property.id);
  }
}
