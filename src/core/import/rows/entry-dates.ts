import type { PartialDate } from '../../dates';
import { failure, success, type Result } from '../../result';
import { readDate, type DateContext } from '../cells/date';
import { extractDate } from '../cells/embedded-date';
import { filledCells, type Line } from '../files/sheet';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import type { Entry } from './entry';
import { createYearResolver } from './missing-year';

export interface DatedEntry {
  /** The later lines of a split have taken on its payee. */
  entry: Entry;
  date: Result<PartialDate>;
}

const NO_DATE = failure('missing', 'It has no date.');
const DITTO = /^(?:["”〃]|''|ditto|same(?: as above)?)$/i;

/** Returns a function to call on each entry in order, since a date can come from the preceding lines. */
export function createDateReader(
  table: Table,
  entries: readonly Entry[],
  context: DateContext,
  ask: Ask,
): (entry: Entry) => DatedEntry {
  const lastAbove = table.above.at(-1);
  const hasSplits = table.names.some((name) => /^split$/i.test(name));
  const hasDateColumn = table.roles.includes('date') || table.roles.includes('year');
  const resolveYear = createYearResolver(table, entries, context, ask);
  const cache = new Map<string, Result<PartialDate>>();
  let year = (lastAbove && headingYear(lastAbove)) ?? onlyYearIn(table.sheetName ?? '');
  let sectionYear = year;
  let previous: DatedEntry | null = null;

  function readDateText(text: string): Result<PartialDate> {
    const key = `${year} ${text}`;
    const date = cache.get(key) ?? readEitherWay(text, { ...context, year });
    cache.set(key, date);
    const completed = date.ok ? null : resolveYear(text);
    return completed === null ? date : success(completed);
  }

  function readEntryDate(entry: Entry): DatedEntry {
    const text = entry.date || entry.year;
    if (DITTO.test(text)) return { entry, date: previous?.date ?? NO_DATE };
    if (text !== '') {
      // A year in the date column applies to later rows only when its own row is an untitled heading.
      year = onlyYearIn(entry.year || (entry.title === '' ? text : '')) ?? year;
      return { entry, date: readDateText(text) };
    }
    const embedded = hasDateColumn ? null : extractDate(entry.title);
    if (embedded) return { entry: { ...entry, title: embedded.title }, date: readDateText(embedded.date) };
    if (previous && entry.contractor === '' && (hasSplits || continuesSplit(entry, previous.entry))) {
      const { title, contractor } = previous.entry;
      return { entry: { ...entry, contractor, title: entry.title || title }, date: previous.date };
    }
    if (sectionYear !== null) return { entry, date: success(String(sectionYear)) };
    if (!previous?.date.ok || !shouldInheritDate(entry, previous.entry, table, ask)) return { entry, date: NO_DATE };
    return { entry, date: table.roles.includes('year') ? success(previous.date.value.slice(0, 4)) : previous.date };
  }

  return (entry) => {
    if (entry.amounts.length + entry.moneyIn.length === 0) {
      const heading = headingYear(entry.line);
      if (heading !== null) year = sectionYear = heading;
      if (entry.date + entry.year === '') return { entry, date: NO_DATE };
    }
    previous = readEntryDate(entry);
    return previous;
  };
}

/** In a file that mixes both orders, 25/12/2020 can still be only one day. */
function readEitherWay(text: string, context: DateContext): Result<PartialDate> {
  const other = context.order === 'day_first' ? 'month_first' : 'day_first';
  const date = readDate(text, context) ?? readDate(text, { ...context, order: other });
  if (date !== null) return success(date);
  const lacksYear = readDate(text, { ...context, year: 2000 }) !== null;
  return failure('unreadable', lacksYear ? `Its date, “${text}”, has no year.` : `“${text}” cannot be read as a date.`);
}

/** With only a category and an amount of its own, it is a further part of the transaction above. */
function continuesSplit(entry: Entry, above: Entry): boolean {
  return entry.title === '' && entry.category !== '' && above.contractor + above.title !== '';
}

function shouldInheritDate(entry: Entry, previous: Entry, table: Table, ask: Ask): boolean {
  const answer = ask({
    id: 'undated',
    text: `Some rows have no date, such as row ${entry.line.number}. When were they paid?`,
    options: [
      { value: 'above', label: 'At the same time as the row above' },
      { value: 'unknown', label: 'It varies. Leave these rows out for now' },
    ],
    // A year is often written once for its rows, and a dated row with no amount is a heading.
    guess: table.roles.includes('year') || previous.amounts.length === 0 ? 'above' : 'unknown',
  });
  return answer === 'above';
}

/** "2019", "— 2019 —" or "Projects in 2019", but not "Bought in 1998". */
function headingYear(line: Line): number | null {
  const [text = '', ...others] = filledCells(line);
  return others.length === 0 ? onlyYearIn(text) : null;
}

function onlyYearIn(text: string): number | null {
  const rest = text.replace(
    /\b(?:tax|year|in|for|home|house|projects?|work|improvements|repairs|expenses|and)\b|^fy|\.0+$/gi,
    '',
  );
  const [, year] = /^\W*((?:19|20)\d\d)\W*$/.exec(rest) ?? [];
  return year === undefined ? null : Number(year);
}
