import type { SessionSummary, StepSummary } from '../sessionLog';
import { getStepProgress, getWorkMs } from './selectors';
import type { PlayerProgress } from './types';

const COMPLETION_PERCENT = 80;

function toWholeSeconds(durationMs: number): number {
  return Math.floor(durationMs / 1000);
}

export function summarizeProgress(progress: PlayerProgress): SessionSummary {
  let doneMs = 0;
  let plannedMs = 0;
  const steps: StepSummary[] = [];
  for (const [index, step] of progress.plan.entries()) {
    const { workMs, restMs, outcome } = getStepProgress(progress, index);
    // Dropped work and any rest that was cut short leave the plan. Skipped work stays in it.
    plannedMs += outcome === 'dropped' ? workMs : getWorkMs(step);
    plannedMs += outcome === null ? step.restSeconds * 1000 : restMs;
    doneMs += workMs + restMs;
    steps.push({
      exerciseId: step.exerciseId,
      secondsDone: toWholeSeconds(workMs),
      outcome: outcome ?? (workMs === getWorkMs(step) ? 'done' : 'unfinished'),
    });
  }
  const secondsDone = toWholeSeconds(doneMs);
  const secondsPlanned = toWholeSeconds(plannedMs);
  return {
    secondsDone,
    secondsPlanned,
    completed: secondsDone > 0 && secondsDone * 100 >= secondsPlanned * COMPLETION_PERCENT,
    skippedCount: steps.filter(({ outcome }) => outcome === 'skipped').length,
    steps,
  };
}
