import { router } from 'expo-router';

import { ExercisePoster } from '@/components/ExercisePoster';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { getExercise } from '@/content/exercises';
import type { StepSummary } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

export function StepRow({ step }: { step: StepSummary }) {
  const { t, format } = useTranslation();
  const { opacity, sizes } = useTheme();
  const { exerciseId, outcome, secondsDone } = step;
  const isDone = outcome === 'done';
  const details = [t(`progress.outcome.${outcome}`)];
  if (secondsDone > 0) details.push(t('common.seconds', { seconds: secondsDone }));
  return (
    <Row
      testID="history-step"
      title={t(getExercise(exerciseId).titleKey)}
      subtitle={format.labels(...details)}
      leading={
        <ExercisePoster exerciseId={exerciseId} style={!isDone && { opacity: opacity.disabled }} />
      }
      trailing={isDone && <IconTile icon="check" size={sizes.chip} />}
      onPress={() => router.navigate(`/exercises/${exerciseId}`)}
    />
  );
}
