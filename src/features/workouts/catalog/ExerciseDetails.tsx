import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ExerciseClip } from '@/components/ExerciseClip';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import type { ExerciseId } from '@/content/exercises';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/state/settings';
import { createStyles, useReducedMotion } from '@/theme';

import { getDefaultSecondsLabel } from './exerciseText';

const POSITION_ICONS = { seated: 'chair-alt', standing: 'accessibility-new' } as const;
const CLIP_TO_WINDOW_HEIGHT_RATIO = 0.38;

interface ExerciseDetailsProps {
  exercise: Exercise<ExerciseId>;
  /** A control beside the instruction's title. */
  instructionAction?: ReactNode;
}

export function ExerciseDetails({ exercise, instructionAction }: ExerciseDetailsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { position, level } = exercise;
  return (
    <>
      <Demonstration exercise={exercise} />
      <View style={styles.instruction}>
        <SectionTitle title={t('catalog.instructionTitle')} trailing={instructionAction} />
        <Text>{t(exercise.instructionKey)}</Text>
      </View>
      <View style={styles.badges}>
        <Badge icon="timer" label={getDefaultSecondsLabel(exercise, t)} />
        <Badge icon="signal-cellular-alt" label={t(`common.level${level}`)} />
        <Badge icon={POSITION_ICONS[position]} label={t(`catalog.position.${position}`)} />
      </View>
      <Notice icon="lightbulb" title={t('catalog.whyTitle')} message={t(exercise.whyNoteKey)} />
    </>
  );
}

/** With video off or motion reduced, shows the poster until the user asks for the clip. */
function Demonstration({ exercise }: Pick<ExerciseDetailsProps, 'exercise'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const videoOn = useSettings((settings) => settings.videoOn);
  const [playOverride, setPlayOverride] = useState<boolean | null>(null);
  const isPlaying = playOverride ?? (videoOn && !isMotionReduced);
  const height = useWindowDimensions().height * CLIP_TO_WINDOW_HEIGHT_RATIO;

  return (
    <ExerciseClip
      exerciseId={exercise.id}
      label={t('player.demonstration', { title: t(exercise.titleKey) })}
      playing={isPlaying && isFocused}
      videoOn={isPlaying || playOverride !== null}
      style={{ height }}
    >
      <IconButton
        icon={isPlaying ? 'pause' : 'play-arrow'}
        label={t(isPlaying ? 'catalog.pauseVideo' : 'catalog.playVideo')}
        variant="hero"
        onPress={() => setPlayOverride(!isPlaying)}
        style={styles.playButton}
      />
    </ExerciseClip>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  instruction: { gap: spacing.xs },
  playButton: { position: 'absolute', bottom: spacing.md, end: spacing.md },
}));
