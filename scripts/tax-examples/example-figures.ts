import { randomUUID } from 'node:crypto';

import { adjustedBasis } from '../../src/core/basis/adjusted-basis';
import type { BasisRecords } from '../../src/core/basis/adjustment-effects';
import { shareOf } from '../../src/core/basis/share';
import { saleEstimateSchema, type SaleEstimate } from '../../src/core/records/sale-estimate';
import { estimateSale } from '../../src/core/sale/estimate-sale';
import { circumstancesOf } from './example-circumstances';
import { datesOf } from './example-dates';
import { homeOf, newRow, statedPriceCents } from './example-home';
import type { Facts } from './facts';

const ANY_PRICE_CENTS = 10_000_000_00;
const ANY_UNIT_SHARE = { numerator: 1, denominator: 2 };

export type ExampleFigures = Record<string, number | string | boolean>;

/** Every figure that the facts decide, in dollars. One that rests on a price picked here is left out. */
export function exampleFigures(facts: Facts): ExampleFigures {
  const { home, sale } = recordsOf(facts);
  const result = estimateSale(home, sale);
  if (result.kind === 'referral') throw new Error('No fact leads to a referral');

  const stated = [statedPriceCents(facts), facts.sale_price, facts.gain].map((cents) => cents !== undefined);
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

/** Of the basis, the sale price and the gain, whichever the example leaves open is picked to fit the others. */
function recordsOf(facts: Facts): { home: BasisRecords; sale: SaleEstimate } {
  const { saleDate } = datesOf(facts);
  const { separate_part: unit, selling_expenses: expensesCents = 0 } = facts;
  const aboveBasisCents = (facts.gain ?? 0) + (unit?.gain ?? 0) + expensesCents;
  const basisAt = (priceCents: number): number => adjustedBasis(homeOf(facts, priceCents), saleDate).adjustedBasisCents;
  const fittedPriceCents =
    facts.sale_price === undefined || facts.gain === undefined
      ? ANY_PRICE_CENTS
      : facts.sale_price - aboveBasisCents - (basisAt(ANY_PRICE_CENTS) - ANY_PRICE_CENTS);
  const priceCents = statedPriceCents(facts) ?? fittedPriceCents;
  const salePriceCents = facts.sale_price ?? basisAt(priceCents) + aboveBasisCents;

  const unitRealizedCents = shareOf(salePriceCents - expensesCents, ANY_UNIT_SHARE);
  const separateUnit = unit
    ? { share: ANY_UNIT_SHARE, costCents: unitRealizedCents - unit.gain + (unit.depreciation ?? 0) }
    : null;
  const home = homeOf(facts, priceCents);
  const sale = saleEstimateSchema.parse({
    ...newRow(),
    propertyId: home.property.id,
    createdAt: home.property.createdAt,
    saleDate,
    salePriceCents,
    sellingExpenses: [
      { id: randomUUID(), kind: 'other', label: null, amountCents: expensesCents, rateBasisPoints: null },
    ],
    ownershipUseMet: facts.meets_tests ?? false,
    circumstances: { ...circumstancesOf(facts), separateUnit },
  });
  return { home, sale };
}
