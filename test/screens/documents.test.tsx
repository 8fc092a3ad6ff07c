import { Image } from 'expo-image';
import { screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { aDocument, aHome, anExpense, fileFields } from '../support/records';
import { press, renderApp } from '../support/render-app';
import { valueOf } from '../support/running-device';
import { pickedFile, pickedPdf, pickedPhoto } from '../support/stand-in-pickers';

const MB = 1024 * 1024;
const roof = anExpense();
const home = aHome({
  expenses: [roof, anExpense({ title: 'Deck' })],
  documents: [
    aDocument({ name: 'Shingles', expenseId: roof.id }),
    aDocument({ name: 'Deed' }),
    aDocument({ name: 'Survey' }),
  ],
});
const emptyHome = aHome({ property: home.property });
const tab = `/homes/${home.property.id}/documents`;
const tile = (name: string) => screen.queryByRole('button', { name });

function pdfOfSize(name: string, sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(Buffer.from('%PDF-1.7'));
  return pickedFile(name, bytes);
}

test('each document shows its upload state, and a failed one can be retried', async () => {
  const [shingles, deed] = home.documents;
  await renderApp(tab, { homes: [home], uploads: { [shingles!.id]: 'pending', [deed!.id]: 'failed' } });
  expect(tile('Shingles')).toHaveTextContent(/New roof.*Pending/);
  expect(tile('Deed')).toHaveTextContent(/Failed/);
  expect(tile('Survey')).toHaveTextContent(/Uploaded/);
  expect(screen.getByText('1 document could not be uploaded')).toBeOnTheScreen();

  await press('Retry uploading Deed');
  expect(tile('Deed')).toHaveTextContent(/Pending/);
  expect(screen.queryByText(/could not be uploaded/)).toBeNull();
});

test('the filter offers the expenses that have documents, and gives way to a new document', async () => {
  const { pickers } = await renderApp(tab, { homes: [home] });
  await press('Filter by expense');
  expect(screen.queryByRole('radio', { name: 'Deck' })).toBeNull();
  await press('New roof', 'radio');
  expect(tile('Shingles')).toBeOnTheScreen();
  expect(tile('Deed')).toBeNull();

  pickers.willPick(pickedPdf('Permit.pdf'));
  await press('Pick PDF');
  expect(await screen.findByRole('button', { name: 'Permit' })).toHaveTextContent(/The home itself.*Pending/);
});

test('of several files, the good ones are kept and each other is refused with its reason', async () => {
  const { pickers, device } = await renderApp(tab, { homes: [emptyHome] });
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  pickers.willPick(
    pickedPhoto('photo-called.pdf'),
    pickedFile('marked.pdf', '\ufeff\r\n%PDF-1.4'),
    pdfOfSize('full.pdf', 20 * MB),
    pdfOfSize('over.pdf', 20 * MB + 1),
    pickedFile('empty.pdf', ''),
    pickedFile('notes.docx', 'PK..%PDF-'),
    { name: 'Receipts', sizeBytes: 4096, read: () => Promise.reject(new Error('It is a folder.')) },
  );
  await press('Pick PDF');

  const refusals = await screen.findByText(/was not added/);
  expect(refusals).toHaveTextContent(/“over.pdf” was not added. It is 20.1 MB, and the limit is 20 MB/);
  expect(refusals).toHaveTextContent(/“empty.pdf” was not added. The file is empty/);
  expect(refusals).toHaveTextContent(/“notes.docx” was not added. It is not a photo or a PDF/);
  expect(refusals).toHaveTextContent(/“Receipts” was not added. It could not be read/);
  expect(Object.fromEntries(device.home().documents.map(({ name, mime }) => [name, mime]))).toEqual({
    'photo-called': 'image/jpeg',
    marked: 'application/pdf',
    full: 'application/pdf',
  });
  expect(pickers.compressedCount).toBe(1);
});

test.each([
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['TIFF', 'II*\0'],
])('a %s image that the device cannot decode is identified by its content, not its name', async (format, header) => {
  const { pickers } = await renderApp(tab, { homes: [emptyHome] });
  pickers.willPick(pickedFile('scan.jpg', header));
  await press('Pick photo');
  expect(await screen.findByText(new RegExp(`“scan.jpg” was not added. It is a ${format}`))).toBeOnTheScreen();
});

test('a PDF thumbnail uses a low-resolution renderer on Android, and no renderer on iOS', async () => {
  const bytes = await pickedPdf().read();
  const document = aDocument({ mime: 'application/pdf', ...fileFields(bytes) });
  await renderApp(tab, {
    homes: [aHome({ property: home.property, documents: [document] })],
    files: { [document.id]: bytes },
  });

  const expected =
    Platform.OS === 'android' ? { resolutions: [512], imageCount: 0 } : { resolutions: [], imageCount: 1 };
  await waitFor(() =>
    expect({
      resolutions: screen.UNSAFE_queryAllByType(PdfRendererView).map(({ props }) => props.maxPageResolution),
      imageCount: screen.UNSAFE_queryAllByType(Image).length,
    }).toEqual(expected),
  );
});

test('a full device says so, and adds nothing', async () => {
  const { pickers, device } = await renderApp(tab, { homes: [emptyHome] });
  device.services.setStorageFull(true);
  pickers.willPick(pickedPhoto());
  await press('Take photo');
  expect(await screen.findByText(/“receipt.jpg” was not added.*(full|room|space)/)).toBeOnTheScreen();
  expect(device.home().documents).toEqual([]);
});

test('a refused permission is explained, with "Open settings", and a PDF can still be picked', async () => {
  const { pickers } = await renderApp(tab, { homes: [emptyHome] });
  pickers.denyPhotos();
  await press('Pick photo');
  expect(await screen.findByText(/not allowed to use your photos/)).toBeOnTheScreen();
  await press('Open settings');
  expect(pickers.settingsOpenedCount).toBe(1);

  pickers.willPick(pickedPdf());
  await press('Pick PDF');
  expect(await screen.findByRole('button', { name: 'invoice' })).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('the file asked for as the closing statement is marked as one, and the next is not', async () => {
  const { pickers, device } = await renderApp(`${tab}?add=closing-statement`, { homes: [emptyHome] });
  expect(screen.getByText('Add your closing statement')).toBeOnTheScreen();
  for (const name of ['HUD-1', 'Permit']) {
    pickers.willPick(pickedPdf(`${name}.pdf`));
    await press('Pick PDF');
    await screen.findByRole('button', { name });
  }
  const statements = device.home().documents.filter(({ closingStatement }) => closingStatement);
  expect(statements).toMatchObject([{ name: 'HUD-1' }]);
  expect(valueOf(await device.account.files.read(statements[0]!))).toEqual(await pickedPdf('HUD-1.pdf').read());
});
