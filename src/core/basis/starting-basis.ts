import { sumCents } from '../money';
import type { Property } from '../records/property';
import type { WorksheetLine } from '../worksheet';
import { ACQUISITION_KINDS } from './acquisition-kinds';
import { prorate } from './share';

const FIRST_DAY_OF_PRORATED_GIFT_TAX = '1977-01-01';

export interface StartingBasis {
  lines: WorksheetLine[];
  cents: number;
  /** Lower than `cents` for a gift that was worth less than the giver's basis. */
  forLossCents: number;
}

/** The basis on the day that the home became the owner's, before closing costs. */
export function startingBasis(property: Property): StartingBasis {
  const { acquisition } = property.history;
  const { price, earlierCosts, source } = ACQUISITION_KINDS[acquisition.kind];
  let cents = property.purchasePriceCents;
  const lines: WorksheetLine[] = [
    { key: 'price', label: price.label, role: 'start', amountCents: cents, explanation: price.hint, source },
  ];
  const add = (key: string, label: string, amountCents: number, explanation: string): void => {
    if (amountCents <= 0) return;
    lines.push({ key, label, role: 'add', amountCents, explanation, source });
    cents += amountCents;
  };

  const earlierCents = sumCents(acquisition.earlierCosts);
  if (acquisition.kind === 'family_sale') {
    add(
      'giver-basis',
      'Giver’s basis above your price',
      (acquisition.giverPaidCents ?? 0) + earlierCents - cents,
      'What your relative paid and put into the home is more than your price, so you take over their basis.',
    );
  } else if (earlierCosts) {
    add('earlier-costs', earlierCosts.label, earlierCents, earlierCosts.hint);
  }

  if (acquisition.kind === 'divorce' && acquisition.buyoutCents) {
    lines.push({
      key: 'buyout',
      label: 'Buyout, not counted',
      role: 'note',
      amountCents: acquisition.buyoutCents,
      explanation: 'Money paid to a spouse in a divorce is not a purchase for tax purposes, so it adds nothing.',
      source,
    });
  }

  const isGift = acquisition.kind === 'gift' || acquisition.kind === 'family_sale';
  if (!isGift || acquisition.valueCents === null) return { lines, cents, forLossCents: cents };
  add(
    'gift-tax',
    'Gift tax that counts',
    countedGiftTaxCents(property, acquisition.valueCents, cents),
    'Gift tax counts as far as it was paid on the home’s rise in value.',
  );
  return { lines, cents, forLossCents: Math.min(cents, acquisition.valueCents) };
}

function countedGiftTaxCents(property: Property, valueCents: number, basisCents: number): number {
  const { kind, giftTaxCents, annualExclusionCents } = property.history.acquisition;
  const riseCents = valueCents - basisCents;
  if (!giftTaxCents || riseCents <= 0) return 0;
  if (property.purchaseDate < FIRST_DAY_OF_PRORATED_GIFT_TAX) return Math.min(giftTaxCents, riseCents);
  const paidCents = kind === 'family_sale' ? property.purchasePriceCents : 0;
  const taxableGiftCents = valueCents - paidCents - (annualExclusionCents ?? 0);
  return prorate(giftTaxCents, riseCents, Math.max(riseCents, taxableGiftCents));
}
