import { FOCUS_PROGRAMS } from '@/content/programs';

import { advanceTime, getSession, launchApp, readSessionLogs } from '../../../test/appHarness';
import { resetDisclaimer } from '../disclaimer';
import { enrollInProgram } from '../enrollments';
import { getTodayWorkout } from '../todayWorkout';
import { startSession, startTodayWorkout } from './start';
import { sendPlayerCommand } from './store';

beforeEach(async () => {
  await launchApp();
  await enrollInProgram('gentleStart');
});

test('a double tap starts one session', async () => {
  expect(await Promise.all([startTodayWorkout(), startTodayWorkout()])).toEqual([
    'started',
    'alreadyRunning',
  ]);
});

test('no session starts before the disclaimer is accepted', async () => {
  await resetDisclaimer();
  expect(await startTodayWorkout()).toBe('needsDisclaimer');
});

test('a day that the program has not reached does not start', async () => {
  expect(await startSession({ kind: 'program', programId: 'gentleStart', dayIndex: 2 })).toBe(
    'needsProgram',
  );
});

test('a focus session leaves the main program as it was', async () => {
  const expected = getTodayWorkout();
  await startSession({
    kind: 'program',
    programId: FOCUS_PROGRAMS.find(({ free }) => free).id,
    dayIndex: 1,
  });
  await advanceTime(900_000);
  expect([getSession().status, getTodayWorkout()]).toEqual(['saved', expected]);
});

test.each([
  [3, 'alreadyRunning', 0],
  [24, 'started', 1],
])(
  '%i hours into a pause, starting gives "%s" and %i saved logs',
  async (hours, result, logCount) => {
    await startTodayWorkout();
    await advanceTime(20_000);
    sendPlayerCommand('pause');
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    expect([await startTodayWorkout(), (await readSessionLogs()).length]).toEqual([
      result,
      logCount,
    ]);
  },
);

test('a session stopped with zero seconds done writes no log', async () => {
  await startTodayWorkout();
  sendPlayerCommand('stop');
  await advanceTime(0);
  expect([getSession().status, await readSessionLogs()]).toEqual(['discarded', []]);
});
