import { estimateSale } from '../../src/core/sale/estimate-sale';
import { getStatedPriceCents } from './example-home';
import { buildRecords } from './example-records';
import type { Facts } from './facts';

export type ExampleFigures = Record<string, number | string | boolean>;

/** Every figure that the facts decide, in dollars. A figure that depends on a default price is omitted. */
export function calculateFigures(facts: Facts): ExampleFigures {
  const { home, sale } = buildRecords(facts);
  const result = estimateSale(home, sale);
  if (result.kind === 'referral') throw new Error('estimateSale returned a referral, but specialSales is empty');

  const stated = [getStatedPriceCents(facts), facts.sale_price, facts.gain].map((cents) => cents !== undefined);
  const anyTwoStated = stated.filter(Boolean).length >= 2;
  const [knowsBasis, knowsPrice, knowsGain] = stated.map((isStated) => isStated || anyTwoStated);
  const { separateUnit, tax, reporting } = result;
  return {
    full_exclusion_available: result.fullExclusionAvailable,
    exclusion_limit: result.exclusionLimitCents / 100,
    nonqualified_days: result.nonqualifiedDays,
    long_term: result.longTerm,
    ...(knowsBasis && { adjusted_basis: result.basis.adjustedBasisCents / 100 }),
    ...(knowsBasis && { basis_for_loss: result.basis.basisForLossCents / 100 }),
    ...(knowsPrice && { amount_realized: result.amountRealizedCents / 100 }),
    ...(knowsGain && {
      gain: result.homeGainCents / 100,
      depreciation_gain: result.depreciationGainCents / 100,
      nonqualified_gain: result.nonqualifiedGainCents / 100,
      excluded: result.excludedCents / 100,
      taxable: result.taxableCents / 100,
      form8949_code: reporting.form8949.code,
      form8949_g: reporting.form8949.adjustmentCents / 100,
      form8949_h: reporting.form8949.gainCents / 100,
    }),
    ...((knowsGain || separateUnit) && {
      separate_part_taxable: (separateUnit?.taxableCents ?? 0) / 100,
      separate_part_1250_gain: (separateUnit?.depreciationGainCents ?? 0) / 100,
    }),
    ...(knowsGain && tax && { niit: tax.investmentTaxCents / 100, federal_tax: tax.totalCents / 100 }),
  };
}
