import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useFillColor } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Only as wide as its labels, for use inside a row. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  compact = false,
  style,
  testID,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const backgroundColor = useFillColor();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={[styles.group, { backgroundColor }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !compact && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" tone={isSelected ? 'onAccent' : 'default'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // Segments that do not fit move to a new line, so that no label breaks inside a word.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: spacing.xxs,
    borderRadius: radii.xl,
  },
  growing: { flexGrow: 1 },
  target: {
    minWidth: sizes.posterMedium,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radii.xl,
    outlineOffset: 0,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
}));
