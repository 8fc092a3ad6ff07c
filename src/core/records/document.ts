import * as z from 'zod';

import { id, instant, text, versionShape } from './fields';

export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
export const MAX_DOCUMENTS_PER_EXPENSE = 20;
export const MAX_DOCUMENT_NAME_LENGTH = 120;

/** With no live expense, adjustment or project, a document belongs to the property itself. */
export const documentSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  expenseId: id.nullable(),
  adjustmentId: id.nullable(),
  projectId: id.nullable(),
  name: text(MAX_DOCUMENT_NAME_LENGTH),
  closingStatement: z.boolean(),
  mime: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  sizeBytes: z.int().min(1).max(MAX_DOCUMENT_BYTES),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  createdAt: instant,
});

export type DocumentRow = z.infer<typeof documentSchema>;
export type DocumentMime = DocumentRow['mime'];
export type UploadState = 'pending' | 'uploading' | 'uploaded' | 'failed';
