import { stepUpOf } from '../basis/step-up';
import { firstDayOf, formatDate, lastDayOf, precisionOf, type CalendarDate, type PartialDate } from '../dates';
import { latestSaleEstimate, type PropertyRecords } from '../records/property-records';
import { failure, success, type Result } from '../result';
import { parseTypedDate } from '../typed-date';
import { typedField, type TypedField } from '../typed-fields';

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
    spouseDeathDate: stepUpOf(records.property)?.date ?? null,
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

export function typedExpenseDate(limits: ExpenseDateLimits): TypedField<PartialDate> {
  return checkedDate(limits.today, 'Enter a date.', (date) => checkExpenseDate(date, limits));
}

/** When work was replaced or removed. It leaves the basis whichever side of a death that was. */
export function typedReplacedDate(workDate: PartialDate, limits: ExpenseDateLimits): TypedField<PartialDate> {
  return checkedDate(limits.today, 'Enter the date on which it was replaced.', (date) =>
    lastDayOf(date) < firstDayOf(workDate)
      ? failure('before_work', `It cannot have been replaced before the date of the work, ${formatDate(workDate)}.`)
      : checkExpenseDate(date, { ...limits, spouseDeathDate: null }),
  );
}

function checkedDate(
  today: CalendarDate,
  whenEmpty: string,
  check: (date: PartialDate) => Result,
): TypedField<PartialDate> {
  return typedField((text) => {
    const date = parseTypedDate(text, today);
    if (!date.ok && date.code === 'empty') return failure(date.code, whenEmpty);
    const checked = date.ok ? check(date.value) : date;
    return checked.ok ? date : checked;
  });
}

function whichSideOf(event: string, date: PartialDate): string {
  const missingPart = precisionOf(date) === 'year' ? 'month' : 'day';
  return `Was this before or after ${event}? Add the ${missingPart}, as near as you remember.`;
}
