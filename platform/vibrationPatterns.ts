import type { Cue } from '@/domain/player/types';

/** Alternating vibration and pause lengths in milliseconds, starting with a vibration. */
export const VIBRATION_PATTERNS: Readonly<Record<Cue, number[]>> = {
  countdown: [30],
  start: [400],
  halfway: [80, 120, 80],
  ending: [90],
  switch: [80, 100, 80, 100, 250],
  rest: [250, 150, 250],
  finish: [150, 100, 150, 100, 150, 100, 500],
};
