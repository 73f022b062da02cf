export const CATEGORIES = ['mobility', 'upperBack', 'backRelief', 'posture', 'relaxation'] as const;
export type Category = (typeof CATEGORIES)[number];

export type Level = 1 | 2 | 3;

/**
 * Selects the pacing words: `flow` has no hold, `effort` and `stretch` are held and released,
 * and `breath` inhales during the move and exhales during the return.
 */
export type MovementKind = 'flow' | 'effort' | 'stretch' | 'breath';

/** The four phases of one repetition. One loop of the exercise's clip lasts their sum. */
export interface Tempo {
  readonly moveSeconds: number;
  readonly holdSeconds: number;
  readonly returnSeconds: number;
  readonly relaxSeconds: number;
}

export interface Exercise<Id extends string = string> {
  readonly id: Id;
  readonly category: Category;
  readonly titleKey: `exercises.${Id}.title`;
  readonly instructionKey: `exercises.${Id}.instruction`;
  readonly whyNoteKey: `exercises.${Id}.whyNote`;
  readonly videoFile: `${Id}.mp4`;
  /** Per side when `bilateral` is true. */
  readonly defaultSeconds: number;
  readonly bilateral: boolean;
  readonly level: Level;
  readonly position: 'seated' | 'standing';
  readonly kind: MovementKind;
  readonly tempo: Tempo;
}

export function getRepetitionSeconds(tempo: Tempo): number {
  return tempo.moveSeconds + tempo.holdSeconds + tempo.returnSeconds + tempo.relaxSeconds;
}
