import { success, type Failure, type Result } from '../core/result';
import type { Account, DeletedItem } from './account';
import type { AccountContext } from './account-context';
import type { Connection } from './auth/connection';
import { openDrafts, type DraftStore } from './drafts';
import { createFileReader } from './files/file-reader';
import { createKeptFiles } from './files/kept-files';
import { createUploader } from './files/uploader';
import { adoptRows, erase, saveEdits, type Editing } from './records/edits';
import { recordSchemas, shownVersion, type RecordStore } from './records/record-store';
import { createRecordView } from './records/record-view';
import { repairStore } from './records/repair-store';
import { createRowReader } from './records/row-reader';
import { settle } from './records/settle';
import { rowKey } from './records/synced-row';
import { refreshStamps } from './records/validation-stamp';
import type { AccountStorage, DataServices } from './services/data-services';
import { JournalStore } from './store/journal-store';
import { attemptStorage } from './store/storage-failure';
import { createSyncEngine } from './sync/sync-engine';
import { createSyncStatus } from './sync/sync-status';

export interface OpenAccount {
  account: Account;
  /** Sends the rows and files that can be sent now. */
  flush(): Promise<void>;
  close(): Promise<void>;
  /** Takes the records, drafts and files of a closed account off the device. */
  destroy(): Promise<Result>;
}

interface LocalData {
  storage: AccountStorage;
  store: RecordStore;
  drafts: DraftStore;
  /** `store` had a missing or corrupt journal entry when it was opened. */
  wasDamaged: boolean;
}

function startAccount(services: DataServices, connection: Connection, localData: LocalData): OpenAccount {
  const { storage, store, drafts, wasDamaged } = localData;
  const { userId, send } = connection;
  const readRow = createRowReader();
  const context: AccountContext = { services, userId, store, readRow, send };
  const records = createRecordView(store, readRow);
  const engine = createSyncEngine(context, connection.noteEmail);
  const uploader = createUploader(context, storage.files, engine);
  const keptFiles = createKeptFiles(context, storage.files);
  const status = createSyncStatus(store, engine, uploader, wasDamaged);

  async function commitEdit(plan: (editing: Editing) => Failure | void): Promise<Result> {
    const result = await store.update((transaction) => plan({ transaction, services, readRow }));
    if (result.ok) engine.push();
    return result;
  }

  async function deleteForever(item: DeletedItem): Promise<Result> {
    const erasedIds = new Set([item.row.id]);
    for (const { propertyId, row } of store.contents.confirmed.values()) {
      if (propertyId === item.row.id) erasedIds.add(row.id);
    }
    const result = await commitEdit((editing) => erase(editing, item));
    if (result.ok) await drafts.eraseForRows(erasedIds);
    return result;
  }

  async function sync(): Promise<Result> {
    const result = await engine.sync();
    void uploader.run();
    return result;
  }

  const account: Account = {
    userId,
    records,
    status,
    drafts,
    files: {
      ...createFileReader(context, storage.files, keptFiles),
      keep: keptFiles.keep,
      discard: keptFiles.discard,
      retryUpload: uploader.retry,
    },
    save: (edits) => commitEdit((editing) => saveEdits(editing, edits)),
    adopt: (rows) => commitEdit((editing) => adoptRows(editing, rows)),
    settle: (item, choice) => commitEdit((editing) => settle(editing, item, choice)),
    deleteForever,
    versionOf: (table, id) => shownVersion(store.contents, rowKey(table, id))?.row ?? null,
    sync,
    unsentWork: () => ({
      changeCount: store.contents.pending.size + store.contents.refused.size,
      fileCount: status.getState().unsentFileCount,
      draftCount: drafts.count(),
    }),
  };

  const removeWakeListener = services.onWake(() => {
    void connection.recheckRefusal();
    void sync();
  });
  // A repaired store lacks rows until the next sync, so their files would look orphaned.
  if (!wasDamaged) void keptFiles.sweep(drafts.mentions);
  void refreshStamps(store, readRow);
  void connection.recheckRefusal();
  void engine.sync();

  return {
    account,
    async flush() {
      await Promise.all([store.catchUp(), drafts.catchUp()]);
      await engine.sync();
      await uploader.run();
    },
    async close() {
      removeWakeListener();
      connection.close();
      await Promise.all([uploader.stop(), engine.stop(), keptFiles.stop()]);
      await Promise.all([store.close(), drafts.close()]);
    },
    destroy: () => attemptStorage(() => storage.destroy()),
  };
}

export async function openAccount(services: DataServices, connection: Connection): Promise<Result<OpenAccount>> {
  const storage = await attemptStorage(() => services.openAccountStorage(connection.userId));
  if (!storage.ok) return storage;
  const store = await JournalStore.open(storage.value.records, recordSchemas);
  if (!store.ok) return store;
  const wasDamaged = store.value.damaged;
  const repaired = wasDamaged ? await repairStore(store.value, storage.value.files, services.now()) : success();
  const drafts = repaired.ok ? await openDrafts(storage.value.drafts) : repaired;
  if (!drafts.ok) {
    await store.value.close();
    return drafts;
  }
  const localData = { storage: storage.value, store: store.value, drafts: drafts.value, wasDamaged };
  return success(startAccount(services, connection, localData));
}
