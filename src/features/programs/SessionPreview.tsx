import { router } from 'expo-router';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { InnerScreen } from '@/components/InnerScreen';
import { Notice } from '@/components/Notice';
import { PlanList } from '@/components/PlanList';
import { SectionDivider } from '@/components/SectionDivider';
import { SectionTitle } from '@/components/SectionTitle';
import { TimingScaleRow } from '@/components/TimingScaleRow';
import { getProgramDay } from '@/content/programs';
import { INTENSITY_PERCENT } from '@/domain/enrollment';
import type { Plan } from '@/domain/plan';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { usePlan } from '@/state/plans';
import { getPlanSummary } from '@/state/session/labels';
import { updateSettings, useSettings } from '@/state/settings';

import { DayAction } from './DayAction';
import { FreeLimitNotice } from './FreeLimitNotice';
import {
  useDayAccess,
  useDayStatus,
  useEnrollment,
  type ProgramDayProps,
  type ProgramProps,
} from './programHooks';

export function SessionPreview({ program, dayIndex }: ProgramDayProps) {
  const { t } = useTranslation();
  const plan = usePlan(getProgramDay(program.id, dayIndex).items, program.id);
  const timingPercent = useSettings((settings) => settings.timingPercent);
  const status = useDayStatus(program, dayIndex);
  return (
    <InnerScreen
      title={t(program.category ? `categories.${program.category}.shortTitle` : program.titleKey)}
      onBack={goBack}
      footer={<DayAction program={program} dayIndex={dayIndex} />}
    >
      <SessionHero program={program} dayIndex={dayIndex} plan={plan} />
      {status === 'notEnrolled' && <FreeLimitNotice program={program} />}
      <IntensityNotice program={program} />
      <TimingScaleRow
        subtitle={t('programsTab.timingHint')}
        value={timingPercent}
        onChange={(value) => void updateSettings({ timingPercent: value })}
      />
      <SectionDivider />
      <SectionTitle title={t('programsTab.exercises')} />
      <PlanList
        plan={plan}
        onSelectExercise={(exerciseId) => router.navigate(`/exercises/${exerciseId}`)}
      />
    </InnerScreen>
  );
}

function SessionHero({ program, dayIndex, plan }: ProgramDayProps & { plan: Plan }) {
  const translator = useTranslation();
  const { t } = translator;
  const day = getProgramDay(program.id, dayIndex);
  const doneIcon = useDayStatus(program, dayIndex) === 'done' ? 'check' : undefined;
  const isLocked = useDayAccess(program, dayIndex) === 'needsPro';
  const summary = getPlanSummary(plan, translator);
  const texts =
    program.kind === 'focus'
      ? { overline: t(`common.level${program.level}`), lines: [t(program.summaryKey), summary] }
      : {
          overline: t('common.dayOfTotal', { day: dayIndex, total: program.dayCount }),
          lines: [summary],
        };
  return (
    <HeroCard>
      <HeroHeading
        {...texts}
        title={t(day.titleKey)}
        exerciseId={day.coverExerciseId}
        icon={isLocked ? 'lock' : doneIcon}
      />
    </HeroCard>
  );
}

function IntensityNotice({ program }: ProgramProps) {
  const { t, format } = useTranslation();
  const enrollment = useEnrollment(program);
  if (!enrollment || enrollment.intensityPercent === INTENSITY_PERCENT.initial) return null;
  return (
    <Notice
      icon="tune"
      title={t('programsTab.adaptedTitle', {
        percent: format.percent(enrollment.intensityPercent),
      })}
      message={t('programsTab.adaptedBody')}
    />
  );
}
