import * as z from 'zod';

import { cents, id, text } from './fields';

export const MAX_COST_LINES = 100;
export const MAX_COST_LABEL_LENGTH = 80;

export const closingCostKindSchema = z.enum([
  'title',
  'recording',
  'transfer_tax',
  'legal',
  'settlement',
  'survey',
  'inspection',
  'buyer_agent',
  'utility_connection',
  'seller_debts',
  'other',
  'loan_fees',
  'lender_title',
  'prepaid',
  'escrow_deposit',
]);

export const closingCostSchema = z.strictObject({
  id,
  kind: closingCostKindSchema,
  label: text(MAX_COST_LABEL_LENGTH).nullable(),
  amountCents: cents,
});

export type ClosingCost = z.infer<typeof closingCostSchema>;
export type ClosingCostKind = ClosingCost['kind'];
