import { millisecondsInMinute } from 'date-fns/constants';

import { summarizeProgress } from './player/summary';
import type { PlayerProgress } from './player/types';
import type { SessionHeader, SessionLog } from './sessionLog';

const RESUME_WINDOW_MS = 30 * millisecondsInMinute;

/** An unsaved session, as of the epoch time `savedAt`. */
export interface Checkpoint {
  readonly header: SessionHeader;
  readonly progress: PlayerProgress;
  readonly savedAt: number;
}

export function isResumable(interruptedAt: number, now: number): boolean {
  return Math.abs(now - interruptedAt) <= RESUME_WINDOW_MS;
}

/** Returns null when no second was done, because such a session is not saved. */
export function createSessionLog({ header, progress, savedAt }: Checkpoint): SessionLog | null {
  const summary = summarizeProgress(progress);
  if (summary.secondsDone === 0) return null;
  return { ...header, ...summary, endedAt: Math.max(header.startedAt, savedAt), feedback: null };
}
