import { min, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/localDate';
import type { SessionLog } from '@/domain/sessionLog';

import { diaryEntries, sessionLogs } from '../schema';
import type { Orm } from './orm';
import { createKeysetClauses, type PageRequest } from './paging';

export interface HistoryTotals {
  /** Completed sessions only. */
  readonly sessionCount: number;
  /** Includes partial sessions. */
  readonly secondsDone: number;
  /** The date of the earliest session or diary entry. */
  readonly firstDate: LocalDate;
}

export function createHistoryRepository(orm: Orm) {
  return {
    /** Returns null when there is no session and no diary entry. */
    async selectTotals(): Promise<HistoryTotals | null> {
      const firstDates = orm
        .select({ date: min(sessionLogs.localDate).as('date') })
        .from(sessionLogs)
        .unionAll(orm.select({ date: min(diaryEntries.localDate).as('date') }).from(diaryEntries));
      const [totals] = await orm
        .select({
          sessionCount: sql<number>`total(${sessionLogs.completed})`,
          secondsDone: sql<number>`total(${sessionLogs.secondsDone})`,
          firstDate: sql<LocalDate | null>`(select min(date) from ${firstDates})`,
        })
        .from(sessionLogs);
      return totals?.firstDate ? { ...totals, firstDate: totals.firstDate } : null;
    },

    /** Newest first, by stored local date and then by start time. */
    async selectPage({ after, limit }: PageRequest<SessionLog>): Promise<SessionLog[]> {
      const { where, orderBy } = createKeysetClauses(
        sessionLogs,
        ['localDate', 'startedAt', 'id'],
        after,
      );
      return orm
        .select()
        .from(sessionLogs)
        .where(where)
        .orderBy(...orderBy)
        .limit(limit);
    },
  };
}
