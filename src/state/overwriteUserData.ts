import type { DbOperation } from '@/storage/database';

import { isSessionOpen, useSessionStore } from './session/store';
import { setStoredSettings } from './settings';
import { writeUserData } from './userData';

export class SessionOpenError extends Error {}

/**
 * Runs an `operation` that rewrites every user table in one transaction, and then resets the
 * stores. It refuses during a session, which would later write into the new data.
 */
export async function overwriteUserData(operation: DbOperation<void>): Promise<void> {
  const settings = await writeUserData(async (db) => {
    await operation(db);
    // Checked last, because a shortcut can start a session while `operation` runs.
    if (isSessionOpen(useSessionStore.getState().session)) {
      throw new SessionOpenError('User data cannot be overwritten while a session is open.');
    }
    return db.settings.select();
  });
  useSessionStore.setState({ session: null, resumable: null });
  setStoredSettings(settings);
}
