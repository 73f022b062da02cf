import { getExercise } from '@/content/exercises';
import { INTENSITY_PERCENT, type Enrollment } from '@/domain/enrollment';
import { buildPlan, type Plan } from '@/domain/plan';
import type { SessionItem } from '@/domain/program';

import { findProgramEnrollment } from './enrollments';
import { useSettings } from './settings';
import { useUserData } from './userData';

export function createPlan(
  items: readonly SessionItem[],
  timingPercent: number,
  enrollment?: Enrollment,
): Plan {
  const intensityPercent = enrollment?.intensityPercent ?? INTENSITY_PERCENT.initial;
  return buildPlan(items, { timingPercent, intensityPercent }, getExercise);
}

/** The plan that `items` would run with now. Quick workouts and routines have no `programId`. */
export function usePlan(items: readonly SessionItem[], programId?: string): Plan {
  const timingPercent = useSettings((settings) => settings.timingPercent);
  const enrollment = useUserData(({ enrollments }) =>
    programId === undefined ? undefined : findProgramEnrollment(enrollments, programId),
  );
  return createPlan(items, timingPercent, enrollment);
}
