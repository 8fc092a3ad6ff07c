import * as z from 'zod';

import { id, instant, versionShape } from './fields';
import { filingStatusSchema } from './filing-status';

/** One row for each account. Its id is the user's. */
export const settingsSchema = z.strictObject({
  id,
  ...versionShape,
  disclaimerAckAt: instant.nullable(),
  defaultFilingStatus: filingStatusSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
