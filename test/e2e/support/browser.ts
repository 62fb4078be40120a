import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import type { Account } from './account';
import type { Stack } from './stack';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'de-DE',
  timezoneId: 'Europe/Berlin',
  hasTouch: true,
} satisfies BrowserContextOptions;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}

function formatPersistedSlice(state: object): string {
  const entries = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** Opens the preview, signed in and in the account's language if `account` is given. */
export async function openApp(page: Page, stack: Stack, account?: Account): Promise<void> {
  if (account) {
    // A page of the same origin, so that the values are written once and not on every reload.
    await page.goto(`${stack.previewUrl}/api/health`);
    await page.evaluate(
      items => Object.entries(items).forEach(item => localStorage.setItem(...item)),
      {
        'keychain:accessToken': account.accessToken,
        'persist:session': formatPersistedSlice({ user: account.user }),
        'persist:settings': formatPersistedSlice({ language: account.user.locale }),
      },
    );
  }
  await page.goto(stack.previewUrl);
}

/** Airplane mode. The preview's own files stay available, as they are on a phone. */
export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  await context.route('**/*', async route => route.fulfill({ response: await route.fetch() }));
  await context.route('**/api/**', route => route.abort('internetdisconnected'));
  await context.setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
}
