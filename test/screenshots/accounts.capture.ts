import {
  createAccount,
  createEmailAddress,
  getDemoAccount,
  goOffline,
  openApp,
  PASSWORD,
} from '../e2e/support';
import {
  closeSheet,
  failRequests,
  goBack,
  openApiaryList,
  pressButton,
  stallRequests,
} from './support/actions';
import { test } from './support/fixtures';

test('welcome', async ({ page, stack, capture }) => {
  await openApp(page, stack);
  await page.getByRole('button', { name: 'Anmelden' }).waitFor();
  await capture('welcome', { isFullLength: true });

  await page.getByLabel('E-Mail').fill('name@example');
  await capture('welcome-invalid', { recreateState: () => pressButton(page, /Anmelden|Sign in/) });

  await page.getByLabel('E-Mail').fill('name@example.org');
  await page.getByLabel('Passwort', { exact: true }).fill(PASSWORD);
  await stallRequests(page, '**/api/auth/login');
  await pressButton(page, 'Anmelden');
  await capture('welcome-submitting');
});

test('registration', async ({ page, stack, capture }) => {
  await openApp(page, stack);
  await pressButton(page, 'Registrieren');
  await capture('register', { isFullLength: true });
  await capture('register-invalid', {
    recreateState: () => pressButton(page, /Konto anlegen|Create account/),
  });

  await page.getByRole('textbox', { name: 'E-Mail' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Passwort' }).fill(PASSWORD);
  await pressButton(page, 'Konto anlegen');
  await page.getByText('Wir haben dir eine E-Mail geschickt.').waitFor();
  await capture('welcome-registered');
});

test('password reset', async ({ page, stack, capture }) => {
  await openApp(page, stack);
  await pressButton(page, 'Passwort vergessen?');
  await capture('password-forgot');

  await page.getByRole('textbox', { name: 'E-Mail' }).fill('name@example.org');
  await pressButton(page, 'Ich habe schon einen Code');
  await capture('password-reset', { isFullLength: true });
});

test('settings', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack, { emailVerified: false }));
  await pressButton(page, 'Einstellungen');
  await capture('settings', { isFullLength: true });

  const sheetButtons = {
    channel: 'Standardkanal',
    language: 'Sprache',
    theme: 'Darstellung',
    'sign-out': 'Abmelden',
    delete: 'Konto löschen',
  };
  for (const [name, buttonName] of Object.entries(sheetButtons)) {
    await pressButton(page, buttonName);
    await capture(`settings-sheet-${name}`);
    await closeSheet(page);
  }

  const screenButtons = {
    'verify-email': 'Code eingeben',
    privacy: 'Datenschutz',
    credits: 'Datenquellen',
    imprint: 'Impressum',
  };
  for (const [name, buttonName] of Object.entries(screenButtons)) {
    await pressButton(page, buttonName);
    await capture(name, { isFullLength: true });
    await goBack(page);
  }
});

test('settings of the demo, offline', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await getDemoAccount(stack));
  await pressButton(page, 'Einstellungen');
  await goOffline(page);
  await capture('settings-demo-offline');

  await pressButton(page, 'Impressum');
  await capture('imprint-offline');
});

test('feedback', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack));
  await pressButton(page, 'Einstellungen');
  await pressButton(page, 'Feedback');
  await capture('feedback');

  await page.getByRole('textbox').fill('Bitte nehmt auch Phacelia und Buchweizen auf.');
  await failRequests(page, '**/api/feedback');
  await pressButton(page, 'Senden');
  await capture('feedback-error');

  await page.unroute('**/api/feedback');
  await pressButton(page, 'Senden');
  await page.getByText('Danke!').waitFor();
  await capture('feedback-sent');
});
