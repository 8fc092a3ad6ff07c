import type { Page } from '@playwright/test';

import { putHome, requestOk, type User } from '../../dev/stack/api';
import type { Expense } from '../../src/core/records/expense';
import type { PropertyRecords } from '../../src/core/records/property-records';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { signIn } from '../support/browser/sign-in';
import { addExpense, getButton, getField, getFigure, ROOF, startExpense, waitForSync } from '../support/browser/steps';
import { aPdf } from '../support/receipts';
import { aHome, aHomeWithRoof } from '../support/records';

const DECK = { title: 'New deck', amount: '5,000', date: '7/1/2019', classification: 'Improvement' } as const;

async function fetchServerExpenses(user: User, { property }: PropertyRecords): Promise<Expense[]> {
  return (await requestOk(user, `GET /properties/${property.id}/records`)).rows.expenses ?? [];
}

async function openAnotherTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await expect(getFigure(tab, 'Adjusted basis')).toBeVisible();
  return tab;
}

test('Add an expense in each of two browser tabs', async ({ page, context, user, openHome }) => {
  const home = aHome();
  await openHome(home);
  const tab = await openAnotherTab(page);
  await context.route('**/records*', (route) => route.abort());
  await startExpense(page, ROOF);
  await startExpense(tab, DECK);
  await Promise.all([getButton(page, 'Save').click(), getButton(tab, 'Save').click()]);
  for (const eachTab of [page, tab]) await expect(getFigure(eachTab, 'Adjusted basis')).toHaveText('$433,000');

  await tab.close();
  await context.unrouteAll();
  await page.reload();
  await waitForSync(page);
  expect((await fetchServerExpenses(user, home)).map(({ title }) => title).sort()).toEqual(['New deck', 'New roof']);
});

test('signing out in one tab clears the browser for all, and signing in opens them all', async ({
  page,
  user,
  openHome,
}) => {
  await openHome(aHomeWithRoof());
  const tab = await openAnotherTab(page);
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  for (const eachTab of [page, tab]) await expect(getButton(eachTab, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => indexedDB.databases())).toMatchObject([{ name: 'session' }]);

  await signIn(page, user);
  await expect(tab.getByText('Maple Street').first()).toBeVisible();
});

test('Tap Save twice', async ({ page, user, openHome }) => {
  const home = aHome();
  await openHome(home);
  await startExpense(page, ROOF);
  await getButton(page, 'Save').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
  await waitForSync(page);
  expect(await fetchServerExpenses(user, home)).toHaveLength(1);
});

test('Sign out with a receipt unsent', async ({ page, context, user, openHome }) => {
  const home = aHome();
  const invoice = await aPdf(['Invoice']);
  await openHome(home);
  await context.route(
    ({ pathname }) => pathname.startsWith('/documents/'),
    (route) => route.abort(),
  );
  await startExpense(page, ROOF);
  await pickFiles(page, 'Pick PDF', { 'Invoice.pdf': invoice });
  await expect(page.getByRole('button', { name: /^Remove Invoice/ })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');

  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('you would lose 1 unsent file')).toBeVisible();
  await getButton(page, 'Stay signed in').click();

  await context.unrouteAll();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const { rows } = await requestOk(user, `GET /properties/${home.property.id}/records`);
  expect(await requestOk(user, `GET /documents/${rows.documents[0].id}`)).toEqual(invoice);
});

/** Writes random bytes to an unrelated IndexedDB database until the origin's quota refuses even a small value. */
function exhaustStorageQuota(page: Page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('filler');
    request.onupgradeneeded = () => request.result.createObjectStore('values', { autoIncrement: true });
    await new Promise((resolve) => (request.onsuccess = resolve));
    for (const byteCount of [64_000, 4_000, 100]) {
      let isCommitted = true;
      while (isCommitted) {
        const transaction = request.result.transaction('values', 'readwrite');
        transaction.objectStore('values').add(crypto.getRandomValues(new Uint8Array(byteCount)));
        isCommitted = await new Promise((resolve) => {
          transaction.oncomplete = () => resolve(true);
          transaction.onabort = () => resolve(false);
        });
      }
    }
  });
}

test('The device’s storage is full', async ({ page, context, baseURL, openHome }) => {
  const { origin } = new URL(baseURL!);
  const devTools = await context.newCDPSession(page);
  // Chromium caches the free space, so the quota must be set before the app's first write.
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1_000_000 });
  await openHome(aHome());
  await startExpense(page, ROOF);
  await exhaustStorageQuota(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await expect(getField(page, 'Title')).toHaveValue('New roof');

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await getButton(page, 'Save').click();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
});

test('Type 20,000, $1,200.5 and 100000000', async ({ page, user, openHome }) => {
  const home = aHome();
  await openHome(home);
  for (const amount of ['20,000', '$1,200.5', '100000000']) await addExpense(page, { ...DECK, title: amount, amount });
  await waitForSync(page);

  const expenses = await fetchServerExpenses(user, home);
  const centsByInput = Object.fromEntries(expenses.map(({ title, amountCents }) => [title, amountCents]));
  expect(centsByInput).toEqual({ '20,000': 2_000_000, '$1,200.5': 120_050, '100000000': 10_000_000_000 });
});

test('Save 1 January in Hawaii and in Guam; add an expense late on 31 December', async ({ user, openBrowser }) => {
  const home = aHome();
  await putHome(user, home);
  async function openIn(timezoneId: string) {
    const page = await openBrowser(user, { timezoneId });
    await page.clock.setSystemTime('2025-12-31T23:30-10:00');
    await page.goto(`/homes/${home.property.id}`);
    return page;
  }
  const [hawaii, guam] = [await openIn('Pacific/Honolulu'), await openIn('Pacific/Guam')];
  await addExpense(hawaii, { ...ROOF, date: '12/31/2025' });
  await addExpense(guam, { ...DECK, date: '1/1/2026' });
  await hawaii.clock.setSystemTime('2026-01-01T23:30-10:00');
  await addExpense(hawaii, { ...DECK, title: 'New fence', date: '1/1/2026' });

  for (const page of [hawaii, guam]) await waitForSync(page);
  for (const page of [hawaii, guam]) {
    await page.reload();
    for (const name of [/^New roof.*Dec 31, 2025/, /^New deck.*Jan 1, 2026/, /^New fence.*Jan 1, 2026/]) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
  }
});
