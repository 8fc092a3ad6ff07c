import type { CalendarDate } from '../../dates';
import type { Result } from '../../result';
import { NEVER_PAID, UNSETTLED } from '../cells/keywords';
import { couldBeDate } from '../cells/value';
import { filledCells } from '../files/sheet';
import type { ImportRow } from '../import-row';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import { describe } from './describe';
import type { Entry } from './entry';
import { entryAmount, NO_AMOUNT, type EntryAmount } from './entry-amount';
import { createDater } from './entry-dates';
import { homePriceWording } from './home-price';
import { entryWords, moneyMovement, SAYS_REFUND } from './money-movement';
import type { Spelling } from './spelling';
import { findDirection } from './spending-sign';
import { findTotals } from './totals';

export interface Reading extends Spelling {
  today: CalendarDate;
  ask: Ask;
}

/** One row for every line of the table: an expense, or the reason that it is none. */
export function readTable(table: Table, entries: readonly Entry[], reading: Reading): ImportRow[] {
  const lines = entries.map((entry) => ({ entry, amount: entryAmount(entry, table, reading.decimalMark) }));
  const totals = findTotals(
    entries,
    lines.map(({ amount }) => (amount.ok ? amount.value.cents : 0)),
  );
  const isTotal = (entry: Entry): boolean => totals.has(entry) && !isClassified(entry);
  const direction = findDirection(
    table,
    lines.flatMap(({ entry, amount }) => (amount.ok && !isTotal(entry) ? [{ entry, amount: amount.value }] : [])),
    reading.ask,
  );
  const dateOf = createDater(table, reading, reading.ask);

  return lines.map(({ entry: written, amount }) => {
    // A total borrows no date from above, but the sum at the head of a split lends its own.
    const dated = isTotal(written) && !couldBeDate(written.date) ? null : dateOf(written);
    const entry = dated?.entry ?? written;
    const date = dated && !isTotal(written) ? dated.date : null;
    const cents = amount.ok ? direction.spentCents({ entry, amount: amount.value }) + 0 : null;
    const description = describe(entry, table, direction.isAccount);
    const partOfPrice = date && cents && !isClassified(entry) ? homePriceWording(description.title) : null;
    const leftOut =
      date === null
        ? 'It is a total or a balance of other rows.'
        : (partOfPrice ?? whyNoCost(entry, amount, cents, direction.isAccount) ?? (date.ok ? null : date.message));
    return {
      key: `${table.sheetIndex}:${entry.line.number}`,
      sheetName: table.sheetName,
      line: entry.line,
      ...description,
      date: date?.ok ? date.value : null,
      amountCents: cents,
      estimated: amount.ok && amount.value.estimated,
      leftOut,
      flag: partOfPrice ?? (leftOut === null ? doubtAbout(entry, cents ?? 0) : null),
    };
  });
}

/** A dated line that the file itself calls an improvement or a repair is taken at its word, whatever its title. */
function isClassified(entry: Entry): boolean {
  return entry.standing !== null && /\d/.test(entry.date + entry.year);
}

function whyNoCost(entry: Entry, amount: Result<EntryAmount>, cents: number | null, isAccount: boolean): string | null {
  if (amount === NO_AMOUNT && filledCells(entry.line).length <= 1) return 'It is a heading or a note.';
  const status = entry.kinds.find((kind) => NEVER_PAID.test(kind));
  if (status !== undefined) return `It is marked “${status}”.`;
  if (!amount.ok) return amount.message;
  if (isClassified(entry)) return null;
  return cents ? moneyMovement(entry, cents < 0, isAccount) : 'Its amount is zero.';
}

function doubtAbout(entry: Entry, cents: number): string | null {
  const status = entry.kinds.find((kind) => UNSETTLED.test(kind));
  if (status !== undefined) return `It is marked “${status}”. Check that this is what you paid in the end.`;
  const soundsLikeRefund = cents > 0 && !isClassified(entry) && SAYS_REFUND.test(entryWords(entry));
  return soundsLikeRefund ? 'It sounds like money back, but the file shows it as spending.' : null;
}
