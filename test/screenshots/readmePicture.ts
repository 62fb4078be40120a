import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';
import { getDemoAccount, openApp, test } from '../e2e/support';
import { waitForHeatmap } from '../e2e/support/map';
import { goBack, pressButton, selectTab } from './support/actions';
import { waitForQueries, waitForRendering } from './support/rendering';

const PICTURE_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');
const PICTURE_STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; }
  img { border: 1px solid #857d6f; border-radius: 24px; }`;

test.use({ viewport: { width: 386, height: 812 } });

test('README picture', async ({ page, stack }) => {
  const images: string[] = [];
  async function addImage(): Promise<void> {
    await waitForQueries(page);
    await waitForRendering(page);
    const image = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  }

  await openApp(page, stack, await getDemoAccount(stack));
  await waitForHeatmap(page);
  await addImage();

  await selectTab(page, 'Stände');
  await pressButton(page, /Heimatstand, GTS/);
  await addImage();

  await goBack(page);
  await selectTab(page, 'Wanderplan');
  await page.getByRole('radio', { name: 'Raps' }).click();
  await addImage();

  await page.emulateMedia({ colorScheme: 'dark' });
  await selectTab(page, 'Meldungen');
  await addImage();

  await page.goto('about:blank');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setContent(`<!doctype html><style>${PICTURE_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: PICTURE_PATH, omitBackground: true });
});
