import { completeTodayWorkout, getButton, openApp } from './support/app';
import { crashTodayScreen } from './support/failures';
import { expect, test } from './support/fixtures';

test.use({ baseURL: process.env.RELEASE_URL });

test('the release export makes no request beyond its own origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto('/');
  await page.getByRole('checkbox').click();
  for (const step of [1, 2, 3]) {
    await expect(page.getByText(`Step ${step} of 3`)).toBeVisible();
    await page.clock.fastForward(1000);
    await getButton(page, 'Continue').click();
  }
  await page.getByTestId('today-recommended').click();
  await completeTodayWorkout(page);
  await expect(page.getByTestId('today-streak')).toHaveText('1');
  for (const path of [
    '/programs',
    '/progress',
    '/exercises',
    '/quick',
    '/diary/new',
    '/settings',
    '/paywall',
  ]) {
    await openApp(page, path);
  }

  expect([...origins]).toEqual([baseURL]);
});

test('the release Paywall offers no purchase', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(page.getByText('Subscriptions are not available in this build.')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toHaveCount(0);
});

test('the release export has no dev panel', async ({ page }) => {
  await openApp(page, '/dev');
  await expect(page.getByText('Nothing here')).toBeVisible();
});

test('an unexpected error shows a recovery screen whose Retry restores the app', async ({
  page,
}) => {
  await openApp(page);
  await crashTodayScreen(page);
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
});
