import { adjustedBasis } from '../../basis/adjusted-basis';
import type { CalendarDate } from '../../dates';
import type { PropertyRecords } from '../../records/property-records';
import { gap, htmlDocument, newPage, paragraph, table, type Html, type LongTable } from '../html';
import type { Selection } from '../selection';
import { basisDetails } from './basis-details';
import { exhibitList, omissionWarning, type Enclosures } from './exhibit-list';
import { itemized } from './itemized';
import { proofOf } from './proof';
import { saleSections } from './sale';
import { basisSummary, improvementsSummary, masthead } from './summary';

/** A printer cannot be interrupted, so a long table goes to it in parts: time stays linear and Cancel answers. */
const ROWS_PER_PART = 500;

/** Each starts on a new page. */
interface Chapter {
  content: Html[];
  rowCount: number;
}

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
  const exhibits = enclosures?.exhibits.length ? chaptersOf(exhibitList(enclosures)) : [];
  const following = exhibits.length > 0 ? ', the worksheets and the list of exhibits' : ' and the worksheets';
  const summary = [
    ...masthead(records, today),
    ...(enclosures ? omissionWarning(enclosures) : []),
    paragraph(`The itemized expenses${following} follow this summary.`, 'quiet'),
    basisSummary(basis),
    sale.summary,
    ...improvementsSummary(basis),
  ];
  return inParts([
    { content: summary, rowCount: 0 },
    ...chaptersOf(itemized(records, selection, proof)),
    { content: [...basisDetails(records.property, basis, proof), ...sale.details], rowCount: 0 },
    ...exhibits,
  ]);
}

function chaptersOf({ lead, columns, rows }: LongTable): Chapter[] {
  if (rows.length === 0) return [{ content: [...lead], rowCount: 0 }];
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PART) }, (_, part) => {
    const slice = rows.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART);
    return { content: [...(part === 0 ? [...lead, gap()] : []), table(columns, slice)], rowCount: slice.length };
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
