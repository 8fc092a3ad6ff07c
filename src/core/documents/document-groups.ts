import { groupBy } from '../group-by';
import type { DocumentRow } from '../records/document';
import type { PropertyRecords } from '../records/property-records';
import { oldestFirst, ownerFinder, type DocumentOwner } from './document-owners';

export const ALL_DOCUMENTS = 'all';
export const UNATTACHED = 'unattached';

export interface ListedDocument {
  document: DocumentRow;
  owner: DocumentOwner | null;
}

/** Keyed by `ALL_DOCUMENTS`, `UNATTACHED`, or the id of an expense, adjustment or project. No group is empty. */
export type DocumentGroups = ReadonlyMap<string, readonly ListedDocument[]>;

export function getGroupId(owner: DocumentOwner | null): string {
  return owner?.row.id ?? UNATTACHED;
}

/** `ALL_DOCUMENTS` is newest first. An owner's group is oldest first, which keeps the pages of one bill in order. */
export function groupDocuments(records: PropertyRecords): DocumentGroups {
  const findOwner = ownerFinder(records);
  const listed = [...records.documents].sort(oldestFirst).map((document) => ({ document, owner: findOwner(document) }));
  const groups = groupBy(listed, ({ owner }) => getGroupId(owner));
  if (listed.length > 0) groups.set(ALL_DOCUMENTS, listed.reverse());
  return groups;
}
