import { min, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/localDate';
import type { SessionLog } from '@/domain/sessionLog';

import type { Db } from './database';
import { createKeysetClauses, type PageRequest } from './paging';
import { diaryEntries, sessionLogs } from './schema';

export interface HistoryTotals {
  /** Completed sessions only. */
  readonly sessionCount: number;
  /** Includes partial sessions. */
  readonly secondsDone: number;
  /** The date of the earliest session or diary entry. */
  readonly firstDate: LocalDate;
}

/** Returns null when there is no session and no diary entry. */
export async function selectHistoryTotals(db: Db): Promise<HistoryTotals | null> {
  const firstDates = db
    .select({ date: min(sessionLogs.localDate).as('date') })
    .from(sessionLogs)
    .unionAll(db.select({ date: min(diaryEntries.localDate).as('date') }).from(diaryEntries));
  const [totals] = await db
    .select({
      sessionCount: sql<number>`total(${sessionLogs.completed})`,
      secondsDone: sql<number>`total(${sessionLogs.secondsDone})`,
      firstDate: sql<LocalDate | null>`(select min(date) from ${firstDates})`,
    })
    .from(sessionLogs);
  return totals?.firstDate ? { ...totals, firstDate: totals.firstDate } : null;
}

/** Newest first, by stored local date and then by start time. */
export async function selectHistoryPage(
  db: Db,
  { after, limit }: PageRequest<SessionLog>,
): Promise<SessionLog[]> {
  const { where, orderBy } = createKeysetClauses(
    sessionLogs,
    ['localDate', 'startedAt', 'id'],
    after,
  );
  return db
    .select()
    .from(sessionLogs)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}
