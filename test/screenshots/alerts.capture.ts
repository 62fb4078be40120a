import { createAccount, getDemoAccount, goOffline } from '../e2e/support';
import {
  closeSheet,
  createProfessionalAccount,
  failRequests,
  openApiaryList,
  pressButton,
  reloadApp,
  selectTab,
  stallRequests,
} from './support/actions';
import { test } from './support/fixtures';

test('alert rules', async ({ page, stack, capture }) => {
  await openApiaryList(
    page,
    stack,
    await createAccount(stack, { apiaryCount: 2, emailVerified: false }),
  );
  await selectTab(page, 'Meldungen');
  await capture('alerts', { isFullLength: true });

  await page.getByRole('checkbox', { name: 'Löwenzahn: E-Mail' }).click();
  await capture('alerts-sheet-verification');
  await closeSheet(page);

  await pressButton(page, 'Für alle Stände übernehmen');
  await capture('alerts-sheet-apply-to-all');
  await closeSheet(page);

  await pressButton(page, 'Posteingang');
  await capture('inbox-empty');
});

test('alert rules of one apiary, with push denied', async ({ page, stack, capture }) => {
  await page.addInitScript("window.fakeDevice = { notificationPermission: 'denied' }");
  await openApiaryList(page, stack, await createProfessionalAccount(stack));
  await pressButton(page, /Heimatstand, GTS/);
  await pressButton(page, 'Meldungen für diesen Stand');
  await capture('apiary-alerts-push-denied');
});

test('alerts without an apiary', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack));
  await selectTab(page, 'Meldungen');
  await capture('alerts-empty');
});

test('alerts without a response', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await failRequests(page, '**/api/alerts');
  await selectTab(page, 'Meldungen');
  await capture('alerts-error');

  await stallRequests(page, '**/api/alerts');
  await reloadApp(page);
  await selectTab(page, 'Meldungen');
  await capture('alerts-loading', { isLoading: true });
});

test('inbox without a response', async ({ page, stack, capture }) => {
  await failRequests(page, /\/api\/inbox/);
  await openApiaryList(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await selectTab(page, 'Meldungen');
  await pressButton(page, 'Posteingang');
  await capture('inbox-error');

  await stallRequests(page, /\/api\/inbox/);
  await pressButton(page, 'Erneut versuchen');
  await capture('inbox-loading', { isLoading: true });
});

test('alerts offline', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await getDemoAccount(stack));
  await selectTab(page, 'Meldungen');
  await capture('alerts-demo');

  await goOffline(page);
  await capture('alerts-offline');

  await pressButton(page, 'Posteingang');
  await capture('inbox-offline');
});
