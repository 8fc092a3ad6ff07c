import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { putHome, requestOk, type Credentials, type User } from '../../../dev/stack/api';
import type { PropertyRecords } from '../../../src/core/records/property-records';
import { settingsRow } from '../records';
import { sharedStack, type StackAddresses } from '../stack';
import { signUp } from '../users';
import { guardContext } from './guard';
import { signIn } from './sign-in';

interface Fixtures {
  /** `test.use({ entry: 'dev' })` gives the build with the dev entry's stand-ins. */
  entry: 'production' | 'dev';
  stack: StackAddresses;
  /** Anything left here at the end fails the test. */
  pageProblems: string[];
  /** A new, confirmed account that holds nothing. */
  user: User;
  /** Gives `user` the home, signs `page` in, and opens `path` under the home's address. */
  openHome(home: PropertyRecords, options?: { path?: string; files?: Record<string, Uint8Array> }): Promise<void>;
  /** Another device: a browser that shares nothing with `page`, signed in if credentials are given. */
  openBrowser(credentials?: Credentials, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  entry: ['production', { option: true }],
  baseURL: ({ entry }, provide) => provide(JSON.parse(process.env.APP_URLS!)[entry]),
  stack: ({}, provide) => provide(sharedStack()),
  user: async ({ stack }, provide) => provide(await signUp(stack)),

  pageProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'what the pages did wrong').toEqual([]);
  },

  context: async ({ context, baseURL, pageProblems }, provide) => {
    await guardContext(context, baseURL!, pageProblems);
    await provide(context);
  },

  openHome: ({ page, user }, provide) =>
    provide(async (home, { path = '', files } = {}) => {
      await requestOk(user, 'PUT /account/settings', { row: settingsRow({ id: user.userId }) });
      await putHome(user, home, files);
      await signIn(page, user);
      await page.getByText(home.property.nickname).first().click();
      await page.waitForURL(`/homes/${home.property.id}`);
      if (path) await page.goto(`/homes/${home.property.id}${path}`);
    }),

  openBrowser: async ({ browser, baseURL, pageProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (credentials, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await guardContext(context, baseURL!, pageProblems);
      const page = await context.newPage();
      if (credentials) await signIn(page, credentials);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
