import type { DocumentRow } from '../records/document';
import { ownerTitle, type DocumentOwner } from './document-owners';

export const THE_HOME_ITSELF = 'The home itself';

/** What a document is proof of, in a few words. */
export function placementLabel(document: DocumentRow, owner: DocumentOwner | null): string {
  if (owner) return ownerTitle(owner);
  return document.closingStatement ? 'Closing statement' : THE_HOME_ITSELF;
}
