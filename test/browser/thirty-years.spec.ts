import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { signIn } from '../support/browser/sign-in';
import { completeWizard, getButton, getField, getFigure, openTab } from '../support/browser/steps';
import { readPdfPages } from '../support/pdf-text';
import { aPdf, aPicture } from '../support/receipts';
import { signUp } from '../support/users';
import { createMessySheet } from './messy-sheet';

const PURCHASE_PRICE_CENTS = 180_000_00;
const TITLE_FEES_CENTS = 1_250_45;

const OAK_LANE = {
  nickname: 'Oak Lane',
  purchaseDate: '6/15/1999',
  purchasePrice: String(PURCHASE_PRICE_CENTS / 100),
  closingCosts: { 'Title fees': String(TITLE_FEES_CENTS / 100) },
};

test('25 years of records go from a messy sheet to a new account with the same basis', async ({
  page,
  user,
  stack,
  openBrowser,
}) => {
  test.slow();
  const sheet = createMessySheet();
  const basisCents = PURCHASE_PRICE_CENTS + TITLE_FEES_CENTS + sheet.improvementCents + sheet.unclearCents;
  const expectedBasis = (basisCents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
  const invoice = await aPdf(['Roof paid in full']);

  await test.step('import the sheet', async () => {
    await signIn(page, user);
    await completeWizard(page, OAK_LANE);
    await getButton(page, 'Import').click();
    await pickFiles(page, 'Choose a file', { 'House.csv': sheet.bytes });
    await expect(page.getByText(/Left out. It looks like the price of the home/)).toBeVisible();
    await getButton(page, 'Import 300 expenses').click();
    await getButton(page, 'Go to the overview').click();
  });

  await test.step('classify the Unsure rows in bulk', async () => {
    await page.getByRole('button', { name: /^Decide on 75 Unsure items/ }).click();
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await getButton(page, 'Classify').click();
    await page.getByRole('radio', { name: /^Improvement/ }).click();
    await expect(getFigure(page, 'Adjusted basis')).toHaveText(expectedBasis);
    await getButton(page, 'Clear filters').click();
  });

  await test.step('attach receipts', async () => {
    await page.getByLabel('Search expenses').fill('roof crew 2024');
    await page.getByRole('button', { name: /^New roof.*Crew 2024/ }).click();
    await pickFiles(page, 'Pick photo', { 'Receipt.jpg': aPicture() });
    await expect(page.getByRole('button', { name: /^Receipt/ })).toBeVisible();
    await pickFiles(page, 'Pick PDF', { 'Invoice.pdf': invoice });
    await expect(page.getByRole('button', { name: /^Invoice/ })).toBeVisible();
    await getButton(page, 'Save').click();
  });

  await test.step('export the PDF with exhibits', async () => {
    await openTab(page, 'Export');
    await page.getByRole('checkbox', { name: /Include receipts/ }).check();
    const [report] = await downloadFiles(page, 'Export');
    const pages = readPdfPages(report!.bytes);
    expect(pages[0]!.text).toContain(`Adjusted basis ${expectedBasis}`);
    expect(pages.map(({ text }) => text).join(' ')).toMatch(/New roof.{0,60}Exhibits 1–2/);
    expect(pages.at(-2)!.pictures).toHaveLength(1);
    expect(pages.at(-1)!.text).toContain('Roof paid in full');
  });

  const archive = await test.step('download everything, then delete the account', async () => {
    await getButton(page, 'Settings').click();
    await page.getByRole('button', { name: /^Delete account/ }).click();
    await getButton(page, 'Download everything').click();
    await page.waitForURL('/archive');
    const [download] = await downloadFiles(page, 'Download everything');
    await getButton(page, 'Back').click();
    await getField(page, 'Type DELETE to confirm').fill('DELETE');
    await getButton(page, 'Delete my account').click();
    await expect(page.getByText(/Your account was deleted/)).toBeVisible();
    return download!;
  });

  await test.step('restore into a new account', async () => {
    const newPage = await openBrowser(await signUp(stack));
    await newPage.getByRole('button', { name: /restore/i }).click();
    await newPage.waitForURL('/archive');
    await pickFiles(newPage, 'Restore from an archive', { [archive.name]: archive.bytes });
    await getButton(newPage, 'See your homes').click();
    await newPage.getByRole('button', { name: /^Oak Lane/ }).click();
    await expect(getFigure(newPage, 'Adjusted basis')).toHaveText(expectedBasis);

    await openTab(newPage, 'Documents');
    await newPage.getByRole('button', { name: /^Invoice/ }).click();
    const [restoredInvoice] = await downloadFiles(newPage, 'Download');
    expect(restoredInvoice!.bytes).toEqual(Buffer.from(invoice));
  });
});
