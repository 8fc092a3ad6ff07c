import type { Basis } from '../basis/adjusted-basis';
import type { DocumentCounts } from '../documents/document-owners';
import type { PropertyRecords } from '../records/property-records';
import type { YearSummary } from './year-summary';

/** The gaps in a home's records that an auditor would ask about. */
export interface ToDo {
  backedCents: number;
  hasClosingStatement: boolean;
  unsureCount: number;
  missingReceiptCount: number;
  /** The `problems` of all years. */
  problems: ReadonlyMap<string, string>;
}

export function buildToDo(
  records: PropertyRecords,
  basis: Basis,
  years: readonly YearSummary[],
  documentCounts: DocumentCounts,
): ToDo {
  let unsureCount = 0;
  let missingReceiptCount = 0;
  let unbackedCents = 0;
  let startingCents = basis.adjustedBasisCents;

  for (const year of years) {
    unsureCount += year.unsureCount;
    missingReceiptCount += year.idsWithoutReceipt.size;
    unbackedCents += year.unbackedCents;
    startingCents -= year.countedCents;
  }
  for (const { adjustment, countedCents } of basis.adjustments) {
    startingCents -= countedCents;
    if (countedCents > 0 && !documentCounts.has(adjustment.id)) unbackedCents += countedCents;
  }

  const hasClosingStatement = records.documents.some((document) => document.closingStatement);
  if (!hasClosingStatement) unbackedCents += startingCents;
  return {
    backedCents: Math.max(0, basis.adjustedBasisCents - unbackedCents),
    hasClosingStatement,
    unsureCount,
    missingReceiptCount,
    problems: new Map(years.flatMap(({ problems }) => [...problems])),
  };
}
