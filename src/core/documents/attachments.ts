import * as z from 'zod';

import { documentSchema, type DocumentRow } from '../records/document';
import type { Edit } from '../records/tables';

/** A file whose bytes are kept on the device, and whose row is not saved yet. */
const newDocumentSchema = documentSchema.pick({
  id: true,
  name: true,
  mime: true,
  sizeBytes: true,
  sha256: true,
  createdAt: true,
});

/** What an editor has done to its record's documents since it opened. It is JSON, so it fits in a draft. */
export const attachmentsSchema = z.object({ added: z.array(newDocumentSchema), removedIds: z.array(z.string()) });

export type NewDocument = z.infer<typeof newDocumentSchema>;
export type Attachments = z.infer<typeof attachmentsSchema>;

export const NO_ATTACHMENTS: Attachments = { added: [], removedIds: [] };

export type Placement = Pick<DocumentRow, 'propertyId'> &
  Partial<Pick<DocumentRow, 'expenseId' | 'adjustmentId' | 'projectId' | 'closingStatement'>>;

export function newDocumentEdit(document: NewDocument, placement: Placement): Edit {
  const unattached = { expenseId: null, adjustmentId: null, projectId: null, closingStatement: false };
  return { table: 'documents', row: { ...document, ...unattached, ...placement } };
}

export function attachmentEdits(value: Attachments, saved: readonly DocumentRow[], placement: Placement): Edit[] {
  return [
    ...value.added.map((document) => newDocumentEdit(document, placement)),
    ...saved
      .filter(({ id }) => value.removedIds.includes(id))
      .map((row): Edit => ({ table: 'documents', row: { ...row, deleted: true } })),
  ];
}
