import type { Page } from '@playwright/test';

/** Lists the visible texts that overflow the screen, are clipped, split a word or are untranslated. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const RAW_VALUE_PATTERN = /^[a-z]+[.:][\w.]+$|\{\{|\b(undefined|NaN|null)\b/;

    // A longer word, or an address, cannot fit into every line at 200% font scale.
    const SHORT_WORD_PATTERN = /(?<![\p{L}\d@.])[\p{L}\d]{2,12}(?![\p{L}\d@])/gu;

    function isInHorizontalScroller(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement))
      );
    }

    function findSplitWords(element: Element): string[] {
      const textNodes = [...element.childNodes].filter(node => node instanceof Text);
      return textNodes.flatMap(node =>
        [...node.data.matchAll(SHORT_WORD_PATTERN)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1 ? [word] : [];
        }),
      );
    }

    const elements = [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(
      element => element.checkVisibility() && !element.closest('[data-testid="map"]'),
    );
    return elements.flatMap(element => {
      const text = element.textContent;
      const { left, right } = element.getBoundingClientRect();
      const isOverflowing =
        (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      const isClipped =
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4);
      return [
        ...(isOverflowing ? [`overflow: ${text}`] : []),
        ...(isClipped ? [`clipped: ${text}`] : []),
        ...(RAW_VALUE_PATTERN.test(text) ? [`untranslated: ${text}`] : []),
        ...findSplitWords(element).map(word => `split word: ${word}`),
      ];
    });
  });
}
