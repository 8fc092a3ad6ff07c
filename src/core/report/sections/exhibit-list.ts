import { countOf } from '../../text';
import { describeSubject, type Exhibit, type Omission } from '../exhibits';
import { heading, paragraph, type Html, type LongTable, type Row } from '../html';

/** The documents that travel with a report. */
export interface Enclosures {
  exhibits: readonly Exhibit[];
  omissions: readonly Omission[];
  /** Where the reader finds them, as a sentence. */
  note: string;
  whereIs(exhibit: Exhibit): string;
}

export function omissionWarning({ omissions }: Enclosures): Html[] {
  if (omissions.length === 0) return [];
  const text = `${countOf(omissions.length, 'document')} could not be included. The list of exhibits gives the name and the reason.`;
  return [paragraph(text, 'warning')];
}

export function exhibitList({ exhibits, omissions, note, whereIs }: Enclosures): LongTable {
  const reasons = new Map(omissions.map(({ exhibit, reason }) => [exhibit, reason]));
  return {
    lead: [heading('List of exhibits'), paragraph(note, 'quiet')],
    columns: [
      { heading: 'Exhibit', percent: 8 },
      { heading: 'Document', percent: 30 },
      { heading: 'Proof of', percent: 44 },
      { heading: 'Where', percent: 18 },
    ],
    rows: exhibits.map((exhibit): Row => {
      const named = [String(exhibit.number), exhibit.document.name, describeSubject(exhibit)];
      const reason = reasons.get(exhibit);
      return reason
        ? { cells: [...named, ['Not included', reason]], tone: 'warning' }
        : { cells: [...named, whereIs(exhibit)] };
    }),
  };
}
