import { adaptIntensity } from '@/domain/enrollment';
import { isHardTwice } from '@/domain/sessionLog';

import { getDatabase } from './database';
import { enrollInProgram } from './enrollments';
import { submitFeedback } from './feedback';
import { startTodayWorkout } from './session/start';
import { getTodayWorkout } from './todayWorkout';
import { useUserData } from './userData';
import { completeTodayWorkout, getSession, launchApp } from '../../test/appHarness';

beforeEach(async () => {
  await launchApp();
  await enrollInProgram('gentleStart');
});

async function completeAndRateSession(ratings) {
  for (const rating of ratings)
    await submitFeedback(await completeTodayWorkout(), { rating, comfort: null });
}

function readDiary() {
  return getDatabase().read((db) => db.userRecords.selectDiaryEntries());
}

test.each([
  [['easy'], 32],
  [['right'], 30],
  [['hard', 'hard', 'hard'], 26],
])('after %j, a 30 s exercise lasts %i s', async (ratings, expected) => {
  await completeAndRateSession(ratings);
  await startTodayWorkout();
  expect(getSession().player.plan[0].sideSeconds).toBe(expected);
});

test.each([
  [130, 'easy'],
  [80, 'hard'],
])('intensity stays at %i%% after "%s"', (percent, rating) => {
  expect(adaptIntensity(percent, rating)).toBe(percent);
});

test('feedback applies once for each session', async () => {
  const logId = await completeTodayWorkout();
  await submitFeedback(logId, { rating: 'easy', comfort: 7 });
  await submitFeedback(logId, { rating: 'easy', comfort: 7 });
  expect([getTodayWorkout().enrollment.intensityPercent, (await readDiary()).length]).toEqual([
    105, 1,
  ]);
});

test('the comfort slider makes a diary entry with no stiffness or headache', async () => {
  await submitFeedback(await completeTodayWorkout(), { rating: null, comfort: 0 });
  expect(await readDiary()).toMatchObject([
    { comfort: 0, stiffness: null, headache: null, source: 'app' },
  ]);
});

test('an untouched slider saves nothing', async () => {
  await completeAndRateSession(['easy']);
  expect(await readDiary()).toEqual([]);
});

test.each([
  [['hard'], false],
  [['hard', 'hard'], true],
  [['hard', 'hard', null], true],
  [['hard', 'hard', 'right'], false],
])('after %j, the disclaimer tip is shown: %s', async (ratings, expected) => {
  await completeAndRateSession(ratings);
  expect(isHardTwice(useUserData.getState().recentRatings)).toBe(expected);
});
