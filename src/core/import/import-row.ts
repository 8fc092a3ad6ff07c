import type { PartialDate } from '../dates';
import type { Category, Standing } from '../records/expense';
import type { Line } from './files/sheet';

/** One line of the file, as the expense that it would become. */
export interface ImportRow {
  key: string;
  sheetName: string | null;
  line: Line;
  title: string;
  contractor: string | null;
  notes: string | null;
  /** Null where it is missing or unreadable, and the row is then left out. */
  date: PartialDate | null;
  /** Negative for money back. Null where it is missing or unreadable. */
  amountCents: number | null;
  estimated: boolean;
  category: Category;
  standing: Standing;
  /** The file's own words, by which a long history is narrowed. '' where it has none. */
  groups: { fileCategory: string; job: string; payee: string; source: string };
  /** Its words name work on a home, a trade or a building supplier. */
  aboutHouse: boolean;
  /** Why it will not be imported. */
  leftOut: string | null;
  /** What the user should look at, whether it is left out or not. */
  flag: string | null;
}

export type CompleteRow = ImportRow & { date: PartialDate; amountCents: number };

export function isIncluded(row: ImportRow): row is CompleteRow {
  return row.leftOut === null && row.date !== null && row.amountCents !== null;
}

/** "Row 12", or "Kitchen, row 12" in a workbook. */
export function formatRowNumber({ sheetName, line }: ImportRow): string {
  return sheetName === null ? `Row ${line.number}` : `${sheetName}, row ${line.number}`;
}
