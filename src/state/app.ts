import { create } from 'zustand';

import type { Settings } from '@/domain/settings';
import { getServices, installServices, type Services } from '@/services';
import { DatabaseLockedError } from '@/services/sql';
import { DatabaseTooNewError } from '@/storage/migrate';

import { getDatabase, openDatabase } from './database';
import { loadDisclaimer } from './disclaimer';
import { useEntitlement, verifyEntitlementIfDue } from './entitlement';
import { applyInterfaceLanguage } from './language';
import { startReminderSync } from './reminders';
import { enqueueSessionTask } from './session/queue';
import { endExpiredSession } from './session/recovery';
import { sendPlayerCommand, useSessionStore } from './session/store';
import { setStoredSettings, useSettings } from './settings';
import { startSystemSurfaces } from './surfaces';
import { refreshTime, useTimeStore } from './time';
import { getFirstRecentDate, useUserData } from './userData';
import { refreshVoiceList } from './voice/coachVoice';

export type LoadFailure = 'databaseLocked' | 'databaseTooNew' | 'loadFailed';

export const useAppStore = create<{ status: 'loading' | 'ready' | LoadFailure }>(() => ({
  status: 'loading',
}));

function handleForeground(): void {
  refreshTime();
  refreshVoiceList();
  void applyInterfaceLanguage();
  void enqueueSessionTask(endExpiredSession);
}

function handleSettingsChange(settings: Settings, previous: Settings): void {
  if (settings.interfaceLanguage !== previous.interfaceLanguage) void applyInterfaceLanguage();
  if (settings.voiceOn !== previous.voiceOn) useSessionStore.getState().session?.restartSpeech();
}

/** Starts everything that runs for the life of the process once the stores are loaded. */
function startBackgroundWork(): void {
  const { device, interruptions } = getServices();
  device.addForegroundListener(handleForeground);
  interruptions?.addListener(() => sendPlayerCommand('interrupt'));
  useSettings.subscribe(handleSettingsChange);
  useTimeStore.subscribe(verifyEntitlementIfDue);
  refreshVoiceList();
  void verifyEntitlementIfDue();
  startReminderSync();
  startSystemSurfaces();
}

/** The device language applies until the settings are read. English remains if it fails to load. */
function preloadDeviceLanguage(): Promise<void> {
  return applyInterfaceLanguage().catch(() => undefined);
}

async function loadStores(): Promise<void> {
  const data = await getDatabase().readStartupData(getFirstRecentDate());
  setStoredSettings(data.settings);
  useEntitlement.setState(data.entitlement, true);
  useUserData.setState(data.userData, true);
  useSessionStore.setState({ session: null, resumable: data.checkpoint });
  refreshTime();
}

function classifyLoadError(error: unknown): LoadFailure {
  if (error instanceof DatabaseLockedError) return 'databaseLocked';
  return error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'loadFailed';
}

/** Opens the database and fills the stores. It needs no screen, as a shortcut may launch with none. */
export async function startApp(services: Services): Promise<void> {
  installServices(services);
  try {
    await Promise.all([openDatabase(), loadDisclaimer(), preloadDeviceLanguage()]);
    await loadStores();
    await applyInterfaceLanguage();
    await enqueueSessionTask(endExpiredSession);
  } catch (error) {
    await preloadDeviceLanguage();
    useAppStore.setState({ status: classifyLoadError(error) });
    return;
  }
  useAppStore.setState({ status: 'ready' });
  startBackgroundWork();
}
