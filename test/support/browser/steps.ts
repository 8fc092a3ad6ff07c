// Locators and user actions that several specs share. Controls are located by role and accessible name.
import { expect, type Page } from '@playwright/test';

export const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A screen's one large figure. */
export function getFigure(page: Page, label: 'Adjusted basis' | 'Estimated taxable gain') {
  return page
    .getByRole('group', { name: label })
    .getByText(/^(\$|—)/)
    .first();
}

/** The amount on a line of a worksheet. */
export function getWorksheetAmount(page: Page, label: string) {
  const line = page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
  return line.getByText(/^(\$|—)/);
}

interface HomeInput {
  nickname: string;
  purchaseDate: string;
  purchasePrice: string;
  /** By field label. */
  closingCosts: Record<string, string>;
}

/** The home of the acceptance checks, with $8,000 of closing costs. */
const MAPLE_STREET: HomeInput = {
  nickname: 'Maple Street',
  purchaseDate: '6/15/2010',
  purchasePrice: '400,000',
  closingCosts: { 'Title fees': '2,500', Recording: '300', 'Transfer tax': '$4,000', Legal: '1200' },
};

export async function completeWizard(page: Page, home = MAPLE_STREET) {
  await getField(page, 'Nickname').fill(home.nickname);
  await getButton(page, 'Next').click();
  await getField(page, 'Purchase date').fill(home.purchaseDate);
  await getField(page, 'Purchase price').fill(home.purchasePrice);
  await getButton(page, 'Next').click();
  for (const [label, amount] of Object.entries(home.closingCosts)) await getField(page, label).fill(amount);
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: /^Single/ }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: /not tax advice/ }).click();
  await getButton(page, 'Save property').click();
}

interface ExpenseInput {
  title: string;
  amount: string;
  date: string;
  classification?: 'Improvement' | 'Repair' | 'Unsure';
}

export const ROOF: ExpenseInput = {
  title: 'New roof',
  amount: '20,000',
  date: '5/10/2018',
  classification: 'Improvement',
};

/** Opens the expense editor from the dashboard and fills it in, without saving. */
export async function startExpense(page: Page, { title, amount, date, classification }: ExpenseInput) {
  await getButton(page, 'Add expense').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Amount').fill(amount);
  await getField(page, 'Date').fill(date);
  if (classification) await page.getByRole('radio', { name: new RegExp(`^${classification}`) }).click();
}

export async function addExpense(page: Page, expense: ExpenseInput) {
  await startExpense(page, expense);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add expense')).toBeVisible();
}

export const getOwnershipAndUseCheckbox = (page: Page) => page.getByRole('checkbox', { name: /2 of the last 5 years/ });

/** Enters the sale of the acceptance checks: $800,000, with $40,000 of selling expenses and the 2-of-5 test met. */
export async function enterSale(page: Page) {
  await openTab(page, 'Sale estimate');
  await getField(page, 'Sale price').fill('800,000');
  await getField(page, 'Agent commission').fill('40,000');
  await getOwnershipAndUseCheckbox(page).click();
}

export async function waitForSync(page: Page) {
  await expect(getButton(page, 'All changes synced')).toBeVisible();
}

/** Resolves once the service worker has cached the app and controls the page. */
export async function waitForServiceWorker(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Like `waitForServiceWorker`, and also waits for the lazy scripts, which are cached after sign-in. */
export async function waitForOfflineCache(page: Page) {
  await waitForServiceWorker(page);
  const urls = (await page.locator('meta[name="lazy-scripts"]').getAttribute('content'))!.split(' ');
  const isCached = (url: string) => page.evaluate(async (request) => Boolean(await caches.match(request)), url);
  for (const url of urls) await expect.poll(() => isCached(url), { message: `${url} is cached` }).toBe(true);
}
