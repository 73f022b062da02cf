import { z } from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
  type BackupProblem,
} from '@/domain/backup';

import { backupSchema } from './backupSchema';

const FILE_START = `{"format":"${BACKUP_FORMAT}"`;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerHeaderSchema = headerSchema.extend({ version: z.number().gt(BACKUP_VERSION) });

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut inside a character fails as incomplete JSON instead.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isBackupFragment = text.includes(`"${BACKUP_FORMAT}"`) || FILE_START.startsWith(text);
    throw new BackupError(isBackupFragment ? 'incomplete' : 'notBackup');
  }
}

function toBackupError([issue]: z.ZodError['issues']): BackupError {
  const problem: BackupProblem | undefined =
    issue?.code === 'custom' ? issue.params?.problem : undefined;
  return new BackupError(problem ?? 'invalidValue', issue && z.core.toDotPath(issue.path));
}

/** Validates the whole file. Throws a BackupError that names the first problem. */
export function parseBackup(bytes: Uint8Array): Backup {
  assertBackupSize(bytes.length);
  const json = parseJson(decodeText(bytes));
  if (!headerSchema.safeParse(json).success) throw new BackupError('notBackup');
  if (newerHeaderSchema.safeParse(json).success) throw new BackupError('newerVersion');
  const result = backupSchema.safeParse(json);
  if (!result.success) throw toBackupError(result.error.issues);
  return result.data;
}

/** Throws a BackupError instead of returning text that `parseBackup` would reject. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  parseBackup(new TextEncoder().encode(text));
  return text;
}
