import { randomUUID } from 'node:crypto';

import type { BasisRecords } from '../../src/core/basis/adjustment-effects';
import { adjustmentSchema } from '../../src/core/records/adjustment';
import { expenseSchema } from '../../src/core/records/expense';
import { FORMAT_VERSION, type Version } from '../../src/core/records/fields';
import { propertySchema } from '../../src/core/records/property';
import { MAX_SHARE_TERM, PLAIN_HISTORY, type Acquisition, type Share } from '../../src/core/records/property-history';
import { datesOf } from './example-dates';
import { ADJUSTMENT_FACTS, type AdjustmentFact, type Facts } from './facts';

export function newRow(): Version & { id: string } {
  const updatedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    format: FORMAT_VERSION,
    changeId: randomUUID(),
    replaces: null,
    updatedAt,
    deleted: false,
  };
}

/** What the example says that the basis starts from, if it says. */
export function statedPriceCents(facts: Facts): number | undefined {
  const beforeDepreciation =
    facts.adjusted_basis === undefined ? undefined : facts.adjusted_basis + (facts.depreciation ?? 0);
  return (
    facts.below_value_price_paid ??
    facts.donor_basis ??
    facts.basis_before_death ??
    facts.purchase_price ??
    beforeDepreciation ??
    facts.value_at_death
  );
}

/** The rows that an owner with these facts would have saved. */
export function homeOf(facts: Facts, purchasePriceCents: number): BasisRecords {
  const { purchaseDate, deathDate, saleDate } = datesOf(facts);
  const row = newRow();
  const property = propertySchema.parse({
    ...row,
    createdAt: row.updatedAt,
    nickname: 'Home',
    address: null,
    type: 'single_family',
    purchaseDate,
    purchasePriceCents,
    closingCosts: [{ id: randomUUID(), kind: 'other', label: null, amountCents: facts.closing_costs ?? 0 }],
    filingStatus: facts.filing_status ?? 'single',
    primaryResidence: true,
    history: {
      acquisition: acquisitionOf(facts, deathDate !== null),
      share: fractionOf(facts.ownership_share ?? 1),
      spouseDeath: deathDate && {
        date: deathDate,
        title: facts.value_at_death === undefined ? 'owner_alone' : (facts.title ?? 'joint'),
        valueCents: facts.value_at_death ?? 0,
        remarried: facts.remarried ?? false,
      },
    },
  });

  // A basis "before death" already holds the earlier work, so any other amount came later.
  const date = facts.basis_before_death === undefined ? (deathDate ?? saleDate) : saleDate;
  const dated = (amountCents: number): object => ({ ...newRow(), propertyId: row.id, date, amountCents, notes: null });
  const amounts = [
    ...Object.entries(ADJUSTMENT_FACTS).map(([name, kind]) => ({ kind, cents: facts[name as AdjustmentFact] })),
    { kind: 'unit_depreciation', cents: facts.separate_part?.depreciation },
  ];
  return {
    property,
    expenses: facts.improvements ? [expenseSchema.parse({ ...dated(facts.improvements), ...IMPROVEMENT })] : [],
    adjustments: amounts.flatMap(({ kind, cents }) =>
      cents ? adjustmentSchema.parse({ ...dated(cents), kind, expenseId: null }) : [],
    ),
  };
}

const IMPROVEMENT = {
  title: 'Improvements',
  category: 'other',
  contractor: null,
  classification: 'improvement',
  helperAnswers: null,
  estimated: false,
  moneyBack: false,
  replacedDate: null,
  projectId: null,
  importId: null,
};

function acquisitionOf(facts: Facts, spouseDied: boolean): Acquisition {
  const bought = PLAIN_HISTORY.acquisition;
  if (facts.donor_basis !== undefined) {
    const isSale = facts.below_value_price_paid !== undefined;
    return {
      ...bought,
      kind: isSale ? 'family_sale' : 'gift',
      giverPaidCents: isSale ? facts.donor_basis : null,
      valueCents: facts.value_at_gift ?? null,
      giftTaxCents: facts.gift_tax ?? null,
      annualExclusionCents: facts.annual_exclusion ?? null,
    };
  }
  if (spouseDied) return bought;
  if (facts.value_at_death !== undefined) return { ...bought, kind: 'inherited' };
  const earlierOwnerSinceDate = typeof facts.spouse === 'object' ? facts.spouse.owned?.[0]?.fromDate : undefined;
  const fromExSpouse = earlierOwnerSinceDate !== undefined && facts.filing_status !== 'married_joint';
  return fromExSpouse ? { ...bought, kind: 'divorce', earlierOwnerSinceDate } : bought;
}

/** The simplest fraction that the decimal stands for, so that 0.3333333 is a third. */
function fractionOf(share: number): Share {
  let denominator = 1;
  while (Math.abs(Math.round(share * denominator) / denominator - share) > 1 / MAX_SHARE_TERM) denominator += 1;
  return { numerator: Math.round(share * denominator), denominator };
}
