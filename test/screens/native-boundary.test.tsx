import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import { createMemoryServices } from '../support/memory-services';
import { aHome } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function openNewExpense() {
  const home = aHome();
  await renderApp(`/homes/${home.property.id}/expenses/new`, { homes: [home] });
}

async function enterValidExpense() {
  await type('Title', 'New roof');
  await type('Amount', '20,000');
}

describe('the splash screen', () => {
  test('is hidden once the records are open', async () => {
    await renderApp('/', { homes: [aHome()] });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('is hidden when the storage cannot be opened', async () => {
    const openSessionJournal = () => Promise.reject(new Error('The keychain is unavailable.'));

    await renderApp('/', { services: { ...createMemoryServices(), openSessionJournal } });

    expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('the screen reader', () => {
  test('announces a toast', async () => {
    await openNewExpense();
    await enterValidExpense();

    await press('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Expense saved.');
  });

  test('announces a failure', async () => {
    await renderApp('/sign-in', { services: createMemoryServices() });
    await type('Email', 'owner@example.com');
    await type('Password', 'twenty years of receipts');

    await press('Sign in');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/connection/i));
  });
});

test('a re-enabled button passes `disabled: false` to its native view, which Android requires', async () => {
  await openNewExpense();
  expect(screen.getByRole('button', { name: 'Save and add another' })).toBeDisabled();

  await enterValidExpense();

  expect(screen.getByRole('button', { name: 'Save and add another' }).props.accessibilityState.disabled).toBe(false);
});

test('a worksheet label cannot shrink, which Yoga requires to wrap the amount beside it', async () => {
  const home = aHome();

  await renderApp(`/homes/${home.property.id}`, { homes: [home] });

  expect(screen.getByText('Purchase price')).toHaveStyle({ flexShrink: 0, maxWidth: '100%' });
});
