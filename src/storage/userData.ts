import type { Enrollment } from '@/domain/enrollment';
import type { LocalDate } from '@/domain/localDate';
import type { Rating } from '@/domain/sessionLog';
import type { ActiveRange } from '@/domain/streak';

/** What Today and the widgets need. */
export interface UserData {
  /** Active and completed, newest first. */
  readonly enrollments: readonly Enrollment[];
  /** Oldest first. */
  readonly activeRanges: readonly ActiveRange[];
  /** The number of completed sessions on each recent date that has one. */
  readonly recentSessionCounts: Readonly<Partial<Record<LocalDate, number>>>;
  /** The last two answers, newest first. Unanswered sessions are passed over. */
  readonly recentRatings: readonly Rating[];
}

const ENROLLMENTS_SQL = `
  select json_group_array(
    json_object(
      'id', id,
      'programId', program_id,
      'startedAt', started_at,
      'currentDay', current_day,
      'status', status,
      'intensityPercent', intensity_percent,
      'advancedOn', json(advanced_on)
    ) order by started_at desc
  ) from enrollments where status != 'abandoned'`;

/** Consecutive dates share the difference between their day number and their row number. */
const ACTIVE_RANGES_SQL = `
  with dates as (
    select local_date, julianday(local_date) - row_number() over (order by local_date) as range_id
    from session_logs where completed = 1 group by local_date
  ), ranges as (
    select min(local_date) as first_date, max(local_date) as last_date from dates group by range_id
  )
  select json_group_array(
    json_object(
      'firstDate', first_date,
      'lastDate', last_date,
      'firstStartedAt',
      (select min(started_at) from session_logs where completed = 1 and local_date = first_date),
      'lastUtcOffsetMinutes',
      (select min(utc_offset_minutes) from session_logs where completed = 1 and local_date = last_date)
    ) order by first_date
  ) from ranges`;

const RECENT_SESSION_COUNTS_SQL = `
  select json_group_object(local_date, session_count) from (
    select local_date, count(*) as session_count
    from session_logs where completed = 1 and local_date >= ? group by local_date
  )`;

const RECENT_RATINGS_SQL = `
  select json_group_array(feedback order by started_at desc) from (
    select feedback, started_at
    from session_logs where feedback is not null order by started_at desc limit 2
  )`;

/** Returns a `UserData` as JSON. Its one parameter is the first date that counts as recent. */
export const USER_DATA_SQL = `
  select json_object(
    'enrollments', json((${ENROLLMENTS_SQL})),
    'activeRanges', json((${ACTIVE_RANGES_SQL})),
    'recentSessionCounts', json((${RECENT_SESSION_COUNTS_SQL})),
    'recentRatings', json((${RECENT_RATINGS_SQL}))
  )`;
