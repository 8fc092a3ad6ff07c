import { backUpAccount, listServerFiles } from '../support/account-backup';
import { valueOf, type Device } from '../support/running-device';
import { sharedStack } from '../support/stack';
import {
  addExpense,
  createExpenseEdit,
  createPhoto,
  signInNewDevice,
  editRoof,
  setUpAccount,
  getRoof,
  syncDevices,
  getTitles,
} from './fixtures';
import { interceptRequests, PUT_ROWS, invalidateRow } from './network-faults';

async function setUpConflict() {
  const { phone, laptop, ...rest } = await setUpAccount();
  phone.services.setOnline(false);
  await editRoof(phone, { title: 'Tile roof' });
  laptop.services.setClock(Date.now() + 1_000);
  await editRoof(laptop, { title: 'Slate roof' });
  phone.services.setNetwork();
  await syncDevices(laptop, phone, laptop);
  return { phone, laptop, ...rest };
}

async function setUpRefusedEdit() {
  const { phone, laptop } = await setUpAccount();
  interceptRequests(phone, PUT_ROWS, invalidateRow('Slate roof'));
  await editRoof(phone, { title: 'Slate roof' });
  await phone.sync();
  phone.services.setNetwork();
  return { phone, laptop };
}

function deleteHome(device: Device) {
  return device.save({ table: 'properties', row: { ...device.home().property, deleted: true } });
}

async function emptyRecentlyDeleted(device: Device) {
  for (const item of device.records().recentlyDeleted) valueOf(await device.account.deleteForever(item));
}

test.each([
  ['current', 'Slate roof'],
  ['other', 'Tile roof'],
] as const)('keeping the %s version settles the conflict on both devices', async (choice, title) => {
  const { phone, laptop } = await setUpConflict();
  valueOf(await phone.account.settle(phone.records().needsAttention[0]!, choice));
  await syncDevices(phone, laptop);
  for (const device of [phone, laptop]) {
    expect(getTitles(device)).toEqual([title]);
    expect(device.records().needsAttention).toEqual([]);
  }
});

test('saving an editor that opened before another device’s change offers that change', async () => {
  const { phone, laptop } = await setUpAccount();
  const opened = getRoof(phone);
  await editRoof(laptop, { title: 'Slate roof' });
  await syncDevices(laptop, phone);
  await phone.save({ table: 'expenses', row: { ...opened, title: 'Tile roof' } });
  await phone.sync();
  expect(phone.records().needsAttention).toMatchObject([
    { current: { row: { title: 'Tile roof' } }, other: { row: { title: 'Slate roof' } } },
  ]);
});

test('a second new row with the same id raises a conflict and does not overwrite the first', async () => {
  const { phone } = await setUpAccount();
  const deck = createExpenseEdit(phone, 'Deck');
  await phone.save(deck);
  await phone.save(createExpenseEdit(phone, 'Fence', { id: deck.row.id }));
  await phone.sync();
  expect(phone.records().needsAttention).toMatchObject([
    { current: { row: { title: 'Fence' } }, other: { row: { title: 'Deck' } } },
  ]);
});

test('a refused edit survives a restart and counts as unsent', async () => {
  const { phone } = await setUpRefusedEdit();
  await phone.restart();
  expect(phone.records().needsAttention).toMatchObject([{ kind: 'refused', change: { row: { title: 'Slate roof' } } }]);
  expect(phone.account.unsentWork().changeCount).toBe(1);
});

test('retrying a refused edit syncs it', async () => {
  const { phone, laptop } = await setUpRefusedEdit();
  valueOf(await phone.account.settle(phone.records().needsAttention[0]!, 'retry'));
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Slate roof']);
  expect(phone.records().needsAttention).toEqual([]);
});

test('discarding a refused edit leaves the version that the server has', async () => {
  const { phone } = await setUpRefusedEdit();
  valueOf(await phone.account.settle(phone.records().needsAttention[0]!, 'discard'));
  expect(getTitles(phone)).toEqual(['New roof']);
  expect(phone.account.unsentWork().changeCount).toBe(0);
});

test('an expense deleted on one device can be restored on another', async () => {
  const { phone, laptop } = await setUpAccount();
  await editRoof(phone, { deleted: true });
  await syncDevices(phone, laptop);
  const [item] = laptop.records().recentlyDeleted.filter((deleted) => deleted.table === 'expenses');
  expect(getTitles(laptop)).toEqual([]);
  expect(item?.row.title).toBe('New roof');

  await laptop.save({ table: 'expenses', row: { ...item!.row, deleted: false } });
  await syncDevices(laptop, phone);
  expect(getTitles(phone)).toEqual(['New roof']);
  expect(phone.records().recentlyDeleted).toEqual([]);
});

