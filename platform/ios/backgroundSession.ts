import { setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import { createTaskQueue } from '@/domain/taskQueue';
import type { BackgroundSession, BackgroundState } from '@/services/backgroundSession';

import { createSoundPlayer, releaseSoundPlayer } from '../audioPlayers';

const LOOP_SOURCE: number = require('../../assets/sounds/backgroundLoop.wav');

const LOOP_VOLUME = 0.5;

// Keeps a new session's loop behind the deactivation of the previous session.
const enqueueTask = createTaskQueue();
let loopPlayer: AudioPlayer | undefined;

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

/** iOS suspends a background app unless it is playing audio, so a running session plays a quiet loop. */
export const iosBackgroundSession: BackgroundSession = {
  applyState(state) {
    // A call that holds the audio session makes this fail, and the next resume tries again.
    enqueueTask(() => updateAudioLoop(state)).catch(() => undefined);
  },
};
