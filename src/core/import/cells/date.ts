import { addDays, daysBetween, yearOf, type CalendarDate, type PartialDate } from '../../dates';
import { parseTypedDate } from '../../typed-date';
import { plainLowerCase } from './words';

export type DateOrder = 'month_first' | 'day_first';

export interface DateContext {
  today: CalendarDate;
  order: DateOrder;
  /** From a Year column, a heading or the sheet's name, for a date such as "3/14". */
  year?: number | null;
}

/** 98, 04 or '15, in a column named Year. */
export const SHORT_YEAR = /^['’]?(\d\d)$/;

const TIME = /(\d)(?:t|,? (?:at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?,?/;
const VAGUE =
  /\b(?:about|around|approx(?:imately)?|circa|ca?|est|maybe|sometime|early|mid|late|end|in|of|spring|summer|fall|autumn|winter|christmas|xmas|thanksgiving|easter|q[1-4])\b[.-]?|-?ish\b|[~≈?()*]/g;
const TWO_NUMBERS_FIRST = /^(\d{1,2}) ?[/. -] ?(\d{1,2})(?!\d)/;
const SERIAL_EPOCH = '1899-12-30';
const LAST_SERIAL = 73_050;

/** A span of dates counts as its end, when the work was finished. */
export function readDate(text: string, context: DateContext): PartialDate | null {
  if (text.length > 60) return null;
  const cleaned = plainLowerCase(text)
    .replace(TIME, '$1')
    .replace(WEEKDAY, '')
    .replace(VAGUE, '')
    .replace(/'( ?\d|\d\d)$/, (_, digits: string) => ` ${expandYear(Number(digits), context.today)}`)
    .replace(/^'|(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .trim();
  if (!/^[a-z\d]/.test(cleaned)) return null;
  return readSingleDate(cleaned, context) ?? readEndOfSpan(cleaned, context);
}

/** The two leading numbers of a date such as 3/9/11, either of which could be the month. */
export function leadingNumbers(text: string): [number, number] | null {
  const match = TWO_NUMBERS_FIRST.exec(plainLowerCase(text).replace(WEEKDAY, '').trim());
  return match && [Number(match[1]), Number(match[2])];
}

function readSingleDate(text: string, { today, order, year = null }: DateContext): PartialDate | null {
  if (/^\d\d,?\d{3}(?:\.\d+)?$/.test(text)) {
    const serial = Math.floor(Number(text.replace(',', '')));
    return serial <= LAST_SERIAL ? addDays(SERIAL_EPOCH, serial) : null;
  }
  const spelled = withFullYear(text, today, year)
    .replace(/^(\d),?(\d{3})(?:\.0+)?$/, '$1$2')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  const parsed = parseTypedDate(order === 'day_first' ? spelled.replace(TWO_NUMBERS_FIRST, '$2/$1') : spelled, today);
  return parsed.ok ? recoverYear(parsed.value) : null;
}

/** In a column formatted for dates, Excel takes the year 1999 as a serial number and shows 6/21/1905. */
function recoverYear(date: PartialDate): PartialDate {
  return date >= '1905-03-14' && date <= '1905-09-29' ? String(daysBetween(SERIAL_EPOCH, date)) : date;
}

/** Excel shows June 2004 as "Jun-04". Under a heading of 2019, the same text is June 4. */
function withFullYear(text: string, today: CalendarDate, year: number | null): string {
  const [, month, separator = '', digits] = /^([a-z]+|\d{1,2})([ ./-]+)(\d\d)$/.exec(text) ?? [];
  if (month !== undefined) {
    const asYear = expandYear(Number(digits), today);
    const named = /^[a-z]/.test(month);
    const isNoDay = Number(digits) === 0 || Number(digits) > 31;
    const isExcelMonth = named && /[/-]/.test(separator) && (year ?? asYear) === asYear;
    if (isExcelMonth || (isNoDay && (named || separator !== '.'))) return `${month} ${asYear}`;
  }
  const lacksYear = /^(?:[a-z]+|\d{1,2})(?:[ ./-]+(?:[a-z]+|\d{1,2}))?[ .]*$/.test(text) && !/^\d+$/.test(text);
  return lacksYear && year !== null ? `${text} ${year}` : text;
}

function readEndOfSpan(text: string, context: DateContext): PartialDate | null {
  const [start = '', end, ...rest] = text.split(/ +- +| to | thru | through /.test(text) ? / - |to |thr\w+/ : '-');
  if (end === undefined || rest.length > 0) return readYearSpan(text);
  const [, month] = /^([a-z]+) .*\d ?$/.exec(start) ?? [];
  const date = readSingleDate(/^ ?\d{1,2}, ?\d{4}$/.test(end) ? `${month} ${end}` : end.trim(), context);
  if (date === null) return readYearSpan(text);
  const startDate = readSingleDate(start.trim(), { ...context, year: yearOf(date) });
  return startDate !== null && startDate <= date ? date : null;
}

/** "2015-16" or "2003/2004". */
function readYearSpan(text: string): PartialDate | null {
  const [, first = '', last = ''] = /^((?:19|20)\d\d) ?[/-] ?(\d\d|\d{4})$/.exec(text) ?? [];
  const next = String(Number(first) + 1);
  return first !== '' && next.endsWith(last) ? next : null;
}

export function expandYear(twoDigits: number, today: CalendarDate): number {
  return yearOf(today) - ((yearOf(today) - twoDigits) % 100);
}
