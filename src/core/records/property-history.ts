import * as z from 'zod';

import { calendarDate, cents } from './fields';

/** How the owner came by the home, and what has changed its ownership since. */
export const propertyHistorySchema = z.strictObject({
  acquisition: z.discriminatedUnion('kind', [z.strictObject({ kind: z.literal('bought') })]),
  spouseDeath: z
    .strictObject({ date: calendarDate, title: z.enum(['joint', 'community']), valueCents: cents })
    .nullable(),
});

export type PropertyHistory = z.infer<typeof propertyHistorySchema>;

export const PLAIN_HISTORY: PropertyHistory = { acquisition: { kind: 'bought' }, spouseDeath: null };
