import knowledge from '../../App/Localization/de/knowledge.json';
import { createAccount } from '../e2e/support';
import { goBack, openApiaryList, pressButton, selectTab } from './support/actions';
import { test } from './support/fixtures';

test.beforeEach(async ({ page, stack }) => {
  await openApiaryList(page, stack, await createAccount(stack));
  await selectTab(page, 'Wissen');
});

test('articles', async ({ page, capture }) => {
  await capture('knowledge', { isFullLength: true });

  for (const [articleId, { title }] of Object.entries(knowledge.articles)) {
    await pressButton(page, title);
    await capture(`knowledge-article-${articleId}`, { isFullLength: true });
    await goBack(page);
  }
});

test('plants, FAQ and search', async ({ page, capture }) => {
  await selectTab(page, 'Pflanzen');
  await capture('knowledge-plants');

  await pressButton(page, /^Rosskastanie/);
  await capture('knowledge-plant-profile', { isFullLength: true });
  await goBack(page);

  await selectTab(page, 'FAQ');
  await pressButton(page, 'den ersten Honigraum');
  await capture('knowledge-faq');

  await page.getByRole('searchbox').fill('Robini');
  await capture('knowledge-search');

  await page.getByRole('searchbox').fill('Zebra');
  await capture('knowledge-search-empty');
});
