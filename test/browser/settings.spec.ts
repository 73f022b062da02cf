import { getButton, getSpokenUtterances, openApp, openDevPanel } from './support/app';
import { expect, test } from './support/fixtures';
import { expectReminderTriggers } from './support/settings';

const SWITCH_NAMES = ['Spoken pacing', 'Voice coaching', 'Sounds', 'Vibration', 'Videos'];

test('reminders for Monday and Wednesday at 09:00 give exactly two weekly triggers', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  for (const name of ['Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectReminderTriggers(page, [/Monday · 09:00/, /Wednesday · 09:00/]);
});

test('a denied permission disables reminders until the system settings allow them', async ({
  page,
}) => {
  const reminderSwitch = page.getByRole('switch', { name: 'Remind me' });
  await openApp(page, '/settings');
  await reminderSwitch.click();
  await openDevPanel(page);
  await page.getByRole('radio', { name: 'Denied' }).click();
  await getButton(page, 'Back').click();
  await expect(reminderSwitch).toBeDisabled();
  await expect(reminderSwitch).not.toBeChecked();

  await getButton(page, 'Open system settings').click();
  await page.getByRole('radio', { name: 'Granted' }).click();
  await getButton(page, 'Back').click();
  await expect(reminderSwitch).toBeChecked();
});

test("a tap on a reminder opens today's workout", async ({ page }) => {
  await openApp(page);
  await page.getByTestId('today-recommended').click();
  await expect(page.getByTestId('today-start')).toBeVisible();
  await openDevPanel(page);
  await getButton(page, 'Simulate a reminder tap').click();
  await expect(page.getByTestId('player-name')).toBeVisible();
});

test('settings survive a restart', async ({ page }) => {
  await openApp(page, '/settings');
  for (const name of SWITCH_NAMES) await page.getByRole('switch', { name }).click();
  await getButton(page, 'Decrease: Voice speed').click();
  await getButton(page, 'Increase: Exercise length').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  // The export's read is queued behind the writes, so its answer means that they are stored.
  await getButton(page, 'Export diary').click();
  await expect(page.getByText('Your diary has no entries to export yet.')).toBeVisible();

  await page.reload();
  for (const name of SWITCH_NAMES)
    await expect(page.getByRole('switch', { name })).not.toBeChecked();
  await expect(page.getByText('105%')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 15, 12)');
  await getButton(page, 'Hear a sample').click();
  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ rate: expect.closeTo(0.9) }]);
});
