import { couldBeDate, isAmount, isValue } from '../cells/value';
import { filledCells, type Line, type Sheet } from '../files/sheet';
import { nameRank, nameWords, type Meaning } from './column-names';
import { splitSideBySide } from './side-by-side';
import type { Block } from './table';

const DATE: readonly Meaning[] = ['date', 'year', 'month'];
const MONEY: readonly Meaning[] = ['cost', 'plannedCost', 'partOfCost', 'unitPrice', 'moneyOut'];
const TEXT: readonly Meaning[] = ['title', 'contractor', 'category', 'notes'];
const MAX_NAME_LENGTH = 50;

/**
 * Cuts a sheet at each row of column names. `headerNumber` is the user's own choice of that row,
 * with null for a sheet that has none.
 */
export function findBlocks(sheet: Sheet, sheetIndex: number, headerNumber?: number | null): Block[] {
  const { lines } = sheet;
  const starts =
    headerNumber === undefined ? findHeaders(lines) : [lines.findIndex((line) => line.number === headerNumber)];
  return starts.flatMap((start, index) => {
    const header = lines[start];
    const rest = lines.slice(start + 1, starts[index + 1]);
    const lower = header && rest[0] && isLowerHalf(rest[0], header) ? rest[0] : undefined;
    const width = rest.reduce((widest, line) => Math.max(widest, line.cells.length), header?.cells.length ?? 0);
    return splitSideBySide({
      key: `${sheetIndex}:${header?.number ?? 0}`,
      sheetIndex,
      sheetName: sheet.name,
      header: header ?? null,
      firstColumn: 0,
      names: Array.from({ length: width }, (_, column) => lower?.cells[column] || header?.cells[column] || ''),
      above: index === 0 ? lines.slice(0, Math.max(start, 0)) : [],
      lines: lower ? rest.slice(1) : rest,
    });
  });
}

/** A line with a date and, in another cell, an amount. */
export function isEntry(line: Line): boolean {
  const values = line.cells.filter(isValue);
  return values.some((cell, at) => couldBeDate(cell) && values.some((other, index) => index !== at && isAmount(other)));
}

/** Indexes into `lines`. -1 starts a block that has no column names. */
function findHeaders(lines: readonly Line[]): number[] {
  const named = lines.flatMap((line, index) => (namesDateAndMoney(line) ? [index] : []));
  const before = lines.slice(0, named[0]);
  const firstEntry = before.findIndex(isEntry);
  // A bank's summary has a dated line or two. More than that, or more than follows, is a list of its own.
  const entryCount = named.length === 0 ? Infinity : before.filter(isEntry).length;
  if (entryCount <= 2 || entryCount < (lines.length - before.length) / 4) return named;
  return [lastLabelRow(before, firstEntry), ...named];
}

/** For names that the vocabulary lacks: the fullest line of words above the first entry. */
function lastLabelRow(lines: readonly Line[], firstEntry: number): number {
  const end = firstEntry < 0 ? lines.findIndex((line) => !isAllWords(line)) : firstEntry;
  const scores = lines.slice(0, end < 0 ? 1 : end).map((line) => {
    const count = filledCells(line).length;
    return count > 1 && isAllWords(line) ? count + columnsNamed(line, [...DATE, ...MONEY, ...TEXT]).length : 0;
  });
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  return best > 0 ? scores.lastIndexOf(best) : -1;
}

function namesDateAndMoney(line: Line): boolean {
  if (!isAllWords(line)) return false;
  // "Paid" and "Done" are also what an entry says in its Status column.
  const dates = columnsNamed(line, DATE).filter((column) => !columnsNamed(line, ['done']).includes(column));
  return columnsNamed(line, MONEY).some((money) => dates.some((date) => date !== money));
}

/** "Budget" and "Paid" under one merged "Cost". */
function isLowerHalf(line: Line, header: Line): boolean {
  const underBlank = columnsNamed(line, MONEY).some((column) => !header.cells[column]);
  return underBlank && isAllWords(line);
}

function isAllWords(line: Line): boolean {
  return !line.cells.some((cell) => /^[-($]*\d[\d.,/)-]*$/.test(cell)) && !line.cells.some(isValue);
}

function columnsNamed(line: Line, meanings: readonly Meaning[]): number[] {
  return line.cells.flatMap((cell, column) => {
    const words = cell.length <= MAX_NAME_LENGTH ? nameWords(cell) : '';
    return words !== '' && meanings.some((meaning) => nameRank(words, meaning) > 0) ? [column] : [];
  });
}
