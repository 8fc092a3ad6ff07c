import type { StoreApi } from 'zustand/vanilla';

import type { DocumentRow, UploadState } from '../core/records/document';
import type { PropertyRecords } from '../core/records/property-records';
import type { Property } from '../core/records/property';
import type { Settings } from '../core/records/settings';
import type { Edit, TableRow } from '../core/records/tables';
import type { Result } from '../core/result';

export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type DeletedItem = TableRow<'properties' | 'expenses'>;

export type AttentionItem =
  | { kind: 'refused'; id: string; change: TableRow; message: string }
  | { kind: 'conflict'; id: string; current: TableRow; other: TableRow }
  | { kind: 'work_under_deleted_property'; id: string; property: Property; changeCount: number };

/** Confirmed rows with pending changes on top. What an edit does not touch keeps its identity. */
export interface AccountRecords {
  /** False on a new device until the server has said which properties exist. */
  known: boolean;
  settings: Settings | null;
  /** Properties that are not deleted, by id. */
  properties: ReadonlyMap<string, PropertyRecords>;
  recentlyDeleted: readonly DeletedItem[];
  needsAttention: readonly AttentionItem[];
}

export interface SyncStatus {
  phase: 'synced' | 'syncing' | 'offline' | 'failing';
  /** Why the last try failed, in the server's words. */
  problem: string | null;
  pendingChangeCount: number;
  /** By document id. A document that is not listed is uploaded. */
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
  locate(file: KeptFile): Promise<Result<{ uri: string; release(): void }>>;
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
  deleteForever(item: DeletedItem): Promise<Result>;
  /** Keeps the current or the other version of a conflict, or retries or discards a refused change. */
  settle(item: AttentionItem, choice: 'current' | 'other' | 'retry' | 'discard'): Promise<Result>;
  /** Sends and fetches rows now, whatever the back-off. */
  sync(): Promise<Result>;
  unsentWork(): UnsentWork;
}
