import type { DocumentRow } from '../records/document';
import type { Expense } from '../records/expense';
import type { Fields, Version } from '../records/fields';
import type { Project } from '../records/project';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';
import type { ExpenseEntry } from './expense-form';
import { attachEdit } from './receipt-pile';
import { findReplacements, type Replacement } from './replacements';

export interface ExpenseSave {
  expense: Fields<Expense> & Partial<Version>;
  newProject: Fields<Project> | null;
  /** To ask about before saving. */
  mayReplace: Replacement[];
}

/** `base` is the expense that the editor opened, or as much as a new one has. */
export function planExpenseSave(
  { fields, newProjectName }: ExpenseEntry,
  base: Partial<Expense> & Pick<Expense, 'id' | 'importId'>,
  { property, expenses, projects }: PropertyRecords,
  newProjectId: string,
): ExpenseSave {
  const propertyId = property.id;
  const newProject =
    newProjectName === null ? null : { id: newProjectId, propertyId, name: newProjectName, notes: null };
  const expense = { ...base, ...fields, propertyId, projectId: newProject?.id ?? fields.projectId };
  const askedBefore = base.classification === 'improvement' && base.title === expense.title;
  const others = { expenses, projects: newProject ? [...projects, newProject] : projects };
  return { expense, newProject, mayReplace: askedBefore ? [] : findReplacements(expense, others) };
}

/** One write: the expense, its new project, the work that it replaced, and the saved documents that it takes. */
export function expenseSaveEdits(
  { expense, newProject }: ExpenseSave,
  replaced: readonly Replacement[],
  receipts: readonly DocumentRow[],
): Edit[] {
  const rows = new Map([[expense.id, expense]]);
  for (const { old, by } of replaced) rows.set(old.id, { ...old, replacedDate: by.date });
  return [
    ...(newProject ? [{ table: 'projects', row: newProject } as const] : []),
    ...[...rows.values()].map((row): Edit => ({ table: 'expenses', row })),
    ...receipts.map((receipt) => attachEdit(receipt, expense.id)),
  ];
}
