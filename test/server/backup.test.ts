import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { putHome, request, requestOk, type User } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { nextMail } from '../../dev/stack/mail-catcher';
import { fromRoot } from '../../scripts/shell/paths';
import { aHome, aHomeWithRoof, anExpense } from '../support/records';
import { createTestDatabase, startStack, type Stack } from '../support/stack';
import { signUp } from '../support/users';
import { createDocument, isDownloadIntact, listStoredFiles, PROCESS_TEST_TIMEOUT_MS } from './requests';

jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);

let stack: Stack;
let directory: string;
let restoredDatabase: Awaited<ReturnType<typeof createTestDatabase>>;
let fixture: Awaited<ReturnType<typeof rehearseRestore>>;

/** Runs the first shell block under `heading` in docs/deploying.md. */
async function runDocumentedCommands(heading: string, variables: Record<string, string>) {
  const section = readFileSync(fromRoot('docs/deploying.md'), 'utf8').split(`# ${heading}\n`)[1]!;
  const commands = /```sh\n(.*?)```/s.exec(section)![1]!;
  const BACKUP_DIR = path.join(directory, 'backup');
  const DELETED_ACCOUNTS_FILE = path.join(directory, 'deleted-accounts.txt');
  const env = { ...process.env, BACKUP_DIR, DELETED_ACCOUNTS_FILE, ...variables };
  await promisify(execFile)('sh', ['-c', commands], { env, cwd: directory });
}

async function uploadDocument(user: User) {
  const document = await createDocument(user);
  await requestOk(user, `PUT ${document.path}`, document.bytes);
  return document;
}

async function rehearseRestore() {
  const original = { DATABASE_URL: stack.databaseUrl, FILES_DIR: stack.filesDir };
  const restored = { DATABASE_URL: restoredDatabase.url, FILES_DIR: path.join(directory, 'restored-files') };
  const owner = await signUp(stack);
  const home = aHomeWithRoof();
  const recordsPath = `/properties/${home.property.id}/records`;
  await putHome(owner, home);
  const document = await uploadDocument(owner);
  await requestOk(stack, 'POST /auth/magic-link', { email: owner.email });
  const { token } = await nextMail(stack, owner.email);
  const deletedUser = await signUp(stack);
  await uploadDocument(deletedUser);

  await runDocumentedCommands('Back up', original);

  await putHome(owner, aHome({ property: home.property, expenses: [anExpense({ title: 'After the backup' })] }));
  const { cursor } = await requestOk(owner, `GET ${recordsPath}`);
  await requestOk(stack, 'POST /auth/magic-link/confirm', { token });
  await requestOk(deletedUser, 'DELETE /account');
  const newUser = await signUp(stack);

  await stack.server.stop();
  await runDocumentedCommands('Export the deleted accounts', original);
  await runDocumentedCommands('Restore', restored);
  await stack.server.restart(restored);
  return { owner, home, recordsPath, document, token, cursor, deletedUser, newUser, restored };
}

async function signInAgain(user: User): Promise<User> {
  return { ...user, ...(await requestOk(stack, 'POST /auth/sign-in', { email: user.email, password: user.password })) };
}

async function getRefreshErrorCode({ refreshToken }: User) {
  return (await request(stack, 'POST /auth/refresh', { refreshToken })).body.code;
}

beforeAll(async () => {
  stack = await startStack();
  directory = await mkdtemp(path.join(tmpdir(), 'homebasis-backup-'));
  restoredDatabase = await createTestDatabase();
  fixture = await rehearseRestore();
});

afterAll(async () => {
  await stack.stop();
  await restoredDatabase.drop();
  await rm(directory, { recursive: true });
});

test('a cursor from after the backup returns every row in the backup', async () => {
  const { owner, home, recordsPath, cursor } = fixture;

  const { everything, rows } = await requestOk(await signInAgain(owner), `GET ${recordsPath}?cursor=${cursor}`);

  expect(everything).toBe(true);
  expect(rows).toEqual({ properties: [home.property], expenses: home.expenses });
});

test('files are restored', async () => {
  expect(await isDownloadIntact(await signInAgain(fixture.owner), fixture.document)).toBe(true);
});

test('every earlier session has ended', async () => {
  expect((await request(fixture.owner, 'GET /account')).status).toBe(401);
  expect(await getRefreshErrorCode(fixture.owner)).toBe('session_ended');
});

test('a link used after the backup cannot be used again', async () => {
  const response = await request(stack, 'POST /auth/magic-link/confirm', { token: fixture.token });

  expect(response.body.code).toBe('bad_code');
});

test('an account deleted after the backup stays deleted', async () => {
  expect(await getRefreshErrorCode(fixture.deletedUser)).toBe('account_deleted');
  expect(listStoredFiles(fixture.restored.FILES_DIR)).toEqual([expect.stringContaining(fixture.owner.userId)]);
});

test('an account created after the backup is unknown, so its devices keep their data', async () => {
  expect(await getRefreshErrorCode(fixture.newUser)).toBe('unknown_user');
});

test.each(['Back up', 'Export the deleted accounts'])('"%s" fails if the database does not exist', async (heading) => {
  const droppedDatabase = await createTestDatabase();
  await droppedDatabase.drop();
  const BACKUP_DIR = path.join(directory, 'failed-backup');
  const variables = { DATABASE_URL: droppedDatabase.url, FILES_DIR: stack.filesDir, BACKUP_DIR };

  await expect(runDocumentedCommands(heading, variables)).rejects.toThrow('does not exist');
});

test('"Restore" restores nothing if the list of deleted accounts is missing', async () => {
  const emptyDatabase = await createTestDatabase();
  const variables = { DATABASE_URL: emptyDatabase.url, FILES_DIR: 'unused', DELETED_ACCOUNTS_FILE: 'missing.txt' };
  try {
    await expect(runDocumentedCommands('Restore', variables)).rejects.toThrow('missing.txt');

    await expect(query(emptyDatabase.url, 'SELECT 1 FROM users')).rejects.toThrow('"users" does not exist');
  } finally {
    await emptyDatabase.drop();
  }
});
