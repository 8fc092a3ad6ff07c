import { listServerFiles } from '../support/account-backup';
import { aHome, aLargeHome, aProperty, settingsRow } from '../support/records';
import { waitForState, valueOf, type Device } from '../support/running-device';
import { sharedStack } from '../support/stack';
import {
  addExpense,
  createPhoto,
  editRoof,
  setUpAccount,
  launchDevice,
  createExpenseEdit,
  getRoof,
  syncDevices,
  getTitles,
} from './fixtures';
import { GET_ROWS, delayReply, interceptRequests, PUT_ROWS, rewriteReply } from './network-faults';

test('an edit takes one request', async () => {
  const { phone } = await setUpAccount();
  const requests = interceptRequests(phone, /./);
  await addExpense(phone, 'Deck');
  await waitForState(phone.account.status, ({ phase }) => phase === 'synced');
  expect(requests.map(({ method }) => method)).toEqual(['PUT']);
});

test('an acknowledgment does not change the state that screens read', async () => {
  const { phone } = await setUpAccount();
  await addExpense(phone, 'Deck');
  const stateAfterSave = phone.records();
  await waitForState(phone.account.status, ({ phase }) => phase === 'synced');
  expect(phone.records()).toBe(stateAfterSave);
});

test.each([
  ['launch', (device: Device) => device.restart()],
  ['returning to the foreground', (device: Device) => device.services.setInView(true)],
  ['reconnecting', (device: Device) => device.services.setOnline(true)],
  ['the polling timer', (device: Device) => device.services.skipAhead(15_000)],
])('sync runs on %s', async (_, triggerSync) => {
  const { phone, laptop } = await setUpAccount();
  await addExpense(laptop, 'Deck');
  await laptop.sync();
  await triggerSync(phone);
  await waitForState(phone.account.records, () => getTitles(phone).length > 1);
  expect(getTitles(phone)).toEqual(['Deck', 'New roof']);
});

test('polling stops while the app is in the background', async () => {
  const { phone } = await setUpAccount();
  const requests = interceptRequests(phone, /./);
  phone.services.setInView(false);
  phone.services.skipAhead(60_000);
  await new Promise(setImmediate);
  expect(requests).toEqual([]);
  expect(phone.services.timerDelaysMs()).toEqual([]);
});

test('a new device does not know that it has no homes until it has fetched them', async () => {
  const { user } = await setUpAccount();
  const tablet = await launchDevice();
  const reply = delayReply(tablet, GET_ROWS);
  valueOf(await tablet.session.signIn(user.email, user.password));
  await reply.serverResponded;
  expect(tablet.records().known).toBe(false);
  reply.release();
  expect((await waitForState(tablet.account.records, ({ known }) => known)).properties.size).toBe(1);
});

test('edits are timestamped with the server’s clock offset, also after a restart', async () => {
  const { phone } = await setUpAccount();
  const serverMs = Date.now();
  phone.services.setClock('2099-01-01');
  await phone.sync();
  phone.services.setOnline(false);
  await phone.restart();
  await editRoof(phone, { title: 'Slate roof' });
  expect(Math.abs(Date.parse(getRoof(phone).updatedAt) - serverMs)).toBeLessThan(3_600_000);
});

test('a change that the reply does not name stays in the queue', async () => {
  const { phone } = await setUpAccount();
  interceptRequests(
    phone,
    PUT_ROWS,
    rewriteReply((reply) => (reply.accepted = [crypto.randomUUID()])),
  );
  await addExpense(phone, 'Deck');
  expect(await phone.account.sync()).toMatchObject({ ok: false });
  expect(phone.status()).toMatchObject({ phase: 'failing', pendingChangeCount: 1 });
});

test('a queue past the server’s limits on changes and on bytes goes in several batches', async () => {
  const { phone, laptop, propertyId } = await setUpAccount();
  const large = aLargeHome(2_100);
  const largeEdits = Array.from({ length: 1_400 }, () =>
    createExpenseEdit(phone, 'Wordy', { notes: '屋'.repeat(2_000) }),
  );
  await phone.save(...largeEdits);
  await phone.saveHome(large);
  await syncDevices(phone, laptop);
  expect(laptop.home(propertyId).expenses.length).toBe(1_401);
  expect(laptop.home(large.property.id).expenses.length).toBe(2_100);
});

