// The reader and its libraries are large. The app reaches them only through `await import()` of this file.
import type { CalendarDate } from '../dates';
import { failure, success, type Result } from '../result';
import { readFile } from './files/read-file';
import { readText } from './files/read-text';
import type { Sheet } from './files/sheet';
import { readRows, type Corrections, type FileRows } from './read-rows';
import { createSuggester } from './rows/suggester';

export interface OpenedImport {
  sheets: readonly Sheet[];
  read(today: CalendarDate, corrections?: Partial<Corrections>): FileRows;
}

/** Takes a file's bytes, or pasted text. */
export async function openImport(source: Uint8Array | string): Promise<Result<OpenedImport>> {
  const opened = typeof source === 'string' ? readText(source) : await readFile(source);
  if (!opened.ok) return opened;
  const sheets = opened.value;
  if (sheets.every((sheet) => sheet.lines.length === 0)) return failure('empty', 'This file is empty.');
  const suggester = createSuggester();
  return success({ sheets, read: (today, corrections) => readRows(sheets, suggester, today, corrections) });
}
