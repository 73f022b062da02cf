import { router } from 'expo-router';

import { ExercisePoster } from '@/components/ExercisePoster';
import { LockableRow } from '@/components/LockableRow';
import type { RowProps } from '@/components/Row';
import { getProgramDay } from '@/content/programs';
import { useTranslation } from '@/i18n';
import { usePlan } from '@/state/plans';
import { getPlanSummary } from '@/state/session/labels';

import { useDayAccess, type ProgramProps } from './programHooks';
import { getLengthAndLevel } from './programLabels';

export function MainProgramRow({ program }: ProgramProps) {
  const subtitle = getLengthAndLevel(program, useTranslation());
  return <ProgramRow program={program} variant="card" subtitle={subtitle} />;
}

export function FocusProgramRow({ program }: ProgramProps) {
  const plan = usePlan(getProgramDay(program.id, 1).items, program.id);
  return <ProgramRow program={program} subtitle={getPlanSummary(plan, useTranslation())} />;
}

function ProgramRow({
  program,
  ...rowProps
}: ProgramProps & Pick<RowProps, 'subtitle' | 'variant'>) {
  const { t } = useTranslation();
  const isLocked = useDayAccess(program, 1) === 'needsPro';
  return (
    <LockableRow
      leading={<ExercisePoster exerciseId={program.coverExerciseId} />}
      title={t(program.titleKey)}
      isLocked={isLocked}
      onPress={() => router.navigate(`/programs/${program.id}`)}
      {...rowProps}
    />
  );
}
