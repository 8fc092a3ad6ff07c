import { request, requestOk } from '../../dev/stack/api';
import { siblingDatabaseUrl } from '../../dev/stack/database';
import { waitUntil } from '../../dev/stack/wait-until';
import { startStack, type Stack } from '../support/stack';
import { signUp } from '../support/users';
import {
  createDocument,
  isDownloadIntact,
  listStoredFiles,
  PROCESS_TEST_TIMEOUT_MS,
  startBlockedBatch,
  startPausedUpload,
} from './requests';

jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);

let stack: Stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

function isRefusingConnections() {
  return request(stack, 'GET /health').then(
    () => false,
    () => true,
  );
}

describe('startup', () => {
  test('fails without JWT_SECRET', async () => {
    await expect(stack.startServer({ JWT_SECRET: undefined })).rejects.toThrow(/\nSet JWT_SECRET to at least 32 .*$/);
  });

  test('fails with one sentence if the database does not exist', async () => {
    const DATABASE_URL = siblingDatabaseUrl(stack.databaseUrl, 'homebasis_test_absent');

    await expect(stack.startServer({ DATABASE_URL })).rejects.toThrow(
      /^.*\nCannot open the database .*DATABASE_URL\.$/,
    );
  });

  test('fails and names PORT if the port is in use', async () => {
    const { port } = new URL(stack.smtpUrl);

    await expect(stack.startServer({ PORT: port })).rejects.toThrow(/\nCannot listen on .*PORT.*$/);
  });
});

describe('SIGKILL', () => {
  test('during a batch stores none of it, and the retry succeeds', async () => {
    const batch = await startBlockedBatch(await signUp(stack), stack.databaseUrl);

    await stack.server.kill();
    await batch.releaseLock();
    await stack.server.restart();

    expect(await batch.response).toBe('connection lost');
    expect(await batch.listStoredTables()).toEqual(['properties']);
    await batch.sendBatch();
    expect(await batch.listStoredTables()).toEqual(['expenses', 'projects', 'properties']);
  });

  test('during an upload leaves no partial file, and the retry succeeds', async () => {
    const user = await signUp(stack);
    const document = await createDocument(user);
    const filesBefore = listStoredFiles(stack.filesDir);
    await startPausedUpload(user, document, stack.filesDir);

    await stack.server.kill();
    await stack.server.restart();

    expect(listStoredFiles(stack.filesDir)).toEqual(filesBefore);
    await requestOk(user, `PUT ${document.path}`, document.bytes);
    expect(await isDownloadIntact(user, document)).toBe(true);
  });
});

describe('SIGTERM', () => {
  test('refuses new connections, and completes the requests in progress', async () => {
    const uploader = await signUp(stack);
    const upload = await startPausedUpload(uploader, await createDocument(uploader), stack.filesDir);
    const batch = await startBlockedBatch(await signUp(stack), stack.databaseUrl);

    const stopped = stack.server.stop();
    await waitUntil(isRefusingConnections);
    await batch.releaseLock();

    expect(await batch.response).toMatchObject({ status: 200, body: { refused: [] } });
    expect(await upload.finishUpload()).toBe(204);
    await stopped;
  });
});
