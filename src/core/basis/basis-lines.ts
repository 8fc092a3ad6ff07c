import { formatMoney } from '../money';
import { adjustmentKindSchema } from '../records/adjustment';
import type { Share } from '../records/property-history';
import type { WorksheetLine } from '../worksheet';
import type { AdjustmentEffect } from './adjustment-effects';
import { ADJUSTMENT_KINDS } from './adjustment-kinds';
import type { Improvements } from './improvements';
import { formatShare, isWhole, shareOf } from './share';

export function lineIf(applies: boolean, line: WorksheetLine): WorksheetLine[] {
  return applies ? [line] : [];
}

export function costLines(closingCents: number, notCountedCents: number, improvements: Improvements): WorksheetLine[] {
  const leftOut = notCountedCents > 0 ? ` Yours came to ${formatMoney(notCountedCents)}.` : '';
  return [
    {
      key: 'closing-costs',
      label: 'Closing costs',
      role: 'add',
      amountCents: closingCents,
      explanation: `Costs of buying that a cash buyer would have paid too. Loan fees, prepaid items and escrow deposits are not counted.${leftOut}`,
      source: 'Pub. 523, Worksheet 2, lines 4b and 4c',
    },
    {
      key: 'improvements',
      label: 'Improvements',
      role: improvements.totalCents < 0 ? 'subtract' : 'add',
      amountCents: Math.abs(improvements.totalCents),
      explanation:
        'Work that added value, made the home last longer or fitted it to a new use, less any money back. Repairs, Unsure items and work since replaced are not counted.',
      source: 'Pub. 523, Worksheet 2, line 4d',
    },
  ];
}

/** One line for each kind, increases first. */
export function adjustmentLines(effects: readonly AdjustmentEffect[]): WorksheetLine[] {
  const lines = adjustmentKindSchema.options.flatMap((kind) => {
    const { label, hint, source } = ADJUSTMENT_KINDS[kind];
    const cents = effects
      .filter((effect) => effect.adjustment.kind === kind)
      .reduce((total, effect) => total + effect.beforeStepUpCents, 0);
    const role = cents > 0 ? 'add' : 'subtract';
    return lineIf(cents !== 0, { key: kind, label, role, amountCents: Math.abs(cents), explanation: hint, source });
  });
  return [...lines.filter((line) => line.role === 'add'), ...lines.filter((line) => line.role === 'subtract')];
}

export function totalLines(totalCents: number, share: Share): WorksheetLine[] {
  const basisCents = Math.max(0, totalCents);
  return [
    ...lineIf(totalCents < 0, {
      key: 'floor',
      label: 'Decreases beyond the basis',
      role: 'add',
      amountCents: basisCents - totalCents,
      explanation:
        'A basis cannot go below zero. The excess may have been taxable when you received it, so ask a tax professional.',
    }),
    {
      key: 'adjusted-basis',
      label: 'Adjusted basis',
      role: 'total',
      amountCents: basisCents,
      explanation: 'What the home has cost you for tax purposes. The higher it is, the lower your gain when you sell.',
      source: 'Pub. 523, Worksheet 2, line 6',
    },
    ...lineIf(!isWhole(share), {
      key: 'share-of-basis',
      label: `Your ${formatShare(share)} share`,
      role: 'note',
      amountCents: shareOf(basisCents, share),
      explanation: 'The lines above are for the whole home. You are taxed only on your share of the gain.',
      source: 'Pub. 523, Worksheet 2, line 7',
    }),
  ];
}
