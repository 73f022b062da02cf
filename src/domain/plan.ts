import type { Exercise, MovementKind, Tempo } from './exercise';
import type { SessionItem } from './program';

export const MIN_SIDE_SECONDS = 10;
export const MAX_SIDE_SECONDS = 180;
export const COUNTDOWN_SECONDS = 3;

/** Mean duration of a spoken name and instruction at the default voice rate. */
const ESTIMATED_ANNOUNCEMENT_SECONDS = 9;
const ESTIMATED_SWITCH_PROMPT_SECONDS = 2;

/** One exercise of a session, with its final durations. */
export interface PlanStep {
  readonly exerciseId: string;
  readonly sideSeconds: number;
  readonly sideCount: 1 | 2;
  readonly restSeconds: number;
  readonly kind: MovementKind;
  readonly tempo: Tempo;
}

export type Plan = readonly PlanStep[];

/** Whole percentages, because 50 × 1.15 is 57.49999999999999 in floating point. */
export interface PlanScale {
  readonly timingPercent: number;
  readonly intensityPercent: number;
}

export function scaleSeconds(baseSeconds: number, scale: PlanScale): number {
  const scaled = Math.round((baseSeconds * scale.timingPercent * scale.intensityPercent) / 10_000);
  return Math.min(MAX_SIDE_SECONDS, Math.max(MIN_SIDE_SECONDS, scaled));
}

export function buildPlan(
  items: readonly SessionItem[],
  scale: PlanScale,
  getExercise: (exerciseId: string) => Pick<Exercise, 'bilateral' | 'kind' | 'tempo'>,
): Plan {
  return items.map((item, index) => {
    const { bilateral, kind, tempo } = getExercise(item.exerciseId);
    return {
      exerciseId: item.exerciseId,
      sideSeconds: scaleSeconds(item.seconds, scale),
      sideCount: bilateral ? 2 : 1,
      restSeconds: index === items.length - 1 ? 0 : item.restSeconds,
      kind,
      tempo,
    };
  });
}

/** Work plus rest. Speech, countdowns and pauses are excluded. */
export function getPlannedSeconds(plan: Plan): number {
  return plan.reduce((sum, step) => sum + step.sideSeconds * step.sideCount + step.restSeconds, 0);
}

/** Wall-clock duration, including speech and countdowns. */
export function estimateRealSeconds(plan: Plan): number {
  const overheadSeconds = plan.reduce(
    (sum, step) =>
      sum +
      ESTIMATED_ANNOUNCEMENT_SECONDS +
      ESTIMATED_SWITCH_PROMPT_SECONDS * (step.sideCount - 1) +
      COUNTDOWN_SECONDS * step.sideCount,
    0,
  );
  return getPlannedSeconds(plan) + overheadSeconds;
}

export function estimateMinutes(plan: Plan): number {
  return Math.max(1, Math.round(estimateRealSeconds(plan) / 60));
}
