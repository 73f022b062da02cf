import type { Plan } from '../plan';
import { endSession, enterAnnouncement, enterCountdown, enterRest, leaveStep } from './phases';
import { isAnnouncing, isWorkComplete } from './selectors';
import { advanceTime } from './time';
import type { PauseReason, PlayerEvent, PlayerProgress, PlayerState, Transition } from './types';

const DOUBLE_TAP_MS = 400;

export function createProgress(plan: Plan): PlayerProgress {
  return { plan, stepIndex: 0, steps: plan.map(() => ({ workMs: 0, restMs: 0, outcome: null })) };
}

/** Returns a paused player, for a new session or a checkpoint. A `resume` event starts it. */
export function createPlayer(progress: PlayerProgress, now: number): PlayerState {
  return {
    ...progress,
    phase: 'announce',
    phaseDurationMs: 0,
    phaseElapsedMs: 0,
    updatedAt: now,
    pauseReason: 'user',
    announcementId: 0,
    lastSkippedAt: null,
  };
}

function pausePlayer(state: PlayerState, pauseReason: PauseReason): Transition | null {
  return state.pauseReason ? null : { state: { ...state, pauseReason }, effects: [] };
}

function resumePlayer(state: PlayerState): Transition | null {
  if (!state.pauseReason) return null;
  return isWorkComplete(state) ? enterRest(state) : enterAnnouncement(state, 'announce');
}

function skipStep(state: PlayerState, outcome: 'skipped' | 'dropped'): Transition | null {
  const { lastSkippedAt, updatedAt } = state;
  if (lastSkippedAt !== null && Math.abs(updatedAt - lastSkippedAt) < DOUBLE_TAP_MS) return null;
  return leaveStep(
    { ...state, lastSkippedAt: updatedAt },
    isWorkComplete(state) ? 'done' : outcome,
  );
}

/** Returns null when `event` does not apply to `state`. */
function applyEvent(state: PlayerState, event: PlayerEvent): Transition | null {
  if (state.phase === 'ended') return null;
  switch (event.type) {
    case 'tick':
      return null;
    case 'announcementEnded':
      return isAnnouncing(state) && event.announcementId === state.announcementId
        ? enterCountdown(state)
        : null;
    case 'cutAnnouncement':
      return isAnnouncing(state) ? enterCountdown(state) : null;
    case 'pause':
      return pausePlayer(state, 'user');
    case 'interrupt':
      return pausePlayer(state, 'interruption');
    case 'resume':
      return resumePlayer(state);
    case 'skip':
      return skipStep(state, 'skipped');
    case 'drop':
      return skipStep(state, 'dropped');
    case 'stop':
      return { state: endSession(state), effects: [] };
  }
}

export function reducePlayer(state: PlayerState, event: PlayerEvent, now: number): Transition {
  const advanced = advanceTime(state, now);
  // A skip that arrives after its step ran out must not also skip the next, unannounced step.
  if (event.type === 'skip' && advanced.state.stepIndex !== state.stepIndex) return advanced;
  const applied = applyEvent(advanced.state, event);
  if (!applied) return advanced;
  // The event supersedes the phase, so the effects that came due in that phase are obsolete.
  return { state: applied.state, effects: [{ type: 'stopSpeech' }, ...applied.effects] };
}
