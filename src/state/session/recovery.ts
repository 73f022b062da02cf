import { isResumable } from '@/domain/checkpoint';
import { getServices } from '@/services';
import { selectCheckpoint } from '@/storage/checkpoint';

import { getDatabase } from '../database';
import { showSaveError } from '../toast';
import { saveSession } from './save';
import { useSessionStore } from './store';

/** Saves the resumable session's time under the 80% rule. Resolves its log's id, if it has one. */
export async function endResumableSession(): Promise<string | undefined> {
  const { resumable } = useSessionStore.getState();
  if (!resumable) return undefined;
  const log = await saveSession(resumable);
  useSessionStore.setState({ resumable: null });
  return log?.id;
}

/** If the write fails, the session stays on offer, so nothing is lost. */
export async function endResumableSessionIfExpired(): Promise<void> {
  const { resumable } = useSessionStore.getState();
  if (!resumable || isResumable(resumable, getServices().clock.now())) return;
  await endResumableSession().catch(showSaveError);
}

export async function loadResumableSession(): Promise<void> {
  useSessionStore.setState({
    session: null,
    resumable: await getDatabase().read(selectCheckpoint),
  });
  await endResumableSessionIfExpired();
}
