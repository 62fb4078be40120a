import type { Page } from '@playwright/test';

import {
  createAccount,
  createEmailAddress,
  expect,
  getDemoAccount,
  goOffline,
  openApp,
  PASSWORD,
  type Stack,
  test,
  waitForMail,
} from './support';

const NEW_PASSWORD = 'Robinienhonig-2026';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function submitCredentials(page: Page, email: string, password: string, buttonName: string) {
  await getField(page, 'E-Mail').fill(email);
  await getField(page, 'Passwort').fill(password);
  await getButton(page, buttonName).click();
}

async function waitForCode(stack: Stack, email: string, mailIndex: number) {
  const mail = await waitForMail(stack, email, mailIndex);
  return String(mail.text.match(/\d{8}/));
}

test.use({ isMapBlank: true });

test('registers, verifies the address and resets the password by mail', async ({ page, stack }) => {
  const email = createEmailAddress();
  await openApp(page, stack);

  await test.step('register', async () => {
    await getButton(page, 'Registrieren').click();
    await submitCredentials(page, email, PASSWORD, 'Konto anlegen');
    await expect(page.getByText('Wir haben dir eine E-Mail geschickt.')).toBeVisible();
  });

  await test.step('sign in and verify', async () => {
    await submitCredentials(page, email, PASSWORD, 'Anmelden');
    await getButton(page, 'Einstellungen').click();
    await getButton(page, 'Code eingeben').click();
    await getField(page, 'Code aus der E-Mail').fill(await waitForCode(stack, email, 0));
    await getButton(page, 'Bestätigen').click();
    await expect(page.getByText('E-Mail bestätigt', { exact: true })).toBeVisible();
  });

  await test.step('sign out and reset the password', async () => {
    await getButton(page, 'Abmelden').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Abmelden' }).click();
    await getButton(page, 'Passwort vergessen?').click();
    await getField(page, 'E-Mail').fill(email);
    await getButton(page, 'Code senden').click();
    await getField(page, 'Code aus der E-Mail').fill(await waitForCode(stack, email, 1));
    await getField(page, 'Neues Passwort').fill(NEW_PASSWORD);
    await getButton(page, 'Passwort speichern').click();
    await expect(page.getByRole('tab', { name: 'Karte' })).toBeVisible();
  });

  const { data } = await stack.api.post('/auth/login', { email, password: NEW_PASSWORD });
  expect(data.user).toMatchObject({ email, emailVerified: true });
});

test('a wrong password shows an inline error and keeps the input', async ({ page, stack }) => {
  const { user } = await createAccount(stack);
  await openApp(page, stack);

  await submitCredentials(page, user.email, 'wrong-password', 'Anmelden');

  await expect(page.getByRole('alert')).toHaveText('E-Mail oder Passwort stimmt nicht.');
  await expect(getField(page, 'E-Mail')).toHaveValue(user.email);
});

test('registering offline names the cause', async ({ page, stack }) => {
  await openApp(page, stack);
  await getButton(page, 'Registrieren').click();
  await goOffline(page);

  await submitCredentials(page, createEmailAddress(), PASSWORD, 'Konto anlegen');

  await expect(page.getByText('Keine Verbindung.')).toBeVisible();
});

test('"Try demo" opens the map', async ({ page, stack }) => {
  await openApp(page, stack);

  await getButton(page, 'Demo ausprobieren').click();

  await expect(page.getByRole('tab', { name: 'Karte', selected: true })).toBeVisible();
});

test('registering from the demo leads to the login with the address', async ({ page, stack }) => {
  const email = createEmailAddress();
  await openApp(page, stack, await getDemoAccount(stack));
  await getButton(page, 'Einstellungen').click();
  await getButton(page, 'Registrieren').click();

  await submitCredentials(page, email, PASSWORD, 'Konto anlegen');

  await expect(page.getByText('Wir haben dir eine E-Mail geschickt.')).toBeVisible();
  await expect(getField(page, 'E-Mail')).toHaveValue(email);
});

test('the privacy notice and the imprint open without an account', async ({ page, stack }) => {
  const { data: imprint } = await stack.api.get('/imprint');
  await openApp(page, stack);

  await getButton(page, 'Datenschutz').click();
  await expect(page.getByRole('heading', { name: 'Was wir speichern' })).toBeVisible();
  await getButton(page, 'Impressum').click();

  await expect(page.getByText(imprint.name, { exact: true })).toBeVisible();
});

test('an app start replaces the token in the keychain', async ({ page, stack }) => {
  const account = await createAccount(stack);
  const refreshResponse = page.waitForResponse('**/auth/refresh');
  // Tokens that are issued within the same second are equal.
  await page.waitForTimeout(1000);

  await openApp(page, stack, account);

  const { accessToken } = await (await refreshResponse).json();
  expect(accessToken).not.toBe(account.accessToken);
  await expect.poll(() => page.evaluate("localStorage['keychain:accessToken']")).toBe(accessToken);
});

test('a revoked token leads to the login', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await account.api.delete('/account');

  await openApp(page, stack, account);

  await expect(getButton(page, 'Anmelden')).toBeVisible();
});
