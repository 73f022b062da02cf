import type { Weekday } from '@/domain/localDate';

const ISO_MONDAY = 1;

/** expo-localization reports no first weekday in a browser. Firefox lacks `getWeekInfo`. */
export function getFirstWeekday(): Weekday {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    navigator.language,
  );
  return ((locale.getWeekInfo?.().firstDay ?? ISO_MONDAY) % 7) as Weekday;
}
