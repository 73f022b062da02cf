import { decideAccess } from './access';
import { getLatestPlayableDay, type Enrollment } from './enrollment';
import type { ProStatus } from './entitlement';
import type { LocalDate } from './localDate';
import type { Program } from './program';

export interface EnrolledProgram<TextKey extends string = string> {
  readonly program: Program<TextKey>;
  readonly enrollment: Enrollment;
}

export interface ProgramWorkout<TextKey extends string = string> extends EnrolledProgram<TextKey> {
  /** `done` means done for today; `finished` means that the whole program is complete. */
  readonly status: 'ready' | 'done' | 'locked' | 'finished';
  /** The N of "Day N of 14": the day to do, or the one to repeat when it is done. */
  readonly dayIndex: number;
}

export type TodayWorkout<TextKey extends string = string> =
  { readonly status: 'noProgram' } | ProgramWorkout<TextKey>;

/** The one definition of today's workout, for Today, widgets, reminders and shortcuts. */
export function resolveTodayWorkout<TextKey extends string>(
  enrolled: EnrolledProgram<TextKey> | undefined,
  today: LocalDate,
  proStatus: ProStatus,
): TodayWorkout<TextKey> {
  if (!enrolled) return { status: 'noProgram' };
  const { program, enrollment } = enrolled;
  const dayIndex = getLatestPlayableDay(enrollment, today);
  if (enrollment.status === 'completed') return { ...enrolled, status: 'finished', dayIndex };
  if (dayIndex < enrollment.currentDay) return { ...enrolled, status: 'done', dayIndex };
  const access = decideAccess({ kind: 'program', program, dayIndex }, proStatus);
  return { ...enrolled, status: access === 'allowed' ? 'ready' : 'locked', dayIndex };
}
