import { writeFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/browser/accessibility';
import { downloadDocument, getCenterPixel, getDocumentButton } from '../support/browser/documents';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { getButton, openTab } from '../support/browser/steps';
import { aPdf, aPicture } from '../support/receipts';
import { aDocument, aHome, aHomeWithRoof } from '../support/records';

const MEGABYTE = 1024 * 1024;

/** A 4,000 by 3,000 JPEG whose Exif block says "rotate 90° clockwise" and holds a GPS latitude. */
function createCameraPhoto() {
  const tiffHeader = '4d4d002a00000008';
  const orientationTag = '011200030000000100060000';
  const gpsPointerTag = '882500040000000100000026';
  const gpsDirectory = '0001' + '000200050000000300000038' + '00000000';
  const latitude = '0000002900000001' + '0000003400000001' + '0000003000000001';
  const tiff = `${tiffHeader}0002${orientationTag}${gpsPointerTag}00000000${gpsDirectory}${latitude}`;
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff, 'hex')]);
  return Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]),
    exif,
    aPicture(4000, 3000).slice(2),
  ]);
}

/** Returns the file's path. Playwright takes many seconds to pass a buffer of this size to the page. */
async function writePdfOfSize(name: string, sizeBytes: number) {
  const path = test.info().outputPath(name);
  await writeFile(path, Buffer.alloc(sizeBytes, '%PDF-1.7\n'));
  return path;
}

async function addAndDownloadImage(page: Page, bytes: Uint8Array) {
  await pickFiles(page, 'Pick photo', { 'Scan.jpg': bytes });
  await getDocumentButton(page, 'Scan').click();
  return (await downloadDocument(page)).bytes;
}

async function dropFiles(page: Page, files: Record<string, Uint8Array>) {
  const entries = Object.entries(files).map(([name, bytes]) => ({ name, bytes: [...bytes] }));
  const dataTransfer = await page.evaluateHandle((dropped) => {
    const transfer = new DataTransfer();
    for (const { name, bytes } of dropped) transfer.items.add(new File([Uint8Array.from(bytes)], name));
    return transfer;
  }, entries);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to add')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('a camera photo is stored upright, 2,000 px long and without its Exif block', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/documents' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expectAccessible(page);

  const stored = await addAndDownloadImage(page, createCameraPhoto());

  const { width, height } = await loadImage(stored);
  expect({ width, height }).toEqual({ width: 1500, height: 2000 });
  expect(stored.includes('Exif')).toBe(false);
});

test('a transparent PNG is stored on white', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/documents' });
  const stored = await addAndDownloadImage(page, createCanvas(50, 50).toBuffer('image/png'));
  expect(await getCenterPixel(stored)).toEqual([255, 255, 255]);
});

test('a PDF of exactly 20 MB uploads, and one byte more is refused', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/documents' });
  const paths = [await writePdfOfSize('Over.pdf', 20 * MEGABYTE + 1), await writePdfOfSize('Full.pdf', 20 * MEGABYTE)];
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Pick PDF').click();
  await (await fileChooser).setFiles(paths);

  await expect(page.getByRole('alert')).toContainText(
    '“Over.pdf” was not added. It is 20.1 MB, and the limit is 20 MB.',
  );
  await expect(getDocumentButton(page, 'Full')).toContainText('Uploaded');
  await expectAccessible(page);
});

test('an upload is marked failed after five attempts, and Retry sends it', async ({ page, openHome }) => {
  await page.clock.install();
  await openHome(aHome(), { path: '/documents' });
  let attemptCount = 0;
  await page.route('**/documents/*', (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 507, json: { code: 'storage_full', message: 'The server is out of room.' } });
  });
  await pickFiles(page, 'Pick photo', { 'Scan.jpg': aPicture() });

  await expect(async () => {
    // Advancing the clock during a request could fire its timeout, which does not count as an attempt.
    await expect(getDocumentButton(page, 'Scan')).toContainText(/Pending|Failed/);
    await page.clock.fastForward(2000);
    await expect(getDocumentButton(page, 'Scan')).toContainText('Failed', { timeout: 100 });
  }).toPass({ intervals: [100] });
  expect(attemptCount).toBe(5);
  await expect(page.getByRole('alert')).toContainText('The server is out of room.');
  await expectAccessible(page);

  await page.unrouteAll();
  await getButton(page, 'Retry uploading Scan').click();
  await expect(getDocumentButton(page, 'Scan')).toContainText('Uploaded');
});

test('files dropped on the editor attach to its expense alone, and survive a reload', async ({ page, openHome }) => {
  // The Documents tab stays mounted behind the editor, and must not receive the drop.
  await openHome(aHomeWithRoof(), { path: '/documents' });
  await openTab(page, 'Overview');
  await page.getByRole('button', { name: /^New roof.*Improvement/ }).click();
  await expect(getButton(page, 'Pick PDF')).toBeVisible();

  await dropFiles(page, { 'Quote.pdf': await aPdf(['Quote']), 'Shingles.jpg': aPicture() });
  await expect(page.getByText('2 documents added')).toBeVisible();
  await getDocumentButton(page, 'Shingles').click();
  await expect(page.getByRole('img', { name: 'Shingles' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(getButton(page, 'Remove Quote')).toBeVisible();
  await getButton(page, 'Save').click();
  await openTab(page, 'Documents');
  await expect(page.getByRole('button', { name: /Uploaded$/ })).toHaveText([/Shingles.*New roof/, /Quote.*New roof/]);
});

test('of 2,000 documents, the grid renders and requests only those in view', async ({ page, openHome }) => {
  const requestedUrls = new Set<string>();
  page.on('request', (request) => {
    if (/\/documents\/[\w-]{36}$/.test(request.url())) requestedUrls.add(request.url());
  });
  await openHome(aHome({ documents: Array.from({ length: 2000 }, () => aDocument({ name: 'Scan' })) }), {
    path: '/documents',
  });

  await expect(page.getByRole('heading', { name: '2,000 documents' })).toBeVisible();
  await expect.poll(() => requestedUrls.size).toBeGreaterThan(3);
  expect(await getDocumentButton(page, 'Scan').count()).toBeLessThan(30);
  expect(requestedUrls.size).toBeLessThan(30);
});
