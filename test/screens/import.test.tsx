import { screen } from 'expo-router/testing-library';

import { aHome, anExpense } from '../support/records';
import { press, renderApp, type } from '../support/render-app';
import { pickedFile } from '../support/stand-in-pickers';

const PASTE_FIELD = 'Rows from a spreadsheet or a note';
const CSV = 'Date,What,Cost\n2015,New furnace,4000\n2016,Paid Joe,900\nforgot,New fence,1200';

// The decoder library detects Node by the global Buffer. Loaded without it, as on a phone, it uses its own decoders.
beforeAll(async () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  await import('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
});

async function renderImport(home = aHome()) {
  const app = await renderApp(`/homes/${home.property.id}/import`, { homes: [home] });
  return { ...app, getExpenses: () => app.device.home(home.property.id).expenses };
}

async function renderPreview(csv = CSV) {
  const app = await renderImport();
  app.pickers.willPick(pickedFile('house.csv', csv));
  await press('Choose a file');
  return app;
}

test('a chosen file is imported', async () => {
  const { getExpenses } = await renderPreview();
  await press('Import 2 expenses');
  expect(screen.getByText('Your adjusted basis is now $412,000.')).toBeOnTheScreen();
  expect(
    getExpenses()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['New furnace', 'Paid Joe']);
});

test('nothing is imported when the device is full', async () => {
  const { device, getExpenses } = await renderPreview();
  device.services.disk.full = true;
  await press('Import 2 expenses');
  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
  expect(getExpenses()).toEqual([]);
});

test('undoing an earlier import removes only its expenses', async () => {
  const imported = anExpense({ title: 'Imported', importId: '5b0c1c0e-3a53-4b5e-9a55-0d6f3c8f1a11' });
  const { getExpenses } = await renderImport(aHome({ expenses: [imported, anExpense({ title: 'Typed' })] }));
  await press(/^Undo the import of 1 expense/);
  expect(getExpenses()).toMatchObject([{ title: 'Typed' }]);
});

test('a left-out row is imported after the user gives it a date', async () => {
  const { getExpenses } = await renderPreview();
  await press(/New fence/, 'checkbox');
  await type('Date', '2017');
  await press('Save and include');
  await press('Import 3 expenses');
  expect(getExpenses()).toContainEqual(expect.objectContaining({ title: 'New fence', date: '2017' }));
});

test('a category is set for all rows at once', async () => {
  const { getExpenses } = await renderPreview();
  await press('Change all 2');
  await press('Set the category');
  await press('Kitchen', 'radio');
  await press('Import 2 expenses');
  expect(getExpenses()).toMatchObject([{ category: 'kitchen' }, { category: 'kitchen' }]);
});

test('leaving a changed preview asks first', async () => {
  await renderPreview();
  await press(/Paid Joe/, 'checkbox');
  await press('Back');
  expect(screen.getByText('Leave this file?')).toBeOnTheScreen();
});

test('pasted text is kept after going back from its preview', async () => {
  await renderImport();
  await type(PASTE_FIELD, '2015 New furnace $4,000');
  await press('Read these rows');
  await screen.findByRole('button', { name: 'Import 1 expense' });
  await press('Back');
  expect(screen.getByLabelText(PASTE_FIELD)).toHaveDisplayValue('2015 New furnace $4,000');
});

test('an oversize file is refused without being read', async () => {
  const { pickers } = await renderImport();
  const read = jest.fn();
  pickers.willPick({ name: 'huge.csv', sizeBytes: 2 ** 30, read });
  await press('Choose a file');
  expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
  expect(read).not.toHaveBeenCalled();
});

test('leaving a typed list asks first', async () => {
  await renderImport();
  await type(PASTE_FIELD, '2015 New furnace $4,000');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a typed list survives the app being killed', async () => {
  const { device, pathname, kill } = await renderImport();
  const url = pathname();
  await type(PASTE_FIELD, '2015 New furnace $4,000');
  await kill();
  await renderApp(url, { services: device.services });
  expect(screen.getByLabelText(PASTE_FIELD)).toHaveDisplayValue('2015 New furnace $4,000');
});

test('importing a typed list removes its draft', async () => {
  const { device } = await renderImport();
  await type(PASTE_FIELD, '2015 New furnace $4,000');
  await press('Read these rows');
  await press('Import 1 expense');
  expect(device.account.unsentWork().draftCount).toBe(0);
});

test('importing a file keeps a typed list', async () => {
  const { pickers } = await renderImport();
  await type(PASTE_FIELD, '2018 Deck $3,000');
  pickers.willPick(pickedFile('house.csv', CSV));
  await press('Choose a file');
  await press('Import 2 expenses');
  await press('Import more');
  expect(screen.getByLabelText(PASTE_FIELD)).toHaveDisplayValue('2018 Deck $3,000');
});
