import { firstDayOf, formatDate, lastDayOf, precisionOf, type CalendarDate, type PartialDate } from '../dates';
import { latestSaleEstimate, type PropertyRecords } from '../records/property-records';
import { failure, success, type Result } from '../result';

/** The days that an expense's date is held against. */
export interface ExpenseDateLimits {
  purchaseDate: CalendarDate;
  today: CalendarDate;
  spouseDeathDate: CalendarDate | null;
  saleDate: CalendarDate | null;
}

export type ExpenseDateProblem = 'before_purchase' | 'future' | 'straddles_death' | 'straddles_sale';

export function expenseDateLimits(records: PropertyRecords, today: CalendarDate): ExpenseDateLimits {
  return {
    purchaseDate: records.property.purchaseDate,
    today,
    spouseDeathDate: records.property.history.spouseDeath?.date ?? null,
    saleDate: latestSaleEstimate(records)?.saleDate ?? null,
  };
}

/** A year or a month is valid if any of its days is, unless its days would count differently from one another. */
export function checkExpenseDate(date: PartialDate, limits: ExpenseDateLimits): Result<void, ExpenseDateProblem> {
  const { purchaseDate, today, spouseDeathDate, saleDate } = limits;
  const firstDay = firstDayOf(date);
  const lastDay = lastDayOf(date);
  if (lastDay < purchaseDate) {
    return failure('before_purchase', `The date cannot be before the purchase date, ${formatDate(purchaseDate)}.`);
  }
  if (firstDay > today) return failure('future', 'The date cannot be in the future.');

  // Work on the very day of a death or a sale counts as earlier work.
  const straddles = (day: CalendarDate): boolean =>
    firstDay <= day && purchaseDate <= day && day < lastDay && day < today;
  if (spouseDeathDate !== null && straddles(spouseDeathDate)) {
    return failure('straddles_death', whichSideOf(`your spouse died on ${formatDate(spouseDeathDate)}`, date));
  }
  if (saleDate !== null && straddles(saleDate)) {
    return failure('straddles_sale', whichSideOf(`the sale on ${formatDate(saleDate)}`, date));
  }
  return success();
}

function whichSideOf(event: string, date: PartialDate): string {
  const missingPart = precisionOf(date) === 'year' ? 'month' : 'day';
  return `Was this before or after ${event}? Add the ${missingPart}, as near as you remember.`;
}
