import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findOverflowingContent, findSplitWords } from './layout-checks';
import { resizeViewport, setRootFontSize } from './viewport';

const DESKTOP = { width: 1280, height: 800 };
const NARROWEST_PHONE = { width: 320, height: 640 };

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs axe in both layouts and color schemes, and checks that the content fits the narrowest phone with 200% text. */
export async function expectAccessible(page: Page) {
  const viewport = page.viewportSize()!;
  await page.emulateMedia({ colorScheme: 'dark' });
  // Polled, because colors are wrong for a moment while a dialog fades in.
  await expect.poll(() => findAxeViolations(page), { message: 'axe, dark' }).toEqual([]);

  await page.emulateMedia({ colorScheme: 'light' });
  await resizeViewport(page, NARROWEST_PHONE);
  await expect.poll(() => findAxeViolations(page), { message: 'axe, light at 320 px' }).toEqual([]);
  await expect.poll(() => findOverflowingContent(page), { message: 'overflow at 320 px' }).toEqual([]);

  await setRootFontSize(page, '200%');
  await expect.poll(() => findOverflowingContent(page), { message: 'overflow with 200% text' }).toEqual([]);
  await expect.poll(() => findSplitWords(page), { message: 'split words with 200% text' }).toEqual([]);

  // Last, because the wide layout remounts the sale screen with its disclosures closed.
  await setRootFontSize(page, '100%');
  await resizeViewport(page, DESKTOP);
  await expect.poll(() => findAxeViolations(page), { message: 'axe, light at 1,280 px' }).toEqual([]);

  await resizeViewport(page, viewport);
}
