import { createStyles, useFillColor } from '@/theme';

import { IconTile, type IconTileProps } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends IconTileProps, Omit<TouchableProps, 'children'> {
  /** The name that screen readers speak. */
  label: string;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const backgroundColor = useFillColor();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      pressedStyle={{ backgroundColor }}
      {...touchableProps}
    >
      <IconTile icon={icon} variant={variant} size={size} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii }) => ({
  button: { borderRadius: radii.pill },
}));
