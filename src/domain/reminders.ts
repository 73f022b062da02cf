import { WEEKDAYS, type Weekday } from './localDate';
import type { Settings } from './settings';

export type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime' | 'reminderDays'>;

/** `undetermined` means that the system will still show its prompt. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export type ReminderAvailability = ReminderPermission | 'unsupported';

/** The result is in ascending order. */
export function toggleWeekday(weekdays: readonly Weekday[], toggled: Weekday): Weekday[] {
  return WEEKDAYS.filter((weekday) =>
    weekday === toggled ? !weekdays.includes(weekday) : weekdays.includes(weekday),
  );
}
