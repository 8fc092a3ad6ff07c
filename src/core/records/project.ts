import * as z from 'zod';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './expense';
import { id, text, versionShape } from './fields';

/** One job's expenses and documents point here. Its total is worked out from them. */
export const projectSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  name: text(MAX_TITLE_LENGTH),
  notes: text(MAX_NOTES_LENGTH).nullable(),
});

export type Project = z.infer<typeof projectSchema>;
