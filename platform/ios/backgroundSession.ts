import { setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import { createTaskQueue } from '@/domain/taskQueue';
import type { BackgroundSession, BackgroundState } from '@/services/backgroundSession';

import { createPlayer, releasePlayer } from '../audioPlayers';

const BED_SOURCE: number = require('../../assets/sounds/bed.wav');

const BED_VOLUME = 0.5;

// Keeps a new session's loop behind the deactivation of the previous session.
const enqueueTask = createTaskQueue();
let bedPlayer: AudioPlayer | undefined;

async function updateBed({ mode, soundOn }: BackgroundState): Promise<void> {
  if (mode === 'running') {
    bedPlayer ??= createPlayer(BED_SOURCE);
    bedPlayer.loop = true;
    bedPlayer.volume = soundOn ? BED_VOLUME : 0;
    bedPlayer.play();
    return;
  }
  // A pause frees the player too, because expo-audio would restart it when a call ends.
  if (bedPlayer) releasePlayer(bedPlayer);
  bedPlayer = undefined;
  if (mode === 'off') await setIsAudioActiveAsync(false);
}

/** iOS suspends a background app unless it is playing audio, so a running session loops a quiet bed. */
export const iosBackgroundSession: BackgroundSession = {
  applyState(state) {
    // A call that holds the audio session makes this fail, and the next resume tries again.
    enqueueTask(() => updateBed(state)).catch(() => undefined);
  },
};
