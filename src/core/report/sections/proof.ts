import type { DocumentRow } from '../../records/document';
import type { PropertyRecords } from '../../records/property-records';
import { countOf } from '../../text';
import { documentsByOwner } from '../exhibits';
import type { Cell } from '../html';
import type { Enclosures } from './exhibit-list';

/** What stands behind an item. An expense passes its project's id too, since one contract covers all its payments. */
export interface Proof {
  exists(...ownerIds: (string | null)[]): boolean;
  describe(...ownerIds: (string | null)[]): Cell;
}

export function proofOf(records: PropertyRecords, enclosures: Enclosures | null): Proof {
  const byOwner = documentsByOwner(records);
  const numbers = new Map(enclosures?.exhibits.map(({ document, number }) => [document.id, number]));
  const omitted = new Set(enclosures?.omissions.map(({ exhibit }) => exhibit.number));
  const documentsOf = (ids: (string | null)[]): DocumentRow[] => ids.flatMap((id) => byOwner.get(id ?? '') ?? []);
  return {
    exists: (...ownerIds) => ownerIds.some((id) => byOwner.has(id ?? '')),
    describe(...ownerIds) {
      const documents = documentsOf(ownerIds);
      if (documents.length === 0) return 'None';
      if (enclosures === null) return countOf(documents.length, 'document');
      const own = documents.flatMap(({ id }) => numbers.get(id) ?? []).sort((one, other) => one - other);
      const missing = own.filter((number) => omitted.has(number));
      const exhibits = `${own.length === 1 ? 'Exhibit' : 'Exhibits'} ${asRanges(own)}`;
      if (missing.length === 0) return exhibits;
      return [exhibits, missing.length < own.length ? `not included: ${asRanges(missing)}` : 'not included'];
    },
  };
}

/** "3, 7–9". */
function asRanges(ascending: readonly number[]): string {
  const starts = ascending.filter((number, at) => ascending[at - 1] !== number - 1);
  const ends = ascending.filter((number, at) => ascending[at + 1] !== number + 1);
  return starts.map((start, at) => (start === ends[at] ? start : `${start}–${ends[at]}`)).join(', ');
}
