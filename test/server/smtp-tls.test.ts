import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { request } from '../../dev/stack/api';
import { freePort, LOOPBACK } from '../../dev/stack/ports';
import { findJava } from '../../scripts/shell/programs';
import { startStack, type Stack } from '../support/stack';
import { newCredentials } from '../support/users';
import { PROCESS_TEST_TIMEOUT_MS } from './requests';

jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);

const STORE_PASSWORD = 'test-only';
const NOTHING_SENT = { status: 503, logins: [] };

let stack: Stack;
let directory: string;
let smtpPort: number;
let certificates: Record<'valid' | 'wrongHost' | 'untrusted', SMTPServerOptions>;

function runKeytool(commandLine: string) {
  const keytool = path.join(path.dirname(findJava()), 'keytool');
  return promisify(execFile)(keytool, [...commandLine.split(' '), '-storepass', STORE_PASSWORD], { cwd: directory });
}

async function createCertificate(name: string, subjectAltName: string) {
  await runKeytool(`-genkeypair -keyalg EC -dname CN=${name} -ext san=${subjectAltName} -keystore ${name}.p12`);
  return { pfx: await readFile(path.join(directory, `${name}.p12`)), passphrase: STORE_PASSWORD };
}

async function trustCertificate(name: string) {
  await runKeytool(`-exportcert -keystore ${name}.p12 -file ${name}.crt`);
  await runKeytool(`-importcert -noprompt -alias ${name} -keystore trusted.p12 -file ${name}.crt`);
}

/** Requests a mail while an SMTP server with `options` is listening. Returns the HTTP status and the SMTP logins. */
async function requestMailThrough(options: SMTPServerOptions) {
  const logins: { username?: string; password?: string | null; isEncrypted: boolean }[] = [];
  const smtpServer = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
  });
  // A handshake that the client aborts is emitted as an error.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(smtpPort, LOOPBACK), 'listening');
  const { status } = await request(stack, 'POST /auth/magic-link', { email: newCredentials().email });
  await new Promise<void>((resolve) => smtpServer.close(resolve));
  return { status, logins };
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'homebasis-tls-'));
  certificates = {
    valid: await createCertificate('valid', `ip:${LOOPBACK}`),
    wrongHost: await createCertificate('wrongHost', 'dns:other.example'),
    untrusted: await createCertificate('untrusted', `ip:${LOOPBACK}`),
  };
  await trustCertificate('valid');
  await trustCertificate('wrongHost');
  smtpPort = await freePort();
  stack = await startStack({
    SMTP_URL: `smtp://tracker:secret@${LOOPBACK}:${smtpPort}`,
    SMTP_TLS: undefined,
    JAVA_TOOL_OPTIONS: `-Djavax.net.ssl.trustStore=${directory}/trusted.p12 -Djavax.net.ssl.trustStorePassword=${STORE_PASSWORD}`,
  });
});

afterAll(async () => {
  await stack.stop();
  await rm(directory, { recursive: true });
});

describe('by default, the server', () => {
  test('upgrades to TLS before it logs in', async () => {
    expect(await requestMailThrough(certificates.valid)).toEqual({
      status: 202,
      logins: [{ username: 'tracker', password: 'secret', isEncrypted: true }],
    });
  });

  test('sends nothing if STARTTLS is not offered', async () => {
    expect(await requestMailThrough({ disabledCommands: ['STARTTLS'] })).toEqual(NOTHING_SENT);
  });

  test('sends nothing if the certificate is untrusted', async () => {
    expect(await requestMailThrough(certificates.untrusted)).toEqual(NOTHING_SENT);
  });

  test('sends nothing if the certificate names another host', async () => {
    expect(await requestMailThrough(certificates.wrongHost)).toEqual(NOTHING_SENT);
  });
});
