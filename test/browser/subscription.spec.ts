import {
  completeTodayWorkout,
  getButton,
  openApp,
  openDevPanel,
  runDevAction,
} from './support/app';
import { setStoreOutcome, subscribeToPro } from './support/billing';
import { moveToDate } from './support/dates';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/settings';

/** 2 main programs, 10 focus programs and the builder. */
const FREE_TIER_LOCK_COUNT = 13;

async function expectLockCount(page, expectedCount) {
  await page.getByRole('tab', { name: 'Programs' }).click();
  await expect(getButton(page, /^Steady Strength/)).toBeVisible();
  await expect(getButton(page, / Pro$/)).toHaveCount(expectedCount);
  await page.getByRole('tab', { name: 'Today' }).click();
}

test('after day 10, a free user finds day 11 locked, and it opens the Paywall', async ({
  page,
}) => {
  await openApp(page);
  await runDevAction(page, 'Jump to the last free day');
  await expect(page.getByTestId('today-day')).toHaveText('Day 10 of 14');
  await completeTodayWorkout(page);
  await moveToDate(page, 1);

  await expect(page.getByTestId('today-day')).toHaveText('Day 11 of 14');
  await expect(getButton(page, 'Unlock day 11')).toBeVisible();
  await page.getByTestId('today-day').click();
  await expect(page).toHaveURL('/paywall');
  await expect(page.getByRole('radio', { name: 'Yearly $29.99 a year' })).toBeChecked();
});

test('after a reinstall, Restore unlocks every program', async ({ page }) => {
  await openApp(page);
  await subscribeToPro(page);
  await openDevPanel(page);
  await getButton(page, 'Simulate a reinstall').click();
  await completeOnboarding(page);
  await expectLockCount(page, FREE_TIER_LOCK_COUNT);

  await page.goto('/paywall');
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('Your subscription has been restored.');
  await getButton(page, 'Continue').click();
  await expectLockCount(page, 0);
});

test('each failed purchase and an empty restore show a message and unlock nothing', async ({
  page,
}) => {
  await openApp(page, '/paywall');
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('No active subscription was found');

  for (const [outcome, message] of [
    ['Cancel', 'Cancelled. You have not been charged.'],
    ['Fail', 'The store could not complete your request.'],
    ['Offline', 'You are offline.'],
  ]) {
    await setStoreOutcome(page, outcome);
    await getButton(page, 'Subscribe').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await getButton(page, 'Close').click();
  await expectLockCount(page, FREE_TIER_LOCK_COUNT);
});

test('prices that failed to load offline appear after Retry', async ({ page }) => {
  await openApp(page, '/programs/steadyStrength');
  await setStoreOutcome(page, 'Offline');
  await getButton(page, 'Unlock with Pro').click();
  await expect(page.getByRole('alert')).toContainText('You are offline.');
  await expect(getButton(page, 'Subscribe')).toHaveCount(0);

  await setStoreOutcome(page, 'Succeed');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('a subscription cancelled under Manage lasts until its paid period ends', async ({ page }) => {
  await openApp(page, '/paywall');
  await page.getByRole('radio', { name: 'Monthly $4.99 a month' }).click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('paid until 6 February 2027')).toBeVisible();
  await getButton(page, 'Manage subscription').click();
  await getButton(page, 'Cancel subscription').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue').click();

  await moveToDate(page, 29);
  await expectLockCount(page, 0);
  await moveToDate(page, 31);
  await expectLockCount(page, FREE_TIER_LOCK_COUNT);
});
