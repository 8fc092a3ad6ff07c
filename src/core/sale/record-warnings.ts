import type { BasisRecords } from '../basis/adjustment-effects';
import { isDepreciation } from '../basis/adjustment-kinds';
import { isWhole } from '../basis/share';
import { listEntriesStraddlingDeath } from '../basis/straddling-entries';
import { firstDayOf } from '../dates';
import { countOf } from '../text';
import { hasDwellingBusinessUse } from './depreciation';
import type { SaleTiming } from './exclusion';
import { filingStatusAt } from './household';
import type { Remark } from './sale-result';

/** Records that are missing, ambiguous or inconsistent with the owner's answers. */
export function listRecordWarnings(records: BasisRecords, { saleDate, circumstances }: SaleTiming): Remark[] {
  const { property, expenses, adjustments } = records;
  const warnings: Remark[] = [];
  if (filingStatusAt(property, saleDate) === 'married_separate' && isWhole(property.history.share)) {
    warnings.push({
      key: 'separate-return',
      title: 'This counts the whole gain as yours',
      text: 'On a separate return you report only your own share. If your spouse owns part of the home, enter your share under Edit property.',
    });
  }
  const hasBusinessUse = circumstances.separateUnit !== null || hasDwellingBusinessUse(circumstances);
  if (hasBusinessUse && !adjustments.some(({ kind }) => isDepreciation(kind))) {
    warnings.push({
      key: 'no-depreciation',
      title: 'No depreciation is recorded',
      text: 'A rental or a home office usually brings depreciation, which lowers the basis even if you never claimed it. Without it the taxable gain may be too low.',
    });
  }
  const laterCount = expenses.filter(
    ({ classification, date }) => classification === 'improvement' && firstDayOf(date) > saleDate,
  ).length;
  if (laterCount > 0) {
    warnings.push({
      key: 'after-sale',
      title: `${countOf(laterCount, 'improvement is', 'improvements are')} dated after the sale`,
      text: 'Only work up to the sale date counts. If you have not sold yet, enter a later sale date.',
    });
  }
  const straddlingCount = listEntriesStraddlingDeath(records, saleDate).length;
  if (straddlingCount > 0) {
    warnings.push({
      key: 'straddles-death',
      title: `${countOf(straddlingCount, 'entry needs', 'entries need')} a more exact date`,
      text: 'An entry dated only by the year or month in which your spouse died counts as before the death. Later work would count in full.',
    });
  }
  return warnings;
}
