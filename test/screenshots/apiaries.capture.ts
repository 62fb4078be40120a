import { createAccount, getDemoAccount, goOffline } from '../e2e/support';
import { tapMap } from '../e2e/support/map';
import {
  closeSheet,
  createProfessionalAccount,
  failRequests,
  goBack,
  openApiaryList,
  pressButton,
  reloadApp,
  selectTab,
  showToast,
  stallRequests,
} from './support/actions';
import { test } from './support/fixtures';

test('first apiary', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack));
  await capture('apiaries-empty');

  await pressButton(page, 'Stand hinzufügen');
  await capture('edit-new', { isFullLength: true });
  await capture('edit-invalid', {
    isFullLength: true,
    recreateState: () => pressButton(page, /Speichern|Save/),
  });

  await page.getByLabel('Name').fill('Obstwiese');

  await page.getByLabel('Breitengrad').fill('9,49');
  await page.getByLabel('Längengrad').fill('51,31');
  await capture('edit-outside-coverage', {
    isFullLength: true,
    recreateState: () => pressButton(page, /Speichern|Save/),
  });

  await pressButton(page, 'Auf der Karte wählen');
  await capture('position-picker');
  await tapMap(page, { lat: 50.55, lon: 9.65 });
  await capture('position-picker-chosen');
  await pressButton(page, 'Lage übernehmen');

  await goBack(page);
  await capture('edit-sheet-discard');
  await closeSheet(page);

  await failRequests(page, '**/api/apiaries');
  await pressButton(page, 'Speichern');
  await capture('edit-error');

  await stallRequests(page, '**/api/apiaries');
  await pressButton(page, 'Speichern');
  await capture('edit-submitting');
});

test('20 apiaries', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createProfessionalAccount(stack));
  await capture('apiaries-20', { isFullLength: true });

  await selectTab(page, 'Wanderplan');
  await capture('planner-20', { isFullLength: true });

  await selectTab(page, 'Jahre');
  await pressButton(page, 'Stand wählen');
  await capture('years-sheet-apiaries');
  await closeSheet(page);

  await pressButton(page, 'Vergleichsjahre');
  await page.getByRole('checkbox', { name: '2000' }).click();
  await page.getByRole('checkbox', { name: '2013' }).click();
  await capture('years-sheet-years');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Ganzes Jahr' }).click();
  await capture('years-four-curves', { isFullLength: true });
});

test('apiary with the longest name', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createProfessionalAccount(stack));
  await pressButton(page, /Heimatstand, GTS/);
  await capture('apiary-long-name');

  await pressButton(page, 'Stand bearbeiten');
  await capture('edit-existing', { isFullLength: true });
  await pressButton(page, 'Stand löschen');
  await capture('edit-sheet-delete');
  await closeSheet(page);
  await goBack(page);

  await pressButton(page, /^Löwenzahn.+Richtwert/);
  await capture('apiary-sheet-plant');

  await pressButton(page, 'Es blüht hier');
  await page.getByRole('button', { name: 'Vorheriger Monat' }).click({ clickCount: 3 });
  await page.getByRole('radio', { name: '15. Januar 2026' }).click();
  await pressButton(page, '15. Januar 2026 speichern');
  await capture('bloom-record-sheet-implausible');

  await pressButton(page, 'Ja, speichern');
  await page.getByText('Beobachtung gespeichert').click();
  await capture('bloom-record', { isFullLength: true });

  await pressButton(page, 'Saison 2026 ändern');
  await capture('bloom-record-sheet-seasons');
  await closeSheet(page);

  await pressButton(page, 'Beobachtung 2026 löschen');
  await capture('bloom-record-sheet-delete');
});

test('apiary without data', async ({ page, stack, capture }) => {
  const account = await createAccount(stack, { apiaryCount: 1 });
  const [apiary] = (await account.api.get('/apiaries')).data;
  const missingEstimate = { thresholdStatus: 'later', thresholdDate: null, bloomWindow: null };
  const missingValues = {
    gts: null,
    daysAheadOfNormal: null,
    nextBloomPlantId: null,
    plants: apiary.plants.map((plant: object) => ({ ...plant, ...missingEstimate })),
    forecast: apiary.forecast.map((day: object) => ({ ...day, gts: null })),
  };
  await page.route('**/api/apiaries', route =>
    route.fulfill({ json: [{ ...apiary, ...missingValues }] }),
  );
  await failRequests(page, '**/api/cells/**');
  await openApiaryList(page, stack, account);
  await capture('apiaries-no-data');

  await pressButton(page, /Heimatstand, GTS/);
  await capture('apiary-no-data');
});

test('link to a deleted apiary', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack));
  await page.goto(`${stack.previewUrl}/apiary/deleted`);
  await page.getByText('Stand nicht gefunden').waitFor();
  await capture('apiary-missing');
});

test('apiaries without a response', async ({ page, stack, capture }) => {
  await stallRequests(page, '**/api/apiaries');
  await openApiaryList(page, stack, await createAccount(stack));
  await capture('apiaries-loading', { isLoading: true });

  await failRequests(page, '**/api/apiaries');
  await reloadApp(page);
  await capture('apiaries-error');
});

test('apiaries in the demo and offline', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await getDemoAccount(stack));
  await page.getByText('5/20').waitFor();
  await capture('toast-demo', { recreateState: () => showToast(page, 'demo') });

  await goOffline(page);
  await capture('apiaries-offline', { recreateState: () => showToast(page, 'offline') });
});
