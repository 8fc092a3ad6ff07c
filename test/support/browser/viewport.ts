import type { Page, ViewportSize } from '@playwright/test';

/** One frame each for the resize event, for the ResizeObserver callbacks, and for the render that they schedule. */
const LAYOUT_FRAME_COUNT = 3;

async function waitForLayout(page: Page) {
  for (let frameIndex = 0; frameIndex < LAYOUT_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  }
}

/** Unlike `page.setViewportSize`, resolves only after the app has rendered at `size`. */
export async function resizeViewport(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  await page.waitForFunction((expectedWidth) => innerWidth === expectedWidth, size.width);
  await waitForLayout(page);
}

/** Has the effect of the browser's font size setting, because the app's font sizes are in rem. */
export async function setRootFontSize(page: Page, fontSize: string) {
  await page.evaluate((value) => (document.documentElement.style.fontSize = value), fontSize);
  await waitForLayout(page);
}
