import type { BackgroundSession, BackgroundState } from '@/services/backgroundSession';

import { useSettings } from '../settings';
import { liveSessionStore } from './liveSession';

const OFF_STATE: BackgroundState = { mode: 'off', soundOn: false };

function getBackgroundState(): BackgroundState {
  const { session } = liveSessionStore.getState();
  if (!session) return OFF_STATE;
  const mode = session.player.pauseReason === null ? 'running' : 'paused';
  return { mode, soundOn: useSettings.getState().soundOn };
}

export function startBackgroundSessionSync(backgroundSession: BackgroundSession): void {
  let appliedState = OFF_STATE;
  liveSessionStore.subscribe(() => {
    const state = getBackgroundState();
    if (state.mode === appliedState.mode && state.soundOn === appliedState.soundOn) return;
    appliedState = state;
    backgroundSession.applyState(state);
  });
}
