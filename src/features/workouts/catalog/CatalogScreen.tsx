import { router, useLocalSearchParams } from 'expo-router';

import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

import { ExercisePicker } from './ExercisePicker';
import { SelectionFooter } from './SelectionFooter';
import { toggleQuickExercise, useQuickDraft, useQuickExerciseIds } from '../quick/quickDraft';

function openDetails(exerciseId: string): void {
  router.navigate(`/exercises/${exerciseId}`);
}

export function CatalogScreen() {
  const { t } = useTranslation();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const selectedIds = useQuickExerciseIds();
  return (
    <ExercisePicker
      title={t('catalog.title')}
      autoFocusSearch={focus === 'search'}
      selectedIds={selectedIds}
      footer={<QuickWorkoutFooter />}
      onBack={goBack}
      onToggle={toggleQuickExercise}
      onOpenDetails={openDetails}
    />
  );
}

function QuickWorkoutFooter() {
  const { t, format } = useTranslation();
  const selectedItems = useQuickDraft((draft) => draft.items);
  const countLabel = t('common.exerciseCount', { count: selectedItems.length });
  return (
    <SelectionFooter
      selection={selectedItems}
      action={{
        label: format.labels(t('common.quickWorkout'), countLabel),
        onPress: () => router.navigate('/quick'),
      }}
      onChange={(items) => useQuickDraft.setState({ items })}
    />
  );
}
