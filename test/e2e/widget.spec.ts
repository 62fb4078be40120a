import type { Page } from '@playwright/test';

import {
  type Account,
  createAccount,
  createApiary,
  expect,
  KASSEL,
  openApp,
  type Stack,
  test,
} from './support';

const KAISERSTUHL = { name: 'Kaiserstuhl', lat: 48.08, lon: 7.67 };

// The widget panel lies beside the app.
test.use({ viewport: { width: 1280, height: 844 } });

/** Opens the app with the widget panel, and returns the widget as it looks today. */
async function openWidget(page: Page, stack: Stack, account: Account) {
  await openApp(page, stack, account);
  await page.goto(`${stack.previewUrl}/?widget`);
  return page.getByRole('complementary', { name: 'Widget snapshot' }).getByRole('article').first();
}

test('acceptance check 11: the widget follows the home apiary', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await createApiary(account, KASSEL);
  const apiaryId = await createApiary(account, KAISERSTUHL);
  const { data: apiary } = await account.api.get(`/apiaries/${apiaryId}`);
  const widget = await openWidget(page, stack, account);
  await expect(widget).toContainText('Kassel');

  await page.getByRole('tab', { name: 'Stände' }).click();
  await page.getByRole('button', { name: 'Kaiserstuhl' }).click();
  await page.getByRole('button', { name: 'Stand bearbeiten' }).click();
  await page.getByRole('switch', { name: 'Heimatstand' }).click();
  await page.getByRole('button', { name: 'Speichern' }).click();

  await expect(widget.getByRole('heading')).toHaveText('Kaiserstuhl');
  await expect(widget).toContainText(`${Math.round(apiary.gts)} GTS`);
});

test('the background task shows a change made on another phone', async ({ page, stack }) => {
  const account = await createAccount(stack);
  const apiaryId = await createApiary(account, KASSEL);
  const widget = await openWidget(page, stack, account);
  await expect(widget).toContainText('Kassel');
  await account.api.put(`/apiaries/${apiaryId}`, KAISERSTUHL);

  await page.getByRole('button', { name: 'Run the background task' }).click();

  await expect(widget.getByRole('heading')).toHaveText('Kaiserstuhl');
});

test('the widget asks a new user for a home apiary', async ({ page, stack }) => {
  const account = await createAccount(stack, { locale: 'en' });

  const widget = await openWidget(page, stack, account);

  await expect(widget).toContainText('Set home apiary');
});
