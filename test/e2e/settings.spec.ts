import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';

import {
  type Account,
  createAccount,
  createApiary,
  expect,
  getDemoAccount,
  KASSEL,
  openApp,
  type Stack,
  test,
} from './support';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

async function openSettings(page: Page, stack: Stack, account: Account) {
  await openApp(page, stack, account);
  await pressButton(page, 'Einstellungen');
}

async function chooseOption(page: Page, rowName: string, optionName: string) {
  await pressButton(page, rowName);
  await page.getByRole('radio', { name: optionName }).click();
}

async function fetchUser(account: Account) {
  return (await account.api.get('/account')).data;
}

function readStorage(page: Page) {
  return page.evaluate<string>('JSON.stringify(localStorage)');
}

test.use({ isMapBlank: true });

test('signing out removes the token and the cached data', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await createApiary(account, { ...KASSEL, name: 'Streuobstwiese' });
  await openApp(page, stack, account);
  await expect.poll(() => readStorage(page)).toContain('Streuobstwiese');
  await pressButton(page, 'Einstellungen');

  await pressButton(page, 'Abmelden');
  await page.getByRole('dialog').getByRole('button', { name: 'Abmelden' }).click();

  await expect(page.getByRole('button', { name: 'Anmelden' })).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(/Streuobstwiese|@example\.org|keychain:accessToken/);
});

test('deleting the account ends the session', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openSettings(page, stack, account);

  await pressButton(page, 'Konto löschen');
  await pressButton(page, 'Endgültig löschen');

  await expect(page.getByText('Dein Konto ist gelöscht.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Anmelden' })).toBeVisible();
  await expect(fetchUser(account)).rejects.toThrow('401');
});

test('the demo account cannot be deleted', async ({ page, stack }) => {
  await openSettings(page, stack, await getDemoAccount(stack));

  await pressButton(page, 'Konto löschen');

  await expect(page.getByText('Zum Speichern registrieren')).toBeVisible();
});

test('the export is a JSON file with the account and its apiaries', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await createApiary(account);
  await openSettings(page, stack, account);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Meine Daten exportieren');

  const content = await text(await (await download).createReadStream());
  expect(JSON.parse(content).records).toMatchObject({
    users: [{ email: account.user.email }],
    apiaries: [KASSEL],
  });
});

test('the language applies to the app and to the account', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openSettings(page, stack, account);

  await chooseOption(page, 'Sprache', 'English');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(() => fetchUser(account)).toMatchObject({ locale: 'en' });
});

test('the dark theme stays after a restart', async ({ page, stack }) => {
  await openSettings(page, stack, await createAccount(stack));
  await chooseOption(page, 'Darstellung', 'Dunkel');
  await expect.poll(() => readStorage(page)).toContain('dark');

  await openApp(page, stack);

  await expect(page.getByRole('heading', { name: 'Trachtblick' })).toHaveCSS(
    'color',
    'rgb(244, 239, 228)',
  );
});

test('the default channel is saved', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openSettings(page, stack, account);

  await chooseOption(page, 'Standardkanal', 'E-Mail');

  await expect.poll(() => fetchUser(account)).toMatchObject({ defaultChannel: 'email' });
  await expect(page.getByRole('button', { name: 'Standardkanal E-Mail' })).toBeVisible();
});

test('e-mail as the default channel needs a verified address', async ({ page, stack }) => {
  await openSettings(page, stack, await createAccount(stack, { emailVerified: false }));

  await chooseOption(page, 'Standardkanal', 'E-Mail');

  await expect(page.getByText('Bestätige zuerst deine E-Mail-Adresse.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Standardkanal App' })).toBeVisible();
});

test('denied push points to the other channels', async ({ page, stack }) => {
  await page.addInitScript("window.fakeDevice = { promptResult: 'denied' }");
  await openSettings(page, stack, await createAccount(stack));

  await chooseOption(page, 'Standardkanal', 'Push');

  await expect(page.getByText('wähle E-Mail oder App')).toBeVisible();
});

test('feedback is stored with the app version', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openSettings(page, stack, account);
  await pressButton(page, 'Feedback');

  await page.getByRole('textbox', { name: 'Deine Nachricht' }).fill('Bitte Phacelia ergänzen.');
  await pressButton(page, 'Senden');

  await expect(page.getByText('Dein Feedback ist bei uns angekommen.')).toBeVisible();
  const { data } = await account.api.get('/account/export');
  expect(data.records.feedback).toMatchObject([
    { text: 'Bitte Phacelia ergänzen.', appVersion: '1.0.0 (preview)' },
  ]);
});
