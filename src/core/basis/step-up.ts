import { firstDayOf, formatDate, type CalendarDate, type PartialDate } from '../dates';
import type { Property } from '../records/property';
import type { Share, SpouseDeath } from '../records/property-history';
import type { WorksheetLine } from '../worksheet';
import { isWhole, shareOf } from './share';

const HALF: Share = { numerator: 1, denominator: 2 };
const WHOLE: Share = { numerator: 1, denominator: 1 };

export const TITLE_KINDS: Record<SpouseDeath['title'], { label: string; hint: string; share: Share | null }> = {
  joint: {
    label: 'We owned it together',
    hint: 'Your spouse’s half takes its value on the day they died.',
    share: HALF,
  },
  community: {
    label: 'It was community property',
    hint: 'The whole home takes its value on that day.',
    share: WHOLE,
  },
  spouse_alone: {
    label: 'My spouse owned it alone',
    hint: 'You inherited it, so the whole home takes its value on that day.',
    share: WHOLE,
  },
  owner_alone: { label: 'I owned it alone', hint: 'The basis does not change.', share: null },
};

/** The share of the home that took a new basis when a spouse died. */
export interface StepUp {
  date: CalendarDate;
  share: Share;
  valueCents: number;
}

export function stepUpOf(property: Property, saleDate?: CalendarDate): StepUp | null {
  const death = property.history.spouseDeath;
  if (!death || death.date <= property.purchaseDate || (saleDate !== undefined && death.date > saleDate)) return null;
  const { share } = TITLE_KINDS[death.title];
  return share && { date: death.date, share, valueCents: death.valueCents };
}

/** A year or month that straddles the death is read as before it, which never overstates an improvement. */
export function precedes(date: PartialDate, stepUp: StepUp | null): stepUp is StepUp {
  return stepUp !== null && firstDayOf(date) <= stepUp.date;
}

/** What is left in the basis of an amount from that date. */
export function survivingCents(cents: number, date: PartialDate, stepUp: StepUp | null): number {
  return precedes(date, stepUp) ? cents - shareOf(cents, stepUp.share) : cents;
}

export function stepUpReason(stepUp: StepUp): string {
  return isWhole(stepUp.share)
    ? 'It dates from before your spouse died. The home’s value on that day takes its place.'
    : 'Half counts, because it dates from before your spouse died. The home’s value on that day replaces the other half.';
}

export function steppedUpCents(earlierBasisCents: number, { share, valueCents }: StepUp): number {
  return earlierBasisCents - shareOf(earlierBasisCents, share) + shareOf(valueCents, share);
}

export function stepUpLines(earlierBasisCents: number, { date, share, valueCents }: StepUp): WorksheetLine[] {
  const source = 'Pub. 523, Home Inherited';
  return [
    {
      key: 'basis-before-death',
      label: isWhole(share) ? 'Basis before your spouse died' : 'Late spouse’s half of the basis',
      role: 'subtract',
      amountCents: shareOf(earlierBasisCents, share),
      explanation: `This much of the basis up to ${formatDate(date)} is replaced by the value on that day. Later work counts in full.`,
      source,
    },
    {
      key: 'value-at-death',
      label: isWhole(share) ? 'Value when your spouse died' : 'Half the value when they died',
      role: 'add',
      amountCents: shareOf(valueCents, share),
      explanation: 'What passes to you at a death starts again from its market value. This is called a step-up.',
      source,
    },
  ];
}
