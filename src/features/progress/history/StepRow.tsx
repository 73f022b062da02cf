import { router } from 'expo-router';

import { ExercisePoster } from '@/components/ExercisePoster';
import { Icon, type IconProps } from '@/components/Icon';
import { Row } from '@/components/Row';
import { getExercise } from '@/content/exercises';
import type { StepSummary } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';

const OUTCOME_ICONS: Readonly<Record<StepSummary['outcome'], IconProps>> = {
  done: { name: 'check-circle', tone: 'primary' },
  skipped: { name: 'skip-next', tone: 'quiet' },
  dropped: { name: 'healing', tone: 'warning' },
  unfinished: { name: 'remove-circle-outline', tone: 'quiet' },
};

export function StepRow({ step }: { step: StepSummary }) {
  const { t, format } = useTranslation();
  const { exerciseId, outcome, secondsDone } = step;
  const details = [t(`progress.outcome.${outcome}`)];
  if (secondsDone > 0) details.push(t('common.seconds', { seconds: secondsDone }));
  return (
    <Row
      testID="history-step"
      title={t(getExercise(exerciseId).titleKey)}
      subtitle={format.labels(...details)}
      leading={<ExercisePoster exerciseId={exerciseId} />}
      trailing={<Icon {...OUTCOME_ICONS[outcome]} />}
      onPress={() => router.navigate(`/exercises/${exerciseId}`)}
    />
  );
}
