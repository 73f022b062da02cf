import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Cues } from '@/services/cues';

import { createSoundPool } from './soundPool';

/** expo-audio resets every omitted field, so all three are always passed. */
export function configureAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}

/** Without `keepAudioSessionActive`, the end of a sound deactivates the session and cuts speech off. */
export function createPlayer(source: number): AudioPlayer {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  // remove() only unregisters the player. release() frees it.
  player.remove();
  player.release();
}

export const soundPool = createSoundPool(createPlayer, releasePlayer);

export const playSound: Cues['playSound'] = (sound) => {
  const player = soundPool.getPlayer(sound);
  player
    .seekTo(0)
    .then(() => player.play())
    // play() throws while a call holds the audio session, and after the player's release.
    .catch(() => undefined);
};
