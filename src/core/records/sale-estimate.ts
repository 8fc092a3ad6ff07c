import * as z from 'zod';

import { MAX_COST_LABEL_LENGTH, MAX_COST_LINES } from './closing-cost';
import { calendarDate, cents, id, instant, text, versionShape } from './fields';
import { basisPoints, saleCircumstancesSchema } from './sale-circumstances';

const sellingExpenseKindSchema = z.enum([
  'commission',
  'transfer_tax',
  'staging',
  'legal',
  'title',
  'buyer_costs',
  'other',
  'mortgage_payoff',
  'owner_bills',
  'fix_up',
]);

const sellingExpenseSchema = z.strictObject({
  id,
  kind: sellingExpenseKindSchema,
  label: text(MAX_COST_LABEL_LENGTH).nullable(),
  amountCents: cents,
  /** Set when the line was typed as a percentage of the sale price. */
  rateBasisPoints: basisPoints.nullable(),
});

/** Only the inputs are stored. The result is worked out afresh from today's records. */
export const saleEstimateSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  saleDate: calendarDate,
  salePriceCents: cents,
  sellingExpenses: z.array(sellingExpenseSchema).max(MAX_COST_LINES),
  ownershipUseMet: z.boolean(),
  circumstances: saleCircumstancesSchema,
  createdAt: instant,
});

export type SellingExpense = z.infer<typeof sellingExpenseSchema>;
export type SellingExpenseKind = SellingExpense['kind'];
export type SaleEstimate = z.infer<typeof saleEstimateSchema>;
