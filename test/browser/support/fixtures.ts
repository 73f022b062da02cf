import { test as baseTest, expect } from '@playwright/test';

import { installFakeSpeech } from './fakeSpeech';
import { countWorkerRequests } from './pendingWrites';

/** A Thursday. */
export const START_TIME = new Date('2027-01-07T09:00:00Z');

/** Each page gets a controllable clock and fake speech, and fails on console errors or warnings. */
export const test = baseTest.extend<{ voices: { tags: string[] }; consoleProblems: string[] }>({
  voices: [{ tags: ['en-GB'] }, { option: true }],
  consoleProblems: async ({ context }, provide) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(String(webError.error())));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await provide(problems);
  },
  page: async ({ page, voices, consoleProblems }, provide) => {
    // When APP_URL is a dev server, Fast Refresh must not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await page.clock.install({ time: START_TIME });
    await page.addInitScript(installFakeSpeech, voices.tags);
    await page.addInitScript(countWorkerRequests);
    await provide(page);
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
