import {
  CATEGORY_LABELS,
  standingOf,
  sumSignedCents,
  type Category,
  type Expense,
  type Standing,
} from '../records/expense';
import type { ExpenseSearch } from './search';
import type { YearSummary } from './year-summary';

export type Showing = Standing | 'without_receipt' | 'to_check';

export const SHOWING_LABELS: Record<Showing, string> = {
  improvement: 'Improvements',
  repair: 'Repairs',
  unsure: 'Unsure',
  replaced: 'Replaced',
  without_receipt: 'No receipt',
  to_check: 'To check',
};

export interface ExpenseFilter {
  query: string;
  year: number | null;
  category: Category | null;
  showing: Showing | null;
}

export const NO_FILTER: ExpenseFilter = { query: '', year: null, category: null, showing: null };

/** "Unsure, Roofing, 2019, “deck”", or nothing when the list is whole. */
export function describeFilter({ query, year, category, showing }: ExpenseFilter): string {
  const sought = query.trim();
  return [showing && SHOWING_LABELS[showing], category && CATEGORY_LABELS[category], year, sought && `“${sought}”`]
    .filter(Boolean)
    .join(', ');
}

export interface ExpenseGroup {
  heading: string;
  expenses: readonly Expense[];
  /** Includes the expenses that are not in the basis. */
  spentCents: number;
}

/** Groups the expenses that match `filter` by year, newest first. Missing receipts form one group, largest first. */
export function listExpenseGroups(
  years: readonly YearSummary[],
  filter: ExpenseFilter,
  search: ExpenseSearch,
): ExpenseGroup[] {
  const groups = years
    .filter(({ year }) => filter.year === null || year === filter.year)
    .map((summary) => filterYear(summary, filter, search))
    .filter(({ expenses }) => expenses.length > 0);
  if (filter.showing !== 'without_receipt' || groups.length === 0) return groups;

  const expenses = groups.flatMap((group) => group.expenses).sort((a, b) => b.amountCents - a.amountCents);
  return [{ heading: 'Largest first', expenses, spentCents: sumSignedCents(expenses) }];
}

function filterYear(summary: YearSummary, filter: ExpenseFilter, search: ExpenseSearch): ExpenseGroup {
  const { query, category, showing } = filter;
  const heading = String(summary.year);
  if (query === '' && category === null && showing === null) {
    return { heading, expenses: summary.expenses, spentCents: summary.spentCents };
  }

  const matchesQuery = search(query);
  function matchesShowing(expense: Expense): boolean {
    if (showing === 'without_receipt') return summary.idsWithoutReceipt.has(expense.id);
    if (showing === 'to_check') return summary.problems.has(expense.id);
    return showing === null || standingOf(expense) === showing;
  }
  const expenses = summary.expenses.filter(
    (expense) =>
      (category === null || expense.category === category) && matchesShowing(expense) && matchesQuery(expense),
  );
  return { heading, expenses, spentCents: sumSignedCents(expenses) };
}
