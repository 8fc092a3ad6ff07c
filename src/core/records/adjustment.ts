import * as z from 'zod';

import { MAX_NOTES_LENGTH } from './expense';
import { cents, id, partialDate, text, versionShape } from './fields';

/** A change to the basis other than an improvement. The kind gives the sign. */
export const adjustmentSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  kind: z.enum([
    'energy_credit',
    'insurance_payout',
    'casualty_loss',
    'depreciation',
    'seller_paid_points',
    'easement',
    'postponed_gain',
    'special_assessment',
  ]),
  date: partialDate,
  amountCents: cents,
  expenseId: id.nullable(),
  notes: text(MAX_NOTES_LENGTH).nullable(),
});

export type Adjustment = z.infer<typeof adjustmentSchema>;
