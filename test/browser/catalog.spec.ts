import { getButton, getSpokenUtterances, openApp, playToEnd } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getExerciseCheckbox,
  getSecondsInput,
  selectExercises,
  startDrag,
} from './support/workouts';

async function openQuickWorkout(page, titles: string[]) {
  await openApp(page, '/exercises');
  await selectExercises(page, titles);
  await getButton(page, /^Quick workout · /).click();
  await expect(page.getByTestId('editor-item-title')).toHaveText(titles);
}

test('the selection survives searching, filtering and a search with no results', async ({
  page,
}) => {
  await openApp(page, '/exercises');
  await getExerciseCheckbox(page, 'Head turn').click();
  await page.getByRole('searchbox').fill('CHIN TUKC');
  await getExerciseCheckbox(page, 'Chin tuck').click();

  await page.getByRole('radio', { name: 'Back relief' }).click();
  await expect(page.getByRole('heading', { name: 'No exercises found' })).toBeVisible();
  await getButton(page, 'Search all categories').click();
  await expect(getExerciseCheckbox(page, 'Chin tuck')).toBeChecked();

  await getButton(page, 'Clear search').click();
  await expect(getExerciseCheckbox(page, 'Head turn')).toBeChecked();
  await page.getByRole('radio', { name: 'Posture' }).click();
  await expect(getExerciseCheckbox(page, 'Head turn')).toBeHidden();
  await expect(getButton(page, 'Quick workout · 2 exercises')).toBeVisible();
});

test('the search button on Programs focuses the search field', async ({ page }) => {
  await openApp(page, '/programs');
  await getButton(page, 'Search exercises').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('an exercise shows its clip, speaks its instruction and can be selected', async ({ page }) => {
  await openApp(page, '/exercises');
  await page.getByRole('radio', { name: 'Posture' }).click();
  await expect(page.locator('video')).toHaveCount(0);
  await getButton(page, 'Details: Chin tuck').click();
  await expect(page.locator('video')).toHaveJSProperty('loop', true);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await getButton(page, 'Listen').click();
  await expect.poll(() => getSpokenUtterances(page)).toHaveLength(1);
  const [{ text }] = await getSpokenUtterances(page);
  await expect(page.getByText(text, { exact: true })).toContainText('your chin');

  await getButton(page, 'Add to quick workout').click();
  await expect(getExerciseCheckbox(page, 'Chin tuck')).toBeChecked();
});

test('a free user plays a quick workout to the end with the chosen seconds', async ({ page }) => {
  await openQuickWorkout(page, ['Chin tuck']);
  await getSecondsInput(page, 'Chin tuck').fill(' ٤٥ ');
  await getButton(page, 'Back').click();
  await selectExercises(page, ['Side neck stretch']);
  await getButton(page, 'Quick workout · 2 exercises').click();
  await getButton(page, 'Increase: Side neck stretch').click();
  // 45 s, 5 s of rest, and 25 s on each side.
  await expect(page.getByTestId('editor-total')).toHaveText('Total 1:40');

  await getButton(page, 'Start').click();
  await expect(page.getByTestId('player-name')).toHaveText('Chin tuck');
  await playToEnd(page);

  await expect(page.getByText('1:40', { exact: true })).toBeVisible();
});

test('rows are reordered and removed by gesture, keyboard and button', async ({ page }) => {
  const [tuck, turn, roll, nod] = ['Chin tuck', 'Head turn', 'Shoulder roll', 'Small nod'];
  const titles = page.getByTestId('editor-item-title');
  await openQuickWorkout(page, [tuck, turn, roll, nod]);
  await getSecondsInput(page, tuck).fill('77');

  // The list ignores a drag until it has measured its rows, and gives no signal when it has.
  await expect(async () => {
    await startDrag(getButton(page, `Reorder: ${tuck}`), { x: 0, y: 125 });
    await page.mouse.up();
    await expect(titles.first()).not.toHaveText(tuck, { timeout: 5000 });
  }).toPass({ timeout: 60_000 });
  await expect(titles).toHaveText([turn, tuck, roll, nod]);

  await getButton(page, `Reorder: ${tuck}`).press('ArrowDown');
  await expect(titles).toHaveText([turn, roll, tuck, nod]);
  await getButton(page, `Reorder: ${turn}`).press('ArrowDown');
  await expect(titles).toHaveText([roll, turn, tuck, nod]);
  await page.keyboard.press('ArrowDown');
  await expect(titles).toHaveText([roll, tuck, turn, nod]);
  await page.keyboard.press('Delete');
  await expect(titles).toHaveText([roll, tuck, nod]);

  await getButton(page, `Options: ${nod}`).click();
  await getButton(page, 'Move up').click();
  await expect(titles).toHaveText([roll, nod, tuck]);
  await getButton(page, 'Remove').click();
  await expect(titles).toHaveText([roll, tuck]);

  await startDrag(titles.first(), { x: -170, y: 0 });
  await page.mouse.up();
  await expect(titles).toHaveText([tuck]);
  await expect(getSecondsInput(page, tuck)).toHaveValue('77');
});

test('Undo restores a row that was swiped away, with its index and seconds', async ({ page }) => {
  const titles = page.getByTestId('editor-item-title');
  await openQuickWorkout(page, ['Chin tuck', 'Head turn']);
  await getSecondsInput(page, 'Chin tuck').fill('77');
  await startDrag(titles.first(), { x: -170, y: 0 });
  await page.mouse.up();
  await expect(page.getByRole('alert')).toHaveText('Removed: Chin tuck');

  await getButton(page, 'Undo').click();

  await expect(titles).toHaveText(['Chin tuck', 'Head turn']);
  await expect(titles.first()).toBeInViewport({ ratio: 1 });
  await expect(getSecondsInput(page, 'Chin tuck')).toHaveValue('77');
});

test('seconds outside 10 to 180 get a message beside the field, and are kept', async ({ page }) => {
  await openQuickWorkout(page, ['Head turn', 'Chin tuck']);
  const input = getSecondsInput(page, 'Chin tuck');

  for (const seconds of ['9', '181']) {
    await input.fill(seconds);
    await getButton(page, 'Start').click();
    await expect(input).toHaveAccessibleDescription('Enter a whole number from 10 to 180.');
    await expect(input).toHaveValue(seconds);
    await expect(input).toBeFocused();

    await input.fill('180');
    await expect(page.getByRole('alert')).toBeHidden();
  }
});

test('31 exercises get a message and are kept, and 30 start', async ({ page }) => {
  await openApp(page, '/exercises');
  for (let index = 0; index < 31; index += 1) {
    await page.getByRole('checkbox', { checked: false }).first().press('Space');
  }
  await getButton(page, 'Quick workout · 31 exercises').click();
  await getButton(page, 'Start').click();
  await expect(page.getByText('The limit is 30 exercises.')).toBeInViewport();
  await expect(page.getByTestId('editor-item-title')).toHaveCount(31);

  await getButton(page, 'Reorder: Shoulder roll').press('Delete');
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('player-step')).toHaveText('1/30');
});

test('an unknown exercise or routine id shows the not-found screen', async ({ page }) => {
  for (const path of ['/exercises/unknown', '/routines/unknown', '/routines/unknown/edit']) {
    await openApp(page, path);
    await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  }
});
