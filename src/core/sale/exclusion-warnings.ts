import { addYears, daysBetween } from '../dates';
import { formatMoney } from '../money';
import type { Property } from '../records/property';
import { exclusionFor, type Exclusion, type SaleTiming } from './exclusion';
import { filingStatusAt, membersOf, widowedSince } from './household';
import type { Remark } from './sale-result';
import { TWO_YEARS_IN_DAYS } from './test-period';

// The regulations and Pub. 523 open the five years a day apart, and a closing can slip.
const CLOSE_CALL_DAYS = 5;

export function listExclusionWarnings(property: Property, sale: SaleTiming, exclusion: Exclusion): Remark[] {
  const warnings: Remark[] = [];
  if (filingStatusAt(property, sale.saleDate) !== property.filingStatus) {
    warnings.push({
      key: 'filing-status',
      title: 'Worked out as Single',
      text: 'You can file as married only for the year in which your spouse died, and as a qualifying surviving spouse for two years more.',
    });
  }
  if (exclusion.barredBy === 'unconfirmed') {
    warnings.push({
      key: 'unconfirmed',
      title: 'No exclusion is applied',
      text: 'You have not confirmed that you owned it and lived there for two of the five years before the sale. If you lived there for less, give your dates: part of the exclusion may still apply.',
    });
  }
  if (exclusion.barredBy !== null) return warnings;

  if (sale.circumstances.movingReason === 'other_hardship') {
    const circumstances = { ...sale.circumstances, movingReason: 'unforeseen' as const };
    const { limitCents } = exclusionFor(property, { ...sale, circumstances });
    if (limitCents > exclusion.limitCents) {
      warnings.push({
        key: 'may-qualify',
        title: 'You may qualify for a partial exclusion',
        text: `It is left out here, because the facts decide. If your reason qualifies, your limit is ${formatMoney(limitCents)}. Ask a tax professional.`,
      });
    }
  }
  const deathDate = widowedSince(property, sale.saleDate);
  if (property.filingStatus === 'qualifying_surviving_spouse' && property.history.spouseDeath === null) {
    warnings.push({
      key: 'death-not-recorded',
      title: 'Your spouse’s death is not recorded',
      text: 'It may raise both your basis and your exclusion. Answer Yes to “Has a spouse died?”',
    });
  }
  if (deathDate !== null && sale.saleDate <= addYears(deathDate, 2) && !exclusion.survivingSpouse) {
    warnings.push({
      key: 'no-joint-limit',
      title: 'The surviving spouse’s $500,000 limit is not applied',
      text: 'It needs you both to have lived there for two of the five years before the death, with no other recent sale. If you did, give the dates that you each moved in and that your spouse got the home.',
    });
  }
  if (isCloseCall(property, sale, exclusion)) {
    warnings.push({
      key: 'close-call',
      title: 'A few days decide this',
      text: 'Your dates are within days of a two-year line. Check them with a tax professional before you set the closing date.',
    });
  }
  return warnings;
}

function isCloseCall(property: Property, { saleDate }: SaleTiming, exclusion: Exclusion): boolean {
  const { household, ownedDays, owner, spouse } = exclusion;
  const events = [widowedSince(property, saleDate), ...membersOf(household).map((person) => person.priorSaleDate)];
  const sinceEvents = events.flatMap((date) => (date === null ? [] : daysBetween(date, saleDate)));
  return [ownedDays, owner.usedDays, (spouse ?? owner).usedDays, ...sinceEvents].some(
    (days) => Math.abs(days - TWO_YEARS_IN_DAYS) <= CLOSE_CALL_DAYS,
  );
}
