import { randomUUID } from 'node:crypto';

import { adjustedBasis, type Basis } from '../../src/core/basis/adjusted-basis';
import type { BasisRecords } from '../../src/core/basis/adjustment-effects';
import { shareOf } from '../../src/core/basis/share';
import { MAX_SHARE_TERM } from '../../src/core/records/property-history';
import type { SaleCircumstances } from '../../src/core/records/sale-circumstances';
import { saleEstimateSchema, type SaleEstimate } from '../../src/core/records/sale-estimate';
import { buildCircumstances } from './example-circumstances';
import { resolveDates } from './example-dates';
import { buildHome, createRowMetadata, getStatedPriceCents } from './example-home';
import type { Facts } from './facts';

/** Large enough that no stated depreciation or loss takes the basis below zero. */
const DEFAULT_PRICE_CENTS = 10_000_000_00;

/** Of the basis, the sale price and the gain, whichever the example omits is chosen to fit the others. */
export function buildRecords(facts: Facts): { home: BasisRecords; sale: SaleEstimate } {
  const { saleDate } = resolveDates(facts);
  const expensesCents = facts.selling_expenses ?? 0;
  const home = buildHome(facts, getStatedPriceCents(facts) ?? fitPurchasePrice(facts));
  const basis = adjustedBasis(home, saleDate);
  const salePriceCents = facts.sale_price ?? fitAmountRealized(facts, basis) + expensesCents;
  const sale = saleEstimateSchema.parse({
    ...createRowMetadata(),
    propertyId: home.property.id,
    createdAt: home.property.createdAt,
    saleDate,
    salePriceCents,
    sellingExpenses: [
      { id: randomUUID(), kind: 'other', label: null, amountCents: expensesCents, rateBasisPoints: null },
    ],
    ownershipUseMet: facts.meets_tests ?? false,
    circumstances: {
      ...buildCircumstances(facts),
      separateUnit: fitSeparateUnit(facts, basis, salePriceCents - expensesCents),
    },
  });
  return { home, sale };
}

function getTotalGainCents(facts: Facts): number {
  return (facts.gain ?? 0) + (facts.separate_part?.gain ?? 0);
}

function fitPurchasePrice(facts: Facts): number {
  if (facts.sale_price === undefined || facts.gain === undefined) return DEFAULT_PRICE_CENTS;
  const basisChangeCents =
    adjustedBasis(buildHome(facts, DEFAULT_PRICE_CENTS)).adjustedBasisCents - DEFAULT_PRICE_CENTS;
  return facts.sale_price - (facts.selling_expenses ?? 0) - getTotalGainCents(facts) - basisChangeCents;
}

function fitAmountRealized(facts: Facts, basis: Basis): number {
  const gainCents = getTotalGainCents(facts);
  return gainCents + (gainCents < 0 ? basis.basisForLossCents : basis.adjustedBasisCents);
}

/** A share and a cost that give the unit its stated gain, with about half of the basis. */
function fitSeparateUnit(facts: Facts, basis: Basis, realizedCents: number): SaleCircumstances['separateUnit'] {
  const unit = facts.separate_part;
  if (unit === undefined) return null;
  const fraction = (unit.gain + basis.adjustedBasisCents / 2) / realizedCents;
  const numerator = Math.min(Math.max(Math.round(fraction * MAX_SHARE_TERM), 1), MAX_SHARE_TERM - 1);
  const share = { numerator, denominator: MAX_SHARE_TERM };
  return { share, costCents: shareOf(realizedCents, share) - unit.gain + (unit.depreciation ?? 0) };
}
