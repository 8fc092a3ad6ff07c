import { addDays, formatDate, precisionOf, yearOf } from '../dates';
import { groupBy } from '../group-by';
import { signedAmountCents, type Expense } from '../records/expense';
import { wordsOf } from './cells/words';
import { isIncluded, type CompleteRow, type ImportRow } from './import-row';

/** A bank can post a payment some days after the date on its receipt. */
const POSTING_DAYS = 5;

/**
 * Leaves out rows that are already recorded, each expense standing for one row at most. A row that only repeats
 * another in the file is flagged but stays, since two equal payments on one day do happen.
 */
export function flagDuplicates(rows: readonly ImportRow[], expenses: readonly Expense[]): ImportRow[] {
  const recorded = matchRecorded(rows.filter(isIncluded), expenses);
  const firstLines = new Map<string, number>();
  return rows.map((row) => {
    if (!isIncluded(row)) return row;
    const duplicate = recorded.get(row);
    if (duplicate) {
      const reason = `It looks like a duplicate of “${duplicate.title}” (${formatDate(duplicate.date)}), which you already have.`;
      return { ...row, leftOut: reason, flag: reason };
    }
    const identity = `${exactKey(row.amountCents, row)} ${row.contractor}`;
    const firstLine = firstLines.get(identity);
    if (firstLine !== undefined)
      return { ...row, flag: `It looks like a duplicate of row ${firstLine}. Leave it out unless you paid twice.` };
    firstLines.set(identity, row.line.number);
    return row;
  });
}

type Dated = Pick<Expense, 'date' | 'title' | 'contractor'>;

/** Exact duplicates are matched first, so that a near duplicate cannot claim their expense. */
function matchRecorded(rows: readonly CompleteRow[], expenses: readonly Expense[]): Map<ImportRow, Expense> {
  const matches = new Map<ImportRow, Expense>();
  const matchByKey = (
    getKey: (cents: number, item: Dated) => string,
    isMatch: (row: Dated, expense: Dated) => boolean,
  ): void => {
    const matchedExpenses = new Set(matches.values());
    const unmatchedExpenses = expenses.filter((expense) => !matchedExpenses.has(expense));
    const candidates = groupBy(unmatchedExpenses, (expense) => getKey(signedAmountCents(expense), expense));
    for (const row of rows.filter((each) => !matches.has(each))) {
      const bucket = candidates.get(getKey(row.amountCents, row)) ?? [];
      const duplicate = bucket.find((expense) => isMatch(row, expense));
      if (!duplicate) continue;
      matches.set(row, duplicate);
      bucket.splice(bucket.indexOf(duplicate), 1);
    }
  };
  matchByKey(exactKey, () => true);
  matchByKey((cents, { date }) => `${cents} ${date.slice(0, 4)}`, isNearDuplicate);
  // A payment in late December can post in January.
  matchByKey((cents, { date }) => `${cents} ${yearOf(date) + (date.slice(5, 7) === '12' ? 1 : 0)}`, isNearDuplicate);
  return matches;
}

function exactKey(cents: number, { date, title }: Dated): string {
  return `${cents} ${date} ${title.toLowerCase()}`;
}

/** The same amount on the same day, or at about that time with a word in common. */
function isNearDuplicate(one: Dated, other: Dated): boolean {
  const [earlier = '', later = ''] = [one.date, other.date].sort();
  const areDays = precisionOf(earlier) === 'day' && precisionOf(later) === 'day';
  if (areDays && earlier === later) return true;
  if (!(areDays ? later <= addDays(earlier, POSTING_DAYS) : later.startsWith(earlier))) return false;
  const words = new Set(longWords(one));
  return longWords(other).some((word) => words.has(word));
}

/** Cut to four letters, so that "roof" meets "Roofing". */
function longWords({ title, contractor }: Dated): string[] {
  return wordsOf(`${title} ${contractor ?? ''}`).match(/\b[a-z]{4}/g) ?? [];
}
