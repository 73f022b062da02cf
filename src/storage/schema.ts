import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DiaryEntry } from '../domain/diary';
import type { Enrollment } from '../domain/enrollment';
import type { PlayerProgress } from '../domain/player/types';
import type { Routine } from '../domain/routine';
import type { Rating, SessionHeader, SessionLog, SessionSource } from '../domain/sessionLog';

export const sessionLogs = sqliteTable(
  'session_logs',
  {
    id: text('id').primaryKey(),
    source: text('source').$type<SessionSource>().notNull(),
    refId: text('ref_id'),
    dayIndex: integer('day_index'),
    enrollmentId: text('enrollment_id'),
    routineName: text('routine_name'),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at').notNull(),
    localDate: text('local_date').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    secondsDone: integer('seconds_done').notNull(),
    secondsPlanned: integer('seconds_planned').notNull(),
    completed: integer('completed', { mode: 'boolean' }).notNull(),
    skippedCount: integer('skipped_count').notNull(),
    feedback: text('feedback').$type<Rating>(),
    steps: text('steps', { mode: 'json' }).$type<SessionLog['steps']>().notNull(),
  },
  (table) => [
    index('session_logs_by_date').on(table.localDate, table.startedAt),
    // Covers the streak and totals queries, which would otherwise read every row's `steps`.
    index('session_logs_counters').on(
      table.completed,
      table.localDate,
      table.startedAt,
      table.utcOffsetMinutes,
      table.secondsDone,
    ),
    index('session_logs_rated')
      .on(table.startedAt)
      .where(sql`feedback is not null`),
  ],
);

export const diaryEntries = sqliteTable(
  'diary_entries',
  {
    id: text('id').primaryKey(),
    at: integer('at').notNull(),
    localDate: text('local_date').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    source: text('source').$type<DiaryEntry['source']>().notNull(),
    comfort: integer('comfort').notNull(),
    stiffness: integer('stiffness'),
    headache: integer('headache', { mode: 'boolean' }),
    systolic: integer('systolic'),
    diastolic: integer('diastolic'),
    pulse: integer('pulse'),
    note: text('note').notNull(),
  },
  (table) => [index('diary_entries_by_date').on(table.localDate, table.at)],
);

export const routines = sqliteTable('routines', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  items: text('items', { mode: 'json' }).$type<Routine['items']>().notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const enrollments = sqliteTable('enrollments', {
  id: text('id').primaryKey(),
  programId: text('program_id').notNull(),
  startedAt: integer('started_at').notNull(),
  currentDay: integer('current_day').notNull(),
  status: text('status').$type<Enrollment['status']>().notNull(),
  intensityPercent: integer('intensity_percent').notNull(),
  advancedOn: text('advanced_on', { mode: 'json' }).$type<Enrollment['advancedOn']>().notNull(),
});

/** One row per setting that the user has changed. `value` is JSON. */
export const settings = sqliteTable('settings', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});

/** At most one row. */
export const entitlements = sqliteTable('entitlements', {
  isPro: integer('is_pro', { mode: 'boolean' }).notNull(),
  productId: text('product_id'),
  expiresAt: integer('expires_at'),
  lastVerifiedAt: integer('last_verified_at').notNull(),
});

/** At most one row. */
export const checkpoints = sqliteTable('checkpoints', {
  header: text('header', { mode: 'json' }).$type<SessionHeader>().notNull(),
  progress: text('progress', { mode: 'json' }).$type<PlayerProgress>().notNull(),
  savedAt: integer('saved_at').notNull(),
});
