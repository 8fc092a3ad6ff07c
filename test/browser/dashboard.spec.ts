import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { getButton, openTab } from '../support/browser/steps';
import { resizeViewport } from '../support/browser/viewport';
import { aLargeHome } from '../support/records';

test.beforeEach(({ openHome }) => openHome(aLargeHome(300)));

test('the search box keeps the focus while each keystroke filters the list', async ({ page }) => {
  await expectAccessible(page);
  await page.getByRole('searchbox').pressSequentially('job 112:');

  await expect(page.getByRole('heading', { name: '1 expense', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a button changes its appearance while it is pressed', async ({ page }) => {
  const button = getButton(page, 'Select');
  await button.hover();
  const hoveredImage = await button.screenshot();

  await page.mouse.down();

  expect(await button.screenshot()).not.toEqual(hoveredImage);
});

test('Escape closes a dialog and returns the focus to its button', async ({ page }) => {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await expectAccessible(page);
  await getButton(page, 'Move').click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Move')).toBeFocused();
});

test('the list stays virtualized while another tab is open', async ({ page }) => {
  await openTab(page, 'Export');
  await expect(page).toHaveURL(/\/export$/);
  await openTab(page, 'Overview');
  await expect(page.getByRole('searchbox')).toBeVisible();

  expect(await page.getByText(/^Job \d+/).count()).toBeLessThan(50);
});

test('the list keeps its scroll position after an expense is opened and closed', async ({ page }) => {
  await resizeViewport(page, { width: 1280, height: 800 });
  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.click(800, 400);
    await expect(page).toHaveURL(/\/expenses\//, { timeout: 2000 });
  }).toPass();
  const title = await page.getByRole('textbox', { name: 'Title' }).inputValue();
  await page.goBack();

  await expect(page.getByText(title)).toBeInViewport();
});
