import isEqual from 'fast-deep-equal';

import { adjustedBasis, type Basis } from '../basis/adjusted-basis';
import { yearOf, type CalendarDate } from '../dates';
import { diffRows } from '../diff-rows';
import { countDocuments, getOwnerId, type DocumentCounts } from '../documents/document-owners';
import { expenseDateLimits, type ExpenseDateLimits } from '../expenses/expense-date';
import { groupBy } from '../group-by';
import type { PropertyRecords } from '../records/property-records';
import { buildToDo, type ToDo } from './to-do';
import { summarizeYear, type SummaryContext, type YearSummary } from './year-summary';

/** Everything on the dashboard that does not depend on the filter. */
export interface Overview {
  records: PropertyRecords;
  dateLimits: ExpenseDateLimits;
  basis: Basis;
  toDo: ToDo;
  documentCounts: DocumentCounts;
  /** The years that have expenses, newest first. */
  years: readonly YearSummary[];
  showCents: boolean;
}

/**
 * The result does not depend on `previous`, which only supplies the summaries of unchanged years. The basis is always
 * computed from all of `records`.
 */
export function buildOverview(records: PropertyRecords, today: CalendarDate, previous?: Overview): Overview {
  const { property, documents } = records;
  const dateLimits = expenseDateLimits(records, today);
  const documentCounts =
    previous?.records.documents === documents ? previous.documentCounts : countDocuments(documents);
  const canReuseYears = previous?.records.property === property && isEqual(previous.dateLimits, dateLimits);
  const years = summarizeYears(records, { property, dateLimits, documentCounts }, canReuseYears ? previous : undefined);
  const basis = adjustedBasis(records);
  return {
    records,
    dateLimits,
    basis,
    toDo: buildToDo(records, basis, years, documentCounts),
    documentCounts,
    years,
    showCents: years.some(({ hasCents }) => hasCents),
  };
}

function summarizeYears(records: PropertyRecords, context: SummaryContext, previous?: Overview): YearSummary[] {
  const expenseDiff = diffRows(previous?.records.expenses ?? [], records.expenses);
  const removedByYear = groupBy(expenseDiff.removed, ({ date }) => yearOf(date));
  const addedByYear = groupBy(expenseDiff.added, ({ date }) => yearOf(date));
  const changedOwnerIds = previous ? listChangedOwnerIds(previous.records, records) : [];
  const previousSummaries = new Map(previous?.years.map((summary) => [summary.year, summary]));

  function updateSummary(year: number): YearSummary {
    const summary = previousSummaries.get(year);
    const added = addedByYear.get(year) ?? [];
    if (!summary) return summarizeYear(year, added, context);

    const removed = new Set(removedByYear.get(year));
    const hasChangedDocuments = changedOwnerIds.some((id) => summary.ownerIds.has(id));
    if (added.length === 0 && removed.size === 0 && !hasChangedDocuments) return summary;
    return summarizeYear(year, summary.expenses.filter((expense) => !removed.has(expense)).concat(added), context);
  }

  return [...new Set([...previousSummaries.keys(), ...addedByYear.keys()])]
    .sort((a, b) => b - a)
    .map(updateSummary)
    .filter(({ expenses }) => expenses.length > 0);
}

/** The ids of the rows that may have gained or lost a document. */
function listChangedOwnerIds(previous: PropertyRecords, next: PropertyRecords): string[] {
  const { removed, added } = diffRows(previous.documents, next.documents);
  return [...removed, ...added].flatMap((document) => getOwnerId(document) ?? []);
}
