import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import {
  addExpense,
  getFigure,
  ROOF,
  waitForOfflineCache,
  waitForServiceWorker,
  waitForSync,
} from '../support/browser/steps';
import { pdfText } from '../support/pdf-text';
import { aHome, aHomeWithRoof } from '../support/records';

test.use({ serviceWorkers: 'allow' });

test('an expense added offline survives a reload, and then shows in a second browser', async ({
  page,
  context,
  user,
  openHome,
  openBrowser,
}) => {
  const home = aHome();
  await openHome(home);
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await addExpense(page, ROOF);
  await page.waitForURL(`/homes/${home.property.id}`);
  await page.reload();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
  await expect(page.getByRole('button', { name: /^Saved on this device/ })).toBeVisible();
  const secondPage = await openBrowser(user);
  await secondPage.getByText('Maple Street').click();
  await expect(getFigure(secondPage, 'Adjusted basis')).toHaveText('$408,000');

  await context.setOffline(false);
  await waitForSync(page);
  await secondPage.reload();
  await expect(getFigure(secondPage, 'Adjusted basis')).toHaveText('$428,000');
  await expect(secondPage.getByRole('button', { name: /^New roof \$20,000/ })).toBeVisible();
});

test('with no network, a deep link opens and exports its first PDF', async ({ page, context, openHome }) => {
  const home = aHomeWithRoof();
  await openHome(home);
  await waitForOfflineCache(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await page.goto(`/homes/${home.property.id}/export`);
  const [report] = await downloadFiles(page, 'Export');
  expect(pdfText(report!.bytes)[0]).toContain('$428,000');
});

test('the offline cache stores no API response', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await waitForServiceWorker(page);
  await Promise.all([page.waitForResponse('/account'), page.reload()]);

  const cachedPaths = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths).toContain('/index.html');
  expect(cachedPaths.filter((path) => /^\/(account|auth|documents|properties)/.test(path))).toEqual([]);
});
