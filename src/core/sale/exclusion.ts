import { prorate } from '../basis/share';
import { addYears, type CalendarDate } from '../dates';
import type { Property } from '../records/property';
import { filingStatusAt, buildHousehold, membersOf, widowedSince, type Household, type Person } from './household';
import type { Period } from './periods';
import type { Sale } from './sale-result';
import { daysOwned, daysSinceRecentSale, daysUsed, testPeriod, TWO_YEARS_IN_DAYS } from './test-period';

export const EXCLUSION_PER_PERSON_CENTS = 250_000_00;

export type SaleTiming = Pick<Sale, 'saleDate' | 'ownershipUseMet' | 'circumstances'>;

export interface Eligibility {
  usedDays: number;
  daysSinceRecentSale: number | null;
  meetsTests: boolean;
  /** The least of the days owned, lived there and since a recent sale, up to 730. */
  qualifyingDays: number;
}

export interface Exclusion {
  limitCents: number;
  /** Why there is none whatever the dates say. */
  barredBy: 'never_main_home' | 'unconfirmed' | null;
  /** The owner gave dates, which then stand in for the 2-of-5 confirmation. */
  decidedByDates: boolean;
  /** By the dates on record, the 2-of-5 confirmation is true. */
  datesMeetTwoOfFive: boolean;
  partialAllowed: boolean;
  survivingSpouse: boolean;
  household: Household;
  period: Period;
  ownedDays: number;
  owner: Eligibility;
  /** On a joint return. */
  spouse: Eligibility | null;
}

/** Pub. 523, Worksheet 1. On a joint return each spouse has a limit, with the other's ownership (§121(b)(2)). */
export function exclusionFor(property: Property, { saleDate, ownershipUseMet, circumstances }: SaleTiming): Exclusion {
  const household = buildHousehold(property, circumstances, saleDate);
  const period = testPeriod(household, saleDate);
  const ownedDays = daysOwned(household, period);
  const deathDate = widowedSince(property, saleDate);
  // §121(d)(2): a late spouse's time counts as the survivor's.
  const owner = eligibilityOf(household, household.owner, period, deathDate ? membersOf(household) : undefined);
  const isJoint = filingStatusAt(property, saleDate) === 'married_joint';
  const spouse = isJoint && household.spouse ? eligibilityOf(household, household.spouse, period) : null;
  const survivingSpouse = deathDate !== null && keepsJointLimit(household, deathDate, saleDate);

  const { residence, spouseResidence, movingReason } = circumstances;
  const decidedByDates =
    residence.movedInDate !== null ||
    residence.absences.length > 0 ||
    (household.spouse !== null && spouseResidence !== null);
  const datesMeetTwoOfFive = Math.min(ownedDays, owner.usedDays, (spouse ?? owner).usedDays) >= TWO_YEARS_IN_DAYS;
  const unconfirmed = datesMeetTwoOfFive && !decidedByDates && !ownershipUseMet ? 'unconfirmed' : null;
  const barredBy = property.primaryResidence ? unconfirmed : 'never_main_home';

  const partialAllowed = movingReason !== null && movingReason !== 'other_hardship';
  const limitOf = (person: Eligibility | null, fullCents: number): number => {
    if (person === null || barredBy !== null) return 0;
    if (person.meetsTests) return fullCents;
    return partialAllowed ? prorate(fullCents, person.qualifyingDays, TWO_YEARS_IN_DAYS) : 0;
  };
  const limitCents = Math.max(
    limitOf(owner, EXCLUSION_PER_PERSON_CENTS) + limitOf(spouse, EXCLUSION_PER_PERSON_CENTS),
    survivingSpouse ? limitOf(owner, 2 * EXCLUSION_PER_PERSON_CENTS) : 0,
  );
  return {
    limitCents,
    barredBy,
    decidedByDates,
    datesMeetTwoOfFive,
    partialAllowed,
    survivingSpouse,
    household,
    period,
    ownedDays,
    owner,
    spouse,
  };
}

/** The state of the 2-of-5 confirmation, once the dates on record have been applied to the owner's answer. */
export function isOwnershipUseMet(property: Property, timing: SaleTiming): boolean {
  const { datesMeetTwoOfFive, barredBy } = exclusionFor(property, timing);
  return datesMeetTwoOfFive && barredBy === null;
}

function eligibilityOf(household: Household, person: Person, period: Period, users: Person[] = [person]): Eligibility {
  const usedDays = daysUsed(household, users, period);
  const sinceSale = daysSinceRecentSale(person, period.toDate);
  const qualifyingDays = Math.min(daysOwned(household, period), usedDays, sinceSale ?? Infinity, TWO_YEARS_IN_DAYS);
  return {
    usedDays,
    daysSinceRecentSale: sinceSale,
    meetsTests: sinceSale === null && qualifyingDays === TWO_YEARS_IN_DAYS,
    qualifyingDays,
  };
}

// §121(b)(4): a sale within two years of the death, if the couple met the joint conditions just before it.
function keepsJointLimit(household: Household, deathDate: CalendarDate, saleDate: CalendarDate): boolean {
  if (saleDate > addYears(deathDate, 2)) return false;
  const period = testPeriod(household, deathDate);
  return membersOf(household).every((person) => eligibilityOf(household, person, period).meetsTests);
}
