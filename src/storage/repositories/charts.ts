import { and, between, count, eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { ChartData, ChartUnit, ChartWindow, ScaleMeans } from '@/domain/chartWindow';
import type { LocalDate } from '@/domain/localDate';

import { diaryEntries, sessionLogs } from '../schema';
import type { Orm } from './orm';

const NO_MEANS: ScaleMeans = { comfort: null, stiffness: null };

const MEAN_COLUMNS = {
  comfort: sql<number | null>`avg(${diaryEntries.comfort})`,
  stiffness: sql<number | null>`avg(${diaryEntries.stiffness})`,
};

function toBucketDate(column: SQLiteColumn, unit: ChartUnit) {
  return unit === 'day'
    ? sql<LocalDate>`${column}`
    : sql<LocalDate>`date(${column}, 'start of month')`;
}

function isInWindow(column: SQLiteColumn, { firstDate, lastDate }: ChartWindow) {
  return between(column, firstDate, lastDate);
}

function selectBucketCounts(orm: Orm, window: ChartWindow) {
  const date = toBucketDate(sessionLogs.localDate, window.unit);
  return orm
    .select({ date, sessionCount: count() })
    .from(sessionLogs)
    .where(and(eq(sessionLogs.completed, true), isInWindow(sessionLogs.localDate, window)))
    .groupBy(date);
}

function selectBucketMeans(orm: Orm, window: ChartWindow) {
  const date = toBucketDate(diaryEntries.localDate, window.unit);
  return orm
    .select({ date, ...MEAN_COLUMNS })
    .from(diaryEntries)
    .where(isInWindow(diaryEntries.localDate, window))
    .groupBy(date);
}

/** Each query reads an index range, so rows outside `window` cost nothing. */
async function selectChartData(orm: Orm, window: ChartWindow): Promise<ChartData> {
  const [bucketCounts, bucketMeans, [means = NO_MEANS]] = await Promise.all([
    selectBucketCounts(orm, window),
    selectBucketMeans(orm, window),
    orm.select(MEAN_COLUMNS).from(diaryEntries).where(isInWindow(diaryEntries.localDate, window)),
  ]);
  const buckets = window.bucketDates.map((date) => ({
    date,
    sessionCount: bucketCounts.find((row) => row.date === date)?.sessionCount ?? 0,
    ...(bucketMeans.find((row) => row.date === date) ?? NO_MEANS),
  }));
  return { window, buckets, means };
}

export function createChartRepository(orm: Orm) {
  return { selectData: (window: ChartWindow) => selectChartData(orm, window) };
}
