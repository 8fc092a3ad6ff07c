import { readFile } from 'node:fs/promises';

import { expect, type Download, type Page } from '@playwright/test';

import { getButton } from './steps';

/** Clicks the button `buttonName` and returns the `fileCount` files that it downloads, in download order. */
export async function downloadFiles(page: Page, buttonName: string, fileCount = 1) {
  const downloads: Download[] = [];
  const recordDownload = (download: Download) => void downloads.push(download);
  page.on('download', recordDownload);
  await getButton(page, buttonName).click();
  await expect.poll(() => downloads.length, { timeout: 90_000, intervals: [50] }).toBe(fileCount);
  page.off('download', recordDownload);
  return Promise.all(
    downloads.map(async (file) => ({ name: file.suggestedFilename(), bytes: await readFile(await file.path()) })),
  );
}
