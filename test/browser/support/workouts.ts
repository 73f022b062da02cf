import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';

export function getExerciseCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${title}`) });
}

export function getSecondsInput(page: Page, subject: string) {
  return page.getByRole('textbox', { name: `${subject} · Seconds` });
}

/** Searches for each title in the open picker, and selects it. */
export async function selectExercises(page: Page, titles: string[]) {
  for (const title of titles) {
    await page.getByRole('searchbox').fill(title);
    await getExerciseCheckbox(page, title).click();
  }
}

export async function addExercises(page: Page, titles: string[]) {
  await getButton(page, 'Add exercises').click();
  await selectExercises(page, titles);
  await getButton(page, /^Add \d+ exercise/).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}

/** Fills in the open builder and saves it, which opens the routine's screen. */
export async function saveNewRoutine(page: Page, name: string, titles: string[]) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await addExercises(page, titles);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('routine-name')).toHaveText(name);
}

/** Presses the centre of `target`, and moves the mouse by `offset` without releasing it. */
export async function startDrag(target: Locator, offset: { x: number; y: number }) {
  const page = target.page();
  const stepCount = 10;
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // A drag activates on a timer, and fails if the pointer moves first.
  await page.clock.runFor(100);
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await page.mouse.move(
      x + width / 2 + offset.x * fraction,
      y + height / 2 + offset.y * fraction,
    );
    // Gestures are processed once a frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
