import { success, type Failure, type Result } from '../core/result';
import type { Account } from './account';
import type { AccountContext } from './account-context';
import type { Connection } from './auth/connection';
import { openDrafts, type DraftStore } from './drafts';
import { createFileReader } from './files/file-reader';
import { createKeptFiles } from './files/kept-files';
import { createUploader } from './files/uploader';
import { adoptRows, erase, saveEdits, type Editing } from './records/edits';
import { recordSchemas, shownVersion, type RecordStore } from './records/record-store';
import { createRecordView } from './records/record-view';
import { createRowReader } from './records/row-reader';
import { settle } from './records/settle';
import { rowKey } from './records/synced-row';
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

interface Parts {
  storage: AccountStorage;
  store: RecordStore;
  drafts: DraftStore;
}

function startAccount(services: DataServices, connection: Connection, { storage, store, drafts }: Parts): OpenAccount {
  const { userId, send } = connection;
  const context: AccountContext = { services, userId, store, send };
  const readRow = createRowReader();
  const records = createRecordView(store, readRow);
  const engine = createSyncEngine(context, connection.noteEmail);
  const uploader = createUploader(context, storage.files, engine);
  const keptFiles = createKeptFiles(context, storage.files);
  const status = createSyncStatus(store, engine, uploader);

  async function edit(plan: (editing: Editing) => Failure | void): Promise<Result> {
    const result = await store.update((transaction) => plan({ transaction, services, readRow }));
    if (result.ok) engine.push();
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
    save: (edits) => edit((editing) => saveEdits(editing, edits)),
    adopt: (rows) => edit((editing) => adoptRows(editing, rows)),
    settle: (item, choice) => edit((editing) => settle(editing, item, choice)),
    async deleteForever(item) {
      const result = await edit((editing) => erase(editing, item));
      if (result.ok) void store.compact();
      return result;
    },
    versionOf: (table, id) => shownVersion(store.contents, rowKey(table, id))?.row ?? null,
    sync,
    unsentWork: () => ({
      changeCount: store.contents.pending.size + store.contents.refused.size,
      fileCount: status.getState().unsentFileCount,
      draftCount: drafts.count(),
    }),
  };

  const stopWaking = services.onWake(() => void sync());
  // In a damaged store, a file may only seem to have no row.
  if (store.damaged) void store.compact();
  else void keptFiles.sweep(drafts.mentions);
  void engine.sync();

  return {
    account,
    async flush() {
      await Promise.all([store.catchUp(), drafts.catchUp()]);
      await engine.sync();
      await uploader.run();
    },
    async close() {
      stopWaking();
      connection.close();
      await Promise.all([uploader.stop(), engine.stop(), keptFiles.stop()]);
      await Promise.all([store.close(), drafts.close()]);
    },
    destroy: () => attemptStorage(() => storage.destroy()),
  };
}

/** Without its cursors the device is sent everything, which fills whatever a damaged entry held. */
function forgetCursors(store: RecordStore): Promise<Result> {
  return store.update(({ cursors }) => store.contents.cursors.forEach((_, propertyId) => cursors.delete(propertyId)));
}

export async function openAccount(services: DataServices, connection: Connection): Promise<Result<OpenAccount>> {
  const storage = await attemptStorage(() => services.openAccountStorage(connection.userId));
  if (!storage.ok) return storage;
  const store = await JournalStore.open(storage.value.records, recordSchemas);
  if (!store.ok) return store;
  const repaired = store.value.damaged ? await forgetCursors(store.value) : success();
  const drafts = repaired.ok ? await openDrafts(storage.value.drafts) : repaired;
  if (!drafts.ok) {
    await store.value.close();
    return drafts;
  }
  return success(
    startAccount(services, connection, { storage: storage.value, store: store.value, drafts: drafts.value }),
  );
}
