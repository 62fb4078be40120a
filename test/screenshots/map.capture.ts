import { createAccount, getDemoAccount, goOffline, openApp } from '../e2e/support';
import { chooseForecastDay, tapMap, waitForHeatmap } from '../e2e/support/map';
import {
  closeSheet,
  createProfessionalAccount,
  failRequests,
  pressButton,
  reloadApp,
  selectTab,
  stallRequests,
} from './support/actions';
import { test } from './support/fixtures';

// Clear of the demo's pins, also on the smallest screen.
const UPPER_PALATINATE = { lat: 49.5, lon: 12.1 };

test('map layers', async ({ page, stack, capture }) => {
  await openApp(page, stack, await getDemoAccount(stack));
  await waitForHeatmap(page);
  await chooseForecastDay(page, 3);
  await capture('map-forecast');

  await selectTab(page, 'Blüte');

  await pressButton(page, 'Pflanze wählen');
  await capture('map-sheet-plants');
  await closeSheet(page);

  await selectTab(page, 'Rückblick');
  await capture('map-history');

  await pressButton(page, 'Jahr 2025 ändern');
  await capture('map-sheet-years');
});

test('map of a new user', async ({ page, stack, capture }) => {
  await openApp(page, stack, await createAccount(stack));
  await waitForHeatmap(page);
  await capture('map-no-apiaries');

  await failRequests(page, '**/api/map-layers/**');
  await selectTab(page, 'Zum Mittel');
  await capture('map-layer-error');
});

test('map with 20 apiaries, offline', async ({ page, stack, capture }) => {
  await openApp(page, stack, await createProfessionalAccount(stack));
  await waitForHeatmap(page);
  await goOffline(page);
  await capture('map-offline-20-apiaries');

  await tapMap(page, { lat: 52.4, lon: 7.4 });
  await capture('map-sheet-cell-offline');
});

test('map with cells without data', async ({ page, stack, capture }) => {
  await page.route('**/api/grid/outlook', async route => {
    const json = await (await route.fetch()).json();
    for (const day of json.days) {
      day.gts.fill(null, day.gts.length / 2);
    }
    await route.fulfill({ json });
  });
  await openApp(page, stack, await getDemoAccount(stack));
  await page.getByText('Do, 16. April').waitFor();
  await tapMap(page, UPPER_PALATINATE);
  await capture('map-sheet-cell-no-data');
});

test('map without a response', async ({ page, stack, capture }) => {
  await stallRequests(page, '**/api/grid/outlook');
  await openApp(page, stack, await getDemoAccount(stack));
  await capture('map-loading', { isLoading: true });

  await failRequests(page, '**/api/grid/outlook');
  await reloadApp(page);
  await page.getByRole('button', { name: 'Erneut versuchen' }).waitFor();
  await capture('map-error');
});
