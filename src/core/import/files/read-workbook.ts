import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { failure, type Result } from '../../result';
import { TOO_MANY_ROWS } from '../limits';
import { createSheets, MAX_LINE_COUNT, type Sheet } from './sheet';
import { unzipWorkbook } from './unzip-workbook';
import { applyDateFormats, fillMergedCells, findMonthStyles, listSheetXml, measureSheet } from './workbook-xml';

const MAX_INFLATED_BYTES = 40 * 1024 * 1024;
const MAX_GRID_SIZE = 8_000_000;

const WORKBOOK_TOO_LARGE = failure(
  'too_large',
  'This workbook is too large to open. Copy the rows that you need into a new file.',
);

const UNREADABLE = failure(
  'unreadable_workbook',
  'This file is damaged, or is not an Excel workbook. Open it in your spreadsheet app, and save or export it as .xlsx or CSV.',
);

export async function readWorkbook(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  try {
    const xmlByPath = unzipWorkbook(bytes, MAX_INFLATED_BYTES);
    return xmlByPath === null ? WORKBOOK_TOO_LARGE : await readSheets(xmlByPath);
  } catch {
    return UNREADABLE;
  }
}

async function readSheets(xmlByPath: ReadonlyMap<string, string>): Promise<Result<Sheet[]>> {
  const sheetXmls = listSheetXml(xmlByPath);
  let filledRowCount = 0;
  let gridSize = 0;
  for (const size of [...new Set(sheetXmls)].map(measureSheet)) {
    filledRowCount += size.filledRowCount;
    gridSize += size.gridSize;
  }
  if (filledRowCount > MAX_LINE_COUNT) return TOO_MANY_ROWS;
  if (gridSize > MAX_GRID_SIZE) return WORKBOOK_TOO_LARGE;

  const monthStyles = findMonthStyles(xmlByPath);
  const sheets = await readXlsxFile(zipUncompressed(xmlByPath));
  return createSheets(
    // A chart sheet has no `data`.
    sheets.map(({ sheet, data = [] }, index) => {
      const rows = data.map((row) => row.map(formatCell));
      applyDateFormats(rows, sheetXmls[index] ?? '', monthStyles);
      fillMergedCells(rows, sheetXmls[index] ?? '');
      return { name: sheet, rows };
    }),
  );
}

/** The library inflates large entries in a Worker, which Hermes lacks. It also recognizes only `date1904="1"`. */
function zipUncompressed(xmlByPath: ReadonlyMap<string, string>): Uint8Array {
  const entries = [...xmlByPath].map(([path, xml]) => [path, strToU8(xml.replace('date1904="true"', 'date1904="1"'))]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

function formatCell(cell: unknown): string {
  // A date cell is an instant in UTC, and is invalid when its serial number is far out of range.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE!';
  if (typeof cell !== 'number' || Number.isInteger(cell)) return String(cell ?? '');
  // Eight decimals drop floating-point error. The result never has exactly three, which could be a thousands group.
  return cell.toFixed(8).replace(/(?:00){1,3}$/, '');
}
