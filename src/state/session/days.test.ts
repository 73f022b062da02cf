import { computeStreaks } from '@/domain/streak';

import {
  advanceTime,
  completeTodayWorkout,
  getSession,
  launchApp,
  readSessionLogs,
} from '../../../test/appHarness';
import { getZoneOffsetMinutes } from '../../../test/timeZones';
import { enrollInProgram } from '../enrollments';
import { getZonedTime, useTimeStore } from '../time';
import { getTodayWorkout } from '../todayWorkout';
import { useUserData } from '../userData';
import { startSession, startTodayWorkout } from './start';
import { sendPlayerCommand } from './store';

let services;

beforeEach(async () => {
  services = await launchApp();
  await enrollInProgram('gentleStart');
});

/** `time` is ISO 8601 with an offset, which becomes the device's offset. */
function setLocalTime(time: string) {
  jest.setSystemTime(Date.parse(time));
  services.clock.utcOffsetMinutes =
    (Date.parse(`${time.slice(0, 16)}Z`) - Date.parse(time)) / 60_000;
}

async function completeWorkoutsAt(...times: string[]) {
  for (const time of times) {
    setLocalTime(time);
    await completeTodayWorkout();
  }
}

function getStreaks() {
  return computeStreaks(useUserData.getState().activeRanges, getZonedTime());
}

describe('the program day', () => {
  test('stays done for the rest of its date', async () => {
    await completeTodayWorkout();
    expect(getTodayWorkout()).toMatchObject({ status: 'done', dayIndex: 1 });
  });

  test('is not advanced by a repeat on the same date', async () => {
    await completeTodayWorkout();
    await completeTodayWorkout();
    expect(getTodayWorkout().enrollment.currentDay).toBe(2);
  });

  test("tomorrow's day cannot be started today", async () => {
    await completeTodayWorkout();
    expect(await startSession({ kind: 'program', programId: 'gentleStart', dayIndex: 2 })).toBe(
      'needsProgram',
    );
  });

  test('waits for missed days', async () => {
    await completeTodayWorkout();
    setLocalTime('2027-01-20T09:00+00:00');
    expect(getTodayWorkout()).toMatchObject({ status: 'ready', dayIndex: 2 });
  });

  test('is not advanced by replaying an earlier day', async () => {
    await completeTodayWorkout();
    setLocalTime('2027-01-08T09:00+00:00');
    await startSession({ kind: 'program', programId: 'gentleStart', dayIndex: 1 });
    await advanceTime(900_000);
    expect(getTodayWorkout()).toMatchObject({ status: 'ready', dayIndex: 2 });
  });

  test('is not advanced twice on a date that westward travel repeats', async () => {
    await completeWorkoutsAt(
      '2027-01-08T09:00+11:00',
      '2027-01-09T00:30+11:00',
      '2027-01-08T20:00-08:00',
      '2027-01-09T09:00-08:00',
    );
    expect(getTodayWorkout().enrollment.currentDay).toBe(3);
  });

  test('belongs to the date on which the session started', async () => {
    await completeWorkoutsAt('2027-01-07T23:58+00:00');
    expect((await readSessionLogs())[0].localDate).toBe('2027-01-07');
    expect(getTodayWorkout()).toMatchObject({ status: 'ready', dayIndex: 2 });
  });

  test('rolls over at midnight while the app is open', async () => {
    await advanceTime(15 * 3_600_000);
    expect(useTimeStore.getState().today).toBe('2027-01-08');
  });
});

describe('the streak', () => {
  test('counts a date once', async () => {
    await completeWorkoutsAt(
      '2027-01-07T09:00+00:00',
      '2027-01-07T18:00+00:00',
      '2027-01-08T00:01+00:00',
    );
    expect(getStreaks()).toEqual({ current: 2, best: 2 });
  });

  test.each([
    ['2027-01-08T23:59+00:00', 1],
    ['2027-01-09T00:00+00:00', 0],
  ])('after a session on 7 January, at %s is %i', async (time, current) => {
    await completeTodayWorkout();
    setLocalTime(time);
    expect(getStreaks()).toEqual({ current, best: 1 });
  });

  test('restarts after a missed date and keeps the best', async () => {
    await completeWorkoutsAt(
      '2027-01-07T09:00+00:00',
      '2027-01-08T23:50+00:00',
      '2027-01-10T00:10+00:00',
    );
    expect(getStreaks()).toEqual({ current: 1, best: 2 });
  });

  test('ignores a partial session', async () => {
    await startTodayWorkout();
    await advanceTime(30_000);
    sendPlayerCommand('stop');
    await advanceTime(0);
    expect([getSession().status, getStreaks().current]).toEqual(['saved', 0]);
  });

  test.each([
    ['spring', ['2027-03-14T04:30Z', '2027-03-15T03:30Z', '2027-03-15T04:10Z']],
    ['autumn', ['2027-11-06T04:10Z', '2027-11-08T04:30Z', '2027-11-09T04:30Z']],
  ])('continues across the %s daylight-saving change', async (_, times) => {
    services.clock.getUtcOffsetMinutes = (epochMs) =>
      getZoneOffsetMinutes('America/New_York', epochMs);
    await completeWorkoutsAt(...times);
    expect(getStreaks().current).toBe(3);
  });

  test('is not lowered by flying east over the date line', async () => {
    await completeWorkoutsAt('2027-01-07T09:00-08:00', '2027-01-08T09:00-08:00');
    setLocalTime('2027-01-10T08:00+11:00');
    expect(getStreaks().current).toBe(2);
  });

  test('continues over a date that the date line removed', async () => {
    await completeWorkoutsAt(
      '2027-01-08T09:00-08:00',
      '2027-01-10T09:00+11:00',
      '2027-01-11T09:00+11:00',
    );
    expect(getStreaks()).toEqual({ current: 3, best: 3 });
  });

  test('is not lowered by flying west into the previous date', async () => {
    await completeWorkoutsAt('2027-01-08T09:00+11:00', '2027-01-09T00:30+11:00');
    setLocalTime('2027-01-08T20:00-08:00');
    expect(getStreaks().current).toBe(2);
  });
});
