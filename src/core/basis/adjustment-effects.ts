import { firstDayOf, yearOf, type CalendarDate, type PartialDate } from '../dates';
import type { Adjustment, AdjustmentKind } from '../records/adjustment';
import type { Expense } from '../records/expense';
import type { Property } from '../records/property';
import type { PropertyRecords } from '../records/property-records';
import { ADJUSTMENT_KINDS, isPurchaseAdjustment } from './adjustment-kinds';
import { whyLeftOut, type BasisEffect } from './expense-effect';
import { precedes, stepUpOf, stepUpReason, survivingCents } from './step-up';

const FIRST_DAY_OF_SELLER_POINTS_RULE = '1991-01-01';

export type BasisRecords = Pick<PropertyRecords, 'property' | 'expenses' | 'adjustments'>;

export interface AdjustmentEffect extends BasisEffect {
  adjustment: Adjustment;
  expense: Expense | null;
  /** A credit goes by the date of its work, even when the money came the next spring. */
  effectiveDate: PartialDate;
  /** The signed amount on the worksheet, where a step-up has lines of its own. */
  beforeStepUpCents: number;
}

type AdjustmentFacts = Pick<Adjustment, 'kind' | 'date' | 'amountCents' | 'expenseId'>;

export function adjustmentEffects(records: BasisRecords, saleDate?: CalendarDate): AdjustmentEffect[] {
  const tiedIds = new Set(records.adjustments.map((adjustment) => adjustment.expenseId));
  const tied = new Map<string | null, Expense>(
    records.expenses.filter((expense) => tiedIds.has(expense.id)).map((expense) => [expense.id, expense]),
  );
  return records.adjustments.map((adjustment) => {
    const expense = tied.get(adjustment.expenseId) ?? null;
    return { adjustment, expense, ...getAdjustmentEffect(records.property, adjustment, expense, saleDate) };
  });
}

export function getAdjustmentEffect(
  property: Property,
  adjustment: AdjustmentFacts,
  expense: Expense | null,
  saleDate?: CalendarDate,
): Omit<AdjustmentEffect, 'adjustment' | 'expense'> {
  const { sign, tie } = ADJUSTMENT_KINDS[adjustment.kind];
  const stepUp = stepUpOf(property, saleDate);
  const followsExpense = tie === 'credit' && adjustment.expenseId !== null;
  const ownDate = isPurchaseAdjustment(adjustment.kind) ? property.purchaseDate : adjustment.date;
  const effectiveDate = followsExpense && expense ? expense.date : ownDate;
  const omissionReason = followsExpense
    ? whyCreditIsLeftOut(expense, saleDate)
    : findOmissionReason(adjustment.kind, effectiveDate, property, saleDate);
  const beforeStepUpCents = omissionReason === null ? sign * adjustment.amountCents : 0;
  const direction = sign > 0 ? 'It adds to the basis.' : 'It lowers the basis.';
  return {
    effectiveDate,
    beforeStepUpCents,
    countedCents: survivingCents(beforeStepUpCents, effectiveDate, stepUp),
    reason: omissionReason ?? (precedes(effectiveDate, stepUp) ? stepUpReason(stepUp) : direction),
  };
}

// Lines 5e and 5f of Pub. 523's Worksheet 2 subtract only credits on work that is itself in the basis.
function whyCreditIsLeftOut(expense: Expense | null, saleDate?: CalendarDate): string | null {
  if (expense === null) return 'The expense that it was for has been deleted.';
  return whyLeftOut(expense, saleDate) === null ? null : 'The work that it was for is not in the basis.';
}

function findOmissionReason(
  kind: AdjustmentKind,
  date: PartialDate,
  property: Property,
  saleDate?: CalendarDate,
): string | null {
  const { sign, hint, tie } = ADJUSTMENT_KINDS[kind];
  if (sign === 0) return hint;
  if (kind === 'seller_paid_points' && property.purchaseDate < FIRST_DAY_OF_SELLER_POINTS_RULE) {
    return 'Seller-paid points do not lower the basis of a home bought before 1991.';
  }
  if (saleDate === undefined) return null;
  // Depreciation is often dated at the end of the sale year. A credit, casualty loss or payout can settle a year later.
  const lastDecreaseYear = yearOf(saleDate) + (tie === undefined ? 0 : 1);
  const isAfterSale = sign < 0 ? yearOf(date) > lastDecreaseYear : firstDayOf(date) > saleDate;
  return isAfterSale ? 'It is dated after the sale.' : null;
}
