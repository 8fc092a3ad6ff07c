import type { PartialDate } from '../../dates';
import { failure, success, type Result } from '../../result';
import { readDate, type DateContext } from '../cells/date';
import { filledCells, type Line } from '../files/sheet';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import type { Entry } from './entry';

export interface DatedEntry {
  /** The later lines of a split have taken on its payee. */
  entry: Entry;
  date: Result<PartialDate>;
}

const NO_DATE = failure('missing', 'It has no date.');
const DITTO = /^(?:["”〃]|''|ditto|same(?: as above)?)$/i;

/** Gives a function to call on each entry in turn, since a date can come from the lines above. */
export function createDater(table: Table, context: DateContext, ask: Ask): (entry: Entry) => DatedEntry {
  const lastAbove = table.above.at(-1);
  const hasSplits = table.names.some((name) => /^split$/i.test(name));
  let year = (lastAbove && headingYear(lastAbove)) ?? onlyYearIn(table.sheetName ?? '');
  let headedYear = year;
  let above: DatedEntry | null = null;

  function dateOf(entry: Entry): DatedEntry {
    const text = entry.date || entry.year;
    if (DITTO.test(text)) return { entry, date: above?.date ?? NO_DATE };
    if (text !== '') {
      year = onlyYearIn(entry.year || text) ?? year;
      return { entry, date: readEitherWay(text, { ...context, year }) };
    }
    if (above && entry.contractor === '' && (hasSplits || continuesSplit(entry, above.entry))) {
      const { title, contractor } = above.entry;
      return { entry: { ...entry, contractor, title: entry.title || title }, date: above.date };
    }
    if (headedYear !== null) return { entry, date: success(String(headedYear)) };
    if (!above?.date.ok || !takesDateFromAbove(entry, table, ask)) return { entry, date: NO_DATE };
    return { entry, date: table.roles.includes('year') ? success(above.date.value.slice(0, 4)) : above.date };
  }

  return (entry) => {
    if (entry.amounts.length + entry.moneyIn.length > 0) return (above = dateOf(entry));
    const heading = headingYear(entry.line);
    if (heading !== null) year = headedYear = heading;
    return entry.date + entry.year === '' ? { entry, date: NO_DATE } : (above = dateOf(entry));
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

function takesDateFromAbove(entry: Entry, table: Table, ask: Ask): boolean {
  const answer = ask({
    id: 'undated',
    text: `Some rows have no date, such as row ${entry.line.number}. When were they paid?`,
    options: [
      { value: 'above', label: 'At the same time as the row above' },
      { value: 'unknown', label: 'It varies. Leave them out until I give each a date' },
    ],
    // A year is often written once, beside the first of its rows.
    guess: table.roles.includes('year') ? 'above' : 'unknown',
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
