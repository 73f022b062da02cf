import { getButton, getSpokenUtterances, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const CHUNK_URL = /allRoutes-.*\.js$/;

test.use({ baseURL: process.env.RELEASE_URL });

test('Today opens and the coach speaks before the other screens have loaded', async ({ page }) => {
  await page.route(CHUNK_URL, () => {});
  await openApp(page);

  await page.getByTestId('today-recommended').click();
  await page.getByTestId('today-start').click();

  await expect.poll(() => getSpokenUtterances(page)).not.toEqual([]);
});

test('a screen that failed to download opens after Retry', async ({ page, consoleProblems }) => {
  await page.route(CHUNK_URL, (route) => route.abort());
  await openApp(page);
  await page.clock.fastForward(1000);
  await getButton(page, 'Settings').click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  await page.unroute(CHUNK_URL);
  await page.clock.fastForward(1000);
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(new Set(consoleProblems.splice(0))).toEqual(
    new Set(['Failed to load resource: net::ERR_FAILED']),
  );
});

test('the start-up scripts stay under 1.6 MB', async ({ request }) => {
  const html = await (await request.get('/')).text();
  let byteCount = 0;
  for (const [, url] of html.matchAll(/<script src="([^"]+)"/g)) {
    byteCount += (await (await request.get(url)).body()).length;
  }

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(1_600_000);
});
