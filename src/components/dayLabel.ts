import { addDays, type LocalDate } from '@/domain/localDate';
import type { Translator } from '@/i18n';

/** "Today", "Yesterday", or the date, with its year when that is not the current one. */
export function getDayLabel(date: LocalDate, today: LocalDate, { t, format }: Translator): string {
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('common.yesterday');
  const isCurrentYear = new Date(date).getUTCFullYear() === new Date(today).getUTCFullYear();
  return format.date(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
}
