import { COUNTDOWN_SECONDS } from '../plan';
import { getPhaseSchedule } from './schedule';
import { getSideRemainingMs, getStep, getStepProgress, isWorkComplete } from './selectors';
import type { Phase, PlayerState, StepProgress, Transition } from './types';

function setPhase(state: PlayerState, phase: Phase, phaseDurationMs = 0): PlayerState {
  return { ...state, phase, phaseDurationMs, phaseElapsedMs: 0, pauseReason: null };
}

function enterTimedPhase(previous: PlayerState, phase: Phase, durationMs: number): Transition {
  const state = setPhase(previous, phase, durationMs);
  const initialEntries = getPhaseSchedule(state).filter(({ atMs }) => atMs === 0);
  return { state, effects: initialEntries.map(({ effect }) => effect) };
}

export function updateStepProgress(
  state: PlayerState,
  changes: Partial<StepProgress>,
): PlayerState {
  const steps = state.steps.map((step, index) =>
    index === state.stepIndex ? { ...step, ...changes } : step,
  );
  return { ...state, steps };
}

export function enterAnnouncement(previous: PlayerState, phase: 'announce' | 'switch'): Transition {
  const state = { ...setPhase(previous, phase), announcementId: previous.announcementId + 1 };
  return phase === 'switch'
    ? { state, effects: [{ type: 'cue', cue: 'switch' }, { type: 'announce' }] }
    : { state, effects: [{ type: 'announce' }] };
}

export function enterCountdown(state: PlayerState): Transition {
  return enterTimedPhase(state, 'countdown', COUNTDOWN_SECONDS * 1000);
}

export function endSession(state: PlayerState): PlayerState {
  return setPhase(state, 'ended');
}

export function leaveStep(previous: PlayerState, outcome: StepProgress['outcome']): Transition {
  const state = updateStepProgress(previous, { outcome });
  if (state.stepIndex === state.plan.length - 1) {
    return { state: endSession(state), effects: [{ type: 'cue', cue: 'finish' }] };
  }
  return enterAnnouncement({ ...state, stepIndex: state.stepIndex + 1 }, 'announce');
}

/** Starts what remains of the step's rest, or the next step when nothing remains. */
export function enterRest(state: PlayerState): Transition {
  const remainingMs = getStep(state).restSeconds * 1000 - getStepProgress(state).restMs;
  return remainingMs > 0 ? enterTimedPhase(state, 'rest', remainingMs) : leaveStep(state, 'done');
}

/** The transition at the moment when a timed phase runs out. */
export function completeTimedPhase(state: PlayerState): Transition {
  if (state.phase === 'countdown') return enterTimedPhase(state, 'work', getSideRemainingMs(state));
  return isWorkComplete(state) ? enterRest(state) : enterAnnouncement(state, 'switch');
}
