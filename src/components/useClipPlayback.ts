import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const DRIFT_CHECK_INTERVAL_MS = 1000;
/** A seek shows as a small jump, so drift below this is left alone. */
const DRIFT_TOLERANCE_SECONDS = 0.25;
/** A seek decodes from the clip's only keyframe. A longer one would itself cause new drift. */
const MAX_CORRECTION_TIME_SECONDS = 2;

/**
 * Plays or pauses a looping `player`. With a `startedAt` (epoch ms) it plays in phase with that
 * time and waits on the start pose while paused; with null it never seeks.
 */
export function useClipPlayback(
  player: VideoPlayer,
  playing: boolean,
  startedAt: number | null,
): void {
  useEffect(() => {
    if (!playing) {
      player.pause();
      if (startedAt !== null) rewindPlayer(player);
      return undefined;
    }

    function startPlayback() {
      if (startedAt !== null) alignPlayer(player, startedAt, 0);
      player.play();
    }

    startPlayback();
    // The system pauses video in the background, while the coach keeps counting.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startPlayback();
    });
    return () => subscription.remove();
  }, [player, playing, startedAt]);

  useEffect(() => {
    if (!playing || startedAt === null) return undefined;
    const intervalId = setInterval(() => {
      if (!player.playing || player.currentTime > MAX_CORRECTION_TIME_SECONDS) return;
      alignPlayer(player, startedAt, DRIFT_TOLERANCE_SECONDS);
    }, DRIFT_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [player, playing, startedAt]);
}

function rewindPlayer(player: VideoPlayer): void {
  player.currentTime = 0;
}

function alignPlayer(player: VideoPlayer, startedAt: number, toleranceSeconds: number): void {
  const { duration, currentTime } = player;
  if (!duration) return;

  const elapsedSeconds = (Date.now() - startedAt) / 1000;
  // `%` keeps the sign, and `elapsedSeconds` is negative while `startedAt` is in the future.
  const expectedTime = ((elapsedSeconds % duration) + duration) % duration;
  const difference = Math.abs(expectedTime - currentTime);
  // The end of a loop is next to its start.
  const drift = Math.min(difference, duration - difference);
  if (drift > toleranceSeconds) player.currentTime = expectedTime;
}
