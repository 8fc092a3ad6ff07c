import { oldestFirst, ownerFinder, type DocumentOwner } from '../../core/documents/document-owners';
import type { DocumentRow } from '../../core/records/document';
import type { PropertyRecords } from '../../core/records/property-records';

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
  const groups = new Map<string, ListedDocument[]>();
  for (const item of listed) {
    const groupId = getGroupId(item.owner);
    const group = groups.get(groupId) ?? [];
    group.push(item);
    groups.set(groupId, group);
  }
  if (listed.length > 0) groups.set(ALL_DOCUMENTS, listed.reverse());
  return groups;
}
