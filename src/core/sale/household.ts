import { yearOf, type CalendarDate } from '../dates';
import type { FilingStatus } from '../records/filing-status';
import type { Property } from '../records/property';
import type { Absence, Residence, SaleCircumstances } from '../records/sale-circumstances';
import { earlierOf, laterOf, span, without, type Period } from './periods';
import type { Sale } from './sale-result';

export interface Person {
  /** When it was really their main home. */
  lived: Period[];
  away: (Period & Pick<Absence, 'reason'>)[];
  priorSaleDate: CalendarDate | null;
}

/** Who owned the home and who lived there, up to the sale. */
export interface Household {
  /** With a spouse's or ex-spouse's earlier ownership, which counts as the owner's. */
  ownedSinceDate: CalendarDate;
  owner: Person;
  spouse: Person | null;
}

/** The day the spouse died, if the owner is an unmarried widow or widower at the sale. */
export function widowedSince(property: Property, saleDate: CalendarDate): CalendarDate | null {
  const death = property.history.spouseDeath;
  return death && !death.remarried && death.date <= saleDate ? death.date : null;
}

/** A joint return is open only in the year of a death, and the surviving spouse's status for two more (§2(a)). */
export function filingStatusAt(property: Property, saleDate: CalendarDate): FilingStatus {
  const deathDate = widowedSince(property, saleDate);
  const { filingStatus } = property;
  if (deathDate === null || filingStatus === 'head_of_household') return filingStatus;
  const yearsOpen = filingStatus === 'qualifying_surviving_spouse' ? 2 : 0;
  return yearOf(saleDate) - yearOf(deathDate) > yearsOpen ? 'single' : filingStatus;
}

/** Includes a separate return, where a spouse's residence and duty still count (§121(b)(5)(C)(i), (d)(9)(A)). */
export function hasCurrentOrLateSpouse(property: Property, saleDate: CalendarDate): boolean {
  return isMarriedStatus(property.filingStatus) || widowedSince(property, saleDate) !== null;
}

export function isMarriedStatus(filingStatus: FilingStatus): boolean {
  return filingStatus === 'married_joint' || filingStatus === 'married_separate';
}

export function buildHousehold(
  property: Property,
  circumstances: SaleCircumstances,
  saleDate: CalendarDate,
): Household {
  const { purchaseDate, primaryResidence, history } = property;
  const ownerSinceDate = getOwnershipStartDate(property, saleDate);
  const hasSpouse = hasCurrentOrLateSpouse(property, saleDate);
  const spouseResidence = hasSpouse ? circumstances.spouseResidence : null;
  const spouseSinceDate = earlierOf(spouseResidence?.ownedSinceDate ?? ownerSinceDate, ownerSinceDate);
  const exSpouseSinceDate = history.acquisition.kind === 'divorce' ? history.acquisition.earlierOwnerSinceDate : null;

  const owner = timeline(circumstances.residence, purchaseDate, saleDate);
  // While tenants had the whole home, neither spouse lived there.
  const rentals = circumstances.residence.absences.filter(({ reason }) => reason === 'rented');
  const spouse = timeline(
    spouseResidence
      ? { ...spouseResidence, absences: [...spouseResidence.absences, ...rentals] }
      : inferSpouseResidence(property, circumstances.residence, saleDate),
    spouseSinceDate,
    widowedSince(property, saleDate) ?? saleDate,
  );
  const spouseLivedThere = primaryResidence && (spouseResidence?.livedThere ?? true);
  return {
    ownedSinceDate: earlierOf(spouseSinceDate, exSpouseSinceDate ?? ownerSinceDate),
    owner: { away: owner.away, lived: primaryResidence ? owner.lived : [], priorSaleDate: circumstances.priorSaleDate },
    spouse: hasSpouse
      ? {
          away: spouse.away,
          lived: spouseLivedThere ? spouse.lived : [],
          priorSaleDate: circumstances.spousePriorSaleDate,
        }
      : null,
  };
}

/** §121(d)(2) credits a late spouse's sole ownership only to a survivor who has not remarried. */
function getOwnershipStartDate({ purchaseDate, history }: Property, saleDate: CalendarDate): CalendarDate {
  const death = history.spouseDeath;
  const isRemarriedHeir = death?.title === 'spouse_alone' && death.remarried && death.date <= saleDate;
  return isRemarriedHeir ? laterOf(death.date, purchaseDate) : purchaseDate;
}

/** Defaults to the owner's dates, but starts no earlier than the end of a previous spouse's time in the home. */
function inferSpouseResidence(property: Property, owner: Residence, saleDate: CalendarDate): Residence {
  const death = property.history.spouseDeath;
  const previousSpouseEndDates = owner.absences
    .filter(({ reason }) => reason === 'ex_spouse')
    .map(({ toDate }) => toDate ?? saleDate);
  if (death?.remarried && death.date <= saleDate) previousSpouseEndDates.push(death.date);
  return {
    movedInDate: previousSpouseEndDates.reduce(laterOf, owner.movedInDate ?? property.purchaseDate),
    absences: owner.absences.map(toSpouseAbsence),
  };
}

/** The owner's absence as it applies to a spouse who left too. §121(d)(3)(B) credits an ex-spouse's use to the owner only. */
export function toSpouseAbsence(absence: Absence): Absence {
  return absence.reason === 'ex_spouse' ? { ...absence, reason: 'elsewhere' } : absence;
}

export function isRentedAtSale({ circumstances, saleDate }: Sale): boolean {
  return circumstances.residence.absences.some(
    ({ reason, toDate }) => reason === 'rented' && (toDate ?? saleDate) >= saleDate,
  );
}

export function membersOf({ owner, spouse }: Household): Person[] {
  return spouse ? [owner, spouse] : [owner];
}

export function awayFor(people: readonly Person[], ...reasons: Absence['reason'][]): Period[] {
  return people.flatMap((person) => person.away.filter((absence) => reasons.includes(absence.reason)));
}

function timeline(residence: Residence, sinceDate: CalendarDate, endDate: CalendarDate): Omit<Person, 'priorSaleDate'> {
  const away = residence.absences.flatMap(({ reason, fromDate, toDate }) =>
    span(fromDate, earlierOf(toDate ?? endDate, endDate)).map((period) => ({ ...period, reason })),
  );
  return { away, lived: without(span(residence.movedInDate ?? sinceDate, endDate), away) };
}
