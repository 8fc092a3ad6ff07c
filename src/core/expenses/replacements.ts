import { suggestForTitle } from '../classification/suggest';
import { yearOf, type PartialDate } from '../dates';
import { standingOf, type Expense } from '../records/expense';
import type { Fields } from '../records/fields';
import type { PropertyRecords } from '../records/property-records';
import { byDate, describeWork } from './projects';

/** Payments in the same or the next calendar year are taken for one job: a deposit, and then the balance. */
const FEWEST_YEARS_APART = 2;

/** An improvement that may no longer be part of the home. */
export interface Replacement {
  old: Fields<Expense>;
  /** The work that may have taken its place. */
  by: { title: string; date: PartialDate };
}

/**
 * What to ask about when an improvement is logged [Pub. 523: one that is no longer part of the home leaves its basis].
 * Old records are entered in any order, so the one being logged may itself be the one that was replaced.
 */
export function findReplacements(
  logged: Fields<Expense>,
  { expenses, projects }: { expenses: PropertyRecords['expenses']; projects: readonly { id: string; name: string }[] },
): Replacement[] {
  if (logged.classification !== 'improvement' || logged.moneyBack) return [];
  const projectNames = new Map<string | null, string>(projects.map(({ id, name }) => [id, name]));
  const placesOf = ({ title, projectId }: Fields<Expense>): readonly string[] =>
    suggestForTitle(describeWork(title, projectNames.get(projectId)))?.fills ?? [];
  const places = placesOf(logged);
  if (places.length === 0) return [];

  const yearsAfter = (other: Expense): number => yearOf(other.date) - yearOf(logged.date);
  const alike = expenses
    .filter((other) => other.classification === 'improvement' && Math.abs(yearsAfter(other)) >= FEWEST_YEARS_APART)
    .filter((other) => other.id !== logged.id && (other.projectId === null || other.projectId !== logged.projectId))
    .filter((other) => placesOf(other).some((place) => places.includes(place)))
    .sort(byDate);
  const earlier = alike.filter((other) => yearsAfter(other) < 0).map((old) => ({ old, by: logged }));
  const successor = alike.find((other) => yearsAfter(other) > 0 && !other.moneyBack);
  return [...earlier, ...(successor ? [{ old: logged, by: successor }] : [])].filter(
    ({ old }) => standingOf(old) === 'improvement',
  );
}
