import { formatDate, lastDayOf } from '../dates';
import type { DocumentRow } from '../records/document';
import type { Expense } from '../records/expense';
import type { Property } from '../records/property';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';
import { failure, success, type Result } from '../result';

export interface Move {
  edits: Edit[];
  /** Each file has to be kept under its new id before the edits are saved. */
  fileCopies: { document: DocumentRow; copyId: string }[];
}

/** A row belongs to one property for life, so moving it makes a copy there, with its credits and documents. */
export function moveToProperty(
  expenses: readonly Expense[],
  from: PropertyRecords,
  to: Property,
  newId: () => string,
): Result<Move> {
  const early = expenses.find((expense) => lastDayOf(expense.date) < to.purchaseDate);
  if (early) {
    return failure(
      'before_purchase',
      `“${early.title}” is from before you got ${to.nickname}, on ${formatDate(to.purchaseDate)}. Nothing was moved.`,
    );
  }

  const copyIds = new Map<string | null, string>();
  const move: Move = { edits: [], fileCopies: [] };
  function copy({ table, row }: Edit, links: Record<string, string | null>): string {
    const id = newId();
    copyIds.set(row.id, id);
    move.edits.push(
      { table, row: { ...row, ...links, id, propertyId: to.id, changeId: undefined } } as Edit,
      { table, row: { ...row, deleted: true } } as Edit,
    );
    return id;
  }

  for (const row of expenses) copy({ table: 'expenses', row }, { projectId: null, importId: null });
  for (const row of from.adjustments) {
    const expenseId = copyIds.get(row.expenseId);
    if (expenseId) copy({ table: 'adjustments', row }, { expenseId });
  }
  for (const row of from.documents) {
    const links = {
      expenseId: copyIds.get(row.expenseId) ?? null,
      adjustmentId: copyIds.get(row.adjustmentId) ?? null,
      projectId: null,
    };
    if (links.expenseId ?? links.adjustmentId)
      move.fileCopies.push({ document: row, copyId: copy({ table: 'documents', row }, links) });
  }
  return success(move);
}
