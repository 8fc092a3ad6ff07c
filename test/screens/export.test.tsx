import { screen } from '@testing-library/react-native';

import { createSignedInServices } from '../support/offline-device';
import { aPdf, aPicture, documentsOf } from '../support/receipts';
import { aHome, anExpense, aSaleEstimate } from '../support/records';
import { press, renderApp } from '../support/render-app';

const roof = anExpense();
const expenses = [
  roof,
  anExpense({ title: 'Faucet fix', date: '2019-02-01', classification: 'repair' }),
  anExpense({ title: 'Driveway', date: '2021', classification: 'unsure' }),
];

async function openExport(home = aHome({ expenses }), files = {}) {
  const renderPdf = jest.fn((_html: string) => aPdf(['Printed']));
  const app = await renderApp(`/homes/${home.property.id}/export`, { homes: [home], files, renderPdf });
  return { ...app, renderPdf };
}

async function exportAndWait() {
  await press('Export');
  await screen.findByText(/(is|are) ready/, {}, { timeout: 30_000 });
}

function titlesIn({ bytes }: { bytes: Uint8Array }) {
  return Buffer.from(bytes)
    .toString()
    .split('\r\n')
    .slice(1, -1)
    .map((line) => line.split(',')[4]);
}

test('shares a PDF without repairs unless told otherwise', async () => {
  const { sharing, renderPdf } = await openExport();
  expect(screen.getByText(/does not give tax advice/)).toBeOnTheScreen();
  await exportAndWait();
  expect(sharing.shared.map((file) => file.mime)).toEqual(['application/pdf']);
  expect(renderPdf.mock.calls[0]![0]).toMatch(/\$428,000\.00.*New roof.*Driveway/);
  expect(renderPdf.mock.calls[0]![0]).not.toContain('Faucet fix');
});

test('says which sale estimate the PDF will contain', async () => {
  await openExport(aHome({ saleEstimates: [aSaleEstimate()] }));
  expect(screen.getByText(/your estimate for a sale at \$800,000/)).toBeOnTheScreen();
});

test('says how to add a sale when no estimate is saved', async () => {
  await openExport();
  expect(screen.getByText(/save it under Sale estimate/)).toBeOnTheScreen();
});

test('Both shares two files, with repairs when asked', async () => {
  const { sharing } = await openExport();
  await press('Both', 'radio');
  await press(/Include repairs/, 'checkbox');
  await exportAndWait();
  expect(sharing.shared.map((file) => file.mime)).toEqual(['application/pdf', 'text/csv']);
  expect(titlesIn(sharing.shared[1]!)).toEqual(['New roof', 'Faucet fix', 'Driveway']);
});

test('the year range cannot run backwards', async () => {
  const { sharing } = await openExport();
  await press('CSV', 'radio');
  await press('To year: Latest');
  await press('2018', 'radio');
  await press('From year: Earliest');
  await press('2021', 'radio');
  expect(screen.getByRole('button', { name: 'To year: 2021' })).toBeOnTheScreen();
  await exportAndWait();
  expect(titlesIn(sharing.shared[0]!)).toEqual(['Driveway']);
});

test('offline, it names the receipt that is not on the device', async () => {
  const { documents, files } = documentsOf(
    { name: 'Roofer’s bill', expenseId: roof.id, bytes: aPicture() },
    { bytes: aPicture() },
  );
  delete files[documents[0]!.id];
  await openExport(aHome({ expenses, documents }), files);
  await press(/Include receipts/, 'checkbox');
  await exportAndWait();
  expect(screen.getByText('1 document could not be included')).toBeOnTheScreen();
  expect(screen.getByText(/Check your connection.*Roofer’s bill/)).toBeOnTheScreen();
});

test('Cancel shares nothing, and drops the file that was already made', async () => {
  const { sharing, renderPdf } = await openExport();
  let finishPrinting!: () => void;
  const printing = new Promise<void>((resolve) => (finishPrinting = resolve));
  renderPdf.mockImplementation(() => printing.then(() => aPdf(['Printed'])));
  await press('Both', 'radio');
  await press('Export');
  await screen.findByRole('progressbar', { name: 'Laying out the report' }, { timeout: 30_000 });
  await press('Cancel');
  finishPrinting();
  await screen.findByText('The export was canceled.', {}, { timeout: 30_000 });
  expect(sharing.shared).toEqual([]);
  expect(sharing.discardedNames).toEqual([expect.stringMatching(/\.csv$/)]);
});

test('a full device gets a message, and the export can be tried again', async () => {
  const { sharing } = await openExport();
  jest.spyOn(sharing, 'createFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('CSV', 'radio');
  await press('Export');
  await screen.findByText(/Free some space/, {}, { timeout: 30_000 });
  await exportAndWait();
  expect(sharing.shared).toHaveLength(1);
});

test('warns that an unsynced device may lack changes from other devices', async () => {
  await openExport();
  expect(screen.getByText(/may lack recent changes from your other devices/)).toBeOnTheScreen();
});

test('points out a refused change, which the report does not count', async () => {
  const home = aHome();
  const refused = [{ table: 'expenses', row: anExpense({ propertyId: home.property.id }), message: 'No.' } as const];
  await renderApp(`/homes/${home.property.id}/export`, { homes: [home], refused });
  expect(screen.getByText('1 change is waiting for your decision.')).toBeOnTheScreen();
});

test('says that the device’s storage was damaged', async () => {
  const home = aHome();
  const services = await createSignedInServices({ homes: [home] });
  const [, entries] = [...services.disk.journals].find(([name]) => name.endsWith('/records'))!;
  entries.push({ position: entries.length + 1, text: 'corrupt' });
  await renderApp(`/homes/${home.property.id}/export`, { services });
  expect(screen.getByText('This device’s storage was damaged')).toBeOnTheScreen();
});
