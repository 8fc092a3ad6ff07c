import type { Page } from '@playwright/test';

import { requestOk, type Credentials } from '../../dev/stack/api';
import { nextMail } from '../../dev/stack/mail-catcher';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField } from '../support/browser/steps';
import { aHomeWithRoof } from '../support/records';
import { newCredentials } from '../support/users';

const getWizardHeading = (page: Page) => page.getByRole('heading', { name: 'Add a property' });

async function submitCredentials(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('sign-up rejects a password of 11 characters', async ({ page }) => {
  await page.goto('/sign-up');
  await submitCredentials(page, { ...newCredentials(), password: 'elevenchars' });

  await expect(getField(page, 'Password')).toHaveAccessibleDescription('Use at least 12 characters.');
  await expectAccessible(page);
});

test('a wrong password shows an inline error', async ({ page, user }) => {
  await page.goto('/sign-in');
  await submitCredentials(page, { ...user, password: 'not the right password' });

  await expect(page.getByRole('alert')).toContainText('password');
  await expectAccessible(page);
});

test('signing in with no network shows an inline error', async ({ page, context, user }) => {
  await page.goto('/sign-in');
  await context.setOffline(true);
  await submitCredentials(page, user);

  await expect(page.getByRole('alert')).toContainText(/connect|offline/i);
});

test('signing in with an unconfirmed address asks for the mailed code', async ({ page, stack }) => {
  const credentials = newCredentials();
  await requestOk(stack, 'POST /auth/sign-up', credentials);
  await page.goto('/sign-in');
  await submitCredentials(page, credentials);

  await expect(page.getByRole('alert')).toContainText('not confirmed');
  await expect(getField(page, 'Code')).toBeVisible();
  await expectAccessible(page);
});

test('a sign-up link works in a browser that did not request it', async ({ page, stack }) => {
  const credentials = newCredentials();
  await requestOk(stack, 'POST /auth/sign-up', credentials);
  await page.goto((await nextMail(stack, credentials.email)).link);
  await getField(page, 'Password').fill(credentials.password);
  await expectAccessible(page);
  await getButton(page, 'Confirm email').click();

  await expect(getWizardHeading(page)).toBeVisible();
});

test('a magic link opened three times still works, once', async ({ page, stack, user, openBrowser }) => {
  await page.goto('/magic-link');
  await getField(page, 'Email').fill(user.email);
  await expectAccessible(page);
  await getButton(page, 'Send the email').click();
  const { link } = await nextMail(stack, user.email);
  for (let openCount = 0; openCount < 3; openCount += 1) await page.goto(link);
  await getButton(page, 'Sign in').click();
  await expect(getWizardHeading(page)).toBeVisible();

  const secondPage = await openBrowser();
  await secondPage.goto(link);
  await getButton(secondPage, 'Sign in').click();
  await expect(secondPage.getByRole('alert')).toBeVisible();
});

test('a password reset signs the other devices out', async ({ page, stack, user, openHome, openBrowser }) => {
  await openHome(aHomeWithRoof());
  const secondPage = await openBrowser();
  await secondPage.goto('/reset-password');
  await getField(secondPage, 'Email').fill(user.email.toUpperCase());
  await getButton(secondPage, 'Send the email').click();
  const { code } = await nextMail(stack, user.email);
  await getField(secondPage, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await getField(secondPage, 'New password').fill('a different long password');
  await expectAccessible(secondPage);
  await getButton(secondPage, 'Set password').click();
  await expect(secondPage.getByText('$428,000')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/You were signed out/)).toBeVisible();
});
