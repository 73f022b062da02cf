import { create } from 'zustand';

import type { Checkpoint } from '@/domain/checkpoint';
import type { PlayerCommand, PlayerState } from '@/domain/player/types';
import type { SessionHeader } from '@/domain/sessionLog';

export interface Session {
  readonly header: SessionHeader;
  readonly player: PlayerState;
  /** `discarded` is a session that ended with zero seconds done. */
  readonly status: 'running' | 'saving' | 'saveFailed' | 'saved' | 'discarded';
  /** True from the first announcement until the closing words have ended. */
  readonly usesAudio: boolean;
  /** True once the speech engine has failed, after which the session is not spoken. */
  readonly hasVoiceFailed: boolean;
  readonly sendCommand: (command: PlayerCommand) => void;
  /** Applies a change of `voiceOn` to the text being spoken. */
  readonly restartSpeech: () => void;
  readonly waitForSave: () => Promise<void>;
  readonly retrySave: () => void;
}

interface SessionState {
  /** The latest session of this process. It remains after it has ended. */
  readonly session: Session | null;
  /** A session of an earlier process that the user can still resume. */
  readonly resumable: Checkpoint | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, resumable: null }));

/** True until the session's result is stored, during which no other session may start. */
export function isSessionOpen(session: Session | null): boolean {
  return session !== null && session.status !== 'saved' && session.status !== 'discarded';
}

/** The one entry for buttons, calls, the lock screen and shortcuts. Ignored with no session. */
export function sendPlayerCommand(command: PlayerCommand): void {
  useSessionStore.getState().session?.sendCommand(command);
}
