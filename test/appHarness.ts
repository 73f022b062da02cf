import { startApp } from '@/state/app';
import { getDatabase } from '@/state/database';
import { acceptDisclaimer } from '@/state/disclaimer';
import { startTodayWorkout } from '@/state/session/start';
import { useSessionStore } from '@/state/session/store';
import { getFirstRecentDate } from '@/state/userData';

import { createFakeServices } from './fakes/services';

/** A Thursday. */
export const LAUNCH_TIME = Date.parse('2027-01-07T09:00:00Z');

const MAX_SESSION_MS = 15 * 60_000;

/** Starts the app with no screen, on fake timers and fake services, past onboarding. */
export async function launchApp(serviceOverrides = {}) {
  jest.useRealTimers();
  const services = await createFakeServices(serviceOverrides);
  jest.useFakeTimers({ now: LAUNCH_TIME });
  await startApp(services);
  await acceptDisclaimer();
  return services;
}

/** Kills the app, and starts it again on the same storage after `downtimeMs`. */
export async function relaunchApp(services, downtimeMs = 0) {
  // Both launches share one connection, so queued statements must finish first.
  await advanceTime(0);
  const relaunchTime = Date.now() + downtimeMs;
  jest.clearAllTimers();
  jest.setSystemTime(relaunchTime);
  await startApp(services);
}

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getSession() {
  return useSessionStore.getState().session;
}

export function readStartupData() {
  return getDatabase().readStartupData(getFirstRecentDate());
}

export function readSessionLogs() {
  return getDatabase().read(async (db) => (await db.userRecords.selectAll()).sessionLogs);
}

export async function completeTodayWorkout() {
  expect(await startTodayWorkout()).toBe('started');
  await advanceTime(MAX_SESSION_MS);
  return getSession().header.id;
}
