import { nextMail } from '../../dev/stack/mail-catcher';
import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import {
  addExpense,
  completeWizard,
  enterSale,
  getButton,
  getField,
  getFigure,
  openTab,
  ROOF,
  waitForSync,
} from '../support/browser/steps';
import { pdfText } from '../support/pdf-text';
import { newCredentials } from '../support/users';

test('a new owner goes from sign-up to a PDF, and a second device shows the same', async ({
  page,
  stack,
  openBrowser,
}) => {
  const credentials = newCredentials();
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await getField(page, 'Email').fill(credentials.email);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Create account').click();
  await getField(page, 'Code').fill((await nextMail(stack, credentials.email)).code);
  await getButton(page, 'Confirm email').click();

  await completeWizard(page);
  await addExpense(page, ROOF);
  await enterSale(page);
  await getButton(page, 'Save estimate').click();
  await openTab(page, 'Export');
  const [report] = await downloadFiles(page, 'Export');

  const [firstPageText] = pdfText(report!.bytes);
  expect(firstPageText).toMatch(/Adjusted basis \$428,000/);
  expect(firstPageText).toMatch(/Estimated taxable gain \$82,000/);

  await openTab(page, 'Overview');
  await waitForSync(page);
  const secondPage = await openBrowser(credentials);
  await secondPage.getByText('Maple Street').click();
  await expect(getFigure(secondPage, 'Adjusted basis')).toHaveText('$428,000');
  await openTab(secondPage, 'Sale estimate');
  await expect(getFigure(secondPage, 'Estimated taxable gain')).toHaveText('$82,000');
});
