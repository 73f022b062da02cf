import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts, UserRecords } from '@/domain/backup';
import type { DiaryEntry } from '@/domain/diary';

import type { Db } from './database';
import { checkpoints, diaryEntries, enrollments, routines, sessionLogs, settings } from './schema';
import { selectSettings, upsertSettings } from './settings';

/** Every table but `entitlements`. */
const USER_TABLES = [checkpoints, diaryEntries, enrollments, routines, sessionLogs, settings];

/** SQLite accepts at most 32,766 parameters in one statement. */
const BATCH_PARAMETER_COUNT = 4000;

/** Oldest first. */
export async function selectAllDiaryEntries(db: Db): Promise<DiaryEntry[]> {
  return db.select().from(diaryEntries).orderBy(diaryEntries.at, diaryEntries.id);
}

/** Each list is ordered oldest first. */
export async function selectUserRecords(db: Db): Promise<UserRecords> {
  return {
    settings: await selectSettings(db),
    enrollments: await db.select().from(enrollments).orderBy(enrollments.startedAt, enrollments.id),
    routines: await db.select().from(routines).orderBy(routines.createdAt, routines.id),
    sessionLogs: await db.select().from(sessionLogs).orderBy(sessionLogs.startedAt, sessionLogs.id),
    diaryEntries: await selectAllDiaryEntries(db),
  };
}

export async function selectRecordCounts(db: Db): Promise<RecordCounts> {
  return {
    sessionCount: await db.$count(sessionLogs, eq(sessionLogs.completed, true)),
    entryCount: await db.$count(diaryEntries),
    routineCount: await db.$count(routines),
  };
}

async function insertInBatches<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const batchSize = Math.floor(BATCH_PARAMETER_COUNT / Object.keys(getTableColumns(table)).length);
  for (let start = 0; start < rows.length; start += batchSize) {
    await db.insert(table).values(rows.slice(start, start + batchSize));
  }
}

/** Also deletes the checkpoint. */
export async function deleteUserRecords(db: Db): Promise<void> {
  for (const table of USER_TABLES) await db.delete(table);
}

export async function replaceUserRecords(db: Db, records: UserRecords): Promise<void> {
  await deleteUserRecords(db);
  await upsertSettings(db, records.settings);
  await insertInBatches(db, enrollments, records.enrollments);
  await insertInBatches(db, routines, records.routines);
  await insertInBatches(db, sessionLogs, records.sessionLogs);
  await insertInBatches(db, diaryEntries, records.diaryEntries);
}
