import * as z from 'zod';

import { FORMAT_VERSION, id, instant } from '../records/fields';
import type { PropertyRecords } from '../records/property-records';
import type { Settings } from '../records/settings';
import { rowSchemas, type TableRow } from '../records/tables';
import { success, type Result } from '../result';
import { damaged, NEWER_FORMAT, NOT_AN_ARCHIVE } from './refusals';

export const RECORDS_FILE = 'records.json';
const KIND = 'home-cost-basis-archive';

export interface ArchivedRecords {
  createdAt: string;
  settings: Settings | null;
  homes: readonly PropertyRecords[];
  /** Homes that only a newer version of the app can read, which are left out. */
  unreadableHomeCount: number;
  /** Each document's path in the archive by its id, or null where its file could not be fetched. */
  files: Record<string, string | null>;
}

/** A version that counts in no figure. It is written for the reader and is not restored. */
export type SetAsideRow = TableRow & { reason: 'deleted' | 'refused' | 'conflict' };

const headerSchema = z.object({ kind: z.literal(KIND), format: z.int().min(1) });

const recordsSchema = z.object({
  createdAt: instant,
  settings: rowSchemas.settings.nullable(),
  homes: z.array(
    z.object({
      property: rowSchemas.properties,
      expenses: z.array(rowSchemas.expenses),
      adjustments: z.array(rowSchemas.adjustments),
      projects: z.array(rowSchemas.projects),
      documents: z.array(rowSchemas.documents),
      saleEstimates: z.array(rowSchemas.saleEstimates),
      unreadableCount: z.int().min(0),
    }),
  ),
  unreadableHomeCount: z.int().min(0),
  files: z.record(id, z.string().nullable()),
});

export function formatRecordsFile(records: ArchivedRecords, setAside: readonly SetAsideRow[]): string {
  return JSON.stringify({ kind: KIND, format: FORMAT_VERSION, ...records, setAside }, null, 1);
}

export function parseRecordsFile(text: string): Result<ArchivedRecords> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return damaged(`${RECORDS_FILE} is not valid JSON`);
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return NOT_AN_ARCHIVE;
  if (header.data.format > FORMAT_VERSION) return NEWER_FORMAT;

  const { data: records, error } = recordsSchema.safeParse(json);
  if (error) return damaged(`${RECORDS_FILE} has a wrong value at ${error.issues[0]?.path.join('.')}`);
  const seen = new Set<string>();
  for (const home of records.homes) {
    for (const { table, row } of rowsOf(home)) {
      const astray = 'propertyId' in row && row.propertyId !== home.property.id;
      if (astray || row.deleted || seen.has(row.id)) return damaged(`record ${row.id} does not belong in its ${table}`);
      seen.add(row.id);
    }
  }
  return success(records);
}

/** Parents come before the rows that point to them. */
export function rowsOf(home: PropertyRecords): TableRow[] {
  const children = (['projects', 'expenses', 'adjustments', 'saleEstimates', 'documents'] as const).flatMap((table) =>
    home[table].map((row) => ({ table, row }) as TableRow),
  );
  return [{ table: 'properties', row: home.property }, ...children];
}
