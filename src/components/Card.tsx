import { View, type ViewProps } from 'react-native';

import { createStyles, SurfaceContext, useFillColor, useTheme } from '@/theme';

import { getSelectionOutline } from './selectionOutline';
import { Touchable } from './Touchable';

const VARIANT_SURFACES = { plain: 'card', hero: 'hero', tint: 'tint' } as const;

export interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_SURFACES;
  /** Turns the card pale with an outline. With role radio or checkbox it is the checked state. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  selected = false,
  disabled,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const surface = selected ? 'tint' : VARIANT_SURFACES[variant];
  const cardStyle = [
    styles.card,
    { backgroundColor: surface === 'card' ? fillColor : colors[surface] },
    selected && styles.selected,
    style,
  ];
  const content = <SurfaceContext value={surface}>{children}</SurfaceContext>;

  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  const isCheckable = viewProps.role === 'radio' || viewProps.role === 'checkbox';
  return (
    <Touchable
      aria-checked={isCheckable ? selected : undefined}
      disabled={disabled}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  card: { padding: theme.spacing.lg, borderRadius: theme.radii.xl },
  selected: getSelectionOutline(theme),
}));
