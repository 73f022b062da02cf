import { and, count, eq, gte, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/localDate';
import type { ActiveRange } from '@/domain/streak';

import type { Db } from './database';
import { sessionLogs } from './schema';

/** The number of completed sessions on each date that has one. */
export type SessionCounts = Readonly<Partial<Record<LocalDate, number>>>;

export async function selectSessionCounts(db: Db, firstDate: LocalDate): Promise<SessionCounts> {
  const rows = await db
    .select({ date: sessionLogs.localDate, sessionCount: count() })
    .from(sessionLogs)
    .where(and(eq(sessionLogs.completed, true), gte(sessionLogs.localDate, firstDate)))
    .groupBy(sessionLogs.localDate);
  return Object.fromEntries(rows.map(({ date, sessionCount }) => [date, sessionCount]));
}

/** Consecutive dates share the difference between their day number and their row number. */
export async function selectActiveRanges(db: Db): Promise<ActiveRange[]> {
  const rows = await db.values<[LocalDate, LocalDate, number, number]>(sql`
    with dates as (
      select local_date, julianday(local_date) - row_number() over (order by local_date) as range_id
      from session_logs where completed = 1 group by local_date
    ), ranges as (
      select min(local_date) as first_date, max(local_date) as last_date from dates group by range_id
    )
    select first_date, last_date,
      (select min(started_at) from session_logs where completed = 1 and local_date = first_date),
      (select min(utc_offset_minutes) from session_logs where completed = 1 and local_date = last_date)
    from ranges order by first_date
  `);
  return rows.map(([firstDate, lastDate, firstStartedAt, lastUtcOffsetMinutes]) => ({
    firstDate,
    lastDate,
    firstStartedAt,
    lastUtcOffsetMinutes,
  }));
}
