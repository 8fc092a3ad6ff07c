import { adjustedBasis } from '../../basis/adjusted-basis';
import type { CalendarDate } from '../../dates';
import type { PropertyRecords } from '../../records/property-records';
import { gap, htmlDocument, newPage, table, type Html, type LongTable } from '../html';
import type { Selection } from '../selection';
import { renderBasisDetails } from './basis-details';
import { exhibitList, omissionWarning, type Enclosures } from './exhibit-list';
import { buildItemizedTable } from './itemized';
import { createProof } from './proof';
import { renderSaleSections } from './sale';
import { basisSummary, masthead, renderImprovementTotals } from './summary';

/** A printer cannot be interrupted, so a long table goes to it in parts: time stays linear and Cancel answers. */
const ROWS_PER_PART = 500;

/** Each starts on a new page. */
interface Chapter {
  content: Html[];
  rowCount: number;
}

/** Returns the report as HTML documents whose pages are concatenated in order. */
export function renderReportHtml(
  records: PropertyRecords,
  selection: Selection,
  today: CalendarDate,
  enclosures: Enclosures | null,
): string[] {
  const basis = adjustedBasis(records);
  const proof = createProof(records, enclosures);
  const sale = renderSaleSections(records, basis);
  const exhibits = enclosures?.exhibits.length ? splitTable(exhibitList(enclosures)) : [];
  const summary = [
    ...masthead(records, today),
    ...(enclosures ? omissionWarning(enclosures) : []),
    basisSummary(basis),
    sale.summary,
    ...renderImprovementTotals(basis),
  ];
  const worksheets = [...renderBasisDetails(records.property, basis, proof), ...sale.details];
  return inParts([
    { content: summary, rowCount: 0 },
    ...splitTable(buildItemizedTable(records, selection, proof), worksheets),
    ...exhibits,
  ]);
}

/** Splits `rows` evenly, so that no chapter holds only a total row. `trailingContent` follows the last row. */
function splitTable({ lead, columns, rows }: LongTable, trailingContent: readonly Html[] = []): Chapter[] {
  if (rows.length === 0) return [{ content: [...lead, ...trailingContent], rowCount: 0 }];
  const chapterCount = Math.ceil(rows.length / ROWS_PER_PART);
  const getOffset = (index: number): number => Math.ceil((index * rows.length) / chapterCount);
  return Array.from({ length: chapterCount }, (_, index) => {
    const slice = rows.slice(getOffset(index), getOffset(index + 1));
    const prefix = index === 0 ? [...lead, gap()] : [];
    const suffix = index === chapterCount - 1 ? trailingContent : [];
    return { content: [...prefix, table(columns, slice), ...suffix], rowCount: slice.length };
  });
}

function inParts(chapters: readonly Chapter[]): string[] {
  const parts: Chapter[] = [];
  for (const chapter of chapters) {
    const last = parts.at(-1);
    if (last && last.rowCount + chapter.rowCount <= ROWS_PER_PART) {
      last.content.push(newPage(...chapter.content));
      last.rowCount += chapter.rowCount;
    } else {
      parts.push(chapter);
    }
  }
  return parts.map((part) => htmlDocument(part.content));
}
