import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/**
 * A calendar date as YYYY-MM-DD, with no time zone. Arithmetic on it runs in UTC, so that it
 * gives the same result in every device time zone.
 */
export type LocalDate = string;

/** Later times have no YYYY-MM-DD date. */
export const MAX_EPOCH_MS = Date.UTC(9999, 0);

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

/** An instant with the UTC offset in force where it was observed. East of UTC is positive. */
export interface ZonedTime {
  readonly epochMs: number;
  readonly utcOffsetMinutes: number;
}

/** Returns a Date whose UTC fields equal the wall-clock fields of `time`. */
export function toWallClock(time: ZonedTime): Date {
  return new Date(time.epochMs + time.utcOffsetMinutes * millisecondsInMinute);
}

export function toLocalDate(time: ZonedTime): LocalDate {
  return toWallClock(time).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const epochMs = Date.parse(date) + dayCount * millisecondsInDay;
  return toLocalDate({ epochMs, utcOffsetMinutes: 0 });
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function orderWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

/** The seven dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const dayOffset = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
  return WEEKDAYS.map((index) => addDays(date, index - dayOffset));
}

/** The first instant of `date` in the time zone that `getUtcOffsetMinutes` describes. */
export function getStartOfDate(
  date: LocalDate,
  getUtcOffsetMinutes: (epochMs: number) => number,
): number {
  const utcMidnight = Date.parse(date);
  // A daylight-saving change near midnight leaves two candidate offsets.
  const candidates = [-millisecondsInDay, millisecondsInDay]
    .map((shift) => utcMidnight - getUtcOffsetMinutes(utcMidnight + shift) * millisecondsInMinute)
    .filter(
      (epochMs) => toLocalDate({ epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) }) >= date,
    );
  return Math.min(...candidates);
}
