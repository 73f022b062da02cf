import { expect, type Page } from '@playwright/test';

import { getButton, openDevPanel } from './app';

async function runStoreAction(page: Page, buttonName: string, expectedStatus: string) {
  await openDevPanel(page);
  await getButton(page, buttonName).click();
  await expect(page.getByTestId('dev-pro-status')).toHaveText(expectedStatus);
  // The button is disabled until the entitlement cache is written.
  await expect(getButton(page, buttonName)).toBeEnabled();
  await getButton(page, 'Back').click();
}

/** Buys the monthly plan through the dev panel, and returns to the current screen. */
export function subscribeToPro(page: Page) {
  return runStoreAction(page, 'Buy the monthly plan', 'Pro: active');
}

/** Ends the subscription in the store and in the app, and returns to the current screen. */
export function expireSubscription(page: Page) {
  return runStoreAction(page, 'Expire the subscription', 'Pro: none');
}

export async function setStoreOutcome(
  page: Page,
  outcome: 'Succeed' | 'Cancel' | 'Fail' | 'Offline',
) {
  await openDevPanel(page);
  const option = page.getByRole('radio', { name: outcome });
  await option.click();
  await expect(option).toBeChecked();
  await getButton(page, 'Back').click();
}
