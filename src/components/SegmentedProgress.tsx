import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useSurface, useToneColor } from '@/theme';

const MAX_COUNT_WITH_WIDE_GAPS = 16;

export interface SegmentedProgressProps {
  /** What screen readers speak, such as "Day 5 of 14". */
  label: string;
  count: number;
  /** The number of filled segments. A fraction fills part of the next one. */
  value: number;
  /** Highlights the segment after the filled ones. */
  showCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SegmentedProgress({
  label,
  count,
  value,
  showCurrent = false,
  style,
  testID,
}: SegmentedProgressProps) {
  const styles = useStyles();
  const isOnHero = useSurface() === 'hero';
  const fillColor = useToneColor('primary');
  const doneCount = Math.min(count, Math.floor(value));
  const currentStyle = isOnHero ? styles.heroCurrent : styles.current;

  // The spoken value counts whole segments, so that it does not change every second.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={doneCount}
      testID={testID}
      style={[styles.bar, count > MAX_COUNT_WITH_WIDE_GAPS && styles.denseBar, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isOnHero && styles.heroSegment,
            showCurrent && index === doneCount && currentStyle,
          ]}
        >
          {value > index && (
            <View
              style={{ width: `${Math.min(1, value - index) * 100}%`, backgroundColor: fillColor }}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  denseBar: { gap: sizes.hairline },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: colors.track,
  },
  heroSegment: { height: sizes.track, backgroundColor: colors.heroTrack },
  current: { backgroundColor: colors.textQuiet },
  heroCurrent: { backgroundColor: colors.onHero },
}));
