import { router } from 'expo-router';
import { View } from 'react-native';

import { ExercisePoster } from '@/components/ExercisePoster';
import { IconTile } from '@/components/IconTile';
import { LockableRow } from '@/components/LockableRow';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import type { Routine } from '@/domain/routine';
import { useTranslation } from '@/i18n';
import { usePlan } from '@/state/plans';
import { requestRoutineAccess, useRoutineAccess } from '@/state/routineAccess';
import { getPlanSummary } from '@/state/session/labels';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';
import { useTheme } from '@/theme';

async function openBuilder(): Promise<void> {
  if (await requestRoutineAccess()) router.navigate('/routines/new');
}

const selectRoutines = (db: Db) => db.routines.selectAll();

export function MyRoutines() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const routines = useStoredQuery(selectRoutines);
  const isLocked = useRoutineAccess() === 'needsPro';
  return (
    <>
      <SectionTitle title={t('programsTab.myRoutines')} />
      {routines.status === 'error' && (
        <Notice
          variant="error"
          title={t('common.loadFailed')}
          message={t('common.loadFailedHint')}
          action={{ label: t('common.retry'), onPress: routines.retry }}
        />
      )}
      <View>
        {routines.data?.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} isLocked={isLocked} />
        ))}
        <LockableRow
          leading={<IconTile icon="add" size={sizes.thumbnail} />}
          title={t('builder.newTitle')}
          subtitle={t('programsTab.newRoutineHint')}
          isLocked={isLocked}
          onPress={() => void openBuilder()}
        />
      </View>
    </>
  );
}

function RoutineRow({ routine, isLocked }: { routine: Routine; isLocked: boolean }) {
  const plan = usePlan(routine.items);
  const [firstStep] = plan;
  return (
    <LockableRow
      leading={firstStep && <ExercisePoster exerciseId={firstStep.exerciseId} />}
      title={routine.name}
      subtitle={getPlanSummary(plan, useTranslation())}
      isLocked={isLocked}
      onPress={() => router.navigate(`/routines/${routine.id}`)}
    />
  );
}