test('an error on one property does not block another', async () => {
  const { phone, laptop, propertyId } = await setUpAccount();
  const respondWithError = () => Response.json({ code: 'internal', message: 'Something broke.' }, { status: 500 });
  interceptRequests(phone, new RegExp(propertyId), respondWithError);
  await addExpense(phone, 'Deck');
  await phone.saveHome(aHome({ property: aProperty({ nickname: 'Cabin' }) }));
  await phone.account.sync();
  expect(phone.status()).toMatchObject({ phase: 'failing', problem: 'Something broke.', pendingChangeCount: 1 });
  await laptop.sync();
  expect(laptop.records().properties.size).toBe(2);
});

test('a tab’s late reply does not undo what another tab has fetched since', async () => {
  const { phone, laptop } = await setUpAccount();
  await editRoof(phone, { title: 'Older' });
  await phone.sync();
  const reply = delayReply(laptop, GET_ROWS);
  const pulling = laptop.sync();
  await reply.serverResponded;
  await editRoof(phone, { title: 'Newer' });
  await syncDevices(phone, await launchDevice(laptop.services.disk));
  reply.release();
  await pulling;
  expect(getTitles(laptop)).toEqual(['Newer']);
});

test('the latest settings win on every device', async () => {
  const { user, phone, laptop } = await setUpAccount();
  phone.services.setOnline(false);
  await phone.save({ table: 'settings', row: settingsRow({ id: user.userId, defaultFilingStatus: 'single' }) });
  laptop.services.setClock(Date.now() + 1_000);
  await laptop.save({ table: 'settings', row: settingsRow({ id: user.userId, defaultFilingStatus: 'married_joint' }) });
  phone.services.setNetwork();
  await syncDevices(laptop, phone, laptop);
  for (const device of [phone, laptop]) expect(device.records().settings?.defaultFilingStatus).toBe('married_joint');
});

test('rows in a newer format are counted, kept and left untouched', async () => {
  const { phone, laptop } = await setUpAccount();
  const opened = getRoof(phone);
  await editRoof(laptop, { title: 'Solar roof' });
  await laptop.saveHome(aHome({ property: aProperty({ nickname: 'Cabin' }) }));
  await laptop.sync();
  const rewriteToNewerFormat = rewriteReply(({ rows }) => {
    for (const row of Object.values(rows).flat()) Object.assign(row as object, { format: 2, kilowatts: 9 });
    if (rows.expenses?.length) rows.warranties = rows.expenses;
  });
  interceptRequests(phone, GET_ROWS, rewriteToNewerFormat);
  await phone.sync();
  await phone.restart();

  expect(phone.home()).toMatchObject({ expenses: [], unreadableCount: 2 });
  expect(phone.records().unreadablePropertyCount).toBe(1);
  expect(await phone.account.save([{ table: 'expenses', row: opened }])).toMatchObject({ ok: false, code: 'newer' });
  expect(phone.account.versionOf('expenses', opened.id)).toMatchObject({ kilowatts: 9 });
});

describe.each(['corrupt', 'missing'])('a %s journal entry', (fault) => {
  /** Launches a copy of `device` in which the entries that contain `searchText` have the fault. */
  function launchDamagedCopy(device: Device, searchText: string) {
    const disk = device.services.disk.copy();
    const journalName = `${device.account.userId}/records`;
    const entries = disk.journals.get(journalName)!.flatMap((entry) => {
      if (!entry.text.includes(searchText)) return [entry];
      return fault === 'missing' ? [] : [{ ...entry, text: entry.text.slice(0, -9) }];
    });
    disk.journals.set(journalName, entries);
    return launchDevice(disk);
  }

  async function launchWithoutRoofEntry() {
    const { phone, laptop } = await setUpAccount();
    await addExpense(phone, 'Deck');
    await syncDevices(phone, laptop);
    return launchDamagedCopy(laptop, 'New roof');
  }

  test('is repaired by downloading the records again', async () => {
    const device = await launchWithoutRoofEntry();
    await device.sync();
    expect(getTitles(device)).toEqual(['Deck', 'New roof']);
  });

  test('is reported for one launch', async () => {
    const device = await launchWithoutRoofEntry();
    expect(device.status().storageWasDamaged).toBe(true);
    await device.restart();
    expect(device.status().storageWasDamaged).toBe(false);
  });

  test('that indexed an unsent file does not prevent its upload', async () => {
    const { user, phone } = await setUpAccount();
    phone.services.setOnline(false);
    const { id } = await phone.attach(createPhoto());
    const device = await launchDamagedCopy(phone, 'keptAtMs');
    await device.syncFiles();
    expect(await listServerFiles(sharedStack(), user.userId)).toEqual([id]);
  });
});
