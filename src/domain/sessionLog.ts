import type { LocalDate } from './localDate';

export const RATINGS = ['easy', 'right', 'hard'] as const;
export const STEP_OUTCOMES = ['done', 'skipped', 'dropped', 'unfinished'] as const;

export type SessionSource = 'program' | 'focus' | 'quick' | 'routine';
export type Rating = (typeof RATINGS)[number];

/** What is known about a session when it starts. Times are epoch milliseconds. */
export interface SessionHeader {
  readonly id: string;
  readonly source: SessionSource;
  /** The program or routine id. */
  readonly refId: string | null;
  readonly dayIndex: number | null;
  readonly enrollmentId: string | null;
  /** A copy, so that history survives renaming or deleting the routine. */
  readonly routineName: string | null;
  readonly startedAt: number;
  /** The date and offset at `startedAt`. They are never recomputed. */
  readonly localDate: LocalDate;
  readonly utcOffsetMinutes: number;
}

export interface StepSummary {
  readonly exerciseId: string;
  /** Work on both sides, without rest. */
  readonly secondsDone: number;
  readonly outcome: (typeof STEP_OUTCOMES)[number];
}

export interface SessionSummary {
  /** Work plus rest. */
  readonly secondsDone: number;
  readonly secondsPlanned: number;
  readonly completed: boolean;
  readonly skippedCount: number;
  readonly steps: readonly StepSummary[];
}

export interface SessionLog extends SessionHeader, SessionSummary {
  readonly endedAt: number;
  readonly feedback: Rating | null;
}

export function countDoneSteps({ steps }: SessionSummary): number {
  return steps.filter(({ outcome }) => outcome === 'done').length;
}

/** `ratings` is ordered newest first. */
export function isHardTwice(ratings: readonly (Rating | null)[]): boolean {
  return ratings[0] === 'hard' && ratings[1] === 'hard';
}
