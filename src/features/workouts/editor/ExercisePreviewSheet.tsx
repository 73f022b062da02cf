import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getExercise } from '@/content/exercises';
import { useTranslation } from '@/i18n';

import { ExerciseDetails } from '../catalog/ExerciseDetails';

interface ExercisePreviewSheetProps {
  exerciseId: string;
  selected: boolean;
  onToggle: (exerciseId: string) => void;
  onClose: () => void;
}

export function ExercisePreviewSheet({
  exerciseId,
  selected,
  onToggle,
  onClose,
}: ExercisePreviewSheetProps) {
  const { t } = useTranslation();
  const exercise = getExercise(exerciseId);

  function toggleSelection() {
    onToggle(exerciseId);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(exercise.titleKey)}
      footer={
        <Button
          variant={selected ? 'secondary' : 'primary'}
          label={t(selected ? 'builder.deselect' : 'builder.select')}
          onPress={toggleSelection}
        />
      }
      onClose={onClose}
    >
      <ExerciseDetails exercise={exercise} />
    </Sheet>
  );
}
