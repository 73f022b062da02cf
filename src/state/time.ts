import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import { toLocalDate, type LocalDate, type Weekday, type ZonedTime } from '@/domain/localDate';
import { getServices } from '@/services';

interface TimeState {
  /** Accurate to the minute. */
  readonly now: ZonedTime;
  readonly today: LocalDate;
  readonly firstWeekday: Weekday;
}

export const useTimeStore = create<TimeState>(() => ({
  now: { epochMs: 0, utcOffsetMinutes: 0 },
  today: '1970-01-01',
  firstWeekday: 1,
}));

let refreshTimer: ReturnType<typeof setTimeout> | undefined;

export function getZonedTime(epochMs = getServices().clock.now()): ZonedTime {
  return { epochMs, utcOffsetMinutes: getServices().clock.getUtcOffsetMinutes(epochMs) };
}

/** Also schedules itself for the next minute, which catches midnight and time zone changes. */
export function refreshTime(): void {
  const now = getZonedTime();
  const { firstWeekday } = getServices().device.getLocale();
  useTimeStore.setState({ now, today: toLocalDate(now), firstWeekday });
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(
    refreshTime,
    millisecondsInMinute - (now.epochMs % millisecondsInMinute),
  );
}

export function useToday(): LocalDate {
  return useTimeStore((state) => state.today);
}
