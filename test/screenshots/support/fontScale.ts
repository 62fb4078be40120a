import type { Page } from '@playwright/test';

interface ReactFiber {
  child: ReactFiber | null;
  sibling: ReactFiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the rendered text as a phone's font scale does. react-native-web ignores that setting and
 * drops the props that limit it, so they are read from the React tree. A `fontScale` of 1 resets.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    const maximumScales = new Map<unknown, number>();
    function collectMaximumScales(firstFiber: ReactFiber | null, inheritedScale: number): void {
      for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        const maximumScale =
          allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedScale);
        maximumScales.set(fiber.stateNode, maximumScale);
        collectMaximumScales(fiber.child, maximumScale);
      }
    }

    document.getElementById('font-scale')?.remove();
    if (scale === 1) {
      return;
    }
    const root = document.getElementById('root')!;
    const containerKey = Object.keys(root).find(key => key.startsWith('__reactContainer$'))!;
    collectMaximumScales(Reflect.get(root, containerKey).stateNode.current, scale);

    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, maximumScales.get(element) ?? scale);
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
