import type { Category, Level } from './exercise';

export interface SessionItem {
  readonly exerciseId: string;
  /** Unscaled work time, per side for a bilateral exercise. */
  readonly seconds: number;
  readonly restSeconds: number;
}

export interface ProgramDay<TextKey extends string = string> {
  readonly programId: string;
  /** 1-based. */
  readonly dayIndex: number;
  readonly titleKey: TextKey;
  /** The exercise whose poster represents the session. */
  readonly coverExerciseId: string;
  readonly items: readonly SessionItem[];
}

export interface Program<TextKey extends string = string> {
  readonly id: string;
  readonly kind: 'main' | 'focus';
  readonly category: Category | null;
  readonly titleKey: TextKey;
  readonly summaryKey: TextKey;
  readonly level: Level;
  readonly coverExerciseId: string;
  readonly dayCount: number;
  /** Days 1 to `freeDays` need no subscription. */
  readonly freeDays: number;
  /** True when no day needs a subscription. */
  readonly free: boolean;
  readonly days: readonly ProgramDay<TextKey>[];
}
