import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { zipFrozenArchive } from '../support/frozen-archive';
import type { StoredState } from '../support/offline-device';
import { aPdf } from '../support/receipts';
import { aHomeWithRoof, anExpense } from '../support/records';
import { press, renderApp } from '../support/render-app';
import { pickedFile } from '../support/stand-in-pickers';

const archive = zipFrozenArchive();
const appears = (text: string | RegExp) => screen.findByText(text, {}, { timeout: 30_000 });

function openArchive(state: StoredState = {}) {
  return renderApp('/archive', { ...state, renderPdf: () => aPdf(['Printed']) });
}

test('a device whose session is refused still downloads everything, even a change that was never accepted', async () => {
  const home = aHomeWithRoof();
  const row = anExpense({ title: 'Never accepted', propertyId: home.property.id });
  const refused = [{ table: 'expenses', row, message: 'No.' } as const];
  const { sharing } = await openArchive({ homes: [home], refused, refusal: 'unknown_user' });
  expect(screen.queryByRole('button', { name: 'Restore from an archive' })).toBeNull();
  await press('Download everything');
  await appears('Your file is ready');
  expect(screen.getByText(/could not sync first/)).toBeOnTheScreen();
  expect(JSON.parse(strFromU8(unzipSync(sharing.shared[0]!.bytes)['records.json']!))).toMatchObject({
    homes: [home],
    setAside: [{ reason: 'refused', table: 'expenses', row }],
  });
});

test('a device that was signed out remotely offers no download', async () => {
  const { pathname } = await openArchive({ homes: [aHomeWithRoof()], refusal: 'session_ended' });
  expect(pathname()).toBe('/sign-in');
  expect(screen.queryByRole('button', { name: 'Download everything' })).toBeNull();
});

test('restores an archive, says that a second time adds nothing, and leads to the homes', async () => {
  const { pickers } = await openArchive();
  pickers.willPick(pickedFile('records.zip', archive));
  await press('Restore from an archive');
  await appears('Restored 9 records.');
  pickers.willPick(pickedFile('records.zip', archive));
  await press('Restore from an archive');
  await appears('Nothing new to restore');
  await press('See your homes');
  expect(await appears('$426,951.40')).toBeOnTheScreen();
});

test('says why a damaged archive is refused', async () => {
  const { pickers, device } = await openArchive();
  pickers.willPick(pickedFile('records.zip', archive.slice(0, -30)));
  await press('Restore from an archive');
  await appears(/damaged.*Nothing was changed/);
  expect(device.records().properties.size).toBe(0);
});

test('a new device does not offer an empty archive before its records arrive', async () => {
  await openArchive({ known: false });
  expect(screen.getByRole('button', { name: 'Download everything' })).toBeDisabled();
  expect(screen.getByText('Your records have not reached this device yet.')).toBeOnTheScreen();
});

test('an empty account is offered the restore first', async () => {
  await openArchive();
  const [firstAction] = screen.getAllByRole('button', { name: /^(Download everything|Restore from an archive)$/ });
  expect(firstAction).toHaveTextContent('Restore from an archive');
});
