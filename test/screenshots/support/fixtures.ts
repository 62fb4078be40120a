import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/scripts/python';
import { test as e2eTest } from '../../e2e/support';
import { setFontScale } from './fontScale';
import { measureFullHeight, waitForQueries, waitForRendering } from './rendering';
import { findTextDefects } from './textDefects';
import { applyVariant, DEFAULT_VARIANTS, setLanguage, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
// Longer than a sheet or a toast takes to slide in.
const ANIMATION_DURATION_MS = 500;

export interface CaptureOptions {
  variants: Variant[];
}

interface StateOptions {
  /** Also captures the content below the viewport, as `<name>.full.png`. */
  isFullLength?: boolean;
  /** Does not wait for the pending queries. */
  isLoading?: boolean;
  /** Runs in each variant, for a state that expires or keeps the language of its creation. */
  recreateState?: () => Promise<unknown>;
}

type Capture = (name: string, options?: StateOptions) => Promise<void>;

async function captureVariant(page: Page, name: string, variant: Variant, options: StateOptions) {
  const pathPrefix = path.join(OUTPUT_DIRECTORY, variant.name, name);
  await applyVariant(page, variant);
  if (options.recreateState) {
    await options.recreateState();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
  if (!options.isLoading) {
    await waitForQueries(page);
  }
  await waitForRendering(page);
  if (variant.fontScale !== 1) {
    await setFontScale(page, variant.fontScale);
    await waitForRendering(page);
  }
  await page.screenshot({ path: `${pathPrefix}.png` });
  const defects = await findTextDefects(page);

  const height = options.isFullLength ? await measureFullHeight(page) : 0;
  if (height > variant.viewport.height) {
    await page.setViewportSize({ ...variant.viewport, height });
    await waitForRendering(page);
    await page.screenshot({ path: `${pathPrefix}.full.png` });
    await page.setViewportSize(variant.viewport);
  }
  await setFontScale(page, 1);
  return [...new Set(defects)].map(defect => `${variant.name}/${name}: ${defect}`);
}

export const test = e2eTest.extend<CaptureOptions & { capture: Capture }>({
  variants: [DEFAULT_VARIANTS, { option: true }],

  /** Saves the current state in every variant, and leaves the app in German. */
  capture: async ({ page, variants }, provide) => {
    const defects: string[] = [];
    page.on('pageerror', error => defects.push(`page error: ${error.message}`));

    await provide(async (name, options = {}) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const variant of variants) {
        defects.push(...(await captureVariant(page, name, variant, options)));
      }
      await setLanguage(page, 'de');
    });

    expect(defects).toEqual([]);
  },
});
