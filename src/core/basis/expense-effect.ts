import { firstDayOf, type CalendarDate } from '../dates';
import { signedAmountCents, type Expense } from '../records/expense';
import type { Property } from '../records/property';
import { precedes, stepUpOf, stepUpReason, survivingCents } from './step-up';

/** What one record does to the adjusted basis, and why. */
export interface BasisEffect {
  /** Negative when it lowers the basis. */
  countedCents: number;
  reason: string;
}

type ExpenseFacts = Pick<Expense, 'date' | 'amountCents' | 'moneyBack' | 'classification' | 'replacedDate'>;

/** Null for an improvement that is part of the home: today, or on the day of a sale. */
export function whyLeftOut(expense: ExpenseFacts, saleDate?: CalendarDate): string | null {
  if (expense.classification === 'repair') return 'Repairs and upkeep do not add to the basis.';
  if (expense.classification === 'unsure') return 'It is not counted until you decide that it is an improvement.';
  if (saleDate !== undefined && firstDayOf(expense.date) > saleDate) return 'It is dated after the sale.';
  if (expense.replacedDate !== null && (saleDate === undefined || firstDayOf(expense.replacedDate) <= saleDate)) {
    return 'It was replaced or removed, so it is no longer part of the home.';
  }
  return null;
}

export function expenseEffect(property: Property, expense: ExpenseFacts): BasisEffect {
  const leftOut = whyLeftOut(expense);
  if (leftOut !== null) return { countedCents: 0, reason: leftOut };
  const stepUp = stepUpOf(property);
  const countedCents = survivingCents(signedAmountCents(expense), expense.date, stepUp);
  if (precedes(expense.date, stepUp)) return { countedCents, reason: stepUpReason(stepUp) };
  return {
    countedCents,
    reason: expense.moneyBack ? 'Money back on an improvement lowers the basis.' : 'An improvement adds to the basis.',
  };
}
