import { screen } from 'expo-router/testing-library';

import { createMemoryServices } from '../support/memory-services';
import { aHomeWithRoof } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

test('Settings shows the account, the currency and the disclaimer, and keeps the default filing status', async () => {
  const { device } = await renderApp('/settings');
  for (const text of ['owner@example.com', 'US dollars (USD)', /does not give tax advice/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Default filing status: Single');
  await press('Married filing jointly', 'radio');
  expect(device.records().settings?.defaultFilingStatus).toBe('married_joint');
});

test('signing out with unsent work says how much, and stays unless told otherwise', async () => {
  const { pathname } = await renderApp('/settings');
  await press('Default filing status: Single');
  await press('Head of household', 'radio');
  await press('Sign out');
  expect(screen.getByText(/you would lose 1 unsent change/)).toBeOnTheScreen();
  await press('Stay signed in');
  expect(pathname()).toBe('/settings');

  await press('Sign out');
  await press('Sign out and lose it');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('deleting the account takes the word DELETE, and a connection', async () => {
  const { device } = await renderApp('/settings/delete-account', { homes: [aHomeWithRoof()] });
  await type('Type DELETE to confirm', 'yes');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');
  expect(screen.getByText(/connection/i)).toBeOnTheScreen();
  expect(device.records().properties.size).toBe(1);
});

test('Sign-in names a malformed address, and then a missing network', async () => {
  await renderApp('/', { services: createMemoryServices() });
  await type('Email', 'owner.example.com');
  await type('Password', 'correct horse battery staple');
  await press('Sign in');
  expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
  await type('Email', ' owner@example.com ');
  await press('Sign in');
  expect(screen.getByText(/connection/i)).toBeOnTheScreen();
});

test('when the server no longer knows the user, Sign-in offers the records on the device', async () => {
  const { pathname } = await renderApp('/', { homes: [aHomeWithRoof()], refusal: 'unknown_user' });
  await press('Download everything');
  expect(pathname()).toBe('/archive');
});

test('when the server no longer knows the user, Sign-up offers the records too', async () => {
  await renderApp('/sign-up', { homes: [aHomeWithRoof()], refusal: 'unknown_user' });
  expect(screen.getByRole('button', { name: 'Download everything' })).toBeOnTheScreen();
});

test('the records of an unknown user are removed from the device after a confirmation', async () => {
  const { device } = await renderApp('/', { homes: [aHomeWithRoof()], refusal: 'unknown_user' });
  await press('Remove from this device');
  expect(device.services.disk.text()).toContain('New roof');
  await press('Remove records');
  expect(device.services.disk.text()).not.toContain('New roof');
});

test('an email change link says that it needs a signed-in device', async () => {
  await renderApp('/mail-link?purpose=email-change&token=abc', { refusal: 'session_ended' });
  expect(screen.getByText(/works only where you are signed in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm email' })).toBeNull();
});
