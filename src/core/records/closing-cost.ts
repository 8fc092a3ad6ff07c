import * as z from 'zod';

import { cents, id, text } from './fields';

export const MAX_COST_LINES = 100;
export const MAX_COST_LABEL_LENGTH = 80;

export const closingCostSchema = z.strictObject({
  id,
  kind: z.enum(['title', 'recording', 'transfer_tax', 'legal', 'other']),
  label: text(MAX_COST_LABEL_LENGTH).nullable(),
  amountCents: cents,
});

export type ClosingCost = z.infer<typeof closingCostSchema>;
