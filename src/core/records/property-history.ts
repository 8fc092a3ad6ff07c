import * as z from 'zod';

import { MAX_COST_LABEL_LENGTH, MAX_COST_LINES } from './closing-cost';
import { calendarDate, cents, id, text } from './fields';

export const MAX_SHARE_TERM = 1_000_000;

const shareTerm = z.int().min(1).max(MAX_SHARE_TERM);

/** A fraction, so that a third is exact. */
export const shareSchema = z.strictObject({ numerator: shareTerm, denominator: shareTerm });

/** `ACQUISITION_KINDS` says what the property's date and price mean for each kind, and which of these it asks for. */
export const acquisitionSchema = z.strictObject({
  kind: z.enum(['bought', 'built', 'inherited', 'gift', 'family_sale', 'divorce']),
  /** Costs from before the home became the owner's: building it, or an earlier owner's improvements. */
  earlierCosts: z
    .array(z.strictObject({ id, label: text(MAX_COST_LABEL_LENGTH), amountCents: cents }))
    .max(MAX_COST_LINES),
  earlierOwnerSinceDate: calendarDate.nullable(),
  giverPaidCents: cents.nullable(),
  valueCents: cents.nullable(),
  giftTaxCents: cents.nullable(),
  annualExclusionCents: cents.nullable(),
  buyoutCents: cents.nullable(),
});

export const spouseDeathSchema = z.strictObject({
  date: calendarDate,
  title: z.enum(['joint', 'community', 'spouse_alone', 'owner_alone']),
  /** The whole home's value on that day. */
  valueCents: cents,
  remarried: z.boolean(),
});

/** How the owner came by the home, and what has changed its ownership since. Every amount is the whole home's. */
export const propertyHistorySchema = z.strictObject({
  acquisition: acquisitionSchema,
  /** On a joint return, the couple's. */
  share: shareSchema,
  spouseDeath: spouseDeathSchema.nullable(),
});

export type Share = z.infer<typeof shareSchema>;
export type Acquisition = z.infer<typeof acquisitionSchema>;
export type SpouseDeath = z.infer<typeof spouseDeathSchema>;
export type PropertyHistory = z.infer<typeof propertyHistorySchema>;

export const PLAIN_HISTORY: PropertyHistory = {
  acquisition: {
    kind: 'bought',
    earlierCosts: [],
    earlierOwnerSinceDate: null,
    giverPaidCents: null,
    valueCents: null,
    giftTaxCents: null,
    annualExclusionCents: null,
    buyoutCents: null,
  },
  share: { numerator: 1, denominator: 1 },
  spouseDeath: null,
};
