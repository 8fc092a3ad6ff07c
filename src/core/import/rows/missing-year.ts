import { formatDate, type PartialDate } from '../../dates';
import { readDate, type DateContext } from '../cells/date';
import type { Table } from '../layout/table';
import type { Ask, QuestionOption } from '../questions';
import type { Entry } from './entry';

const TWO_NUMBERS = /^(\d{1,2})[/-](\d\d)$/;
const MONTH_AND_YEAR_ONLY = /^\d{1,2}[/-](?:00|3[2-9]|[4-9]\d)$/;
const UNRELATED_YEAR = /\b(?:bought|purchased|built|moved|since|updated|created|printed)\b/i;

/**
 * Returns a function that completes a date with no clear year by asking: "11/04" may be November 2004,
 * and "15-Apr" may be in the year of the sheet's title. It returns null for any other text.
 */
export function createYearResolver(
  table: Table,
  entries: readonly Entry[],
  context: DateContext,
  ask: Ask,
): (text: string) => PartialDate | null {
  const title = [table.sheetName ?? '', ...table.above.flatMap((line) => line.cells)].join(' ');
  const titleYears = [...new Set(title.match(/\b(?:19|20)\d\d\b/g))];
  const titleYear = titleYears.length === 1 && !UNRELATED_YEAR.test(title) ? Number(titleYears[0]) : null;
  const hasMonthAndYearDates = entries.some(({ date }) => MONTH_AND_YEAR_ONLY.test(date));

  return (text) => {
    const monthAndYear = TWO_NUMBERS.test(text)
      ? readDate(text.replace(TWO_NUMBERS, "$1'$2"), { ...context, order: 'month_first' })
      : null;
    const inTitleYear = titleYear === null ? null : readDate(text, { ...context, year: titleYear });
    const options: QuestionOption[] = [];
    if (inTitleYear !== null) options.push({ value: 'title_year', label: formatDate(inTitleYear) });
    if (monthAndYear !== null) options.push({ value: 'month_year', label: formatDate(monthAndYear) });
    if (options.length === 0) return null;

    const defaultGuess = inTitleYear === null ? 'unknown' : 'title_year';
    const answer = ask({
      id: `missing-year:${options.map(({ value }) => value).join()}`,
      text: `What does a date like “${text}” mean?`,
      options: [...options, { value: 'unknown', label: 'The year is missing. Leave these rows out for now' }],
      guess: monthAndYear !== null && hasMonthAndYearDates ? 'month_year' : defaultGuess,
    });
    if (answer === 'unknown') return null;
    return answer === 'title_year' ? inTitleYear : monthAndYear;
  };
}
