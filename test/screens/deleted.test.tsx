import { screen } from 'expo-router/testing-library';

import { aHome, anExpense, aProperty } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

const maple = aHome({ expenses: [anExpense({ deleted: true })] });
const cabin = aHome({
  property: aProperty({ nickname: 'Cabin', deleted: true }),
  expenses: [anExpense({ title: 'Dock' })],
});

test('an expense and a property are restored, the property with its records', async () => {
  const { device } = await renderApp('/deleted', { homes: [maple, cabin] });
  expect(screen.getByText('May 10, 2018 · Expense at Maple Street')).toBeOnTheScreen();
  await press('Restore New roof');
  await press('Restore Cabin');
  expect(device.home(maple.property.id).expenses).toMatchObject([{ title: 'New roof' }]);
  expect(device.home(cabin.property.id).expenses).toMatchObject([{ title: 'Dock' }]);
  expect(screen.getByText('Nothing is deleted')).toBeOnTheScreen();
});

test('"Delete forever" says what goes, and erases only that', async () => {
  const { device } = await renderApp('/deleted', { homes: [maple, cabin] });
  await press('Delete forever: Cabin');
  expect(screen.getByText(/with all its expenses and documents.*cannot be undone/)).toBeOnTheScreen();
  await press('Cancel');
  expect(device.records().recentlyDeleted).toHaveLength(2);

  await press('Delete forever: Cabin');
  await press('Yes, delete forever');
  expect(device.records().recentlyDeleted).toMatchObject([{ row: { title: 'New roof' } }]);
});

test('a restore that cannot be written says so', async () => {
  const { device } = await renderApp('/deleted', { homes: [maple] });
  device.services.setStorageFull(true);
  await press('Restore New roof');
  expect(screen.getByText(/full|room|space/)).toBeOnTheScreen();
  expect(device.records().recentlyDeleted).toHaveLength(1);
});

test('a long list can be searched', async () => {
  const expenses = Array.from({ length: 12 }, (_, at) => anExpense({ title: `Job ${at + 1}`, deleted: true }));
  await renderApp('/deleted', { homes: [aHome({ expenses })] });
  await type('Search by name', 'job 12');
  expect(screen.getAllByText(/^Job/)).toHaveLength(1);
});
