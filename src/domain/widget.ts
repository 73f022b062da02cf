import { countDaysDone } from './enrollment';
import {
  listWeekDates,
  toLocalDate,
  type LocalDate,
  type Weekday,
  type ZonedTime,
} from './localDate';
import { computeStreaks, type ActiveRange } from './streak';
import type { TodayWorkout } from './todayWorkout';

export interface WidgetInputs<TextKey extends string> {
  readonly now: ZonedTime;
  /** Today's workout at `now`. */
  readonly workout: TodayWorkout<TextKey>;
  readonly isSubscriber: boolean;
  readonly activeRanges: readonly ActiveRange[];
  readonly sessionCounts: Readonly<Partial<Record<LocalDate, number>>>;
  readonly firstWeekday: Weekday;
}

export interface WidgetSnapshot<TextKey extends string = string> {
  readonly status: TodayWorkout['status'];
  /** Null when there is no program. The three day values are then 0. */
  readonly programTitleKey: TextKey | null;
  readonly dayIndex: number;
  readonly dayCount: number;
  readonly doneDayCount: number;
  readonly weekDays: readonly { readonly date: LocalDate; readonly isDone: boolean }[];
  readonly weekSessionCount: number;
  readonly streak: number;
}

function describeProgram<TextKey extends string>({ workout, isSubscriber }: WidgetInputs<TextKey>) {
  if (workout.status === 'noProgram') {
    return { ...workout, programTitleKey: null, dayIndex: 0, dayCount: 0, doneDayCount: 0 };
  }
  return {
    // A closed app cannot see a renewal, and it verifies the subscription when the widget opens it.
    status: workout.status === 'locked' && isSubscriber ? 'ready' : workout.status,
    programTitleKey: workout.program.titleKey,
    dayIndex: workout.dayIndex,
    dayCount: workout.program.dayCount,
    doneDayCount: countDaysDone(workout.enrollment),
  };
}

/** What every widget shows at `inputs.now`. */
export function createWidgetSnapshot<TextKey extends string>(
  inputs: WidgetInputs<TextKey>,
): WidgetSnapshot<TextKey> {
  const { now, activeRanges, sessionCounts, firstWeekday } = inputs;
  const weekDates = listWeekDates(toLocalDate(now), firstWeekday);
  return {
    ...describeProgram(inputs),
    weekDays: weekDates.map((date) => ({ date, isDone: date in sessionCounts })),
    weekSessionCount: weekDates.reduce((sum, date) => sum + (sessionCounts[date] ?? 0), 0),
    streak: computeStreaks(activeRanges, now).current,
  };
}
