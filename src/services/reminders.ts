import type { Weekday } from '@/domain/localDate';
import type { ReminderPermission } from '@/domain/reminders';

export interface ReminderText {
  readonly title: string;
  readonly body: string;
  /** The name of the notification channel in Android's settings. */
  readonly channelName: string;
}

export interface Reminders {
  /** Replaces all triggers with one weekly trigger per weekday. `time` is HH:mm. */
  schedule(time: string, weekdays: readonly Weekday[], text: ReminderText): Promise<void>;
  /** Also removes reminders that have been delivered. */
  cancelAll(): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(text: ReminderText): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, including one from before this call. Returns the unsubscribe function. */
  addTapListener(listener: () => void): () => void;
}
