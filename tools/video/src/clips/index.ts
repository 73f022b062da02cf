import { BACK_RELIEF_CLIPS } from './backRelief';
import { MOBILITY_CLIPS } from './mobility';
import { POSTURE_CLIPS } from './posture';
import { RELAXATION_CLIPS } from './relaxation';
import type { Clip, ClipDefinitions } from './types';
import { UPPER_BACK_CLIPS } from './upperBack';
import { EXERCISES } from '../../../../src/content/exercises';

const DEFINITIONS: ClipDefinitions = {
  ...MOBILITY_CLIPS,
  ...UPPER_BACK_CLIPS,
  ...BACK_RELIEF_CLIPS,
  ...POSTURE_CLIPS,
  ...RELAXATION_CLIPS,
};

function selectExercises(name: string) {
  const exercises = EXERCISES.filter(({ id, category }) => name === id || name === category);
  if (exercises.length === 0) throw new Error(`"${name}" is neither an exercise id nor a category`);
  return exercises;
}

/** The clips of the named exercises and categories, or all clips if `names` is empty. */
export function selectClips(names: readonly string[]): Clip[] {
  const exercises = names.length > 0 ? names.flatMap(selectExercises) : EXERCISES;
  return exercises.map(({ id, position, bilateral, tempo }) => {
    if (!(id in DEFINITIONS)) throw new Error(`Exercise "${id}" has no definition in src/clips`);
    return { id, position, bilateral, tempo, ...DEFINITIONS[id] };
  });
}
