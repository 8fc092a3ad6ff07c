import type { Pull } from '../api/replies';
import { dequeue, sendAgain, setAside } from '../records/queue';
import { shownVersion, type RecordTransaction } from '../records/record-store';
import { clearAfterFinal } from '../records/removal';
import type { RowReader } from '../records/row-reader';
import { isFinal, rowKey, type PlacedRow } from '../records/synced-row';
import { stampIfValid } from '../records/validation-stamp';
import { noteLateWork } from './late-work';

export interface Exchange {
  propertyId: string;
  sent: readonly PlacedRow[];
  pull: Omit<Pull, 'serverTime'>;
}

/** Absence never deletes: a server that lacks a version was restored from a backup, and gets it again. */
function resendLostVersions(transaction: RecordTransaction, { propertyId, pull }: Exchange): void {
  const onServer = new Map<string, string>();
  for (const [table, rows] of Object.entries(pull.rows)) {
    for (const row of rows) onServer.set(rowKey(table, row.id), row.changeId);
  }
  for (const [key, held] of transaction.confirmed.where((place) => place.propertyId === propertyId)) {
    if (onServer.get(key) !== held.row.changeId) sendAgain(transaction, held);
  }
}

/** Gives the versions that are new to this device. */
function confirmRows(transaction: RecordTransaction, { propertyId, pull }: Exchange, readRow: RowReader): PlacedRow[] {
  const foreign: PlacedRow[] = [];
  for (const [table, rows] of Object.entries(pull.rows)) {
    for (const row of rows) {
      const key = rowKey(table, row.id);
      const isSame = (held?: PlacedRow['row']): boolean =>
        held?.changeId === row.changeId && held.deleted === row.deleted && held.erased === row.erased;
      if (isSame(transaction.confirmed.get(key)?.row)) continue;
      // The device's own copy keeps its identity, so an acknowledgment redraws nothing.
      const own = transaction.pending.get(key)?.versions.find(isSame);
      const confirmed = { table, propertyId, row: own ?? row };
      transaction.confirmed.set(key, stampIfValid(confirmed, readRow));
      if (!own) foreign.push(confirmed);
    }
  }
  return foreign;
}

function setAsideRefusedChanges(transaction: RecordTransaction, { sent, pull }: Exchange): void {
  const messagesByChangeId = new Map(pull.refused.map(({ changeId, message }) => [changeId, message]));
  for (const change of sent) {
    const message = messagesByChangeId.get(change.row.changeId);
    if (message !== undefined) setAside(transaction, change, message);
  }
}

function dequeueAcceptedChanges(transaction: RecordTransaction, { sent, pull }: Exchange): void {
  const acceptedChangeIds = new Set(pull.accepted);
  for (const change of sent) {
    if (acceptedChangeIds.has(change.row.changeId)) dequeue(transaction, change);
  }
}

function noteMissingFiles(transaction: RecordTransaction, { propertyId, pull }: Exchange): void {
  const missing = new Set(pull.missingFiles);
  for (const [id] of transaction.uploads.where((upload) => upload.propertyId === propertyId)) {
    const key = rowKey('documents', id);
    const isUnknownToServer = transaction.pending.has(key) && !transaction.confirmed.has(key);
    if (!missing.has(id) && !isUnknownToServer) transaction.uploads.delete(id);
  }
  for (const id of missing) {
    if (transaction.uploads.has(id) || shownVersion(transaction, rowKey('documents', id))?.row.deleted) continue;
    transaction.uploads.set(id, { propertyId, attempts: 0 });
  }
}

export function applyPull(transaction: RecordTransaction, exchange: Exchange, readRow: RowReader): void {
  const { propertyId, sent, pull } = exchange;
  const propertyKey = rowKey('properties', propertyId);
  const propertyBefore = shownVersion(transaction, propertyKey);

  if (pull.everything) resendLostVersions(transaction, exchange);
  const foreign = confirmRows(transaction, exchange, readRow);
  setAsideRefusedChanges(transaction, exchange);
  // Precedes the dequeue, since an erased property's files are found through its queued documents.
  // `propertyBefore` covers a reply that was in flight when this device erased the property.
  for (const version of foreign.concat(propertyBefore ?? [])) {
    if (isFinal(version)) clearAfterFinal(transaction, version);
  }
  dequeueAcceptedChanges(transaction, exchange);
  noteMissingFiles(transaction, exchange);
  noteLateWork(transaction, { propertyId, wasDeleted: propertyBefore?.row.deleted ?? false, sent, foreign });

  if (pull.cursor === null) transaction.cursors.delete(propertyId);
  else transaction.cursors.set(propertyId, pull.cursor);
}
