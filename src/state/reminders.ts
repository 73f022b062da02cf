import { create } from 'zustand';

import type { ReminderAvailability, ReminderSettings } from '@/domain/reminders';
import { createTaskQueue } from '@/domain/taskQueue';
import { getTranslator, subscribeToTranslator } from '@/i18n';
import { getServices } from '@/services';
import type { ReminderText } from '@/services/reminders';

import { useSettings } from './settings';
import { showToast } from './toast';

export const useReminderStore = create<{ availability: ReminderAvailability }>(() => ({
  availability: 'undetermined',
}));

// Overlapping updates would interleave their cancel and schedule calls.
const enqueueTask = createTaskQueue();

function getReminderText(): ReminderText {
  const { t } = getTranslator();
  return {
    title: t('reminder.notificationTitle'),
    body: t('reminder.notificationBody'),
    channelName: t('reminder.title'),
  };
}

function showReminderError(): void {
  showToast('error', 'reminder.failed');
}

async function applyReminderSettings(): Promise<void> {
  const { reminders } = getServices();
  const availability = (await reminders?.permission()) ?? 'unsupported';
  useReminderStore.setState({ availability });
  const { reminderOn, reminderTime, reminderDays } = useSettings.getState();
  if (reminderOn && availability === 'granted') {
    await reminders?.schedule(reminderTime, reminderDays, getReminderText());
  } else {
    await reminders?.cancelAll();
  }
}

/** Reads the permission again, and makes the triggers match the settings. Never rejects. */
export function syncReminders(): Promise<void> {
  return enqueueTask(applyReminderSettings).catch(showReminderError);
}

/** Shows the system prompt if it has not been answered. Never rejects. */
export async function requestReminderPermission(): Promise<void> {
  if (useReminderStore.getState().availability !== 'undetermined') return;
  await getServices().reminders?.requestPermission(getReminderText()).catch(showReminderError);
  await syncReminders();
}

export function openReminderSystemSettings(): void {
  getServices().reminders?.openSystemSettings().catch(showReminderError);
}

function handleSettingsChange(settings: ReminderSettings, previous: ReminderSettings): void {
  const hasChanged =
    settings.reminderOn !== previous.reminderOn ||
    settings.reminderTime !== previous.reminderTime ||
    settings.reminderDays !== previous.reminderDays;
  if (hasChanged) void syncReminders();
}

export function startReminderSync(): void {
  const { device } = getServices();
  useSettings.subscribe(handleSettingsChange);
  subscribeToTranslator(syncReminders);
  // The permission and the time zone can change while the app is in the background.
  device.addForegroundListener(syncReminders);
  // A widget update launches the app too. Scheduling then would replace a reminder that is overdue.
  if (!device.isInBackground()) void syncReminders();
}
