import { MAX_NOTES_LENGTH } from '../../records/expense';
import { success, type Result } from '../../result';
import { cleanLine } from '../../text';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, TOO_MANY_COLUMNS, TOO_MANY_ROWS } from '../limits';

export interface Line {
  /** The row number that a spreadsheet shows. */
  number: number;
  cells: readonly string[];
}

/** The lines that hold anything. Only a workbook's sheets have names. */
export interface Sheet {
  name: string | null;
  lines: readonly Line[];
}

const NON_ASCII = /[^ -~]/;

/** No expense field holds more, and the cap bounds the time that any pattern spends on one cell. */
const MAX_CELL_LENGTH = MAX_NOTES_LENGTH + 1;

/** A file at the row limit also has a title, a header and totals. */
export const MAX_LINE_COUNT = MAX_IMPORT_ROWS + 100;

export function createSheets(grids: readonly { name: string | null; rows: string[][] }[]): Result<Sheet[]> {
  const filledRows = grids.flatMap(({ rows }) => rows.filter((cells) => cells.some(Boolean)));
  if (filledRows.length > MAX_LINE_COUNT) return TOO_MANY_ROWS;
  if (filledRows.some((cells) => cells.slice(MAX_IMPORT_COLUMNS).some(Boolean))) return TOO_MANY_COLUMNS;
  return success(grids.map(({ name, rows }) => ({ name, lines: createLines(rows) })));
}

function createLines(rows: readonly string[][]): Line[] {
  const lines: Line[] = [];
  rows.forEach((row, index) => {
    const cells = row.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
    if (cells.some(Boolean)) lines.push({ number: index + 1, cells });
  });
  return lines;
}

function cleanCell(cell: string): string {
  const text = cell.slice(0, MAX_CELL_LENGTH);
  // On Android, Hermes calls into Java for each `normalize`.
  if (!NON_ASCII.test(text)) return text.includes('  ') ? cleanLine(text) : text.trim();
  return cleanLine(text.replace(/[\u200b\u200e\u200f]/g, '')).normalize('NFC');
}

const STANDS_FOR_NOTHING = /^(?:n\/a|none|null|no description|not (?:available|applicable)|\$? ?[-–—*]*)$/i;

/** The cell's text, or '' where the file only marks it as empty. */
export function cellAt(line: Line, column: number): string {
  const cell = line.cells[column] ?? '';
  return STANDS_FOR_NOTHING.test(cell) ? '' : cell;
}

export function filledCells(line: Line): string[] {
  return line.cells.filter((cell) => !STANDS_FOR_NOTHING.test(cell));
}
