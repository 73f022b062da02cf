import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';

import type { Cues } from '@/services/cues';

import { createSoundPool } from '../soundPool';
import { VIBRATION_PATTERNS } from '../vibrationPatterns';

// expo-audio's web player discards the promise of play(), so its rejections cannot be handled.
const soundPool = createSoundPool(
  (source) => new Audio(Asset.fromModule(source).uri),
  (audio) => audio.pause(),
);

export const browserCues: Cues = {
  prepare: async () => soundPool.schedulePreload(),
  playSound(sound) {
    const audio = soundPool.getPlayer(sound);
    audio.currentTime = 0;
    // play() rejects before the page's first user gesture, and when pause() interrupts it.
    audio.play().catch(() => undefined);
  },
  vibrate(cue) {
    // Chromium logs an error for a vibration before the page's first user gesture.
    if (navigator.userActivation.hasBeenActive) Vibration.vibrate(VIBRATION_PATTERNS[cue]);
  },
  release: soundPool.releasePlayers,
};
