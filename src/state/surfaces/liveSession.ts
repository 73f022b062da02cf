import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand';

import { useSessionStore, type Session } from '../session/store';

/** A forgotten pause must not hold Android's wake lock until the battery is empty. */
const PAUSE_TIMEOUT_MS = 30 * millisecondsInMinute;

/** The session that may hold system resources, or null. */
export const liveSessionStore = createStore<{ session: Session | null }>(() => ({ session: null }));

let pauseTimer: ReturnType<typeof setTimeout> | undefined;

function updateLiveSession({ session }: { session: Session | null }): void {
  clearTimeout(pauseTimer);
  liveSessionStore.setState({ session: session?.usesAudio ? session : null });
  if (session?.player.pauseReason) {
    pauseTimer = setTimeout(() => liveSessionStore.setState({ session: null }), PAUSE_TIMEOUT_MS);
  }
}

export function startLiveSessionTracking(): void {
  useSessionStore.subscribe(updateLiveSession);
  updateLiveSession(useSessionStore.getState());
}
