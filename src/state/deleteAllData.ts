import { getServices } from '@/services';
import { deleteUserRecords } from '@/storage/userRecords';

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
  await overwriteUserData(deleteUserRecords);
  await syncReminders();
  await resetDisclaimer();
}