test('an expense that was restored in the meantime cannot be deleted forever', async () => {
  const { phone } = await setUpAccount();
  await editRoof(phone, { deleted: true });
  const [item] = phone.records().recentlyDeleted.filter((deleted) => deleted.table === 'expenses');
  await phone.save({ table: 'expenses', row: { ...item!.row, deleted: false } });

  expect(await phone.account.deleteForever(item!)).toMatchObject({ ok: false, code: 'restored' });
});

test('work that arrives under a deleted property needs attention on both devices until it is restored', async () => {
  const { phone, laptop } = await setUpAccount();
  phone.services.setOnline(false);
  await addExpense(phone, 'Deck');
  await addExpense(laptop, 'Fence');
  await deleteHome(laptop);
  await laptop.sync();
  expect(laptop.records().needsAttention).toEqual([]);
  phone.services.setNetwork();
  await syncDevices(phone, laptop);
  const notice = { kind: 'work_under_deleted_property', changeCount: 1, property: { nickname: 'Maple Street' } };
  for (const device of [phone, laptop]) expect(device.records().needsAttention).toMatchObject([notice]);

  const [item] = phone.records().recentlyDeleted.filter((deleted) => deleted.table === 'properties');
  await phone.save({ table: 'properties', row: { ...item!.row, deleted: false } });
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Deck', 'Fence', 'New roof']);
  expect(laptop.records().needsAttention).toEqual([]);
});

test('deleting a property without having seen its latest work needs attention, until dismissed', async () => {
  const { phone, laptop } = await setUpAccount();
  await addExpense(phone, 'Deck');
  await phone.sync();
  await deleteHome(laptop);
  await syncDevices(laptop, phone);
  expect(phone.records().needsAttention).toEqual([]);
  expect(laptop.records().needsAttention).toMatchObject([{ kind: 'work_under_deleted_property', changeCount: 1 }]);

  valueOf(await laptop.account.settle(laptop.records().needsAttention[0]!, 'discard'));
  await laptop.sync();
  expect(laptop.records().needsAttention).toEqual([]);
});

test('deleting an expense forever blanks it and its conflict everywhere, and beats a later edit', async () => {
  const { phone, laptop, fetchServerRows } = await setUpConflict();
  laptop.services.setOnline(false);
  await editRoof(phone, { deleted: true });
  await emptyRecentlyDeleted(phone);
  laptop.services.setClock(Date.now() + 60_000);
  await editRoof(laptop, { title: 'Metal roof' });
  laptop.services.setNetwork();
  await syncDevices(phone, laptop, phone);

  const stored = [phone.services.disk.text(), laptop.services.disk.text(), JSON.stringify(await fetchServerRows())];
  expect(stored.join()).not.toContain(' roof');
  expect(laptop.records()).toMatchObject({ recentlyDeleted: [], needsAttention: [] });
});

test('a deleted property keeps its files until it is deleted forever, which outlives a restored server', async () => {
  const { user, phone, laptop } = await setUpAccount();
  const receipt = await phone.attach(createPhoto());
  await deleteHome(phone);
  await phone.syncFiles();
  await laptop.sync();
  expect(await listServerFiles(sharedStack(), user.userId)).toEqual([receipt.id]);
  const restore = await backUpAccount(sharedStack(), user.userId);

  await emptyRecentlyDeleted(laptop);
  await laptop.sync();
  await restore();
  await syncDevices(laptop, phone);
  await phone.restart();
  expect(await listServerFiles(sharedStack(), user.userId)).toEqual([]);
  for (const { services } of [phone, laptop, await signInNewDevice(user)]) {
    expect(services.disk.text()).not.toMatch(/Maple Street|New roof|Receipt/);
    expect(services.disk.files.size).toBe(0);
  }
});

test('a file attached offline is removed once its property has been deleted forever on another device', async () => {
  const { phone, laptop } = await setUpAccount();
  phone.services.setOnline(false);
  await phone.attach(createPhoto());
  await deleteHome(laptop);
  await emptyRecentlyDeleted(laptop);
  phone.services.setNetwork();
  await syncDevices(laptop, phone);
  await phone.close();
  expect(phone.services.disk.files.size).toBe(0);
});
