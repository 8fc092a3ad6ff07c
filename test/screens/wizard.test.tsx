import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { aHomeWithRoof, dollars } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

async function enterPurchase(price = '$400,000') {
  await type('Nickname', 'Maple Street');
  await press('Next');
  await type('Purchase date', '6/15/10');
  await type('Purchase price', price);
  await press('Next');
}

const basisCard = () => screen.findByLabelText('Adjusted basis');

test('a first home goes from the wizard to a dashboard of price plus closing costs', async () => {
  const { device } = await renderApp('/', { settings: null });
  await enterPurchase();
  await type('Title fees', '3,000');
  await type('Transfer tax', '5000');
  await press('Next');
  await press('Married filing jointly', 'radio');
  await press('Next');
  expect(screen.getByRole('button', { name: 'Save property' })).toBeDisabled();
  await press(/not tax advice/, 'checkbox');
  await press('Save property');

  expect(await basisCard()).toHaveTextContent(/\$408,000/);
  expect(device.home().property).toMatchObject({ purchaseDate: '2010-06-15', filingStatus: 'married_joint' });
  expect(device.home().property.closingCosts.map(({ kind }) => kind)).toEqual(['title', 'transfer_tax']);
  expect(device.records().settings?.disclaimerAckAt).toEqual(expect.any(String));
  expect(device.account.unsentWork().draftCount).toBe(0);
});

test('the disclaimer is acknowledged once, and the default filing status is offered', async () => {
  const { device } = await renderApp('/homes/new', { settings: { defaultFilingStatus: 'head_of_household' } });
  await enterPurchase();
  await press('Next');
  await press('Next');
  expect(screen.getByText(/does not give tax advice/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  await press('Save property');
  expect(device.home().property.filingStatus).toBe('head_of_household');
});

test('a loan fee typed as an "other" cost is recorded but not counted', async () => {
  const { device } = await renderApp('/homes/new');
  await enterPurchase();
  await type('Title fees', '3,500');
  await type('Other', '4,500');
  await type('What was it for?', 'Loan origination');
  expect(screen.getByText('Recorded, not counted')).toBeOnTheScreen();
  await press('Next');
  await press('Next');
  await press('Save property');
  expect(await basisCard()).toHaveTextContent(/\$403,500/);
  expect(device.home().property.closingCosts).toHaveLength(2);
});

test('a gift starts from the giver’s basis and improvements, not from its value', async () => {
  await renderApp('/homes/new');
  await type('Nickname', 'Mom’s house');
  await press('Next');
  await press(/How did you get it/);
  await press(/It was a gift/, 'radio');
  await type('Date of the gift', 'June 15, 2010');
  await type('What the giver paid', '120,000');
  await type('Market value when you got it', '400,000');
  await press('Add a line');
  await type('What was it for?', 'Her new kitchen');
  await type('Amount', '30,000');
  for (let step = 2; step <= 4; step += 1) await press('Next');
  await press('Save property');
  expect(await basisCard()).toHaveTextContent(/\$150,000/);
});

test.each([
  ['Purchase date', '6/15/2150', 'The date cannot be in the future.'],
  ['Purchase date', '2010', 'Enter the whole date, like 6/15/2004.'],
  ['Purchase price', '100,000,000.01', 'The most you can enter is $100,000,000.'],
])('%s of %s holds the wizard back and says why', async (label, text, reason) => {
  await renderApp('/homes/new');
  await type('Nickname', 'Maple Street');
  await press('Next');
  await type(label, text);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('Back steps through the wizard, and then asks before leaving', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/');
  await type('Nickname', 'Maple Street');
  await press('Next');
  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall![1]());
  else await press('Back');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Maple Street');

  await press('Back');
  await press('Discard');
  expect(await screen.findByRole('button', { name: 'Add your first home' })).toBeOnTheScreen();
});

test('what was typed survives the app being killed', async () => {
  const { device, kill } = await renderApp('/homes/new');
  await enterPurchase('412,500');
  await kill();
  await renderApp('/homes/new', { services: device.services });
  await press('Next');
  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('412,500');
});

test('a new device offers no wizard until the server has listed the properties', async () => {
  const { pathname } = await renderApp('/', { known: false });
  expect(await screen.findByText('Your records are not here yet')).toBeOnTheScreen();
  expect(pathname()).toBe('/');
});

test('closing costs can be edited later, and a failed save keeps the text', async () => {
  const home = aHomeWithRoof();
  const { device } = await renderApp(`/homes/${home.property.id}`, { homes: [home] });
  await press('Edit property');
  await type('Legal', '1,200.50');
  device.services.setStorageFull(true);
  await press('Save');
  expect(screen.getByText(/storage/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal')).toHaveDisplayValue('1,200.50');

  device.services.setStorageFull(false);
  await press('Save');
  expect(await basisCard()).toHaveTextContent(/\$429,200\.50/);
  expect(device.home().property.purchasePriceCents).toBe(dollars(400_000));
});

test('a deleted property leaves the list for Recently deleted', async () => {
  const home = aHomeWithRoof();
  const { device } = await renderApp('/', { homes: [home] });
  expect(await screen.findByText('1 improvement')).toBeOnTheScreen();
  await press(/\$428,000/);
  await press('Edit property');
  await press('Delete property');
  await press('Delete');
  expect(await screen.findByText('No homes yet')).toBeOnTheScreen();
  expect(device.records().recentlyDeleted).toMatchObject([{ table: 'properties', row: { id: home.property.id } }]);
});

test('a draft can be saved after the disclaimer was acknowledged on another device', async () => {
  const { device, kill } = await renderApp('/homes/new', { settings: { disclaimerAckAt: null } });
  await enterPurchase();
  const settings = { ...device.records().settings!, disclaimerAckAt: '2026-01-01T00:00:00.000Z' };
  await act(() => device.save({ table: 'settings', row: settings }));
  await kill();

  await renderApp('/homes/new', { services: device.services });
  for (let step = 1; step <= 4; step += 1) await press('Next');
  await press(/not tax advice/, 'checkbox');
  await press('Save property');

  expect(await basisCard()).toHaveTextContent(/\$400,000/);
});
