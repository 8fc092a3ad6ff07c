import * as z from 'zod';

import { id, instant, versionShape, type Fields } from './fields';
import { filingStatusSchema } from './filing-status';

/** One row for each account. Its id is the user's. */
export const settingsSchema = z.strictObject({
  id,
  ...versionShape,
  disclaimerAckAt: instant.nullable(),
  defaultFilingStatus: filingStatusSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

/** An account has no settings row until something is first set. */
export function settingsOrDefaults(settings: Settings | null, userId: string): Fields<Settings> {
  return settings ?? { id: userId, disclaimerAckAt: null, defaultFilingStatus: 'single' };
}
