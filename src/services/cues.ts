import type { Cue, PacingTone } from '@/domain/player/types';

export interface Cues {
  /** Configures the audio session and loads the sounds. Called when a session starts. */
  prepare(): Promise<void>;
  playSound(sound: Cue | PacingTone): void;
  vibrate(cue: Cue): void;
  /** Frees what `prepare` acquired. Called after a session's last sound and word. */
  release(): void;
}
