import type { DiaryStamp } from '@/domain/diary';
import type { Translator } from '@/i18n';

/** For example "09:12", or "09:12 · From a shortcut". */
export function getEntryTimeLabel(stamp: DiaryStamp, { t, format }: Translator): string {
  const time = format.time({ epochMs: stamp.at, utcOffsetMinutes: stamp.utcOffsetMinutes });
  return stamp.source === 'shortcut' ? format.labels(time, t('diary.fromShortcut')) : time;
}

/** For example "7 January 2027 · 09:12". */
export function getEntryDateLabel(stamp: DiaryStamp, translator: Translator): string {
  const { format } = translator;
  return format.labels(
    format.date(stamp.localDate, 'dayMonthYear'),
    getEntryTimeLabel(stamp, translator),
  );
}
