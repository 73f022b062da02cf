import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import type { Cue, PacingTone } from '@/domain/player/types';
import type { Cues } from '@/services/cues';

const SOUND_SOURCES: Readonly<Record<Cue | PacingTone, number>> = {
  countdown: require('../assets/sounds/countdown.wav'),
  start: require('../assets/sounds/start.wav'),
  halfway: require('../assets/sounds/halfway.wav'),
  ending: require('../assets/sounds/ending.wav'),
  switch: require('../assets/sounds/switch.wav'),
  rest: require('../assets/sounds/rest.wav'),
  finish: require('../assets/sounds/finish.wav'),
  rise: require('../assets/sounds/rise.wav'),
  fall: require('../assets/sounds/fall.wav'),
};

const VIBRATION_PATTERNS: Readonly<Record<Cue, number[]>> = {
  countdown: [20],
  start: [400],
  halfway: [80, 120, 80],
  ending: [60],
  switch: [80, 100, 80, 100, 250],
  rest: [250, 150, 250],
  finish: [150, 100, 150, 100, 150, 100, 500],
};

const players = new Map<string, AudioPlayer>();

export const cues: Cues = {
  async prepare() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    if (players.size > 0) return;
    for (const [sound, source] of Object.entries(SOUND_SOURCES)) {
      players.set(sound, createAudioPlayer(source, { keepAudioSessionActive: true }));
    }
  },
  playSound(sound) {
    const player = players.get(sound);
    void player?.seekTo(0);
    player?.play();
  },
  vibrate: (cue) => Vibration.vibrate(VIBRATION_PATTERNS[cue]),
  release() {
    for (const player of players.values()) player.remove();
    players.clear();
  },
};
