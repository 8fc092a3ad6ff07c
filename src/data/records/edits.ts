import { FORMAT_VERSION, type Version } from '../../core/records/fields';
import type { Edit, ErasedRow, TableRow } from '../../core/records/tables';
import { failure, type Failure } from '../../core/result';
import type { DataServices } from '../services/data-services';
import { withCleanText } from './clean-row';
import { enqueue } from './queue';
import { shownVersion, type RecordTransaction } from './record-store';
import type { RowReader } from './row-reader';
import { isFinal, isLater, placed, rowKey, saysTheSame, type PlacedRow } from './synced-row';

export interface Editing {
  transaction: RecordTransaction;
  services: Pick<DataServices, 'now' | 'newId'>;
  readRow: RowReader;
}

const ERASED = failure('erased', 'This was deleted forever, so it can no longer be changed.');
const NO_PROPERTY = failure('unknown_property', 'The home that this belongs to is no longer in your account.');
const NO_FILE = failure('no_file', 'An attached file is no longer on this device. Remove it and attach it again.');
const MOVED = failure('moved', 'A record can’t move to another home. Add it there as a new one.');

/** The server's time as best known, yet later than each version that the user may have seen. */
function stampAfter({ transaction, services }: Editing, ...seenAts: (string | undefined)[]): string {
  const correctedMs = services.now().getTime() + (transaction.times.get('clockOffsetMs') ?? 0);
  const afterSeenMs = seenAts.map((seenAt) => (seenAt ? Date.parse(seenAt) + 1 : 0)).filter(Number.isFinite);
  return new Date(Math.max(correctedMs, ...afterSeenMs)).toISOString();
}

function queueChecked(
  { transaction, readRow }: Editing,
  table: string,
  row: object,
  shown?: PlacedRow,
): Failure | void {
  const read = readRow(table, row);
  if (!read.ok) return read;
  const change = placed(read.value);
  if (shown && shown.propertyId !== change.propertyId) return MOVED;
  if (table !== 'properties' && change.propertyId !== null) {
    const property = shownVersion(transaction, rowKey('properties', change.propertyId));
    if (!property || property.row.erased) return NO_PROPERTY;
  }
  enqueue(transaction, change);
}

function saveEdit(editing: Editing, { table, row: opened }: Edit): Failure | void {
  const shown = shownVersion(editing.transaction, rowKey(table, opened.id));
  if (shown && isFinal(shown)) return table === 'documents' || opened.deleted ? undefined : ERASED;
  if (shown && !editing.readRow(table, shown.row).ok) {
    return failure('newer', 'A newer version of the app changed this. Update the app to edit it.');
  }
  if (table === 'documents' && !shown && !opened.changeId && !editing.transaction.files.has(opened.id)) return NO_FILE;
  const version: Version = {
    format: FORMAT_VERSION,
    changeId: editing.services.newId(),
    // Never `shown`: replacing a version that the editor did not open would discard it without a conflict.
    replaces: opened.changeId ?? null,
    updatedAt: stampAfter(editing, opened.updatedAt, shown?.row.updatedAt),
    deleted: opened.deleted ?? false,
  };
  const row = Object.assign(withCleanText(opened), version);
  // A second tap on Save repeats an edit that has already been made.
  const isRepeat = shown && opened.changeId !== shown.row.changeId && saysTheSame(row, shown.row);
  if (!isRepeat) return queueChecked(editing, table, row, shown);
}

function adoptRow(editing: Editing, { table, row }: TableRow): Failure | void {
  const shown = shownVersion(editing.transaction, rowKey(table, row.id));
  if (shown && (isFinal(shown) || !isLater(row, shown.row))) return;
  return queueChecked(editing, table, withCleanText(row), shown);
}

function eachParentFirst<Change extends { table: string }>(
  changes: readonly Change[],
  apply: (change: Change) => Failure | void,
): Failure | void {
  const properties = changes.filter(({ table }) => table === 'properties');
  for (const change of properties.concat(changes.filter(({ table }) => table !== 'properties'))) {
    const refusal = apply(change);
    if (refusal) return refusal;
  }
}

export function saveEdits(editing: Editing, edits: readonly Edit[]): Failure | void {
  return eachParentFirst(edits, (edit) => saveEdit(editing, edit));
}

export function adoptRows(editing: Editing, rows: readonly TableRow[]): Failure | void {
  return eachParentFirst(rows, (row) => adoptRow(editing, row));
}

export function erase(editing: Editing, { table, row: { id } }: TableRow): Failure | void {
  const shown = shownVersion(editing.transaction, rowKey(table, id));
  if (!shown || shown.row.erased) return;
  if (!shown.row.deleted) return failure('restored', 'This has been restored, so it was not deleted forever.');
  const row: ErasedRow = {
    id,
    format: FORMAT_VERSION,
    changeId: editing.services.newId(),
    replaces: shown.row.changeId,
    updatedAt: stampAfter(editing, shown.row.updatedAt),
    deleted: true,
    erased: true,
  };
  enqueue(editing.transaction, { ...shown, row });
}
