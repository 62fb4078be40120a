import type { Page } from '@playwright/test';

import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import type { AlertRuleResponse } from '../../App/Models/Generated/api';
import {
  type Account,
  createAccount,
  createApiary,
  expect,
  getDemoAccount,
  goOffline,
  openApp,
  type Stack,
  test,
  waitForMail,
} from './support';

async function openAlerts(page: Page, stack: Stack, account: Account): Promise<void> {
  await openApp(page, stack, account);
  await page.getByRole('tab', { name: 'Meldungen' }).click();
}

async function getEnabledRules(account: Account): Promise<AlertRuleResponse[]> {
  const { data } = await account.api.get<AlertRuleResponse[]>('/alerts');
  return data.filter(rule => rule.enabled);
}

function getShownNotifications(page: Page): Promise<FakeDevice['shownNotifications']> {
  return page.evaluate(() => window.fakeDevice.shownNotifications);
}

test.use({ isMapBlank: true });

test('acceptance check 7: the e-mail channel asks an unverified user to verify', async ({
  page,
  stack,
}) => {
  const account = await createAccount(stack, { emailVerified: false, apiaryCount: 1 });
  await openAlerts(page, stack, account);

  await page.getByRole('checkbox', { name: 'Löwenzahn: E-Mail' }).click();

  await expect(page.getByText('Bestätige deine E-Mail-Adresse')).toBeVisible();
  expect((await getEnabledRules(account)).flatMap(rule => rule.channels)).not.toContain('email');
});

test('the rules of one apiary can be applied to all 20', async ({ page, stack }) => {
  const account = await createAccount(stack, { apiaryCount: 20 });
  await openAlerts(page, stack, account);

  await page.getByRole('switch', { name: 'Hasel' }).click();
  await page.getByRole('button', { name: 'Für alle Stände übernehmen' }).click();
  await page.getByRole('button', { name: 'Übernehmen', exact: true }).click();

  await expect(page.getByText('Für alle Stände übernommen')).toBeVisible();
  expect(await getEnabledRules(account)).toHaveLength(140);
});

