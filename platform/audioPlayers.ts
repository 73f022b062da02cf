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

let isAudioModeConfigured = false;

export async function configureAudioModeOnce(): Promise<void> {
  if (!isAudioModeConfigured) await configureAudioMode();
  isAudioModeConfigured = true;
}

/** Without `keepAudioSessionActive`, the end of a sound deactivates the session and cuts speech off. */
export function createSoundPlayer(source: number): AudioPlayer {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

export function releaseSoundPlayer(player: AudioPlayer): void {
  player.pause();
  // remove() only unregisters the player. release() frees it.
  player.remove();
  player.release();
}

export const soundPool = createSoundPool(createSoundPlayer, releaseSoundPlayer);

export const playSound: Cues['playSound'] = (sound) => {
  const player = soundPool.getPlayer(sound);
  player
    .seekTo(0)
    .then(() => player.play())
    // play() throws while a call holds the audio session, and after the player's release.
    .catch(() => undefined);
};
