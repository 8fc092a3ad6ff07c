import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { failure, type Result } from '../../result';
import { sheetsWithinLimit, type Sheet } from './sheet';

const MAX_UNPACKED_MEGABYTES = 60;

const UNPACKS_TOO_LARGE = failure(
  'too_large',
  `This workbook holds more than ${MAX_UNPACKED_MEGABYTES} MB once unpacked. Copy the sheet that you need into a new file.`,
);

const UNREADABLE = failure(
  'unreadable_workbook',
  'This file is damaged, or is not an Excel workbook. Open it in your spreadsheet, and save it as .xlsx or CSV.',
);

export async function readWorkbook(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  try {
    let bytesLeft = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
    const parts = unzipSync(bytes, {
      filter: (part) => /\.(?:xml|rels)$/.test(part.name) && (bytesLeft -= part.originalSize) >= 0,
    });
    if (bytesLeft < 0) return UNPACKS_TOO_LARGE;
    // The library unpacks large parts in a Worker, which Hermes lacks. Uncompressed parts need none.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheetsWithinLimit(
      sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) })),
    );
  } catch {
    return UNREADABLE;
  }
}

function textOf(cell: unknown): string {
  // A date cell comes as an instant in UTC, and is invalid when its number is far out of range.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE!';
  if (typeof cell !== 'number' || Number.isInteger(cell)) return String(cell ?? '');
  // Round a formula's result as the spreadsheet shows it: to 15 digits, then half away from zero.
  const cents = Math.round(Number((Math.abs(cell) * 100).toPrecision(15)));
  return ((Math.sign(cell) * cents) / 100).toFixed(2);
}
