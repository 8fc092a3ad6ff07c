import * as z from 'zod';

import { MAX_NOTES_LENGTH } from './expense';
import { cents, id, partialDate, text, versionShape } from './fields';

export const adjustmentKindSchema = z.enum([
  'energy_credit',
  'insurance_payout',
  'casualty_loss',
  'depreciation',
  'unit_depreciation',
  'unclaimed_depreciation',
  'seller_paid_points',
  'seller_credit',
  'easement',
  'postponed_gain',
  'adoption_credit',
  'canceled_debt',
  'other_decrease',
  'special_assessment',
  'casualty_repair',
  'title_defense',
  'upkeep_assessment',
]);

/** A change to the basis other than an improvement. The kind gives the sign. */
export const adjustmentSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  kind: adjustmentKindSchema,
  date: partialDate,
  amountCents: cents,
  expenseId: id.nullable(),
  notes: text(MAX_NOTES_LENGTH).nullable(),
});

export type Adjustment = z.infer<typeof adjustmentSchema>;
export type AdjustmentKind = Adjustment['kind'];
