import type { StoreApi } from 'zustand/vanilla';

import type { DocumentRow, UploadState } from '../core/records/document';
import type { PropertyRecords } from '../core/records/property-records';
import type { Property } from '../core/records/property';
import type { Settings } from '../core/records/settings';
import type { Edit, Table, TableRow } from '../core/records/tables';
import type { Result } from '../core/result';
import type { SyncedRow } from './records/synced-row';
import type { FileAddress } from './services/data-services';

export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type DeletedItem = TableRow<'properties' | 'expenses'>;

export type AttentionItem =
  | { kind: 'refused'; id: string; change: TableRow; message: string }
  | { kind: 'conflict'; id: string; current: TableRow; other: TableRow }
  | { kind: 'work_under_deleted_property'; id: string; property: Property; changeCount: number };

export type SettleChoice = 'current' | 'other' | 'retry' | 'discard';

/** Confirmed rows with pending changes on top. What an edit does not touch keeps its identity. */
export interface AccountRecords {
  /** False on a new device until the server has said which properties exist. */
  known: boolean;
  settings: Settings | null;
  /** Properties that are not deleted, by id. */
  properties: ReadonlyMap<string, PropertyRecords>;
  /** Properties that only a newer version of the app can read. */
  unreadablePropertyCount: number;
  recentlyDeleted: readonly DeletedItem[];
  needsAttention: readonly AttentionItem[];
}

export interface SyncStatus {
  phase: 'synced' | 'syncing' | 'offline' | 'failing';
  /** Why the last try failed, in the server's words. */
  problem: string | null;
  pendingChangeCount: number;
  /** Files that this device has yet to upload, failed ones included. */
  unsentFileCount: number;
  /** The device's storage was found damaged at launch. Its records are fetched again, but unsent work may be gone. */
  storageWasDamaged: boolean;
  /** By document id. A document that is not listed is uploaded. One that another device has yet to upload is pending. */
  uploads: ReadonlyMap<string, Exclude<UploadState, 'uploaded'>>;
}

export type KeptFile = Pick<DocumentRow, 'id' | 'mime' | 'sizeBytes' | 'sha256'>;

export interface AccountFiles {
  /** Checks the bytes and stores them under a new or given document id. They upload once a row with that id is saved. */
  keep(bytes: Uint8Array, documentId?: string): Promise<Result<KeptFile>>;
  /** Drops kept bytes whose row was never saved. */
  discard(documentId: string): Promise<void>;
  /** From the device, or else fetched and kept for offline use. */
  read(file: KeptFile): Promise<Result<Uint8Array>>;
  /** As `read`, but an address that an image or PDF view can load. Release it when the view goes. */
  locate(file: KeptFile): Promise<Result<FileAddress>>;
  retryUpload(documentId: string): Promise<void>;
}

/** A form's unsaved contents, as JSON, which outlive the app being killed. */
export interface Drafts {
  read(key: string): unknown;
  write(key: string, draft: unknown): Promise<Result>;
  remove(key: string): Promise<void>;
}

export interface UnsentWork {
  changeCount: number;
  fileCount: number;
  draftCount: number;
}

/** One signed-in user's data on this device. */
export interface Account {
  userId: string;
  records: Watchable<AccountRecords>;
  status: Watchable<SyncStatus>;
  files: AccountFiles;
  drafts: Drafts;
  /** One durable write, all or nothing. Sync follows by itself. */
  save(edits: readonly Edit[]): Promise<Result>;
  /** As `save`, for rows from an archive. They keep their stamps, and one no later than the device's own is skipped. */
  adopt(rows: readonly TableRow[]): Promise<Result>;
  /** The version that this device holds of a row, even a deleted or erased one. */
  versionOf(table: Table, id: string): SyncedRow | null;
  deleteForever(item: DeletedItem): Promise<Result>;
  /** Keeps the current or the other version of a conflict, retries or discards a refused change, or dismisses a notice. */
  settle(item: AttentionItem, choice: SettleChoice): Promise<Result>;
  /** Sends and fetches rows now, whatever the back-off. */
  sync(): Promise<Result>;
  unsentWork(): UnsentWork;
}
