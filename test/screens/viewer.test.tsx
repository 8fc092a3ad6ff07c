import { PDFDocument } from '@cantoo/pdf-lib';
import { act, screen } from 'expo-router/testing-library';
import PdfRendererView from 'react-native-pdf-renderer';

import type { DocumentRow } from '../../src/core/records/document';
import { aDocument, aHome, anExpense, fileFields } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 1]);
const PDF = Uint8Array.from(Buffer.from('%PDF-1.7'));
const [roof, kitchen] = [anExpense(), anExpense({ title: 'Kitchen' })];

async function view(bytes: Uint8Array | null, fields: Partial<DocumentRow> = {}) {
  const { id, ...row } = aDocument({ name: 'Scan', ...fileFields(bytes ?? JPEG), ...fields });
  const others = Array.from({ length: 20 }, () => aDocument({ expenseId: kitchen.id }));
  const home = aHome({ expenses: [roof, kitchen], documents: [{ id, ...row }, ...others] });
  const app = await renderApp(`/homes/${home.property.id}/viewer/${id}`, {
    homes: [home],
    files: bytes ? { [id]: bytes } : {},
  });
  return { ...app, saved: () => app.device.home().documents.find((document) => document.id === id) };
}

test('a photo zooms with buttons, and is shared under its name', async () => {
  const { sharing } = await view(JPEG, { name: 'Roof: 1/2' });
  expect(await screen.findByLabelText('Roof: 1/2')).toBeOnTheScreen();
  await press('Zoom in');
  expect(screen.getByText('150%')).toBeOnTheScreen();
  await press('Zoom out');
  await press('Zoom out');
  expect(screen.getByText('100%')).toBeOnTheScreen();

  await press('Share');
  expect(sharing.shared).toEqual([{ name: 'Roof 1 2.jpg', mime: 'image/jpeg', bytes: JPEG }]);
});

test('a PDF goes to the system’s renderer, which counts pages from 0 and reports damage', async () => {
  await view(PDF, { mime: 'application/pdf' });
  await screen.findByText(/Pinch or double-tap/);
  const { source, onPageChange, onError } = screen.UNSAFE_getByType(PdfRendererView).props;
  expect(source).toMatch(/^file:\/\//);
  act(() => onPageChange(2, 40));
  expect(screen.getByText(/Page 3 of 40/)).toBeOnTheScreen();
  act(() => onError());
  expect(screen.getByText(/seems to be damaged/)).toBeOnTheScreen();
});

test('a locked PDF never reaches the renderer, which on Android would close the app', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.encrypt({ userPassword: '90210' });
  await view(await pdf.save(), { mime: 'application/pdf' });
  expect(await screen.findByText(/locked by a password/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(PdfRendererView)).toBeNull();
});

test('a file that this device has not fetched says why it cannot be shown offline', async () => {
  await view(null);
  expect(await screen.findByText('This document cannot be shown')).toBeOnTheScreen();
  expect(screen.getByText(/connect/i)).toBeOnTheScreen();
});

test('a document is renamed, marked and attached to an expense, unless that expense is full', async () => {
  const { saved } = await view(JPEG);
  await press('Edit details');
  await type('Name', ' Roofer’s invoice ');
  await press('This is the closing statement', 'checkbox');
  await press('Attached to: The home itself');
  await press('Kitchen', 'radio');
  await press('Save');
  expect(screen.getByText(/already has 20 documents/)).toBeOnTheScreen();
  expect(saved()).toMatchObject({ name: 'Scan', expenseId: null });

  await press('Attached to: Kitchen');
  await press('New roof', 'radio');
  await press('Save');
  expect(saved()).toMatchObject({ name: 'Roofer’s invoice', expenseId: roof.id, closingStatement: true });
});

test('renaming keeps the link to a deleted expense, for when it is restored', async () => {
  const expenseId = anExpense().id;
  const { saved } = await view(JPEG, { expenseId });
  await press('Edit details');
  await type('Name', 'Fence');
  await press('Save');
  expect(saved()).toMatchObject({ name: 'Fence', expenseId });
});

test('Previous and Next step through the documents of the same expense, and wrap around', async () => {
  const documents = [1, 2, 3].map((day) =>
    aDocument({ name: `Page ${day}`, expenseId: roof.id, createdAt: `2024-01-0${day}T00:00:00.000Z` }),
  );
  const home = aHome({ expenses: [roof], documents: [...documents, aDocument({ name: 'Deed' })] });
  await renderApp(`/homes/${home.property.id}/viewer/${documents[0]!.id}`, { homes: [home] });

  await press('Next document');
  expect(screen.getByRole('heading', { name: 'Page 2' })).toBeOnTheScreen();
  await press('Previous document');
  await press('Previous document');
  expect(screen.getByRole('heading', { name: 'Page 3' })).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('deleting asks first, and says that it is final', async () => {
  const { saved, pathname } = await view(JPEG);
  await press('Delete');
  expect(screen.getByText(/This is final/)).toBeOnTheScreen();
  await press('Cancel');
  expect(saved()).toBeDefined();

  await press('Delete');
  await press('Delete document');
  expect(saved()).toBeUndefined();
  expect(pathname()).not.toContain('viewer');
});
