import { getCurrentSegment } from './schedule';
import type { PlayerState } from './types';

export interface ClipTiming {
  readonly isPlaying: boolean;
  /**
   * The epoch time of the clip's first frame. A clip that is not playing waits on that frame.
   * Null leaves the position alone.
   */
  readonly startedAt: number | null;
}

/** The clip demonstrates freely until the countdown, then follows the pacing of the work. */
export function getClipTiming(state: PlayerState): ClipTiming {
  if (state.pauseReason !== null || state.phase === 'ended')
    return { isPlaying: false, startedAt: null };
  const phaseStartedAt = state.updatedAt - state.phaseElapsedMs;
  if (state.phase === 'countdown')
    return { isPlaying: false, startedAt: phaseStartedAt + state.phaseDurationMs };
  const segment = getCurrentSegment(state);
  if (!segment) return { isPlaying: true, startedAt: null };
  const isFinalRelaxation = segment.phase === 'relax' && segment.endMs === state.phaseDurationMs;
  return {
    isPlaying: !isFinalRelaxation,
    startedAt: phaseStartedAt + segment.startMs - segment.clipOffsetMs,
  };
}
