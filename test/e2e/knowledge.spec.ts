import { createAccount, expect, goOffline, openApp, test } from './support';

test.use({ isMapBlank: true });

test.beforeEach(async ({ page, stack }) => {
  await openApp(page, stack, await createAccount(stack));
  await expect(page.getByRole('tab', { name: 'Wissen' })).toBeVisible();
});

test('acceptance check 10: the knowledge section opens in airplane mode', async ({ page }) => {
  await goOffline(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Wissen' }).click();
  await page.getByRole('button', { name: 'So wird gerechnet' }).click();

  await expect(page.getByText('GTS am 1. März')).toBeVisible();
  await expect(page.getByText('150', { exact: true })).toBeVisible();
});

test('a search without the umlaut leads to the plant profile', async ({ page }) => {
  await page.getByRole('tab', { name: 'Wissen' }).click();

  await page.getByRole('searchbox').fill('loewenzahn');
  await page.getByRole('button', { name: /^Löwenzahn/ }).click();

  await expect(page.getByText('Taraxacum officinale')).toBeVisible();
  await expect(page.getByText('324', { exact: true })).toBeVisible();
});

test('a search without results leads back to the topics', async ({ page }) => {
  await page.getByRole('tab', { name: 'Wissen' }).click();
  await page.getByRole('searchbox').fill('Zebra');

  await page.getByRole('button', { name: 'Alle Themen zeigen' }).click();

  await expect(page.getByRole('button', { name: 'Was ist die GTS?' })).toBeVisible();
});

test('an FAQ question expands to its answer', async ({ page }) => {
  await page.getByRole('tab', { name: 'Wissen' }).click();
  await page.getByRole('tab', { name: 'FAQ' }).click();

  await page.getByRole('button', { name: 'den ersten Honigraum' }).click();

  await expect(page.getByText('bei einer GTS um 372')).toBeInViewport({ ratio: 0.9 });
});
