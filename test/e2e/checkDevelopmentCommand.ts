/**
 * Starts `npm run dev` and opens the demo's map. It is not part of `npm test`, because it uses the
 * development database and cannot run beside a developer's own `npm run dev`.
 */
import { chromium } from '@playwright/test';

import { formatLoopbackUrl, waitUntilReachable } from '../../dev/scripts/network';
import { getNodeBinaryPath, ServiceGroup } from '../../dev/scripts/services';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/browser';

const PORT_OFFSET = 700;
const API_URL = formatLoopbackUrl(8000 + PORT_OFFSET);
const PREVIEW_URL = formatLoopbackUrl(5173 + PORT_OFFSET);
const TIMEOUT_MS = 180_000;

async function openDemoMap(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
    page.setDefaultTimeout(TIMEOUT_MS);
    page.on('pageerror', console.error);
    await page.goto(PREVIEW_URL);
    await page.getByRole('button', { name: /Demo/ }).click();
    await page
      .getByText(/16\. April/)
      .first()
      .waitFor();
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const services = new ServiceGroup();
  try {
    await services.start([
      {
        name: 'dev',
        command: getNodeBinaryPath('tsx'),
        commandArguments: ['dev/scripts/startDevelopment.ts', `--port-offset=${PORT_OFFSET}`],
        url: API_URL,
      },
    ]);
    await waitUntilReachable(PREVIEW_URL, services.failureSignal);
    await openDemoMap();
    console.log("npm run dev shows the demo's map.");
  } finally {
    await services.stop();
  }
}

main();
