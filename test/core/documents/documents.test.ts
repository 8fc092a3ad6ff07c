import { PDFDocument } from '@cantoo/pdf-lib';

import { documentNameOf } from '../../../src/core/documents/document-name';
import { ownerFinder, unattachedDocuments } from '../../../src/core/documents/document-owners';
import { formatFileSize } from '../../../src/core/documents/file-size';
import { isLockedPdf } from '../../../src/core/documents/pdf-lock';
import { aDocument, aHome, anAdjustment, anExpense, aProject } from '../../support/records';

test.each([
  ['Roof invoice.PDF', 'Roof invoice'],
  ['IMG_0042.heic', 'IMG_0042'],
  ['Invoice no. 12.345', 'Invoice no. 12.345'],
  [' Deed\u0000\n copy.pdf ', 'Deed copy'],
  [`${'a'.repeat(119)}🏠.pdf`, 'a'.repeat(119)],
  ['', 'Added Mar 9, 2024'],
  ['.pdf', 'Added Mar 9, 2024'],
  ['image.jpg', 'Added Mar 9, 2024'],
  ['0B9C1D5E-7F3A-4B2C-9D8E-1A2B3C4D5E6F.jpeg', 'Added Mar 9, 2024'],
])('a file called %j is named %j', (fileName, name) => {
  expect(documentNameOf(fileName, '2024-03-09')).toBe(name);
});

test.each([
  [1, '1 KB'],
  [348_160, '340 KB'],
  [1_048_576, '1 MB'],
  [20_971_520, '20 MB'],
  [20_971_521, '20.1 MB'],
])('%i bytes read as %s', (sizeBytes, text) => {
  expect(formatFileSize(sizeBytes)).toBe(text);
});

test('a document whose owner was deleted belongs to the home', () => {
  const [expense, adjustment, project] = [anExpense(), anAdjustment(), aProject()];
  const home = aHome({
    expenses: [expense],
    adjustments: [adjustment],
    projects: [project],
    documents: [
      aDocument({ expenseId: expense.id }),
      aDocument({ adjustmentId: adjustment.id }),
      aDocument({ projectId: project.id }),
      aDocument({ name: 'Orphan', expenseId: anExpense().id, createdAt: '2024-01-02T00:00:00.000Z' }),
      aDocument({ name: 'Deed', createdAt: '2024-01-01T00:00:00.000Z' }),
    ],
  });
  const kinds = home.documents.map(ownerFinder(home)).map((owner) => owner?.kind ?? null);
  expect(kinds).toEqual(['expense', 'adjustment', 'project', null, null]);
  expect(unattachedDocuments(home).map(({ name }) => name)).toEqual(['Deed', 'Orphan']);
});

test.each([
  ['no encryption', null, false],
  ['an empty password', { ownerPassword: 'bank' }, false],
  ['a password', { ownerPassword: 'bank', userPassword: '90210' }, true],
])('a PDF with %s', async (_, security, locked) => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  if (security) pdf.encrypt(security);
  expect(await isLockedPdf(await pdf.save())).toBe(locked);
});
