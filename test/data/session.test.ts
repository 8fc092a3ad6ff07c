import { request } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { nextMail } from '../../dev/stack/mail-catcher';
import { endSessions } from '../support/account-backup';
import { waitForState, valueOf } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { newCredentials, signUp } from '../support/users';
import { addExpense, createPhoto, setUpAccount, launchDevice, syncDevices, getTitles } from './fixtures';
import { dropReply, expireAccessToken, serveCaptivePortal, interceptRequests, REFRESH } from './network-faults';

const NEW_PASSWORD = 'a rather different password';

async function startSignUp() {
  const { email, password } = newCredentials();
  const { session, services } = await launchDevice();
  valueOf(await session.signUp(email, password));
  return { session, services, email, password };
}

test('confirming a sign-up with the mailed code signs in', async () => {
  const { session, email, password } = await startSignUp();
  const { code } = await nextMail(sharedStack(), email);
  valueOf(await session.confirmSignUp({ email, code }, password));
  expect(session.state.getState()).toMatchObject({ phase: 'signed_in', email });
});

test('sign-in reports an unconfirmed address only for the right password', async () => {
  const { session, email, password } = await startSignUp();
  expect(await session.signIn(email, password)).toMatchObject({ code: 'unconfirmed' });
  expect(await session.signIn(email, NEW_PASSWORD)).toMatchObject({ code: 'wrong_credentials' });
});

test('account calls behind a captive portal fail as offline', async () => {
  const { session, services, email, password } = await startSignUp();
  services.setNetwork(serveCaptivePortal);
  expect(await session.signIn(email, password)).toMatchObject({ code: 'offline' });
  expect(await session.requestMagicLink(email)).toMatchObject({ code: 'offline' });
});

test('a password reset sends other devices to Sign-in, and their queue waits for them', async () => {
  const { user, phone, laptop } = await setUpAccount();
  phone.services.setOnline(false);
  await addExpense(phone, 'Deck');
  valueOf(await laptop.session.requestPasswordReset(user.email));
  const { token } = await nextMail(sharedStack(), user.email);
  valueOf(await laptop.session.confirmPasswordReset({ token }, NEW_PASSWORD));

  phone.services.setOnline(true);
  await waitForState(phone.session.state, ({ phase }) => phase === 'refused');
  await phone.restart();
  expect(phone.session.state.getState()).toMatchObject({ phase: 'refused', reason: 'session_ended' });

  valueOf(await phone.session.signIn(user.email, NEW_PASSWORD));
  await syncDevices(phone, laptop);
  expect(getTitles(laptop)).toEqual(['Deck', 'New roof']);
});

test('a changed address reaches every device', async () => {
  const { user, phone, laptop } = await setUpAccount();
  const { email } = newCredentials();
  valueOf(await phone.session.requestEmailChange(user.password, email));
  valueOf(await phone.session.confirmEmailChange({ token: (await nextMail(sharedStack(), email)).token }));
  await laptop.sync();
  for (const { session } of [phone, laptop]) expect(session.state.getState()).toMatchObject({ email });
});

test('changing the password requires the current one', async () => {
  const { user, phone, laptop } = await setUpAccount();
  expect(await phone.session.changePassword('not the password', NEW_PASSWORD)).toMatchObject({ ok: false });
  valueOf(await phone.session.changePassword(user.password, NEW_PASSWORD));
  expect(await laptop.session.signIn(user.email, NEW_PASSWORD)).toMatchObject({ ok: true });
});

test('concurrent requests that get a 401 share one refresh', async () => {
  const { phone, laptop } = await setUpAccount();
  const receipts = [await phone.attach(createPhoto()), await phone.attach(createPhoto())];
  await phone.syncFiles();

  await expireAccessToken(laptop);
  const refreshes = interceptRequests(laptop, REFRESH);
  const results = await Promise.all([laptop.account.sync(), ...receipts.map(laptop.account.files.read)]);
  expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
  expect(refreshes).toHaveLength(1);
});

test('a tab stays signed in after another tab has rotated the refresh token twice', async () => {
  const { laptop } = await setUpAccount();
  const otherTab = await launchDevice(laptop.services.disk);
  await otherTab.sync();
  for (const tab of [laptop, laptop, otherTab]) {
    await expireAccessToken(tab);
    const refreshes = interceptRequests(tab, REFRESH);
    expect(await tab.account.sync()).toMatchObject({ ok: true });
    expect(refreshes).toHaveLength(1);
  }
});

test.each([
  ['a proxy’s own 401', () => new Response('Unauthorized', { status: 401 })],
  ['a server error', () => Response.json({ code: 'database_unavailable', message: 'Later.' }, { status: 503 })],
])('a refresh that meets %s signs nobody out', async (_, network) => {
  const { phone } = await setUpAccount();
  await expireAccessToken(phone);
  interceptRequests(phone, REFRESH, network);
  expect(await phone.account.sync()).toMatchObject({ ok: false });
  await phone.restart();
  expect(phone.session.state.getState().phase).toBe('signed_in');
});

test('a server that does not know the user wipes nothing', async () => {
  const { user, phone } = await setUpAccount();
  await query(sharedStack().databaseUrl, 'DELETE FROM users WHERE id = $1', [user.userId]);
  await phone.account.sync();

  const state = await waitForState(phone.session.state, ({ phase }) => phase !== 'signed_in');
  expect(state).toMatchObject({ phase: 'refused', reason: 'unknown_user' });
  expect(getTitles(phone)).toEqual(['New roof']);
});

