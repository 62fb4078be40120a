import type { Page } from '@playwright/test';

import {
  type Account,
  createAccount,
  expect,
  getDemoAccount,
  goOffline,
  openApp,
  type Stack,
  test,
} from './support';

const QUESTION = 'Wann blüht der Raps?';
const CANNED_ANSWER = /feste Testantwort/;

async function openAssistant(page: Page, stack: Stack, account: Account): Promise<void> {
  await openApp(page, stack, account);
  await page.getByRole('tab', { name: 'Fragen' }).click();
}

async function createAccountWithHistory(stack: Stack, questionCount: number): Promise<Account> {
  const account = await createAccount(stack);
  for (let index = 1; index <= questionCount; index++) {
    await account.api.post('/assistant', { question: `Frage ${index}` });
  }
  return account;
}

async function sendQuestion(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Deine Frage' }).fill(QUESTION);
  await page.getByRole('button', { name: 'Frage senden' }).click();
}

async function acceptNotice(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Zustimmen und senden' }).click();
}

test.use({ isMapBlank: true });

test('acceptance check 12: the 31st question of a day gets the limit message', async ({
  page,
  stack,
}) => {
  await openAssistant(page, stack, await createAccountWithHistory(stack, 29));
  await sendQuestion(page);
  await acceptNotice(page);
  await expect(page.getByText('Heute keine Fragen mehr übrig')).toBeVisible();

  await sendQuestion(page);

  await expect(page.getByText('Limit erreicht, versuch es morgen wieder.')).toBeInViewport();
});

test('a suggested question is answered and counted', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccount(stack));

  await page.getByRole('button', { name: 'Wie bilde ich einen Ableger?' }).click();
  await acceptNotice(page);

  await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  await expect(page.getByText('Heute noch 29 Fragen')).toBeVisible();
});

test('sending scrolls a long history back to the newest message', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccountWithHistory(stack, 5));
  await page.getByText('Frage 1', { exact: true }).scrollIntoViewIfNeeded();

  await sendQuestion(page);
  await acceptNotice(page);

  await expect(page.getByText('Heute noch 24 Fragen')).toBeVisible();
  await expect(page.getByText(QUESTION)).toBeInViewport();
});

test('declining the notice sends nothing and keeps the question', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openAssistant(page, stack, account);
  await sendQuestion(page);

  await page.getByRole('button', { name: 'Abbrechen' }).click();

  await expect(page.getByRole('textbox', { name: 'Deine Frage' })).toHaveValue(QUESTION);
  expect((await account.api.get('/assistant')).data.remainingQuestionCount).toBe(30);
});

test('the typing indicator shows while the answer is pending', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccount(stack));
  await expect(page.getByText('Heute noch 30 Fragen')).toBeVisible();
  await page.route('**/api/assistant', () => {});

  await sendQuestion(page);
  await acceptNotice(page);

  await expect(page.getByRole('progressbar', { name: 'Der Assistent schreibt' })).toBeVisible();
});

test('a model failure offers a retry of the same question', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccount(stack));
  await expect(page.getByText('Heute noch 30 Fragen')).toBeVisible();
  const failure = { status: 502, json: { code: 'assistant_failed', message: 'No answer.' } };
  await page.route('**/api/assistant', route => route.fulfill(failure), { times: 1 });
  await sendQuestion(page);
  await acceptNotice(page);

  await page.getByRole('button', { name: 'Erneut versuchen' }).click();

  await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(1);
});

test('without a model the screen says that it is unavailable', async ({ page, stack }) => {
  const json = { isAvailable: false, remainingQuestionCount: 30, messages: [] };
  await page.route('**/api/assistant', route => route.fulfill({ json }));

  await openAssistant(page, stack, await createAccount(stack));

  await expect(page.getByText('Der Assistent ist nicht verfügbar')).toBeVisible();
});

test('a reported answer is marked', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccountWithHistory(stack, 1));

  await page.getByRole('button', { name: 'Antwort melden' }).click();
  await page.getByRole('button', { name: 'Melden', exact: true }).click();

  await expect(page.getByText('Gemeldet, danke')).toBeVisible();
});

test('deleting the history shows the suggestions again', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccountWithHistory(stack, 1));

  await page.getByRole('button', { name: 'Verlauf löschen' }).click();
  await page.getByRole('button', { name: 'Löschen', exact: true }).click();

  await expect(page.getByText('Was möchtest du wissen?')).toBeVisible();
});

test('offline, the history stays and a question is kept in the field', async ({ page, stack }) => {
  await openAssistant(page, stack, await createAccountWithHistory(stack, 1));
  await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  await goOffline(page);

  await sendQuestion(page);

  await expect(page.getByText('Offline: Zum Ändern')).toBeVisible();
  await expect(page.getByText(CANNED_ANSWER)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Deine Frage' })).toHaveValue(QUESTION);
});

test('the demo shows a labelled example conversation', async ({ page, stack }) => {
  await openAssistant(page, stack, await getDemoAccount(stack));

  await expect(page.getByText(/^Beispielgespräch/)).toBeVisible();
  await expect(page.getByText('Soll ich schon den Honigraum aufsetzen?')).toBeVisible();
});
