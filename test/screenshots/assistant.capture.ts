import { createAccount, getDemoAccount, goOffline } from '../e2e/support';
import {
  closeSheet,
  failRequests,
  openApiaryList,
  pressButton,
  reloadApp,
  selectTab,
  stallRequests,
} from './support/actions';
import { test } from './support/fixtures';

const ASSISTANT_URL = '**/api/assistant';

test('conversation', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await createAccount(stack, { apiaryCount: 1 }));
  await selectTab(page, 'Fragen');
  await capture('assistant-empty');

  await pressButton(page, 'Wie bilde ich einen Ableger?');
  await capture('assistant-sheet-consent');

  await pressButton(page, 'Zustimmen und senden');
  await pressButton(page, 'Antwort melden');
  await capture('assistant-sheet-report');
  await closeSheet(page);

  await pressButton(page, 'Verlauf löschen');
  await capture('assistant-sheet-delete');
  await closeSheet(page);

  await failRequests(page, ASSISTANT_URL);
  await page.getByRole('textbox').fill('Wann blüht der Raps?');
  await pressButton(page, 'Frage senden');
  await capture('assistant-answer-error');

  await stallRequests(page, ASSISTANT_URL);
  await pressButton(page, 'Erneut versuchen');
  await capture('assistant-submitting', { isLoading: true });

  await page.unroute(ASSISTANT_URL);
  await goOffline(page);
  await reloadApp(page);
  await selectTab(page, 'Fragen');
  await capture('assistant-offline');
});

test('assistant at the daily limit', async ({ page, stack, capture }) => {
  const account = await createAccount(stack);
  for (let index = 0; index < 30; index++) {
    await account.api.post('/assistant', { question: 'Wann blüht der Raps?' });
  }
  await openApiaryList(page, stack, account);
  await selectTab(page, 'Fragen');
  await page.getByRole('textbox').fill('Und die Linde?');
  await pressButton(page, 'Frage senden');
  await pressButton(page, 'Zustimmen und senden');
  await capture('assistant-limit');
});

test('assistant in the demo', async ({ page, stack, capture }) => {
  await openApiaryList(page, stack, await getDemoAccount(stack));
  await selectTab(page, 'Fragen');
  await capture('assistant-demo');
});

test('assistant without a response or a model', async ({ page, stack, capture }) => {
  await stallRequests(page, ASSISTANT_URL);
  await openApiaryList(page, stack, await createAccount(stack));
  await selectTab(page, 'Fragen');
  await capture('assistant-loading', { isLoading: true });

  const json = { isAvailable: false, remainingQuestionCount: 30, messages: [] };
  await page.route(ASSISTANT_URL, route => route.fulfill({ json }));
  await reloadApp(page);
  await selectTab(page, 'Fragen');
  await capture('assistant-unavailable');
});
