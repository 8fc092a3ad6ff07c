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
export function gainAt(salePriceCents: number, terms: GainTerms): Gain {
  const { basis, share, nonqualified, limitCents } = terms;
  const sellingExpensesCents = terms.sellingExpenses.reduce(
    (total, line) => total + sellingExpenseCents(line, salePriceCents),
    0,
  );
  const amountRealizedCents = salePriceCents - sellingExpensesCents;
  // §1015(a): between a gift's two bases there is neither gain nor loss. For any other home they are the same.
  const basisUsedCents = Math.min(basis.adjustedBasisCents, Math.max(basis.basisForLossCents, amountRealizedCents));
  const gainCents = shareOf(amountRealizedCents - basisUsedCents, share);

  const separateUnit = separateUnitGain(amountRealizedCents, basisUsedCents, terms);
  const homeGainCents = gainCents - (separateUnit?.gainCents ?? 0);
  const positiveCents = Math.max(0, homeGainCents);
  const depreciationGainCents = Math.min(positiveCents, shareOf(terms.depreciation.barredCents, share));
  const netGainCents = positiveCents - depreciationGainCents;
  const nonqualifiedGainCents =
    nonqualified.days > 0 ? prorate(netGainCents, nonqualified.days, nonqualified.ownedDays) : 0;
  const excludedCents = Math.min(limitCents, netGainCents - nonqualifiedGainCents);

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
    taxableCents: positiveCents - excludedCents + (separateUnit?.taxableCents ?? 0),
  };
}

// 26 CFR 1.121-1(e): a part outside the dwelling that fails the use test is a sale of its own.
function separateUnitGain(realizedCents: number, basisCents: number, terms: GainTerms): Gain['separateUnit'] {
  const { separateUnit: unit, depreciation, share } = terms;
  if (unit === null) return null;
  const costCents = unit.costCents ?? shareOf(basisCents + depreciation.totalCents, unit.share);
  const unitBasisCents = Math.min(basisCents, Math.max(0, costCents - depreciation.unitCents));
  const gainCents = shareOf(shareOf(realizedCents, unit.share) - unitBasisCents, share);
  const taxableCents = Math.max(0, gainCents);
  const depreciationGainCents = Math.min(taxableCents, shareOf(depreciation.unitCents, share));
  return { gainCents, taxableCents, depreciationGainCents };
}
