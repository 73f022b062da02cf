import { createPainEntry, isStartExpired, parseShortcutMessage } from '@/domain/shortcut';
import { createTaskQueue } from '@/domain/taskQueue';
import { getServices } from '@/services';
import type { InboxFile, ShortcutInbox } from '@/services/shortcutInbox';

import { startTodayWorkout } from './session/start';
import { sendPlayerCommand, useSessionStore } from './session/store';
import { getZonedTime } from './time';
import { writeUserData } from './userData';

const enqueueTask = createTaskQueue();

/** Stores one entry per `id`, however often it is called. `at` is in epoch milliseconds. */
export function savePainLevel(report: { id: string; at: number; pain: number }): Promise<void> {
  const entry = createPainEntry(report.id, getZonedTime(report.at), report.pain);
  return writeUserData((db) => db.diaryEntries.insert(entry));
}

/** Resolves false when the user has to see a screen first. */
async function startOrResumeWorkout(): Promise<boolean> {
  if ((await startTodayWorkout()) === 'alreadyRunning') sendPlayerCommand('resume');
  return useSessionStore.getState().session?.status === 'running';
}

async function importFile(inbox: ShortcutInbox, file: InboxFile): Promise<void> {
  const message = parseShortcutMessage(file.text);
  // Deletion follows the insert, so no entry is lost, and precedes the start, so none repeats.
  if (message?.type === 'pain') await savePainLevel(message);
  await inbox.deleteFile(file.name);
  if (message?.type === 'start' && !isStartExpired(message.at, getServices().clock.now())) {
    await inbox.reportStartResult(message.id, await startOrResumeWorkout().catch(() => false));
  }
}

/** A file that fails to import stays in the inbox for the next attempt. */
function importInbox(inbox: ShortcutInbox): void {
  enqueueTask(async () => {
    const files = await inbox.listFiles();
    await Promise.allSettled(files.map((file) => importFile(inbox, file)));
  }).catch(() => undefined);
}

/** Also waits for an import in progress, so call it before deleting the diary. */
export async function clearShortcutInbox(): Promise<void> {
  const { shortcutInbox } = getServices();
  if (!shortcutInbox) return;
  await enqueueTask(async () => {
    for (const { name } of await shortcutInbox.listFiles()) await shortcutInbox.deleteFile(name);
  });
}

export function startShortcutImport(inbox: ShortcutInbox): void {
  inbox.addListener(() => importInbox(inbox));
  getServices().device.addForegroundListener(() => importInbox(inbox));
  importInbox(inbox);
}
