import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDirectionProps } from '@/components/directionProps';
import { ScreenModal } from '@/components/ScreenModal';
import { Sheet } from '@/components/Sheet';
import { getWebProps } from '@/components/webProps';
import { getExercise } from '@/content/exercises';
import { useTranslation } from '@/i18n';
import { useReducedMotion } from '@/theme';

import { ExerciseDetails } from '../catalog/ExerciseDetails';
import { ExercisePicker } from '../catalog/ExercisePicker';

interface AddExercisesModalProps {
  visible: boolean;
  /** Receives the ids in the order in which they were selected. */
  onAdd: (exerciseIds: readonly string[]) => void;
  onClose: () => void;
}

export function AddExercisesModal({ visible, ...contentProps }: AddExercisesModalProps) {
  const { t, isRtl } = useTranslation();
  const [previewId, setPreviewId] = useState<string | null>(null);
  const previewExercise = previewId === null ? null : getExercise(previewId);
  return (
    <ScreenModal
      visible={visible}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={t('builder.addExercises')}
      onRequestClose={contentProps.onClose}
      // A browser leaves a modal exposed to screen readers while another covers it.
      {...getWebProps({ 'aria-hidden': previewExercise !== null })}
    >
      <View {...getDirectionProps(isRtl ? 'rtl' : 'ltr', styles.content)}>
        <ModalContent {...contentProps} onOpenDetails={setPreviewId} />
        {previewExercise && (
          <Sheet visible title={t(previewExercise.titleKey)} onClose={() => setPreviewId(null)}>
            <ExerciseDetails exercise={previewExercise} />
          </Sheet>
        )}
      </View>
    </ScreenModal>
  );
}

interface ModalContentProps extends Omit<AddExercisesModalProps, 'visible'> {
  onOpenDetails: (exerciseId: string) => void;
}

/** Mounted only while the modal is open, so that each visit starts with nothing selected. */
function ModalContent({ onAdd, onClose, onOpenDetails }: ModalContentProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);

  const toggleExercise = useCallback((exerciseId: string) => {
    setSelectedIds((ids) =>
      ids.includes(exerciseId) ? ids.filter((id) => id !== exerciseId) : [...ids, exerciseId],
    );
  }, []);

  function addSelection() {
    onAdd(selectedIds);
    // Removes the button, which a double tap could press again while the modal slides out.
    setSelectedIds([]);
    onClose();
  }

  return (
    <ExercisePicker
      title={t('builder.addExercises')}
      backKind="close"
      role="none"
      selectedIds={selectedIds}
      action={{
        label: t('builder.addSelected', { count: selectedIds.length }),
        onPress: addSelection,
      }}
      onBack={onClose}
      onToggle={toggleExercise}
      onClear={() => setSelectedIds([])}
      onOpenDetails={onOpenDetails}
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
