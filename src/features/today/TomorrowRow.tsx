import { router } from 'expo-router';

import { ExercisePoster } from '@/components/ExercisePoster';
import { LockableRow } from '@/components/LockableRow';
import { getProgramDay } from '@/content/programs';
import type { Program } from '@/domain/program';
import { useTranslation } from '@/i18n';
import { useAccess } from '@/state/entitlement';

export function TomorrowRow({ program, dayIndex }: { program: Program; dayIndex: number }) {
  const { t, format } = useTranslation();
  const day = getProgramDay(program.id, dayIndex);
  const isLocked = useAccess({ kind: 'program', program, dayIndex }) === 'needsPro';
  return (
    <LockableRow
      variant="card"
      leading={<ExercisePoster exerciseId={day.coverExerciseId} />}
      title={format.labels(t('today.tomorrow'), t('common.dayNumber', { day: dayIndex }))}
      subtitle={t(day.titleKey)}
      isLocked={isLocked}
      onPress={() => router.navigate(`/programs/${program.id}/${dayIndex}`)}
    />
  );
}
