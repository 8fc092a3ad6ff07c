import { lineIf } from '../basis/basis-lines';
import { formatShare, isWhole } from '../basis/share';
import { formatMoney } from '../money';
import { countOf, formatCount } from '../text';
import type { WorksheetLine } from '../worksheet';
import type { GainTerms } from './gain';
import { plainLine } from './plain-lines';
import type { Gain } from './sale-result';

export function gainLines(priceCents: number, gain: Gain, terms: GainTerms, limitReason: string): WorksheetLine[] {
  return [
    plainLine('sale-price', priceCents),
    plainLine('selling-expenses', gain.sellingExpensesCents),
    plainLine('amount-realized', gain.amountRealizedCents),
    basisLine(gain, terms),
    ...gainOrLossLines(gain, terms),
    ...buildSeparateUnitLines(gain),
    ...buildUnexcludableLines(gain, terms),
    { ...plainLine('exclusion-limit', gain.exclusionLimitCents), explanation: limitReason },
    plainLine('exclusion-applied', gain.excludedCents),
    plainLine('taxable-gain', gain.taxableCents),
  ];
}

function basisLine({ basisUsedCents }: Gain, { basis }: GainTerms): WorksheetLine {
  const line = plainLine('adjusted-basis', basisUsedCents);
  if (basisUsedCents === basis.adjustedBasisCents) return line;
  return {
    ...line,
    label: 'Basis of the gift at this price',
    explanation:
      'The home was worth less than the giver’s basis when you got it. A loss is measured from that value, and a price between the two is neither gain nor loss.',
    source: 'Pub. 551, Property Received as a Gift',
  };
}

function gainOrLossLines(gain: Gain, { share }: GainTerms): WorksheetLine[] {
  const wholeCents = gain.amountRealizedCents - gain.basisUsedCents;
  const own = plainLine(wholeCents < 0 ? 'loss' : 'gain', Math.abs(gain.gainCents));
  if (isWhole(share)) return [own];
  return [
    { ...own, key: 'whole-home', label: `${own.label} on the whole home`, amountCents: Math.abs(wholeCents) },
    {
      key: 'other-owners',
      label: 'Other owners’ share',
      role: 'subtract',
      amountCents: Math.abs(wholeCents - gain.gainCents),
      explanation: 'Each owner reports their own share, and has an exclusion of their own.',
      source: '26 CFR 1.121-2(a)(2)',
    },
    { ...own, label: `${own.label} on your ${formatShare(share)} share` },
  ];
}

function buildSeparateUnitLines({ separateUnit, homeGainCents, gainCents }: Gain): WorksheetLine[] {
  if (separateUnit === null) return [];
  const source = '26 CFR 1.121-1(e)';
  const unitBasisCents = separateUnit.amountRealizedCents - separateUnit.gainCents;
  const lossCents = 0 - Math.min(0, separateUnit.gainCents, homeGainCents);
  return [
    ...lineIf(lossCents > 0 && gainCents + lossCents > 0, {
      key: 'loss-set-aside',
      label: homeGainCents < 0 ? 'Loss on your own part, set aside' : 'Loss on the separate unit, set aside',
      role: 'add',
      amountCents: lossCents,
      explanation: 'The two parts are separate sales, so a loss on one does not lower the gain on the other here.',
      source,
    }),
    {
      key: 'separate-unit',
      label: 'Taxed for the separate unit',
      role: 'note',
      amountCents: separateUnit.taxableCents,
      explanation: `The exclusion covers only the part that you lived in. The unit goes on Form 4797, with ${formatMoney(separateUnit.amountRealizedCents)} realized and a basis of ${formatMoney(unitBasisCents)}.`,
      source,
    },
  ];
}

function buildUnexcludableLines(gain: Gain, { nonqualified }: GainTerms): WorksheetLine[] {
  const netGain = formatMoney(gain.homeGainCents - gain.depreciationGainCents);
  return [
    ...lineIf(gain.depreciationGainCents > 0, {
      key: 'depreciation-gain',
      label: 'Taxed for depreciation',
      role: 'note',
      amountCents: gain.depreciationGainCents,
      explanation: 'Gain up to the depreciation claimed after May 6, 1997 cannot be excluded.',
      source: 'Pub. 523, Worksheet 3, section A',
    }),
    ...lineIf(gain.nonqualifiedGainCents > 0 && gain.exclusionLimitCents > 0, {
      key: 'nonqualified-gain',
      label: 'Taxed for time not your main home',
      role: 'note',
      amountCents: gain.nonqualifiedGainCents,
      explanation: `Time since 2009 when it was not your main home is “nonqualified use.” Its share of the gain after depreciation cannot be excluded: ${netGain} × ${formatCount(nonqualified.days)} ÷ ${countOf(nonqualified.ownedDays, 'day')} owned.`,
      source: 'Pub. 523, Worksheet 3, section B',
    }),
  ];
}
