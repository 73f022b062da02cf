import { secondsInMinute } from 'date-fns/constants';

import type { SessionLog } from '@/domain/sessionLog';
import type { Translator } from '@/i18n';

/** The wall-clock time where the session started. */
export function getStartTimeLabel(log: SessionLog, { format }: Translator): string {
  return format.time({ epochMs: log.startedAt, utcOffsetMinutes: log.utcOffsetMinutes });
}

/** For example "5 min", or "40 s" below one minute. */
export function getTimeDoneLabel(seconds: number, { t }: Translator): string {
  return seconds < secondsInMinute
    ? t('common.seconds', { seconds })
    : t('common.minutes', { minutes: Math.round(seconds / secondsInMinute) });
}
