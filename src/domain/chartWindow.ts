import { addDays, toLocalDate, type LocalDate } from './localDate';

export type ChartUnit = 'day' | 'month';

export const CHART_RANGES = {
  week: { unit: 'day', bucketCount: 7 },
  month: { unit: 'day', bucketCount: 30 },
  year: { unit: 'month', bucketCount: 12 },
} as const satisfies Record<string, { unit: ChartUnit; bucketCount: number }>;

export type ChartRange = keyof typeof CHART_RANGES;

/** A rolling window, divided into buckets of one day or one calendar month. */
export interface ChartWindow {
  readonly range: ChartRange;
  readonly unit: ChartUnit;
  readonly firstDate: LocalDate;
  readonly lastDate: LocalDate;
  /** The first date of each bucket, oldest first. */
  readonly bucketDates: readonly LocalDate[];
}

/** Null where no diary entry has the value. */
export interface ScaleMeans {
  readonly comfort: number | null;
  readonly stiffness: number | null;
}

export interface ChartBucket extends ScaleMeans {
  readonly date: LocalDate;
  /** Completed sessions only. */
  readonly sessionCount: number;
}

export interface ChartData {
  readonly window: ChartWindow;
  readonly buckets: readonly ChartBucket[];
  /** Over every entry in the window. */
  readonly means: ScaleMeans;
}

function getBucketDate(today: LocalDate, unit: ChartUnit, offset: number): LocalDate {
  if (unit === 'day') return addDays(today, offset);
  const date = new Date(today);
  const epochMs = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + offset);
  return toLocalDate({ epochMs, utcOffsetMinutes: 0 });
}

export function createChartWindow(range: ChartRange, today: LocalDate): ChartWindow {
  const { unit, bucketCount } = CHART_RANGES[range];
  const firstOffset = 1 - bucketCount;
  return {
    range,
    unit,
    firstDate: getBucketDate(today, unit, firstOffset),
    lastDate: today,
    bucketDates: Array.from({ length: bucketCount }, (_, index) =>
      getBucketDate(today, unit, firstOffset + index),
    ),
  };
}
