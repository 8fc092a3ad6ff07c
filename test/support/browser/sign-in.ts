import type { Page } from '@playwright/test';

import type { Credentials } from '../../../dev/stack/api';

export async function signIn(page: Page, { email, password }: Credentials) {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}
