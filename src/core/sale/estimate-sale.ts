import type { BasisRecords } from '../basis/adjustment-effects';
import { yearOf } from '../dates';
import type { SpecialSale } from '../records/sale-circumstances';
import { SPECIAL_SALES } from './circumstance-kinds';
import { exclusionTests, explainLimit } from './exclusion-tests';
import { calculateGain } from './gain';
import { gainLines } from './gain-lines';
import { listGainWarnings } from './gain-warnings';
import { holdingOf } from './holding-period';
import { filingStatusAt } from './household';
import { savingsAid, taxFreePriceAid } from './money-aids';
import { prepareSale, type PreparedSale } from './prepare-sale';
import { getReporting } from './reporting';
import type { Sale, SaleReferral, SaleResult } from './sale-result';
import { countedSellingExpenses } from './selling-expenses';
import { estimateTax, type Taxpayer } from './tax-estimate';

export function estimateSale(records: BasisRecords, sale: Sale): SaleResult {
  return estimatePreparedSale(prepareSale(records, sale), sale);
}

/** `sale` may differ from the one passed to `prepareSale` only in `salePriceCents` and `sellingExpenses`. */
export function estimatePreparedSale(prepared: PreparedSale, sale: Sale): SaleResult {
  const { property, exclusion } = prepared;
  const { saleDate, salePriceCents, circumstances } = sale;
  if (circumstances.specialSales.length > 0) return createReferral(circumstances.specialSales);

  const sellingExpenses = countedSellingExpenses(sale.sellingExpenses);
  const terms = { ...prepared.terms, sellingExpenses };
  const gain = calculateGain(salePriceCents, terms);
  const withoutImprovements = calculateGain(salePriceCents, { ...prepared.termsWithoutImprovements, sellingExpenses });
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
    reporting: getReporting(property, sale, gain, holding),
    warnings: [...listGainWarnings(property, sale, gain, holding), ...prepared.warnings],
    aids: [...taxFreePriceAid(terms), ...prepared.timingAids, savingsAid(gain, withoutImprovements, taxpayer)],
  };
}

function createReferral(specialSales: readonly SpecialSale[]): SaleReferral {
  return {
    kind: 'referral',
    referrals: specialSales.map((key) => ({ key, title: SPECIAL_SALES[key].label, text: SPECIAL_SALES[key].hint })),
  };
}
