import { completeTodayWorkout, getButton, openApp, playToEnd } from './support/app';
import { subscribeToPro } from './support/billing';
import { expect, test } from './support/fixtures';

async function readPlanSeconds(page) {
  const labels = page.getByTestId('plan-list').getByText(/^\d+ s/);
  await expect(labels.first()).toBeVisible();
  return (await labels.allTextContents()).map((label) => parseInt(label, 10));
}

async function completeFirstDay(page) {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await completeTodayWorkout(page);
  await page.getByRole('tab', { name: 'Programs' }).click();
}

test('the preview changes the timing scale, and the Player counts its seconds', async ({
  page,
}) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await page.getByTestId('today-day').click();
  const expected = (await readPlanSeconds(page)).map((seconds) =>
    Math.round((seconds * 110) / 100),
  );

  await getButton(page, 'Increase: Exercise length').click();
  await getButton(page, 'Increase: Exercise length').click();
  expect(await readPlanSeconds(page)).toEqual(expected);

  await getButton(page, 'Start day 1').click();
  await expect(page.getByTestId('player-countdown')).toHaveText(String(expected[0]));
});

test('an exercise in the preview opens its detail', async ({ page }) => {
  await openApp(page, '/programs/gentleStart/2');
  await getButton(page, /^Elbow circles/).click();
  await expect(page.getByRole('heading', { name: 'Elbow circles' })).toBeVisible();
});

test('a focus program starts with no main program and shows its adapted level', async ({
  page,
}) => {
  await openApp(page, '/programs/morningWakeUp');
  const expected = (await readPlanSeconds(page)).map((seconds) =>
    Math.round((seconds * 105) / 100),
  );
  await getButton(page, 'Start').click();
  await playToEnd(page);
  await page.getByText('Easy', { exact: true }).click();
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'Programs' }).click();
  await getButton(page, /^Morning wake-up/).click();
  await expect(page.getByText('Adapted to you: 105%')).toBeVisible();
  expect(await readPlanSeconds(page)).toEqual(expected);
});

test('the free limit and the locked days are shown before a program starts', async ({ page }) => {
  await openApp(page, '/programs/gentleStart');
  await expect(page.getByText('Days 1 to 10 are free.')).toBeVisible();
  await expect(getButton(page, / · Pro$/)).toHaveText([/Day 11/, /Day 12/, /Day 13/, /Day 14/]);

  await getButton(page, 'Choose this program').click();
  await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
});

test('a done day can be replayed, and later days can only be previewed', async ({ page }) => {
  await completeFirstDay(page);
  await getButton(page, /^Active · Day 1 of 14/).click();

  for (const [rowName, message] of [
    [/Day 2 .* Tomorrow$/, 'This session opens tomorrow.'],
    [/Day 3 /, 'Preview only. This session opens after day 2.'],
  ]) {
    await getButton(page, rowName).click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(getButton(page, /^(Start|Repeat)/)).toHaveCount(0);
    await getButton(page, 'Back').click();
  }

  await getButton(page, /Day 1 .* Completed$/).click();
  await getButton(page, 'Repeat day 1').click();
  await expect(page.getByTestId('player-name')).toBeVisible();
});

test('switching program asks first, and cancelling keeps the progress', async ({ page }) => {
  await completeFirstDay(page);
  await subscribeToPro(page);
  await getButton(page, /^Steady Strength/).click();
  await getButton(page, 'Switch to this program').click();
  await expect(page.getByText('Your progress in Gentle Start will be reset.')).toBeVisible();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Active · Day 1 of 14 Gentle Start/)).toBeVisible();
});

test('a link to a locked day or program leads only to the Paywall', async ({ page }) => {
  for (const path of ['gentleStart/11', 'steadyStrength', 'fullRange']) {
    await openApp(page, `/programs/${path}`);
    await expect(getButton(page, /^Start( day \d+)?$/)).toHaveCount(0);
    await getButton(page, 'Unlock with Pro').click();
    await expect(page).toHaveURL('/paywall');
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('today-recommended')).toBeVisible();
});

test('an unknown program, day or route gets the not-found screen', async ({ page }) => {
  for (const path of ['/programs/unknown', '/programs/gentleStart/15', '/no/such/route']) {
    await openApp(page, path);
    await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
    await getButton(page, 'Go to Today').click();
    await expect(page.getByTestId('today-recommended')).toBeVisible();
  }
});
