import { createStyles } from '@/theme';

import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
}

/** A 32 pill inside a 44 touch target. */
export function Chip({
  label,
  selected = false,
  icon,
  role = 'checkbox',
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <Badge
        label={label}
        icon={icon}
        variant={selected ? 'primary' : 'secondary'}
        style={styles.pill}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: radii.xl,
    // Drawn inside the target, where a horizontal scroll view cannot clip it.
    outlineOffset: -sizes.border,
  },
  pill: { paddingHorizontal: spacing.lg },
}));
