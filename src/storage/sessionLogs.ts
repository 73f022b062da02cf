import { desc, eq, isNotNull } from 'drizzle-orm';

import type { Rating, SessionLog } from '@/domain/sessionLog';

import type { Db } from './database';
import { sessionLogs } from './schema';

export async function insertSessionLog(db: Db, log: SessionLog): Promise<void> {
  await db.insert(sessionLogs).values(log);
}

export async function selectSessionLog(db: Db, id: string): Promise<SessionLog | null> {
  const [log] = await db.select().from(sessionLogs).where(eq(sessionLogs.id, id));
  return log ?? null;
}

export async function updateSessionRating(db: Db, id: string, feedback: Rating): Promise<void> {
  await db.update(sessionLogs).set({ feedback }).where(eq(sessionLogs.id, id));
}

/** The last two answers, newest first. Unanswered sessions are passed over. */
export async function selectRecentRatings(db: Db): Promise<(Rating | null)[]> {
  const rows = await db
    .select({ feedback: sessionLogs.feedback })
    .from(sessionLogs)
    .where(isNotNull(sessionLogs.feedback))
    .orderBy(desc(sessionLogs.startedAt))
    .limit(2);
  return rows.map(({ feedback }) => feedback);
}
