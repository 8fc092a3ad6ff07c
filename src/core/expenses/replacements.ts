import { createComponentMatcher } from '../classification/component-matcher';
import { suggestForTitle } from '../classification/suggest';
import { addMonths, firstDayOf, type PartialDate } from '../dates';
import { standingOf, type Expense } from '../records/expense';
import type { Fields } from '../records/fields';
import type { PropertyRecords } from '../records/property-records';
import { byDate, describeWork } from './projects';

/** Expenses closer together than this are payments for one job. The window is longer if either is an installment. */
const SAME_JOB_MONTHS = 6;
const SAME_JOB_INSTALLMENT_MONTHS = 24;
const INSTALLMENT_PATTERN = /\b(?:deposit|payment|pmt|draw|installment|balance|final|phase)\b/i;

/** An improvement that may no longer be part of the home. */
export interface Replacement {
  old: Fields<Expense>;
  /** The work that may have replaced it. */
  by: { title: string; date: PartialDate };
}

/**
 * The candidates to ask about when `logged` is saved, largest amount first [Pub. 523: an improvement that is no longer
 * part of the home leaves its basis]. Records are entered in any order, so `logged` may itself be a candidate.
 */
export function findReplacements(
  logged: Fields<Expense>,
  { expenses, projects }: { expenses: PropertyRecords['expenses']; projects: readonly { id: string; name: string }[] },
): Replacement[] {
  if (logged.classification !== 'improvement' || logged.moneyBack) return [];
  const projectNames = new Map<string | null, string>(projects.map(({ id, name }) => [id, name]));
  const getDescription = ({ title, projectId }: Fields<Expense>): string =>
    describeWork(title, projectNames.get(projectId));
  const components = suggestForTitle(getDescription(logged))?.components ?? [];
  if (components.length === 0) return [];

  const isSameJob = createSameJobPredicate(logged);
  const hasSameComponent = createComponentMatcher(components);
  const similar = expenses
    .filter((other) => other.classification === 'improvement' && hasSameComponent(getDescription(other)))
    .filter((other) => !isSameJob(other))
    .sort(byDate);
  const candidates: Replacement[] = similar
    .filter((other) => byDate(other, logged) < 0)
    .map((old) => ({ old, by: logged }));
  const successor = similar.find((other) => byDate(other, logged) > 0 && !other.moneyBack);
  if (successor) candidates.push({ old: logged, by: successor });
  return candidates
    .filter(({ old }) => standingOf(old) === 'improvement')
    .sort((a, b) => b.old.amountCents - a.old.amountCents);
}

function createSameJobPredicate(logged: Fields<Expense>): (other: Expense) => boolean {
  const getWindow = (months: number): { start: string; end: string } => ({
    start: addMonths(firstDayOf(logged.date), -months),
    end: addMonths(firstDayOf(logged.date), months),
  });
  const installmentWindow = getWindow(SAME_JOB_INSTALLMENT_MONTHS);
  const defaultWindow = INSTALLMENT_PATTERN.test(logged.title) ? installmentWindow : getWindow(SAME_JOB_MONTHS);
  return ({ id, projectId, title, date }) => {
    if (id === logged.id || (projectId !== null && projectId === logged.projectId)) return true;
    // "2019" and "2019-11-03" have no known order.
    if (date.startsWith(logged.date) || logged.date.startsWith(date)) return true;
    const { start, end } = INSTALLMENT_PATTERN.test(title) ? installmentWindow : defaultWindow;
    return start < firstDayOf(date) && firstDayOf(date) < end;
  };
}
