import { act, screen } from 'expo-router/testing-library';

import { aHome, aHomeWithRoof, anExpense, aProperty, aSaleEstimate, dollars } from '../support/records';
import { press, renderApp, type } from '../support/render-app';
import { adjusted } from '../support/sales';
import { answer, choose, enterPrice, enterTimeAway, expectTaxable, result, TWO_OF_FIVE } from './sale-steps';

const openSale = (home = aHomeWithRoof()) => renderApp(`/homes/${home.property.id}/sale`, { homes: [home] });
const homeWithEstimate = () => aHome({ expenses: [anExpense()], saleEstimates: [aSaleEstimate()] });
const twoOfFive = () => screen.getByRole('checkbox', { name: TWO_OF_FIVE });
const saveButton = () => screen.getByRole('button', { name: 'Save estimate' });

test('the short path goes from dashes to a saved estimate', async () => {
  const { device } = await openSale();
  expect(result()).toHaveTextContent(/Sale price—.*\$428,000Gain—/);
  expect(screen.getByText(/does not give tax advice/)).toBeOnTheScreen();
  expect(saveButton()).toBeDisabled();

  await type('Sale price', '$800,000');
  await press('Percent', 'radio');
  await type('Agent commission', '5');
  expectTaxable('$332,000');
  await press(TWO_OF_FIVE, 'checkbox');
  expectTaxable('$82,000');

  await press('Save estimate');
  await press('Save estimate');
  expect(device.home().saleEstimates).toMatchObject([
    { ownershipUseMet: true, sellingExpenses: [{ amountCents: dollars(40_000), rateBasisPoints: 500 }] },
  ]);
  expect(device.account.unsentWork().draftCount).toBe(0);
});

test('the estimate includes an expense that was saved while another tab was selected', async () => {
  await openSale(homeWithEstimate());
  await press('Overview', 'tab');
  await press('Add expense');
  await type('Title', 'New deck');
  await type('Amount', '10,000');
  await type('Date', '5/10/2020');
  await press('Save');

  await press('Sale estimate', 'tab');

  expectTaxable('$72,000');
});

test('a saved estimate follows the filing status, the records, and an edit from elsewhere', async () => {
  const { device } = await openSale(homeWithEstimate());
  const { property, saleEstimates } = device.home();
  await act(() => device.save({ table: 'expenses', row: anExpense({ propertyId: property.id }) }));
  expectTaxable('$62,000');
  await act(() =>
    device.save({ table: 'saleEstimates', row: { ...saleEstimates[0]!, salePriceCents: dollars(820_000) } }),
  );
  expectTaxable('$82,000');

  await choose('Filing status', /^Married filing jointly/);
  expect(result()).toHaveTextContent(/Exclusion limit\$500,000Exclusion applied−\$332,000/);
  expect(twoOfFive()).toHaveTextContent(/One of us owned it, and we both lived there/);
  expect(device.home().property.filingStatus).toBe('married_joint');
});

test('estimates can be saved side by side, reopened and deleted', async () => {
  const { device } = await openSale(homeWithEstimate());
  await type('Sale price', '900,000');
  await press('Save as new');
  await type('Sale price', '1');
  await press(/^\$800,000 on/, 'radio');
  await press('Open it');
  expectTaxable('$82,000');
  await press('Delete this estimate');
  await press('Delete');
  expectTaxable('$182,000');
  expect(device.home().saleEstimates).toHaveLength(1);
});

test('the 2-of-5 box cannot be ticked against the dates, and what may apply is offered', async () => {
  await openSale(homeWithEstimate());
  await enterTimeAway(/^Rented out/, '1/2020');
  expect(twoOfFive()).toBeDisabled();
  expect(twoOfFive()).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /^A job move/ })).toBeOnTheScreen();
  expectTaxable('$332,000');

  await answer(/ever rented out/, 'No');
  expectTaxable('$82,000');
});

