import {
  completeTodayWorkout,
  getButton,
  openApp,
  openDevPanel,
  runDevAction,
  startGentleStart,
} from './support/app';
import { expect, test } from './support/fixtures';

test('the pain shortcut answered with 6 adds comfort 4 to the diary', async ({ page }) => {
  await openApp(page, '/diary');
  await runDevAction(page, 'Shortcut: log neck pain');
  const entry = page.getByRole('button', { name: /Comfort 4/ });
  await expect(entry).toHaveCount(1);
  await expect(entry).toContainText(/shortcut/i);
});

test('Skip on the Live Activity advances to the next exercise', async ({ page }) => {
  await openApp(page);
  await startGentleStart(page);
  await openDevPanel(page);
  await getButton(page, 'Live Activity: Skip').click();
  await getButton(page, 'Live Activity: Pause').click();
  const exerciseTitle = await page.getByTestId('dev-live-activity-exercise').innerText();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('player-step')).toHaveText(/^2\//);
  await expect(page.getByTestId('player-name')).toHaveText(exerciseTitle);
});

test('a completed session updates the count and the streak on the widget', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await completeTodayWorkout(page);
  await openDevPanel(page);
  await expect(page.getByTestId('dev-widget')).toContainText('1 session this week · 1-day streak');
});

test('the start shortcut opens the Player', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
  await openDevPanel(page);
  await getButton(page, 'Shortcut: start workout').click();
  await expect(page.getByTestId('player-step')).toHaveText(/^1\//);
});

test('the start link launches into the workout, with Today behind it', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
  await page.goto('/start');
  await getButton(page, 'Stop').click();
  await getButton(page, 'End session').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
});

test('the start link returns to a session that is already running', async ({ page }) => {
  await openApp(page);
  await startGentleStart(page);
  await getButton(page, 'Skip').click();
  await openDevPanel(page);
  await getButton(page, 'Open /start').click();
  await expect(page.getByTestId('player-step')).toHaveText(/^2\//);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('the start link offers the programs when none is active', async ({ page }) => {
  await openApp(page, '/start');
  await expect(page.getByRole('heading', { name: 'Programs', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/programs$/);
});

test('the pain link preselects its level and stores nothing without a tap', async ({ page }) => {
  await openApp(page, '/log-pain?pain=6');
  await expect(page.getByRole('radio', { checked: true })).toHaveText('6');
  await getButton(page, 'Close').click();
  await getButton(page, /^Diary/).click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('the pain link ignores an invalid level and stores the chosen one', async ({ page }) => {
  await openApp(page, '/log-pain?pain=11');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByRole('radio', { name: '3' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Diary/).click();
  await expect(page.getByRole('button', { name: /Comfort 7/ })).toHaveCount(1);
});
