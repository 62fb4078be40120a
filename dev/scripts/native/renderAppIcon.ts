/** Renders the iOS app icon from Logo.svg. Android draws the same path as a vector drawable. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../../test/e2e/support/browser';
import { ROOT_DIRECTORY } from '../python';

const LOGO_PATH = path.join(ROOT_DIRECTORY, 'ios/Shared/Brand.xcassets/Logo.imageset/Logo.svg');
const ICON_PATH = path.join(
  ROOT_DIRECTORY,
  'ios/Trachtblick/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

async function renderAppIcon(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: #F6B12B }
      svg { width: 76vh; height: 76vh }
    </style>
    ${readFileSync(LOGO_PATH, 'utf8')}`);
  await page.screenshot({ path: ICON_PATH });
  await browser.close();
}

renderAppIcon();
