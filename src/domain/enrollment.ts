import type { LocalDate } from './localDate';
import type { Rating, SessionLog } from './sessionLog';

export const ENROLLMENT_STATUSES = ['active', 'completed', 'abandoned'] as const;
export const INTENSITY_PERCENT = { min: 80, max: 130, initial: 100 } as const;

const INTENSITY_CHANGES: Readonly<Record<Rating, number>> = { easy: 5, right: 0, hard: -5 };

export interface Enrollment {
  readonly id: string;
  readonly programId: string;
  readonly startedAt: number;
  /** The next day to do. It stays at the last day once the program is completed. */
  readonly currentDay: number;
  readonly status: (typeof ENROLLMENT_STATUSES)[number];
  readonly intensityPercent: number;
  /** Every date with an advance. Westward travel revisits dates, so the latest is not enough. */
  readonly advancedOn: readonly LocalDate[];
}

export function createEnrollment(id: string, programId: string, startedAt: number): Enrollment {
  return {
    id,
    programId,
    startedAt,
    currentDay: 1,
    status: 'active',
    intensityPercent: INTENSITY_PERCENT.initial,
    advancedOn: [],
  };
}

export function countDaysDone(enrollment: Enrollment): number {
  return enrollment.status === 'completed' ? enrollment.currentDay : enrollment.currentDay - 1;
}

/** The latest day that can be played on `date`. Later days can only be previewed. */
export function getLatestPlayableDay(enrollment: Enrollment, date: LocalDate): number {
  return enrollment.advancedOn.includes(date) ? countDaysDone(enrollment) : enrollment.currentDay;
}

/** Returns `enrollment` itself when `log` does not advance it. */
export function advanceEnrollment(
  enrollment: Enrollment,
  log: Pick<SessionLog, 'source' | 'completed' | 'dayIndex' | 'localDate'>,
  dayCount: number,
): Enrollment {
  const isAdvance =
    log.source === 'program' &&
    log.completed &&
    enrollment.status === 'active' &&
    log.dayIndex === enrollment.currentDay &&
    !enrollment.advancedOn.includes(log.localDate);
  if (!isAdvance) return enrollment;
  const advancedOn = [...enrollment.advancedOn, log.localDate];
  return enrollment.currentDay === dayCount
    ? { ...enrollment, advancedOn, status: 'completed' }
    : { ...enrollment, advancedOn, currentDay: enrollment.currentDay + 1 };
}

export function adaptIntensity(intensityPercent: number, rating: Rating): number {
  const adapted = intensityPercent + INTENSITY_CHANGES[rating];
  return Math.min(INTENSITY_PERCENT.max, Math.max(INTENSITY_PERCENT.min, adapted));
}

/** The active enrollment among `enrollments` (newest first), or else the latest completed one. */
export function selectCurrentEnrollment(
  enrollments: readonly Enrollment[],
): Enrollment | undefined {
  return (
    enrollments.find(({ status }) => status === 'active') ??
    enrollments.find(({ status }) => status === 'completed')
  );
}
