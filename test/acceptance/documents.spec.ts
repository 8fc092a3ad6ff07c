import { existsSync } from 'node:fs';
import path from 'node:path';

import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { getButton, openTab, startExpense } from '../support/browser/steps';
import { aPdf, aPicture, documentsOf } from '../support/receipts';
import { aHome, anExpense } from '../support/records';

const HEATER = {
  title: 'New water heater',
  amount: '1,800',
  date: '3/9/2021',
  classification: 'Improvement',
} as const;

test('check 8: an expense with a photo, added offline, is pending, then uploaded and on a second device', async ({
  page,
  context,
  user,
  openHome,
  openBrowser,
}) => {
  await openHome(aHome());
  await expect(page.getByText('All changes synced').last()).toBeVisible();
  await context.setOffline(true);
  await startExpense(page, HEATER);
  await pickFiles(page, 'Pick photo', { 'Heater receipt.jpg': aPicture() });
  await expect(page.getByRole('button', { name: 'Remove Heater receipt' })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /New water heater.*Pending/ })).toBeVisible();

  await openTab(page, 'Documents');
  const tile = page.getByRole('button', { name: 'Heater receipt' });
  await expect(tile).toContainText('Pending');
  await context.setOffline(false);
  await expect(tile).toContainText('Uploaded');

  const secondDevice = await openBrowser(user);
  await secondDevice.getByText('Maple Street').first().click();
  await secondDevice.getByRole('button', { name: /New water heater.*1 document/ }).click();
  await secondDevice.getByRole('button', { name: /^Heater receipt/ }).click();
  await expect(secondDevice.getByRole('img', { name: 'Heater receipt' })).toHaveJSProperty('naturalHeight', 400);
});

test.describe(() => {
  // A browser never refuses access to photos, so the dev entry's stand-in does.
  test.use({ entry: 'dev' });

  test('check 9: with photos denied there is an explanation with "Open settings", and the PDF picker works', async ({
    page,
    openHome,
  }) => {
    await openHome(aHome());
    await page.evaluate(() => localStorage.setItem('photoAccess', 'denied'));
    await startExpense(page, HEATER);
    await page.getByRole('button', { name: 'Pick photo' }).click();
    await expect(page.getByRole('alert')).toContainText('not allowed to use your photos');
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await expectAccessible(page);

    await pickFiles(page, 'Pick PDF', { 'Plumber.pdf': await aPdf(['Invoice']) });
    await expect(page.getByRole('button', { name: 'Remove Plumber' })).toBeVisible();
    await getButton(page, 'Save').click();
    await openTab(page, 'Documents');
    await expect(page.getByRole('button', { name: 'Plumber' })).toContainText('Uploaded');
  });
});

test('check 11: deleting an expense and its 2 documents removes them from Documents and from storage', async ({
  page,
  stack,
  user,
  openHome,
}) => {
  const roof = anExpense();
  const { documents, files } = documentsOf(
    { name: 'Shingles', expenseId: roof.id, bytes: aPicture() },
    { name: 'Contract', expenseId: roof.id, bytes: await aPdf(['Contract']) },
    { name: 'Deed', bytes: await aPdf(['Deed']) },
  );
  const listStoredNames = () =>
    documents
      .filter(({ id }) => existsSync(path.join(stack.filesDir, 'users', user.userId, 'docs', id)))
      .map(({ name }) => name);
  await openHome(aHome({ expenses: [roof], documents }), { files });
  expect(listStoredNames()).toEqual(['Shingles', 'Contract', 'Deed']);

  await page.getByRole('button', { name: /New roof.*2 documents/ }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await page.getByRole('button', { name: 'Delete documents' }).click();

  await openTab(page, 'Documents');
  await expect(page.getByRole('button', { name: /Uploaded/ })).toHaveText([/Deed/]);
  await expect.poll(listStoredNames).toEqual(['Deed']);
});
