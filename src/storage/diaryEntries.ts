import type { DiaryEntry } from '@/domain/diary';

import type { Db } from './database';
import { diaryEntries } from './schema';

/** Does nothing when `entry.id` is already stored. */
export async function insertDiaryEntry(db: Db, entry: DiaryEntry): Promise<void> {
  await db.insert(diaryEntries).values(entry).onConflictDoNothing();
}
