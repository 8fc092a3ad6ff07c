import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** `2011-03-09`. A day has no time zone, and days compare as text. */
export type CalendarDate = string;

/** `1999`, `2004-06` or `2011-03-09`: as exact as the owner remembers. */
export type PartialDate = string;

/** The day on the device's own calendar at that instant. */
export function calendarDateOf(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function precisionOf(date: PartialDate): 'year' | 'month' | 'day' {
  if (date.length === 4) return 'year';
  return date.length === 7 ? 'month' : 'day';
}

export function yearOf(date: PartialDate): number {
  return Number(date.slice(0, 4));
}

export function firstDayOf(date: PartialDate): CalendarDate {
  return `${date}-01-01`.slice(0, 10);
}

export function lastDayOf(date: PartialDate): CalendarDate {
  const precision = precisionOf(date);
  if (precision === 'day') return date;
  return precision === 'year' ? `${date}-12-31` : calendarDateOf(lastDayOfMonth(parseISO(date)));
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return calendarDateOf(addDaysToDate(parseISO(date), days));
}

export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return calendarDateOf(addMonthsToDate(parseISO(date), months));
}

export function addYears(date: CalendarDate, years: number): CalendarDate {
  return addMonths(date, years * 12);
}

export function daysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Mar 9, 2011", "Jun 2004" or "1999". Pickers and reports call it for every expense, where date-fns is too slow. */
export function formatDate(date: PartialDate): string {
  const precision = precisionOf(date);
  if (precision === 'year') return date;
  const monthName = MONTH_NAMES[Number(date.slice(5, 7)) - 1];
  if (precision === 'month') return `${monthName} ${yearOf(date)}`;
  return `${monthName} ${Number(date.slice(8, 10))}, ${yearOf(date)}`;
}

/** Formats the local calendar day of `instant`, an ISO 8601 timestamp. */
export function formatLocalDate(instant: string): string {
  return formatDate(calendarDateOf(new Date(instant)));
}
