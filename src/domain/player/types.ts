import type { Plan } from '../plan';

export type Cue = 'countdown' | 'start' | 'halfway' | 'ending' | 'switch' | 'rest' | 'finish';

export type PacingTone = 'rise' | 'fall';
export type PacingWord = 'again' | 'hold' | 'release' | 'inhale' | 'exhale';

/** `announce` and `switch` wait for speech. `countdown`, `work` and `rest` are timed. */
export type Phase = 'announce' | 'switch' | 'countdown' | 'work' | 'rest' | 'ended';

export type PauseReason = 'user' | 'interruption';

export interface StepProgress {
  /** Summed over both sides. */
  readonly workMs: number;
  readonly restMs: number;
  /** Null until the player has left the step. */
  readonly outcome: 'done' | 'skipped' | 'dropped' | null;
}

/** The part of the player that a checkpoint stores. Changing its shape needs a migration. */
export interface PlayerProgress {
  readonly plan: Plan;
  readonly stepIndex: number;
  readonly steps: readonly StepProgress[];
}

export interface PlayerState extends PlayerProgress {
  readonly phase: Phase;
  /** 0 in an untimed phase. After a resume, only the time that was left. */
  readonly phaseDurationMs: number;
  readonly phaseElapsedMs: number;
  /** The epoch time up to which `phaseElapsedMs` and `steps` are accounted. */
  readonly updatedAt: number;
  readonly pauseReason: PauseReason | null;
  /** Identifies the current announcement, so that a stale speech callback is ignored. */
  readonly announcementId: number;
  readonly lastSkippedAt: number | null;
}

/** What a button, a phone call, the lock screen or a shortcut can ask of the player. */
export type PlayerCommand =
  'pause' | 'interrupt' | 'resume' | 'skip' | 'drop' | 'stop' | 'cutAnnouncement';

export type PlayerEvent =
  | { readonly type: PlayerCommand | 'tick' }
  | { readonly type: 'announcementEnded'; readonly announcementId: number };

export type PlayerEffect =
  | { readonly type: 'announce' }
  | { readonly type: 'stopSpeech' }
  | { readonly type: 'cue'; readonly cue: Cue }
  | { readonly type: 'pace'; readonly word: PacingWord | null; readonly tone: PacingTone | null };

export interface Transition {
  readonly state: PlayerState;
  readonly effects: readonly PlayerEffect[];
}
