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
  describeClosingStatements(): string;
}

export function createProof(records: PropertyRecords, enclosures: Enclosures | null): Proof {
  const byOwner = documentsByOwner(records);
  const exhibitNumbers = new Map(enclosures?.exhibits.map(({ document, number }) => [document.id, number]));
  const omittedNumbers = new Set(enclosures?.omissions.map(({ exhibit }) => exhibit.number));

  function describeDocuments(documents: readonly DocumentRow[]): [string, ...string[]] {
    if (documents.length === 0) return ['None'];
    const numbers = documents.flatMap(({ id }) => exhibitNumbers.get(id) ?? []).sort((left, right) => left - right);
    if (numbers.length === 0) return [countOf(documents.length, 'document')];
    const omitted = numbers.filter((number) => omittedNumbers.has(number));
    const reference = `${numbers.length === 1 ? 'Exhibit' : 'Exhibits'} ${asRanges(numbers)}`;
    if (omitted.length === 0) return [reference];
    return [reference, omitted.length < numbers.length ? `not included: ${asRanges(omitted)}` : 'not included'];
  }

  const closingStatements = records.documents.filter((document) => document.closingStatement);
  return {
    exists: (...ownerIds) => ownerIds.some((id) => byOwner.has(id ?? '')),
    describe: (...ownerIds) => describeDocuments(ownerIds.flatMap((id) => byOwner.get(id ?? '') ?? [])),
    describeClosingStatements: () => describeDocuments(closingStatements).join(', '),
  };
}

/** "3, 7–9". */
function asRanges(ascending: readonly number[]): string {
  const starts = ascending.filter((number, at) => ascending[at - 1] !== number - 1);
  const ends = ascending.filter((number, at) => ascending[at + 1] !== number + 1);
  return starts.map((start, at) => (start === ends[at] ? start : `${start}–${ends[at]}`)).join(', ');
}
