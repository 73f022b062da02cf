import { setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import { createTaskQueue } from '@/domain/taskQueue';
import type { BackgroundSession, BackgroundState } from '@/services/backgroundSession';

import { createSoundPlayer, releaseSoundPlayer } from '../audioPlayers';

const LOOP_SOURCE: number = require('../../assets/sounds/backgroundLoop.wav');

const LOOP_VOLUME = 0.5;
const RETRY_DELAY_MS = 1000;

// Keeps a new session's loop behind the deactivation of the previous session.
const enqueueTask = createTaskQueue();
let loopPlayer: AudioPlayer | undefined;
let latestState: BackgroundState | undefined;

async function updateAudioLoop({ mode, soundOn }: BackgroundState): Promise<void> {
  if (mode === 'running') {
    loopPlayer ??= createSoundPlayer(LOOP_SOURCE);
    loopPlayer.loop = true;
    loopPlayer.volume = soundOn ? LOOP_VOLUME : 0;
    loopPlayer.play();
    return;
  }
  // A pause frees the player too, because expo-audio would restart it when a call ends.
  if (loopPlayer) releaseSoundPlayer(loopPlayer);
  loopPlayer = undefined;
  if (mode === 'off') await setIsAudioActiveAsync(false);
}

/** A call that holds the audio session makes the loop fail to start, so it is retried. */
function enqueueUpdate(state: BackgroundState): void {
  if (state !== latestState) return;
  enqueueTask(() => updateAudioLoop(state)).catch(() => {
    if (state.mode === 'running') setTimeout(() => enqueueUpdate(state), RETRY_DELAY_MS);
  });
}

/** iOS suspends a background app unless it is playing audio, so a running session plays a quiet loop. */
export const iosBackgroundSession: BackgroundSession = {
  applyState(state) {
    latestState = state;
    enqueueUpdate(state);
  },
};
