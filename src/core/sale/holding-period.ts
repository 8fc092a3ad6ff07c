import type { Basis } from '../basis/adjusted-basis';
import { isWhole } from '../basis/share';
import { stepUpOf } from '../basis/step-up';
import { addDays, addYears, type CalendarDate } from '../dates';
import { sumCents } from '../money';
import type { Property } from '../records/property';
import { laterOf } from './periods';

export interface Holding {
  /** Null for an inherited home, which is always long-term (§1223(9)). */
  sinceDate: CalendarDate | null;
  longTerm: boolean;
}

export function holdingOf(property: Property, saleDate: CalendarDate, basis: Basis, basisUsedCents: number): Holding {
  const stepUp = stepUpOf(property, saleDate);
  if (property.history.acquisition.kind === 'inherited' || (stepUp && isWhole(stepUp.share))) {
    return { sinceDate: null, longTerm: true };
  }
  const carriesOver = basisUsedCents === basis.adjustedBasisCents && tookEarlierOwnersBasis(property);
  const sinceDate = (carriesOver ? property.history.acquisition.earlierOwnerSinceDate : null) ?? property.purchaseDate;
  return { sinceDate, longTerm: saleDate >= firstLongTermDate(sinceDate) };
}

/** More than a year, counted from the day after the purchase. The two sums differ only around February 29. */
export function firstLongTermDate(sinceDate: CalendarDate): CalendarDate {
  return laterOf(addYears(addDays(sinceDate, 1), 1), addDays(addYears(sinceDate, 1), 1));
}

// §1223(2): an earlier owner's time comes along with their basis.
function tookEarlierOwnersBasis({ history, purchasePriceCents }: Property): boolean {
  const { kind, giverPaidCents, earlierCosts } = history.acquisition;
  if (kind === 'family_sale') return (giverPaidCents ?? 0) + sumCents(earlierCosts) >= purchasePriceCents;
  return kind === 'gift' || kind === 'divorce';
}
