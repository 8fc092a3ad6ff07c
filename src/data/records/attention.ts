import type { Conflict } from '../../core/records/tables';
import type { AttentionItem } from '../account';
import type { HomeRows } from './home-rows';
import { shownVersion, type RecordContents } from './record-store';
import type { RowReader } from './row-reader';
import { isFinal, rowKey, saysTheSame } from './synced-row';

function conflictItems(contents: RecordContents, readRow: RowReader, conflict: Conflict): AttentionItem[] {
  const shown = shownVersion(contents, rowKey(conflict.rowTable, conflict.rowId));
  if (!shown || isFinal(shown) || saysTheSame(shown.row, conflict.loser)) return [];
  const current = readRow(conflict.rowTable, shown.row);
  const other = readRow(conflict.rowTable, conflict.loser);
  if (!current.ok || !other.ok) return [];
  return [{ kind: 'conflict', id: conflict.id, current: current.value, other: other.value }];
}

function homeItems(contents: RecordContents, readRow: RowReader, { property, live }: HomeRows): AttentionItem[] {
  if (property === null) return [];
  const items = live.conflicts
    .all()
    .filter((conflict) => !property.deleted || conflict.rowTable === 'properties')
    .flatMap((conflict) => conflictItems(contents, readRow, conflict));
  const lateWork = contents.lateWork.get(property.id);
  if (property.deleted && lateWork) {
    items.push({ kind: 'work_under_deleted_property', id: property.id, property, changeCount: lateWork.length });
  }
  return items;
}

export function attentionItems(contents: RecordContents, readRow: RowReader, homes: HomeRows[]): AttentionItem[] {
  const refused = [...contents.refused].flatMap(([id, { table, row, message }]): AttentionItem[] => {
    const change = readRow(table, row);
    return change.ok ? [{ kind: 'refused', id, change: change.value, message }] : [];
  });
  return refused.concat(homes.flatMap((home) => homeItems(contents, readRow, home)));
}
