import { ownerTitle, type DocumentOwner } from '../../core/documents/document-owners';
import type { DocumentRow } from '../../core/records/document';

export const THE_HOME_ITSELF = 'The home itself';

/** What a document is proof of, in a few words. */
export function placementLabel(document: DocumentRow, owner: DocumentOwner | null): string {
  if (owner) return ownerTitle(owner);
  return document.closingStatement ? 'Closing statement' : THE_HOME_ITSELF;
}
