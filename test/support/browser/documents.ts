import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import { downloadFiles } from './downloads';

/** A document's tile in the grid, or its row in an editor. */
export function getDocumentButton(page: Page, documentName: string) {
  return page.getByRole('button', { name: new RegExp(`^${documentName}`) });
}

/** Downloads the document that is open in the viewer. */
export async function downloadDocument(page: Page) {
  const [file] = await downloadFiles(page, 'Download');
  return file!;
}

/** Returns the red, green and blue values of the pixel at the center of an encoded image. */
export async function getCenterPixel(imageBytes: Buffer) {
  const image = await loadImage(imageBytes);
  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(image, -Math.floor(image.width / 2), -Math.floor(image.height / 2));
  return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
}
