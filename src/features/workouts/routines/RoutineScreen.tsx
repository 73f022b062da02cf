import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { InnerScreen } from '@/components/InnerScreen';
import { Notice } from '@/components/Notice';
import { PlanList } from '@/components/PlanList';
import { SectionTitle } from '@/components/SectionTitle';
import type { Routine } from '@/domain/routine';
import { useTranslation } from '@/i18n';
import { goBack, openSession } from '@/state/navigation';
import { usePlan } from '@/state/plans';
import { requestRoutineAccess } from '@/state/routineAccess';
import { getPlanSummary } from '@/state/session/labels';

import { DeleteRoutineButton } from './DeleteRoutineButton';
import { RoutineLoader } from './RoutineLoader';
import { useRoutineLock } from './useRoutineLock';

export function RoutineScreen() {
  return <RoutineLoader component={RoutineDetails} />;
}

function RoutineDetails({ routine }: { routine: Routine }) {
  const translator = useTranslation();
  const { t } = translator;
  const plan = usePlan(routine.items);
  const lock = useRoutineLock();
  const [firstItem] = routine.items;

  return (
    <InnerScreen
      title={t('builder.routine')}
      onBack={goBack}
      trailing={<DeleteRoutineButton routineId={routine.id} />}
      footer={
        lock ? (
          <Button icon="lock" label={t(lock.actionKey)} onPress={requestRoutineAccess} />
        ) : (
          <RoutineActions routine={routine} />
        )
      }
    >
      {firstItem && (
        <HeroCard>
          <HeroHeading
            overline={getPlanSummary(plan, translator)}
            title={routine.name}
            titleTestID="routine-name"
            lines={[t('builder.restSummary', { seconds: firstItem.restSeconds })]}
            exerciseId={firstItem.exerciseId}
            icon={lock?.icon}
          />
        </HeroCard>
      )}
      {lock && (
        <Notice icon={lock.icon} title={t('builder.lockedTitle')} message={t(lock.messageKey)} />
      )}
      <SectionTitle title={t('catalog.title')} />
      <PlanList
        plan={plan}
        onSelectExercise={(exerciseId) => router.navigate(`/exercises/${exerciseId}`)}
      />
    </InnerScreen>
  );
}

function RoutineActions({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon="play-arrow"
        label={t('common.start')}
        onPress={() => openSession({ kind: 'routine', routine })}
      />
      <Button
        variant="secondary"
        label={t('common.edit')}
        onPress={() => router.navigate(`/routines/${routine.id}/edit`)}
      />
    </>
  );
}
