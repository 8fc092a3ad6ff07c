import type { Page } from '@playwright/test';

/** Text and controls that cross the viewport's edge, other than in a row that scrolls horizontally. */
export function findOverflowingContent(page: Page) {
  return page.evaluate(() => {
    const scrollsHorizontally = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsHorizontally(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], input, textarea, button, a')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isVisible =
          width > 0 && !element.closest('[aria-hidden="true"]') && element.checkVisibility({ opacityProperty: true });
        return isVisible && (left < -1 || right > innerWidth + 1) && !scrollsHorizontally(element.parentElement);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}

/** Words and amounts that a line break splits. Email addresses, file names and hyphenated words are exempt. */
export function findSplitWords(page: Page) {
  return page.evaluate(() => {
    const wordPattern = /(?<!\S)[“(]?([\p{L}’]+|\$[\d,.]+)[.,:;?”)]*(?!\S)/gu;
    const splitWords: string[] = [];
    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
      if (!node.parentElement!.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of node.textContent!.matchAll(wordPattern)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineOffsets = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineOffsets.size > 1) splitWords.push(word);
      }
    }
    return splitWords;
  });
}
