import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useVariantColors, type ColorVariant } from './useVariantColors';

const ICON_TO_TILE_RATIO = 0.54;

export interface IconTileProps {
  icon: IconName;
  variant?: ColorVariant;
  size?: number;
}

/** A decorative icon in a circle. */
export function IconTile({ icon, variant = 'tint', size }: IconTileProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { backgroundColor, tone } = useVariantColors(variant);
  const diameter = size ?? sizes.touchTarget;

  return (
    <View style={[styles.tile, { backgroundColor, width: diameter, height: diameter }]}>
      <Icon name={icon} tone={tone} size={Math.round(diameter * ICON_TO_TILE_RATIO)} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
