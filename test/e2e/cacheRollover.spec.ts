import { addDays } from 'date-fns/addDays';

import { createAccount, expect, goOffline, openApp, test } from './support';

test.use({ isMapBlank: true, isStackPrivate: true, currentDate: '2026-12-31' });

async function cacheLastDayOfYear(page, stack) {
  await openApp(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await page.waitForFunction(
    () =>
      localStorage.getItem('persist:grid')?.includes('days') &&
      localStorage.getItem('persist:api')?.includes('Hausgarten'),
  );
  await page.clock.setSystemTime(addDays(Date.now(), 2));
}

test("offline after New Year, last season's sum is shown with its own date", async ({
  page,
  stack,
}) => {
  await cacheLastDayOfYear(page, stack);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Do, 31. Dezember')).toBeVisible();
  await expect(page.getByText(/Offline · Stand: \d+\. /)).toBeVisible();
});

test('online after New Year, the new season replaces the cached one', async ({ page, stack }) => {
  await cacheLastDayOfYear(page, stack);
  await stack.advanceDays({ meanTemperaturesC: [4, 4] });

  await page.reload();

  await expect(page.getByText('Sa, 2. Januar')).toBeVisible();
  await page.getByRole('tab', { name: 'Stände' }).click();
  await expect(page.getByRole('button', { name: /Heimatstand, GTS 2, Hasel/ })).toBeVisible();
});
