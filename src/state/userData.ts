import { create } from 'zustand';

import { addDays, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { DbOperation } from '@/storage/database';
import type { UserData } from '@/storage/userData';

import { getDatabase } from './database';
import { getZonedTime } from './time';

/** A week, plus the dates that westward travel can bring back. */
const RECENT_DAY_COUNT = 9;

/** Holds a new object after every write. */
export const useUserData = create<UserData>(() => ({
  enrollments: [],
  activeRanges: [],
  recentSessionCounts: {},
  recentRatings: [],
}));

export function getFirstRecentDate(): LocalDate {
  return addDays(toLocalDate(getZonedTime()), -RECENT_DAY_COUNT);
}

/**
 * Runs `operation` in one transaction, then updates the store and every mounted stored query.
 * The store is read inside the transaction, so a rejection always means that nothing changed.
 */
export async function writeUserData<Result>(operation: DbOperation<Result>): Promise<Result> {
  const [result, userData] = await getDatabase().write(
    async (db) => [await operation(db), await db.selectUserData(getFirstRecentDate())] as const,
  );
  useUserData.setState(userData, true);
  return result;
}
