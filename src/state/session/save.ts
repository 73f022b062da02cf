import { getProgram } from '@/content/programs';
import { createSessionLog, type Checkpoint } from '@/domain/checkpoint';
import { advanceEnrollment } from '@/domain/enrollment';
import type { SessionLog } from '@/domain/sessionLog';
import { deleteCheckpoint } from '@/storage/checkpoint';
import { selectEnrollment, upsertEnrollment } from '@/storage/enrollments';
import { insertSessionLog, selectSessionLog } from '@/storage/sessionLogs';

import { writeUserData } from '../userData';

/**
 * Writes the log, advances the enrollment and deletes the checkpoint in one idempotent
 * transaction. Resolves null when the session has zero seconds done and so has no log.
 */
export async function saveSession(checkpoint: Checkpoint): Promise<SessionLog | null> {
  const log = createSessionLog(checkpoint);
  await writeUserData(async (db) => {
    await deleteCheckpoint(db);
    if (!log || (await selectSessionLog(db, log.id))) return;
    await insertSessionLog(db, log);
    const enrollment = await selectEnrollment(db, log.enrollmentId);
    if (!enrollment) return;
    const { dayCount } = getProgram(enrollment.programId);
    await upsertEnrollment(db, advanceEnrollment(enrollment, log, dayCount));
  });
  return log;
}
