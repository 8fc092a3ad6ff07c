import { addDays, formatDate } from '../dates';
import { formatMoney } from '../money';
import { countOf } from '../text';
import { EXCLUSION_PER_PERSON_CENTS, type Eligibility, type Exclusion } from './exclusion';
import type { ExclusionTest } from './sale-result';
import { TWO_YEARS_IN_DAYS } from './test-period';

/** Empty when the owner's own answers rule the exclusion out, since no dates were weighed. */
export function exclusionTests({ barredBy, period, ownedDays, owner, spouse }: Exclusion): ExclusionTest[] {
  if (barredBy !== null) return [];
  const during = `between ${formatDate(addDays(period.fromDate, 1))} and the sale. It takes ${TWO_YEARS_IN_DAYS}.`;
  const testsOf = (person: Eligibility, who: 'you' | 'your spouse'): ExclusionTest[] => {
    const suffix = spouse ? ` for ${who}` : '';
    return [
      {
        key: `use for ${who}`,
        title: `Use test${suffix}`,
        passed: person.usedDays >= TWO_YEARS_IN_DAYS,
        text: `It counts as the main home for ${countOf(person.usedDays, 'day')} ${during}`,
      },
      {
        key: `look-back for ${who}`,
        title: `Look-back test${suffix}`,
        passed: person.daysSinceRecentSale === null,
        text:
          person.daysSinceRecentSale === null
            ? 'No gain on another home was excluded in the two years before the sale.'
            : `Gain on another home was excluded ${countOf(person.daysSinceRecentSale, 'day')} before the sale. Two years must pass.`,
      },
    ];
  };
  return [
    {
      key: 'ownership',
      title: 'Ownership test',
      passed: ownedDays >= TWO_YEARS_IN_DAYS,
      text: `It counts as yours for ${countOf(ownedDays, 'day')} ${during}`,
    },
    ...testsOf(owner, 'you'),
    ...(spouse ? testsOf(spouse, 'your spouse') : []),
  ];
}

export function explainLimit({
  barredBy,
  limitCents,
  partialAllowed,
  survivingSpouse,
  owner,
  spouse,
}: Exclusion): string {
  if (barredBy === 'never_main_home') return 'The exclusion is only for a home that is or was your main home.';
  if (barredBy === 'unconfirmed') return 'You have not confirmed owning it and living there for 2 of the last 5 years.';
  if (limitCents === 0) return 'The ownership, use and look-back tests are not all met.';

  const limitOf = (person: Eligibility, people: number = 1): string => {
    const full = formatMoney(people * EXCLUSION_PER_PERSON_CENTS);
    if (person.meetsTests) return full;
    return partialAllowed ? `${full} × ${person.qualifyingDays} ÷ ${TWO_YEARS_IN_DAYS} days` : 'none';
  };
  if (spouse) return `Each spouse has a limit: ${limitOf(owner)} for you, and ${limitOf(spouse)} for your spouse.`;
  if (survivingSpouse) {
    return `For two years after your spouse’s death you keep the couple’s limit: ${limitOf(owner, 2)}.`;
  }
  return owner.meetsTests
    ? `One person can leave up to ${limitOf(owner)} of the gain on a main home untaxed.`
    : `Your reason for moving gives you a partial exclusion: ${limitOf(owner)}.`;
}
