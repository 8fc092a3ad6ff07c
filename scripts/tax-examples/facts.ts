import * as z from 'zod';

import type { AdjustmentKind } from '../../src/core/records/adjustment';
import { calendarDate } from '../../src/core/records/fields';
import { filingStatusSchema } from '../../src/core/records/filing-status';
import { spouseDeathSchema } from '../../src/core/records/property-history';
import { isMarriedStatus } from '../../src/core/sale/household';
import { merged } from '../../src/core/sale/periods';

const inCents = z.number().transform((dollars) => Math.round(dollars * 100));

const periods = z
  .array(
    z.tuple([calendarDate, calendarDate]).refine(([from, to]) => from <= to, 'Expected [from, to] with from <= to'),
  )
  .transform((pairs) => merged(pairs.map(([fromDate, toDate]) => ({ fromDate, toDate }))));

export const ADJUSTMENT_FACTS = {
  depreciation: 'depreciation',
  casualty_repairs: 'casualty_repair',
  casualty_loss_deducted: 'casualty_loss',
  insurance_payouts: 'insurance_payout',
  energy_credits: 'energy_credit',
  seller_paid_points: 'seller_paid_points',
  easement_payments: 'easement',
  postponed_gain: 'postponed_gain',
  special_assessments: 'special_assessment',
} as const satisfies Record<string, AdjustmentKind>;

export type AdjustmentFact = keyof typeof ADJUSTMENT_FACTS;

const adjustmentShape = Object.fromEntries(Object.keys(ADJUSTMENT_FACTS).map((name) => [name, inCents]));

const personSchema = z
  .object({
    meets_tests: z.boolean(),
    owned: periods.refine((owned) => owned.length <= 1, 'Ownership with gaps is not modeled'),
    used: periods,
    extended_duty: periods,
    prior_exclusion_sale_date: calendarDate,
  })
  .partial();

/** A published example's facts. The file has dollars, and these have cents. */
export const factsSchema = personSchema
  .extend({
    filing_status: filingStatusSchema,
    spouse: z.union([z.literal('same'), personSchema]),
    spouse_death_date: calendarDate,
    remarried: z.boolean(),
    qualifying_reason: z.union([z.string(), z.boolean()]),
    ownership_share: z.number().positive().max(1),

    purchase_price: inCents,
    adjusted_basis: inCents,
    closing_costs: inCents,
    improvements: inCents,
    ...(adjustmentShape as Record<AdjustmentFact, typeof inCents>),
    title: spouseDeathSchema.shape.title,
    basis_before_death: inCents,
    value_at_death: inCents,
    donor_basis: inCents,
    value_at_gift: inCents,
    gift_year: z.int(),
    gift_tax: inCents,
    annual_exclusion: inCents,
    below_value_price_paid: inCents,

    sale_date: calendarDate,
    sale_price: inCents,
    selling_expenses: inCents,
    gain: inCents,
    separate_part: z.object({ gain: inCents, depreciation: inCents.optional() }),
    received_1099s: z.boolean(),
    agi_before_gain: inCents,
  })
  .partial();

export type PersonFacts = z.infer<typeof personSchema>;
export type Facts = z.infer<typeof factsSchema>;

/** The keys of `facts` and `facts.spouse` that the schema ignores. */
export function listUnknownFacts(facts: Record<string, unknown>): string[] {
  const spouseKeys = typeof facts.spouse === 'object' ? Object.keys(facts.spouse ?? {}) : [];
  return [
    ...Object.keys(facts).filter((key) => !(key in factsSchema.shape)),
    ...spouseKeys.filter((key) => !(key in personSchema.shape)).map((key) => `spouse.${key}`),
  ];
}

/** Empty unless the example describes the spouse separately. */
export function getSpouseFacts(facts: Facts): PersonFacts {
  return typeof facts.spouse === 'object' ? facts.spouse : {};
}

/** A living spouse of an unmarried filer is a former spouse. */
export function hasFormerSpouse(facts: Facts): boolean {
  const isMarried = isMarriedStatus(facts.filing_status ?? 'single');
  return typeof facts.spouse === 'object' && !isMarried && facts.spouse_death_date === undefined;
}
