import { formatMoney, MAX_AMOUNT_CENTS } from '../money';
import { calculateGain, type GainTerms } from './gain';
import { lastTrue } from './last-true';
import type { Gain, Remark } from './sale-result';
import { estimateTax, type Taxpayer } from './tax-estimate';

export function taxFreePriceAid(terms: GainTerms): Remark[] {
  const isTaxFree = (dollars: number): boolean => calculateGain(dollars * 100, terms).taxableCents === 0;
  const mostDollars = MAX_AMOUNT_CENTS / 100;
  if (isTaxFree(mostDollars)) return [];
  return [
    {
      key: 'tax-free-price',
      title: `Tax starts above ${formatMoney(lastTrue(mostDollars, isTaxFree) * 100)}`,
      text: 'With these selling expenses, no gain is taxable up to that sale price.',
    },
  ];
}

export function savingsAid(gain: Gain, withoutImprovements: Gain, taxpayer: Taxpayer): Remark {
  const key = 'savings';
  const gainSavedCents = withoutImprovements.taxableCents - gain.taxableCents;
  if (gainSavedCents <= 0) {
    return {
      key,
      title: 'Your improvements save you $0 at this price',
      text:
        gain.taxableCents > 0 && gain.gainCents >= withoutImprovements.gainCents
          ? 'None of your recorded work adds to the basis yet.'
          : 'The taxable gain would be the same without them. Keep the records, because a higher price can change that.',
    };
  }
  const taxWith = estimateTax(gain, taxpayer);
  const taxWithout = estimateTax(withoutImprovements, taxpayer);
  const gainSaved = `${formatMoney(gainSavedCents)} off the taxable gain`;
  if (taxWith === null || taxWithout === null) {
    return {
      key,
      title: `Your improvements take ${gainSaved}`,
      text: 'The tax that this saves depends on your income.',
    };
  }
  return {
    key,
    title: `Your improvements save you ${formatMoney(taxWithout.totalCents - taxWith.totalCents)} in tax`,
    text: `They take ${gainSaved}.`,
  };
}
