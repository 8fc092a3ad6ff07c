import { parse } from 'papaparse';

import { failure, type Result } from '../../result';
import { cleanLine } from '../../text';
import { isValue } from '../cells/value';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES, TOO_MANY_ROWS } from '../limits';
import { splitPlainLine } from './plain-line';
import { createSheets, MAX_LINE_COUNT, type Sheet } from './sheet';

/** Null stands for lines with no delimiter, as copied from a note or a PDF. */
type Delimiter = string | null;

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 8000;

/** The commas of "$1,400" and "Oct 2, 2019". */
const COMMA_IN_VALUE = /(\$\d{1,3}|[a-z] \d\d?),(?=\d{3}\b| \d{4})/gi;

/** Excel's own limit, blank rows included. */
const MAX_ROW_NUMBER = 1_048_576;

/** Reads CSV, TSV, or text pasted from a spreadsheet or a list. */
export function readText(source: string): Result<Sheet[]> {
  if (source.length > MAX_IMPORT_BYTES) return FILE_TOO_LARGE;
  const text = source.replace(/\0/g, '').replace(/\r\n?/g, '\n');
  if (text.split('\n', MAX_ROW_NUMBER + 2).length > MAX_ROW_NUMBER + 1) return TOO_MANY_ROWS;
  const delimiter = findDelimiter(text.slice(0, SAMPLE_LENGTH));
  const { rows, malformedRowNumber } = splitRows(text, delimiter);
  if (malformedRowNumber === null) return createSheets([{ name: null, rows }]);

  // A spreadsheet copies a cell such as `"Big" window` to the clipboard without escaping it.
  if (delimiter === '\t') return createSheets([{ name: null, rows: splitRows(text, delimiter, true).rows }]);
  return failure(
    'broken_quotes',
    `Row ${malformedRowNumber} has a quotation mark (") that is not closed, so the rows after it cannot be told apart. Remove it, and try again.`,
  );
}

/** Picks the delimiter that yields the most dates and amounts. Papa Parse's guess uses only the first lines, often titles. */
function findDelimiter(sample: string): Delimiter {
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const scores = candidates.map((delimiter) => countValues(sample.replace(COMMA_IN_VALUE, '$1'), delimiter));
  const bestScore = Math.max(0, ...scores);
  const best = candidates[scores.indexOf(bestScore)] ?? null;
  return best === ',' && countValues(sample, null) > bestScore * 1.5 ? null : best;
}

/** Counts at most two values per row: a date and an amount. */
function countValues(sample: string, delimiter: Delimiter): number {
  const rows = splitRows(sample, delimiter).rows.filter((cells) => cells.length > 1);
  return rows.reduce((count, cells) => count + Math.min(2, cells.filter((cell) => isValue(cell.trim())).length), 0);
}

/** Stops one row past `MAX_LINE_COUNT`, which is enough for `createSheets` to refuse the input. */
function splitRows(
  text: string,
  delimiter: Delimiter,
  ignoreQuotes?: true,
): { rows: string[][]; malformedRowNumber: number | null } {
  const rows: string[][] = [];
  let malformedRowNumber: number | null = null;
  let lineCount = 0;
  parse<string[]>(delimiter === null ? text : trimBeforeQuotes(text, delimiter), {
    delimiter: delimiter ?? '\0',
    newline: '\n',
    fastMode: delimiter === null || ignoreQuotes,
    step({ data: cells, errors }, parser) {
      rows.push(delimiter === null ? splitPlainLine(cleanLine(cells.join())) : cells);
      const isMalformed = errors.length > 0 && (delimiter === '\t' || !isIntact(cells, rows.at(-2)));
      if (isMalformed) malformedRowNumber ??= rows.length;
      if (cells.some(Boolean)) lineCount += 1;
      if (lineCount > MAX_LINE_COUNT) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** Banks and stores leave quotes unescaped, as in `"1/2" pipe"`. That is harmless unless cells or rows were merged. */
function isIntact(cells: readonly string[], previousCells: readonly string[] = []): boolean {
  return cells.length === previousCells.length && !cells.some((cell) => cell.includes('\n'));
}

/** After a space, a quotation mark would not open a quoted cell. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`([${delimiter}]) +"(?!"[^${delimiter}\n])`, 'g'), '$1"');
}
