import { getButton, openApp, playToEnd } from './support/app';
import { expireSubscription, subscribeToPro } from './support/billing';
import { expect, test } from './support/fixtures';
import { addExercises, getSecondsInput, saveNewRoutine } from './support/workouts';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/programs');
  await subscribeToPro(page);
  await getButton(page, /^New routine/).click();
});

test('a routine is saved, edited and played to the end after a restart', async ({ page }) => {
  await saveNewRoutine(page, 'Desk break', ['Chin tuck']);
  await getButton(page, 'Edit').click();
  await getSecondsInput(page, 'Chin tuck').fill('12');
  await addExercises(page, ['Chin tuck']);
  await getSecondsInput(page, 'Rest between exercises').fill('20');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('plan-list').getByRole('button')).toContainText(['12 s', '30 s']);

  await page.reload();
  await getButton(page, 'Start').click();
  await playToEnd(page);

  await expect(page.getByText('1:02', { exact: true })).toBeVisible();
});

test('a blank or 41-character name and an empty list get messages, with the draft kept', async ({
  page,
}) => {
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  const nameError = 'Enter a name of up to 40 characters.';
  await getButton(page, 'Save').click();
  await expect(nameInput).toHaveAccessibleDescription(nameError);
  await expect(page.getByText('Add at least one exercise.')).toBeVisible();

  await addExercises(page, ['Chin tuck']);
  await nameInput.fill('x'.repeat(40));
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(0);

  await nameInput.fill('x'.repeat(41));
  await getButton(page, 'Save').click();
  await expect(nameInput).toHaveAccessibleDescription(nameError);
  await expect(nameInput).toHaveValue('x'.repeat(41));
  await expect(page.getByTestId('editor-item-title')).toHaveText(['Chin tuck']);
});

test('the builder asks before unsaved changes are lost', async ({ page }) => {
  await saveNewRoutine(page, 'Desk break', ['Chin tuck', 'Head turn']);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Reorder: Head turn').press('Delete');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByTestId('editor-item-title')).toHaveText(['Chin tuck']);

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByTestId('plan-list').getByRole('button')).toHaveCount(2);
});

test('a draft outlives a lapse of Pro, and cannot be saved during it', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Name' }).fill('Desk break');
  await addExercises(page, ['Chin tuck']);
  await expireSubscription(page);
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/paywall');
  await getButton(page, 'Close').click();

  await subscribeToPro(page);
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('routine-name')).toHaveText('Desk break');
});

test('after Pro lapses, no link plays or edits a routine, and it can be deleted', async ({
  page,
}) => {
  await saveNewRoutine(page, 'Desk break', ['Chin tuck']);
  const routineUrl = page.url();
  await expireSubscription(page);

  for (const builderUrl of ['/routines/new', `${routineUrl}/edit`]) {
    await page.goto(builderUrl);
    await expect(page).toHaveURL('/paywall');
    await getButton(page, 'Close').click();
    await expect(page.getByRole('heading', { name: 'Routines are part of Pro' })).toBeVisible();
    await expect(getButton(page, 'Save')).toBeHidden();
  }

  await page.goto(routineUrl);
  await expect(page.getByTestId('plan-list')).toContainText('Chin tuck');
  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await expect(getButton(page, /^(Start|Edit)$/)).toHaveCount(0);

  await getButton(page, 'Delete routine').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^New routine/)).toBeVisible();
  await expect(page.getByText('Desk break')).toHaveCount(0);
});
