import { millisecondsInDay } from 'date-fns/constants';

import { PROGRAMS } from '@/content/programs';
import { BillingError } from '@/services/billing';

import { enrollInProgram } from './enrollments';
import { checkAccess, useEntitlement } from './entitlement';
import { purchasePlan } from './purchases';
import { startSession, startTodayWorkout } from './session/start';
import { useUserData } from './userData';
import {
  advanceTime,
  completeTodayWorkout,
  getSession,
  LAUNCH_TIME,
  launchApp,
  readSessionLogs,
  relaunchApp,
} from '../../test/appHarness';
import { createFakeBilling } from '../../test/fakes/billing';

const PAID_TARGET = { kind: 'routine' };
const PERIOD_MS = 30 * millisecondsInDay;

let services;

async function returnToForeground(elapsedMs) {
  jest.setSystemTime(LAUNCH_TIME + elapsedMs);
  services.device.emitForeground();
  await advanceTime(0);
}

beforeEach(async () => {
  services = await launchApp({ billing: createFakeBilling() });
});

describe('a free user', () => {
  test('is never verified with the store', async () => {
    await returnToForeground(PERIOD_MS);
    expect(services.billing.restore).not.toHaveBeenCalled();
  });

  test('can start none of the 32 paid days and 10 paid focus programs', async () => {
    const paidDays = PROGRAMS.flatMap(({ days, freeDays }) => days.slice(freeDays));
    const results = await Promise.all(
      paidDays.map(({ programId, dayIndex }) =>
        startSession({ kind: 'program', programId, dayIndex }),
      ),
    );
    expect(results).toEqual(Array(42).fill('needsPro'));
  });
});

describe('a subscriber', () => {
  beforeEach(() => purchasePlan('monthly'));

  test.each([
    [millisecondsInDay - 1, 0],
    [millisecondsInDay, 1],
  ])('with a cache %i ms old is verified %i times', async (ageMs, expectedCount) => {
    await returnToForeground(ageMs);
    await returnToForeground(ageMs);
    expect(services.billing.restore).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['exactly 7 days', 'allowed', 7 * millisecondsInDay],
    ['7 days and 1 ms', 'needsConnection', 7 * millisecondsInDay + 1],
  ])('offline for %s gets access "%s"', async (_description, expected, ageMs) => {
    services.billing.restore.mockRejectedValue(new BillingError('offline'));
    await relaunchApp(services, ageMs);
    expect(await checkAccess(PAID_TARGET)).toBe(expected);
  });

  test('with a stale cache regains access once online', async () => {
    const subscription = await services.billing.restore();
    services.billing.restore.mockRejectedValue(new BillingError('offline'));
    await returnToForeground(8 * millisecondsInDay);
    services.billing.restore.mockResolvedValue(subscription);
    expect(await checkAccess(PAID_TARGET)).toBe('allowed');
  });

  test('whose cached period ended starts a paid session after a renewal', async () => {
    await enrollInProgram('steadyStrength');
    services.billing.restore.mockResolvedValue({
      productId: 'monthly',
      expiresAt: LAUNCH_TIME + 2 * PERIOD_MS,
    });
    jest.setSystemTime(LAUNCH_TIME + PERIOD_MS);
    expect(await startTodayWorkout()).toBe('started');
  });

  test.each([
    [-1, 'allowed'],
    [0, 'needsPro'],
  ])('who cancelled, %i ms from expiresAt, gets access "%s"', async (offsetMs, expected) => {
    jest.setSystemTime(LAUNCH_TIME + PERIOD_MS + offsetMs);
    expect(await checkAccess(PAID_TARGET)).toBe(expected);
  });

  test('whose period ends while the app is open gets the renewal with no action', async () => {
    await returnToForeground(PERIOD_MS - 1000);
    const renewal = { productId: 'monthly', expiresAt: LAUNCH_TIME + 2 * PERIOD_MS };
    services.billing.restore.mockResolvedValue(renewal);
    await advanceTime(1000);
    expect(useEntitlement.getState()).toMatchObject(renewal);
  });

  test('loses Pro before expiresAt when the store has no subscription', async () => {
    services.billing.restore.mockResolvedValue(null);
    await returnToForeground(millisecondsInDay);
    expect(await checkAccess(PAID_TARGET)).toBe('needsPro');
  });

  test('keeps the enrollment and history after expiry', async () => {
    await enrollInProgram('steadyStrength');
    await completeTodayWorkout();
    const expected = [useUserData.getState().enrollments, await readSessionLogs()];
    await returnToForeground(PERIOD_MS);
    await relaunchApp(services);
    expect(useEntitlement.getState().isPro).toBe(false);
    expect([useUserData.getState().enrollments, await readSessionLogs()]).toEqual(expected);
  });

  test('finishes a session during which the subscription expires', async () => {
    await enrollInProgram('steadyStrength');
    await returnToForeground(PERIOD_MS - 1000);
    await startTodayWorkout();
    await returnToForeground(PERIOD_MS);
    await advanceTime(900_000);
    expect(useEntitlement.getState().isPro).toBe(false);
    expect(await readSessionLogs()).toMatchObject([
      { id: getSession().header.id, completed: true },
    ]);
  });
});
