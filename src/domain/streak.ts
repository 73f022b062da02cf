import { countDaysBetween, toLocalDate, type LocalDate, type ZonedTime } from './localDate';

/** UTC offsets span 26 hours, so travel can leave a stored date up to two days ahead. */
const MAX_TRAVEL_DAYS = 2;

/** A maximal range of consecutive dates that each have a completed session. */
export interface ActiveRange {
  readonly firstDate: LocalDate;
  readonly lastDate: LocalDate;
  /** Start time of the range's first session. */
  readonly firstStartedAt: number;
  /** The UTC offset in force on `lastDate`. */
  readonly lastUtcOffsetMinutes: number;
}

export interface Streaks {
  readonly current: number;
  readonly best: number;
}

/** True until the day after `range` ends in the time zone of its last session. */
function isOpenAt(range: ActiveRange, epochMs: number): boolean {
  const date = toLocalDate({ epochMs, utcOffsetMinutes: range.lastUtcOffsetMinutes });
  return countDaysBetween(range.lastDate, date) <= 1;
}

/**
 * `ranges` is in date order. A date that eastward travel removed from the calendar is not a missed
 * day, so a gap breaks a streak only if it is also a gap in the time zone that the user left.
 */
export function computeStreaks(ranges: readonly ActiveRange[], now: ZonedTime): Streaks {
  const today = toLocalDate(now);
  let dayCount = 0;
  let current = 0;
  let best = 0;
  let previous: ActiveRange | undefined;
  for (const range of ranges) {
    if (!previous || !isOpenAt(previous, range.firstStartedAt)) dayCount = 0;
    dayCount += countDaysBetween(range.firstDate, range.lastDate) + 1;
    best = Math.max(best, dayCount);
    const hasBegun = countDaysBetween(today, range.firstDate) <= MAX_TRAVEL_DAYS;
    const isUnbroken = countDaysBetween(range.lastDate, today) <= 1 || isOpenAt(range, now.epochMs);
    if (hasBegun && isUnbroken) current = dayCount;
    previous = range;
  }
  return { current, best };
}
