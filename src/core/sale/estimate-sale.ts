import { adjustedBasis } from '../basis/adjusted-basis';
import type { BasisRecords } from '../basis/adjustment-effects';
import { yearOf } from '../dates';
import type { SpecialSale } from '../records/sale-circumstances';
import { SPECIAL_SALES } from './circumstance-kinds';
import { depreciationIn } from './depreciation';
import { exclusionFor, type Exclusion } from './exclusion';
import { exclusionTests, explainLimit } from './exclusion-tests';
import { exclusionWarnings } from './exclusion-warnings';
import { gainAt, type GainTerms } from './gain';
import { gainLines } from './gain-lines';
import { gainWarnings } from './gain-warnings';
import { holdingOf } from './holding-period';
import { filingStatusAt } from './household';
import { savingsAid, taxFreePriceAid } from './money-aids';
import { nonqualifiedUse } from './nonqualified-use';
import { reportingOf } from './reporting';
import type { Sale, SaleReferral, SaleResult } from './sale-result';
import { countedSellingExpenses } from './selling-expenses';
import { estimateTax, type Taxpayer } from './tax-estimate';
import { timingAids } from './timing-aids';

export function estimateSale(records: BasisRecords, sale: Sale): SaleResult {
  const { property } = records;
  const { saleDate, salePriceCents, circumstances } = sale;
  if (circumstances.specialSales.length > 0) return referral(circumstances.specialSales);

  const exclusion = exclusionFor(property, sale);
  const terms = termsOf(records, sale, exclusion);
  const gain = gainAt(salePriceCents, terms);
  const withoutImprovements = gainAt(salePriceCents, termsOf({ ...records, expenses: [] }, sale, exclusion));
  const holding = holdingOf(property, saleDate, terms.basis, gain.basisUsedCents);
  const taxpayer: Taxpayer = {
    saleYear: yearOf(saleDate),
    filingStatus: filingStatusAt(property, saleDate),
    longTerm: holding.longTerm,
    incomeCents: circumstances.incomeCents,
    stateRateBasisPoints: circumstances.stateRateBasisPoints,
  };

  return {
    kind: 'figures',
    ...gain,
    basis: terms.basis,
    lines: gainLines(salePriceCents, gain, terms, explainLimit(exclusion)),
    tests: exclusionTests(exclusion),
    fullExclusionAvailable: exclusion.barredBy === null && exclusion.owner.meetsTests,
    nonqualifiedDays: terms.nonqualified.days,
    longTerm: holding.longTerm,
    tax: estimateTax(gain, taxpayer),
    reporting: reportingOf(property, sale, gain, holding),
    warnings: [...gainWarnings(records, sale, gain, holding), ...exclusionWarnings(property, sale, exclusion)],
    aids: [
      ...taxFreePriceAid(terms),
      ...timingAids(property, sale, exclusion),
      savingsAid(gain, withoutImprovements, taxpayer),
    ],
  };
}

function termsOf(records: BasisRecords, sale: Sale, exclusion: Exclusion): GainTerms {
  const basis = adjustedBasis(records, sale.saleDate);
  const { separateUnit } = sale.circumstances;
  return {
    basis,
    depreciation: depreciationIn(basis.adjustments, separateUnit !== null),
    sellingExpenses: countedSellingExpenses(sale.sellingExpenses),
    share: records.property.history.share,
    separateUnit,
    nonqualified: nonqualifiedUse(records.property, exclusion),
    limitCents: exclusion.limitCents,
  };
}

function referral(specialSales: readonly SpecialSale[]): SaleReferral {
  return {
    kind: 'referral',
    referrals: specialSales.map((key) => ({ key, title: SPECIAL_SALES[key].label, text: SPECIAL_SALES[key].hint })),
  };
}
