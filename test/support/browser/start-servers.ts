import { readdirSync } from 'node:fs';
import path from 'node:path';

import { fillDevPublicFolder } from '../../../dev/stack/public-folder';
import { isStale } from '../../../scripts/build/staleness';
import { ensureWebApp, exportWeb, WEB_SOURCES } from '../../../scripts/build/web-app';
import { fromRoot } from '../../../scripts/shell/paths';
import { shareStack, startStack } from '../stack';

async function ensureDevEntryBuild() {
  const webDir = fromRoot('dev/dist');
  const entrySources = readdirSync(fromRoot('dev')).filter((name) => /\.[jt]sx?$/.test(name));
  if (isStale(path.join(webDir, 'index.html'), [...WEB_SOURCES, ...entrySources.map((name) => `dev/${name}`)])) {
    console.error('Building the dev entry.');
    await fillDevPublicFolder();
    await exportWeb(fromRoot('dev'), webDir);
  }
  return webDir;
}

/** Playwright's global set-up: one real server for each entry's build, on one database, file directory and mailbox. */
export default async function startServers() {
  const [webDir, devWebDir] = [await ensureWebApp(), await ensureDevEntryBuild()];
  const stack = await startStack({ WEB_DIR: webDir });
  const devServer = await stack.startServer({ WEB_DIR: devWebDir });
  shareStack(stack);
  process.env.APP_URLS = JSON.stringify({ production: stack.serverUrl, dev: devServer.serverUrl });
  return stack.stop;
}
