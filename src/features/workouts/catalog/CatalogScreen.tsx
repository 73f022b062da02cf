import { router, useLocalSearchParams } from 'expo-router';

import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

import { ExercisePicker } from './ExercisePicker';
import { clearQuickDraft, toggleQuickExercise, useQuickExerciseIds } from '../quick/quickDraft';

function openDetails(exerciseId: string): void {
  router.navigate(`/exercises/${exerciseId}`);
}

export function CatalogScreen() {
  const { t, format } = useTranslation();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const selectedIds = useQuickExerciseIds();
  const countLabel = t('common.exerciseCount', { count: selectedIds.length });
  return (
    <ExercisePicker
      title={t('catalog.title')}
      autoFocusSearch={focus === 'search'}
      selectedIds={selectedIds}
      action={{
        label: format.labels(t('common.quickWorkout'), countLabel),
        onPress: () => router.navigate('/quick'),
      }}
      onBack={goBack}
      onToggle={toggleQuickExercise}
      onClear={clearQuickDraft}
      onOpenDetails={openDetails}
    />
  );
}
