import type { Property } from '../records/property';
import type { Exclusion } from './exclusion';
import { awayFor, membersOf } from './household';
import { daysIn, laterOf, merged, overlap, span, without } from './periods';
import { timeAsMainHome, TWO_YEARS_IN_DAYS } from './test-period';

const FIRST_DAY_OF_NONQUALIFIED_USE = '2009-01-01';
const TEN_YEARS_IN_DAYS = 3653;

export interface NonqualifiedUse {
  days: number;
  /** All of them, those before 2009 too. */
  ownedDays: number;
}

/** §121(b)(5)(C): time owned since 2009 when it was not the main home of the owner, a spouse or an ex-spouse. */
export function nonqualifiedUse(property: Property, { household, period }: Exclusion): NonqualifiedUse {
  const saleDate = period.toDate;
  const members = membersOf(household);
  const isDivorce = property.history.acquisition.kind === 'divorce';
  const mainHome = merged([
    ...members.flatMap((person) => timeAsMainHome(household, person, period)),
    // An ex-spouse who owned it first is taken to have lived there, unless it was rented out.
    ...(isDivorce ? without(span(household.ownedSinceDate, property.purchaseDate), awayFor(members, 'rented')) : []),
  ]);
  const movedOutDate = mainHome.at(-1)?.toDate ?? saleDate;
  const afterMovingOut = span(laterOf(movedOutDate, period.fromDate), saleDate);
  const owned = span(household.ownedSinceDate, saleDate);
  const otherUse = without(overlap(owned, span(FIRST_DAY_OF_NONQUALIFIED_USE, saleDate)), [
    ...mainHome,
    ...afterMovingOut,
  ]);

  const service = awayFor(members, 'service');
  const serviceDays = daysIn(overlap(otherUse, service));
  const temporaryDays = daysIn(overlap(without(otherUse, service), awayFor(members, 'temporary', 'care')));
  return {
    days: daysIn(otherUse) - Math.min(serviceDays, TEN_YEARS_IN_DAYS) - Math.min(temporaryDays, TWO_YEARS_IN_DAYS),
    ownedDays: daysIn(owned),
  };
}
