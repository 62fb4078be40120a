import type { Locator, Page } from '@playwright/test';

import type { Account } from './account';
import { openApp } from './browser';
import type { Stack } from './stack';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openApiaries(page: Page, stack: Stack, account: Account): Promise<void> {
  await openApp(page, stack, account);
  await page.getByRole('tab', { name: 'Stände' }).click();
}

export async function openHomeApiary(page: Page, stack: Stack, account: Account): Promise<void> {
  await openApiaries(page, stack, account);
  await getButton(page, /Heimatstand, GTS/).click();
}

export function getSharedFileContent(page: Page): Promise<string> {
  return page
    .waitForFunction(() => window.fakeDevice.sharedFiles[0]?.content)
    .then(handle => handle.jsonValue());
}
