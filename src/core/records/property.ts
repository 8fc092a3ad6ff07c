import * as z from 'zod';

import { closingCostSchema, MAX_COST_LINES } from './closing-cost';
import { calendarDate, cents, id, instant, text, versionShape } from './fields';
import { filingStatusSchema } from './filing-status';
import { propertyHistorySchema } from './property-history';

export const MAX_NICKNAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;

export const propertySchema = z.strictObject({
  id,
  ...versionShape,
  nickname: text(MAX_NICKNAME_LENGTH),
  address: text(MAX_ADDRESS_LENGTH).nullable(),
  type: z.enum(['single_family', 'condo', 'townhouse', 'other']),
  /** The day the home became the owner's, by purchase or otherwise. */
  purchaseDate: calendarDate,
  purchasePriceCents: cents,
  closingCosts: z.array(closingCostSchema).max(MAX_COST_LINES),
  filingStatus: filingStatusSchema,
  /** It is, or once was, the owner's main home. */
  primaryResidence: z.boolean(),
  history: propertyHistorySchema,
  createdAt: instant,
});

export type Property = z.infer<typeof propertySchema>;

export const PROPERTY_TYPE_LABELS: Record<Property['type'], string> = {
  single_family: 'Single-family',
  condo: 'Condo',
  townhouse: 'Townhouse',
  other: 'Other',
};
