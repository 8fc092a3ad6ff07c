import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createMMKV, deleteMMKV, type Configuration, type MMKV } from 'react-native-mmkv';

import type { AccountStorage, Journal } from '../../data/services/data-services';
import { createMmkvJournal } from './mmkv-journal';
import { createPhoneFolder } from './phone-folder';

const SESSION_ID = 'session';
const SESSION_KEY_NAME = 'session-key';
/** In Base64 these make the 32 characters that MMKV takes as an AES-256 key. */
const KEY_BYTES = 24;

function openMmkv(configuration: Configuration): MMKV {
  // By default MMKV discards a whole store in which it finds damage.
  return createMMKV({ ...configuration, recoveryStrategy: 'recover-on-error' });
}

async function createSessionKey(): Promise<string> {
  // A backup carries the session to a new phone, but not its key.
  deleteMMKV(SESSION_ID);
  const key = btoa(String.fromCharCode(...(await getRandomBytesAsync(KEY_BYTES))));
  await setItemAsync(SESSION_KEY_NAME, key, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  return key;
}

/** Null if there is no key, or if Android's keystore can no longer decrypt it, which would otherwise block every launch. */
async function readSessionKey(): Promise<string | null> {
  try {
    return await getItemAsync(SESSION_KEY_NAME);
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_DECRYPT') return null;
    throw error;
  }
}

/** Only the session is encrypted, so that a lost key costs a sign-in and no records. */
export async function openSessionJournal(): Promise<Journal> {
  const encryptionKey = (await readSessionKey()) ?? (await createSessionKey());
  return createMmkvJournal(openMmkv({ id: SESSION_ID, encryptionKey, encryptionType: 'AES-256' }));
}

export async function openAccountStorage(userId: string): Promise<AccountStorage> {
  const records = openMmkv({ id: `records-${userId}` });
  const drafts = openMmkv({ id: `drafts-${userId}` });
  // Worked out at each launch, since iOS moves the app's folder when it updates the app.
  const directory = new Directory(Paths.document, 'users', userId);
  directory.create({ intermediates: true, idempotent: true });
  return {
    records: createMmkvJournal(records),
    drafts: createMmkvJournal(drafts),
    files: createPhoneFolder(directory),
    // Emptied and not deleted: deleteMMKV frees an instance that the library's own listeners go on using.
    async destroy() {
      records.clearAll();
      drafts.clearAll();
      directory.delete();
    },
  };
}
