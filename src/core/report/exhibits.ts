import { ADJUSTMENT_KINDS } from '../basis/adjustment-kinds';
import { formatDate, type PartialDate } from '../dates';
import { oldestFirst, ownerFinder } from '../documents/document-owners';
import { groupBy } from '../group-by';
import type { DocumentRow } from '../records/document';
import type { Expense } from '../records/expense';
import type { PropertyRecords } from '../records/property-records';
import type { Result } from '../result';
import type { Job } from './job';
import { inDateOrder } from './selection';

export interface Exhibit {
  number: number;
  document: DocumentRow;
  /** What it is proof of. */
  subject: { title: string; date: PartialDate | null };
}

/** An exhibit that is not in the file, and why. */
export interface Omission {
  exhibit: Exhibit;
  /** The failure code of the read or the merge. */
  code: string;
  reason: string;
}

const FETCHED_AHEAD = 2;

/** The documents of the home, of the listed expenses and their projects, and of the adjustments, in that order. */
export function listExhibits(records: PropertyRecords, listed: readonly Expense[]): Exhibit[] {
  const { property, projects, adjustments } = records;
  const unnumbered = documentsByOwner(records);
  const exhibits: Exhibit[] = [];

  function take(ownerId: string, title: string, date: PartialDate | null = null): void {
    for (const document of unnumbered.get(ownerId) ?? []) {
      const subject = document.closingStatement ? { title: 'Closing statement', date: null } : { title, date };
      exhibits.push({ number: exhibits.length + 1, document, subject });
    }
    unnumbered.delete(ownerId);
  }

  take(property.id, 'The home');
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  for (const expense of listed) {
    const project = projectsById.get(expense.projectId ?? '');
    if (project) take(project.id, project.name);
    take(expense.id, expense.title, expense.date);
  }
  const started = new Set(records.expenses.map((expense) => expense.projectId));
  for (const project of projects) if (!started.has(project.id)) take(project.id, project.name);
  for (const { id, kind, date } of inDateOrder(adjustments)) take(id, ADJUSTMENT_KINDS[kind].label, date);
  return exhibits;
}

/** By the id of the expense, adjustment, project or home that each belongs to, in the order they were added. */
export function documentsByOwner(records: PropertyRecords): Map<string, DocumentRow[]> {
  const ownerOf = ownerFinder(records);
  const inOrder = [...records.documents].sort(
    (one, other) => Number(other.closingStatement) - Number(one.closingStatement) || oldestFirst(one, other),
  );
  return groupBy(inOrder, (row) => ownerOf(row)?.row.id ?? row.propertyId);
}

export function describeSubject({ subject: { title, date } }: Exhibit): string {
  return date === null ? title : `${title}, ${formatDate(date)}`;
}

export function describeOmission({ exhibit, reason }: Omission): string {
  return `Exhibit ${exhibit.number}, ${exhibit.document.name} (${describeSubject(exhibit)}): ${reason}`;
}

/** Each exhibit with its file. The next few are fetched meanwhile, which hides the network's delay. */
export function* withFiles(exhibits: readonly Exhibit[], job: Job): Generator<[Exhibit, Promise<Result<Uint8Array>>]> {
  const fetching: [Exhibit, Promise<Result<Uint8Array>>][] = [];
  for (const exhibit of exhibits) {
    fetching.push([exhibit, job.readFile(exhibit.document).then(explainedForReader)]);
    if (fetching.length > FETCHED_AHEAD) yield* fetching.splice(0, 1);
  }
  yield* fetching;
}

/** The app's own message tells the owner what to tap. A report is read later, by someone else. */
function explainedForReader(file: Result<Uint8Array>): Result<Uint8Array> {
  if (file.ok) return file;
  const cause = file.code === 'offline' ? 'the device was offline' : 'the server did not supply it';
  return { ...file, message: `It could not be fetched, because ${cause}.` };
}
