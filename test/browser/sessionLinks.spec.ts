import { getButton, openApp, openDevPanel, playToEnd } from './support/app';
import { expect, test } from './support/fixtures';

async function openLink(page, path: string) {
  await openDevPanel(page);
  await getButton(page, `Open ${path}`).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
});

test('a session that a link started over an unsaved form returns to that form', async ({
  page,
}) => {
  await getButton(page, /^Diary/).click();
  await getButton(page, 'New entry').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Stiff after lunch');
  await openLink(page, '/start');
  await playToEnd(page);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Stiff after lunch');
});

test('the start link uncovers the open Player instead of adding a second', async ({ page }) => {
  await page.getByTestId('today-start').click();
  await getButton(page, 'Pause').click();
  await openLink(page, '/log-pain');
  await openLink(page, '/start');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(page.getByTestId('player-name')).toHaveCount(1);
});

test('an open modal does not cover the Player that a link opens', async ({ page }) => {
  await openApp(page, '/quick');
  await getButton(page, 'Add exercises').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await openLink(page, '/start');
  await getButton(page, 'Pause').click();
  await expect(page.getByTestId('player-status')).toHaveText('Paused');
});
