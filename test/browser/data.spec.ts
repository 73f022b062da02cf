import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseBackup,
  completeOnboarding,
  downloadFile,
  expectReminderTriggers,
  restoreBackup,
} from './support/settings';

const BACKUP_TEXT = readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'), 'utf8');
const EXPECTED_BACKUP = { ...JSON.parse(BACKUP_TEXT), createdAt: expect.any(Number) };

async function downloadBackup(page) {
  return JSON.parse((await downloadFile(page, 'Save a backup')).text);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/settings');
  await restoreBackup(page, BACKUP_TEXT);
});

test('backup, delete all and restore give identical data', async ({ page }) => {
  const backup = await downloadFile(page, 'Save a backup');
  expect(backup.name).toBe('napewell-backup-2027-01-07.json');

  await getButton(page, 'Delete all data').click();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill(' delete ');
  await getButton(page, 'Delete everything').click();
  await expect(page).toHaveURL('/onboarding');
  await completeOnboarding(page);
  await getButton(page, 'Settings').click();

  await chooseBackup(page, backup.text);
  await expect(page.getByRole('dialog')).toContainText(
    /On this device\s*0 sessions.*In the backup\s*4 sessions/,
  );
  await getButton(page, 'Replace my data').click();
  expect(await downloadBackup(page)).toEqual(EXPECTED_BACKUP);
  await expectReminderTriggers(page, [/Monday · 08:30/, /Wednesday · 08:30/]);
});

test('a bad file gets a message that names the cause, and changes nothing', async ({ page }) => {
  const cases = [
    [BACKUP_TEXT.slice(0, 900), 'cut short'],
    ['{"habits":[]}', 'not a Napewell backup'],
    [BACKUP_TEXT.replace('"version": 1', '"version": 2'), 'newer version'],
    [BACKUP_TEXT.padEnd(20_000_001), 'larger than 20 MB'],
    [BACKUP_TEXT.replace('"pulse": 64', '"pulse": 640'), 'diaryEntries[1].pulse'],
  ];
  for (const [text, expectedMessage] of cases) {
    await chooseBackup(page, text);
    await expect(page.getByRole('dialog')).toContainText(expectedMessage);
    await getButton(page, 'Close').click();
  }
  expect(await downloadBackup(page)).toEqual(EXPECTED_BACKUP);
});

test('the diary downloads as CSV', async ({ page }) => {
  expect(await downloadFile(page, 'Export diary')).toEqual({
    name: 'napewell-diary-2027-01-07.csv',
    text: [
      '\ufefftime,comfort,stiffness,headache,systolic,diastolic,pulse,note,source',
      '2027-01-05T10:16:00+01:00,6,,,,,,,app',
      '2027-01-06T10:46:00+01:00,7,3,true,120,80,64,"首, ""ow""\nBetter after lunch",app',
      '2027-01-06T11:46:00+01:00,4,,,,,,,shortcut',
    ].join('\r\n'),
  });
});
