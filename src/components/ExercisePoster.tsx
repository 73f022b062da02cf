import { Image, View, type StyleProp, type ViewStyle } from 'react-native';

import { POSTERS } from '@/content/posters';
import { createStyles, useTheme } from '@/theme';

export interface ExercisePosterProps {
  exerciseId: string;
  /** The side in points, or 'fill' for a square as wide as its parent. */
  size?: number | 'fill';
  style?: StyleProp<ViewStyle>;
}

/** A decorative still of an exercise: the text beside it names the exercise. */
export function ExercisePoster({ exerciseId, size, style }: ExercisePosterProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const width = size === 'fill' ? '100%' : (size ?? sizes.thumbnail);
  const isLarge = width === '100%' || width > sizes.thumbnail;
  const source = POSTERS[exerciseId];

  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.largeTile, { width }, style]}>
      {source !== undefined && <Image source={source} resizeMethod="resize" style={styles.image} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.clip,
  },
  image: { width: '100%', height: '100%' },
  largeTile: { borderRadius: radii.lg },
}));
