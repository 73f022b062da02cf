import type { WidgetSnapshot } from '@/domain/widget';
import type { MessageKey, Translator } from '@/i18n';
import type { WidgetContent } from '@/services/widgets';

const TEXT_KEYS: Record<WidgetSnapshot['status'], { title: MessageKey; status: MessageKey }> = {
  noProgram: { title: 'common.chooseProgram', status: 'common.start' },
  ready: { title: 'common.dayOfTotal', status: 'common.start' },
  done: { title: 'common.dayOfTotal', status: 'today.doneForToday' },
  locked: { title: 'common.dayOfTotal', status: 'today.unlockDay' },
  finished: { title: 'today.programComplete', status: 'common.chooseProgram' },
};

export function createWidgetContent(
  snapshot: WidgetSnapshot<MessageKey>,
  { t, format, isRtl }: Translator,
): WidgetContent {
  const { status, dayIndex, dayCount, doneDayCount, streak } = snapshot;
  const dayValues = { day: dayIndex, total: dayCount };
  return {
    status,
    overline: t(snapshot.programTitleKey ?? 'common.appName'),
    title: t(TEXT_KEYS[status].title, dayValues),
    statusText: t(TEXT_KEYS[status].status, dayValues),
    weekText: t('surfaces.weekSessions', { count: snapshot.weekSessionCount }),
    streakText: t('common.streakDays', { count: streak }),
    streakNumberText: format.number(streak),
    doneDayCount,
    dayCount,
    weekDays: snapshot.weekDays.map(({ date, isDone }) => ({
      label: format.date(date, 'weekdayNarrow'),
      isDone,
    })),
    isRtl,
  };
}
