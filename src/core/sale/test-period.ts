import { addDays, addYears, daysBetween, type CalendarDate } from '../dates';
import { awayFor, membersOf, type Household, type Person } from './household';
import { daysIn, laterOf, merged, overlap, span, type Period } from './periods';

export const TWO_YEARS_IN_DAYS = 730;
const ONE_YEAR_IN_DAYS = 365;

/** The five years before a date. Either spouse's service stops the clock for up to ten more (§121(d)(9)). */
export function testPeriod(household: Household, toDate: CalendarDate): Period {
  const earliestDate = addYears(toDate, -15);
  const duties = merged(overlap(awayFor(membersOf(household), 'service'), span(earliestDate, toDate)));
  let fromDate = addYears(toDate, -5);
  for (const duty of duties.reverse()) {
    if (duty.toDate > fromDate) fromDate = addDays(fromDate, -daysBetween(duty.fromDate, duty.toDate));
  }
  return { fromDate: laterOf(fromDate, earliestDate), toDate };
}

export function daysOwned(household: Household, period: Period): number {
  return daysIn(overlap(span(household.ownedSinceDate, period.toDate), [period]));
}

/** Time lived there, an ex-spouse's time (§121(d)(3)(B)), and time in care after a year at home (§121(d)(7)). */
export function timeAsMainHome(household: Household, person: Person, period: Period): Period[] {
  const careCounts = daysIn(overlap(person.lived, [period])) >= ONE_YEAR_IN_DAYS;
  const credited = careCounts ? awayFor([person], 'ex_spouse', 'care') : awayFor([person], 'ex_spouse');
  return [...person.lived, ...overlap(credited, span(household.ownedSinceDate, period.toDate))];
}

/** Days of the period on which it counted as the main home of any of these people. */
export function daysUsed(household: Household, people: readonly Person[], period: Period): number {
  const used = people.flatMap((person) => timeAsMainHome(household, person, period));
  return daysIn(overlap(used, [period]));
}

/** Null unless another sale was excluded in the two years that end on the date (§121(b)(3)). */
export function daysSinceRecentSale({ priorSaleDate }: Person, date: CalendarDate): number | null {
  const isRecent = priorSaleDate !== null && priorSaleDate <= date && priorSaleDate > addYears(date, -2);
  return isRecent ? daysBetween(priorSaleDate, date) : null;
}
