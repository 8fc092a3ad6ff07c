import { parseTypedMoney } from '../../src/core/money';
import { backUpAccount, endSessions } from '../support/account-backup';
import { aHome, anExpense, aProperty, settingsRow } from '../support/records';
import { waitForState, valueOf } from '../support/running-device';
import { sharedStack } from '../support/stack';
import {
  addExpense,
  createPhoto,
  signInNewDevice,
  editRoof,
  setUpAccount,
  launchDevice,
  createExpenseEdit,
  getRoof,
  syncDevices,
  getTitles,
} from './fixtures';
import {
  dropReply,
  expireAccessToken,
  GET_ROWS,
  delayReply,
  serveCaptivePortal,
  interceptRequests,
  PUT_ROWS,
  REFRESH,
  createDeferred,
  invalidateRow,
} from './network-faults';

const HOUR_MS = 3_600_000;

test.each([
  ['an hour slow', -HOUR_MS],
  ['ten years fast', 3_653 * 24 * HOUR_MS],
])('Edit with the clock %s; then correct the row on another device', async (_, clockSkewMs) => {
  const { phone, laptop } = await setUpAccount();
  phone.services.setClock(Date.now() + clockSkewMs);
  await editRoof(phone, { title: 'Typo' });
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Typo']);

  await editRoof(laptop, { title: 'Corrected' });
  await syncDevices(laptop, phone);
  for (const device of [phone, laptop]) expect(getTitles(device)).toEqual(['Corrected']);
  expect(phone.records().needsAttention).toEqual([]);
});

test('Add an expense in each of two browser tabs', async () => {
  const { phone, laptop } = await setUpAccount();
  const otherTab = await launchDevice(laptop.services.disk);
  [laptop, otherTab].forEach((tab) => tab.services.setOnline(false));
  await Promise.all([addExpense(laptop, 'Deck'), addExpense(otherTab, 'Fence')]);
  await otherTab.close();
  expect(getTitles(laptop)).toEqual(['Deck', 'Fence', 'New roof']);

  await laptop.restart();
  laptop.services.setOnline(true);
  await syncDevices(laptop, phone);
  expect(getTitles(phone)).toEqual(['Deck', 'Fence', 'New roof']);
});

test('Hold a PUT’s reply and edit the row again', async () => {
  const { phone, laptop } = await setUpAccount();
  const reply = delayReply(phone, PUT_ROWS);
  await editRoof(phone, { title: 'Older' });
  await reply.serverResponded;
  await editRoof(phone, { title: 'Newer' });
  const observedTitles = new Set(getTitles(phone));
  phone.account.records.subscribe(() => observedTitles.add(getRoof(phone).title));
  reply.release();

  await syncDevices(phone, laptop);
  expect([...observedTitles]).toEqual(['Newer']);
  expect(getTitles(laptop)).toEqual(['Newer']);
  expect(laptop.records().needsAttention).toEqual([]);
});

test('Hold a GET’s reply and edit', async () => {
  const { phone, laptop } = await setUpAccount();
  await editRoof(laptop, { title: 'Older' });
  await laptop.sync();
  const reply = delayReply(phone, GET_ROWS);
  const pulling = phone.sync();
  await reply.serverResponded;
  await editRoof(phone, { title: 'Newer' });
  const observedTitles = new Set(getTitles(phone));
  phone.account.records.subscribe(() => observedTitles.add(getRoof(phone).title));
  reply.release();
  await pulling;

  await syncDevices(phone, laptop);
  expect([...observedTitles]).toEqual(['Newer']);
  expect(getTitles(laptop)).toEqual(['Newer']);
});

test('Drop a PUT’s reply, then let the token expire', async () => {
  const { phone, fetchServerRows } = await setUpAccount();
  interceptRequests(phone, PUT_ROWS, dropReply);
  await addExpense(phone, 'Deck');
  expect(await waitForState(phone.account.status, ({ phase }) => phase === 'offline')).toMatchObject({
    pendingChangeCount: 1,
  });

  await expireAccessToken(phone);
  const refreshes = interceptRequests(phone, REFRESH);
  phone.services.skipAhead(HOUR_MS);
  await waitForState(phone.account.status, ({ phase }) => phase === 'synced');
  expect(refreshes).toHaveLength(1);
  expect((await fetchServerRows()).expenses).toHaveLength(2);
  expect(getTitles(phone)).toEqual(['Deck', 'New roof']);
  expect(phone.records().needsAttention).toEqual([]);
});

test('Tap Save twice', async () => {
  const { phone, laptop } = await setUpAccount();
  const added = createExpenseEdit(phone, 'Deck');
  const changed = { table: 'expenses', row: { ...getRoof(phone), title: 'Slate roof' } } as const;
  await Promise.all([phone.save(added), phone.save(added), phone.save(changed), phone.save(changed)]);

  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Deck', 'Slate roof']);
  expect(laptop.records().needsAttention).toEqual([]);
  expect(phone.status().pendingChangeCount).toBe(0);
});

test('A request that never answers', async () => {
  const { phone, fetchServerRows } = await setUpAccount();
  const sent = createDeferred();
  interceptRequests(phone, PUT_ROWS, () => new Promise(() => sent.resolve()));
  await addExpense(phone, 'Deck');
  await sent.promise;
  phone.services.skipAhead(30_000);
  expect(await waitForState(phone.account.status, ({ phase }) => phase === 'offline')).toMatchObject({
    pendingChangeCount: 1,
  });

  phone.services.setNetwork();
  phone.services.skipAhead(2_000);
  await waitForState(phone.account.status, ({ phase }) => phase === 'synced');
  expect((await fetchServerRows()).expenses).toHaveLength(2);
});

