import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { ExercisePoster } from '@/components/ExercisePoster';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { getProgramDay } from '@/content/programs';
import type { DayStatus } from '@/domain/dayStatus';
import { estimateMinutes } from '@/domain/plan';
import { useTranslation, type MessageKey } from '@/i18n';
import { usePlan } from '@/state/plans';
import { useTheme } from '@/theme';

import { useDayAccess, useDayStatus, type ProgramDayProps } from './programHooks';

const STATUS_LABEL_KEYS: Partial<Record<DayStatus, MessageKey>> = {
  done: 'programsTab.completed',
  ready: 'common.today',
  tomorrow: 'today.tomorrow',
};

export function DayRow({ program, dayIndex }: ProgramDayProps) {
  const { t, format } = useTranslation();
  const { sizes } = useTheme();
  const day = getProgramDay(program.id, dayIndex);
  const status = useDayStatus(program, dayIndex);
  const isLocked = useDayAccess(program, dayIndex) === 'needsPro';
  const statusKey = STATUS_LABEL_KEYS[status];
  const subtitle = format.labels(
    t('common.dayNumber', { day: dayIndex }),
    t('common.minutes', { minutes: estimateMinutes(usePlan(day.items, program.id)) }),
  );
  // The tick and the lock are decorative icons, so the accessible name includes their meaning.
  const labels = [t(day.titleKey), subtitle];
  if (statusKey) labels.push(t(statusKey));
  if (isLocked) labels.push(t('kit.pro'));

  return (
    <Row
      aria-label={format.labels(...labels)}
      leading={<ExercisePoster exerciseId={day.coverExerciseId} />}
      title={t(day.titleKey)}
      subtitle={subtitle}
      trailing={
        <>
          {status === 'done' && <IconTile icon="check" size={sizes.chip} />}
          {isLocked && <IconTile icon="lock" variant="secondary" size={sizes.chip} />}
          {statusKey && status !== 'done' && !isLocked && (
            <Badge label={t(statusKey)} variant={status === 'ready' ? 'accent' : 'secondary'} />
          )}
        </>
      }
      chevron={!statusKey && !isLocked}
      onPress={() => router.navigate(`/programs/${program.id}/${dayIndex}`)}
    />
  );
}
