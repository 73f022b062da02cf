import { BACKUP_FORMAT, type Backup, type RecordCounts } from '@/domain/backup';
import { toLocalDate } from '@/domain/localDate';
import { getServices } from '@/services';
import { assertBackupSize, parseBackup, serializeBackup } from '@/storage/backupFile';

import { getDatabase } from './database';
import { overwriteUserData } from './overwriteUserData';
import { requestReminderPermission, syncReminders } from './reminders';
import { getZonedTime } from './time';

export interface RestorePreview {
  readonly backup: Backup;
  /** What restoring `backup` would replace. */
  readonly deviceCounts: RecordCounts;
}

export async function exportBackup(): Promise<void> {
  const now = getZonedTime();
  const records = await getDatabase().read((db) => db.userRecords.selectAll());
  await getServices().files.exportFile({
    name: `${BACKUP_FORMAT}-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ createdAt: now.epochMs, ...records }),
  });
}

/** Asks for a file and validates it, changing nothing. Resolves null when the user cancels. */
export async function pickBackup(): Promise<RestorePreview | null> {
  const file = await getServices().files.pickFile();
  if (!file) return null;
  try {
    assertBackupSize(file.sizeBytes);
    const backup = parseBackup(await file.readBytes());
    return {
      backup,
      deviceCounts: await getDatabase().read((db) => db.userRecords.selectCounts()),
    };
  } finally {
    file.release();
  }
}

/** A rejection means that nothing changed. */
export async function restoreBackup(backup: Backup): Promise<void> {
  await overwriteUserData((db) => db.userRecords.replaceAll(backup));
  await syncReminders();
  // The permission does not move to a new phone with the settings.
  if (backup.settings.reminderOn) await requestReminderPermission();
}
