import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens `path` as a user who has finished onboarding. */
export async function openApp(page: Page, path = '/') {
  await page.addInitScript(() => {
    if (localStorage.getItem('test.isOnboardingSeeded')) return;
    localStorage.setItem('test.isOnboardingSeeded', 'true');
    localStorage.setItem('disclaimerAcceptedAt', '2027-01-01T09:00:00.000Z');
  });
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Opens the dev panel over the current screen, with no reload. */
export async function openDevPanel(page: Page) {
  await page.keyboard.press('F2');
  await expect(page.getByRole('heading', { name: 'Dev panel' })).toBeVisible();
}

/** Presses one dev panel button, and returns to the current screen. */
export async function runDevAction(page: Page, name: string) {
  await openDevPanel(page);
  await getButton(page, name).click();
  await getButton(page, 'Back').click();
}

export function getSpokenUtterances(page: Page) {
  return page.evaluate(() => window.spokenUtterances);
}

export async function startGentleStart(page: Page) {
  await page.getByTestId('today-recommended').click();
  await page.getByTestId('today-start').click();
  await expect(page.getByTestId('player-name')).toBeVisible();
}

/** Jumps the clock past each phase of the running session until Feedback opens. */
export async function playToEnd(page: Page) {
  await expect(page).toHaveURL(/\/player/);
  await expect(async () => {
    await page.clock.fastForward(60_000);
    expect(page.url()).toContain('/feedback');
  }).toPass({ intervals: [10], timeout: 60_000 });
}

/** Plays today's workout to its end, leaves Feedback unanswered, and returns to Today. */
export async function completeTodayWorkout(page: Page) {
  await page.getByTestId('today-start').click();
  await playToEnd(page);
  await getButton(page, 'Done').click();
}
