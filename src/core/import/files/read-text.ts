import { parse, type ParseResult } from 'papaparse';

import { failure, success, type Result } from '../../result';
import { isValue } from '../cells/value';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '../limits';
import { sheetsWithinLimit, type Sheet } from './sheet';

const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 8000;

/** Reads CSV, TSV or rows copied from a spreadsheet. */
export function readText(source: string): Result<Sheet[]> {
  if (source.length > MAX_IMPORT_BYTES) return FILE_TOO_LARGE;
  const text = source.replace(/\0/g, '').replace(/\r\n?/g, '\n');
  const separator = separatorOf(text.slice(0, SAMPLE_LENGTH));
  const { data, errors } = split(text, separator);
  const [brokenQuote] = errors;
  if (!brokenQuote) return sheetsWithinLimit([{ name: null, rows: data }]);

  // A spreadsheet copies a cell such as `"Big" window` to the clipboard as it stands.
  if (separator === '\t') return sheetsWithinLimit([{ name: null, rows: split(text, separator, true).data }]);
  return failure(
    'broken_quotes',
    `Row ${(brokenQuote.row ?? 0) + 1} has a quotation mark (") that is not closed, so the rows after it cannot be told apart. Remove it, and try again.`,
  );
}

/** Papa Parse would guess from the first ten lines, which here are often titles. Dates and amounts tell better. */
function separatorOf(sample: string): string {
  const counts = SEPARATORS.map((separator) => {
    const rows = split(sample, separator).data.filter((cells) => cells.length > 1);
    return rows.reduce((count, cells) => count + Math.min(2, cells.filter((cell) => isValue(cell.trim())).length), 0);
  });
  const most = Math.max(...counts);
  return SEPARATORS.find((separator, index) => counts[index] === most && sample.includes(separator)) ?? ',';
}

function split(text: string, delimiter: string, ignoreQuotes?: true): ParseResult<string[]> {
  // After a space, a quotation mark would not open a quoted cell.
  const spacedQuote = new RegExp(`([${delimiter}]) +"(?!"[^${delimiter}\n])`, 'g');
  return parse<string[]>(text.replace(spacedQuote, '$1"'), { delimiter, newline: '\n', fastMode: ignoreQuotes });
}
