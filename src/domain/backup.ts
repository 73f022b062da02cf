import type { DiaryEntry } from './diary';
import type { Enrollment } from './enrollment';
import type { Routine } from './routine';
import type { SessionLog } from './sessionLog';
import type { Settings } from './settings';

export const BACKUP_FORMAT = 'napewell-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Everything that the user has created. The entitlement belongs to the store identity. */
export interface UserRecords {
  readonly settings: Settings;
  readonly enrollments: readonly Enrollment[];
  readonly routines: readonly Routine[];
  readonly sessionLogs: readonly SessionLog[];
  readonly diaryEntries: readonly DiaryEntry[];
}

export interface Backup extends UserRecords {
  /** Epoch milliseconds. */
  readonly createdAt: number;
}

export interface RecordCounts {
  readonly sessionCount: number;
  readonly entryCount: number;
  readonly routineCount: number;
}

export function countRecords(records: UserRecords): RecordCounts {
  return {
    sessionCount: records.sessionLogs.filter((log) => log.completed).length,
    entryCount: records.diaryEntries.length,
    routineCount: records.routines.length,
  };
}

export type BackupProblem =
  | 'unreadable'
  | 'tooLarge'
  | 'notUtf8'
  | 'notBackup'
  | 'incomplete'
  | 'newerVersion'
  | 'unknownContent'
  | 'duplicate'
  | 'multipleActivePrograms'
  | 'invalidValue';

export class BackupError extends Error {
  /** `location` is the JSON path of the rejected value, such as `diaryEntries[3].pulse`. */
  constructor(
    readonly problem: BackupProblem,
    readonly location?: string,
  ) {
    super(`The backup was rejected with problem "${problem}" at ${location ?? 'its root'}.`);
  }
}
