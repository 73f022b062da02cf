import { countDaysBetween, type LocalDate } from './localDate';

/** The day of the year, where 1 January is 1, modulo `tipCount`. */
export function getTipIndex(date: LocalDate, tipCount: number): number {
  const dayOfYear = countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
  return dayOfYear % tipCount;
}
