import { success, type Result } from '../../result';
import { cleanLine } from '../../text';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from '../limits';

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

const PLAIN_CELL = /^[!-~]+(?: [!-~]+)*$|^$/;

/** A file at the limit still has its title, column names and totals. */
const SPARE_ROWS = 100;

export function sheetsWithinLimit(sheets: readonly { name: string | null; rows: string[][] }[]): Result<Sheet[]> {
  const filledRows = sheets.flatMap(({ rows }) => rows.filter((cells) => cells.some(Boolean)));
  if (filledRows.length > MAX_IMPORT_ROWS + SPARE_ROWS) return TOO_MANY_ROWS;
  return success(sheets.map(({ name, rows }) => ({ name, lines: linesOf(rows) })));
}

function linesOf(rows: readonly string[][]): Line[] {
  return rows
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleanCell) }))
    .filter((line) => line.cells.some(Boolean));
}

function cleanCell(cell: string): string {
  return PLAIN_CELL.test(cell) ? cell : cleanLine(cell.replace(/[\u200b\u200e\u200f]/g, '')).normalize('NFC');
}

const STANDS_FOR_NOTHING = /^(?:n\/a|none|null|\$? ?[-–—*]*)$/i;

/** The cell's text, or '' where the file only marks it as empty. */
export function cellAt(line: Line, column: number): string {
  const cell = line.cells[column] ?? '';
  return STANDS_FOR_NOTHING.test(cell) ? '' : cell;
}

export function filledCells(line: Line): string[] {
  return line.cells.filter((cell) => !STANDS_FOR_NOTHING.test(cell));
}
