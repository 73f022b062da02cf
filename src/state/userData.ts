import { create } from 'zustand';

import type { Enrollment } from '@/domain/enrollment';
import { addDays, toLocalDate } from '@/domain/localDate';
import type { Rating } from '@/domain/sessionLog';
import type { ActiveRange } from '@/domain/streak';
import { selectActiveRanges, selectSessionCounts, type SessionCounts } from '@/storage/activity';
import type { Db, DbOperation } from '@/storage/database';
import { selectEnrollments } from '@/storage/enrollments';
import { selectRecentRatings } from '@/storage/sessionLogs';

import { getDatabase } from './database';
import { getZonedTime } from './time';

/** A week, plus the dates that westward travel can bring back. */
const RECENT_DAY_COUNT = 9;

/** What Today and the widgets need. The store holds a new object after every write. */
export interface UserData {
  /** Active and completed, newest first. */
  readonly enrollments: readonly Enrollment[];
  readonly activeRanges: readonly ActiveRange[];
  /** Covers at least the current week. */
  readonly recentSessionCounts: SessionCounts;
  /** The last two answers, newest first. */
  readonly recentRatings: readonly (Rating | null)[];
}

export const useUserData = create<UserData>(() => ({
  enrollments: [],
  activeRanges: [],
  recentSessionCounts: {},
  recentRatings: [],
}));

async function selectUserData(db: Db): Promise<UserData> {
  const firstDate = addDays(toLocalDate(getZonedTime()), -RECENT_DAY_COUNT);
  const [enrollments, activeRanges, recentSessionCounts, recentRatings] = await Promise.all([
    selectEnrollments(db),
    selectActiveRanges(db),
    selectSessionCounts(db, firstDate),
    selectRecentRatings(db),
  ]);
  return { enrollments, activeRanges, recentSessionCounts, recentRatings };
}

export async function loadUserData(): Promise<void> {
  useUserData.setState(await getDatabase().read(selectUserData), true);
}

/**
 * Runs `operation` in one transaction, then updates the store and every mounted stored query.
 * The store is read inside the transaction, so a rejection always means that nothing changed.
 */
export async function writeUserData<Result>(operation: DbOperation<Result>): Promise<Result> {
  const [result, userData] = await getDatabase().write(
    async (db) => [await operation(db), await selectUserData(db)] as const,
  );
  useUserData.setState(userData, true);
  return result;
}
