import { createAccount, expect, getDemoAccount, goOffline, KASSEL, openApp, test } from './support';
import { getButton, openApiaries, openHomeApiary } from './support/apiaries';
import { tapMap } from './support/map';

async function openNewApiary(page, stack) {
  const account = await createAccount(stack);
  await openApiaries(page, stack, account);
  await getButton(page, 'Stand hinzufügen').click();
  await page.getByLabel('Name').fill('Obstwiese');
  return account;
}

async function enterCoordinates(page, lat, lon) {
  await page.getByLabel('Breitengrad').fill(lat);
  await page.getByLabel('Längengrad').fill(lon);
}

async function listApiaries(account) {
  return (await account.api.get('/apiaries')).data;
}

test.use({ isMapBlank: true });

test('acceptance check 1: the first apiary becomes home and shows its GTS', async ({
  page,
  stack,
}) => {
  await openNewApiary(page, stack);
  await enterCoordinates(page, '51,31', '9,49');

  await getButton(page, 'Speichern').click();

  await expect(page.getByText('1/20')).toBeVisible();
  await expect(getButton(page, /^Obstwiese, Heimatstand, GTS \d{3}, .+ ab etwa/)).toBeVisible();
});

test('acceptance check 2: the 21st apiary is refused by the app and the API', async ({
  page,
  stack,
}) => {
  const account = await createAccount(stack, { apiaryCount: 20 });
  await openApiaries(page, stack, account);

  const response = await account.api.post('/apiaries', KASSEL, { validateStatus: null });

  await expect(page.getByText('20/20')).toBeVisible();
  await expect(getButton(page, 'Stand hinzufügen')).toBeDisabled();
  expect([response.status, response.data.code]).toEqual([409, 'apiary_limit_reached']);
});

test('acceptance check 3: coordinates outside the coverage are rejected', async ({
  page,
  stack,
}) => {
  const account = await openNewApiary(page, stack);
  await enterCoordinates(page, '48.85', '2.35');

  await getButton(page, 'Speichern').click();

  await expect(page.getByText('Außerhalb der Abdeckung')).toBeVisible();
  expect(await listApiaries(account)).toEqual([]);
});

test('acceptance check 9: the demo cannot delete an apiary', async ({ page, stack }) => {
  const account = await getDemoAccount(stack);
  await openHomeApiary(page, stack, account);
  await getButton(page, 'Stand bearbeiten').click();

  await getButton(page, 'Stand löschen').click();

  await expect(page.getByRole('alert')).toContainText('Zum Speichern registrieren');
  expect(await listApiaries(account)).toHaveLength(5);
});

test('the demo toast leads to the registration', async ({ page, stack }) => {
  await openHomeApiary(page, stack, await getDemoAccount(stack));
  await getButton(page, 'Stand bearbeiten').click();
  await getButton(page, 'Speichern').click();

  await getButton(page, 'Registrieren').click();

  await expect(page.getByLabel('E-Mail')).toBeVisible();
});

test('acceptance check 10: cached apiaries are shown offline and edits are blocked', async ({
  page,
  stack,
}) => {
  await openApiaries(page, stack, await createAccount(stack, { apiaryCount: 2 }));
  await page.waitForFunction(() => localStorage.getItem('persist:api')?.includes('Hausgarten'));

  await goOffline(page);
  await page.reload();

  await expect(page.getByText(/Offline · Stand: heute/).last()).toBeVisible();
  await getButton(page, /^Hausgarten Kassel, Heimatstand, GTS \d+/).click();
  await getButton(page, 'Stand bearbeiten').click();
  await getButton(page, 'Speichern').click();
  await expect(page.getByRole('alert')).toContainText('Offline');
});

test('a pasted pair fills both fields', async ({ page, stack }) => {
  await openNewApiary(page, stack);

  await page.getByLabel('Breitengrad').fill(`51°18'36"N 9°29'24"E`);

  await expect(page.getByLabel('Breitengrad')).toHaveValue('51,31');
  await expect(page.getByLabel('Längengrad')).toHaveValue('9,49');
});

test('swapped coordinates get an offer to swap', async ({ page, stack }) => {
  await openNewApiary(page, stack);
  await enterCoordinates(page, '9,49', '51,31');

  await getButton(page, 'Tauschen').click();

  await expect(page.getByLabel('Breitengrad')).toHaveValue('51,31');
});

