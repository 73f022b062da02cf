import { getDisplayedStep, getRemainingSeconds, getSide, isTimerRunning } from './player/selectors';
import type { Phase, PlayerState } from './player/types';

/** Time for the next phase's update to arrive, so that the stale layout does not flash. */
const UPDATE_GRACE_MS = 1000;
/** Speech has no known end, so these are upper estimates of its usual length. */
const SPEECH_LIFETIME_MS: Partial<Record<Phase, number>> = { announce: 20_000, switch: 5000 };

/** Epoch milliseconds. */
export interface TimerInterval {
  readonly startsAt: number;
  readonly endsAt: number;
}

export interface LockScreenSnapshot {
  readonly phase: Phase;
  readonly isPaused: boolean;
  /** During a rest, the next exercise. */
  readonly exerciseId: string;
  readonly side: 'left' | 'right' | null;
  readonly stepNumber: number;
  readonly stepCount: number;
  /** The length of `timer`, or the time that is waiting to run. */
  readonly fixedSeconds: number;
  readonly timer?: TimerInterval;
  readonly staleAt?: number;
}

function getTiming(player: PlayerState) {
  const { phase, phaseDurationMs, phaseElapsedMs, pauseReason, updatedAt } = player;
  if (isTimerRunning(player)) {
    const startsAt = updatedAt - phaseElapsedMs;
    const endsAt = startsAt + phaseDurationMs;
    return {
      fixedSeconds: Math.ceil(phaseDurationMs / 1000),
      timer: { startsAt, endsAt },
      staleAt: endsAt + UPDATE_GRACE_MS,
    };
  }
  const fixedSeconds = getRemainingSeconds(player, updatedAt);
  if (pauseReason !== null) return { fixedSeconds };
  return { fixedSeconds, staleAt: updatedAt + (SPEECH_LIFETIME_MS[phase] ?? 0) };
}

/** Equal for every tick of one phase. Null once the session has ended. */
export function createLockScreenSnapshot(player: PlayerState): LockScreenSnapshot | null {
  if (player.phase === 'ended') return null;
  return {
    phase: player.phase,
    isPaused: player.pauseReason !== null,
    exerciseId: getDisplayedStep(player).exerciseId,
    side: getSide(player),
    stepNumber: player.stepIndex + 1,
    stepCount: player.plan.length,
    ...getTiming(player),
  };
}
