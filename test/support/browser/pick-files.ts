import type { Page } from '@playwright/test';

/** Clicks the button that opens the file chooser, and selects `files`, a map of file name to content. */
export async function pickFiles(page: Page, buttonName: string, files: Record<string, Uint8Array>) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const payloads = Object.entries(files).map(([name, bytes]) => ({ name, mimeType: '', buffer: Buffer.from(bytes) }));
  await (await fileChooser).setFiles(payloads);
}
