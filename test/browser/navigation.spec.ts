import type { Page } from '@playwright/test';

import { putHome } from '../../dev/stack/api';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField, getFigure, openTab } from '../support/browser/steps';
import { aHome, aHomeWithRoof, aProperty } from '../support/records';

/** Unlike `page.goBack()`, this does not wait for a navigation that the page may cancel. */
async function pressBrowserBack(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

test('a deep link opens its screen after Sign-in', async ({ page, user }) => {
  const home = aHomeWithRoof();
  const roof = home.expenses[0]!;
  await putHome(user, home);
  await page.goto(`/homes/${home.property.id}/expenses/${roof.id}`);
  await getField(page, 'Email').fill(user.email);
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Sign in').click();

  await expect(getField(page, 'Title')).toHaveValue(roof.title);
});

test('after a page load, Back leads to the dashboard and then to Properties', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof(), { path: '/edit' });

  await getButton(page, 'Back').click();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
  await getButton(page, 'All properties').click();
  await expect(page).toHaveTitle(/^Properties/);
  await expectAccessible(page);
});

test('browser history covers homes and tabs', async ({ page, user, openHome }) => {
  const cabin = aHome({ property: aProperty({ nickname: 'Cabin' }) });
  await putHome(user, cabin);
  await openHome(aHomeWithRoof());
  await page.goBack();
  await page.getByRole('button', { name: /^Cabin/ }).click();
  await openTab(page, 'Export');
  await expect(page).toHaveURL(`/homes/${cabin.property.id}/export`);

  await page.goBack();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$408,000');
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'Export', selected: true })).toBeVisible();
});

test('an unknown URL offers a way back to Properties', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await page.goto('/no-such-page');
  await expect(page.getByText('There is nothing here')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Go to your properties').click();
  await expect(page.getByText('$428,000')).toBeVisible();
});

test.describe('a form with unsaved changes', () => {
  test.beforeEach(async ({ page, openHome }) => {
    await openHome(aHomeWithRoof());
    await getButton(page, 'Edit property').click();
    await getField(page, 'Nickname').fill('Lake house');
  });

  test('stays open after the browser’s Back and "Keep editing"', async ({ page }) => {
    await pressBrowserBack(page);
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Nickname')).toHaveValue('Lake house');
    await expect(page).toHaveURL(/\/edit$/);
  });

  test('closes after the browser’s Back and "Discard"', async ({ page }) => {
    await pressBrowserBack(page);
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('heading', { name: 'Maple Street' })).toBeVisible();
  });

  test('keeps its text through a reload', async ({ page }) => {
    await expectAccessible(page);
    await page.reload();

    await expect(getField(page, 'Nickname')).toHaveValue('Lake house');
  });
});
