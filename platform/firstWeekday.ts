import { getCalendars, Weekday as CalendarWeekday } from 'expo-localization';

import type { Weekday } from '@/domain/localDate';

export function getFirstWeekday(): Weekday {
  // expo-localization counts 1 to 7 from Sunday.
  return ((getCalendars()[0].firstWeekday ?? CalendarWeekday.MONDAY) - 1) as Weekday;
}
