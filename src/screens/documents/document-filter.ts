import { formatDate } from '../../core/dates';
import { oldestFirst, ownerFinder, ownerTitle, type DocumentOwner } from '../../core/documents/document-owners';
import type { DocumentRow } from '../../core/records/document';
import type { PropertyRecords } from '../../core/records/property-records';
import { countOf } from '../../core/text';
import type { Option } from '../../ui/fields/choice';
import { placementLabel, THE_HOME_ITSELF } from '../attachments/placement-label';

export const ALL_DOCUMENTS = 'all';
export const UNATTACHED = 'unattached';

export interface ListedDocument {
  document: DocumentRow;
  placement: string;
}

/** A choice of the filter. Its value is one of the two above, or the id of an expense, adjustment or project. */
export interface DocumentGroup extends Option<string> {
  documents: ListedDocument[];
}

/** Newest first. Only owners that have a document are offered, so no choice leads to an empty grid. */
export function documentGroups(records: PropertyRecords): [all: DocumentGroup, ...byOwner: DocumentGroup[]] {
  const ownerOf = ownerFinder(records);
  const all: ListedDocument[] = [];
  const byOwner = new Map<DocumentOwner | null, ListedDocument[]>([[null, []]]);
  for (const document of [...records.documents].sort(oldestFirst).reverse()) {
    const owner = ownerOf(document);
    const listed = { document, placement: placementLabel(document, owner) };
    const owned = byOwner.get(owner) ?? [];
    all.push(listed);
    owned.push(listed);
    byOwner.set(owner, owned);
  }
  const groups = [...byOwner].filter(([, documents]) => documents.length > 0).map((entry) => groupOf(...entry));
  return [{ value: ALL_DOCUMENTS, label: 'All documents', documents: all }, ...groups];
}

function groupOf(owner: DocumentOwner | null, documents: ListedDocument[]): DocumentGroup {
  const count = countOf(documents.length, 'document');
  if (!owner) return { value: UNATTACHED, label: THE_HOME_ITSELF, hint: `${count} with no expense`, documents };
  const hint = owner.kind === 'project' ? `Project · ${count}` : `${formatDate(owner.row.date)} · ${count}`;
  return { value: owner.row.id, label: ownerTitle(owner), hint, documents };
}
