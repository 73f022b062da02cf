import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { getDatabase } from './database';
import { showSaveError } from './toast';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

let storedSettings = DEFAULT_SETTINGS;
let pendingWriteCount = 0;

/** `settings` must be what the database holds. */
export function setStoredSettings(settings: Settings): void {
  storedSettings = settings;
  useSettings.setState(settings, true);
}

/** Applies `changes` at once. If the write fails, reverts them and tells the user. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  pendingWriteCount += 1;
  try {
    await getDatabase().write((db) => db.settings.upsert(changes));
    storedSettings = { ...storedSettings, ...changes };
  } catch {
    showSaveError();
  }
  pendingWriteCount -= 1;
  if (pendingWriteCount === 0) useSettings.setState(storedSettings, true);
}
