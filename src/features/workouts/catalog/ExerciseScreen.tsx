import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { InnerScreen } from '@/components/InnerScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { findExercise } from '@/content/exercises';
import { useTranslation, type MessageKey } from '@/i18n';
import { goBack, goToToday } from '@/state/navigation';
import { useSpeechSample } from '@/state/voice/useSpeechSample';

import { ExerciseDetails } from './ExerciseDetails';
import { openTrialSession, toggleQuickExercise, useQuickExerciseIds } from '../quick/quickDraft';

export function ExerciseScreen() {
  const { t } = useTranslation();
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const exercise = findExercise(exerciseId);
  if (!exercise) return <NotFoundScreen onGoToToday={goToToday} />;

  return (
    <InnerScreen
      title={t(exercise.titleKey)}
      onBack={goBack}
      footer={
        <>
          <Button
            label={t('catalog.tryExercise')}
            icon="play-arrow"
            onPress={() => openTrialSession(exercise)}
          />
          <SelectionButton exerciseId={exerciseId} />
        </>
      }
    >
      <ExerciseDetails
        exercise={exercise}
        instructionAction={<ListenButton messageKey={exercise.instructionKey} />}
      />
    </InnerScreen>
  );
}

function ListenButton({ messageKey }: { messageKey: MessageKey }) {
  const { t } = useTranslation();
  const { isSpeaking, speakSample, stopSample } = useSpeechSample();
  return (
    <Button
      compact
      variant="secondary"
      icon={isSpeaking ? 'stop' : 'volume-up'}
      label={t(isSpeaking ? 'catalog.stopListening' : 'catalog.listen')}
      onPress={isSpeaking ? stopSample : () => speakSample((translate) => translate(messageKey))}
    />
  );
}

/** Goes on to the catalog, which shows the changed selection. */
function SelectionButton({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const isSelected = useQuickExerciseIds().includes(exerciseId);
  return (
    <Button
      variant="secondary"
      label={t(isSelected ? 'catalog.removeFromQuickWorkout' : 'catalog.addToQuickWorkout')}
      onPress={() => {
        toggleQuickExercise(exerciseId);
        router.dismissTo('/exercises');
      }}
    />
  );
}
