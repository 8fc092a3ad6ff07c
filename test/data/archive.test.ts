import type { PropertyRecords } from '../../src/core/records/property-records';
import { aDocumentedHome, buildArchive, restoreOnDevice } from '../support/archives';
import { dollars } from '../support/records';
import { rowsOf, valueOf } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { signUp } from '../support/users';
import { signInNewDevice, syncDevices } from './fixtures';

function indexRowsById(home: PropertyRecords) {
  return new Map(rowsOf(home).map(({ row }) => [row.id, row]));
}

/** Restores `archive` into a new account, syncs it, and returns a second device of that account. */
async function restoreIntoNewAccount(archive: Uint8Array) {
  const user = await signUp(sharedStack());
  const restoringDevice = await signInNewDevice(user);
  valueOf(await restoreOnDevice(restoringDevice, archive));
  await restoringDevice.syncFiles();
  return signInNewDevice(user);
}

test('restored files reach the account’s other devices byte for byte', async () => {
  const { home, files } = await aDocumentedHome();
  const device = await restoreIntoNewAccount(await buildArchive([home], files));
  for (const row of home.documents) expect(valueOf(await device.account.files.read(row))).toEqual(files[row.id]);
});

test('one archive restores the same rows into two accounts on one server', async () => {
  const { home, files } = await aDocumentedHome();
  const archive = await buildArchive([home], files);
  const firstDevice = await restoreIntoNewAccount(archive);
  const secondDevice = await restoreIntoNewAccount(archive);
  expect(indexRowsById(firstDevice.home())).toEqual(indexRowsById(home));
  expect(indexRowsById(secondDevice.home())).toEqual(indexRowsById(home));
});

test('the server accepts restored rows that reference a deleted expense', async () => {
  const { home, files } = await aDocumentedHome();
  const homeWithoutExpenses = { ...home, expenses: [] };
  const device = await restoreIntoNewAccount(await buildArchive([homeWithoutExpenses], files));
  expect(indexRowsById(device.home())).toEqual(indexRowsById(homeWithoutExpenses));
});

test('a restore on an offline device keeps a later edit from another device, without a conflict', async () => {
  const { home, files } = await aDocumentedHome();
  const archive = await buildArchive([home], files);
  const user = await signUp(sharedStack());
  const [phone, laptop] = await Promise.all([signInNewDevice(user), signInNewDevice(user)]);
  laptop.services.setOnline(false);
  valueOf(await restoreOnDevice(phone, archive));
  await phone.syncFiles();
  await phone.save({ table: 'expenses', row: { ...home.expenses[0]!, amountCents: dollars(21_000) } });
  await phone.sync();
  const expectedRows = indexRowsById(phone.home());

  valueOf(await restoreOnDevice(laptop, archive));
  laptop.services.setOnline(true);
  await syncDevices(laptop, phone);

  for (const device of [phone, laptop]) {
    expect(indexRowsById(device.home())).toEqual(expectedRows);
    expect(device.records().needsAttention).toEqual([]);
  }
});
