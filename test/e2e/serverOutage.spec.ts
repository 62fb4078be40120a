import { createAccount, expect, test } from './support';
import { getButton, openApiaries } from './support/apiaries';

test('a database outage shows the cached apiaries with their stamp until it ends', async ({
  page,
  stack,
}) => {
  await openApiaries(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await page.waitForFunction(() => localStorage.getItem('persist:api')?.includes('Hausgarten'));
  const outage = { status: 503, json: { code: 'service_unavailable', message: 'Unavailable.' } };
  const notice = page.getByText(/Offline · Stand: heute/);

  await page.route('**/api/**', route => route.fulfill(outage));
  await page.reload();

  await expect(notice.last()).toBeVisible();
  await expect(getButton(page, /^Hausgarten Kassel/)).toBeVisible();
  await page.unroute('**/api/**');
  await expect(notice).toHaveCount(0, { timeout: 15_000 });
});
