import { unzipSync } from 'fflate';

import { expectAccessible } from '../support/browser/accessibility';
import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { signIn } from '../support/browser/sign-in';
import { getButton } from '../support/browser/steps';
import { zipFrozenArchive } from '../support/frozen-archive';
import { aPicture, documentsOf } from '../support/receipts';
import { aHome, anExpense } from '../support/records';

test('Download everything fetches the receipts that are only on the server', async ({ page, openHome }) => {
  const roof = anExpense();
  const photo = aPicture();
  const { documents, files } = documentsOf({ expenseId: roof.id, bytes: photo });
  await openHome(aHome({ expenses: [roof], documents }), { files, path: '/export' });
  await page.getByRole('button', { name: /^Download everything/ }).click();

  const [archive] = await downloadFiles(page, 'Download everything');

  expect(unzipSync(archive!.bytes)['Maple Street/Documents/001 2018-05-10 New roof - Receipt.jpg']).toEqual(photo);
  await expect(page.getByText('Your file is ready')).toBeInViewport();
  await expectAccessible(page);
});

test.describe('a new account', () => {
  test.beforeEach(async ({ page, user }) => {
    await signIn(page, user);
    await page.getByRole('button', { name: /restore/i }).click();
    await page.waitForURL('/archive');
  });

  test('refuses a truncated archive', async ({ page }) => {
    await pickFiles(page, 'Restore from an archive', { 'truncated.zip': zipFrozenArchive().subarray(0, -30) });
    await expect(page.getByRole('alert')).toHaveText(/damaged.*Nothing was changed/);
  });

  test('restores an intact archive', async ({ page }) => {
    await pickFiles(page, 'Restore from an archive', { 'records.zip': zipFrozenArchive() });

    await expect(page.getByText('Restored 9 records.')).toBeInViewport();
    await expectAccessible(page);
    await getButton(page, 'See your homes').click();
    await expect(page.getByText('$426,951.40')).toBeVisible();
  });
});
