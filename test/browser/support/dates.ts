import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { expect, START_TIME } from './fixtures';

/** Moves the clock forward to `dayOffset` days after START_TIME, and waits for Today to show it. */
export async function moveToDate(page: Page, dayOffset: number) {
  const date = new Date(START_TIME.getTime() + dayOffset * millisecondsInDay);
  const remainingMs = date.getTime() - (await page.evaluate(() => Date.now()));
  await page.clock.fastForward(Math.max(0, remainingMs));
  const label = date.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await expect(page.getByText(new RegExp(`day,? ${label}$`))).toBeVisible();
}
