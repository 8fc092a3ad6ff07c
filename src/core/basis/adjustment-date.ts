import { firstDayOf, lastDayOf, type PartialDate } from '../dates';
import { checkExpenseDate, type ExpenseDateLimits } from '../expenses/expense-date';
import type { AdjustmentKind } from '../records/adjustment';
import { failure, success, type Result } from '../result';
import { isDepreciation, LAST_DAY_OF_EXCLUDABLE_DEPRECIATION } from './adjustment-kinds';

/** An expense's rules hold, except that a postponed gain comes from a sale that may precede the purchase. */
export function checkAdjustmentDate(kind: AdjustmentKind, date: PartialDate, limits: ExpenseDateLimits): Result {
  const startsUnderOldLaw = firstDayOf(date) <= LAST_DAY_OF_EXCLUDABLE_DEPRECIATION;
  if (isDepreciation(kind) && startsUnderOldLaw && lastDayOf(date) > LAST_DAY_OF_EXCLUDABLE_DEPRECIATION) {
    return failure('straddles_1997', 'The rules changed on May 7, 1997. Give a date before or after that day.');
  }
  const checked = checkExpenseDate(date, { ...limits, saleDate: null });
  return !checked.ok && checked.code === 'before_purchase' && kind === 'postponed_gain' ? success() : checked;
}
