import { randomUUID } from 'node:crypto';

import type { BasisRecords } from '../../src/core/basis/adjustment-effects';
import type { CalendarDate } from '../../src/core/dates';
import { adjustmentSchema, type Adjustment } from '../../src/core/records/adjustment';
import { expenseSchema } from '../../src/core/records/expense';
import { FORMAT_VERSION, type Version } from '../../src/core/records/fields';
import { propertySchema } from '../../src/core/records/property';
import { MAX_SHARE_TERM, PLAIN_HISTORY, type Acquisition, type Share } from '../../src/core/records/property-history';
import { span, without } from '../../src/core/sale/periods';
import { resolveDates } from './example-dates';
import { ADJUSTMENT_FACTS, getSpouseFacts, hasFormerSpouse, type AdjustmentFact, type Facts } from './facts';

export function createRowMetadata(): Version & { id: string } {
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

/** The starting basis, or undefined if the example states none. */
export function getStatedPriceCents(facts: Facts): number | undefined {
  if (isInherited(facts) && facts.value_at_death !== undefined) return facts.value_at_death;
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
export function buildHome(facts: Facts, purchasePriceCents: number): BasisRecords {
  const { purchaseDate, deathDate, saleDate } = resolveDates(facts);
  const row = createRowMetadata();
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
      acquisition: buildAcquisition(facts),
      share: fractionOf(facts.ownership_share ?? 1),
      spouseDeath: deathDate && {
        date: deathDate,
        title: facts.value_at_death === undefined ? 'owner_alone' : (facts.title ?? 'joint'),
        valueCents: facts.value_at_death ?? 0,
        remarried: facts.remarried ?? false,
      },
    },
  });

  // `basis_before_death` already includes earlier amounts, so any others are dated after the death.
  const isBeforeDeath = deathDate !== null && facts.basis_before_death === undefined;
  const entry = { propertyId: row.id, date: isBeforeDeath ? deathDate : saleDate, notes: null };
  const improvement = { ...createRowMetadata(), ...entry, ...IMPROVEMENT, amountCents: facts.improvements };
  return {
    property,
    expenses: facts.improvements ? [expenseSchema.parse(improvement)] : [],
    adjustments: buildAdjustments(facts, entry),
  };
}

function buildAdjustments(facts: Facts, entry: Pick<Adjustment, 'propertyId' | 'date' | 'notes'>): Adjustment[] {
  const amounts = [
    ...Object.entries(ADJUSTMENT_FACTS).map(([name, kind]) => ({ kind, amountCents: facts[name as AdjustmentFact] })),
    { kind: 'unit_depreciation', amountCents: facts.separate_part?.depreciation },
  ];
  return amounts
    .filter(({ amountCents }) => amountCents !== undefined)
    .map((amount) => {
      const date = amount.kind === 'depreciation' ? (findLastRentalDate(facts) ?? entry.date) : entry.date;
      return adjustmentSchema.parse({ ...createRowMetadata(), ...entry, ...amount, date, expenseId: null });
    });
}

/** The end of the last period owned but not used. It places depreciation relative to May 6, 1997 and to a death. */
function findLastRentalDate(facts: Facts): CalendarDate | undefined {
  if (facts.used === undefined || facts.basis_before_death !== undefined) return undefined;
  const { purchaseDate, saleDate } = resolveDates(facts);
  return without(span(purchaseDate, saleDate), facts.used).at(-1)?.toDate;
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

function buildAcquisition(facts: Facts): Acquisition {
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
  if (isInherited(facts)) return { ...bought, kind: 'inherited' };
  if (!hasFormerSpouse(facts)) return bought;
  return { ...bought, kind: 'divorce', earlierOwnerSinceDate: getSpouseFacts(facts).owned?.[0]?.fromDate ?? null };
}

/** True when ownership begins at a death, as opposed to a step-up on a home that was already the owner's. */
function isInherited(facts: Facts): boolean {
  const { purchaseDate, deathDate } = resolveDates(facts);
  const hasValue = facts.value_at_death !== undefined;
  if (deathDate === null) return hasValue;
  return deathDate <= purchaseDate && (hasValue || getSpouseFacts(facts).owned?.[0] !== undefined);
}

/** The simplest fraction that the decimal stands for, so that 0.3333333 is a third. */
function fractionOf(share: number): Share {
  let denominator = 1;
  while (Math.abs(Math.round(share * denominator) / denominator - share) > 1 / MAX_SHARE_TERM) denominator += 1;
  return { numerator: Math.round(share * denominator), denominator };
}
