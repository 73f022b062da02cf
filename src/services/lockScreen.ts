import type { TimerInterval } from '@/domain/lockScreen';

export const LOCK_SCREEN_COMMANDS = ['pause', 'resume', 'skip'] as const;
export type LockScreenCommand = (typeof LOCK_SCREEN_COMMANDS)[number];

export interface LockScreenButton {
  readonly command: LockScreenCommand;
  readonly label: string;
}

/** Translated and free of nulls, because iOS layouts receive it as their props. */
export interface LockScreenContent {
  readonly sessionTitle: string;
  /** The total time and exercise count, which remain true after `staleAt`. */
  readonly sessionSummary: string;
  readonly exerciseTitle: string;
  /** For example "Left side · Paused". Empty during the work of a one-sided exercise. */
  readonly statusText: string;
  /** For example "3/7". */
  readonly stepText: string;
  readonly stepNumber: number;
  readonly stepCount: number;
  /** The system counts this interval down by itself. Absent while no timer runs. */
  readonly timer?: TimerInterval;
  /** Shown in place of an absent `timer`. */
  readonly fixedTimeText: string;
  /** Epoch time after which the exercise and time may be false. Absent while paused. */
  readonly staleAt?: number;
  readonly buttons: readonly LockScreenButton[];
}

/** The Live Activity on iOS, and the ongoing notification on Android. Methods never throw. */
export interface LockScreen {
  /** True where the controls are a notification, which needs the permission that reminders use. */
  readonly needsNotificationPermission?: boolean;
  showSession(content: LockScreenContent): void;
  /** Also removes what an earlier process left behind. */
  hideSession(): void;
  addCommandListener(listener: (command: LockScreenCommand) => void): void;
}
