import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import type { Cue } from '@/domain/player/types';
import type { Cues } from '@/services/cues';

import { configureAudioMode, playSound, soundPool } from '../audioPlayers';

const FOREGROUND_HAPTICS: Readonly<Record<Cue, () => Promise<void>>> = {
  countdown: () => impactAsync(ImpactFeedbackStyle.Light),
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  halfway: () => impactAsync(ImpactFeedbackStyle.Medium),
  ending: () => impactAsync(ImpactFeedbackStyle.Rigid),
  switch: () => notificationAsync(NotificationFeedbackType.Error),
  rest: () => notificationAsync(NotificationFeedbackType.Warning),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
};

/**
 * The background has only one 400 ms vibration, so cues differ in rhythm: each number is the delay
 * before one vibration. The once-a-second cues have none, because they would mask the others.
 */
const BACKGROUND_PATTERNS: Readonly<Partial<Record<Cue, number[]>>> = {
  start: [0],
  halfway: [0, 500],
  switch: [0, 500, 500],
  rest: [0, 1200],
  finish: [0, 500, 500, 1000],
};

export const iosCues: Cues = {
  async prepare() {
    await configureAudioMode();
    soundPool.schedulePreload();
  },
  playSound,
  vibrate(cue) {
    const backgroundPattern = BACKGROUND_PATTERNS[cue];
    if (AppState.currentState === 'active') void FOREGROUND_HAPTICS[cue]();
    else if (backgroundPattern) Vibration.vibrate(backgroundPattern);
  },
  release: soundPool.releasePlayers,
};
