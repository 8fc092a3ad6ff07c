import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/steps';
import { aHomeWithRoof } from '../support/records';

test('a browser that denies storage gets an explanation', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
  });

  await page.goto('/');

  await expect(page.getByRole('alert')).toContainText('Your records could not be opened');
  await expectAccessible(page);
});

test('after a render error, "Try again" returns to the records', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  // The expense form generates its row id while it renders.
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('randomUUID is unavailable');
    };
  });
  await getButton(page, 'Add expense').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => Reflect.deleteProperty(crypto, 'randomUUID'));

  await getButton(page, 'Try again').click();

  await expect(page.getByText('$428,000')).toBeVisible();
});
