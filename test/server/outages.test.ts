import { putHome, request, requestOk } from '../../dev/stack/api';
import { mailsTo } from '../../dev/stack/mail-catcher';
import { waitUntil } from '../../dev/stack/wait-until';
import { aLargeHome } from '../support/records';
import { startBacking, type Backing, type TestServer } from '../support/stack';
import { startTcpProxy, type TcpProxy } from '../support/tcp-proxy';
import { newCredentials, signUp } from '../support/users';
import {
  createDocument,
  isDownloadIntact,
  listStoredFiles,
  PROCESS_TEST_TIMEOUT_MS,
  startBlockedBatch,
  startPausedUpload,
} from './requests';

jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);

/** Writes fail beyond 2 MB in any file, as they do on a full disk. This needs no root. */
const FILE_SIZE_LIMIT_WRAPPER = ['bash', '-c', 'ulimit -f 2048 && exec "$@"', 'bash'];
const DATABASE_UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };
const MAIL_UNAVAILABLE = { status: 503, body: { code: 'mail_unavailable' } };
const STORAGE_FULL = { status: 507, body: { code: 'storage_full' } };

let backing: Backing;
let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
let server: TestServer;

beforeAll(async () => {
  backing = await startBacking();
  databaseProxy = await startTcpProxy(backing.databaseUrl);
  smtpProxy = await startTcpProxy(backing.smtpUrl);
  const settings = { DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url };
  server = await backing.startServer(settings, { wrapper: FILE_SIZE_LIMIT_WRAPPER });
});

afterAll(() => Promise.all([backing.stop(), databaseProxy.stop(), smtpProxy.stop()]));

function createUser() {
  return signUp({ serverUrl: server.serverUrl, mailboxUrl: backing.mailboxUrl });
}

async function reconnectDatabase() {
  databaseProxy.resumeForwarding();
  await waitUntil(async () => (await request(server, 'GET /health')).status === 200);
}

describe('without PostgreSQL', () => {
  test('the health check fails, and recovers without a restart', async () => {
    databaseProxy.rejectConnections();

    expect(await request(server, 'GET /health')).toMatchObject(DATABASE_UNAVAILABLE);
    await reconnectDatabase();
  });

  test('valid tokens get a 503, and not the 401 that would sign the device out', async () => {
    const user = await createUser();

    databaseProxy.rejectConnections();
    const overview = await request(user, 'GET /account');
    const refresh = await request(server, 'POST /auth/refresh', { refreshToken: user.refreshToken });
    await reconnectDatabase();

    expect([overview, refresh]).toMatchObject([DATABASE_UNAVAILABLE, DATABASE_UNAVAILABLE]);
  });

  test('an interrupted batch stores nothing, and the retry succeeds', async () => {
    const batch = await startBlockedBatch(await createUser(), backing.databaseUrl);

    databaseProxy.rejectConnections();
    const response = await batch.response;
    await batch.releaseLock();
    await reconnectDatabase();

    expect(response).toMatchObject(DATABASE_UNAVAILABLE);
    expect(await batch.listStoredTables()).toEqual(['properties']);
    await batch.sendBatch();
    expect(await batch.listStoredTables()).toEqual(['expenses', 'projects', 'properties']);
  });

  test('an interrupted upload leaves no file', async () => {
    const user = await createUser();
    const filesBefore = listStoredFiles(backing.filesDir);
    const upload = await startPausedUpload(user, await createDocument(user), backing.filesDir);

    databaseProxy.rejectConnections();
    const status = await upload.finishUpload();
    await reconnectDatabase();

    expect(status).toBe(503);
    expect(listStoredFiles(backing.filesDir)).toEqual(filesBefore);
  });
});

describe('without SMTP', () => {
  afterEach(() => smtpProxy.resumeForwarding());

  test.each(['rejectConnections', 'dropTraffic'] as const)(
    'after %s, sign-up gets a 503, and the retry succeeds',
    async (fault) => {
      const credentials = newCredentials();

      smtpProxy[fault]();
      expect(await request(server, 'POST /auth/sign-up', credentials)).toMatchObject(MAIL_UNAVAILABLE);

      smtpProxy.resumeForwarding();
      await requestOk(server, 'POST /auth/sign-up', credentials);
      expect(await mailsTo(backing, credentials.email)).toHaveLength(1);
    },
  );

  test('a failed sign-up is not stored as unconfirmed', async () => {
    const credentials = newCredentials();
    smtpProxy.rejectConnections();

    await request(server, 'POST /auth/sign-up', credentials);

    expect((await request(server, 'POST /auth/sign-in', credentials)).body.code).toBe('wrong_credentials');
  });

  test('the failure is logged without the address', async () => {
    const credentials = newCredentials();
    const logStart = server.log().length;
    smtpProxy.rejectConnections();

    await request(server, 'POST /auth/sign-up', credentials);

    await waitUntil(() => server.log().includes('SMTP_URL', logStart));
    expect(server.log()).not.toContain(credentials.email);
  });
});

describe('without disk space', () => {
  test('an upload gets a 507, and leaves no partial file', async () => {
    const user = await createUser();
    const document = await createDocument(user, 20_000_000);
    const filesBefore = listStoredFiles(backing.filesDir);

    expect(await request(user, `PUT ${document.path}`, document.bytes)).toMatchObject(STORAGE_FULL);
    expect(listStoredFiles(backing.filesDir)).toEqual(filesBefore);
  });

  test('an upload that fits succeeds after one that did not', async () => {
    const user = await createUser();
    const large = await createDocument(user, 3_000_000);
    const small = await createDocument(user, 500_000);
    await request(user, `PUT ${large.path}`, large.bytes);

    await requestOk(user, `PUT ${small.path}`, small.bytes);

    expect(await isDownloadIntact(user, small)).toBe(true);
  });

  test('a response too large to buffer gets a 507, and is never truncated', async () => {
    const user = await createUser();
    const home = aLargeHome(6_000);
    await putHome(user, home);

    expect(await request(user, `GET /properties/${home.property.id}/records`)).toMatchObject(STORAGE_FULL);
  });
});
