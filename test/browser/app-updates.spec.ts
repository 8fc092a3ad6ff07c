import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { addServiceWorker } from '../../scripts/build/service-worker';
import { fromRoot } from '../../scripts/shell/paths';
import { expect, test } from '../support/browser/fixtures';
import { waitForServiceWorker } from '../support/browser/steps';
import { startStack, type Stack } from '../support/stack';

/** Writes a release to `webDir`: an empty page with `title`, and the production service worker. */
async function deployRelease(webDir: string, title: string) {
  await cp(fromRoot('public'), webDir, { recursive: true });
  await writeFile(path.join(webDir, 'index.html'), `<!doctype html><head><title>${title}</title></head>`);
  await addServiceWorker(webDir);
}

function readCachedHtml(page: Page) {
  return page.evaluate(async () => (await caches.match('/index.html', { ignoreSearch: true }))?.text());
}

let webDir: string;
let ownStack: Stack;

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page }, testInfo) => {
  webDir = testInfo.outputPath('web');
  await deployRelease(webDir, 'First release');
  ownStack = await startStack({ WEB_DIR: webDir });
  await page.goto(ownStack.serverUrl);
  await waitForServiceWorker(page);
});

test.afterEach(() => ownStack.stop());

test('a new release appears on the next page load', async ({ page }) => {
  await deployRelease(webDir, 'Second release');
  await page.reload();

  await expect(page).toHaveTitle('Second release');
});

test('the last loaded release opens while the server is down', async ({ page }) => {
  await deployRelease(webDir, 'Second release');
  await page.reload();
  await expect.poll(() => readCachedHtml(page)).toContain('Second release');

  await ownStack.server.kill();
  await page.reload();

  await expect(page).toHaveTitle('Second release');
});
