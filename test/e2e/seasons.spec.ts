import { createAccount, createApiary, expect, goOffline, KASSEL, test } from './support';
import { getButton, getSharedFileContent, openApiaries, openHomeApiary } from './support/apiaries';

async function openDetail(page, stack) {
  const account = await createAccount(stack, { apiaryCount: 1 });
  await openHomeApiary(page, stack, account);
  return account;
}

async function openDandelionRecord(page) {
  await getButton(page, /^Löwenzahn.+Richtwert/).click();
  await getButton(page, /Es blüht hier/).click();
}

test.use({ isMapBlank: true });

test('acceptance check 8: 2000 and last year give three curves, and 1999 is not offered', async ({
  page,
  stack,
}) => {
  await openDetail(page, stack);
  await getButton(page, /^Vergleichsjahre/).click();

  await page.getByRole('checkbox', { name: '2000' }).click();

  await expect(page.getByRole('checkbox', { name: '2025' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: '1999' })).toHaveCount(0);
  await expect(page.getByTestId(/^curve-(2000|2025|2026)$/)).toHaveCount(3);
});

test('a fourth past year cannot be chosen', async ({ page, stack }) => {
  await openDetail(page, stack);
  await getButton(page, /^Vergleichsjahre/).click();

  for (const name of ['2000', '2001', '2002']) {
    await page.getByRole('checkbox', { name }).click();
  }

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['2025', '2001', '2000']);
});

test('touching the chart shows the values of that day', async ({ page, stack }) => {
  await openDetail(page, stack);
  const chart = page.getByRole('slider', { name: /GTS-Verlauf/ });

  await chart.click({ position: { x: 2, y: 60 } });

  await expect(chart).toContainText(/1\. Januar2026: \d2025: \d/);
});

test('the detail lists thresholds as reached or later', async ({ page, stack }) => {
  await openDetail(page, stack);

  await expect(getButton(page, /^Raps.+Richtwert 200 erreicht am \d+\.\s/)).toBeVisible();
  await expect(
    getButton(page, /^Linde (Anfang|Mitte|Ende) Juni Richtwert 550 folgt später/),
  ).toBeVisible();
});

test('the forecast strip marks a night with frost', async ({ page, stack }) => {
  await openDetail(page, stack);

  await expect(page.getByRole('img', { name: /Mo, 20\. April.+Nachtfrost, -\d °C/ })).toBeVisible();
});

test('a recorded date replaces the estimate', async ({ page, stack }) => {
  await openDetail(page, stack);
  await openDandelionRecord(page);

  await page.getByRole('radio', { name: '9. April 2026', exact: true }).click();
  await getButton(page, '9. April 2026 speichern').click();
  await getButton(page, 'Zurück').click();

  await expect(getButton(page, /^Löwenzahn seit 9\. Apr.+Von dir beobachtet/)).toBeVisible();
});

test("an earlier season's record calibrates the estimate", async ({ page, stack }) => {
  await openDetail(page, stack);
  await openDandelionRecord(page);
  await getButton(page, 'Saison 2026 ändern').click();
  await page.getByRole('radio', { name: '2025', exact: true }).click();

  await page.getByRole('radio', { name: '15. April 2025' }).click();
  await getButton(page, '15. April 2025 speichern').click();
  await getButton(page, 'Zurück').click();

  await expect(getButton(page, /^Löwenzahn.+Mit deinen Beobachtungen kalibriert/)).toBeVisible();
});

test('an implausible date is saved only after a question', async ({ page, stack }) => {
  await openDetail(page, stack);
  await openDandelionRecord(page);
  await getButton(page, 'Vorheriger Monat').click({ clickCount: 3 });
  await page.getByRole('radio', { name: '15. Januar 2026' }).click();

  await getButton(page, '15. Januar 2026 speichern').click();
  await getButton(page, 'Ja, speichern').click();

  await expect(getButton(page, 'Beobachtung 2026 löschen')).toBeVisible();
});

test('a record can be deleted', async ({ page, stack }) => {
  const account = await createAccount(stack);
  const recordsUrl = `/apiaries/${await createApiary(account)}/bloom-records`;
  await account.api.put(`${recordsUrl}/dandelion/2025`, { date: '2025-04-15' });
  await openHomeApiary(page, stack, account);
  await openDandelionRecord(page);

  await getButton(page, 'Beobachtung 2025 löschen').click();
  await getButton(page, 'Löschen').click();

  await expect(page.getByText('Deine Beobachtungen')).toBeHidden();
  expect((await account.api.get(recordsUrl)).data).toEqual([]);
});

test('the planner orders 20 apiaries by their rapeseed bloom, also offline', async ({
  page,
  stack,
}) => {
  const account = await createAccount(stack, { apiaryCount: 20 });
  const getRapeseedDate = apiary =>
    apiary.plants.find(({ plantId }) => plantId === 'rapeseed').bloomWindow.expectedDate;
  const expectedNames = (await account.api.get('/apiaries')).data
    .sort((a, b) => getRapeseedDate(a).localeCompare(getRapeseedDate(b)))
    .map(apiary => apiary.name);
  await openApiaries(page, stack, account);
  await expect(page.getByText('20/20')).toBeVisible();
  await goOffline(page);

  await page.getByRole('tab', { name: 'Wanderplan' }).click();
  await page.getByRole('radio', { name: 'Raps' }).click();
  await getButton(page, 'Termine in den Kalender').click();

  await expect(getButton(page, /(Apr|Mai|Jun|Juni)$/)).toContainText(expectedNames);
  expect((await getSharedFileContent(page)).match(/SUMMARY:Blühbeginn Raps/g)).toHaveLength(20);
});

test('the year comparison is shared as CSV without coordinates', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await createApiary(account, { ...KASSEL, name: '=1+1;"x"' });
  await openApiaries(page, stack, account);
  await page.getByRole('tab', { name: 'Jahre' }).click();
  await expect(page.getByTestId('curve-2025')).toBeVisible();

  await getButton(page, 'Als CSV-Tabelle teilen').click();

  const [header, firstRow] = (await getSharedFileContent(page)).split('\r\n');
  expect(header).toBe('\uFEFFStand;Monat;Tag;2026;2026 (Vorhersage);2025;Mittel 10 Jahre');
  expect(firstRow).toMatch(/^"'=1\+1;""x""";1;1;\d+;;\d+;\d+$/);
});

test.describe('in late December', () => {
  test.use({ currentDate: '2026-12-28' });

  test('a season summary replaces the next bloom', async ({ page, stack }) => {
    await openDetail(page, stack);

    await expect(page.getByText('Saison 2026 im Rückblick')).toBeVisible();
    await expect(page.getByText('Nächste Blüte')).toBeHidden();
  });

  test('the forecast strip restarts at New Year', async ({ page, stack }) => {
    await openDetail(page, stack);

    await expect(page.getByRole('img', { name: /31\. Dezember: GTS \d{4},/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /1\. Januar: GTS \d,/ })).toBeVisible();
  });
});
