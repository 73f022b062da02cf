import type { Weekday } from '@/domain/localDate';

export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface Reminders {
  /** Replaces all triggers with one weekly trigger per weekday. `time` is HH:mm. */
  schedule(time: string, weekdays: readonly Weekday[]): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<ReminderPermission>;
}
