import { screen } from 'expo-router/testing-library';

import { aConflict } from '../support/offline-device';
import { aHome, aHomeWithRoof, anExpense, aProperty, dollars } from '../support/records';
import { press, renderApp } from '../support/render-app';

const home = aHomeWithRoof();
const roof = home.expenses[0]!;

test.each([
  ['in use now', 20_000],
  ['the other version', 21_500],
])('of two versions, the user keeps the one that is %s', async (choice, amount) => {
  const loser = { ...roof, changeId: anExpense().changeId, amountCents: dollars(21_500) };
  const { device } = await renderApp('/attention', {
    homes: [home],
    rows: [aConflict({ table: 'expenses', row: loser })],
  });
  expect(screen.getByText('Changed on two devices')).toBeOnTheScreen();
  expect(screen.getByText('Expense at Maple Street')).toBeOnTheScreen();
  expect(screen.getByLabelText('In use now')).toHaveTextContent(/Amount\$20,000/);
  expect(screen.getByLabelText('The other version')).toHaveTextContent(/Amount\$21,500/);

  await press(`Keep this one: ${choice}`);
  expect(device.home().expenses).toMatchObject([{ amountCents: dollars(amount) }]);
  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen();
});

test('a conflict between a deletion and an edit says so', async () => {
  const loser = { ...roof, changeId: anExpense().changeId, deleted: true };
  await renderApp('/attention', { homes: [home], rows: [aConflict({ table: 'expenses', row: loser })] });
  expect(screen.getByText(/One device deleted this while another changed it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('The other version')).toHaveTextContent(/DeletedYes/);
});

describe('a refused change', () => {
  const row = anExpense({ propertyId: home.property.id, title: 'Deck', contractor: 'Birch & Sons' });
  const stored = { homes: [home], refused: [{ table: 'expenses' as const, row, message: 'The account is full.' }] };

  test('shows the reason and what was saved, and can be tried again', async () => {
    const { device } = await renderApp('/attention', stored);
    expect(screen.getByText('The account is full.')).toBeOnTheScreen();
    await press('What you saved');
    expect(screen.getByText('Birch & Sons')).toBeOnTheScreen();
    await press('Try again');
    expect(device.status().pendingChangeCount).toBe(1);
    expect(device.home().expenses).toHaveLength(2);
  });

  test('is discarded only after a question', async () => {
    const { device } = await renderApp('/attention', stored);
    await press('Discard');
    expect(device.records().needsAttention).toHaveLength(1);
    await press('Discard change');
    expect(device.records().needsAttention).toEqual([]);
    expect(device.home().expenses).toHaveLength(1);
  });
});

test.each([
  ['Restore Maple Street', 1],
  ['Leave it deleted', 0],
])('work under a deleted property is settled by "%s"', async (button, propertyCount) => {
  const deleted = aHome({ property: aProperty({ deleted: true }), expenses: [anExpense()] });
  const lateWork = [{ table: 'expenses' as const, row: deleted.expenses[0]! }];
  const { device } = await renderApp('/attention', { homes: [deleted], lateWork });
  expect(screen.getByText(/another made 1 change in it/)).toBeOnTheScreen();
  await press(button);
  expect(device.records().properties.size).toBe(propertyCount);
  expect(device.records().needsAttention).toEqual([]);
});
