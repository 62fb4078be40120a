import type { Page } from '@playwright/test';

const VIEWPORTS = { small: { width: 320, height: 568 }, large: { width: 430, height: 932 } };

// The size is the outermost loop, because a new size draws the map again.
export const VARIANTS = Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
  [1, 2].flatMap(fontScale =>
    (['light', 'dark'] as const).flatMap(colorScheme =>
      ['de', 'en'].map(language => ({
        name: `${language}-${colorScheme}-${sizeName}-${fontScale * 100}`,
        language,
        colorScheme,
        viewport,
        fontScale,
      })),
    ),
  ),
);

export type Variant = (typeof VARIANTS)[number];

/** Every pair of language, theme and size, and the tightest layout at 200% font scale. */
export const DEFAULT_VARIANTS = VARIANTS.filter(({ name }) =>
  [
    'de-light-large-100',
    'de-dark-small-100',
    'en-light-small-100',
    'en-dark-large-100',
    'de-light-small-200',
  ].includes(name),
);

export function dispatchAction(page: Page, type: string, payload?: unknown): Promise<void> {
  return page.evaluate(
    action => {
      window.runtime.store.dispatch(action);
    },
    { type, payload },
  );
}

export function setLanguage(page: Page, language: string): Promise<void> {
  return dispatchAction(page, 'settings/languageChanged', language);
}

/** Switches the open screen to the size, theme and language of `variant`. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await setLanguage(page, variant.language);
}
