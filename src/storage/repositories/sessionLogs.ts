import { eq } from 'drizzle-orm';

import type { Rating, SessionLog } from '@/domain/sessionLog';

import { sessionLogs } from '../schema';
import type { Orm } from './orm';

export function createSessionLogRepository(orm: Orm) {
  return {
    /** Does nothing when `log.id` is already stored. */
    async insert(log: SessionLog): Promise<void> {
      await orm.insert(sessionLogs).values(log).onConflictDoNothing();
    },

    async selectById(id: string): Promise<SessionLog | null> {
      const [log] = await orm.select().from(sessionLogs).where(eq(sessionLogs.id, id));
      return log ?? null;
    },

    async updateRating(id: string, feedback: Rating): Promise<void> {
      await orm.update(sessionLogs).set({ feedback }).where(eq(sessionLogs.id, id));
    },
  };
}
