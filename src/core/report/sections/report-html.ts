import { adjustedBasis } from '../../basis/adjusted-basis';
import type { CalendarDate } from '../../dates';
import type { PropertyRecords } from '../../records/property-records';
import { gap, htmlDocument, newPage, table, type LongTable } from '../html';
import type { Selection } from '../selection';
import { basisDetails } from './basis-details';
import { exhibitList, omissionWarning, type Enclosures } from './exhibit-list';
import { itemized } from './itemized';
import { proofOf } from './proof';
import { saleSections } from './sale';
import { basisSummary, improvementsSummary, masthead } from './summary';

/** A printer cannot be interrupted, so a long table goes to it in parts: time stays linear and Cancel answers. */
const ROWS_PER_PART = 500;

/** The report as HTML documents, whose pages follow one another. */
export function reportHtml(
  records: PropertyRecords,
  selection: Selection,
  today: CalendarDate,
  enclosures: Enclosures | null,
): string[] {
  const basis = adjustedBasis(records);
  const proof = proofOf(records, enclosures);
  const sale = saleSections(records, basis);
  const opening = htmlDocument([
    ...masthead(records, today),
    ...(enclosures ? omissionWarning(enclosures) : []),
    basisSummary(basis),
    sale.summary,
    ...improvementsSummary(basis),
    newPage(...basisDetails(records.property, basis, proof), ...sale.details),
  ]);
  const exhibits = enclosures?.exhibits.length ? inParts(exhibitList(enclosures)) : [];
  return [opening, ...inParts(itemized(records, selection, proof)), ...exhibits];
}

function inParts({ lead, columns, rows }: LongTable): string[] {
  if (rows.length === 0) return [htmlDocument(lead)];
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PART) }, (_, part) => {
    const slice = rows.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART);
    return htmlDocument([...(part === 0 ? [...lead, gap()] : []), table(columns, slice)]);
  });
}