test.each([
  ['a page', serveCaptivePortal],
  ['JSON of its own', () => Response.json({ accepted: true })],
])('A hotel Wi-Fi page that answers 200 with %s', async (_, network) => {
  const { phone, laptop } = await setUpAccount();
  phone.services.setNetwork(network);
  await addExpense(phone, 'Deck');
  await phone.attach(createPhoto());
  expect(await phone.account.sync()).toMatchObject({ ok: false });
  expect(phone.account.unsentWork()).toEqual({ changeCount: 2, fileCount: 1, draftCount: 0 });

  phone.services.setNetwork();
  phone.services.skipAhead(HOUR_MS);
  await waitForState(phone.account.status, ({ phase }) => phase === 'synced');
  await laptop.sync();
  expect(getTitles(laptop)).toEqual(['Deck', 'New roof']);
});

test('Paste a NUL or half an emoji into notes', async () => {
  const { phone, laptop } = await setUpAccount();
  await editRoof(phone, { notes: 'Paid\u0000 in full \ud83c🏠' });
  await syncDevices(phone, laptop);
  expect(getRoof(laptop).notes).toBe('Paid in full 🏠');
});

test('Have the server refuse one row', async () => {
  const { phone, laptop } = await setUpAccount();
  interceptRequests(phone, PUT_ROWS, invalidateRow('Fence'));
  await phone.save(...['Deck', 'Fence', 'Gutters'].map((title) => createExpenseEdit(phone, title)));
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Deck', 'Gutters', 'New roof']);
  expect(phone.records().needsAttention).toMatchObject([{ kind: 'refused', change: { row: { title: 'Fence' } } }]);
});

test('Edit one expense on two offline devices', async () => {
  const { phone, laptop } = await setUpAccount();
  [phone, laptop].forEach((device) => device.services.setOnline(false));
  await editRoof(phone, { amountCents: 2_100_000 });
  laptop.services.setClock(Date.now() + 1_000);
  await editRoof(laptop, { amountCents: 2_200_000 });
  [phone, laptop].forEach((device) => device.services.setNetwork());
  await syncDevices(laptop, phone, laptop);

  for (const device of [phone, laptop]) {
    expect(device.home().expenses).toMatchObject([{ amountCents: 2_200_000 }]);
    expect(device.records().needsAttention).toMatchObject([
      { kind: 'conflict', current: { row: { amountCents: 2_200_000 } }, other: { row: { amountCents: 2_100_000 } } },
    ]);
  }
});

test('Restore the server from last week', async () => {
  const { user, phone, laptop, propertyId } = await setUpAccount();
  const restore = await backUpAccount(sharedStack(), user.userId);
  const photo = createPhoto();
  const cabin = aHome({ property: aProperty({ nickname: 'Cabin' }), expenses: [anExpense({ title: 'Well' })] });
  await editRoof(laptop, { title: 'Slate roof' });
  await addExpense(phone, 'Deck');
  const receipt = await phone.attach(photo);
  await phone.saveHome(cabin);
  await phone.save({ table: 'settings', row: settingsRow({ id: user.userId, defaultFilingStatus: 'married_joint' }) });
  await laptop.sync();
  await phone.syncFiles();
  await Promise.all([laptop.close(), phone.close()]);

  await restore();
  await endSessions(sharedStack(), user.userId);
  await phone.restart();
  await waitForState(phone.session.state, ({ phase }) => phase === 'refused');
  valueOf(await phone.session.signIn(user.email, user.password));
  await phone.syncFiles();

  for (const device of [phone, await signInNewDevice(user)]) {
    expect(getTitles(device, propertyId)).toEqual(['Deck', 'Slate roof']);
    expect(device.home(cabin.property.id).expenses).toMatchObject([{ title: 'Well' }]);
    expect(device.records()).toMatchObject({ settings: { defaultFilingStatus: 'married_joint' }, needsAttention: [] });
    expect(valueOf(await device.account.files.read(receipt))).toEqual(photo);
  }
});

test('The device’s storage is full', async () => {
  const { phone, laptop } = await setUpAccount();
  const edit = createExpenseEdit(phone, 'Deck');
  const full = { ok: false, message: expect.stringContaining('Free some space') };
  phone.services.setStorageFull(true);
  expect(await phone.account.save([edit])).toMatchObject(full);
  expect(await phone.account.files.keep(createPhoto())).toMatchObject(full);
  expect(getTitles(phone)).toEqual(['New roof']);

  phone.services.setStorageFull(false);
  await phone.save(edit);
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Deck', 'New roof']);
});

test('Type 20,000, $1,200.5 and 100000000', async () => {
  const { phone, laptop } = await setUpAccount();
  for (const typed of ['20,000', '$1,200.5', '100000000']) {
    await addExpense(phone, typed, { amountCents: valueOf(parseTypedMoney(typed)) });
  }
  await syncDevices(phone, laptop);
  const amounts = Object.fromEntries(laptop.home().expenses.map(({ title, amountCents }) => [title, amountCents]));
  expect(amounts).toMatchObject({ '20,000': 2_000_000, '$1,200.5': 120_050, '100000000': 10_000_000_000 });
});
