import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { Locator } from '@playwright/test';

import { expectAccessible } from '../support/browser/accessibility';
import { downloadDocument, getCenterPixel, getDocumentButton } from '../support/browser/documents';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField } from '../support/browser/steps';
import { resizeViewport } from '../support/browser/viewport';
import { aPdf, aPicture, documentsOf } from '../support/receipts';
import { aHome, anExpense } from '../support/records';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

async function expectCenterColor(element: Locator, color: number[]) {
  // Within 5 of each channel, since thumbnails are JPEG-compressed.
  const expected = color.map((channel) => expect.closeTo(channel, -1));
  await expect.poll(async () => getCenterPixel(await element.screenshot())).toEqual(expected);
}

function dispatchPinch(element: Locator, distances: { touchstart: number; touchmove: number }) {
  return element.evaluate((target, events) => {
    for (const [type, distance] of events) {
      const touches = [0, distance].map((clientX, identifier) => new Touch({ identifier, target, clientX }));
      target.dispatchEvent(new TouchEvent(type, { touches }));
    }
  }, Object.entries(distances));
}

test('a photo zooms by button, keyboard and pinch', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ name: 'Scan', bytes: aPicture() });
  await openHome(aHome({ documents }), { path: `/viewer/${documents[0]!.id}`, files });
  const getWidth = async () => (await page.getByRole('img', { name: 'Scan' }).boundingBox())!.width;
  const fittedWidth = await getWidth();
  const getZoom = async () => (await getWidth()) / fittedWidth;

  await getButton(page, 'Zoom in').click();
  await page.keyboard.press('+');
  await expect.poll(getZoom).toBeCloseTo(2.25);
  await page.keyboard.press('0');
  await expect.poll(getZoom).toBeCloseTo(1);
  await dispatchPinch(page.getByRole('group', { name: 'Photo' }), { touchstart: 50, touchmove: 150 });
  await expect.poll(getZoom).toBeCloseTo(3);
  await expectAccessible(page);
});

test('a file from another device is downloaded once, and then opens without the server', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ name: 'Scan', bytes: aPicture(300, 400) });
  await openHome(aHome({ documents }), { path: `/viewer/${documents[0]!.id}`, files });
  const photo = page.getByRole('img', { name: 'Scan' });
  await expect(photo).toHaveJSProperty('naturalWidth', 300);

  await page.route('**/documents/*', (route) => route.abort());
  await page.reload();

  await expect(photo).toHaveJSProperty('naturalWidth', 300);
});

test('a document of the home is renamed and attached to an expense', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ name: 'Scan', bytes: aPicture() });
  await openHome(aHome({ expenses: [anExpense()], documents }), { path: '/documents', files });
  await getDocumentButton(page, 'Scan').click();

  await getButton(page, 'Edit details').click();
  await getField(page, 'Name').fill('Roofer’s bill');
  await getButton(page, 'Attached to: The home itself').click();
  await page.getByRole('radio', { name: 'New roof' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Back').click();
  await expect(getDocumentButton(page, 'Roofer’s bill')).toContainText('New roof');
});

test('Escape does not discard a name typed in the details dialog', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ name: 'Scan', bytes: aPicture() });
  await openHome(aHome({ documents }), { path: '/documents', files });
  await getDocumentButton(page, 'Scan').click();
  await getButton(page, 'Edit details').click();
  await getField(page, 'Name').fill('Deed');

  await page.keyboard.press('Escape');

  await expect(getField(page, 'Name')).toHaveValue('Deed');
});

test('deleting a document returns to the grid without it', async ({ page, openHome }) => {
  const { documents, files } = documentsOf(
    { name: 'Blurred', bytes: aPicture() },
    { name: 'Sharp', bytes: aPicture() },
  );
  await openHome(aHome({ documents }), { path: '/documents', files });
  await getDocumentButton(page, 'Blurred').click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete document').click();

  await expect(page.getByRole('button', { name: /Uploaded$/ })).toHaveText([/^Sharp/]);
});

test('a 300-page PDF renders only the pages in view, in their own proportions', async ({ page, openHome }) => {
  const bytes = await aPdf(Array(300).fill('Page'), (pdfPage, pageIndex) =>
    pdfPage.drawRectangle({ width: 612, height: 792, color: pageIndex === 299 ? rgb(0, 0, 1) : rgb(1, 0, 0) }),
  );
  const { documents, files } = documentsOf({ name: 'Inspection', bytes });
  await openHome(aHome({ documents }), { path: '/documents', files });
  await expectCenterColor(getDocumentButton(page, 'Inspection').locator('img'), RED);
  await getDocumentButton(page, 'Inspection').click();
  await expect(page.getByText('Page 1 of 300')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('group', { name: 'PDF' }).press('End');

  await expect(page.getByText('Page 300 of 300')).toBeVisible();
  const lastPage = page.getByRole('img', { name: 'Page 300' });
  await expectCenterColor(lastPage, BLUE);
  expect(await lastPage.evaluate((canvas: HTMLCanvasElement) => canvas.width / canvas.height)).toBeCloseTo(8.5 / 11);
  expect(await page.getByRole('img', { name: 'Page' }).count()).toBeLessThan(8);
});

test('a PDF stays on its page when the device is rotated', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ name: 'Inspection', bytes: await aPdf(Array(40).fill('Page')) });
  await openHome(aHome({ documents }), { path: `/viewer/${documents[0]!.id}`, files });
  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
  await page.getByRole('group', { name: 'PDF' }).evaluate((frame) => frame.scrollTo(0, frame.scrollHeight / 2));
  await expect(page.getByText('Page 21 of 40')).toBeVisible();

  await resizeViewport(page, { width: 844, height: 390 });

  await expect(page.getByText(/^Page \d+ of 40$/)).toHaveText('Page 21 of 40');
});

test('a locked or damaged PDF says why it is not shown, and downloads unchanged', async ({ page, openHome }) => {
  const lockedPdf = await PDFDocument.load(await aPdf(['Secret']));
  lockedPdf.encrypt({ userPassword: '90210' });
  const damagedBytes = Buffer.from('%PDF-1.7 and nothing more');
  const { documents, files } = documentsOf(
    { name: 'Locked', bytes: await lockedPdf.save() },
    { name: 'Damaged', bytes: damagedBytes },
  );
  await openHome(aHome({ documents }), { path: `/viewer/${documents[0]!.id}`, files });
  await expect(page.getByText('locked by a password')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Next document').click();

  await expect(page.getByText('seems to be damaged')).toBeVisible();
  expect(await downloadDocument(page)).toEqual({ name: 'Damaged.pdf', bytes: damagedBytes });
});
