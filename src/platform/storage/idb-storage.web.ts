import { deleteDB } from 'idb';

import { UnusableDeviceError, type AccountStorage, type Journal } from '../../data/services/data-services';
import { cacheLazyScripts } from '../offline-cache.web';
import { openBrowserDatabase } from './idb-database.web';
import { createBrowserFolder } from './idb-folder.web';
import { createBrowserJournal } from './idb-journal.web';

export async function openSessionJournal(): Promise<Journal> {
  if (!isSecureContext) throw new UnusableDeviceError('This app needs a secure connection. Open its https:// address.');
  return createBrowserJournal(await openBrowserDatabase('session', ['session']), 'session');
}

export async function openAccountStorage(userId: string): Promise<AccountStorage> {
  // Asks the browser not to evict the records when space runs low. Firefox asks the user, so nothing waits for it.
  void navigator.storage.persist();
  void cacheLazyScripts();
  const database = await openBrowserDatabase(`account-${userId}`, ['records', 'drafts', 'files']);
  return {
    records: createBrowserJournal(database, 'records'),
    drafts: createBrowserJournal(database, 'drafts'),
    files: createBrowserFolder(database, 'files'),
    destroy: () => deleteDB(database.name),
  };
}
