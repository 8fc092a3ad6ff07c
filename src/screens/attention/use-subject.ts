import type { TitleOf } from '../../core/attention/row-facts';
import { ADJUSTMENT_KINDS } from '../../core/basis/adjustment-kinds';
import type { TableRow } from '../../core/records/tables';
import { useAccountRecords } from '../shared/app-context';

interface Subject {
  title: string;
  /** Such as "Expense at Maple Street". */
  subtitle: string;
  titleOf: TitleOf;
}

/** Names a row for its owner. */
export function useSubject(change: TableRow): Subject {
  const { row } = change;
  const propertyId = 'propertyId' in row ? row.propertyId : row.id;
  const home = useAccountRecords((records) => records.properties.get(propertyId));
  const { title, kind } = identify(change);
  return {
    title,
    subtitle: home && 'propertyId' in row ? `${kind} at ${home.property.nickname}` : kind,
    titleOf(id) {
      for (const table of ['expenses', 'adjustments', 'projects'] as const) {
        const linked = home?.[table].find((candidate) => candidate.id === id);
        if (linked) return identify({ table, row: linked } as TableRow).title;
      }
      return 'A deleted record';
    },
  };
}

function identify({ table, row }: TableRow): { title: string; kind: string } {
  switch (table) {
    case 'properties':
      return { title: row.nickname, kind: 'Property' };
    case 'expenses':
      return { title: row.title, kind: 'Expense' };
    case 'adjustments':
      return { title: ADJUSTMENT_KINDS[row.kind].label, kind: 'Adjustment' };
    case 'projects':
      return { title: row.name, kind: 'Project' };
    case 'documents':
      return { title: row.name, kind: 'Document' };
    case 'saleEstimates':
      return { title: 'Sale estimate', kind: 'Estimate' };
    case 'settings':
      return { title: 'Your settings', kind: 'Account' };
    case 'conflicts':
      return { title: 'Your choice between two versions', kind: 'Choice' };
  }
}
