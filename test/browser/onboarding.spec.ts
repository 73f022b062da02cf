import { getButton, getSpokenUtterances } from './support/app';
import { expect, test } from './support/fixtures';
import { acknowledgeDisclaimer, expectReminderTriggers } from './support/settings';

test.use({ voices: { tags: ['en-GB', 'de-DE'] } });

test('Continue stays disabled until the disclaimer is accepted', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Continue').click({ force: true });
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expect(page.getByRole('heading', { name: 'Step 1 of 3' })).toBeVisible();

  await acknowledgeDisclaimer(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await page.getByRole('checkbox').click();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('the chosen voice language and reminder time apply after a restart', async ({ page }) => {
  await page.goto('/');
  await acknowledgeDisclaimer(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getButton(page, 'Hear a sample').click();
  await expect
    .poll(() => getSpokenUtterances(page))
    .toMatchObject([{ lang: expect.stringMatching(/^de/) }]);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Time').fill('18:30');
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('today-recommended')).toBeVisible();

  await page.reload();
  await getButton(page, 'Settings').click();
  await expect(getButton(page, /Voice language/)).toContainText('Deutsch');
  await expectReminderTriggers(page, Array(7).fill(/18:30/));
});
