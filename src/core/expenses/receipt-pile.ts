import { countDocuments, oldestFirst, unattachedDocuments } from '../documents/document-owners';
import { MAX_DOCUMENTS_PER_EXPENSE, type DocumentRow } from '../records/document';
import type { Expense } from '../records/expense';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';
import { failure, success, type Result } from '../result';

/** The documents that wait for an expense, oldest first. */
export function receiptPile(records: PropertyRecords): DocumentRow[] {
  return unattachedDocuments(records).filter(({ closingStatement }) => !closingStatement);
}

/** Skipped receipts stay in the pile, behind the one in hand. */
export function receiptsAfter(receipt: DocumentRow, pile: readonly DocumentRow[]): DocumentRow[] {
  return pile.filter((other) => other.id !== receipt.id && oldestFirst(receipt, other) < 0);
}

/** `extraFileCount` is the number of new files that are attached in the same write. */
export function attachReceipt(
  receipt: DocumentRow,
  expense: Expense,
  documents: readonly DocumentRow[],
  extraFileCount: number = 0,
): Result<Edit> {
  const attachedCount = countDocuments(documents).get(expense.id) ?? 0;
  if (attachedCount + extraFileCount < MAX_DOCUMENTS_PER_EXPENSE) return success(attachEdit(receipt, expense.id));
  return failure(
    'full',
    `“${expense.title}” already has ${MAX_DOCUMENTS_PER_EXPENSE} documents, the most it can hold.`,
  );
}

export function attachEdit(receipt: DocumentRow, expenseId: string): Edit {
  return { table: 'documents', row: { ...receipt, expenseId, adjustmentId: null, projectId: null } };
}
