import {
  createAccount,
  expect,
  getDemoAccount,
  goOffline,
  goOnline,
  openApp,
  test,
} from './support';
import {
  chooseForecastDay,
  getCellColor,
  getHatchOpacity,
  tapMap,
  waitForHeatmap,
} from './support/map';

const LEIPZIG = { lat: 51.34, lon: 12.37 };
const FRANKFURT = { lat: 50.11, lon: 8.68 };
const HIGH_TAUERN = { lat: 47.1, lon: 12.7 };
const PRAGUE = { lat: 50.08, lon: 14.43 };

async function openMap(page, stack, account?) {
  await openApp(page, stack, account ?? (await getDemoAccount(stack)));
  await waitForHeatmap(page);
}

async function readCellGts(page, coordinates) {
  await tapMap(page, coordinates);
  const heading = await page.getByRole('heading', { name: /^\d+ GTS$/ }).innerText();
  await page.getByRole('button', { name: 'Schließen' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return parseInt(heading, 10);
}

async function waitUntilGridIsCached(page) {
  await page.waitForFunction(() => localStorage.getItem('persist:grid')?.includes('days'));
}

test('acceptance check 4: day 5 recolours the cells and is labelled as a forecast', async ({
  page,
  stack,
}) => {
  await openMap(page, stack);
  const todayColor = await getCellColor(page, LEIPZIG);
  const todayGts = await readCellGts(page, LEIPZIG);

  await chooseForecastDay(page, 5);

  await expect(page.getByText('Di, 21. April')).toBeVisible();
  await expect(page.getByText('Vorhersage · heute +5')).toBeVisible();
  await expect.poll(() => getCellColor(page, LEIPZIG)).not.toBe(todayColor);
  expect(await getHatchOpacity(page)).toBe(1);
  expect(await readCellGts(page, LEIPZIG)).toBeGreaterThan(todayGts);
});

test('acceptance check 4: no cell is lower on day 5 than today', async ({ stack }) => {
  const { api } = await getDemoAccount(stack);

  const { days } = (await api.get('/grid/outlook')).data;

  expect(days[5].gts).toHaveLength(5298);
  expect(days[5].gts.filter((gts, index) => gts < days[0].gts[index])).toEqual([]);
});

test('a slider step makes no request', async ({ page, stack }) => {
  await openMap(page, stack);
  const requestedUrls = [];
  page.on(
    'request',
    request => request.url().includes('/api/') && requestedUrls.push(request.url()),
  );

  await chooseForecastDay(page, 7);

  await expect(page.getByText('Vorhersage · heute +7')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('the cell sheet names the next threshold and the next bloom', async ({ page, stack }) => {
  await openMap(page, stack);

  await tapMap(page, LEIPZIG);

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Do, 16. April · gemessen bis 15. Apr');
  await expect(sheet).toContainText(/Nächster Richtwert.+ · \d+(morgen|in (etwa )?\d+ Tagen)/);
  await expect(sheet).toContainText(/Nächste Blüte.+Apr/);
});

test('acceptance check 10: the cached map is drawn offline with its stamp', async ({
  page,
  stack,
}) => {
  await openMap(page, stack);
  const onlineColor = await getCellColor(page, LEIPZIG);
  await waitUntilGridIsCached(page);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText(/Offline · Stand: heute, \d\d:\d\d/)).toBeVisible();
  await expect.poll(() => getCellColor(page, LEIPZIG)).toBe(onlineColor);
});

test('the offline notice disappears when the connection returns', async ({ page, stack }) => {
  await openMap(page, stack);
  await goOffline(page);
  await expect(page.getByText(/Offline/)).toBeVisible();

  await goOnline(page);

  await expect(page.getByText(/Offline/)).toBeHidden();
});

test('a cached start draws the map while the server does not answer', async ({ page, stack }) => {
  await openMap(page, stack);
  await waitUntilGridIsCached(page);
  await page.route('**/api/**', () => {});

  await page.reload();

  await waitForHeatmap(page);
  await expect(page.getByText('Do, 16. April')).toBeVisible();
});

test('a reopened app downloads no unchanged grid', async ({ page, stack }) => {
  await openMap(page, stack);
  await waitUntilGridIsCached(page);
  const response = page.waitForResponse('**/api/grid/outlook');

  await page.reload();

  expect((await response).status()).toBe(304);
});

test('a failed refresh keeps the map and names the date of its data', async ({ page, stack }) => {
  await openMap(page, stack);
  await waitUntilGridIsCached(page);
  await page.route('**/api/grid/outlook', route => route.fulfill({ status: 503 }));

  await page.reload();

  await expect(page.getByText('Daten vom 15. April · Aktualisierung fehlgeschlagen')).toBeVisible();
  await waitForHeatmap(page);
});

test('a first start without the server offers a retry', async ({ page, stack }) => {
  await page.route('**/api/grid/outlook', route => route.fulfill({ status: 500 }), { times: 1 });
  await openApp(page, stack, await getDemoAccount(stack));

  await page.getByRole('button', { name: 'Erneut versuchen' }).click();

  await expect(page.getByText('Do, 16. April')).toBeVisible();
});

test('a pin opens its apiary', async ({ page, stack }) => {
  await openMap(page, stack, await createAccount(stack, { apiaryCount: 1 }));

  await page.getByRole('button', { name: 'Hausgarten Kassel, Heimatstand' }).click();

  await expect(page.getByRole('heading', { name: 'Hausgarten Kassel' })).toBeVisible();
});

test('a new user starts the first apiary from the map', async ({ page, stack }) => {
  await openApp(page, stack, await createAccount(stack));

  await page.getByRole('button', { name: 'Ersten Stand anlegen' }).click();

  await expect(page.getByRole('heading', { name: 'Neuer Stand' })).toBeVisible();
});

test('a long press starts a new apiary at that point', async ({ page, stack }) => {
  await openMap(page, stack, await createAccount(stack));

  await tapMap(page, LEIPZIG, 900);

  await expect(page.getByLabel('Breitengrad')).toHaveValue(/^51,3/);
  await expect(page.getByLabel('Längengrad')).toHaveValue(/^12,3/);
});

test('a long press outside the coverage is refused', async ({ page, stack }) => {
  await openMap(page, stack);

  await tapMap(page, PRAGUE, 900);

  await expect(page.getByText('Außerhalb der Abdeckung')).toBeVisible();
});

test('the bloom layer follows the slider', async ({ page, stack }) => {
  await openMap(page, stack);
  await page.getByRole('tab', { name: 'Blüte' }).click();
  await expect.poll(() => getCellColor(page, LEIPZIG)).toBe('#f8b43c');

  await chooseForecastDay(page, 7);

  await expect.poll(() => getCellColor(page, LEIPZIG)).toBe('#8e2440');
  expect(await getCellColor(page, HIGH_TAUERN)).toBe('#cfe3f0');
});

test('the normal layer has its own colours and legend', async ({ page, stack }) => {
  await openMap(page, stack);
  const gtsColor = await getCellColor(page, LEIPZIG);

  await page.getByRole('tab', { name: 'Zum Mittel' }).click();

  await expect(page.getByText('14 Tage früher')).toBeVisible();
  await expect
    .poll(async () => [null, gtsColor].includes(await getCellColor(page, LEIPZIG)))
    .toBe(false);
});

test('a past spring plays from February to June', async ({ page, stack }) => {
  await openMap(page, stack);
  await page.getByRole('tab', { name: 'Rückblick' }).click();
  await page.getByRole('button', { name: 'Jahr 2025 ändern' }).click();
  await page.getByRole('radio', { name: '2006' }).click();

  await page.getByRole('button', { name: 'Frühling abspielen' }).click();

  await expect(page.getByText(/^\d+\. Mär$/)).toBeVisible();
  await expect(page.getByText('15. Jun')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('button', { name: 'Frühling abspielen' })).toBeVisible();
  await expect.poll(() => getCellColor(page, FRANKFURT)).toBe('#8e2440');
});

test('a past day shows the stored value of that day', async ({ page, stack }) => {
  const account = await getDemoAccount(stack);
  const { dailyGts } = (await account.api.get('/cells/112_087/seasons/2025')).data;
  await openMap(page, stack, await createAccount(stack));
  await page.getByRole('tab', { name: 'Rückblick' }).click();

  await page.getByRole('button', { name: 'Nächster Tag' }).click();
  await tapMap(page, { lat: 51.3, lon: 9.5 });

  await expect(page.getByRole('dialog')).toContainText(`${Math.round(dailyGts[106])} GTS`);
  await expect(page.getByRole('dialog')).toContainText('17. April 2025');
});

test.describe('in July', () => {
  test.use({ currentDate: '2026-07-15' });

  test('the bloom layer starts with the plant of the season', async ({ page, stack }) => {
    await openApp(page, stack, await getDemoAccount(stack));

    await page.getByRole('tab', { name: 'Blüte' }).click();

    await expect(page.getByRole('button', { name: 'Pflanze wählen: Sonnenblume' })).toBeVisible();
  });

  test('tapping the legend fits the scale to the day', async ({ page, stack }) => {
    await openMap(page, stack);
    expect(await getCellColor(page, LEIPZIG)).toBe('#8e2440');

    await page.getByRole('button', { name: /Farbskala von 0 bis 800/ }).click();

    await expect(page.getByText('800+', { exact: true })).toBeHidden();
    await expect.poll(() => getCellColor(page, LEIPZIG)).not.toBe('#8e2440');
  });
});

test.describe('after the providers have failed', () => {
  test.use({ isStackPrivate: true });

  test('the map names the date of its data', async ({ page, stack }) => {
    await stack.advanceDays({ meanTemperaturesC: [null, null], areProvidersAvailable: false });

    await openMap(page, stack);

    await expect(page.getByText('Daten vom 15. April', { exact: true })).toBeVisible();
  });
});
