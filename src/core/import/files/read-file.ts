import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { detect } from 'jschardet';

import { failure, type Result } from '../../result';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '../limits';
import { readText } from './read-text';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const EXCEL_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'];

/** What people pick by mistake, by its first bytes. */
const OTHER_FORMATS: readonly [RegExp, string][] = [
  [/^\xd0\xcf\x11\xe0/, 'This is an old Excel file (.xls) or has a password. Save it as .xlsx with no password.'],
  [/^%PDF/, 'This is a PDF. Download the same list as CSV or Excel, or copy its rows and paste them.'],
  [/^(?:\xff\xd8\xff|\x89PNG)/, 'This is a picture. Choose a CSV, TSV or XLSX file.'],
  [/^\s*(?:OFXHEADER|!Type:|!Account)/i, 'This is a QFX, OFX or QIF file. Download the same list as CSV or Excel.'],
  [/^\s*<(?:\?xml|!doctype|html|table)/i, 'This is a web page or XML. Open it in a spreadsheet, and save it as .xlsx.'],
];

export async function readFile(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  if (bytes.length > MAX_IMPORT_BYTES) return FILE_TOO_LARGE;
  const start = latin1toString(bytes.subarray(0, 32));
  if (start.startsWith('PK\x03\x04')) return readWorkbook(bytes);
  const other = OTHER_FORMATS.find(([signature]) => signature.test(start));
  if (other) return failure('other_format', other[1]);

  const { encoding } = detect(latin1toString(bytes), { detectEncodings: EXCEL_ENCODINGS });
  // Plain ASCII has no encoding to name.
  return readText(new TextDecoder(encoding ?? undefined).decode(bytes));
}
