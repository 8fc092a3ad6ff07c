import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { resizeViewport } from './viewport';

const NARROWEST_PHONE = { width: 320, height: 640 };
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Text and controls that cross the window's edge, other than in a row that is made to scroll sideways. */
function overflowingContent(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], input, textarea, button, a')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const shown =
          width > 0 && !element.closest('[aria-hidden="true"]') && element.checkVisibility({ opacityProperty: true });
        return shown && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}

/** axe finds nothing in light or dark, and nothing runs off the side of the narrowest phone. */
export async function expectAccessible(page: Page) {
  const viewport = page.viewportSize()!;
  // Polled, because colors and sizes are wrong for a moment while a dialog fades in or the layout follows the window.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => axeFindings(page), { message: 'axe, dark' }).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await resizeViewport(page, NARROWEST_PHONE);
  await expect.poll(() => axeFindings(page), { message: 'axe, light at 320 px' }).toEqual([]);
  await expect.poll(() => overflowingContent(page), { message: 'content past the edge at 320 px' }).toEqual([]);
  await resizeViewport(page, viewport);
}
