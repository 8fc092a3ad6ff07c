import { existsSync } from 'node:fs';
import path from 'node:path';

import { request } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { listServerFiles } from '../support/account-backup';
import { fileFields } from '../support/records';
import { waitForState, valueOf } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { createPhoto, setUpAccount, launchDevice } from './fixtures';
import { DOWNLOAD, dropRequest, interceptRequests, createDeferred, UPLOAD } from './network-faults';

const TWENTY_MB = 20 * 1024 * 1024;

/** Streams `bytes` in two halves and awaits `onHalfway` between them. If it rejects, the request is aborted. */
function createSplitBody(bytes: Uint8Array, onHalfway: () => Promise<unknown>) {
  async function* streamHalves() {
    yield bytes.subarray(0, bytes.length / 2);
    await onHalfway();
    yield bytes.subarray(bytes.length / 2);
  }
  return { body: streamHalves(), duplex: 'half' } as unknown as RequestInit;
}

test('Attach a photo offline, empty the cache, move the app’s folder, reconnect', async () => {
  const { phone, laptop } = await setUpAccount();
  const photo = createPhoto();
  const cachedBytes = photo.slice();
  phone.services.setOnline(false);
  const receipt = await phone.attach(cachedBytes);
  expect(phone.status().uploads.get(receipt.id)).toBe('pending');
  cachedBytes.fill(0);

  const moved = await launchDevice(phone.services.disk.copy());
  await waitForState(moved.account.status, ({ phase }) => phase === 'synced');
  expect(moved.status().uploads.size).toBe(0);
  await laptop.sync();
  expect(valueOf(await laptop.account.files.read(laptop.home().documents[0]!))).toEqual(photo);
});

test.each([
  [
    'by a broken connection',
    (bytes: Uint8Array) => createSplitBody(bytes, () => Promise.reject(new Error('Connection reset'))),
  ],
  ['with no sign of it', (bytes: Uint8Array) => ({ body: bytes.slice(0, -1) })],
])('Cut an upload short %s', async (_, truncateBody) => {
  const { user, phone } = await setUpAccount();
  const photo = createPhoto(200_000);
  const attempted = createDeferred();
  interceptRequests(phone, UPLOAD, ({ forward }) => forward(truncateBody(photo)).finally(attempted.resolve));
  const { id } = await phone.attach(photo);
  await attempted.promise;
  await waitForState(phone.account.status, ({ uploads }) => uploads.get(id) === 'pending');
  expect((await request(user, `GET /documents/${id}`)).status).toBe(404);
  expect(await listServerFiles(sharedStack(), user.userId)).not.toContain(id);

  phone.services.setNetwork();
  await phone.syncFiles();
  expect(fileFields((await request(user, `GET /documents/${id}`)).body)).toEqual(fileFields(photo));
});

test.each([
  ['Cut a download short', (bytes: Uint8Array) => bytes.slice(0, -1)],
  ['Change a byte of a download', (bytes: Uint8Array) => bytes.map((byte, index) => (index === 99 ? byte ^ 1 : byte))],
])('%s', async (_, corruptBytes) => {
  const { phone, laptop } = await setUpAccount();
  const photo = createPhoto();
  const receipt = await phone.attach(photo);
  await phone.syncFiles();
  await laptop.sync();

  interceptRequests(laptop, DOWNLOAD, () => new Response(corruptBytes(photo)));
  expect(await laptop.account.files.locate(receipt)).toMatchObject({ ok: false, code: 'damaged' });
  expect(laptop.services.disk.files.size).toBe(0);

  laptop.services.setNetwork();
  expect(valueOf(await laptop.account.files.read(receipt))).toEqual(photo);
});

test('Upload exactly 20 MB', async () => {
  const { phone, laptop } = await setUpAccount();
  expect(await phone.account.files.keep(createPhoto(TWENTY_MB + 1))).toMatchObject({ ok: false, code: 'too_large' });

  const photo = createPhoto(TWENTY_MB);
  const receipt = await phone.attach(photo);
  await phone.syncFiles();
  await laptop.sync();
  expect(fileFields(valueOf(await laptop.account.files.read(receipt)))).toEqual(fileFields(photo));
});

test('Sign out with a receipt unsent', async () => {
  const { phone, laptop } = await setUpAccount();
  const photo = createPhoto();
  interceptRequests(phone, UPLOAD, dropRequest);
  const receipt = await phone.attach(photo);
  expect(valueOf(await phone.session.signOut())).toEqual({ changeCount: 0, fileCount: 1, draftCount: 0 });
  expect(phone.session.state.getState().phase).toBe('signed_in');

  phone.services.setNetwork();
  expect(valueOf(await phone.session.signOut())).toBeNull();
  expect(phone.services.disk.files.size).toBe(0);
  await laptop.sync();
  expect(valueOf(await laptop.account.files.read(receipt))).toEqual(photo);
});

test('Delete the account on one device while another uploads', async () => {
  const { user, phone, laptop } = await setUpAccount();
  const { databaseUrl, filesDir } = sharedStack();
  const photo = createPhoto(4_000_000);
  const uploaded = createDeferred();
  const deleteAccount = async () => valueOf(await laptop.session.deleteAccount());
  interceptRequests(phone, UPLOAD, ({ forward }) =>
    forward(createSplitBody(photo, deleteAccount)).finally(uploaded.resolve),
  );
  const { account } = phone;
  await phone.attach(photo);
  await uploaded.promise;
  await account.sync();

  for (const device of [phone, laptop]) {
    const state = await waitForState(device.session.state, ({ phase }) => phase !== 'signed_in');
    expect(state).toEqual({ phase: 'signed_out', reason: 'account_deleted' });
    expect(device.services.disk.files.size).toBe(0);
    expect(device.services.disk.text()).not.toMatch(/New roof|example\.com/);
  }
  expect(await query(databaseUrl, 'SELECT id FROM documents WHERE user_id = $1', [user.userId])).toEqual([]);
  expect(existsSync(path.join(filesDir, 'users', user.userId))).toBe(false);
});
