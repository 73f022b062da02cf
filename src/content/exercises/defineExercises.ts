import type { Category, Exercise, MovementKind, Tempo } from '../../domain/exercise';

interface Pacing {
  readonly kind: MovementKind;
  readonly tempo: Tempo;
  /** Default work time of an exercise that is not bilateral. Fits whole repetitions. */
  readonly seconds: number;
  /** Default work time for each side of a bilateral exercise. Fits whole repetitions. */
  readonly sideSeconds: number;
}

type PhaseSeconds = readonly [move: number, hold: number, back: number, relax: number];

function createTempo([moveSeconds, holdSeconds, returnSeconds, relaxSeconds]: PhaseSeconds): Tempo {
  return { moveSeconds, holdSeconds, returnSeconds, relaxSeconds };
}

/** Exercises share a few tempos, so that a user learns each rhythm once. */
const PACINGS = {
  briskFlow: { kind: 'flow', tempo: createTempo([1.5, 0, 1.5, 0]), seconds: 30, sideSeconds: 15 },
  flow: { kind: 'flow', tempo: createTempo([2, 0, 2, 1]), seconds: 30, sideSeconds: 20 },
  slowFlow: { kind: 'flow', tempo: createTempo([2.5, 0, 2.5, 0]), seconds: 30, sideSeconds: 20 },
  effort: { kind: 'effort', tempo: createTempo([1.5, 5, 1.5, 2]), seconds: 30, sideSeconds: 20 },
  endurance: { kind: 'effort', tempo: createTempo([2, 8, 2, 3]), seconds: 30, sideSeconds: 30 },
  shortStretch: {
    kind: 'stretch',
    tempo: createTempo([2, 10, 2, 1]),
    seconds: 30,
    sideSeconds: 15,
  },
  stretch: { kind: 'stretch', tempo: createTempo([2, 15, 2, 1]), seconds: 40, sideSeconds: 20 },
  breath: { kind: 'breath', tempo: createTempo([4, 0, 4, 2]), seconds: 40, sideSeconds: 20 },
} satisfies Record<string, Pacing>;

interface ExerciseDefinition extends Pick<Exercise, 'level' | 'position'> {
  readonly pacing: keyof typeof PACINGS;
  readonly bilateral?: true;
}

/** Expands compact definitions, keyed by id, into exercises with their text keys and clip name. */
export function defineExercises<Id extends string>(
  category: Category,
  definitions: Record<Id, ExerciseDefinition>,
): readonly Exercise<Id>[] {
  return (Object.keys(definitions) as Id[]).map((id) => {
    const { level, position, pacing, bilateral = false } = definitions[id];
    const { kind, tempo, seconds, sideSeconds }: Pacing = PACINGS[pacing];
    return {
      id,
      category,
      titleKey: `exercises.${id}.title`,
      instructionKey: `exercises.${id}.instruction`,
      whyNoteKey: `exercises.${id}.whyNote`,
      videoFile: `${id}.mp4`,
      defaultSeconds: bilateral ? sideSeconds : seconds,
      bilateral,
      level,
      position,
      kind,
      tempo,
    };
  });
}
