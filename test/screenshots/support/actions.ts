import type { Page } from '@playwright/test';

import { type Account, createAccount, openApp, type Stack } from '../../e2e/support';
import { dispatchAction, setLanguage } from './variants';

const LONG_APIARY_NAME = 'Streuobstwiese am Wilhelmshöher Waldrand';

/** Opens the app on the apiary list, without the map, which renders slowly in software. */
export async function openApiaryList(page: Page, stack: Stack, account: Account): Promise<void> {
  await page.route(`${stack.previewUrl}/`, route =>
    route.fulfill({ status: 302, headers: { location: '/apiaries' } }),
  );
  await openApp(page, stack, account);
}

/** Restarts the app in German; the stored language can still be that of the last variant. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await page.evaluate(() => window.runtime.ready);
  await setLanguage(page, 'de');
}

/** Creates an account with 20 apiaries, whose home apiary has the longest allowed name. */
export async function createProfessionalAccount(stack: Stack): Promise<Account> {
  const account = await createAccount(stack, { apiaryCount: 19 });
  await account.api.post('/apiaries', {
    name: LONG_APIARY_NAME,
    lat: 51.32,
    lon: 9.39,
    isHome: true,
    note: 'Zufahrt über den Feldweg, Schlüssel beim Förster.',
  });
  return account;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButton(page, 'Schließen');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export function goBack(page: Page): Promise<void> {
  return pressButton(page, /^Zurück$/);
}

/** Leaves the requests that match `url` unanswered. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => {});
}

export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, route => route.fulfill({ status: 500 }));
}

export async function showToast(page: Page, kind: 'demo' | 'offline'): Promise<void> {
  await dispatchAction(page, 'toast/toastDismissed');
  await dispatchAction(page, 'toast/toastShown', { kind });
}
