export interface Interruptions {
  /** Calls `listener` on a phone call, a loss of audio focus, or disconnected headphones. */
  addListener(listener: () => void): void;
}
