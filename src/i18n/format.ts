import {
  addDays,
  toWallClock,
  type LocalDate,
  type Weekday,
  type ZonedTime,
} from '@/domain/localDate';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

/** Intl constructors take milliseconds each, so every formatter is built on first use, once. */
function memoizeByOptions<Options, Result>(create: (options: Options) => Result) {
  const cache = new Map<string, Result>();
  return (options: Options): Result => {
    const cacheKey = JSON.stringify(options);
    const result = cache.get(cacheKey) ?? create(options);
    cache.set(cacheKey, result);
    return result;
  };
}

/** Hermes on iOS ignores `hourCycle` beside `timeStyle`, so a device setting names its fields. */
function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** `uses24HourClock` is the device setting; null selects the default of `localeTag`. */
export function createFormatter(localeTag: string, uses24HourClock: boolean | null) {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
  );
  // Hermes on iOS ignores `calendar`, but reads it from the tag. Only Android's tags have extensions.
  const dateTag = localeTag.includes('-u-') ? localeTag : `${localeTag}-u-ca-gregory`;
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(dateTag, { ...options, timeZone: 'UTC', calendar: 'gregory' }),
  );
  const timeOptions = getTimeOptions(uses24HourClock);

  const formatNumber = (value: number) => getNumberFormat({}).format(value);
  const formatDate = (localDate: LocalDate, style: DateStyle) =>
    getDateFormat(DATE_STYLES[style]).format(new Date(localDate));

  return {
    number: formatNumber,
    date: formatDate,
    /** Exactly one fraction digit. */
    decimal: (value: number) =>
      getNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 }).format(value),
    percent: (wholePercent: number) =>
      getNumberFormat({ style: 'percent' }).format(wholePercent / 100),
    /** Such as 3/7. */
    ratio: (first: number, second: number) => `${formatNumber(first)}/${formatNumber(second)}`,
    /** m:ss */
    duration: (totalSeconds: number) => {
      const seconds = getNumberFormat({ minimumIntegerDigits: 2 }).format(totalSeconds % 60);
      return `${formatNumber(Math.floor(totalSeconds / 60))}:${seconds}`;
    },
    weekday: (weekday: Weekday, style: DateStyle) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    /** The wall-clock time where `time` was recorded. */
    time: (time: ZonedTime) => getDateFormat(timeOptions).format(toWallClock(time)),
    /** `time` is HH:mm. */
    timeOfDay: (time: string) =>
      getDateFormat(timeOptions).format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`)),
    /** Joins independent labels, such as a duration and an exercise count. Not for sentences. */
    labels: (...labels: string[]) => labels.join(' · '),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
