import { toLocalDate, type LocalDate, type ZonedTime } from './localDate';

export const DIARY_SOURCES = ['app', 'shortcut'] as const;

export const DIARY_LIMITS = {
  scale: { min: 0, max: 10 },
  systolic: { min: 70, max: 250 },
  diastolic: { min: 40, max: 150 },
  pulse: { min: 30, max: 220 },
  noteLength: 500,
} as const;

export interface DiaryStamp {
  readonly id: string;
  /** Epoch milliseconds. */
  readonly at: number;
  /** The date and offset at `at`. They are never recomputed. */
  readonly localDate: LocalDate;
  readonly utcOffsetMinutes: number;
  readonly source: (typeof DIARY_SOURCES)[number];
}

export interface DiaryValues {
  readonly comfort: number;
  /** In this and the following fields, null means that the user gave no answer. */
  readonly stiffness: number | null;
  readonly headache: boolean | null;
  readonly systolic: number | null;
  readonly diastolic: number | null;
  readonly pulse: number | null;
  readonly note: string;
}

export interface DiaryEntry extends DiaryStamp, DiaryValues {}

export function createDiaryStamp(
  id: string,
  time: ZonedTime,
  source: DiaryStamp['source'],
): DiaryStamp {
  const { epochMs, utcOffsetMinutes } = time;
  return { id, at: epochMs, localDate: toLocalDate(time), utcOffsetMinutes, source };
}

/** An entry that records comfort alone. */
export function createComfortEntry(stamp: DiaryStamp, comfort: number): DiaryEntry {
  return {
    ...stamp,
    comfort,
    stiffness: null,
    headache: null,
    systolic: null,
    diastolic: null,
    pulse: null,
    note: '',
  };
}

/** The US National Heart, Lung, and Blood Institute's thresholds for a hypertensive crisis. */
const HIGH_PRESSURE = { systolic: 180, diastolic: 120 } as const;

type Pressure = Pick<DiaryValues, 'systolic' | 'diastolic'>;

export function isHighPressure({ systolic, diastolic }: Pressure): boolean {
  if (systolic === null || diastolic === null) return false;
  return systolic >= HIGH_PRESSURE.systolic || diastolic >= HIGH_PRESSURE.diastolic;
}

/** The notice says to measure again, which makes no sense for an edit that keeps an old reading. */
export function needsPressureNotice(saved: Pressure, previous: Pressure): boolean {
  const isChanged = saved.systolic !== previous.systolic || saved.diastolic !== previous.diastolic;
  return isChanged && isHighPressure(saved);
}
