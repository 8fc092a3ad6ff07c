import type { Basis } from '../basis/adjusted-basis';
import { prorate, shareOf } from '../basis/share';
import type { Share } from '../records/property-history';
import type { SaleCircumstances } from '../records/sale-circumstances';
import type { SellingExpense } from '../records/sale-estimate';
import type { Depreciation } from './depreciation';
import type { NonqualifiedUse } from './nonqualified-use';
import type { Gain } from './sale-result';
import { sellingExpenseCents } from './selling-expenses';

/** All that the gain depends on besides the price. */
export interface GainTerms {
  basis: Basis;
  depreciation: Depreciation;
  /** Those that count. */
  sellingExpenses: readonly SellingExpense[];
  share: Share;
  separateUnit: SaleCircumstances['separateUnit'];
  nonqualified: NonqualifiedUse;
  limitCents: number;
}

/** Pub. 523, Worksheets 2 and 3: depreciation comes off first, then nonqualified use, then the limit applies. */
export function calculateGain(salePriceCents: number, terms: GainTerms): Gain {
  const { basis, share, nonqualified, limitCents } = terms;
  const sellingExpensesCents = terms.sellingExpenses.reduce(
    (total, line) => total + sellingExpenseCents(line, salePriceCents),
    0,
  );
  const amountRealizedCents = salePriceCents - sellingExpensesCents;
  // §1015(a): between a gift's two bases there is neither gain nor loss. For any other home they are the same.
  const basisUsedCents = Math.min(basis.adjustedBasisCents, Math.max(basis.basisForLossCents, amountRealizedCents));
  const gainCents = shareOf(amountRealizedCents - basisUsedCents, share);

  const separateUnit = calculateUnitGain(amountRealizedCents, basisUsedCents, terms);
  const homeGainCents = gainCents - (separateUnit?.gainCents ?? 0);
  const positiveCents = Math.max(0, homeGainCents);
  const depreciationGainCents = Math.min(positiveCents, shareOf(terms.depreciation.barredCents, share));
  const netGainCents = positiveCents - depreciationGainCents;
  const nonqualifiedGainCents =
    nonqualified.days > 0 ? prorate(netGainCents, nonqualified.days, nonqualified.ownedDays) : 0;
  const excludedCents = Math.min(limitCents, netGainCents - nonqualifiedGainCents);
  const homeTaxableCents = positiveCents - excludedCents;
  const homeSection1250Cents = Math.min(homeTaxableCents, shareOf(terms.depreciation.claimedCents, share));

  return {
    sellingExpensesCents,
    amountRealizedCents,
    basisUsedCents,
    gainCents,
    separateUnit,
    homeGainCents,
    depreciationGainCents,
    nonqualifiedGainCents,
    exclusionLimitCents: limitCents,
    excludedCents,
    taxableCents: homeTaxableCents + (separateUnit?.taxableCents ?? 0),
    section1250GainCents: homeSection1250Cents + (separateUnit?.depreciationGainCents ?? 0),
  };
}

// 26 CFR 1.121-1(e): a part outside the dwelling that fails the use test is a sale of its own.
function calculateUnitGain(realizedCents: number, basisCents: number, terms: GainTerms): Gain['separateUnit'] {
  const { separateUnit: unit, depreciation, share } = terms;
  if (unit === null) return null;
  const costCents = unit.costCents ?? shareOf(basisCents + depreciation.totalCents, unit.share);
  const unitBasisCents = Math.min(basisCents, Math.max(0, costCents - depreciation.unitCents));
  const unitRealizedCents = shareOf(realizedCents, unit.share);
  const gainCents = shareOf(unitRealizedCents - unitBasisCents, share);
  const taxableCents = Math.max(0, gainCents);
  const depreciationGainCents = Math.min(taxableCents, shareOf(depreciation.unitClaimedCents, share));
  return { amountRealizedCents: shareOf(unitRealizedCents, share), gainCents, taxableCents, depreciationGainCents };
}
