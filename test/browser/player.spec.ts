import {
  getButton,
  getSpokenUtterances,
  openApp,
  playToEnd,
  runDevAction,
  startGentleStart,
} from './support/app';
import { expect, test } from './support/fixtures';
import { waitForPendingWrites } from './support/pendingWrites';

const FIRST_ANNOUNCEMENT = /^Shoulder roll\. Sit tall/;

async function runIntoWork(page) {
  await page.clock.runFor(5000);
  await page.clock.fastForward(10_000);
}

async function listSpokenTexts(page) {
  return (await getSpokenUtterances(page)).map(({ text }) => text);
}

async function skipToStep(page, step: string) {
  while ((await page.getByTestId('player-step').textContent()) !== step) {
    await page.clock.fastForward(500);
    await getButton(page, 'Skip').click();
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startGentleStart(page);
});

test('the name and instruction are spoken before the countdown', async ({ page }) => {
  await page.clock.runFor(5000);
  expect((await listSpokenTexts(page)).slice(0, 4)).toEqual([
    expect.stringMatching(FIRST_ANNOUNCEMENT),
    'Three',
    'Two',
    'One',
  ]);
});

test('a phone call pauses the timer and voice, and Resume replays the instruction', async ({
  page,
}) => {
  await runIntoWork(page);
  await runDevAction(page, 'Simulate a call now');
  await expect(page.getByTestId('player-status')).toHaveText('Paused');
  const countdown = await page.getByTestId('player-countdown').textContent();
  const spokenCount = (await listSpokenTexts(page)).length;

  await page.clock.runFor(60_000);
  await expect(page.getByTestId('player-countdown')).toHaveText(countdown);
  expect(await listSpokenTexts(page)).toHaveLength(spokenCount);

  await getButton(page, 'Resume').click();
  await expect
    .poll(async () => (await listSpokenTexts(page))[spokenCount])
    .toMatch(FIRST_ANNOUNCEMENT);
});

test('stopping halfway saves a partial session and does not advance the day', async ({ page }) => {
  while ((await page.getByTestId('player-step').textContent()) !== '4/6')
    await page.clock.fastForward(60_000);
  await getButton(page, 'Stop').click();
  await getButton(page, 'End session').click();
  await expect(page.getByText('too short to count')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('today-start')).toHaveAccessibleName('Start');
  await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
  await expect(page.getByTestId('today-streak')).toHaveText('0');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('button', { name: /Gentle Start · Day 1/ })).toContainText('Partial');
});

test('going back pauses the session and asks', async ({ page }) => {
  await page
    .context()
    .newCDPSession(page)
    .then(async (devTools) => {
      // page.goBack() waits for a navigation, and this one is cancelled.
      const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
      await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    });
  await expect(getButton(page, 'End session')).toBeVisible();
  await expect(page.getByTestId('player-status')).toHaveText('Paused');
});

test('leaving out a painful exercise still completes the day', async ({ page }) => {
  for (const nextStep of ['2/6', '3/6']) {
    await page.clock.fastForward(500);
    await getButton(page, 'Pause').click();
    await getButton(page, 'This hurts').click();
    await expect(page.getByText('Stop and see a doctor')).toBeVisible();
    await getButton(page, 'Leave this exercise out').click();
    await expect(page.getByTestId('player-step')).toHaveText(nextStep);
  }
  await playToEnd(page);
  await expect(page.getByRole('heading', { name: 'Day 1 done' })).toBeVisible();
});

test('a reload in each phase offers to resume, and the session is saved once', async ({ page }) => {
  for (const status of [/Listen/, /Get ready/, /Move|Return/, /Rest/, /Switch sides/]) {
    while (!status.test(await page.getByTestId('player-status').textContent()))
      await page.clock.fastForward(500);
    await waitForPendingWrites(page);
    await page.reload();
    await getButton(page, 'Resume').click();
  }
  await playToEnd(page);
  await page.reload();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Tomorrow · Day 2')).toBeVisible();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('button', { name: /Gentle Start · Day/ })).toHaveCount(1);
});

test('the clip pauses with the session', async ({ page }) => {
  await runIntoWork(page);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await getButton(page, 'Pause').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the clip is flipped for the right side only', async ({ page }) => {
  const clip = page.getByRole('img', { name: /^Demonstration/ });
  await skipToStep(page, '2/6');
  await expect(page.getByText('Left side')).toBeVisible();
  await expect(clip).toHaveCSS('transform', 'none');
  while (await page.getByText('Left side').isVisible()) await page.clock.fastForward(60_000);
  await expect(clip).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
});

test('the speaker button switches the voice off', async ({ page }) => {
  await page.getByRole('switch', { name: 'Voice coaching' }).click();
  const spokenCount = (await listSpokenTexts(page)).length;
  await playToEnd(page);
  expect(await listSpokenTexts(page)).toHaveLength(spokenCount);
});

test('with a speech engine that fails, the Player asks the user to read', async ({ page }) => {
  await page.evaluate(() => {
    speechSynthesis.speak = (utterance) => utterance.onerror({});
  });
  await getButton(page, 'Skip').click();
  await expect(page.getByTestId('player-status')).toHaveText('Read');
});

test('a clip that leaves the screen is unloaded', async ({ page }) => {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  const firstVideo = await page.locator('video').elementHandle();
  await getButton(page, 'Skip').click();
  await expect.poll(() => firstVideo.evaluate((video) => video.readyState)).toBe(0);
});
