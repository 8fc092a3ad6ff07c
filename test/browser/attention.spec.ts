import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { addExpense, getButton, getField, getFigure, ROOF, waitForSync } from '../support/browser/steps';
import { aHome, aHomeWithRoof, anExpense } from '../support/records';

async function changeRoofAmount(page: Page, amount: string) {
  const roofRow = page.getByRole('button', { name: /^New roof.*Improvement/ });
  await roofRow.click();
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Save').click();
  await expect(roofRow).toContainText(amount);
}

test('an expense changed on two devices counts once, and the chosen version reaches both', async ({
  page,
  context,
  user,
  openHome,
  openBrowser,
}) => {
  await openHome(aHomeWithRoof());
  const secondDevice = await openBrowser(user);
  await secondDevice.getByText('Maple Street').first().click();
  await context.setOffline(true);
  await changeRoofAmount(page, '21,000');
  await changeRoofAmount(secondDevice, '25,000');
  await waitForSync(secondDevice);
  await context.setOffline(false);
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$433,000');

  await getButton(page, 'Review').click();
  await expect(page.getByText('Changed on two devices')).toBeVisible();
  await expect(page.getByRole('group', { name: 'In use now' })).toContainText('$25,000');
  await expect(page.getByRole('group', { name: 'The other version' })).toContainText('$21,000');
  await expectAccessible(page);
  await getButton(page, 'Keep this one: the other version').click();
  await getButton(page, 'Done').click();
  await waitForSync(page);

  await secondDevice.reload();
  await expect(getFigure(secondDevice, 'Adjusted basis')).toHaveText('$429,000');
  await expect(getButton(secondDevice, 'Review')).toBeHidden();
});

test('a change that the server refuses is kept, and counts after "Try again"', async ({ page, openHome }) => {
  await openHome(aHome());
  await page.route('**/records', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"amountCents":2000000', '"amountCents":-1') }),
  );
  await addExpense(page, ROOF);
  await getButton(page, 'Review').click();
  await getButton(page, 'What you saved').click();
  await expect(page.getByRole('group', { name: 'New roof' })).toContainText('$20,000');
  await expectAccessible(page);

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Done').click();

  await waitForSync(page);
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
});

test.describe('Recently deleted', () => {
  test.beforeEach(async ({ page, openHome }) => {
    await openHome(aHome({ expenses: [anExpense({ deleted: true })] }));
    await expect(getFigure(page, 'Adjusted basis')).toHaveText('$408,000');
    await page.goto('/deleted');
    await expect(page.getByText('New roof')).toBeVisible();
  });

  test('restores an expense to the basis', async ({ page }) => {
    await expectAccessible(page);
    await getButton(page, 'Restore New roof').click();
    await expect(page.getByText('Nothing is deleted')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('$428,000')).toBeVisible();
  });

  test('deletes an expense forever', async ({ page }) => {
    await getButton(page, 'Delete forever: New roof').click();
    await expectAccessible(page);
    await getButton(page, 'Yes, delete forever').click();
    await expect(page.getByText('Nothing is deleted')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('$408,000')).toBeVisible();
  });
});
