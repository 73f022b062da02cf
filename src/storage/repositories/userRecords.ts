import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts, UserRecords } from '@/domain/backup';
import type { DiaryEntry } from '@/domain/diary';

import { checkpoints, diaryEntries, enrollments, routines, sessionLogs, settings } from '../schema';
import type { Orm } from './orm';
import type { SettingsRepository } from './settings';

/** Every table but `entitlements`. */
const USER_TABLES = [checkpoints, diaryEntries, enrollments, routines, sessionLogs, settings];

/** SQLite accepts at most 32,766 parameters in one statement. */
const BATCH_PARAMETER_COUNT = 4000;

async function insertInBatches<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const batchSize = Math.floor(BATCH_PARAMETER_COUNT / Object.keys(getTableColumns(table)).length);
  for (let start = 0; start < rows.length; start += batchSize) {
    await orm.insert(table).values(rows.slice(start, start + batchSize));
  }
}

/** All of the user's data at once, for exports, restores and deletion. */
export function createUserRecordsRepository(orm: Orm, settingsRepository: SettingsRepository) {
  /** Oldest first. */
  async function selectDiaryEntries(): Promise<DiaryEntry[]> {
    return orm.select().from(diaryEntries).orderBy(diaryEntries.at, diaryEntries.id);
  }

  /** Each list is ordered oldest first. */
  async function selectAll(): Promise<UserRecords> {
    return {
      settings: await settingsRepository.select(),
      enrollments: await orm
        .select()
        .from(enrollments)
        .orderBy(enrollments.startedAt, enrollments.id),
      routines: await orm.select().from(routines).orderBy(routines.createdAt, routines.id),
      sessionLogs: await orm
        .select()
        .from(sessionLogs)
        .orderBy(sessionLogs.startedAt, sessionLogs.id),
      diaryEntries: await selectDiaryEntries(),
    };
  }

  async function selectCounts(): Promise<RecordCounts> {
    return {
      sessionCount: await orm.$count(sessionLogs, eq(sessionLogs.completed, true)),
      entryCount: await orm.$count(diaryEntries),
      routineCount: await orm.$count(routines),
    };
  }

  /** Also deletes the checkpoint. */
  async function deleteAll(): Promise<void> {
    for (const table of USER_TABLES) await orm.delete(table);
  }

  async function replaceAll(records: UserRecords): Promise<void> {
    await deleteAll();
    await settingsRepository.upsert(records.settings);
    await insertInBatches(orm, enrollments, records.enrollments);
    await insertInBatches(orm, routines, records.routines);
    await insertInBatches(orm, sessionLogs, records.sessionLogs);
    await insertInBatches(orm, diaryEntries, records.diaryEntries);
  }

  return { selectDiaryEntries, selectAll, selectCounts, deleteAll, replaceAll };
}
