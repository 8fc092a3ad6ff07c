import { ADJUSTMENT_KINDS } from '../basis/adjustment-kinds';
import type { Adjustment } from '../records/adjustment';
import type { DocumentRow } from '../records/document';
import type { Expense } from '../records/expense';
import type { Project } from '../records/project';
import type { PropertyRecords } from '../records/property-records';

export type DocumentOwner =
  { kind: 'expense'; row: Expense } | { kind: 'adjustment'; row: Adjustment } | { kind: 'project'; row: Project };

type Owners = Pick<PropertyRecords, 'expenses' | 'adjustments' | 'projects'>;

/** Null for a document of the property itself, which includes one whose owner was deleted. */
export function ownerFinder(records: Owners): (document: DocumentRow) => DocumentOwner | null {
  const owners = new Map<string | null, DocumentOwner>();
  for (const row of records.expenses) owners.set(row.id, { kind: 'expense', row });
  for (const row of records.adjustments) owners.set(row.id, { kind: 'adjustment', row });
  for (const row of records.projects) owners.set(row.id, { kind: 'project', row });
  return ({ expenseId, adjustmentId, projectId }) =>
    owners.get(expenseId) ?? owners.get(adjustmentId) ?? owners.get(projectId) ?? null;
}

export function ownerTitle(owner: DocumentOwner): string {
  if (owner.kind === 'adjustment') return ADJUSTMENT_KINDS[owner.row.kind].label;
  return owner.kind === 'expense' ? owner.row.title : owner.row.name;
}

/** By the id of an expense, adjustment or project. */
export type DocumentCounts = ReadonlyMap<string, number>;

export function getOwnerId({ expenseId, adjustmentId, projectId }: DocumentRow): string | null {
  return expenseId ?? adjustmentId ?? projectId;
}

export function countDocuments(documents: readonly DocumentRow[]): DocumentCounts {
  const counts = new Map<string, number>();
  for (const document of documents) {
    const ownerId = getOwnerId(document);
    if (ownerId !== null) counts.set(ownerId, (counts.get(ownerId) ?? 0) + 1);
  }
  return counts;
}

export function oldestFirst(a: DocumentRow, b: DocumentRow): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export function unattachedDocuments(records: PropertyRecords): DocumentRow[] {
  const ownerOf = ownerFinder(records);
  return records.documents.filter((document) => ownerOf(document) === null).sort(oldestFirst);
}
