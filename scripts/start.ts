import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { runCommand, SetupError } from './shell/command';
import { SERVER_JAR, WEB_DIR } from './shell/paths';
import { serverCommand } from './shell/server-command';

runCommand(async () => {
  if (![SERVER_JAR, WEB_DIR].every(existsSync)) throw new SetupError('Nothing is built yet: run npm run build first.');
  const [java, ...args] = serverCommand(SERVER_JAR);
  const server = spawn(java!, args, { stdio: 'inherit', env: { WEB_DIR, ...process.env } });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => server.kill('SIGTERM'));
  const [exitCode] = await once(server, 'close');
  process.exitCode = server.killed ? 0 : (exitCode ?? 1);
});
