import { findWidgetContent } from '@/services/widgets';

import {
  advanceTime,
  completeTodayWorkout,
  getSession,
  LAUNCH_TIME,
} from '../../../test/appHarness';
import { launchWithSurfaces } from '../../../test/surfaceHarness';
import { getZoneOffsetMinutes } from '../../../test/timeZones';
import { restoreBackup } from '../backup';
import { getDatabase } from '../database';
import { deleteAllData } from '../deleteAllData';
import { saveSubscription } from '../entitlement';
import { startTodayWorkout } from '../session/start';
import { refreshTime } from '../time';
import { useUserData, writeUserData } from '../userData';

let app;

/** What the widget shows at `time` if the app does not run again. */
async function getContentAt(time = new Date().toISOString()) {
  await advanceTime(1000);
  return findWidgetContent(app.getRecorded().timeline, Date.parse(time));
}

function updateEnrollment(changes) {
  const [enrollment] = useUserData.getState().enrollments;
  return writeUserData((db) => db.enrollments.upsert({ ...enrollment, ...changes }));
}

beforeEach(async () => {
  app = await launchWithSurfaces();
});

test('asks for a program when there is none', async () => {
  app = await launchWithSurfaces({ isEnrolled: false });
  expect(await getContentAt()).toMatchObject({ title: 'Choose a program', dayCount: 0 });
});

test('has the new count and streak before a locked session lets the app suspend', async () => {
  await startTodayWorkout();
  while (getSession().usesAudio) await jest.advanceTimersToNextTimerAsync();
  expect(app.getRecorded().timeline[0].content).toMatchObject({
    title: 'Day 1 of 14',
    statusText: 'Done for today',
    weekText: '1 session this week',
    streakText: '1-day streak',
  });
});

test.each([
  ['2027-01-07T23:59:59Z', { title: 'Day 1 of 14', status: 'done' }],
  ['2027-01-08T00:00:00Z', { title: 'Day 2 of 14', status: 'ready', streakNumberText: '1' }],
  ['2027-01-09T00:00:00Z', { streakNumberText: '0', weekText: '1 session this week' }],
  ['2027-01-11T00:00:00Z', { weekText: '0 sessions this week' }],
  ['2028-01-01T00:00:00Z', { title: 'Day 2 of 14', streakNumberText: '0' }],
])('after a session on Thursday 7 January, shows at %s: %j', async (time, expected) => {
  await completeTodayWorkout();
  expect(await getContentAt(time)).toMatchObject(expected);
});

test('starts the week on the first weekday of the region', async () => {
  app.services.device.locale = { ...app.services.device.locale, firstWeekday: 0 };
  await completeTodayWorkout();
  const { weekDays } = await getContentAt();
  expect(weekDays.map(({ label, isDone }) => (isDone ? '✓' : label)).join('')).toBe('SMTW✓FS');
});

test('rolls over at local midnight across a daylight-saving change', async () => {
  app.services.clock.getUtcOffsetMinutes = (epochMs) =>
    getZoneOffsetMinutes('Europe/Berlin', epochMs);
  jest.setSystemTime(Date.parse('2027-03-27T12:00:00Z'));
  refreshTime();
  await advanceTime(1000);
  const startTimes = app
    .getRecorded()
    .timeline.map(({ startsAt }) => new Date(startsAt).toISOString());
  expect(startTimes.slice(1, 3)).toEqual(['2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z']);
});

test('shows a locked day to a free user', async () => {
  await updateEnrollment({ currentDay: 11 });
  expect(await getContentAt()).toMatchObject({ status: 'locked', statusText: 'Unlock day 11' });
});

test('shows no lock to a subscriber whose renewal the app has not seen yet', async () => {
  await updateEnrollment({ currentDay: 11 });
  await saveSubscription({ productId: 'monthly', expiresAt: LAUNCH_TIME + 60_000 });
  expect(await getContentAt('2027-01-10T09:00:00Z')).toMatchObject({ status: 'ready' });
});

test('shows a finished program', async () => {
  await updateEnrollment({ currentDay: 14, status: 'completed' });
  expect(await getContentAt()).toMatchObject({ title: 'Program complete', doneDayCount: 14 });
});

test('sends nothing while nothing changes', async () => {
  await advanceTime(1000);
  const replaceTimeline = jest.spyOn(app.services.widgets, 'replaceTimeline');
  await advanceTime(5 * 60_000);
  expect(replaceTimeline).not.toHaveBeenCalled();
});

test('retries a failed update within a minute', async () => {
  jest.spyOn(app.services.widgets, 'replaceTimeline').mockRejectedValueOnce(new Error('busy'));
  await advanceTime(60_000);
  expect(await getContentAt()).toMatchObject({ title: 'Day 1 of 14' });
});

describe('after all data is deleted', () => {
  let records;

  beforeEach(async () => {
    app.services.files = { deleteTemporaryFiles: jest.fn() };
    await completeTodayWorkout();
    records = await getDatabase().read((db) => db.userRecords.selectAll());
    await deleteAllData();
  });

  test('shows no program and no sessions', async () => {
    expect(await getContentAt()).toMatchObject({
      title: 'Choose a program',
      weekText: '0 sessions this week',
    });
  });

  test('follows a restored backup', async () => {
    await restoreBackup(records);
    expect(await getContentAt()).toMatchObject({
      title: 'Day 1 of 14',
      weekText: '1 session this week',
    });
  });
});