test('a change shows at once and is reverted when saving fails', async ({ page, stack }) => {
  await openAlerts(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  const hazelSwitch = page.getByRole('switch', { name: 'Hasel' });
  await hazelSwitch.waitFor();
  await page.route('**/api/alerts', async route => {
    await expect(hazelSwitch).toBeChecked();
    await route.fulfill({ status: 500 });
  });

  await hazelSwitch.click();

  await expect(page.getByText('Bei uns ist etwas schiefgegangen')).toBeVisible();
  await expect(hazelSwitch).not.toBeChecked();
});

test('denied push is blocked and points to the other channels', async ({ page, stack }) => {
  await openAlerts(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await page.evaluate(() => (window.fakeDevice.promptResult = 'denied'));

  await page.getByRole('checkbox', { name: 'Löwenzahn: Push' }).click();

  await expect(page.getByRole('checkbox', { name: /Löwenzahn: Push.*gesperrt/ })).not.toBeChecked();
  await expect(page.getByText('Wähl E-Mail oder App').first()).toBeVisible();
});

test("an apiary's detail leads to its own rules", async ({ page, stack }) => {
  await openApp(page, stack, await createAccount(stack, { apiaryCount: 3 }));
  await page.getByRole('tab', { name: 'Stände' }).click();
  await page.getByRole('button', { name: 'Kaiserstuhl' }).click();

  await page.getByRole('button', { name: 'Meldungen für diesen Stand' }).click();

  await expect(page.getByRole('button', { name: '6 von 14' })).toHaveText([/Kaiserstuhl/]);
  await expect(page.getByRole('switch')).toHaveCount(14);
});

test('the demo cannot change a rule', async ({ page, stack }) => {
  await openAlerts(page, stack, await getDemoAccount(stack));

  await page.getByRole('switch', { name: 'Löwenzahn' }).click();

  await expect(page.getByText('Zum Speichern registrieren')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Löwenzahn' })).toBeChecked();
});

test('offline, the cached rules stay visible and unchanged', async ({ page, stack }) => {
  await openAlerts(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await page.getByRole('switch', { name: 'Löwenzahn' }).waitFor();
  await goOffline(page);

  await page.getByRole('switch', { name: 'Löwenzahn' }).click();

  await expect(page.getByText('Zum Ändern brauchst du eine Verbindung')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Löwenzahn' })).toBeChecked();
});

test.describe('in July', () => {
  test.use({ currentDate: '2026-07-15' });

  test('the inbox loads older items while scrolling', async ({ page, stack }) => {
    await openAlerts(page, stack, await getDemoAccount(stack));
    await page.getByRole('button', { name: 'Posteingang' }).click();
    await page.getByRole('button', { name: 'Alle als gelesen markieren' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      expect(await page.getByText('Hasel: Richtwert erreicht').count()).toBe(5);
    }).toPass();
  });
});

test.describe('at an apiary with GTS 128', () => {
  test.use({ currentDate: '2026-01-01', isStackPrivate: true });

  let account: Account;
  let apiaryId: string;

  test.beforeEach(async ({ page, stack }) => {
    await stack.advanceDays({ meanTemperaturesC: Array(16).fill(16), forecastTemperatureC: 0 });
    account = await createAccount(stack);
    apiaryId = await createApiary(account);
    const otherRules = (await getEnabledRules(account)).filter(r => r.plantId !== 'dandelion');
    await account.api.put(
      '/alerts',
      otherRules.map(rule => ({ ...rule, enabled: false })),
    );
    await openAlerts(page, stack, account);
  });

  test('acceptance check 6: a reached alert fires once', async ({ page, stack }) => {
    await Promise.all([
      page.waitForResponse(/\/devices\/[^/]+$/),
      page.waitForResponse(response => response.request().postData()?.includes('push') ?? false),
      page.getByRole('checkbox', { name: 'Löwenzahn: Push' }).click(),
    ]);
    await page.getByRole('button', { name: 'Posteingang' }).click();
    const inboxItems = page.getByRole('button', { name: /GTS 130/ });

    await stack.advanceDays({ meanTemperaturesC: [10] });
    await expect(inboxItems).toHaveCount(1);
    await expect.poll(() => getShownNotifications(page)).toHaveLength(1);
    await stack.advanceDays({ meanTemperaturesC: [10] });
    await page.evaluate(() => window.fakeDevice.runBackgroundTask());

    expect(await getShownNotifications(page)).toMatchObject([
      { title: 'Löwenzahn: Richtwert erreicht', apiaryId },
    ]);
    expect((await account.api.get('/inbox')).data.items).toMatchObject([
      {
        kind: 'reached',
        gts: 133,
        deliveries: [
          { channel: 'push', status: 'sent' },
          { channel: 'inapp', status: 'sent' },
        ],
      },
    ]);
  });

  test('a new item raises the tab badge live, and opening it clears it', async ({
    page,
    stack,
  }) => {
    await page.getByRole('button', { name: 'Posteingang' }).click();
    await expect(page.getByRole('heading', { name: 'Noch nichts angekommen' })).toBeVisible();

    await stack.advanceDays({ meanTemperaturesC: [10] });
    await expect(page.getByRole('tab', { name: 'Meldungen, 1 ungelesen' })).toBeVisible();
    await page.getByRole('button', { name: /GTS 130/ }).click();

    await expect(page.getByRole('heading', { name: 'Kassel' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Meldungen', exact: true })).toBeVisible();
  });

  test('marking all as read clears the tab badge', async ({ page, stack }) => {
    await stack.advanceDays({ meanTemperaturesC: [10] });
    await page.getByRole('button', { name: 'Posteingang' }).click();

    await page.getByRole('button', { name: 'Alle als gelesen markieren' }).click();

    await expect(page.getByRole('tab', { name: 'Meldungen', exact: true })).toBeVisible();
    await expect.poll(async () => (await account.api.get('/inbox')).data.unreadCount).toBe(0);
  });

  test('an alert on the e-mail channel arrives by SMTP', async ({ page, stack }) => {
    await Promise.all([
      page.waitForResponse(response => response.request().postData()?.includes('email') ?? false),
      page.getByRole('checkbox', { name: 'Löwenzahn: E-Mail' }).click(),
    ]);

    await stack.advanceDays({ meanTemperaturesC: [10] });

    const mail = await waitForMail(stack, account.user.email);
    expect(mail.subject).toBe('Löwenzahn: Richtwert erreicht');
    expect(mail.text).toContain('Kassel: GTS 130 am 17. Januar erreicht. Blühbeginn');
  });
});

test('tapping a notification opens its apiary', async ({ page, stack }) => {
  const account = await createAccount(stack);
  const apiaryId = await createApiary(account);
  await openAlerts(page, stack, account);

  await page.evaluate(id => window.fakeDevice.tapNotification(id), apiaryId);

  await expect(page.getByRole('heading', { name: 'Kassel' })).toBeVisible();
});
