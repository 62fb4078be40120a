import { getDemoAccount, openApp } from '../e2e/support';
import { tapMap, waitForHeatmap } from '../e2e/support/map';
import { closeSheet, goBack, openApiaryList, pressButton, selectTab } from './support/actions';
import { test } from './support/fixtures';

const LEIPZIG = { lat: 51.34, lon: 12.37 };

for (const currentDate of ['2026-01-02', '2026-04-16', '2026-07-15', '2026-12-28']) {
  const prefix = currentDate.slice(5);

  test.describe(`on ${currentDate}`, () => {
    test.use({ currentDate });

    test('map', async ({ page, stack, capture }) => {
      await openApp(page, stack, await getDemoAccount(stack));
      await waitForHeatmap(page);
      await capture(`${prefix}-map`);

      await tapMap(page, LEIPZIG);
      await capture(`${prefix}-map-sheet-cell`);
      await closeSheet(page);

      await pressButton(page, 'Farbskala');
      await capture(`${prefix}-map-fitted`);

      await selectTab(page, 'Blüte');
      await capture(`${prefix}-map-bloom`);

      await selectTab(page, 'Zum Mittel');
      await capture(`${prefix}-map-normal`);
    });

    test('apiaries and inbox', async ({ page, stack, capture }) => {
      await openApiaryList(page, stack, await getDemoAccount(stack));
      await capture(`${prefix}-apiaries`);

      await pressButton(page, /Heimatstand, GTS/);
      await capture(`${prefix}-apiary`, { isFullLength: true });
      await goBack(page);

      await selectTab(page, 'Wanderplan');
      await capture(`${prefix}-planner`, { isFullLength: true });

      await selectTab(page, 'Jahre');
      await capture(`${prefix}-years`, { isFullLength: true });

      await selectTab(page, 'Meldungen');
      await pressButton(page, 'Posteingang');
      await capture(`${prefix}-inbox`);
    });
  });
}

test.describe('on 2026-01-01', () => {
  test.use({ currentDate: '2026-01-01' });

  test('no measured day yet', async ({ page, stack, capture }) => {
    await openApiaryList(page, stack, await getDemoAccount(stack));
    await pressButton(page, /Heimatstand, GTS/);
    await capture('01-01-apiary');

    await selectTab(page, 'Karte');
    await capture('01-01-map');
  });
});

test.describe('after the providers have failed', () => {
  test.use({ isStackPrivate: true });

  test('stale data', async ({ page, stack, capture }) => {
    await stack.advanceDays({ meanTemperaturesC: [null, null], areProvidersAvailable: false });
    await openApiaryList(page, stack, await getDemoAccount(stack));
    await capture('apiaries-stale');

    await pressButton(page, /Heimatstand, GTS/);
    await capture('apiary-stale');

    await selectTab(page, 'Karte');
    await capture('map-stale');
  });
});
