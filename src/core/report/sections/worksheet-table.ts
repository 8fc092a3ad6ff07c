import { formatMoney } from '../../money';
import { WORKSHEET_SIGNS, type WorksheetLine } from '../../worksheet';
import { table, type Html, type Tone } from '../html';

/** With cents, so that a column's decimal points line up. */
export function amount(cents: number | null): string {
  return cents === null ? '—' : formatMoney(cents, true);
}

/** The amount of a `note` line is in a separate column, so that the last column holds only the arithmetic. */
export function renderWorksheet(lines: readonly WorksheetLine[]): Html {
  return table(
    [{ percent: 62 }, { percent: 18, numeric: true }, { percent: 20, numeric: true }],
    lines.map((line) => ({
      cells: line.role === 'note' ? [line.label, signed(line), ''] : [line.label, '', signed(line)],
      tone: getLineTone(line, lines),
    })),
  );
}

/** Renders `lines` with their explanations and sources, for an accountant to follow. */
export function renderAnnotatedWorksheet(lines: readonly WorksheetLine[]): Html {
  return table(
    [
      { heading: 'Line', percent: 54 },
      { heading: 'Source', percent: 28 },
      { heading: 'Amount', percent: 18, numeric: true },
    ],
    lines.map((line) => ({
      cells: [
        [line.label, line.explanation],
        line.source ?? '',
        [signed(line), line.role === 'note' ? 'For reference' : null],
      ],
      tone: getLineTone(line, lines),
    })),
  );
}

/** The last total of `lines` is shaded, and earlier totals are bold. */
function getLineTone(line: WorksheetLine, lines: readonly WorksheetLine[]): Tone {
  if (line.role === 'note') return 'quiet';
  if (line.role !== 'total') return 'plain';
  const lastTotal = lines.filter(({ role }) => role === 'total').at(-1);
  return line === lastTotal ? 'total' : 'strong';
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
  return `${WORKSHEET_SIGNS[role] ?? ''} ${amount(amountCents)}`.trim();
}
