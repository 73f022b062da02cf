import { completeTimedPhase, updateStepProgress } from './phases';
import { getPhaseSchedule } from './schedule';
import { getStepProgress, isTimerRunning } from './selectors';
import type { PlayerEffect, PlayerState, Transition } from './types';

/** A tick later than this means that the app was frozen, and the missed effect is discarded. */
const MAX_LATENESS_MS = 1500;

function addElapsedTime(previous: PlayerState, deltaMs: number): PlayerState {
  const state = { ...previous, phaseElapsedMs: previous.phaseElapsedMs + deltaMs };
  const { workMs, restMs } = getStepProgress(state);
  if (state.phase === 'work') return updateStepProgress(state, { workMs: workMs + deltaMs });
  if (state.phase === 'rest') return updateStepProgress(state, { restMs: restMs + deltaMs });
  return state;
}

/** At most one effect, the latest due since `sinceMs`, so that a late tick causes no burst. */
function selectDueEffects(state: PlayerState, sinceMs: number): PlayerEffect[] {
  const earliestMs = state.phaseElapsedMs - MAX_LATENESS_MS;
  return getPhaseSchedule(state)
    .filter(({ atMs }) => atMs > sinceMs && atMs >= earliestMs && atMs <= state.phaseElapsedMs)
    .slice(-1)
    .map(({ effect }) => effect);
}

function consumeTime(state: PlayerState, deltaMs: number, sinceMs: number): Transition {
  const remainingMs = state.phaseDurationMs - state.phaseElapsedMs;
  if (deltaMs < remainingMs) {
    const advanced = addElapsedTime(state, deltaMs);
    return { state: advanced, effects: selectDueEffects(advanced, sinceMs) };
  }
  const next = completeTimedPhase(addElapsedTime(state, remainingMs));
  // Catching up ends at the next announcement: an exercise that nobody heard earns no time.
  if (!isTimerRunning(next.state)) return next;
  const overflowMs = deltaMs - remainingMs;
  // Likewise, work does not begin during a freeze, because its start cue did not play.
  if (state.phase === 'countdown' && overflowMs > MAX_LATENESS_MS) return next;
  return consumeTime(next.state, overflowMs, -Infinity);
}

/** Accounts for the wall-clock time up to `now`. A clock set backwards adds nothing. */
export function advanceTime(previous: PlayerState, now: number): Transition {
  const state = { ...previous, updatedAt: now };
  if (!isTimerRunning(state)) return { state, effects: [] };
  return consumeTime(state, Math.max(0, now - previous.updatedAt), state.phaseElapsedMs);
}
