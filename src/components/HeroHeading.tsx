import { useWindowDimensions, View } from 'react-native';

import { createStyles, useFontScale, useTheme } from '@/theme';

import { ExercisePoster } from './ExercisePoster';
import { FittedText } from './FittedText';
import { selectHeroLayout } from './heroLayout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  const { titleVariant, posterSize } = selectHeroLayout(title, width, fontScale);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="bodySmall" tone="quiet">
          {overline}
        </Text>
        <FittedText variant={titleVariant} tone="accent" testID={titleTestID}>
          {title}
        </FittedText>
        {lines.map((line) => (
          <FittedText key={line} variant="bodySmall" tone="quiet">
            {line}
          </FittedText>
        ))}
      </View>
      {posterSize > 0 && (
        <View>
          <ExercisePoster exerciseId={exerciseId} size={posterSize} />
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
    bottom: -spacing.xs,
    end: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.hero,
  },
}));
