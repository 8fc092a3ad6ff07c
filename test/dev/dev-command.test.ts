import { spawnSync } from 'node:child_process';

import { freePort, LOOPBACK } from '../../dev/stack/ports';
import { ROOT } from '../../scripts/shell/paths';
import { sharedStack } from '../support/stack';

const EXIT_TIMEOUT_MS = 50_000;

/** Runs the dev command on unused ports, with `settings` that make it fail. */
async function runDevCommand(settings: Record<string, string>) {
  const ports = await Promise.all([freePort(), freePort(), freePort()]);
  const [DEV_APP_PORT, DEV_API_PORT, DEV_MAILBOX_PORT] = ports.map(String);
  const { status, stderr } = spawnSync(process.execPath, ['--no-warnings', '--import', 'tsx', 'dev/run.ts'], {
    cwd: ROOT,
    env: { ...process.env, DEV_APP_PORT, DEV_API_PORT, DEV_MAILBOX_PORT, ...settings },
    encoding: 'utf8',
    timeout: EXIT_TIMEOUT_MS,
  });
  return { exitCode: status, message: stderr.trim() };
}

describe('npm run dev fails with one sentence that says what to do', () => {
  test('when JAVA_HOME contains no JDK', async () => {
    expect(await runDevCommand({ JAVA_HOME: ROOT })).toEqual({
      exitCode: 1,
      message: 'Install a JDK, version 17 or later, and put it on PATH or in JAVA_HOME.',
    });
  });

  test('when a port is in use', async () => {
    const { port } = new URL(sharedStack().serverUrl);
    expect(await runDevCommand({ DEV_API_PORT: port })).toEqual({
      exitCode: 1,
      message: `Port ${port} is in use: stop the program that has it, or put another port in DEV_API_PORT.`,
    });
  });

  test('when DATABASE_URL is not a URL', async () => {
    expect(await runDevCommand({ DATABASE_URL: 'homebasis' })).toEqual({
      exitCode: 1,
      message: 'Write DATABASE_URL in the form postgres://user:password@host:5432/database.',
    });
  });

  test('when PostgreSQL is not running', async () => {
    const host = `${LOOPBACK}:${await freePort()}`;
    expect(await runDevCommand({ DATABASE_URL: `postgres://owner:secret@${host}/homebasis` })).toEqual({
      exitCode: 1,
      message: `Cannot use PostgreSQL at ${host} (connect ECONNREFUSED ${host}): start it, or put its address in DATABASE_URL.`,
    });
  });

  test('when the role does not exist', async () => {
    const url = new URL(sharedStack().databaseUrl);
    url.username = 'missing_role';
    expect(await runDevCommand({ DATABASE_URL: url.href })).toEqual({
      exitCode: 1,
      message: `PostgreSQL at ${url.host} refused the role missing_role: create it as the README shows, or put your own in DATABASE_URL.`,
    });
  });
});
