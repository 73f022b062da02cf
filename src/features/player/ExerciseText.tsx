import { ScrollView } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getWebProps } from '@/components/webProps';
import { getExercise } from '@/content/exercises';
import { getDisplayedStep, isAnnouncing } from '@/domain/player/selectors';
import { useTranslation } from '@/i18n';
import { getAnnouncementText } from '@/state/session/script';
import { createStyles } from '@/theme';

import { useIsVoiceAudible } from './useIsVoiceAudible';
import { usePlayer } from './usePlayer';

export function ExerciseText() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isVoiceAudible = useIsVoiceAudible();
  const { exercise, isInterrupted, announcement } = usePlayer((player) => ({
    exercise: getExercise(getDisplayedStep(player).exerciseId),
    isInterrupted: player.pauseReason === 'interruption',
    announcement: isAnnouncing(player) ? getAnnouncementText(player, t) : undefined,
  }));
  // A screen reader speaks the exercise only when the coach does not, so the two never overlap.
  useAnnouncement(isVoiceAudible ? undefined : announcement);
  const isSpoken = isVoiceAudible && !isInterrupted;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroller}
      contentContainerStyle={styles.texts}
      {...getWebProps({ tabIndex: 0, 'aria-live': isVoiceAudible ? 'off' : 'polite' })}
    >
      <FittedText variant="headline" align="center" heading={1} testID="player-name">
        {t(exercise.titleKey)}
      </FittedText>
      <FittedText variant="bodySmall" align="center" tone={isSpoken ? 'quiet' : 'default'}>
        {t(isInterrupted ? 'player.interrupted' : exercise.instructionKey)}
      </FittedText>
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  scroller: { flexGrow: 0 },
  // Room for three lines, so that the clip keeps its size from one exercise to the next.
  texts: { gap: spacing.xs, minHeight: sizes.control * 2 },
}));
