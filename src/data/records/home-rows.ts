import { shallow } from 'zustand/vanilla/shallow';

import type { PropertyRecords } from '../../core/records/property-records';
import type { Property } from '../../core/records/property';
import type { RowOf, Table, TableRow } from '../../core/records/tables';

/** Rows by key, as a list that keeps its identity until one of them changes. */
class RowList<Row> {
  private readonly rows = new Map<string, Row>();
  private list: readonly Row[] | null = null;

  put(key: string, row: Row | undefined): void {
    if (this.rows.get(key) === row) return;
    if (row === undefined) this.rows.delete(key);
    else this.rows.set(key, row);
    this.list = null;
  }

  all(): readonly Row[] {
    this.list ??= Array.from(this.rows.values());
    return this.list;
  }
}

type ChildTable = Exclude<Table, 'settings' | 'properties'>;

/** One property's rows, sorted into the lists that screens read. */
export class HomeRows {
  /** Deleted or not. Null if it is erased, unreadable or not here yet. */
  property: Property | null = null;
  readonly deletedExpenses = new RowList<RowOf<'expenses'>>();
  readonly live: { [T in ChildTable]: RowList<RowOf<T>> } = {
    expenses: new RowList(),
    adjustments: new RowList(),
    projects: new RowList(),
    documents: new RowList(),
    saleEstimates: new RowList(),
    conflicts: new RowList(),
  };
  readonly unreadableKeys = new Set<string>();
  private lastRecords: PropertyRecords | null = null;

  put(table: string, key: string, shown: TableRow | undefined): void {
    if (table === 'properties') this.property = shown?.table === 'properties' ? shown.row : null;
    if (table === 'expenses') {
      this.deletedExpenses.put(key, shown?.table === 'expenses' && shown.row.deleted ? shown.row : undefined);
    }
    const lists: Partial<Record<string, RowList<TableRow['row']>>> = this.live;
    lists[table]?.put(key, shown?.row.deleted ? undefined : shown?.row);
  }

  records(): PropertyRecords | null {
    if (this.property === null || this.property.deleted) return null;
    const records: PropertyRecords = {
      property: this.property,
      expenses: this.live.expenses.all(),
      adjustments: this.live.adjustments.all(),
      projects: this.live.projects.all(),
      documents: this.live.documents.all(),
      saleEstimates: this.live.saleEstimates.all(),
      unreadableCount: this.unreadableKeys.size,
    };
    if (!shallow(this.lastRecords, records)) this.lastRecords = records;
    return this.lastRecords;
  }
}
