import { eq } from 'drizzle-orm';

import type { DiaryEntry, DiaryStamp, DiaryValues } from '@/domain/diary';

import type { Db } from './database';
import { createKeysetClauses, type PageRequest } from './paging';
import { diaryEntries } from './schema';

/** Does nothing when `entry.id` is already stored. */
export async function insertDiaryEntry(db: Db, entry: DiaryEntry): Promise<void> {
  await db.insert(diaryEntries).values(entry).onConflictDoNothing();
}

/** When `stamp.id` is already stored, replaces its values and keeps its stored stamp. */
export async function upsertDiaryEntry(
  db: Db,
  stamp: DiaryStamp,
  values: DiaryValues,
): Promise<void> {
  await db
    .insert(diaryEntries)
    .values({ ...stamp, ...values })
    .onConflictDoUpdate({ target: diaryEntries.id, set: values });
}

export async function deleteDiaryEntry(db: Db, id: string): Promise<void> {
  await db.delete(diaryEntries).where(eq(diaryEntries.id, id));
}

export async function selectDiaryEntry(db: Db, id: string): Promise<DiaryEntry | null> {
  const [entry] = await db.select().from(diaryEntries).where(eq(diaryEntries.id, id));
  return entry ?? null;
}

/** Newest first, by stored local date and then by time. */
export async function selectDiaryPage(
  db: Db,
  { after, limit }: PageRequest<DiaryEntry>,
): Promise<DiaryEntry[]> {
  const { where, orderBy } = createKeysetClauses(diaryEntries, ['localDate', 'at', 'id'], after);
  return db
    .select()
    .from(diaryEntries)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}
