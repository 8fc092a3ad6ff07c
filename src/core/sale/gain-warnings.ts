import { ACQUISITION_KINDS } from '../basis/acquisition-kinds';
import { formatDate, type CalendarDate } from '../dates';
import type { Property } from '../records/property';
import { firstLongTermDate, type Holding } from './holding-period';
import { isRentedAtSale } from './household';
import type { Gain, Remark, Sale } from './sale-result';

export function listGainWarnings(property: Property, sale: Sale, gain: Gain, holding: Holding): Remark[] {
  const warnings: Remark[] = [];
  if (gain.homeGainCents < 0) warnings.push(createLossWarning(property, sale));
  if (gain.separateUnit && gain.separateUnit.gainCents < 0) {
    warnings.push({
      key: 'unit-loss',
      title: 'The separate unit sells at a loss',
      text: 'That loss may be deductible on Form 4797, which is not worked out here. Ask a tax professional.',
    });
  }
  if (!holding.longTerm && holding.sinceDate !== null && gain.taxableCents > 0) {
    warnings.push(createShortTermWarning(property, holding.sinceDate));
  }
  if (gain.sellingExpensesCents > sale.salePriceCents / 5) {
    warnings.push({
      key: 'large-expenses',
      title: 'Your selling expenses are unusually large',
      text: 'They are over a fifth of the price. Check that they leave out any mortgage payoff, which never counts.',
    });
  }
  return warnings;
}

function createShortTermWarning({ history: { acquisition } }: Property, sinceDate: CalendarDate): Remark {
  const lacksEarlierDate =
    ACQUISITION_KINDS[acquisition.kind].earlierOwnerSinceDate !== null && acquisition.earlierOwnerSinceDate === null;
  const advice = lacksEarlierDate
    ? ' The earlier owner’s years may count as yours: add the date they got it under Edit property.'
    : '';
  return {
    key: 'short-term',
    title: 'This is a short-term gain',
    text: `After a year or less, gain is taxed like wages. The lower long-term rates start on ${formatDate(firstLongTermDate(sinceDate))}.${advice}`,
  };
}

function createLossWarning(property: Property, sale: Sale): Remark {
  const warning = { key: 'loss', title: 'A loss on your own home cannot be deducted' };
  if (isRentedAtSale(sale)) {
    return {
      ...warning,
      text: 'It is rented out at the sale, though, so the fall in value since it became a rental may be deductible. Ask a tax professional.',
    };
  }
  if (!property.primaryResidence) {
    return {
      ...warning,
      text: 'That goes for a second home too. If you never used it yourself, as with an inherited home that you held only to sell, the loss may be deductible. Ask a tax professional.',
    };
  }
  return { ...warning, text: 'It brings no tax, and it does not lower the tax on your other income.' };
}
