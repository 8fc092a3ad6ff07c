import { lastDayOf, type CalendarDate, type PartialDate } from '../dates';
import { adjustmentEffects, type BasisRecords } from './adjustment-effects';
import { ADJUSTMENT_KINDS } from './adjustment-kinds';
import { whyLeftOut } from './expense-effect';
import { stepUpOf } from './step-up';

export interface StraddlingEntry {
  table: 'expenses' | 'adjustments';
  id: string;
  title: string;
  date: PartialDate;
  amountCents: number;
}

/**
 * Counted entries whose year or month has days on both sides of a spouse's death, largest first. The forms reject
 * such a date, so these were saved before the death was recorded.
 */
export function listEntriesStraddlingDeath(records: BasisRecords, saleDate?: CalendarDate): StraddlingEntry[] {
  const deathDate = stepUpOf(records.property, saleDate)?.date;
  if (deathDate === undefined) return [];
  const isStraddling = (date: PartialDate): boolean => deathDate.startsWith(date) && lastDayOf(date) > deathDate;

  const expenses = records.expenses
    .filter((expense) => isStraddling(expense.date) && whyLeftOut(expense, saleDate) === null)
    .map((expense): StraddlingEntry => ({ ...expense, table: 'expenses' }));
  const adjustments = adjustmentEffects(records, saleDate)
    .filter(({ effectiveDate, beforeStepUpCents }) => beforeStepUpCents !== 0 && isStraddling(effectiveDate))
    // A credit takes the date of its expense, which is listed already.
    .filter(({ adjustment, expense }) => expense === null || ADJUSTMENT_KINDS[adjustment.kind].tie !== 'credit')
    .map(({ adjustment }): StraddlingEntry => {
      return { ...adjustment, table: 'adjustments', title: ADJUSTMENT_KINDS[adjustment.kind].label };
    });
  return [...expenses, ...adjustments].sort((first, second) => second.amountCents - first.amountCents);
}
