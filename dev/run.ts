import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../scripts/shell/command';
import { findJava } from '../scripts/shell/programs';
import { ensureSampleAccount } from './sample/account';
import { devAddresses } from './stack/addresses';
import { startBundler } from './stack/bundler';
import { ensureDatabase } from './stack/database';
import { startMailCatcher } from './stack/mail-catcher';
import { LOOPBACK, requireFreePort } from './stack/ports';
import { launchServer } from './stack/server';
import type { Service } from './stack/service';

/** Made once and kept, so that a restart signs nobody out. */
function keptSecret(file: string): string {
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** Gives a function that takes charge of a service. Ctrl-C, or the end of any one of them, stops them all. */
function superviseServices(): (service: Service) => void {
  const services: Service[] = [];
  let stopping = false;
  async function stopAll(reason: string, exitCode: number): Promise<void> {
    if (stopping) return;
    stopping = true;
    console.log(`\n${reason}`);
    await Promise.all(services.map((service) => service.stop()));
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAll('Stopping. Your data is kept for next time.', 0));
  }
  return (service) => {
    services.push(service);
    void service.exited.then(() => stopAll(`${service.name} has stopped, so the rest stops too.`, 1));
  };
}

runCommand(async () => {
  const addresses = devAddresses();
  findJava();
  for (const [setting, port] of Object.entries(addresses.ports)) await requireFreePort(port, setting);
  await ensureDatabase(addresses.databaseUrl);

  const supervise = superviseServices();
  const onOutput = (text: string): boolean => process.stdout.write(text);
  const mail = await startMailCatcher(path.join(addresses.dataDir, 'mail'), addresses.ports.DEV_MAILBOX_PORT);
  supervise(mail);
  const settings = {
    DATABASE_URL: addresses.databaseUrl,
    FILES_DIR: addresses.filesDir,
    HOST: addresses.networkHost ? '0.0.0.0' : LOOPBACK,
    JWT_SECRET: keptSecret(path.join(addresses.dataDir, 'jwt-secret')),
    PORT: String(addresses.ports.DEV_API_PORT),
    PUBLIC_URL: addresses.appUrl,
    SMTP_URL: mail.smtpUrl,
  };
  await Promise.all([
    launchServer(settings, { onOutput }).then(supervise),
    startBundler(addresses, onOutput).then(supervise),
  ]);
  const sample = await ensureSampleAccount({
    serverUrl: `http://${LOOPBACK}:${settings.PORT}`,
    mailboxUrl: mail.mailboxUrl,
  });

  console.log(`
  App       ${addresses.appUrl}
  Mailbox   ${addresses.mailboxUrl}

  Sample account
  Email     ${sample.email}
  Password  ${sample.password}

  Press Ctrl-C to stop.
`);
});
