import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharing } from '../../src/platform/sharing';

jest.mock('expo-sharing');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const sharedFiles = () => jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));

beforeEach(() => jest.clearAllMocks());

test('each piece goes straight to the disk, and the share sheet gets the file under its name', async () => {
  const outgoing = await createSharing().createFile('Maple Street.csv', 'text/csv');
  await outgoing.write(Uint8Array.from([1, 2]));
  expect(new Directory(Paths.cache, 'outgoing').size).toBe(2);
  await outgoing.write(Uint8Array.from([3]));
  await outgoing.share();

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Maple%20Street\.csv$/), {
    mimeType: 'text/csv',
    dialogTitle: 'Maple Street.csv',
  });
  expect([...sharedFiles()[0]!.bytesSync()]).toEqual([1, 2, 3]);
});

test('shared files stay for the receiving app, even two of one name, until the next launch', async () => {
  const sharing = createSharing();
  for (const byte of [1, 2]) {
    const outgoing = await sharing.createFile('Receipt.pdf', 'application/pdf');
    await outgoing.write(Uint8Array.from([byte]));
    await outgoing.share();
  }
  expect(sharedFiles().map((file) => [...file.bytesSync()])).toEqual([[1], [2]]);

  createSharing();
  expect(sharedFiles().map((file) => file.exists)).toEqual([false, false]);
});

test('a discarded file leaves nothing', async () => {
  const outgoing = await createSharing().createFile('Everything.zip', 'application/zip');
  await outgoing.write(Uint8Array.from([1]));
  await outgoing.discard();
  expect(new Directory(Paths.cache, 'outgoing').list()).toEqual([]);
});
