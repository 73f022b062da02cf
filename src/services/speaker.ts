import type { Voice } from '@/domain/voice';

export interface Utterance {
  readonly text: string;
  /** BCP 47 tag of `text`. */
  readonly language: string;
  /** Absent when the engine does not list its voices. */
  readonly voiceId?: string;
  /** 1 is the engine's normal rate. */
  readonly rate: number;
}

/** Engines guarantee none of these calls, and may make them after `stop()`. */
interface UtteranceCallbacks {
  readonly onStart: () => void;
  readonly onDone: () => void;
  readonly onError: () => void;
}

export interface Speaker {
  /** May reject, never settle, or resolve empty although voices exist. */
  listVoices(): Promise<readonly Voice[]>;
  speak(utterance: Utterance, callbacks: UtteranceCallbacks): void;
  stop(): void;
  isSpeaking(): Promise<boolean>;
}
