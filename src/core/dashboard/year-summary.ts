import { expenseEffect } from '../basis/expense-effect';
import type { DocumentCounts } from '../documents/document-owners';
import { checkExpenseDate, type ExpenseDateLimits } from '../expenses/expense-date';
import { hasCents } from '../money';
import { MAX_DOCUMENTS_PER_EXPENSE } from '../records/document';
import { sumSignedCents, type Expense } from '../records/expense';
import type { Property } from '../records/property';

/** The inputs of a summary besides its expenses. */
export interface SummaryContext {
  property: Property;
  dateLimits: ExpenseDateLimits;
  documentCounts: DocumentCounts;
}

export interface YearSummary {
  year: number;
  /** Newest first. */
  expenses: readonly Expense[];
  /** The ids of `expenses` and of their projects. The summary depends on their document counts. */
  ownerIds: ReadonlySet<string>;
  /** Includes the expenses that are not in the basis. */
  spentCents: number;
  hasCents: boolean;
  /** The year's part of the basis. */
  countedCents: number;
  /** The part of `countedCents` that belongs to `idsWithoutReceipt`. */
  unbackedCents: number;
  unsureCount: number;
  /** Improvements in the basis that have no document, and whose project has none. */
  idsWithoutReceipt: ReadonlySet<string>;
  /** By expense id: a violated rule that spans rows, which two valid edits can break together. */
  problems: ReadonlyMap<string, string>;
}

export function summarizeYear(year: number, expenses: readonly Expense[], context: SummaryContext): YearSummary {
  const ownerIds = new Set<string>();
  const idsWithoutReceipt = new Set<string>();
  const problems = new Map<string, string>();
  let countedCents = 0;
  let unbackedCents = 0;

  for (const expense of expenses) {
    ownerIds.add(expense.id);
    if (expense.projectId !== null) ownerIds.add(expense.projectId);

    const effect = expenseEffect(context.property, expense);
    countedCents += effect.countedCents;
    if (effect.countedCents > 0 && !hasReceipt(expense, context.documentCounts)) {
      idsWithoutReceipt.add(expense.id);
      unbackedCents += effect.countedCents;
    }

    const problem = findProblem(expense, context);
    if (problem !== null) problems.set(expense.id, problem);
  }

  return {
    year,
    expenses: [...expenses].sort(compareNewestFirst),
    ownerIds,
    spentCents: sumSignedCents(expenses),
    hasCents: expenses.some(({ amountCents }) => hasCents(amountCents)),
    countedCents,
    unbackedCents,
    unsureCount: expenses.filter(({ classification }) => classification === 'unsure').length,
    idsWithoutReceipt,
    problems,
  };
}

function hasReceipt({ id, projectId }: Expense, documentCounts: DocumentCounts): boolean {
  return documentCounts.has(id) || (projectId !== null && documentCounts.has(projectId));
}

function findProblem({ id, date }: Expense, { dateLimits, documentCounts }: SummaryContext): string | null {
  if ((documentCounts.get(id) ?? 0) > MAX_DOCUMENTS_PER_EXPENSE) {
    return `It has more than ${MAX_DOCUMENTS_PER_EXPENSE} documents.`;
  }
  const dateCheck = checkExpenseDate(date, dateLimits);
  return dateCheck.ok ? null : dateCheck.message;
}

function compareNewestFirst(a: Expense, b: Expense): number {
  if (a.date !== b.date) return a.date > b.date ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}
