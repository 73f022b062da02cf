import { eq } from 'drizzle-orm';

import type { DiaryEntry, DiaryStamp, DiaryValues } from '@/domain/diary';

import { diaryEntries } from '../schema';
import type { Orm } from './orm';
import { createKeysetClauses, type PageRequest } from './paging';

export function createDiaryRepository(orm: Orm) {
  return {
    /** Does nothing when `entry.id` is already stored. */
    async insert(entry: DiaryEntry): Promise<void> {
      await orm.insert(diaryEntries).values(entry).onConflictDoNothing();
    },

    /** When `stamp.id` is already stored, replaces its values and keeps its stored stamp. */
    async upsert(stamp: DiaryStamp, values: DiaryValues): Promise<void> {
      await orm
        .insert(diaryEntries)
        .values({ ...stamp, ...values })
        .onConflictDoUpdate({ target: diaryEntries.id, set: values });
    },

    async delete(id: string): Promise<void> {
      await orm.delete(diaryEntries).where(eq(diaryEntries.id, id));
    },

    async selectById(id: string): Promise<DiaryEntry | null> {
      const [entry] = await orm.select().from(diaryEntries).where(eq(diaryEntries.id, id));
      return entry ?? null;
    },

    /** Newest first, by stored local date and then by time. */
    async selectPage({ after, limit }: PageRequest<DiaryEntry>): Promise<DiaryEntry[]> {
      const { where, orderBy } = createKeysetClauses(
        diaryEntries,
        ['localDate', 'at', 'id'],
        after,
      );
      return orm
        .select()
        .from(diaryEntries)
        .where(where)
        .orderBy(...orderBy)
        .limit(limit);
    },
  };
}
