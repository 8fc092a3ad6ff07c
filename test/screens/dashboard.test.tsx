import { screen } from 'expo-router/testing-library';

import { adjustedBasis } from '../../src/core/basis/adjusted-basis';
import { aDocument, aHome, anAdjustment, anExpense, aProperty, dollars, fileFields } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

const receipt = new TextEncoder().encode('%PDF-1.4 a receipt');
const roof = anExpense({ title: 'New roof', date: '2018-05-01' });
const faucet = anExpense({
  title: 'Faucet fix',
  date: '2020-02-03',
  amountCents: dollars(500),
  category: 'plumbing',
  classification: 'repair',
});
const deck = anExpense({
  title: 'Deck',
  date: '2020',
  amountCents: dollars(3_000),
  category: 'additions',
  classification: 'unsure',
});
const fence = anExpense({
  title: 'Fence',
  date: '2012-07',
  amountCents: dollars(2_000),
  category: 'exterior',
  classification: 'unsure',
});
const invoice = aDocument({ expenseId: roof.id, ...fileFields(receipt), mime: 'application/pdf' });
const home = aHome({ expenses: [roof, faucet, deck, fence], documents: [invoice] });
const cabin = aHome({ property: aProperty({ nickname: 'Cabin', purchaseDate: '2015-01-01' }) });

const open = (state = {}) => renderApp(`/homes/${home.property.id}`, { homes: [home, cabin], ...state });
const basisCard = () => screen.getByLabelText('Adjusted basis');
const listed = () => ['New roof', 'Faucet fix', 'Deck', 'Fence'].filter((title) => screen.queryByText(title));

test('the basis is shown with its arithmetic, and what is not counted says so', async () => {
  await open();
  expect(basisCard()).toHaveTextContent(
    'Adjusted basis$428,000Purchase price$400,000Closing costs+$8,000Improvements+$20,000',
  );
  expect(screen.getByRole('button', { name: /Faucet fix/ })).toHaveTextContent(
    'Faucet fix$500Feb 3, 2020 · PlumbingRepair, not counted',
  );
  expect(screen.getAllByText('Unsure, not counted')).toHaveLength(2);
  await press(/^Closing costs/);
  expect(screen.getByText(/a cash buyer would have paid/)).toBeOnTheScreen();
});

test('filters narrow the list and never the basis', async () => {
  await open();
  await press('2020', 'radio');
  expect(listed()).toEqual(['Faucet fix', 'Deck']);
  await press('All categories');
  await press('Roofing', 'radio');
  expect(screen.getByText('No expense fits Roofing, 2020.')).toBeOnTheScreen();
  expect(basisCard()).toHaveTextContent(/\$428,000/);
  await press('Clear filters');
  await type('Search expenses', '2,000');
  expect(listed()).toEqual(['New roof', 'Fence']);
});

test('a bar of the chart filters the list', async () => {
  await open();
  await press('By year', 'radio');
  await press(/^2018/);
  expect(listed()).toEqual(['New roof']);
});

test('the to-do card leads to the Unsure items, which are settled together', async () => {
  await open();
  await press('Decide on 2 Unsure items');
  await press('Select');
  await press('Select all');
  await press('Classify');
  await press(/Adds to the basis/, 'radio');
  expect(basisCard()).toHaveTextContent(/\$433,000/);
});

test('a row that the filter hides is left alone, though it was selected', async () => {
  const { device } = await open();
  await press('Select');
  await press('Select all');
  await press('2018', 'radio');
  await press('Delete');
  await press('Keep documents');
  expect(device.home(home.property.id).expenses).toHaveLength(3);
  expect(device.home(home.property.id).documents).toHaveLength(1);
  expect(basisCard()).toHaveTextContent(/\$408,000/);
});

describe('moving to another property', () => {
  async function moveToCabin(title: RegExp) {
    await press('Select');
    await press(title, 'checkbox');
    await press('Move');
    await press(/Cabin/, 'radio');
  }

  test('takes the receipt and the credit along', async () => {
    const credit = anAdjustment({
      propertyId: home.property.id,
      kind: 'energy_credit',
      amountCents: dollars(500),
      expenseId: roof.id,
    });
    const { device } = await open({
      homes: [{ ...home, adjustments: [credit] }, cabin],
      files: { [invoice.id]: receipt },
    });
    await moveToCabin(/New roof/);

    const [from, to] = [home, cabin].map(({ property }) => device.home(property.id));
    expect(adjustedBasis(from).adjustedBasisCents).toBe(dollars(408_000));
    expect(adjustedBasis(to).adjustedBasisCents).toBe(dollars(427_500));
    expect(to.documents).toMatchObject([{ expenseId: to.expenses[0].id }]);
    expect(await device.account.files.read(to.documents[0])).toEqual({ ok: true, value: receipt });
  });

  test('moves nothing when a receipt is not on this device', async () => {
    const { device } = await open();
    await moveToCabin(/New roof/);
    expect(screen.getByText(/Nothing was moved/)).toBeOnTheScreen();
    expect(device.status().pendingChangeCount).toBe(0);
  });

  test('refuses work from before that home was bought', async () => {
    await open();
    await moveToCabin(/Fence/);
    expect(screen.getByText(/“Fence” is from before you got Cabin/)).toBeOnTheScreen();
  });
});

test('a row from a newer app marks the totals as incomplete', async () => {
  await open({ rows: [{ table: 'expenses', row: anExpense({ propertyId: home.property.id, format: 2 }) }] });
  expect(screen.getByText('These totals are incomplete')).toBeOnTheScreen();
});
