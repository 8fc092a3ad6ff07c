// Reads a device only through the state that screens read. Lists are sorted by id, so that a seed picks the same row.
import type { TableRow } from '../../src/core/records/tables';
import type { Device } from '../support/running-device';
import { DELETED_CONTENT, type ObservedVersion } from './oracle';

export type FuzzedRow = TableRow<'properties' | 'expenses' | 'documents'>;

export function formatContent({ table, row }: FuzzedRow) {
  if (row.deleted) return DELETED_CONTENT;
  if (table === 'properties') return `${row.nickname} ${row.closingCosts.map((cost) => cost.amountCents).join('+')}`;
  return table === 'expenses' ? `${row.title} ${row.amountCents}` : row.name;
}

export function observeVersion(tableRow: TableRow): ObservedVersion {
  return { rowId: tableRow.row.id, changeId: tableRow.row.changeId, content: formatContent(tableRow as FuzzedRow) };
}

function sortById<Row extends TableRow>(rows: readonly Row[]) {
  return rows.toSorted((first, second) => first.row.id.localeCompare(second.row.id));
}

export function listLiveRows(device: Device) {
  const rows = [...device.records().properties.values()].flatMap((home): FuzzedRow[] => [
    { table: 'properties', row: home.property },
    ...home.expenses.map((row) => ({ table: 'expenses' as const, row })),
    ...home.documents.map((row) => ({ table: 'documents' as const, row })),
  ]);
  return sortById(rows);
}

export function listDeletedRows(device: Device) {
  return sortById(device.records().recentlyDeleted);
}

export function listConflicts(device: Device) {
  const conflicts = device.records().needsAttention.filter((item) => item.kind === 'conflict');
  return conflicts.sort((first, second) => first.id.localeCompare(second.id));
}
