export function createCounts() {
  return {
    runs: 0,
    edits: 0,
    deletes: 0,
    deletesForever: 0,
    attachments: 0,
    conflictsSettled: 0,
    conflictsLeftOpen: 0,
    restarts: 0,
    wrongClocks: 0,
    failedSaves: 0,
    requests: 0,
    droppedRequests: 0,
    droppedReplies: 0,
    lateRequests: 0,
    lateReplies: 0,
    expiredTokens: 0,
    restores: 0,
    lostEdits: 0,
    lostFiles: 0,
    divergences: 0,
  };
}

export type Counts = ReturnType<typeof createCounts>;

export interface Violation {
  kind: 'lostEdits' | 'lostFiles' | 'divergences';
  detail: string;
}
