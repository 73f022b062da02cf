import type { Weekday } from '@/domain/localDate';

interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  readonly localeTags: readonly string[];
  readonly firstWeekday: Weekday;
  /** Null when the platform does not report it. */
  readonly uses24HourClock: boolean | null;
}

export interface Device {
  getLocale(): DeviceLocale;
  createUuid(): string;
  /** False where the platform cannot tell. */
  isScreenReaderEnabled(): Promise<boolean>;
  isInBackground(): boolean;
  /** Calls `listener` each time the app returns to the foreground, until the process ends. */
  addForegroundListener(listener: () => void): void;
}
