import { yearOf } from '../dates';
import type { Expense } from '../records/expense';

export const NO_IMPROVEMENTS = 'No improvements recorded';

/** Which expenses an export lists. It never changes the basis. A null year leaves that end open. */
export interface Selection {
  fromYear: number | null;
  toYear: number | null;
  includeRepairs: boolean;
}

export const EVERYTHING: Selection = { fromYear: null, toYear: null, includeRepairs: true };

/** Oldest first. */
export function selectExpenses(expenses: readonly Expense[], selection: Selection): Expense[] {
  return inDateOrder(expenses.filter((expense) => isSelected(expense, selection)));
}

export function isSelected(expense: Expense, { fromYear, toYear, includeRepairs }: Selection): boolean {
  const year = yearOf(expense.date);
  return (
    year >= (fromYear ?? year) && year <= (toYear ?? year) && (includeRepairs || expense.classification !== 'repair')
  );
}

/** Ties go by id, so that every device numbers the items alike. */
export function inDateOrder<Row extends { id: string; date: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((one, other) =>
    (one.date === other.date ? one.id < other.id : one.date < other.date) ? -1 : 1,
  );
}

/** "2010 to 2015", or null for all years. */
export function describeYears({ fromYear, toYear }: Selection): string | null {
  if (fromYear === null) return toYear === null ? null : `${toYear} and earlier`;
  if (toYear === null) return `${fromYear} and later`;
  return fromYear === toYear ? String(fromYear) : `${fromYear} to ${toYear}`;
}
