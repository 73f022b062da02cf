import { BACK_RELIEF_EXERCISES } from './backRelief';
import { MOBILITY_EXERCISES } from './mobility';
import { POSTURE_EXERCISES } from './posture';
import { RELAXATION_EXERCISES } from './relaxation';
import { UPPER_BACK_EXERCISES } from './upperBack';
import type { Exercise } from '../../domain/exercise';

const CATALOG = [
  ...MOBILITY_EXERCISES,
  ...UPPER_BACK_EXERCISES,
  ...BACK_RELIEF_EXERCISES,
  ...POSTURE_EXERCISES,
  ...RELAXATION_EXERCISES,
];

export type ExerciseId = (typeof CATALOG)[number]['id'];

export const EXERCISES: readonly Exercise<ExerciseId>[] = CATALOG;

const EXERCISES_BY_ID = new Map<string, Exercise<ExerciseId>>(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

/** For an id from a link or from stored data, which may be unknown. */
export function findExercise(id: string): Exercise<ExerciseId> | undefined {
  return EXERCISES_BY_ID.get(id);
}

export function getExercise(id: string): Exercise<ExerciseId> {
  const exercise = findExercise(id);
  if (!exercise) throw new Error(`Unknown exercise id: ${id}`);
  return exercise;
}
