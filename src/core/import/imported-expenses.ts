import { groupBy } from '../group-by';
import { sumSignedCents, type Expense } from '../records/expense';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';
import { isIncluded, type ImportRow } from './import-row';

export interface PastImport {
  importId: string;
  expenses: readonly Expense[];
  totalCents: number;
  /** The oldest change to any of its expenses: the import itself, until every one has been edited. */
  importedAt: string;
}

const REPLACED_NOTE = 'Marked as replaced in an imported file, which did not say when.';

/** To be saved in one write, so that an import is all or nothing. */
export function importEdits(
  rows: readonly ImportRow[],
  ids: { propertyId: string; importId: string; newId(): string },
): Edit[] {
  return rows.filter(isIncluded).map((row) => ({
    table: 'expenses',
    row: {
      id: ids.newId(),
      propertyId: ids.propertyId,
      title: row.title,
      date: row.date,
      amountCents: Math.abs(row.amountCents),
      category: row.category,
      contractor: row.contractor,
      notes: row.notes ?? (row.standing === 'replaced' ? REPLACED_NOTE : null),
      classification: row.standing === 'replaced' ? 'improvement' : row.standing,
      helperAnswers: null,
      estimated: row.estimated,
      moneyBack: row.amountCents < 0,
      // Its own date is the only one sure to keep it out of the basis at every later time.
      replacedDate: row.standing === 'replaced' ? row.date : null,
      projectId: null,
      importId: ids.importId,
    },
  }));
}

/** The imports that still have expenses in the home, the latest first. */
export function pastImports({ expenses }: PropertyRecords): PastImport[] {
  return [...groupBy(expenses, (expense) => expense.importId)]
    .flatMap(([importId, imported]) => (importId === null ? [] : summarizeImport(importId, imported)))
    .sort((a, b) => (a.importedAt < b.importedAt ? 1 : -1));
}

function summarizeImport(importId: string, expenses: readonly Expense[]): PastImport {
  return {
    importId,
    expenses,
    totalCents: sumSignedCents(expenses),
    importedAt: expenses.map((expense) => expense.updatedAt).reduce((a, b) => (a < b ? a : b)),
  };
}
