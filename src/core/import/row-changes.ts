import { checkExpenseDate, type ExpenseDateLimits } from '../expenses/expense-date';
import { isIncluded, type ImportRow } from './import-row';

export type RowChange = Partial<ImportRow>;

/** What the user has changed in the preview, by row key. Kept apart from the rows, it outlives reading the file again. */
export type RowChanges = ReadonlyMap<string, RowChange>;

export const LEAVE_OUT: RowChange = { leftOut: 'You chose not to import it.' };
export const INCLUDE: RowChange = { leftOut: null };

export function withChange(changes: RowChanges, rows: readonly ImportRow[], change: RowChange): RowChanges {
  const next = new Map(changes);
  for (const { key } of rows) next.set(key, { ...next.get(key), ...change });
  return next;
}

export function applyChanges(rows: readonly ImportRow[], changes: RowChanges, limits: ExpenseDateLimits): ImportRow[] {
  return rows.map((row) => {
    const change = changes.get(row.key);
    if (!change) return row;
    const changed = { ...row, ...change };
    if (changed.leftOut === null && canBeImported(changed, limits)) return changed;
    // The reader's own reason says more than the user's.
    return { ...changed, leftOut: row.leftOut ?? changed.leftOut };
  });
}

export function canBeImported({ date, amountCents }: ImportRow, limits: ExpenseDateLimits): boolean {
  return amountCents !== null && date !== null && checkExpenseDate(date, limits).ok;
}

/** Bulk changes act only on these, so that they never sweep in a total or a duplicate. */
export function isCandidate(row: ImportRow): boolean {
  return isIncluded(row) || row.leftOut === LEAVE_OUT.leftOut;
}
