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
import { amount, renderWorksheet } from './worksheet-table';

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
  return section('Cost basis', renderWorksheet(basis.lines));
}

export function renderImprovementTotals({ improvements: { byYear, byCategory, totalCents } }: Basis): Html[] {
  if (byYear.length === 0) return [section('Improvements', paragraph(`${NO_IMPROVEMENTS}.`))];
  const years = byYear.map(({ year, amountCents }) => [String(year), amount(amountCents)]).reverse();
  const categories = byCategory.map(({ category, amountCents }) => [CATEGORY_LABELS[category], amount(amountCents)]);
  return [
    section('Improvements by year', renderSubtotalGrid(years, totalCents)),
    section('Improvements by category', renderSubtotalGrid(categories, totalCents)),
  ];
}

/** Lays the [label, amount] pairs of `subtotals` out in column-major order, so that thirty years take ten rows. */
function renderSubtotalGrid(subtotals: readonly string[][], totalCents: number): Html {
  const rowCount = Math.ceil(subtotals.length / 3);
  const getPair = (index: number): string[] => subtotals[index] ?? ['', ''];
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    cells: [...getPair(index), '', ...getPair(rowCount + index), '', ...getPair(2 * rowCount + index)],
  }));
  const pairColumns = [{ percent: 13 }, { percent: 17, numeric: true }];
  const gutterColumn = { percent: 5 };
  return table(
    [...pairColumns, gutterColumn, ...pairColumns, gutterColumn, ...pairColumns],
    [...rows, { cells: ['Total', '', '', '', '', '', '', amount(totalCents)], tone: 'total' }],
  );
}
