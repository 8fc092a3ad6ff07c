import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import { yearOf, type CalendarDate, type PartialDate } from './dates';
import { failure, success, type Result } from './result';

const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;
const UNREADABLE = failure('unreadable', 'Enter the date as month/day/year, like 6/15/2004.');

/** Reads a date as a US owner types it: "6/15/2004", "06152004", "June 15, 2004", "June 2004", "2004". */
export function parseTypedDate(text: string, today: CalendarDate): Result<PartialDate> {
  const cleaned = text
    .normalize('NFKC')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .trim();
  if (cleaned === '') return failure('empty', 'Enter a date.');
  const parts = cleaned
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3')
    .split(/[\s/.,-]+/)
    .filter(Boolean);
  const [yearText, monthText, dayText] = inYearMonthDayOrder(parts);
  if (yearText === undefined) return UNREADABLE;

  const year = yearText.length === 2 ? expandYear(Number(yearText), today) : Number(yearText);
  const month = monthText === undefined ? undefined : monthNumber(monthText);
  const day = dayText === undefined ? undefined : wholeNumber(dayText);
  if (Number.isNaN(month) || Number.isNaN(day)) return UNREADABLE;
  if (year < EARLIEST_YEAR || year > LATEST_YEAR) return failure('year', `Check the year: ${yearText}.`);
  if (!isExists(year, (month ?? 1) - 1, day ?? 1)) {
    return failure('no_such_day', 'There is no such day. Put the month first, like 6/15/2004.');
  }
  const known = [year, month, day].filter((part) => part !== undefined);
  return success(known.map((part) => String(part).padStart(2, '0')).join('-'));
}

/** What a date field shows for a stored date: "03/09/2011", "06/2004" or "1999". */
export function typedDateOf(date: PartialDate): string {
  const [year, ...monthAndDay] = date.split('-');
  return [...monthAndDay, year].join('/');
}

function inYearMonthDayOrder(parts: string[]): string[] {
  const [first = '', second = '', third = ''] = parts;
  if (parts.length <= 3 && /^\d{4}$/.test(first)) return parts;
  if (parts.length === 2 && /^\d{4}$/.test(second)) return [second, first];
  if (parts.length !== 3 || !/^(\d\d){1,2}$/.test(third)) return [];
  return /^\d/.test(second) ? [third, first, second] : [third, second, first];
}

/** A sale may be planned some years ahead; anything later than that is the last century. */
function expandYear(twoDigits: number, today: CalendarDate): number {
  const latest = yearOf(today) + 15;
  return latest - ((latest - twoDigits) % 100);
}

function monthNumber(text: string): number {
  if (/^\d/.test(text)) return wholeNumber(text);
  const name = text.toLowerCase();
  const months = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
  const index = months.findIndex((month) => enUS.localize.month(month).toLowerCase().startsWith(name));
  return name.length >= 3 && index >= 0 ? index + 1 : NaN;
}

function wholeNumber(text: string): number {
  return /^\d{1,2}$/.test(text) ? Number(text) : NaN;
}
