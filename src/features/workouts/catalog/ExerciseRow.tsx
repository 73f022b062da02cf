import { memo } from 'react';
import { View } from 'react-native';

import { ExercisePoster } from '@/components/ExercisePoster';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { ExerciseId } from '@/content/exercises';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n';
import { createStyles, useIsVeryNarrow, useTheme } from '@/theme';

import { getDefaultSecondsLabel } from './exerciseText';

interface ExerciseRowProps {
  exercise: Exercise<ExerciseId>;
  selected: boolean;
  onToggle: (exerciseId: string) => void;
  onOpenDetails: (exerciseId: string) => void;
}

/** Two touch targets: the poster opens the details, and the rest of the row is a checkbox. */
export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  selected,
  onToggle,
  onOpenDetails,
}: ExerciseRowProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { t, format } = useTranslation();
  const isStacked = useIsVeryNarrow();
  const title = t(exercise.titleKey);

  return (
    <View style={[styles.row, !isStacked && styles.inline, selected && styles.selected]}>
      <Touchable
        aria-label={t('catalog.openDetails', { title })}
        onPress={() => onOpenDetails(exercise.id)}
        style={[styles.poster, isStacked && styles.stackedPoster]}
        pressedStyle={styles.pressedPoster}
      >
        <ExercisePoster exerciseId={exercise.id} />
        <View style={styles.playBadge}>
          <IconTile icon="play-arrow" variant="primary" size={sizes.iconMedium} />
        </View>
      </Touchable>
      <Row
        role="checkbox"
        title={title}
        subtitle={format.labels(
          getDefaultSecondsLabel(exercise, t),
          t(`common.level${exercise.level}`),
        )}
        selected={selected}
        onPress={() => onToggle(exercise.id)}
        style={[styles.checkbox, !isStacked && styles.inlineCheckbox]}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  row: {
    marginHorizontal: -spacing.sm,
    marginVertical: sizes.hairline,
    borderRadius: radii.lg,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  selected: { backgroundColor: colors.tint },
  poster: { marginStart: spacing.sm, marginVertical: spacing.sm, borderRadius: radii.md },
  stackedPoster: { alignSelf: 'flex-start', marginBottom: spacing.none },
  pressedPoster: { opacity: opacity.pressedContent },
  playBadge: { position: 'absolute', bottom: -spacing.xxs, end: -spacing.xxs },
  checkbox: { marginHorizontal: spacing.none },
  inlineCheckbox: { flex: 1 },
}));
