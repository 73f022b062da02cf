import type { Cues } from '@/services/cues';

import { HandsFree } from '../../modules/hands-free/androidModule';
import { configureAudioModeOnce, playSound, soundPool } from '../audioPlayers';
import { VIBRATION_PATTERNS } from '../vibrationPatterns';

export const androidCues: Cues = {
  async prepare() {
    // Once per process, because expo-audio also resets the system's call audio routing.
    await configureAudioModeOnce();
    soundPool.schedulePreload();
  },
  playSound,
  vibrate: (cue) => void HandsFree.vibrate([0, ...VIBRATION_PATTERNS[cue]]),
  release: soundPool.releasePlayers,
};
