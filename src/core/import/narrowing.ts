import { isIncluded, type ImportRow } from './import-row';
import { isCandidate } from './row-changes';

export const VIEWS = {
  all: { label: 'All', has: (): boolean => true },
  included: { label: 'To import', has: isIncluded },
  unsure: { label: 'Unsure', has: (row: ImportRow): boolean => isIncluded(row) && row.standing === 'unsure' },
  flagged: { label: 'To check', has: (row: ImportRow): boolean => row.flag !== null },
  leftOut: { label: 'Left out', has: (row: ImportRow): boolean => !isIncluded(row) },
};

export type View = keyof typeof VIEWS;
export type Grouping = keyof ImportRow['groups'];

export const GROUPING_LABELS: Record<Grouping, string> = {
  job: 'Job',
  fileCategory: 'Category',
  payee: 'Payee',
  source: 'Account or sheet',
};

export interface RowGroup {
  name: string;
  rows: ImportRow[];
  totalCents: number;
  aboutHouse: boolean;
}

/** Every word of the query has to be somewhere in the row as the file has it. `1200` finds `$1,200`. */
export function createRowSearch(): (rows: readonly ImportRow[], query: string) => readonly ImportRow[] {
  const texts = new WeakMap<ImportRow['line'], string>();
  const plain = (text: string): string => text.toLowerCase().replace(/[$,'’]/g, '');
  return (rows, query) => {
    const words = plain(query).split(' ').filter(Boolean);
    if (words.length === 0) return rows;
    return rows.filter(({ line, contractor }) => {
      const text = texts.get(line) ?? plain(`${line.cells.join(' ')} ${contractor ?? ''}`);
      texts.set(line, text);
      return words.every((word) => text.includes(word));
    });
  };
}

/** Those that look like work on a home come first, and then the largest. */
export function groupRows(rows: readonly ImportRow[], grouping: Grouping): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  for (const row of rows.filter(isCandidate)) {
    const name = row.groups[grouping];
    const group = groups.get(name.toLowerCase()) ?? { name, rows: [], aboutHouse: false, totalCents: 0 };
    group.rows.push(row);
    group.aboutHouse ||= row.aboutHouse;
    group.totalCents += row.amountCents ?? 0;
    groups.set(name.toLowerCase(), group);
  }
  return [...groups.values()].sort(
    (a, b) => Number(b.aboutHouse) - Number(a.aboutHouse) || b.totalCents - a.totalCents,
  );
}
