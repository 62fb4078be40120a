import type { Page } from '@playwright/test';

import type { PreviewMapElement } from '../../../dev/map/PreviewMap';

const MAXIMUM_PAGE_HEIGHT = 8000;

/** Waits until the layout and every visible map have been drawn. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // onLayout reports a size in a timeout after the frame that has changed it.
    await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 50)));
  });
  await page.waitForFunction(() =>
    [...document.querySelectorAll<PreviewMapElement>('[data-testid="map"]')]
      .filter(element => element.checkVisibility())
      .every(({ map }) => map?.getLayer('cells') && map.loaded()),
  );
}

export async function waitForQueries(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Object.values(window.runtime.store.getState().api.queries).every(
      query => query?.status !== 'pending',
    ),
  );
}

/** Returns the viewport height at which the topmost screen or sheet would not scroll. */
export function measureFullHeight(page: Page): Promise<number> {
  return page.evaluate(maximumHeight => {
    const container = document.querySelector('[aria-modal]') ?? document.body;
    const hiddenHeights = [...container.querySelectorAll('div')]
      .filter(element => element.scrollHeight > element.clientHeight)
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.min(maximumHeight, innerHeight + Math.max(0, ...hiddenHeights));
  }, MAXIMUM_PAGE_HEIGHT);
}
