import { getButton, openApp, startGentleStart } from './support/app';
import { expect, test } from './support/fixtures';

const LIVE_REGIONS = '[aria-live=polite], [aria-live=assertive], [role=alert], [role=status]';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startGentleStart(page);
});

test('the Player has no live region while the coach speaks', async ({ page }) => {
  await expect(page.locator(LIVE_REGIONS)).toHaveCount(0);
});

test('with the voice off, the only live region is the name and instruction', async ({ page }) => {
  await page.getByRole('switch', { name: 'Voice coaching' }).click();
  await expect(page.locator(LIVE_REGIONS)).toHaveText([/^Shoulder rollSit tall\D+$/]);
});

test('the countdown changes nothing that a screen reader speaks', async ({ page }) => {
  await page.clock.runFor(5000);
  const countdown = await page.getByTestId('player-countdown').innerText();
  const snapshot = await page.getByRole('main').ariaSnapshot();
  await page.clock.fastForward(5000);
  await expect(page.getByTestId('player-countdown')).not.toHaveText(countdown);
  expect(await page.getByRole('main').ariaSnapshot()).toBe(snapshot);
});

test('a pause gives a screen reader the time left', async ({ page }) => {
  await page.clock.runFor(7000);
  await getButton(page, 'Pause').click();
  const countdown = await page.getByTestId('player-countdown').innerText();
  await expect(page.getByRole('timer')).toHaveAccessibleName(`${countdown} s`);
});
