import { createComfortEntry, createDiaryStamp } from '@/domain/diary';
import { adaptIntensity } from '@/domain/enrollment';
import type { Rating } from '@/domain/sessionLog';
import type { Db } from '@/storage/database';

import { getZonedTime } from './time';
import { writeUserData } from './userData';

/** Null is an untouched control, which saves nothing. */
export interface Feedback {
  readonly rating: Rating | null;
  readonly comfort: number | null;
}

async function applyRating(db: Db, logId: string, rating: Rating): Promise<void> {
  const log = await db.sessionLogs.selectById(logId);
  if (!log || log.feedback !== null) return;
  await db.sessionLogs.updateRating(logId, rating);
  const enrollment = await db.enrollments.selectById(log.enrollmentId);
  if (!enrollment) return;
  const intensityPercent = adaptIntensity(enrollment.intensityPercent, rating);
  await db.enrollments.upsert({ ...enrollment, intensityPercent });
}

/** Applies once per session: a second rating is ignored, and the diary entry reuses `logId`. */
export async function submitFeedback(logId: string, { rating, comfort }: Feedback): Promise<void> {
  if (rating === null && comfort === null) return;
  await writeUserData(async (db) => {
    if (rating !== null) await applyRating(db, logId, rating);
    if (comfort === null) return;
    const stamp = createDiaryStamp(logId, getZonedTime(), 'app');
    await db.diaryEntries.insert(createComfortEntry(stamp, comfort));
  });
}
