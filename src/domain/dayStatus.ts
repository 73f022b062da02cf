import { countDaysDone, getLatestPlayableDay, type Enrollment } from './enrollment';
import type { LocalDate } from './localDate';

/** A main program day's position in the user's progress, regardless of the subscription. */
export type DayStatus = 'notEnrolled' | 'done' | 'ready' | 'tomorrow' | 'later';

export function getDayStatus(
  enrollment: Enrollment | undefined,
  dayIndex: number,
  today: LocalDate,
): DayStatus {
  if (!enrollment) return 'notEnrolled';
  if (dayIndex <= countDaysDone(enrollment)) return 'done';
  if (dayIndex <= getLatestPlayableDay(enrollment, today)) return 'ready';
  return dayIndex === enrollment.currentDay ? 'tomorrow' : 'later';
}
