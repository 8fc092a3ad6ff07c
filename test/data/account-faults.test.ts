import { requestOk } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { nextMail } from '../../dev/stack/mail-catcher';
import { waitForState, valueOf, type Device } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { newCredentials, signUp } from '../support/users';
import { addExpense, setUpAccount, launchDevice, syncDevices, getTitles } from './fixtures';
import { dropReply, expireAccessToken, delayReply, interceptRequests, PUT_ROWS, REFRESH } from './network-faults';

async function backdateSessions(userId: string, interval: string) {
  const { databaseUrl } = sharedStack();
  const columns = await query(
    databaseUrl,
    "SELECT column_name AS name FROM information_schema.columns WHERE table_name = 'sessions' AND udt_name = 'timestamptz'",
  );
  const assignments = columns.map(({ name }) => `${name} = ${name} - $2::interval`).join(', ');
  await query(databaseUrl, `UPDATE sessions SET ${assignments} WHERE user_id = $1`, [userId, interval]);
}

test('A second person signs in after a 401, with the first one’s reply still on its way', async () => {
  const { user: first, phone, laptop } = await setUpAccount();
  const second = await signUp(sharedStack());
  const reply = delayReply(laptop, PUT_ROWS);
  await addExpense(laptop, 'Deck');
  await reply.serverResponded;
  await addExpense(laptop, 'Fence');
  valueOf(await phone.session.signOutOtherDevices());
  await laptop.session.signOutOtherDevices();
  await waitForState(laptop.session.state, ({ phase }) => phase === 'refused');

  const sent = interceptRequests(laptop, PUT_ROWS);
  valueOf(await laptop.session.signIn(second.email, second.password));
  reply.release();
  await laptop.sync();
  await laptop.restart();
  await laptop.sync();
  expect(laptop.records().properties.size).toBe(0);
  expect(sent).toEqual([]);
  expect((await requestOk(second, 'GET /account')).properties).toEqual([]);

  valueOf(await laptop.session.signOut());
  valueOf(await laptop.session.signIn(first.email, first.password));
  await syncDevices(laptop, phone);
  expect(getTitles(phone)).toEqual(['Deck', 'Fence', 'New roof']);
});

test('Drop a refresh’s reply and come back a month later', async () => {
  const { user, phone } = await setUpAccount();
  await expireAccessToken(phone);
  const dropped = interceptRequests(phone, REFRESH, dropReply);
  expect(await phone.account.sync()).toMatchObject({ ok: false, code: 'offline' });
  expect(dropped).toHaveLength(1);
  await phone.close();

  await backdateSessions(user.userId, '1 month');
  const refreshes = interceptRequests(phone, REFRESH);
  await phone.restart();
  await phone.sync();
  expect(refreshes).toHaveLength(1);
  expect(phone.session.state.getState().phase).toBe('signed_in');
});

test('Open a magic link three times, then use it', async () => {
  const user = await signUp(sharedStack());
  const [owner, secondDevice] = [await launchDevice(), await launchDevice()];
  valueOf(await owner.session.requestMagicLink(user.email));
  const { link, token } = await nextMail(sharedStack(), user.email);
  for (const method of ['HEAD', 'GET', 'GET']) await (await fetch(link, { method })).arrayBuffer();

  valueOf(await owner.session.confirmMagicLink({ token }));
  expect(owner.session.state.getState()).toMatchObject({ phase: 'signed_in', email: user.email });
  expect(await secondDevice.session.confirmMagicLink({ token })).toMatchObject({ ok: false, code: 'bad_code' });
});

test.each(['before', 'after'])('A stranger signs up with your address, %s you', async (order) => {
  const { email, password } = newCredentials();
  const strangersPassword = 'the stranger’s own password';
  const [owner, stranger] = [await launchDevice(), await launchDevice()];
  async function requestProof({ session }: Device, chosenPassword: string) {
    valueOf(await session.signUp(email, chosenPassword));
    return { token: (await nextMail(sharedStack(), email)).token };
  }
  const earlierProof = order === 'before' ? await requestProof(stranger, strangersPassword) : null;
  const ownersProof = await requestProof(owner, password);
  const strangersProof = earlierProof ?? (await requestProof(stranger, strangersPassword));

  valueOf(await owner.session.confirmSignUp(ownersProof, password));
  expect(await stranger.session.confirmSignUp(strangersProof, strangersPassword)).toMatchObject({ ok: false });
  expect(await stranger.session.signIn(email, strangersPassword)).toMatchObject({ code: 'wrong_credentials' });
  expect(stranger.session.state.getState().phase).toBe('signed_out');
});
