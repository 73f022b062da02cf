import type { Language } from './language';
import { WEEKDAYS, type Weekday } from './localDate';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const TIMING_PERCENT = { min: 80, max: 150, step: 5 } as const;
export const VOICE_RATE_PERCENT = { min: 70, max: 130, step: 10 } as const;

export interface Settings {
  readonly reminderOn: boolean;
  /** HH:mm */
  readonly reminderTime: string;
  readonly reminderDays: readonly Weekday[];
  readonly voiceOn: boolean;
  /** Null follows the device language. */
  readonly voiceLanguage: Language | null;
  readonly voiceRatePercent: number;
  readonly spokenPacingOn: boolean;
  readonly soundOn: boolean;
  readonly hapticsOn: boolean;
  readonly videoOn: boolean;
  readonly timingPercent: number;
  /** Null follows the device language. */
  readonly interfaceLanguage: Language | null;
  readonly appearance: (typeof APPEARANCES)[number];
}

export const DEFAULT_SETTINGS: Settings = {
  reminderOn: false,
  reminderTime: '09:00',
  reminderDays: WEEKDAYS,
  voiceOn: true,
  voiceLanguage: null,
  voiceRatePercent: 100,
  spokenPacingOn: true,
  soundOn: true,
  hapticsOn: true,
  videoOn: true,
  timingPercent: 100,
  interfaceLanguage: null,
  appearance: 'system',
};
