import { useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { getDirectionProps } from '@/components/directionProps';
import { ScreenFocusContext, ScreenModal } from '@/components/ScreenModal';
import { getWebProps } from '@/components/webProps';
import { useTranslation } from '@/i18n';
import { useReducedMotion } from '@/theme';

import { ExercisePreviewSheet } from './ExercisePreviewSheet';
import { ExercisePicker } from '../catalog/ExercisePicker';
import { SelectionFooter } from '../catalog/SelectionFooter';

interface AddExercisesModalProps {
  visible: boolean;
  /** Receives the ids in the order in which they were selected. */
  onAdd: (exerciseIds: readonly string[]) => void;
  onClose: () => void;
}

export function AddExercisesModal({ visible, onAdd, onClose }: AddExercisesModalProps) {
  const { t, isRtl } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [previewId, setPreviewId] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isScreenFocused = useContext(ScreenFocusContext);
  const hasOpenSheet = previewId !== null || isConfirming;

  // When the screen is uncovered, iOS could not present the modal and a sheet at once.
  if (hasOpenSheet && !isScreenFocused) {
    setPreviewId(null);
    setIsConfirming(false);
  }

  const toggleExercise = useCallback((exerciseId: string) => {
    setSelectedIds((ids) =>
      ids.includes(exerciseId) ? ids.filter((id) => id !== exerciseId) : [...ids, exerciseId],
    );
  }, []);

  function addSelection() {
    onAdd(selectedIds);
    setSelectedIds([]);
    onClose();
  }

  function requestClose() {
    if (selectedIds.length > 0) setIsConfirming(true);
    else onClose();
  }

  function discardSelection() {
    setIsConfirming(false);
    setSelectedIds([]);
    onClose();
  }

  return (
    <ScreenModal
      visible={visible}
      hasOpenSheet={hasOpenSheet}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={t('builder.addExercises')}
      onRequestClose={requestClose}
      // A browser leaves a modal exposed to screen readers while another covers it.
      {...getWebProps({ 'aria-hidden': hasOpenSheet })}
    >
      <View {...getDirectionProps(isRtl ? 'rtl' : 'ltr', styles.content)}>
        <ExercisePicker
          title={t('builder.addExercises')}
          backKind="close"
          role="none"
          selectedIds={selectedIds}
          footer={
            <SelectionFooter
              selection={selectedIds}
              action={{
                label: t('builder.addSelected', { count: selectedIds.length }),
                onPress: addSelection,
              }}
              onChange={setSelectedIds}
            />
          }
          onBack={requestClose}
          onToggle={toggleExercise}
          onOpenDetails={setPreviewId}
        />
        {previewId !== null && (
          <ExercisePreviewSheet
            exerciseId={previewId}
            selected={selectedIds.includes(previewId)}
            onToggle={toggleExercise}
            onClose={() => setPreviewId(null)}
          />
        )}
        <ConfirmSheet
          visible={isConfirming}
          destructive
          title={t('builder.discardSelectionTitle')}
          message={t('builder.discardSelectionBody')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('builder.keepSelecting')}
          onConfirm={discardSelection}
          onCancel={() => setIsConfirming(false)}
        />
      </View>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
