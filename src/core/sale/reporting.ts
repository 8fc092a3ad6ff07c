import { shareOf } from '../basis/share';
import { formatMoney } from '../money';
import type { Property } from '../records/property';
import { typedDateOf } from '../typed-date';
import { EXCLUSION_PER_PERSON_CENTS } from './exclusion';
import type { Holding } from './holding-period';
import { filingStatusAt, isMarriedStatus, isRentedAtSale } from './household';
import type { Form8949, Gain, Reporting, Sale } from './sale-result';

export function getReporting(property: Property, sale: Sale, gain: Gain, holding: Holding): Reporting {
  const duty = getReportingDuty(property, sale, gain);
  const depreciationNote =
    holding.longTerm && gain.section1250GainCents > 0
      ? ` Of the gain, ${formatMoney(gain.section1250GainCents)} comes from depreciation: Schedule D calls it “unrecaptured section 1250 gain.”`
      : '';
  return {
    key: 'reporting',
    ...duty,
    text: duty.text + depreciationNote,
    form8949: form8949(property, sale, gain, holding),
  };
}

// Pub. 523, Reporting Gain or Loss on Your Home Sale; Instructions for Form 1099-S, Exceptions.
function getReportingDuty(property: Property, sale: Sale, gain: Gain): Pick<Reporting, 'required' | 'title' | 'text'> {
  const { received1099S } = sale.circumstances;
  const title = 'This sale has to be reported';
  if (isRentedAtSale(sale)) {
    const text = 'A home that is rented out when it is sold normally goes on Form 4797 in place of Form 8949.';
    return { required: 'yes', title, text };
  }
  if (gain.separateUnit) {
    return { required: 'yes', title, text: 'The separate unit goes on Form 4797, and your own part on Form 8949.' };
  }
  if (gain.taxableCents > 0) {
    return { required: 'yes', title, text: 'Some gain is taxable, so it goes on Form 8949 and Schedule D.' };
  }
  if (received1099S) {
    return { required: 'yes', title, text: 'With a Form 1099-S it goes on Form 8949, even though no tax is due.' };
  }
  const sellerCount = isMarriedStatus(filingStatusAt(property, sale.saleDate)) ? 2 : 1;
  const formCanBeWaived =
    sale.salePriceCents <= sellerCount * EXCLUSION_PER_PERSON_CENTS &&
    gain.exclusionLimitCents >= EXCLUSION_PER_PERSON_CENTS;
  if (received1099S === null && !formCanBeWaived) {
    return {
      required: 'likely',
      title: 'Expect to report this sale',
      text: 'For a sale like this the closing agent normally issues a Form 1099-S. It then goes on Form 8949, even though no tax is due.',
    };
  }
  return {
    required: 'no',
    title: 'No need to report this sale',
    text: 'No gain is taxable. It goes on your return only if the closing agent sends you a Form 1099-S.',
  };
}

function form8949(property: Property, sale: Sale, gain: Gain, holding: Holding): Form8949 {
  const { separateUnit, received1099S } = sale.circumstances;
  const ownPart = (cents: number): number =>
    shareOf(cents - (separateUnit ? shareOf(cents, separateUnit.share) : 0), property.history.share);
  const realizedCents = ownPart(gain.amountRealizedCents);
  // Form 1099-S shows the gross price, so selling expenses are an adjustment. Without one, the proceeds are net.
  const proceedsCents = received1099S === false ? realizedCents : ownPart(sale.salePriceCents);
  const expensesCents = proceedsCents - realizedCents;
  const lossCents = Math.max(0, -gain.homeGainCents);
  const code = `${expensesCents > 0 ? 'E' : ''}${gain.excludedCents > 0 ? 'H' : ''}${lossCents > 0 ? 'L' : ''}`;
  const adjustmentCents = lossCents - expensesCents - gain.excludedCents;
  const gainCents = gain.homeGainCents + lossCents - gain.excludedCents;
  const adjustment = adjustmentCents < 0 ? `(${formatMoney(-adjustmentCents)})` : formatMoney(adjustmentCents);
  return {
    code,
    adjustmentCents,
    gainCents,
    entries: [
      { label: 'Part and box', value: holding.longTerm ? 'Part II, box F' : 'Part I, box C' },
      { label: '(a) Description', value: property.address ?? property.nickname },
      { label: '(b) Date acquired', value: holding.sinceDate === null ? 'INHERITED' : typedDateOf(holding.sinceDate) },
      { label: '(c) Date sold', value: typedDateOf(sale.saleDate) },
      { label: '(d) Proceeds', value: formatMoney(proceedsCents) },
      { label: '(e) Cost or other basis', value: formatMoney(realizedCents - gain.homeGainCents) },
      { label: '(f) Code', value: code || 'Leave blank' },
      { label: '(g) Adjustment', value: code ? adjustment : 'Leave blank' },
      { label: '(h) Gain or loss', value: formatMoney(gainCents) },
    ],
  };
}
