import type { Locator, Page } from '@playwright/test';

import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { signIn } from '../support/browser/sign-in';
import { getButton, getField, getFigure } from '../support/browser/steps';

const MAX_TAB_PRESSES = 30;

async function focusWithTabKey(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

async function typeWithKeyboard(page: Page, label: string, text: string) {
  await focusWithTabKey(getField(page, label));
  await page.keyboard.type(text);
}

async function pressWithKeyboard(target: Locator) {
  await focusWithTabKey(target);
  await target.page().keyboard.press('Space');
}

async function goToNextStep(page: Page) {
  await expectAccessible(page);
  await pressWithKeyboard(getButton(page, 'Next'));
}

test('the wizard can be completed with the keyboard alone', async ({ page, user }) => {
  await signIn(page, user);
  await typeWithKeyboard(page, 'Nickname', 'Maple Street');
  await goToNextStep(page);
  await typeWithKeyboard(page, 'Purchase date', '6/15/10');
  await typeWithKeyboard(page, 'Purchase price', '400000');
  await goToNextStep(page);
  await typeWithKeyboard(page, 'Legal', '8000');
  await goToNextStep(page);
  await goToNextStep(page);
  await pressWithKeyboard(page.getByRole('checkbox'));
  await expectAccessible(page);
  await pressWithKeyboard(getButton(page, 'Save property'));

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$408,000');
  await expectAccessible(page);
});

test('a date from the browser’s picker fills the date field', async ({ page, user }) => {
  await signIn(page, user);
  await getField(page, 'Nickname').fill('Maple Street');
  await getButton(page, 'Next').click();

  // The picker's popup is outside the page, so the test sets the input that the popup would set.
  await page.locator('input[type=date]').fill('2010-01-01');

  await expect(getField(page, 'Purchase date')).toHaveValue('01/01/2010');
});
