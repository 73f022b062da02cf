import { getButton, openApp, runDevAction } from './support/app';
import { expect, test } from './support/fixtures';

/** Delivers the second tap only after the first has put `nextElement` on screen. */
async function doubleTapElement(control, nextElement) {
  await control.click();
  await expect(nextElement).toBeVisible();
  await nextElement.hover();
  await control.page().mouse.down({ clickCount: 2 });
  await control.page().mouse.up({ clickCount: 2 });
}

test('a double tap on New entry does not save the blank form', async ({ page }) => {
  await openApp(page, '/diary');
  await doubleTapElement(getButton(page, 'New entry'), getButton(page, 'Save'));
  await getButton(page, 'Close').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('a double tap on Start over asks, and a separate tap resets the program', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
  await runDevAction(page, 'Jump to the last free day');
  await expect(page.getByTestId('today-day')).toHaveText('Day 10 of 14');
  await openApp(page, '/programs/gentleStart');
  const confirmButton = getButton(page.getByRole('dialog'), 'Start over');

  await doubleTapElement(getButton(page, 'Start over'), confirmButton);
  await confirmButton.click();

  await expect(page.getByTestId('today-day')).toHaveText('Day 1 of 14');
});
