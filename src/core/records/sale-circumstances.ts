import * as z from 'zod';

import { calendarDate, cents } from './fields';
import { shareSchema } from './property-history';

export const MAX_ABSENCES = 40;

/** 550 is 5.5%. */
export const basisPoints = z.int().min(0).max(10_000);

/** A time when the home was not someone's main home. */
export const absenceSchema = z.strictObject({
  reason: z.enum(['rented', 'elsewhere', 'temporary', 'service', 'care', 'ex_spouse']),
  fromDate: calendarDate,
  /** Null when it lasts until the sale. */
  toDate: calendarDate.nullable(),
});

const residenceSchema = z.strictObject({
  /** Null means the day that the home became the owner's. */
  movedInDate: calendarDate.nullable(),
  absences: z.array(absenceSchema).max(MAX_ABSENCES),
});

export const movingReasonSchema = z.enum(['work', 'health', 'unforeseen', 'other_hardship']);

export const specialSaleSchema = z.enum([
  'like_kind_exchange',
  'foreclosure',
  'installment_sale',
  'land_sold_apart',
  'destroyed',
  'co_owner_death',
  'ownership_changed',
  'gifted_rental',
  'expatriate',
]);

/** The owner's answers to the questions that take a sale beyond the plain case. */
export const saleCircumstancesSchema = z.strictObject({
  residence: residenceSchema,
  /** Of the spouse on a joint return, or of a late spouse. Null when it is the same as the owner's. */
  spouseResidence: residenceSchema
    .extend({ livedThere: z.boolean(), ownedSinceDate: calendarDate.nullable() })
    .nullable(),
  /** The last sale of another home on which gain was excluded. */
  priorSaleDate: calendarDate.nullable(),
  spousePriorSaleDate: calendarDate.nullable(),
  movingReason: movingReasonSchema.nullable(),
  homeOffice: z.boolean(),
  /** A rented or business part outside the owner's dwelling. With no cost of its own it takes its share of the whole. */
  separateUnit: z.strictObject({ share: shareSchema, costCents: cents.nullable() }).nullable(),
  specialSales: z.array(specialSaleSchema).max(specialSaleSchema.options.length),
  /** Null until the owner knows. */
  received1099S: z.boolean().nullable(),
  /** Adjusted gross income in the year of the sale, without the sale. */
  incomeCents: cents.nullable(),
  stateRateBasisPoints: basisPoints.nullable(),
});

export type Absence = z.infer<typeof absenceSchema>;
export type Residence = z.infer<typeof residenceSchema>;
export type MovingReason = z.infer<typeof movingReasonSchema>;
export type SpecialSale = z.infer<typeof specialSaleSchema>;
export type SaleCircumstances = z.infer<typeof saleCircumstancesSchema>;

export const PLAIN_CIRCUMSTANCES: SaleCircumstances = {
  residence: { movedInDate: null, absences: [] },
  spouseResidence: null,
  priorSaleDate: null,
  spousePriorSaleDate: null,
  movingReason: null,
  homeOffice: false,
  separateUnit: null,
  specialSales: [],
  received1099S: null,
  incomeCents: null,
  stateRateBasisPoints: null,
};
