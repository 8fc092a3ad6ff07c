import { oldestFirst, unattachedDocuments } from '../documents/document-owners';
import type { DocumentRow } from '../records/document';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';

/** The documents that wait for an expense, oldest first. */
export function receiptPile(records: PropertyRecords): DocumentRow[] {
  return unattachedDocuments(records).filter(({ closingStatement }) => !closingStatement);
}

/** Skipped receipts stay in the pile, behind the one in hand. */
export function receiptsAfter(receipt: DocumentRow, pile: readonly DocumentRow[]): DocumentRow[] {
  return pile.filter((other) => other.id !== receipt.id && oldestFirst(receipt, other) < 0);
}

export function attachEdit(receipt: DocumentRow, expenseId: string): Edit {
  return { table: 'documents', row: { ...receipt, expenseId, adjustmentId: null, projectId: null } };
}
