import { useWindowDimensions, View } from 'react-native';

import { ExercisePoster } from './ExercisePoster';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { createStyles, useFontScale, useTheme } from '@/theme';

/** Widths in points at 100% text. Below them the poster shrinks, then gives way to the text. */
const LARGE_POSTER_MIN_WIDTH = 360;
const POSTER_MIN_WIDTH = 260;

interface HeroHeadingProps {
  overline: string;
  title: string;
  lines: readonly string[];
  exerciseId: string;
  /** Shown on the poster's corner. */
  icon?: IconName;
  titleTestID?: string;
}

export function HeroHeading({
  overline,
  title,
  lines,
  exerciseId,
  icon,
  titleTestID,
}: HeroHeadingProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWide = width / fontScale >= LARGE_POSTER_MIN_WIDTH;
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="bodySmall" tone="quiet">
          {overline}
        </Text>
        <Text variant={isWide ? 'title' : 'headline'} tone="accent" testID={titleTestID}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="bodySmall" tone="quiet">
            {line}
          </Text>
        ))}
      </View>
      {width / fontScale >= POSTER_MIN_WIDTH && (
        <View>
          <ExercisePoster
            exerciseId={exerciseId}
            size={isWide ? sizes.posterLarge : sizes.posterMedium}
          />
          {icon && (
            <View style={styles.corner}>
              <IconTile icon={icon} variant="accent" size={sizes.chip} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  corner: {
    position: 'absolute',
    top: -spacing.sm,
    end: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.hero,
  },
}));
