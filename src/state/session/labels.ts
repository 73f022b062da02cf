import { getProgram } from '@/content/programs';
import { estimateMinutes, type Plan } from '@/domain/plan';
import type { SessionHeader } from '@/domain/sessionLog';
import type { Translator } from '@/i18n';

/** For example "Gentle Start · Day 5", a routine's name, or "Quick workout". */
export function getSessionTitle(header: SessionHeader, { t, format }: Translator): string {
  const { source, refId, dayIndex, routineName } = header;
  if (routineName !== null) return routineName;
  if (refId === null) return t('common.quickWorkout');
  const programTitle = t(getProgram(refId).titleKey);
  return source === 'program' && dayIndex !== null
    ? format.labels(programTitle, t('common.dayNumber', { day: dayIndex }))
    : programTitle;
}

/** For example "5 min · 6 exercises". */
export function getPlanSummary(plan: Plan, { t, format }: Translator): string {
  return format.labels(
    t('common.minutes', { minutes: estimateMinutes(plan) }),
    t('common.exerciseCount', { count: plan.length }),
  );
}
