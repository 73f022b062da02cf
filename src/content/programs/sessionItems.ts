import { getRepetitionSeconds } from '../../domain/exercise';
import type { SessionItem } from '../../domain/program';
import { getExercise, type ExerciseId } from '../exercises';

const REST_SECONDS = 5;
/** Leaves time to stand up or sit down before the next announcement. */
const POSITION_CHANGE_REST_SECONDS = 10;

export interface SessionDefinition {
  readonly coverExerciseId: ExerciseId;
  readonly warmUp: readonly ExerciseId[];
  readonly work: readonly ExerciseId[];
  readonly release: readonly ExerciseId[];
  /** Repetitions added to the default of each exercise in `work`. */
  readonly extraRepetitions?: number;
}

export function buildSessionItems(session: SessionDefinition): readonly SessionItem[] {
  const { warmUp, work, release, extraRepetitions = 0 } = session;
  const exercises = [...warmUp, ...work, ...release].map(getExercise);
  return exercises.map(({ id, defaultSeconds, tempo, position }, index) => {
    const extraSeconds = work.includes(id) ? extraRepetitions * getRepetitionSeconds(tempo) : 0;
    const nextPosition = exercises[index + 1]?.position ?? position;
    return {
      exerciseId: id,
      seconds: defaultSeconds + extraSeconds,
      restSeconds: nextPosition === position ? REST_SECONDS : POSITION_CHANGE_REST_SECONDS,
    };
  });
}
