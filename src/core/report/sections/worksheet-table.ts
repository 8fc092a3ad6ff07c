import { formatMoney } from '../../money';
import type { WorksheetLine } from '../../worksheet';
import { table, type Html, type Tone } from '../html';

const SIGNS: Record<WorksheetLine['role'], string> = { start: '', add: '+', subtract: '−', total: '', note: '' };
const TONES: Partial<Record<WorksheetLine['role'], Tone>> = { total: 'strong', note: 'quiet' };

/** With cents, so that a column's decimal points line up. */
export function amount(cents: number | null): string {
  return cents === null ? '—' : formatMoney(cents, true);
}

export function worksheetTable(lines: readonly WorksheetLine[]): Html {
  return table(
    [{ percent: 78 }, { percent: 22, numeric: true }],
    lines.map((line) => ({ cells: [line.label, signed(line)], tone: TONES[line.role] })),
  );
}

/** The same lines with their reasons and sources, for an accountant to follow. */
export function annotatedWorksheetTable(lines: readonly WorksheetLine[]): Html {
  return table(
    [
      { heading: 'Line', percent: 54 },
      { heading: 'Source', percent: 28 },
      { heading: 'Amount', percent: 18, numeric: true },
    ],
    lines.map((line) => ({
      cells: [[line.label, line.explanation], line.source ?? '', signed(line)],
      tone: TONES[line.role],
    })),
  );
}

/** One with no value is left out. */
export type Fact = readonly [label: string, value: string | null | false];

export function factTable(facts: readonly Fact[]): Html {
  const rows = facts.flatMap(([label, value]) =>
    value === null || value === false ? [] : [{ cells: [label, value] }],
  );
  return table([{ percent: 45 }, { percent: 55 }], rows);
}

function signed({ role, amountCents }: WorksheetLine): string {
  return `${SIGNS[role]} ${amount(amountCents)}`.trim();
}
