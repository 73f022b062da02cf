import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getButton, openDevPanel } from './app';

export async function acknowledgeDisclaimer(page: Page) {
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
}

export async function completeOnboarding(page: Page) {
  await acknowledgeDisclaimer(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('today-recommended')).toBeVisible();
}

export async function expectReminderTriggers(page: Page, expected: RegExp[]) {
  await openDevPanel(page);
  await expect(page.getByTestId('reminder-trigger')).toHaveText(expected);
  await getButton(page, 'Back').click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function chooseBackup(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Restore a backup').click(),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function restoreBackup(page: Page, text: string) {
  await chooseBackup(page, text);
  await getButton(page, 'Replace my data').click();
  await expect(page.getByText('Your backup has been restored.')).toBeVisible();
}
