import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import type { CaptureOptions } from './support/fixtures';
import { VARIANTS } from './support/variants';

export default defineConfig<CaptureOptions>({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../e2e/support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  workers: 1,
  timeout: 600_000,
  projects: [
    { name: 'default' },
    ...VARIANTS.map(variant => ({
      name: variant.name,
      default: false,
      use: { variants: [variant] },
    })),
    { name: 'readme', default: false, testMatch: 'readmePicture.ts' },
  ],
});
