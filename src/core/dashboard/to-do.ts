import type { Basis } from '../basis/adjusted-basis';
import { expenseEffect } from '../basis/expense-effect';
import type { CalendarDate } from '../dates';
import type { DocumentCounts } from '../documents/document-owners';
import { checkExpenseDate, expenseDateLimits } from '../expenses/expense-date';
import { MAX_DOCUMENTS_PER_EXPENSE } from '../records/document';
import type { PropertyRecords } from '../records/property-records';

/** What stands between the records and a basis that would satisfy an auditor. */
export interface ToDo {
  backedCents: number;
  hasClosingStatement: boolean;
  unsureCount: number;
  /** Ids of improvements in the basis with no document of their own or of their project. */
  withoutReceipt: ReadonlySet<string>;
  /** By expense id: a rule that spans rows, which two valid edits can break together. */
  problems: ReadonlyMap<string, string>;
}

export function toDoOf(records: PropertyRecords, basis: Basis, counts: DocumentCounts, today: CalendarDate): ToDo {
  const limits = expenseDateLimits(records, today);
  const withoutReceipt = new Set<string>();
  const problems = new Map<string, string>();
  let unsureCount = 0;
  let unbackedCents = 0;
  let startingCents = basis.adjustedBasisCents;

  for (const expense of records.expenses) {
    const { countedCents } = expenseEffect(records.property, expense);
    const documentCount = counts.get(expense.id) ?? 0;
    startingCents -= countedCents;
    if (expense.classification === 'unsure') unsureCount += 1;
    if (countedCents > 0 && documentCount === 0 && !counts.has(expense.projectId ?? '')) {
      withoutReceipt.add(expense.id);
      unbackedCents += countedCents;
    }
    const date = checkExpenseDate(expense.date, limits);
    if (!date.ok) problems.set(expense.id, date.message);
    if (documentCount > MAX_DOCUMENTS_PER_EXPENSE)
      problems.set(expense.id, `It has more than ${MAX_DOCUMENTS_PER_EXPENSE} documents.`);
  }
  for (const { adjustment, countedCents } of basis.adjustments) {
    startingCents -= countedCents;
    if (countedCents > 0 && !counts.has(adjustment.id)) unbackedCents += countedCents;
  }

  const hasClosingStatement = records.documents.some((document) => document.closingStatement);
  if (!hasClosingStatement) unbackedCents += startingCents;
  const backedCents = Math.max(0, basis.adjustedBasisCents - unbackedCents);
  return { backedCents, hasClosingStatement, unsureCount, withoutReceipt, problems };
}
