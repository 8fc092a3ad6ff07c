import type { BasisRecords } from '../basis/adjustment-effects';
import { isDepreciation } from '../basis/adjustment-kinds';
import { firstDayOf, formatDate } from '../dates';
import type { SaleCircumstances } from '../records/sale-circumstances';
import { countOf } from '../text';
import { firstLongTermDate, type Holding } from './holding-period';
import type { Gain, Remark, Sale } from './sale-result';

export function gainWarnings(records: BasisRecords, sale: Sale, gain: Gain, holding: Holding): Remark[] {
  const warnings: Remark[] = [];
  if (gain.homeGainCents < 0) warnings.push(lossWarning(sale));
  if (gain.separateUnit && gain.separateUnit.gainCents < 0) {
    warnings.push({
      key: 'unit-loss',
      title: 'The separate unit sells at a loss',
      text: 'That loss may be deductible on Form 4797, which is not worked out here. Ask a tax professional.',
    });
  }
  if (!holding.longTerm && holding.sinceDate !== null && gain.taxableCents > 0) {
    warnings.push({
      key: 'short-term',
      title: 'This is a short-term gain',
      text: `After a year or less, gain is taxed like wages. The lower long-term rates start on ${formatDate(firstLongTermDate(holding.sinceDate))}.`,
    });
  }
  if (hadBusinessUse(sale.circumstances) && !records.adjustments.some(({ kind }) => isDepreciation(kind))) {
    warnings.push({
      key: 'no-depreciation',
      title: 'No depreciation is recorded',
      text: 'A rental or a home office usually brings depreciation, which lowers the basis even if you never claimed it. Without it the taxable gain may be too low.',
    });
  }
  if (gain.sellingExpensesCents > sale.salePriceCents / 5) {
    warnings.push({
      key: 'large-expenses',
      title: 'Your selling expenses are unusually large',
      text: 'They are over a fifth of the price. Check that they leave out any mortgage payoff, which never counts.',
    });
  }
  const laterCount = records.expenses.filter(
    ({ classification, date }) => classification === 'improvement' && firstDayOf(date) > sale.saleDate,
  ).length;
  if (laterCount > 0) {
    warnings.push({
      key: 'after-sale',
      title: `${countOf(laterCount, 'improvement is', 'improvements are')} dated after the sale`,
      text: 'Only work up to the sale date is in this estimate’s basis.',
    });
  }
  return warnings;
}

function hadBusinessUse({ homeOffice, separateUnit, residence }: SaleCircumstances): boolean {
  return homeOffice || separateUnit !== null || residence.absences.some(({ reason }) => reason === 'rented');
}

function lossWarning({ circumstances, saleDate }: Sale): Remark {
  const rentedAtSale = circumstances.residence.absences.some(
    ({ reason, toDate }) => reason === 'rented' && (toDate ?? saleDate) >= saleDate,
  );
  return {
    key: 'loss',
    title: 'A loss on your own home cannot be deducted',
    text: rentedAtSale
      ? 'It is rented out at the sale, though, so the fall in value since it became a rental may be deductible. Ask a tax professional.'
      : 'It brings no tax, and it does not lower the tax on your other income.',
  };
}
