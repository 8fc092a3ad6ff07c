import { screen } from 'expo-router/testing-library';

import { anExpense, dollars } from '../support/records';
import { press, renderApp, type } from '../support/render-app';
import { adjusted, died, recordsOf, type Owner } from '../support/sales';
import { pickedPdf } from '../support/stand-in-pickers';
import { choose } from './sale-steps';

function openAdjustments(owner: Owner = {}, path = '') {
  const { home } = recordsOf(owner);
  return renderApp(`/homes/${home.property.id}/adjustments${path}`, { homes: [home] });
}

const basis = () => screen.getByLabelText('Adjusted basis');

test('a credit is added with its document, tied to the work, and lowers the basis', async () => {
  const { device, pickers } = await openAdjustments();
  expect(screen.getByText('No adjustments yet')).toBeOnTheScreen();
  await press('Add adjustment');
  await choose('Kind', /^Energy credit/);
  await type('Amount', '1,500');
  await type('Date', '2019');
  await choose('For which work', /^New roof/);
  expect(screen.getByText('This lowers your basis by $1,500.')).toBeOnTheScreen();
  pickers.willPick(pickedPdf());
  await press('Pick PDF');
  await press('Save');

  expect(screen.getByText('2019 · New roof · 1 document')).toBeOnTheScreen();
  expect(basis()).toHaveTextContent(/\$426,500/);
  const { adjustments, expenses, documents } = device.home();
  expect(adjustments).toMatchObject([
    { id: documents[0]!.adjustmentId, amountCents: dollars(1_500), expenseId: expenses[0]!.id },
  ]);
});

test('an adjustment is changed, and then deleted', async () => {
  const { device } = await openAdjustments({ adjustments: [adjusted('easement', 5_000)] });
  await press('Lowers basis');
  await type('Amount', '6,000');
  await press('Save');
  expect(basis()).toHaveTextContent(/\$422,000/);

  await press('Lowers basis');
  await press('Delete this adjustment');
  await press('Delete');
  expect(screen.getByText('No adjustments yet')).toBeOnTheScreen();
  expect(device.home().adjustments).toEqual([]);
});

test('a credit on replaced work says why it is not counted', async () => {
  const solar = anExpense({ replacedDate: '2024' });
  await openAdjustments({ expenses: [solar], adjustments: [adjusted('energy_credit', 9_000, '2019', solar.id)] });
  expect(screen.getByRole('button', { name: /^Energy credit/ })).toHaveTextContent(/Not counted.*not in the basis/);
});

test('a year that straddles a spouse’s death is asked about', async () => {
  await openAdjustments({ spouseDeath: died('2020-03-01', 760_000) }, '/new?kind=depreciation');
  await type('Date', '2020');
  expect(screen.getByText(/^Was this before or after your spouse died/)).toBeOnTheScreen();
  await type('Amount', '1,000');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('work saved earlier with only the year of the death leads to its editor', async () => {
  const kitchen = anExpense({ title: 'Kitchen', date: '2020' });
  await openAdjustments({ expenses: [kitchen], spouseDeath: died('2020-03-01', 760_000) });
  await press(/^Was “Kitchen” before or after/);
  await type('Date', '9/2020');
  await press('Save');
  // Half of 408,000, half of 760,000, and all of the later 20,000.
  expect(basis()).toHaveTextContent(/\$604,000/);
});

test('a suggestion in the empty list opens the editor with its kind', async () => {
  await openAdjustments();
  await press(/^Special assessment/);
  expect(screen.getByLabelText('Kind: Special assessment')).toBeOnTheScreen();
});

test('a payout tied to a repair points out that putting damage right counts', async () => {
  const repair = anExpense({ title: 'Ceiling', classification: 'repair' });
  await openAdjustments({ expenses: [repair] }, `/new?kind=insurance_payout&expenseId=${repair.id}`);
  await type('Amount', '2,000');
  expect(screen.getByText('“Ceiling” is not counted yet')).toBeOnTheScreen();
});

test('a spouse’s death is recorded, and taken off the record', async () => {
  const { device } = await openAdjustments();
  await press(/^If a spouse has died/);
  await type('Date of death', '3/1/2020');
  await press(/community property/, 'radio');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await type(/^Value of the whole home/, '760,000');
  expect(screen.getByText('Your adjusted basis is $760,000')).toBeOnTheScreen();
  await press('Save');

  await press(/^Your spouse died on Mar 1, 2020/);
  await press('Delete this record');
  await press('Delete');
  expect(device.home().property.history.spouseDeath).toBeNull();
});
