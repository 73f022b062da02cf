import { getExercise } from '@/content/exercises';
import { getProgramDay } from '@/content/programs';

import { completeTodayWorkout, getButton, openApp, playToEnd } from './support/app';
import { expireSubscription } from './support/billing';
import { moveToDate } from './support/dates';
import { expect, test } from './support/fixtures';

function openPrograms(page) {
  return page.getByRole('tab', { name: 'Programs' }).click();
}

async function dismissPaywall(page) {
  await page.getByTestId('today-start').click();
  await expect(page).toHaveURL('/paywall');
  await getButton(page, 'Close').click();
}

async function subscribeOnPaywall(page) {
  await page.getByTestId('today-start').click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Continue').click();
}

async function beginNextProgram(page) {
  await expect(page).toHaveURL('/program-complete');
  await getButton(page, 'Begin the next program').click();
}

function createSwitchAction(programName) {
  return async (page) => {
    await openPrograms(page);
    await getButton(page, new RegExp(`^${programName}`)).click();
    await getButton(page, 'Switch to this program').click();
    await getButton(page.getByRole('dialog'), 'Switch to this program').click();
    await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
  };
}

async function completeFocusSession(page) {
  await openPrograms(page);
  await getButton(page, /^Morning wake-up/).click();
  await getButton(page, 'Start').click();
  await playToEnd(page);
  await getButton(page, 'Done').click();
}

/** One entry a date: what Today must show in the morning, then what the user does. */
const SCHEDULE = [
  { day: 1, streak: 0, actions: [completeTodayWorkout] },
  { day: 2, streak: 1, actions: [completeTodayWorkout] },
  // The second workout is a repeat, which advances nothing.
  { day: 3, streak: 2, actions: [completeTodayWorkout, completeTodayWorkout] },
  { day: 4, streak: 3, actions: [completeTodayWorkout] },
  { day: 5, streak: 4, actions: [] },
  { day: 5, streak: 0, actions: [] },
  { day: 5, streak: 0, actions: [completeTodayWorkout] },
  { day: 6, streak: 1, actions: [completeTodayWorkout] },
  { day: 7, streak: 2, actions: [completeTodayWorkout] },
  { day: 8, streak: 3, actions: [completeTodayWorkout] },
  { day: 9, streak: 4, actions: [completeTodayWorkout] },
  { day: 10, streak: 5, actions: [completeTodayWorkout] },
  { day: 11, streak: 6, isLocked: true, actions: [dismissPaywall] },
  { day: 11, streak: 0, isLocked: true, actions: [subscribeOnPaywall, completeTodayWorkout] },
  { day: 12, streak: 1, actions: [completeTodayWorkout] },
  { day: 13, streak: 2, actions: [completeTodayWorkout] },
  { day: 14, streak: 3, actions: [completeTodayWorkout, beginNextProgram] },
  { day: 1, streak: 4, actions: [completeTodayWorkout] },
  { day: 2, streak: 5, actions: [completeTodayWorkout] },
  { day: 3, streak: 6, actions: [completeTodayWorkout] },
  { day: 4, streak: 7, actions: [] },
  { day: 4, streak: 0, actions: [] },
  { day: 4, streak: 0, actions: [] },
  { day: 4, streak: 0, actions: [createSwitchAction('Strong and Tall'), completeTodayWorkout] },
  { day: 2, streak: 1, actions: [completeTodayWorkout, expireSubscription] },
  { day: 3, streak: 2, isLocked: true, actions: [dismissPaywall, completeFocusSession] },
  { day: 3, streak: 3, isLocked: true, actions: [] },
  { day: 3, streak: 0, isLocked: true, actions: [] },
  {
    day: 3,
    streak: 0,
    isLocked: true,
    actions: [createSwitchAction('Gentle Start'), completeTodayWorkout],
  },
  { day: 2, streak: 1, actions: [completeTodayWorkout] },
];

/** The day indexes of the 23 sessions that SCHEDULE completes. */
const COMPLETED_DAYS = {
  gentleStart: [1, 2, 3, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 1, 2],
  steadyStrength: [1, 2, 3],
  strongAndTall: [1, 2],
  morningWakeUp: [1],
};

/** Sums work and rest from the content alone, without the app's plan or Player code. */
function calculateExpectedMinutes() {
  const itemSeconds = Object.entries(COMPLETED_DAYS)
    .flatMap(([programId, dayIndexes]) => dayIndexes.map((day) => getProgramDay(programId, day)))
    .flatMap(({ items }) => [
      ...items.map(
        ({ exerciseId, seconds }) => seconds * (getExercise(exerciseId).bilateral ? 2 : 1),
      ),
      ...items.slice(0, -1).map(({ restSeconds }) => restSeconds),
    ]);
  return Math.round(itemSeconds.reduce((sum, seconds) => sum + seconds) / 60);
}

test('the counters stay correct through 30 days of use', async ({ page }) => {
  test.slow();
  await openApp(page);
  await page.getByTestId('today-recommended').click();

  for (const [index, { day, streak, isLocked, actions }] of SCHEDULE.entries()) {
    await test.step(`date ${index + 1} of 30`, async () => {
      await moveToDate(page, index);
      await expect(page.getByTestId('today-day')).toHaveText(`Day ${day} of 14`);
      await expect(page.getByTestId('today-streak')).toHaveText(String(streak));
      await expect(page.getByTestId('today-start')).toHaveAccessibleName(
        isLocked ? `Unlock day ${day}` : 'Start',
      );
      for (const action of actions) await action(page);
    });
  }

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByTestId('progress-sessions')).toHaveText('23Sessions');
  await expect(page.getByTestId('progress-minutes')).toHaveText(
    `${calculateExpectedMinutes()}Minutes`,
  );
  await expect(page.getByTestId('progress-streak')).toHaveText('2Streak');
  await expect(page.getByTestId('progress-best-streak')).toHaveText('7Best streak');
});
