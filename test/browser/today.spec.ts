import {
  completeTodayWorkout,
  getButton,
  openApp,
  playToEnd,
  startGentleStart,
} from './support/app';
import { expect, test } from './support/fixtures';

const ONE_DAY_MS = 86_400_000;

async function finishAndRateSession(page, rating: string) {
  await playToEnd(page);
  await page.getByRole('radio', { name: rating }).click();
}

async function readPreviewSeconds(page) {
  await page.getByTestId('today-day').click();
  const durations = page.getByText(/^\d+ s\b/);
  await expect(durations.first()).toBeVisible();
  const texts = await durations.allTextContents();
  await getButton(page, 'Back').click();
  return texts.map((text) => Number.parseInt(text, 10));
}

test.beforeEach(({ page }) => openApp(page));

test('a finished first day, its streak and its history survive a reload', async ({ page }) => {
  await page.getByTestId('today-recommended').click();
  await completeTodayWorkout(page);
  await expect(page.getByText('Done for today')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
  await expect(page.getByTestId('today-start')).toHaveAccessibleName('Repeat');
  await expect(page.getByTestId('today-streak')).toHaveText('1');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('Gentle Start · Day 1')).toBeVisible();
});

test("answering easy makes the next session's items 5% longer, rounded", async ({ page }) => {
  await startGentleStart(page);
  await finishAndRateSession(page, 'Easy');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Done for today')).toBeVisible();
  await page.clock.fastForward(ONE_DAY_MS);
  await expect(page.getByTestId('today-day')).toHaveText('Day 2 of 14');
  // At 100%, day 2 is 15, 30, 20, 30, 20 and 30 seconds.
  expect(await readPreviewSeconds(page)).toEqual([16, 32, 21, 32, 21, 32]);
});

test('the timing scale set in the preview applies to the Player', async ({ page }) => {
  await page.getByTestId('today-recommended').click();
  await page.getByTestId('today-day').click();
  await getButton(page, 'Increase: Exercise length').click();
  await getButton(page, 'Increase: Exercise length').click();
  await getButton(page, 'Start day 1').click();
  await getButton(page, 'Pause').click();
  await expect(page.getByTestId('player-countdown')).toHaveText('33');
});

test('two hard answers in a row show the disclaimer tip on Feedback and Today', async ({
  page,
}) => {
  const tip = page.getByText('Go gently').filter({ visible: true });
  await startGentleStart(page);
  await finishAndRateSession(page, 'Hard');
  await expect(tip).toHaveCount(0);
  await getButton(page, 'Done').click();
  await page.getByTestId('today-start').click();
  await finishAndRateSession(page, 'Hard');
  await expect(tip).toHaveCount(1);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
  await expect(tip).toHaveCount(1);
});

test('a second tab says that the app is open elsewhere', async ({ context }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Napewell is open in another tab')).toBeVisible();
});
