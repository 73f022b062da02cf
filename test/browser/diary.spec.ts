import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function saveEntry(page, fields) {
  for (const [name, text] of Object.entries(fields)) await getField(page, name).fill(text);
  await getButton(page, 'Save').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Diary/).click();
  await getButton(page, 'New entry').click();
});

test('systolic without diastolic shows an error and saves nothing', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await saveEntry(page, { Systolic: '120' });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toContainText('Enter both pressure numbers, or neither.');
  await expect(getField(page, 'Systolic')).toHaveValue('120');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('an entry typed with any keyboard is listed, and survives a reload', async ({ page }) => {
  await page.getByRole('slider', { name: 'Comfort' }).press('End');
  await page.getByRole('slider', { name: 'Stiffness' }).press('Home');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await saveEntry(page, { Systolic: '١٢٠', Diastolic: '８０', Pulse: ' 64 ', Note: '首, "ow"' });
  const expected = /Comfort10Stiffness0HeadacheYesBlood pressure120\/80Pulse64首, "ow"/;
  await expect(page.getByTestId('diary-entry')).toHaveText(expected);

  await expect(page).toHaveURL(/\/diary$/);
  await page.reload();
  await expect(page.getByTestId('diary-entry')).toHaveText(expected);
});

test('a very high pressure is saved with a notice', async ({ page }) => {
  await saveEntry(page, { Systolic: '180', Diastolic: '95' });
  await expect(page.getByRole('dialog')).toContainText(
    /measure again in five minutes.*emergency services/,
  );
  await getButton(page, 'Done').click();
  await expect(getButton(page, /180\/95/)).toBeVisible();
});

test('an edit shows in the list under its original time', async ({ page }) => {
  await saveEntry(page, { Note: 'Sore' });
  await expect(getButton(page, /Sore/)).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await getButton(page, /Sore/).click();
  await saveEntry(page, { Note: 'Better' });
  await expect(page.getByTestId('diary-entry')).toHaveText(/^0?9:0\d.*Better/);
});

test('an entry is deleted after confirmation', async ({ page }) => {
  await saveEntry(page, {});
  await getButton(page, /^Delete/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});
