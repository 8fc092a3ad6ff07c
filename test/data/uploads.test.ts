import { listServerFiles } from '../support/account-backup';
import { waitForState, valueOf, type Device } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { createPhoto, setUpAccount, launchDevice, syncDevices } from './fixtures';
import { DOWNLOAD, dropRequest, serveCaptivePortal, interceptRequests, createDeferred, UPLOAD } from './network-faults';

const respondStorageFull = () =>
  Response.json({ code: 'storage_full', message: 'The server is full.' }, { status: 507 });

async function advanceRetries(device: Device, count: number) {
  device.services.setInView(false);
  for (let retry = 0; retry < count; retry += 1) {
    await new Promise(setImmediate);
    device.services.skipAhead(300_000);
  }
  await new Promise(setImmediate);
}

async function setUpFailedUpload() {
  const { user, phone } = await setUpAccount();
  const attempts = interceptRequests(phone, UPLOAD, respondStorageFull);
  const { id } = await phone.attach(createPhoto());
  await waitForState(phone.account.status, ({ problem }) => problem === 'The server is full.');
  await advanceRetries(phone, 6);
  return { user, phone, id, attempts };
}

test('an upload is marked failed after five attempts', async () => {
  const { phone, id, attempts } = await setUpFailedUpload();
  expect(attempts).toHaveLength(5);
  expect(phone.status().uploads.get(id)).toBe('failed');
});

test('a failed upload counts as unsent after a restart', async () => {
  const { phone, id } = await setUpFailedUpload();
  await phone.restart();
  await phone.sync();
  expect(phone.status().uploads.get(id)).toBe('failed');
  expect(phone.account.unsentWork().fileCount).toBe(1);
});

test('retrying a failed upload sends its bytes', async () => {
  const { user, phone, id } = await setUpFailedUpload();
  phone.services.setNetwork();
  await phone.account.files.retryUpload(id);
  await waitForState(phone.account.status, ({ uploads }) => uploads.size === 0);
  expect(await listServerFiles(sharedStack(), user.userId)).toEqual([id]);
});

test.each([
  ['no connection', dropRequest],
  ['a captive portal', serveCaptivePortal],
  ['a proxy’s 502', () => new Response('Bad Gateway', { status: 502 })],
  ['a database outage', () => Response.json({ code: 'database_unavailable', message: 'Later.' }, { status: 503 })],
  ['a rate limit', () => Response.json({ code: 'too_many_attempts', message: 'Later.' }, { status: 429 })],
])('an upload that meets %s uses no attempt', async (_, network) => {
  const { phone } = await setUpAccount();
  const attempts = interceptRequests(phone, UPLOAD, network);
  const { id } = await phone.attach(createPhoto());
  await waitForState(phone.account.status, () => attempts.length > 0);
  await advanceRetries(phone, 7);
  expect(attempts).toHaveLength(8);
  expect(phone.status().uploads.get(id)).toBe('pending');
});

test('a file whose connection always breaks does not block the next', async () => {
  const { user, phone } = await setUpAccount();
  phone.services.setOnline(false);
  const [stuck, next] = [await phone.attach(createPhoto()), await phone.attach(createPhoto())];
  interceptRequests(phone, new RegExp(stuck.id), dropRequest);
  await syncDevices(phone, phone);
  await waitForState(phone.account.status, ({ uploads }) => !uploads.has(next.id));
  expect(await listServerFiles(sharedStack(), user.userId)).toEqual([next.id]);
});

test('an upload in flight when the app is killed is pending at launch, here and on other devices', async () => {
  const { phone, laptop } = await setUpAccount();
  interceptRequests(phone, UPLOAD, () => new Promise(() => {}));
  const { id } = await phone.attach(createPhoto());
  await waitForState(phone.account.status, ({ uploads }) => uploads.get(id) === 'uploading');
  await laptop.sync();
  expect(laptop.status()).toMatchObject({ phase: 'synced', unsentFileCount: 0, uploads: new Map([[id, 'pending']]) });

  const relaunched = await launchDevice(phone.services.disk.copy());
  expect(relaunched.status().uploads.get(id)).toBe('pending');
  await relaunched.syncFiles();
  await laptop.sync();
  expect(laptop.status().uploads.size).toBe(0);
});

test('another device fetches a file once, when first needed, and has it offline', async () => {
  const { phone, laptop } = await setUpAccount();
  const photo = createPhoto();
  const receipt = await phone.attach(photo);
  await phone.syncFiles();
  await laptop.sync();
  laptop.services.setOnline(false);
  expect(await laptop.account.files.read(receipt)).toMatchObject({ ok: false, code: 'offline' });

  const downloads = interceptRequests(laptop, DOWNLOAD);
  await Promise.all([laptop.account.files.locate(receipt), laptop.account.files.read(receipt)]);
  laptop.services.setOnline(false);
  await laptop.restart();
  expect(valueOf(await laptop.account.files.read(receipt))).toEqual(photo);
  expect(downloads).toHaveLength(1);
});

test('a corrupt local copy of a file is replaced by the server’s', async () => {
  const { user, phone } = await setUpAccount();
  const photo = createPhoto();
  const receipt = await phone.attach(photo);
  await phone.syncFiles();
  const localPath = `${user.userId}/${receipt.id}`;
  phone.services.disk.files.set(localPath, createPhoto());

  expect(valueOf(await phone.account.files.read(receipt))).toEqual(photo);
  expect(phone.services.disk.files.get(localPath)).toEqual(photo);
});

test('a deleted document stays deleted, though a later edit and its upload arrive', async () => {
  const { user, phone, laptop } = await setUpAccount();
  const [deleted, arrived] = [createDeferred(), createDeferred()];
  interceptRequests(phone, UPLOAD, ({ forward }) => deleted.promise.then(() => forward()).finally(arrived.resolve));
  await phone.attach(createPhoto());
  await syncDevices(phone, laptop);
  await laptop.save({ table: 'documents', row: { ...laptop.home().documents[0]!, deleted: true } });
  await laptop.sync();
  await phone.save({ table: 'documents', row: { ...phone.home().documents[0]!, name: 'Renamed' } });
  deleted.resolve();
  await arrived.promise;

  await syncDevices(phone, laptop);
  expect([phone.home().documents, laptop.home().documents, phone.records().needsAttention]).toEqual([[], [], []]);
  expect(await listServerFiles(sharedStack(), user.userId)).toEqual([]);
  expect(phone.services.disk.files.size).toBe(0);
  expect(phone.account.unsentWork().fileCount).toBe(0);
});

describe('a document that is replaced by a copy, as when it moves to another home', () => {
  /** Leaves the copy's row synced and its upload failing. */
  async function replaceWithCopy() {
    const account = await setUpAccount();
    const { phone } = account;
    const bytes = createPhoto();
    await phone.attach(bytes);
    await phone.syncFiles();
    const original = phone.home().documents[0]!;

    interceptRequests(phone, UPLOAD, dropRequest);
    const copy = await phone.attach(bytes);
    await phone.save({ table: 'documents', row: { ...original, deleted: true } });
    await phone.sync();
    return { ...account, original, copy };
  }

  test('stays on the server while the copy is not uploaded', async () => {
    const { user, original } = await replaceWithCopy();
    expect(await listServerFiles(sharedStack(), user.userId)).toEqual([original.id]);
  });

  test('is removed from the server once the copy is uploaded', async () => {
    const { user, phone, copy } = await replaceWithCopy();
    phone.services.setNetwork();
    await phone.syncFiles();
    expect(await listServerFiles(sharedStack(), user.userId)).toEqual([copy.id]);
  });
});
