import { ActivityIndicator } from 'react-native';

import { createStyles, useFillColor, useIsVeryNarrow, useTheme, useToneColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useVariantColors } from './useVariantColors';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'accent' | 'secondary' | 'danger' | 'text' | 'dangerText';
  /** Hidden when `useIsVeryNarrow()`, to leave the line to the label. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** A 44 pill with a smaller label, for actions inside cards and rows. */
  compact?: boolean;
}

/** A button that another component lays out. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading' | 'testID'>;

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { backgroundColor, tone } = useVariantColors(variant);
  const contentColor = useToneColor(tone);
  const fillColor = useFillColor();
  const isVeryNarrow = useIsVeryNarrow();

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
      pressedStyle={backgroundColor === colors.transparent && { backgroundColor: fillColor }}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={contentColor} />
      ) : (
        icon && !isVeryNarrow && <Icon name={icon} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'bodyStrong'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.xl },
}));