test('"use my location" fills the coordinates and the elevation', async ({ page, stack }) => {
  await openNewApiary(page, stack);

  await getButton(page, 'Standort verwenden').click();

  await expect(page.getByLabel('Breitengrad')).toHaveValue('51,3127');
  await expect(page.getByLabel(/Höhe/)).toHaveValue('167');
});

test('"use my location" is hidden when access is denied', async ({ page, stack }) => {
  await page.addInitScript(() => (window.fakeDevice = { locationPermission: 'denied' }));

  await openNewApiary(page, stack);

  await expect(getButton(page, 'Auf der Karte wählen')).toBeVisible();
  await expect(getButton(page, 'Standort verwenden')).toBeHidden();
});

test.describe('with the map', () => {
  test.use({ isMapBlank: false });

  test('a position picked on the map returns to the filled form', async ({ page, stack }) => {
    await openNewApiary(page, stack);
    await getButton(page, 'Auf der Karte wählen').click();

    await tapMap(page, { lat: 50.55, lon: 9.65 });
    await getButton(page, 'Lage übernehmen').click();

    await expect(page.getByLabel('Breitengrad')).toHaveValue(/^50,5/);
    await expect(page.getByLabel('Name')).toHaveValue('Obstwiese');
  });
});

test('a move clears the elevation of the previous position', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await account.api.post('/apiaries', { ...KASSEL, elevationM: 167 });
  await openHomeApiary(page, stack, account);
  await getButton(page, 'Stand bearbeiten').click();

  await enterCoordinates(page, '47,5', '11,1');
  await getButton(page, 'Speichern').click();

  await expect(page.getByText('1/20')).toBeVisible();
  expect(await listApiaries(account)).toMatchObject([{ lat: 47.5, elevationM: null }]);
});

test('a retry after a lost response saves the latest input once', async ({ page, stack }) => {
  const account = await openNewApiary(page, stack);
  await enterCoordinates(page, '51,31', '9,49');
  await page.route(
    '**/api/apiaries',
    route => route.fetch().then(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await getButton(page, 'Speichern').click();
  await expect(page.getByText(/etwas schiefgegangen/)).toBeVisible();

  await page.getByLabel('Name').fill('Kirschgarten');
  await getButton(page, 'Speichern').click();

  await expect(page.getByText('1/20')).toBeVisible();
  expect(await listApiaries(account)).toMatchObject([{ name: 'Kirschgarten' }]);
});

test('leaving with unsaved input asks first', async ({ page, stack }) => {
  await openNewApiary(page, stack);

  await getButton(page, 'Zurück').click();
  await getButton(page, 'Weiter bearbeiten').click();

  await expect(page.getByLabel('Name')).toHaveValue('Obstwiese');
});

test('deleting the home promotes the remaining apiary', async ({ page, stack }) => {
  await openHomeApiary(page, stack, await createAccount(stack, { apiaryCount: 2 }));
  await getButton(page, 'Stand bearbeiten').click();

  await getButton(page, 'Stand löschen').click();
  await getButton(page, 'Löschen').click();

  await expect(page.getByText('1/20')).toBeVisible();
  await expect(getButton(page, /^Streuobstwiese Witzenhausen, Heimatstand, GTS/)).toBeVisible();
});

test('the list starts with the home apiary and continues by name', async ({ page, stack }) => {
  const account = await createAccount(stack);
  for (const name of ['Waldrand', 'Obstwiese', 'Öschberg', 'Aue']) {
    await account.api.post('/apiaries', { ...KASSEL, name, isHome: name === 'Obstwiese' });
  }

  await openApiaries(page, stack, account);

  await expect(getButton(page, /, GTS \d+/)).toContainText([
    'Obstwiese',
    'Aue',
    'Öschberg',
    'Waldrand',
  ]);
});

test('a deep link opens the apiary', async ({ page, stack }) => {
  const account = await createAccount(stack, { apiaryCount: 2 });
  const [, apiary] = await listApiaries(account);
  await openApp(page, stack, account);

  await page.goto(`${stack.previewUrl}/apiary/${apiary.id}`);

  await expect(page.getByRole('heading', { name: apiary.name })).toBeVisible();
});
