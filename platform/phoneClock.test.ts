import { enrollInProgram } from '@/state/enrollments';

import { createPhoneClock } from './phoneClock';
import { completeTodayWorkout, launchApp, readSessionLogs } from '../test/appHarness';

test('a session after a flight is stored with the date of the new time zone', async () => {
  const nativeModule = { getUtcOffsetMinutes: jest.fn(() => 0) };
  await launchApp({ clock: createPhoneClock(nativeModule) });
  await enrollInProgram('gentleStart');

  nativeModule.getUtcOffsetMinutes.mockReturnValue(-600);
  await completeTodayWorkout();

  expect(await readSessionLogs()).toMatchObject([
    { localDate: '2027-01-06', utcOffsetMinutes: -600 },
  ]);
});
