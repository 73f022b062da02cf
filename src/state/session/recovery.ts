import { isResumable } from '@/domain/checkpoint';
import { toLocalDate } from '@/domain/localDate';
import { getServices } from '@/services';

import { getZonedTime } from '../time';
import { showSaveError } from '../toast';
import { enqueueSessionTask } from './queue';
import { saveSession } from './save';
import { useSessionStore } from './store';

/** Applies the 80% rule, and resolves the log's id if there is one. Run it in a session task. */
export async function saveResumableSession(): Promise<string | undefined> {
  const { resumable } = useSessionStore.getState();
  if (!resumable) return undefined;
  const log = await saveSession(resumable);
  useSessionStore.setState({ resumable: null });
  return log?.id;
}

export function endResumableSession(): Promise<string | undefined> {
  return enqueueSessionTask(saveResumableSession);
}

/** For a change of main program, after which Today must not offer a day of the old one. */
export async function endResumableProgramDay(): Promise<void> {
  if (useSessionStore.getState().resumable?.header.source === 'program')
    await endResumableSession();
}

/** If the write fails, the session stays on offer, so nothing is lost. */
async function endResumableSessionIfExpired(): Promise<void> {
  const { resumable } = useSessionStore.getState();
  if (!resumable || isResumable(resumable.savedAt, getServices().clock.now())) return;
  await saveResumableSession().catch(showSaveError);
}

/** A pause lasts as long as the user likes, but must not turn a later day's workout into this one. */
async function endPausedSessionIfExpired(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session?.player.pauseReason) return;
  const now = getZonedTime();
  const isSameDate = toLocalDate(now) === session.header.localDate;
  if (isSameDate || isResumable(session.player.updatedAt, now.epochMs)) return;
  session.sendCommand('stop');
  await session.waitForSave();
}

/** Run it in a session task. */
export async function endExpiredSession(): Promise<void> {
  await endResumableSessionIfExpired();
  await endPausedSessionIfExpired();
}
