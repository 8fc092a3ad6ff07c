import { randomUUID } from 'node:crypto';

import { putHome, request, requestOk } from '../../dev/stack/api';
import { nextMail } from '../../dev/stack/mail-catcher';
import { aHomeWithRoof } from '../support/records';
import { startStack, type Stack, type TestServer } from '../support/stack';
import { newCredentials, signUp } from '../support/users';
import { createDocument, isDownloadIntact, PROCESS_TEST_TIMEOUT_MS, startPausedUpload } from './requests';

jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);

let first: Stack;
let second: TestServer;
beforeAll(async () => {
  first = await startStack();
  second = await first.startServer();
});
afterAll(() => first.stop());

/** One session, with the address of each server. */
async function createSession() {
  const onFirst = await signUp(first);
  return { onFirst, onSecond: { ...onFirst, serverUrl: second.serverUrl } };
}

test('a code mailed by one server is valid on the other', async () => {
  const credentials = newCredentials();
  await requestOk(first, 'POST /auth/sign-up', credentials);
  const { code } = await nextMail(first, credentials.email);

  expect((await request(second, 'POST /auth/sign-up/confirm', { ...credentials, code })).status).toBe(200);
});

test('a session ended on one server is invalid on the other at once', async () => {
  const { onFirst, onSecond } = await createSession();
  await requestOk(onSecond, 'GET /account');

  await requestOk(first, 'POST /auth/sign-out', { refreshToken: onFirst.refreshToken });

  expect((await request(onSecond, 'GET /account')).status).toBe(401);
});

test('rate limits are shared', async () => {
  const { email } = newCredentials();
  for (let index = 0; index < 10; index++) await requestOk(first, 'POST /auth/magic-link', { email });

  expect((await request(second, 'POST /auth/magic-link', { email })).status).toBe(429);
});

test('concurrent edits of one row on both servers yield the latest version, and a conflict for each other', async () => {
  const { onFirst, onSecond } = await createSession();
  const home = aHomeWithRoof();
  await putHome(onFirst, home);
  const roof = home.expenses[0]!;
  const recordsPath = `/properties/${home.property.id}/records`;
  const edits = Array.from({ length: 10 }, (_, index) => ({
    ...roof,
    changeId: randomUUID(),
    replaces: roof.changeId,
    updatedAt: `2025-02-01T00:00:0${index}.000Z`,
    amountCents: index,
  }));

  await Promise.all(
    edits.map((row, index) =>
      requestOk(index % 2 === 0 ? onFirst : onSecond, `PUT ${recordsPath}`, { changes: [{ table: 'expenses', row }] }),
    ),
  );

  const { rows } = await requestOk(onFirst, `GET ${recordsPath}`);
  const losingAmounts = rows.conflicts.map(({ loser }: { loser: typeof roof }) => loser.amountCents);
  expect(rows.expenses).toEqual([edits[9]]);
  expect(losingAmounts.sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a file uploaded to one server downloads from the other', async () => {
  const { onFirst, onSecond } = await createSession();
  const document = await createDocument(onFirst);

  await requestOk(onFirst, `PUT ${document.path}`, document.bytes);

  expect(await isDownloadIntact(onSecond, document)).toBe(true);
});

test('one server’s startup cleanup does not remove the other’s upload in progress', async () => {
  const { onFirst } = await createSession();
  const upload = await startPausedUpload(onFirst, await createDocument(onFirst), first.filesDir);

  await second.restart();

  expect(await upload.finishUpload()).toBe(204);
});