test('a wrong date is named beside its field, also when another field made it wrong', async () => {
  await openSale(homeWithEstimate());
  await type('Sale date', '6/15/10');
  expect(screen.getByText('The sale date must be after the purchase date, Jun 15, 2010.')).toBeOnTheScreen();
  expect(saveButton()).toBeDisabled();
  expectTaxable('—');

  await type('Sale date', '06/30/2025');
  await enterTimeAway(/^Rented out/, '1/2012', '1/2013');
  await type('From', '1/2014');
  expect(screen.getByText('The end must come after the start.')).toBeOnTheScreen();
  await type('From', '1/2011');
  expect(screen.queryByText('The end must come after the start.')).toBeNull();
});

test('the footer shows no figure before the questions have been passed', async () => {
  await openSale();
  await type('Sale price', '800,000');
  expect(screen.queryByHintText('Scrolls to the full result')).toBeNull();
});

test('the footer follows the price of a saved estimate', async () => {
  await openSale(homeWithEstimate());
  await type('Sale price', '900,000');
  expect(screen.getByHintText('Scrolls to the full result')).toHaveTextContent('Taxable gain$182,000');
});

test.each([
  ['in a care home', /^In a care home/, '1/2022'],
  ['while an ex-spouse lived there', /^An ex-spouse/, '1/2019'],
])('time %s counts toward the two years', async (_name, reason, fromDate) => {
  await openSale(homeWithEstimate());
  await enterTimeAway(reason, fromDate);
  expect(twoOfFive()).toHaveTextContent(/Your dates show that you meet this/);
  expectTaxable('$82,000');
});

test('a spouse with other dates shares the owner’s time away, unless they stayed', async () => {
  await openSale(aHome({ ...homeWithEstimate(), property: aProperty({ filingStatus: 'married_joint' }) }));
  await enterTimeAway(/^A second home/, '1/2021');
  await answer(/spouse’s dates/);
  await type('Date your spouse moved in', '1/2012');
  expectTaxable('$332,000');

  await press('My spouse stayed there while I was away', 'checkbox');
  expectTaxable('$82,000');
});

test('no income is asked for when no gain is taxable', async () => {
  await openSale(homeWithEstimate());
  await type('Sale price', '700,000');
  expect(screen.queryByLabelText('Your income that year')).toBeNull();
});

test('an invalid income keeps the result on the screen', async () => {
  await openSale(homeWithEstimate());
  await type('Your income that year', 'plenty');
  expectTaxable('$82,000');
});

test('an installment sale gets a referral in place of a figure', async () => {
  await openSale(homeWithEstimate());
  await answer(/unusual/);
  await press(/over several years/, 'checkbox');
  expect(screen.getByText('This sale needs a tax professional')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Estimated taxable gain')).toBeNull();
});

test('what was typed survives the app being killed, and a save that fails', async () => {
  const first = await openSale();
  await enterPrice();
  await enterTimeAway(/^Military/, '1/2019');
  await press('Add another period');
  await press('Remove: Time away 2');
  const url = first.pathname();
  await first.kill();

  const { device } = await renderApp(url, { services: first.device.services });
  expectTaxable('$82,000');
  device.services.setStorageFull(true);
  await press('Save estimate');
  expect(screen.getByText(/storage/i)).toBeOnTheScreen();
  expectTaxable('$82,000');
});

test('a saved estimate dated before the purchase is listed without a figure', async () => {
  await openSale(aHome({ property: aProperty({ purchaseDate: '2025-07-01' }), saleEstimates: [aSaleEstimate()] }));
  expect(screen.getByText('Needs a sale date after the purchase date')).toBeOnTheScreen();
});

test('the separate unit’s question shows general depreciation as already recorded', async () => {
  await openSale(aHome({ adjustments: [adjusted('depreciation', 60_000)] }));
  await answer(/^Is part of it a separate rental/);
  expect(screen.getByText('$60,000 of depreciation is recorded')).toBeOnTheScreen();
});
