import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the rendered text as a phone's font scale does. react-native-web ignores that setting and
 * drops the props that limit it, so they are read from the React tree. A `fontScale` of 1 resets.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    function getMaximumScale(element: Element): number {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
      let fiber: ReactFiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return maxFontSizeMultiplier ?? 1;
        }
      }
      return Infinity;
    }

    document.getElementById('font-scale')?.remove();
    if (scale === 1) {
      return;
    }
    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaximumScale(element));
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    const styleElement = document.createElement('style');
    styleElement.id = 'font-scale';
    styleElement.textContent = rules.join('\n');
    document.head.append(styleElement);
  }, fontScale);
}
