import { createHash } from 'node:crypto';

import * as Crypto from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { createMMKV, type Configuration, type MMKV } from 'react-native-mmkv';

import { createDataServices } from '../../src/platform/data-services';

const mockStores = new Map<string, MMKV>();
const mockKeychain = new Map<string, string>();

jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest the library gives an in-memory instance. These keep theirs from one launch to the next.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn((configuration: Configuration) => {
    const { id } = configuration;
    if (!mockStores.has(id)) mockStores.set(id, jest.requireActual('react-native-mmkv').createMMKV(configuration));
    return mockStores.get(id);
  }),
  deleteMMKV: (id: string) => mockStores.delete(id),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (name: string) => mockKeychain.get(name) ?? null),
  setItemAsync: jest.fn(async (name: string, value: string) => mockKeychain.set(name, value)),
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomBytesAsync: jest.fn(async (count: number) => randomBytes(count)),
    randomUUID,
  };
});
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const services = createDataServices('https://tracker.example.com');
const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0, 0x80);
const KEEP = { dropEarlier: false };
const entry = (position: number) => ({ position, text: `entry ${position}` });
const newStorage = () => services.openAccountStorage(services.newId());

afterEach(() => {
  mockStores.clear();
  mockKeychain.clear();
  jest.clearAllMocks();
});

describe('journals', () => {
  test('entries come back in numeric order after a launch, and a snapshot drops those before it', async () => {
    const first = await services.openAccountStorage('ann');
    for (let position = 1; position <= 11; position += 1) await first.records.append(entry(position), KEEP);
    const { records, drafts } = await services.openAccountStorage('ann');
    expect(await records.readAfter(8)).toEqual([entry(9), entry(10), entry(11)]);
    expect(await records.append(entry(11), KEEP)).toBe(false);
    expect(await drafts.readAfter(0)).toEqual([]);

    await records.append(entry(12), { dropEarlier: true });
    expect(await records.readAfter(0)).toEqual([entry(12)]);
  });

  test('a snapshot that does not fit leaves the earlier entries', async () => {
    const { records } = await services.openAccountStorage('ann');
    await records.append(entry(1), KEEP);
    mockStores.get('records-ann')!.set = () => {
      throw new Error('Failed to set value for key "2"!');
    };
    await expect(records.append(entry(2), { dropEarlier: true })).rejects.toThrow('Failed to set');
    expect(await records.readAfter(0)).toEqual([entry(1)]);
  });

  test('only the session is encrypted, with a key that stays on this phone, and no store is discarded', async () => {
    await services.openSessionJournal();
    await services.openSessionJournal();
    await services.openAccountStorage('ann');
    const encryptionKey = mockKeychain.get('session-key');
    const recoveryStrategy = 'recover-on-error';
    const session = { id: 'session', encryptionKey, encryptionType: 'AES-256', recoveryStrategy };
    expect(jest.mocked(createMMKV).mock.calls.flat()).toEqual([
      session,
      session,
      { id: 'records-ann', recoveryStrategy },
      { id: 'drafts-ann', recoveryStrategy },
    ]);
    expect(encryptionKey).toMatch(/^[\w+/]{32}$/);
    expect(Crypto.getRandomBytesAsync).toHaveBeenCalledTimes(1);
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-key', encryptionKey, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('a lost key costs the session and no records', async () => {
    await (await services.openSessionJournal()).append(entry(1), KEEP);
    await (await services.openAccountStorage('ann')).records.append(entry(1), KEEP);
    mockKeychain.clear();
    expect(await (await services.openSessionJournal()).readAfter(0)).toEqual([]);
    expect(await (await services.openAccountStorage('ann')).records.readAfter(0)).toEqual([entry(1)]);
  });

  test('a key that Android’s keystore cannot decrypt is replaced', async () => {
    await (await services.openSessionJournal()).append(entry(1), KEEP);
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce({ code: 'ERR_DECRYPT' });
    expect(await (await services.openSessionJournal()).readAfter(0)).toEqual([]);
    expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(2);
  });

  test('the session survives a launch at which the iOS keychain is locked', async () => {
    await (await services.openSessionJournal()).append(entry(1), KEEP);
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce({ code: 'ERR_KEY_CHAIN' });
    await expect(services.openSessionJournal()).rejects.toEqual({ code: 'ERR_KEY_CHAIN' });
    expect(await (await services.openSessionJournal()).readAfter(0)).toEqual([entry(1)]);
  });
});

describe('files', () => {
  test('a file can be written twice, read and removed twice', async () => {
    const { files } = await newStorage();
    await files.write('receipt', Uint8Array.of(1, 2, 3, 4, 5, 6, 7));
    await files.write('receipt', BYTES);
    expect(await files.read('receipt')).toEqual(BYTES);
    await files.remove('receipt');
    await files.remove('receipt');
    expect([await files.read('receipt'), await files.locate('receipt', 'image/jpeg')]).toEqual([null, null]);
  });

  test('a file is found after the cache is emptied and the app’s folder moves', async () => {
    await (await services.openAccountStorage('ann')).files.write('receipt', BYTES);
    const moved = new Directory(Paths.document, 'after-update');
    moved.create();
    new Directory(Paths.document, 'users').moveSync(moved);
    Paths.cache.list().forEach((cached) => cached.delete());
    const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

    const { files } = await services.openAccountStorage('ann');
    documents.mockRestore();
    expect(await files.read('receipt')).toEqual(BYTES);
    expect((await files.locate('receipt', 'image/jpeg'))?.uri).toMatch(/^file:.*after-update\/users\/ann\/receipt$/);
  });

  test('a write that stops short fails, and leaves nothing behind', async () => {
    const { files } = await services.openAccountStorage('bob');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      write.call(this, BYTES.slice(0, 2));
    });
    await expect(files.write('receipt', BYTES)).rejects.toThrow('only in part');
    expect(new Directory(Paths.document, 'users', 'bob').list()).toEqual([]);
  });
});

test('destroying one account’s storage leaves another’s', async () => {
  const userIds = [services.newId(), services.newId()];
  for (const userId of userIds) {
    const { records, drafts, files } = await services.openAccountStorage(userId);
    await Promise.all([records.append(entry(1), KEEP), drafts.append(entry(1), KEEP), files.write('receipt', BYTES)]);
  }
  await (await services.openAccountStorage(userIds[0]!)).destroy();

  const left = userIds.map(async (userId) => {
    const { records, drafts, files } = await services.openAccountStorage(userId);
    return Promise.all([records.readAfter(0), drafts.readAfter(0), files.read('receipt')]);
  });
  expect(await Promise.all(left)).toEqual([
    [[], [], null],
    [[entry(1)], [entry(1)], BYTES],
  ]);
});

test('the app wakes on a network change and on coming to the foreground, until told to stop', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  const onNetwork = jest.mocked(Network.addNetworkStateListener).mockReturnValue({ remove });
  const onAppState = jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const stop = services.onWake(listener);
  onAppState.mock.calls[0]![1]('background');
  expect(listener).not.toHaveBeenCalled();
  onAppState.mock.calls[0]![1]('active');
  onNetwork.mock.calls[0]![0]({ isConnected: true });
  expect(listener).toHaveBeenCalledTimes(2);
  stop();
  expect(remove).toHaveBeenCalledTimes(2);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('with AppState %s, isInView is %s', (currentState, expected) => {
  AppState.currentState = currentState;
  expect(services.isInView()).toBe(expected);
});

test('the hash is SHA-256', async () => {
  expect(Buffer.from(await services.sha256(BYTES))).toEqual(createHash('sha256').update(BYTES).digest());
});
