import * as z from 'zod';

import { expenseEffect } from '../basis/expense-effect';
import { firstDayOf, yearOf, type PartialDate } from '../dates';
import { sumCents } from '../money';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, standingOf, type Expense } from '../records/expense';
import type { Project } from '../records/project';
import type { PropertyRecords } from '../records/property-records';
import type { Edit } from '../records/tables';
import { countOf } from '../text';
import { typedLine, typedParagraphs } from '../typed-fields';
import type { WorksheetLine } from '../worksheet';

export const typedProjectName = typedLine(MAX_TITLE_LENGTH, 'Name the project, like “Kitchen remodel”.');

export const projectFormSchema = z.object({ name: typedProjectName, notes: typedParagraphs(MAX_NOTES_LENGTH) });

export interface ProjectSummary {
  project: Project;
  /** Oldest first. */
  expenses: readonly Expense[];
  paidCents: number;
  moneyBackCents: number;
  totalCents: number;
  /** The part of the total that is in the basis. */
  countedCents: number;
}

/** The text to classify: "Deposit" alone does not identify the work, and "Deposit (New roof)" does. */
export function describeWork(title: string, projectName: string | null | undefined): string {
  return projectName ? `${title} (${projectName})` : title;
}

/** The latest job first, after any that has no expenses yet. */
export function summarizeProjects({ property, projects, expenses }: PropertyRecords): ProjectSummary[] {
  const members = new Map<string | null, Expense[]>(projects.map(({ id }) => [id, []]));
  for (const expense of expenses) members.get(expense.projectId)?.push(expense);
  const summaries = projects.map((project) => {
    const own = (members.get(project.id) ?? []).sort(byDate);
    const paidCents = sumCents(own.filter(({ moneyBack }) => !moneyBack));
    const moneyBackCents = sumCents(own) - paidCents;
    const countedCents = own.reduce((total, expense) => total + expenseEffect(property, expense).countedCents, 0);
    return { project, expenses: own, paidCents, moneyBackCents, totalCents: paidCents - moneyBackCents, countedCents };
  });
  const NOT_BEGUN = { date: '9999' };
  return summaries.sort((a, b) => byDate(b.expenses.at(-1) ?? NOT_BEGUN, a.expenses.at(-1) ?? NOT_BEGUN));
}

/** "3 expenses, 2019 to 2020", from expenses that are in order of date. */
export function projectSpan(expenses: readonly Expense[]): string {
  const ends = [...expenses.slice(0, 1), ...expenses.slice(-1)];
  const years = [...new Set(ends.map(({ date }) => yearOf(date)))];
  return years.length === 0 ? 'No expenses yet' : `${countOf(expenses.length, 'expense')}, ${years.join(' to ')}`;
}

export function projectLines({ paidCents, moneyBackCents, countedCents }: ProjectSummary): WorksheetLine[] {
  const line = (
    role: WorksheetLine['role'],
    label: string,
    amountCents: number,
    explanation: string,
  ): WorksheetLine => ({ key: label, role, label, amountCents, explanation });
  const arithmetic = [
    line('start', 'Paid', paidCents, 'Every payment in this project, whatever its classification.'),
    line('subtract', 'Money back', moneyBackCents, 'Its returns and refunds.'),
  ];
  return [
    ...(moneyBackCents > 0 ? arithmetic : []),
    line('note', 'In your basis', countedCents, 'Its improvements that are still part of the home.'),
  ];
}

/**
 * Money back goes too, or it would go on lowering the basis alone. What was replaced earlier keeps its own date.
 * Null puts the job back.
 */
export function replaceProjectEdits(expenses: readonly Expense[], replacedDate: PartialDate | null): Edit[] {
  return expenses
    .filter((expense) => standingOf(expense) === (replacedDate === null ? 'replaced' : 'improvement'))
    .map((expense) => ({ table: 'expenses', row: { ...expense, replacedDate } }));
}

export function deleteProjectEdits(project: Project, { expenses, documents }: PropertyRecords): Edit[] {
  const belongs = ({ projectId }: { projectId: string | null }): boolean => projectId === project.id;
  return [
    ...expenses.filter(belongs).map((row): Edit => ({ table: 'expenses', row: { ...row, projectId: null } })),
    ...documents.filter(belongs).map((row): Edit => ({ table: 'documents', row: { ...row, projectId: null } })),
    { table: 'projects', row: { ...project, deleted: true } },
  ];
}

export function byDate(a: { date: PartialDate }, b: { date: PartialDate }): number {
  const [first, second] = [firstDayOf(a.date), firstDayOf(b.date)];
  return first === second ? 0 : first < second ? -1 : 1;
}
