import { View, type ViewProps } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useVariantColors } from './useVariantColors';

export interface BadgeProps extends Omit<ViewProps, 'children'> {
  label: string;
  variant?: 'secondary' | 'tint' | 'accent' | 'hero' | 'primary';
  icon?: IconName;
}

export function Badge({ label, variant = 'secondary', icon, style, ...viewProps }: BadgeProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { backgroundColor, tone } = useVariantColors(variant);

  return (
    <View style={[styles.badge, { backgroundColor }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={sizes.iconSmall} tone={tone} />}
      <Text variant="label" tone={tone} align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
  },
}));
