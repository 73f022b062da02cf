import { getServices } from '@/services';

import { resetDisclaimer } from './disclaimer';
import { overwriteUserData } from './overwriteUserData';
import { syncReminders } from './reminders';
import { clearShortcutInbox } from './shortcuts';

/**
 * Deletes everything but the entitlement. Each step can be repeated, and the return to onboarding
 * comes last, so after a rejection the user can try again.
 */
export async function deleteAllData(): Promise<void> {
  await getServices().files.deleteTemporaryFiles();
  await clearShortcutInbox();
  await overwriteUserData((db) => db.userRecords.deleteAll());
  await syncReminders();
  await resetDisclaimer();
}
