import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { configuredDatabaseUrl, dropDatabase, ensureDatabase, siblingDatabaseUrl } from '../../dev/stack/database';
import { startMailCatcher } from '../../dev/stack/mail-catcher';
import { freePort, LOOPBACK } from '../../dev/stack/ports';
import { launchServer, type LaunchOptions, type ServerSettings } from '../../dev/stack/server';

export interface StackAddresses {
  serverUrl: string;
  mailboxUrl: string;
  databaseUrl: string;
  filesDir: string;
}

/** The server that a suite's global set-up started. Tests share it, each with accounts of its own. */
export function sharedStack(): StackAddresses {
  if (!process.env.SHARED_STACK) throw new Error('Only the integration and browser suites have a shared server.');
  return JSON.parse(process.env.SHARED_STACK);
}

export function shareStack({ serverUrl, mailboxUrl, databaseUrl, filesDir }: StackAddresses) {
  process.env.SHARED_STACK = JSON.stringify({ serverUrl, mailboxUrl, databaseUrl, filesDir });
}

/** An empty database beside the one that DATABASE_URL names. */
export async function createTestDatabase() {
  const url = siblingDatabaseUrl(configuredDatabaseUrl(), `homebasis_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

async function startRestartableServer(settings: ServerSettings, options: LaunchOptions) {
  const port = await freePort();
  const serverUrl = `http://${LOOPBACK}:${port}`;
  const launch = (changes: ServerSettings, launchOptions: LaunchOptions) =>
    launchServer({ PORT: String(port), PUBLIC_URL: serverUrl, ...settings, ...changes }, launchOptions);
  let service = await launch({}, options);
  return {
    serverUrl,
    pid: () => service.pid,
    log: () => service.log(),
    stop: () => service.stop(),
    kill: () => service.stop('SIGKILL'),
    /** Kills it if it is running, and starts it on the same port. */
    async restart(changes: ServerSettings = {}, launchOptions = options) {
      await service.stop('SIGKILL');
      service = await launch(changes, launchOptions);
    },
  };
}

/** A database, a mail catcher and a folder of the caller's own, on which it starts as many servers as it likes. */
export async function startBacking() {
  const database = await createTestDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'homebasis-'));
  const mail = await startMailCatcher(path.join(folder, 'mail'), await freePort());
  const filesDir = path.join(folder, 'files');
  const jwtSecret = randomBytes(32).toString('hex');
  const defaults = { DATABASE_URL: database.url, SMTP_URL: mail.smtpUrl, FILES_DIR: filesDir, JWT_SECRET: jwtSecret };
  const servers: TestServer[] = [];
  return {
    databaseUrl: database.url,
    smtpUrl: mail.smtpUrl,
    mailboxUrl: mail.mailboxUrl,
    filesDir,
    jwtSecret,
    /** A setting given as `undefined` is left out. If the server refuses to start, the error holds its output. */
    async startServer(settings: ServerSettings = {}, options: LaunchOptions = {}) {
      const server = await startRestartableServer({ ...defaults, ...settings }, options);
      servers.push(server);
      return server;
    },
    async stop() {
      await Promise.all([mail.stop('SIGKILL'), ...servers.map((server) => server.kill())]);
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}

/** `startBacking` with one server on it. */
export async function startStack(settings: ServerSettings = {}, options: LaunchOptions = {}) {
  const backing = await startBacking();
  const server = await backing.startServer(settings, options).catch(async (error: unknown) => {
    await backing.stop();
    throw error;
  });
  return { ...backing, server, serverUrl: server.serverUrl };
}

export type TestServer = Awaited<ReturnType<typeof startRestartableServer>>;
export type Backing = Awaited<ReturnType<typeof startBacking>>;
export type Stack = Awaited<ReturnType<typeof startStack>>;
