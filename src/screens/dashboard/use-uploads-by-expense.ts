import { useMemo } from 'react';

import type { DocumentRow } from '../../core/records/document';
import { useSyncStatus } from '../shared/app-context';

/** From an expense's id to that of a document of its own that is not uploaded yet: a failed one if there is any. */
export function useUploadsByExpense(documents: readonly DocumentRow[]): ReadonlyMap<string | null, string> {
  const uploads = useSyncStatus((status) => status.uploads);
  return useMemo(() => {
    const unsent = new Map<string | null, string>();
    if (uploads.size === 0) return unsent;
    for (const { id, expenseId } of documents) {
      const state = uploads.get(id);
      if (state === 'failed' || (state && !unsent.has(expenseId))) unsent.set(expenseId, id);
    }
    return unsent;
  }, [documents, uploads]);
}
