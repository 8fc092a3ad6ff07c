import type { CalendarDate, PartialDate } from '../../dates';
import type { Result } from '../../result';
import { NEVER_PAID, UNSETTLED } from '../cells/keywords';
import { couldBeDate } from '../cells/value';
import { filledCells } from '../files/sheet';
import type { ImportRow } from '../import-row';
import { isOwnExport } from '../layout/own-export';
import type { Table } from '../layout/table';
import type { Ask } from '../questions';
import { describeEntry } from './describe';
import { findDirection, type Direction } from './direction';
import type { Entry } from './entry';
import { readEntryAmount, NO_AMOUNT, type EntryAmount } from './entry-amount';
import { createDateReader } from './entry-dates';
import { matchHomePrice } from './home-price';
import { entryWords, leaveOutUnexplainedCredits, matchMoneyMovement, SAYS_REFUND } from './money-movement';
import type { Spelling } from './spelling';
import type { Suggester } from './suggester';
import { findRepeatedOrderTotals, findTotals } from './totals';

export interface Reading extends Spelling {
  today: CalendarDate;
  ask: Ask;
  suggester: Suggester;
}

const LARGE_AMOUNT_CENTS = 100_000_00;

/** Returns one row for every line of `table`: an expense, or the reason that it is none. */
export function readTable(table: Table, entries: readonly Entry[], reading: Reading): ImportRow[] {
  const isLiteral = isOwnExport(table);
  const lines = entries.map((entry) => ({ entry, amount: readEntryAmount(entry, table, reading.decimalMark) }));
  const totals = findTotals(
    entries,
    lines.map(({ amount }) => (amount.ok ? amount.value.cents : 0)),
  );
  const repeatedTotals = findRepeatedOrderTotals(table, entries);
  // A row that the user added to an export, such as a total, has no classification.
  const isExported = (entry: Entry): boolean => isLiteral && entry.standing !== null;
  const isTotal = (entry: Entry): boolean => totals.has(entry) && !isExported(entry);
  const direction = findDirection(
    table,
    lines.flatMap(({ entry, amount }) => (amount.ok && !isTotal(entry) ? [{ entry, amount: amount.value }] : [])),
    reading.ask,
  );
  const readEntryDate = createDateReader(table, entries, reading, reading.ask);

  const rows = lines.map(({ entry: original, amount }): ImportRow => {
    // A total inherits no date, but the sum at the head of a split passes its own to the next lines.
    const dated = isTotal(original) && !couldBeDate(original.date) ? null : readEntryDate(original);
    const entry = dated?.entry ?? original;
    const date = dated && !isTotal(original) ? dated.date : null;
    // Adding 0 turns -0 into 0.
    const cents = amount.ok ? direction.getSpentCents({ entry: original, amount: amount.value }) + 0 : null;
    const row: ImportRow = {
      key: `${table.sheetIndex}:${table.firstColumn}:${entry.line.number}`,
      sheetName: table.sheetName,
      line: entry.line,
      ...describeEntry(entry, table, direction.isAccount, reading.suggester),
      date: date?.ok ? date.value : null,
      amountCents: cents,
      estimated: amount.ok && amount.value.estimated,
      leftOut: null,
      flag: null,
    };
    if (date === null) return { ...row, leftOut: 'It is a total or a balance of other rows.' };
    if (repeatedTotals.has(original))
      return { ...row, leftOut: 'Its order’s total is counted once, on an earlier row.' };
    if (isExported(entry) && date.ok && amount.ok) return row;
    return { ...row, ...checkRow(row, entry, { date, amount }, direction) };
  });
  return direction.isAccount ? leaveOutUnexplainedCredits(rows) : rows;
}

/** A row is flagged when it may be a real cost that is left out, or a wrong one that is included. */
function checkRow(
  row: ImportRow,
  entry: Entry,
  { date, amount }: { date: Result<PartialDate>; amount: Result<EntryAmount> },
  { isAccount, isPaymentApp }: Direction,
): Partial<Pick<ImportRow, 'leftOut' | 'flag'>> {
  const cents = row.amountCents ?? 0;
  if (amount === NO_AMOUNT && filledCells(entry.line).length <= 1) return { leftOut: 'It is a heading or a note.' };
  const unpaidStatus = entry.kinds.find((kind) => NEVER_PAID.test(kind));
  if (unpaidStatus !== undefined) return { leftOut: `It is marked “${unpaidStatus}”.` };
  if (!amount.ok) return { leftOut: amount.message, flag: date.ok ? amount.message : null };
  if (cents === 0) return { leftOut: 'Its amount is zero.' };

  const homePrice = matchHomePrice(entry, row.title, cents);
  if (homePrice !== null) return { leftOut: homePrice, flag: homePrice };
  const movement = matchMoneyMovement(entry, {
    isMoneyIn: cents < 0,
    isAccount,
    isPaymentApp,
    aboutHouse: row.aboutHouse,
  });
  if (movement !== null) return { leftOut: movement };
  return date.ok ? { flag: findWarning(row, entry, cents) } : { leftOut: date.message, flag: date.message };
}

function findWarning({ standing }: ImportRow, entry: Entry, cents: number): string | null {
  const status = entry.kinds.find((kind) => UNSETTLED.test(kind));
  if (status !== undefined) return `It is marked “${status}”. Check that this is what you paid in the end.`;
  if (cents >= LARGE_AMOUNT_CENTS && standing === 'unsure')
    return 'It is large enough to be the price of a home. If it is, leave it out.';
  return cents > 0 && SAYS_REFUND.test(entryWords(entry))
    ? 'It sounds like money back, but the file shows it as spending.'
    : null;
}
