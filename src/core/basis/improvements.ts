import { yearOf, type CalendarDate } from '../dates';
import { signedAmountCents, type Category, type Expense } from '../records/expense';
import { whyLeftOut } from './expense-effect';
import { precedes, type StepUp } from './step-up';

/** Improvements still in place, at their full cost less money back. */
export interface Improvements {
  totalCents: number;
  /** Money back is not an improvement of its own. */
  count: number;
  /** Newest first. */
  byYear: { year: number; amountCents: number }[];
  /** Largest first. */
  byCategory: { category: Category; amountCents: number }[];
  beforeDeathCents: number;
}

export function totalImprovements(
  expenses: readonly Expense[],
  stepUp: StepUp | null,
  saleDate?: CalendarDate,
): Improvements {
  const years = new Map<number, number>();
  const categories = new Map<Category, number>();
  const totals = { totalCents: 0, count: 0, beforeDeathCents: 0 };
  for (const expense of expenses) {
    if (whyLeftOut(expense, saleDate) !== null) continue;
    const cents = signedAmountCents(expense);
    const year = yearOf(expense.date);
    years.set(year, (years.get(year) ?? 0) + cents);
    categories.set(expense.category, (categories.get(expense.category) ?? 0) + cents);
    totals.totalCents += cents;
    if (!expense.moneyBack) totals.count += 1;
    if (precedes(expense.date, stepUp)) totals.beforeDeathCents += cents;
  }
  return {
    ...totals,
    byYear: Array.from(years, ([year, amountCents]) => ({ year, amountCents })).sort((a, b) => b.year - a.year),
    byCategory: Array.from(categories, ([category, amountCents]) => ({ category, amountCents })).sort(
      (a, b) => b.amountCents - a.amountCents || (a.category < b.category ? -1 : 1),
    ),
  };
}
