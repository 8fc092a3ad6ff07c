import { failure, success, type Result } from '../../core/result';
import type { AccountContext } from '../account-context';
import { getRecords, putRecords } from '../api/calls';
import type { PlacedRow } from '../records/synced-row';
import { applyPull, type Exchange } from './apply-pull';
import { nextBatch } from './batch';
import { noteServerTime } from './clock-offset';

const UNANSWERED = failure('unanswered', 'The server did not confirm the latest changes. They will be sent again.');

/** What "unknown property" amounts to: everything that the server has of it, which is nothing. */
function emptyPull(refusedChanges: readonly PlacedRow[], message: string): Exchange['pull'] {
  const refused = refusedChanges.map(({ row }) => ({ changeId: row.changeId, message }));
  return { cursor: null, everything: true, rows: {}, missingFiles: [], accepted: [], refused };
}

function hasOutcomeForEveryChange({ accepted, refused }: Exchange['pull'], sent: readonly PlacedRow[]): boolean {
  const changeIds = new Set(accepted.concat(refused.map(({ changeId }) => changeId)));
  return sent.every(({ row }) => changeIds.has(row.changeId));
}

async function exchangeRecords(
  context: AccountContext,
  propertyId: string,
  sent: readonly PlacedRow[],
): Promise<Result> {
  const { services, store, readRow, send } = context;
  const cursor = store.contents.cursors.get(propertyId) ?? null;
  const reply = await send(sent.length > 0 ? putRecords(propertyId, cursor, sent) : getRecords(propertyId, cursor));
  if (!reply.ok && reply.code !== 'unknown_property') return reply;
  // With no cursor there is nothing to send again, so trying the same changes once more would not help.
  const pull = reply.ok ? reply.value : emptyPull(cursor === null ? sent : [], reply.message);

  const receivedAt = services.now();
  const applied = await store.update((transaction) => {
    // Another tab has stored a reply meanwhile, and this one may be the older.
    if ((transaction.cursors.get(propertyId) ?? null) !== cursor) return;
    if (reply.ok) noteServerTime(transaction, reply.value.serverTime, receivedAt);
    applyPull(transaction, { propertyId, sent, pull }, readRow);
  });
  if (!applied.ok) return applied;
  if (reply.ok && !hasOutcomeForEveryChange(pull, sent)) return UNANSWERED;
  // Earlier journal entries still contain the content of an erased row, unless this is the first download.
  const hadLocalRows = cursor !== null || sent.length > 0;
  const erasesRows = hadLocalRows && Object.values(pull.rows).some((rows) => rows.some((row) => row.erased));
  return erasesRows ? store.compact() : success();
}

/** Sends the property's queue until it is empty, and takes in what changed on the server. */
export async function syncProperty(context: AccountContext, propertyId: string): Promise<Result> {
  let batch = nextBatch(context.store.contents, propertyId);
  do {
    const result = await exchangeRecords(context, propertyId, batch);
    if (!result.ok) return result;
    batch = nextBatch(context.store.contents, propertyId);
  } while (batch.length > 0);
  return success();
}
