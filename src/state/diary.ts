import { createDiaryStamp, type DiaryValues } from '@/domain/diary';
import { deleteDiaryEntry, upsertDiaryEntry } from '@/storage/diaryEntries';

import { getZonedTime } from './time';
import { writeUserData } from './userData';

/** A new `entryId` is stamped with the current time. A stored one keeps its time and source. */
export function saveDiaryEntry(entryId: string, values: DiaryValues): Promise<void> {
  const stamp = createDiaryStamp(entryId, getZonedTime(), 'app');
  return writeUserData((db) => upsertDiaryEntry(db, stamp, values));
}

export function removeDiaryEntry(entryId: string): Promise<void> {
  return writeUserData((db) => deleteDiaryEntry(db, entryId));
}
