import { failure, success, type Result } from '../../core/result';
import type { AccountContext } from '../account-context';
import { getAccount, putSettings } from '../api/calls';
import type { Overview } from '../api/replies';
import { dequeue, sendAgain, setAside } from '../records/queue';
import type { RecordTransaction } from '../records/record-store';
import type { RowReader } from '../records/row-reader';
import { isLater, rowKey, type PlacedRow, type SyncedRow } from '../records/synced-row';
import { stampIfValid } from '../records/validation-stamp';
import { noteServerTime } from './clock-offset';

function asSettings(row: SyncedRow): PlacedRow {
  return { table: 'settings', propertyId: null, row };
}

function confirmSettings(transaction: RecordTransaction, { userId, settings }: Overview, readRow: RowReader): void {
  const key = rowKey('settings', userId);
  const held = transaction.confirmed.get(key);
  if (held?.row.changeId === settings?.changeId) return;
  if (held && (!settings || isLater(held.row, settings))) sendAgain(transaction, held);
  if (settings) transaction.confirmed.set(key, stampIfValid(asSettings(settings), readRow));
}

/** The account-level call, which lists the properties and carries the settings. */
export async function fetchOverview({ services, store, readRow, send }: AccountContext): Promise<Result<Overview>> {
  const reply = await send(getAccount());
  if (!reply.ok) return reply;
  const receivedAt = services.now();
  const applied = await store.update((transaction) => {
    noteServerTime(transaction, reply.value.serverTime, receivedAt);
    confirmSettings(transaction, reply.value, readRow);
  });
  return applied.ok ? reply : applied;
}

async function sendVersion({ store, readRow, send }: AccountContext, row: SyncedRow): Promise<Result> {
  const reply = await send(putSettings(row));
  if (!reply.ok) {
    const isRefused = reply.code === 'invalid';
    return isRefused ? store.update((transaction) => setAside(transaction, asSettings(row), reply.message)) : reply;
  }
  if (!reply.value.accepted.includes(row.changeId)) {
    return failure('unanswered', 'The server did not confirm your settings. They will be sent again.');
  }
  return store.update((transaction) => {
    dequeue(transaction, asSettings(row));
    confirmSettings(transaction, reply.value, readRow);
  });
}

export async function sendSettings(context: AccountContext): Promise<Result> {
  const row = context.store.contents.pending.get(rowKey('settings', context.userId))?.versions[0];
  if (!row) return success();
  const result = await sendVersion(context, row);
  return result.ok ? sendSettings(context) : result;
}
