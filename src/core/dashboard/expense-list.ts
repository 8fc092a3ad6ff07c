import { yearOf } from '../dates';
import {
  CATEGORY_LABELS,
  signedAmountCents,
  standingOf,
  type Category,
  type Expense,
  type Standing,
} from '../records/expense';
import type { ExpenseSearch } from './search';
import type { ToDo } from './to-do';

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

export function newestFirst(expenses: readonly Expense[]): Expense[] {
  return [...expenses].sort((a, b) => ((a.date === b.date ? a.id < b.id : a.date > b.date) ? -1 : 1));
}

export function filterExpenses(
  expenses: readonly Expense[],
  filter: ExpenseFilter,
  toDo: ToDo,
  search: ExpenseSearch,
): Expense[] {
  const { year, category, showing } = filter;
  const matchesQuery = search(filter.query);
  const isShown = (expense: Expense): boolean => {
    if (showing === 'without_receipt') return toDo.withoutReceipt.has(expense.id);
    if (showing === 'to_check') return toDo.problems.has(expense.id);
    return showing === null || standingOf(expense) === showing;
  };
  return expenses.filter(
    (expense) =>
      (year === null || yearOf(expense.date) === year) &&
      (category === null || expense.category === category) &&
      isShown(expense) &&
      matchesQuery(expense),
  );
}

export interface GroupHeading {
  heading: string;
  /** Of the rows beneath it, counted or not. */
  spentCents: number;
}

/** By year, except that missing receipts are worth chasing from the largest down. Takes the rows newest first. */
export function withHeadings(expenses: readonly Expense[], showing: Showing | null): (GroupHeading | Expense)[] {
  const bySize = showing === 'without_receipt';
  const items: (GroupHeading | Expense)[] = [];
  let group: GroupHeading | undefined;
  for (const expense of bySize ? [...expenses].sort((a, b) => b.amountCents - a.amountCents) : expenses) {
    const heading = bySize ? 'Largest first' : expense.date.slice(0, 4);
    if (group?.heading !== heading) {
      group = { heading, spentCents: 0 };
      items.push(group);
    }
    group.spentCents += signedAmountCents(expense);
    items.push(expense);
  }
  return items;
}
