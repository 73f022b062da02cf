import type { Cues } from '@/services/cues';

import { HandsFree } from '../../modules/hands-free/androidModule';
import { configureAudioModeOnce, playSound, soundPool } from '../audioPlayers';
import { VIBRATION_PATTERNS } from '../vibrationPatterns';

export const androidCues: Cues = {
  async prepare() {
    await configureAudioModeOnce();
    soundPool.schedulePreload();
  },
  playSound,
  vibrate: (cue) => void HandsFree.vibrate([0, ...VIBRATION_PATTERNS[cue]]),
  release: soundPool.releasePlayers,
};
