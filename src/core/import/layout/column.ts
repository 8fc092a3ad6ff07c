import { guessCents } from '../cells/amount';
import { cellAt, filledCells } from '../files/sheet';
import { nameRank, nameWords, type Meaning } from './column-names';
import type { Block } from './table';

const SAMPLE_SIZE = 100;

/** What a column is called and a sample of what it holds. */
export interface Column {
  index: number;
  name: string;
  /** Its first cells that are filled in. */
  values: readonly string[];
  /** Its amount on each of the first lines, so that columns can be compared line by line. */
  cents: readonly (number | null)[];
}

export function columnsOf(block: Block): Column[] {
  // Headings and footnotes say nothing about the column that they happen to sit in.
  const lines = block.lines.filter((line) => filledCells(line).length > 1);
  return block.names.map((name, index) => {
    const values: string[] = [];
    for (const line of lines) {
      const cell = cellAt(line, index);
      if (cell !== '') values.push(cell);
      if (values.length === SAMPLE_SIZE) break;
    }
    const cents = lines.slice(0, SAMPLE_SIZE).map((line) => guessCents(cellAt(line, index)));
    return { index, name: nameWords(name), values, cents };
  });
}

export function shareOf(column: Column, test: (value: string) => boolean): number {
  return column.values.filter(test).length / Math.max(column.values.length, 1);
}

/** The columns whose names have this meaning, the surest first. */
export function named(columns: readonly Column[], meaning: Meaning): Column[] {
  return highestFirst(columns, (column) => nameRank(column.name, meaning));
}

/** Drops the columns that score nothing. Equal scores stay in the file's order. */
export function highestFirst(columns: readonly Column[], score: (column: Column) => number): Column[] {
  return columns
    .map((column) => ({ column, points: score(column) }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points || a.column.index - b.column.index)
    .map(({ column }) => column);
}

/** A balance or running total: from line to line it moves by another column's amount, in either order of dates. */
export function isRunning(column: Column, others: readonly Column[]): boolean {
  const steps = column.cents.flatMap((cents, line) => {
    const previous = column.cents[line - 1];
    return cents && previous && cents !== previous ? [{ line, size: Math.abs(cents - previous) }] : [];
  });
  const isAmountOn = (line: number, size: number): boolean =>
    others.some((other) => other !== column && Math.abs(other.cents[line] ?? 0) === size);
  // One step could be chance, unless the column also starts from the first amount.
  if (steps.length < 2 && !isAmountOn(0, column.cents[0] || NaN)) return false;
  return [0, 1].some(
    (back) => steps.filter(({ line, size }) => isAmountOn(line - back, size)).length > steps.length * 0.6,
  );
}
