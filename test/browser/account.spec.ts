import type { Page } from '@playwright/test';

import { request } from '../../dev/stack/api';
import { query } from '../../dev/stack/database';
import { nextMail } from '../../dev/stack/mail-catcher';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { signIn } from '../support/browser/sign-in';
import { getButton, getField } from '../support/browser/steps';
import { aHomeWithRoof } from '../support/records';
import { sharedStack } from '../support/stack';
import { newCredentials, signUp } from '../support/users';

async function hasAccountDatabase(page: Page, userId: string) {
  const databases = await page.evaluate(() => indexedDB.databases());
  return databases.some(({ name }) => name?.includes(userId));
}

test.beforeEach(async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await getButton(page, 'Settings').click();
});

test('a changed password signs in', async ({ page, stack, user }) => {
  const password = 'a different long password';
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill(password);
  await expectAccessible(page);
  await getButton(page, 'Change password').click();

  await expect(page.getByText('Your password is changed.')).toBeVisible();
  expect((await request(stack, 'POST /auth/sign-in', { email: user.email, password })).status).toBe(200);
});

test('the email address changes once the new one is confirmed', async ({ page, stack, user }) => {
  const { email } = newCredentials();
  await page.getByRole('button', { name: /^Email address/ }).click();
  await getField(page, 'New email').fill(email);
  await getField(page, 'Password').fill(user.password);
  await expectAccessible(page);
  await getButton(page, 'Send a code').click();
  await getField(page, 'Code').fill((await nextMail(stack, email)).code);
  await getButton(page, 'Confirm email').click();

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await expectAccessible(page);
});

test('"Sign out other devices" returns a second browser to Sign-in', async ({ page, user, openBrowser }) => {
  const secondPage = await openBrowser(user);
  await getButton(page, 'Sign out other devices').click();
  await expectAccessible(page);
  await getButton(page, 'Sign them out').click();
  await expect(page.getByText('Your other devices are signed out.')).toBeVisible();

  await secondPage.reload();
  await expect(secondPage.getByText(/You were signed out/)).toBeVisible();
});

test('signing out deletes the local database', async ({ page, user }) => {
  expect(await hasAccountDatabase(page, user.userId)).toBe(true);
  await getButton(page, 'Sign out').click();

  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => hasAccountDatabase(page, user.userId)).toBe(false);
});

test('deleting the account deletes the local database of a second browser', async ({ page, user, openBrowser }) => {
  const secondPage = await openBrowser(user);
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText(/Your account was deleted/)).toBeVisible();

  await secondPage.reload();
  await expect(secondPage).toHaveURL('/sign-in');
  await expect.poll(() => hasAccountDatabase(secondPage, user.userId)).toBe(false);
});

test('a deletion is confirmed on a device that also holds an orphaned account', async ({ page, user, stack }) => {
  await query(sharedStack().databaseUrl, 'DELETE FROM users WHERE id = $1', [user.userId]);
  await page.reload();
  await expect(page).toHaveURL(/\/sign-in/);
  await signIn(page, await signUp(stack));
  await page.goto('/settings/delete-account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');

  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(getButton(page, 'Remove from this device')).toBeVisible();
});
