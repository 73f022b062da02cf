import type { PlanStep } from '../plan';
import type { PlayerProgress, PlayerState, StepProgress } from './types';

function getElement<Element>(elements: readonly Element[], stepIndex: number): Element {
  const element = elements[stepIndex];
  if (!element)
    throw new RangeError(`stepIndex ${stepIndex} is outside 0..${elements.length - 1}.`);
  return element;
}

export function getStep(progress: PlayerProgress, stepIndex = progress.stepIndex): PlanStep {
  return getElement(progress.plan, stepIndex);
}

export function getStepProgress(
  progress: PlayerProgress,
  stepIndex = progress.stepIndex,
): StepProgress {
  return getElement(progress.steps, stepIndex);
}

export function getWorkMs(step: PlanStep): number {
  return step.sideSeconds * step.sideCount * 1000;
}

export function isWorkComplete(progress: PlayerProgress): boolean {
  return getStepProgress(progress).workMs >= getWorkMs(getStep(progress));
}

export function getSideRemainingMs(progress: PlayerProgress): number {
  const sideMs = getStep(progress).sideSeconds * 1000;
  return sideMs - (getStepProgress(progress).workMs % sideMs);
}

/** Null for a one-sided exercise, and once the work is complete. */
export function getSide(progress: PlayerProgress): 'left' | 'right' | null {
  const step = getStep(progress);
  if (step.sideCount === 1 || isWorkComplete(progress)) return null;
  return getStepProgress(progress).workMs < step.sideSeconds * 1000 ? 'left' : 'right';
}

export function isAnnouncing(state: PlayerState): boolean {
  return state.pauseReason === null && (state.phase === 'announce' || state.phase === 'switch');
}

export function isTimerRunning(state: PlayerState): boolean {
  return state.pauseReason === null && state.phaseDurationMs > 0;
}

/** Elapsed time of the current phase at `now`. A clock set backwards adds nothing. */
function getPhaseElapsedMs(state: PlayerState, now: number): number {
  const deltaMs = isTimerRunning(state) ? Math.max(0, now - state.updatedAt) : 0;
  return Math.min(state.phaseDurationMs, state.phaseElapsedMs + deltaMs);
}

/** The countdown at `now`: the timed phase's remainder, or the work time that is waiting to start. */
function getRemainingMs(state: PlayerState, now: number): number {
  return isTimerRunning(state) || state.phase === 'rest'
    ? state.phaseDurationMs - getPhaseElapsedMs(state, now)
    : getSideRemainingMs(state);
}

export function getRemainingSeconds(state: PlayerState, now: number): number {
  return Math.ceil(getRemainingMs(state, now) / 1000);
}

/** The step that the user should see: during a rest, the next one. */
export function getDisplayedStep(state: PlayerState): PlanStep {
  return getStep(state, state.stepIndex + (state.phase === 'rest' ? 1 : 0));
}
