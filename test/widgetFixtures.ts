import { listWeekDates } from '@/domain/localDate';
import { getTranslator } from '@/i18n';
import { createWidgetContent } from '@/state/surfaces/widgetContent';

export const WIDGET_STATUSES = ['noProgram', 'ready', 'done', 'locked', 'finished'];

export function createSampleWidgetContent(status) {
  const hasProgram = status !== 'noProgram';
  const snapshot = {
    status,
    programTitleKey: null,
    dayIndex: hasProgram ? 5 : 0,
    dayCount: hasProgram ? 14 : 0,
    doneDayCount: hasProgram ? 4 : 0,
    weekDays: listWeekDates('2027-01-07', 1).map((date, index) => ({ date, isDone: index < 3 })),
    weekSessionCount: 3,
    streak: 4,
  };
  return createWidgetContent(snapshot, getTranslator());
}
