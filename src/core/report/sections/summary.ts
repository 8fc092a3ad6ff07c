import { ACQUISITION_KINDS } from '../../basis/acquisition-kinds';
import type { Basis } from '../../basis/adjusted-basis';
import { formatDate, type CalendarDate } from '../../dates';
import { CATEGORY_LABELS } from '../../records/expense';
import { FILING_STATUS_LABELS } from '../../records/filing-status';
import { PROPERTY_TYPE_LABELS } from '../../records/property';
import type { PropertyRecords } from '../../records/property-records';
import { paragraph, section, table, title, type Html } from '../html';
import { incompleteWarning } from '../incomplete';
import { NO_IMPROVEMENTS } from '../selection';
import { amount, worksheetTable } from './worksheet-table';

const TOTALS_ACROSS = 3;

export function masthead({ property, unreadableCount }: PropertyRecords, today: CalendarDate): Html[] {
  const facts = [
    PROPERTY_TYPE_LABELS[property.type],
    `${ACQUISITION_KINDS[property.history.acquisition.kind].date.label}: ${formatDate(property.purchaseDate)}`,
    `Filing status: ${FILING_STATUS_LABELS[property.filingStatus]}`,
    property.primaryResidence ? 'Is or was the main home' : 'Never the main home',
  ];
  return [
    paragraph(`Cost basis report · Prepared ${formatDate(today)} from the owner’s records`, 'quiet'),
    title(property.nickname),
    ...(property.address === null ? [] : [paragraph(property.address)]),
    paragraph(facts.join(' · '), 'quiet'),
    ...(unreadableCount > 0 ? [paragraph(incompleteWarning(unreadableCount), 'warning')] : []),
  ];
}

export function basisSummary(basis: Basis): Html {
  return section('Cost basis', worksheetTable(basis.lines));
}

export function improvementsSummary({ improvements: { byYear, byCategory } }: Basis): Html[] {
  if (byYear.length === 0) return [section('Improvements', paragraph(`${NO_IMPROVEMENTS}.`))];
  const years = byYear.map(({ year, amountCents }) => [String(year), amount(amountCents)]).reverse();
  const categories = byCategory.map(({ category, amountCents }) => [CATEGORY_LABELS[category], amount(amountCents)]);
  return [
    section('Improvements by year', totalsInColumns(years)),
    section('Improvements by category', totalsInColumns(categories)),
  ];
}

/** Read down and then across, so that thirty years take ten lines. */
function totalsInColumns(totals: readonly string[][]): Html {
  const depth = Math.ceil(totals.length / TOTALS_ACROSS);
  const across = Array.from({ length: TOTALS_ACROSS }, (_, column) => column);
  const columns = across.flatMap(() => [{ percent: 5 }, { percent: 13 }, { percent: 17, numeric: true }]);
  const rows = Array.from({ length: depth }, (_, row) => ({
    cells: across.flatMap((column) => ['', ...(totals[column * depth + row] ?? ['', ''])]).slice(1),
  }));
  return table(columns.slice(1), rows);
}
