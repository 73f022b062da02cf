import { expect, type Page } from '@playwright/test';

/** Makes every request to SQLite's worker throw, until the page is reloaded. */
export function failDatabaseQueries(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Simulated database failure.');
    };
  });
}

/** Chooses the recommended program on Today, and makes the render that follows throw. */
export async function crashTodayScreen(page: Page) {
  const removeFault = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const formatDescriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    const logError = console.error;
    Object.defineProperty(prototype, 'format', { value: null });
    // React logs the expected error, which would fail the test.
    console.error = () => {};
    return () => {
      Object.defineProperty(prototype, 'format', formatDescriptor);
      console.error = logError;
    };
  });
  await page.getByTestId('today-recommended').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await removeFault.evaluate((remove) => remove());
}
