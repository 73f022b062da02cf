import { getProgram } from '@/content/programs';
import { createSessionLog, type Checkpoint } from '@/domain/checkpoint';
import { advanceEnrollment } from '@/domain/enrollment';
import type { SessionLog } from '@/domain/sessionLog';

import { writeUserData } from '../userData';

/**
 * Writes the log, advances the enrollment and deletes the checkpoint in one idempotent
 * transaction. Resolves null when the session has zero seconds done and so has no log.
 */
export async function saveSession(checkpoint: Checkpoint): Promise<SessionLog | null> {
  const log = createSessionLog(checkpoint);
  await writeUserData(async (db) => {
    await db.checkpoint.delete();
    if (!log || (await db.sessionLogs.selectById(log.id))) return;
    await db.sessionLogs.insert(log);
    const enrollment = await db.enrollments.selectById(log.enrollmentId);
    if (!enrollment) return;
    const { dayCount } = getProgram(enrollment.programId);
    await db.enrollments.upsert(advanceEnrollment(enrollment, log, dayCount));
  });
  return log;
}
