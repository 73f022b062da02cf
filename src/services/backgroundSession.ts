export interface BackgroundState {
  /** `off` releases everything that the other modes acquired. */
  readonly mode: 'running' | 'paused' | 'off';
  /** False mutes the audio loop that iOS requires. */
  readonly soundOn: boolean;
}

/** Keeps timers and speech running while the screen is locked. */
export interface BackgroundSession {
  /** Never throws: a session that the system refuses to keep alive continues in the foreground. */
  applyState(state: BackgroundState): void;
}