describe('the records of a user whom the server does not know', () => {
  /** The server loses the account, and a new account signs in on its device. */
  async function setUpOrphanedAccount() {
    const { user, phone } = await setUpAccount();
    await query(sharedStack().databaseUrl, 'DELETE FROM users WHERE id = $1', [user.userId]);
    await phone.account.sync();
    await waitForState(phone.session.state, ({ phase }) => phase === 'refused');
    const newUser = await signUp(sharedStack());
    valueOf(await phone.session.signIn(newUser.email, newUser.password));
    return phone;
  }

  test('are not shown to the next account', async () => {
    const phone = await setUpOrphanedAccount();
    await phone.sync();
    expect(phone.records().properties.size).toBe(0);
  });

  test('are reported to the next account, also after a restart', async () => {
    const phone = await setUpOrphanedAccount();
    await phone.restart();
    expect(phone.session.state.getState()).toMatchObject({ phase: 'signed_in', hasOrphanedAccount: true });
  });

  test('open again when the next account signs out', async () => {
    const phone = await setUpOrphanedAccount();

    valueOf(await phone.session.signOut());

    const state = await waitForState(phone.session.state, ({ phase }) => phase === 'refused');
    expect(state).toMatchObject({ reason: 'unknown_user' });
    expect(getTitles(phone)).toEqual(['New roof']);
  });

  test('are erased when they are discarded', async () => {
    const phone = await setUpOrphanedAccount();
    valueOf(await phone.session.signOut());
    await waitForState(phone.session.state, ({ phase }) => phase === 'refused');

    valueOf(await phone.session.signOut({ discardUnsent: true }));

    expect(phone.services.disk.text()).not.toMatch(/New roof|unknown_user/);
  });
});

describe('a device whose session has ended', () => {
  async function setUpSignedOutPhone() {
    const account = await setUpAccount();
    valueOf(await account.laptop.session.signOutOtherDevices());
    await account.phone.account.sync();
    await waitForState(account.phone.session.state, ({ phase }) => phase === 'refused');
    return account;
  }

  test('erases its copy at the next launch after the account is deleted', async () => {
    const { phone, laptop } = await setUpSignedOutPhone();
    valueOf(await laptop.session.deleteAccount());

    await phone.restart();
    await waitForState(phone.session.state, ({ phase }) => phase === 'signed_out');

    expect(phone.services.disk.text()).not.toContain('New roof');
  });

  test('learns on reconnecting that the server no longer knows the user', async () => {
    const { user, phone } = await setUpSignedOutPhone();
    await query(sharedStack().databaseUrl, 'DELETE FROM users WHERE id = $1', [user.userId]);
    const endedState = phone.session.state.getState();

    phone.services.setOnline(true);

    const state = await waitForState(phone.session.state, (current) => current !== endedState);
    expect(state).toMatchObject({ phase: 'refused', reason: 'unknown_user' });
  });
});

describe('signing out', () => {
  test('first syncs what another tab has queued', async () => {
    const { phone, laptop } = await setUpAccount();
    const otherTab = await launchDevice(laptop.services.disk);
    otherTab.services.setOnline(false);
    await addExpense(otherTab, 'Deck');

    expect(valueOf(await laptop.session.signOut())).toBeNull();
    await phone.sync();
    expect(getTitles(phone)).toEqual(['Deck', 'New roof']);
  });

  test('leaves no record, token or address on the device', async () => {
    const { laptop } = await setUpAccount();
    valueOf(await laptop.session.signOut());
    expect(laptop.services.disk.text()).not.toMatch(/New roof|Token|example\.com/);
  });

  test('ends the session on the server', async () => {
    const { laptop } = await setUpAccount();
    const signOuts = interceptRequests(laptop, /sign-out/);
    valueOf(await laptop.session.signOut());
    const { refreshToken } = JSON.parse(signOuts[0]!.init.body as string);
    expect((await request(sharedStack(), 'POST /auth/refresh', { refreshToken })).status).toBe(401);
  });

  test('is refused with the counts of unsent changes, files and drafts', async () => {
    const { phone } = await setUpAccount();
    phone.services.setOnline(false);
    await addExpense(phone, 'Deck');
    await phone.attach(createPhoto());
    valueOf(await phone.account.drafts.write('expense/new', { title: 'Fen' }));
    expect(valueOf(await phone.session.signOut())).toEqual({ changeCount: 2, fileCount: 1, draftCount: 1 });
    expect(phone.session.state.getState().phase).toBe('signed_in');
  });

  test('with discardUnsent proceeds despite unsent work', async () => {
    const { phone } = await setUpAccount();
    phone.services.setOnline(false);
    await addExpense(phone, 'Deck');
    expect(valueOf(await phone.session.signOut({ discardUnsent: true }))).toBeNull();
    expect(phone.session.state.getState()).toEqual({ phase: 'signed_out', reason: null });
  });

  test('keeps the records if the server has ended the session, as it does after a restore', async () => {
    const { user, phone } = await setUpAccount();
    await endSessions(sharedStack(), user.userId);
    expect(valueOf(await phone.session.signOut())).toMatchObject({ changeCount: 2 });
    await phone.restart();
    expect(getTitles(phone)).toEqual(['New roof']);
  });
});

test('deleting the account a second time, after a lost reply, clears the device', async () => {
  const { phone } = await setUpAccount();
  interceptRequests(phone, /^DELETE/, dropReply);
  expect(await phone.session.deleteAccount()).toMatchObject({ ok: false, code: 'offline' });
  expect(getTitles(phone)).toEqual(['New roof']);

  phone.services.setNetwork();
  valueOf(await phone.session.deleteAccount());
  expect(phone.session.state.getState()).toEqual({ phase: 'signed_out', reason: 'account_deleted' });
});
