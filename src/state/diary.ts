import { createDiaryStamp, type DiaryValues } from '@/domain/diary';

import { getZonedTime } from './time';
import { writeUserData } from './userData';

/** A new `entryId` is stamped with the current time. A stored one keeps its time and source. */
export function saveDiaryEntry(entryId: string, values: DiaryValues): Promise<void> {
  const stamp = createDiaryStamp(entryId, getZonedTime(), 'app');
  return writeUserData((db) => db.diaryEntries.upsert(stamp, values));
}

export function removeDiaryEntry(entryId: string): Promise<void> {
  return writeUserData((db) => db.diaryEntries.delete(entryId));
}
