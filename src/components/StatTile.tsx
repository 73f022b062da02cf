import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useFillColor, useIsNarrow, useSurface } from '@/theme';

import { Text } from './Text';

export interface StatTileProps {
  value: string;
  label: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A number above its label: a grey tile, or bare with a lime number on the hero card. */
export function StatTile({ value, label, style, testID }: StatTileProps) {
  const styles = useStyles();
  const isOnHero = useSurface() === 'hero';
  const backgroundColor = useFillColor();
  const tileStyle = [styles.tile, useIsNarrow() && styles.narrowTile, { backgroundColor }];

  return (
    <View accessible testID={testID} style={[styles.stat, !isOnHero && tileStyle, style]}>
      <Text
        variant={isOnHero ? 'title' : 'headline'}
        tone={isOnHero ? 'accent' : 'default'}
        tabular
        ltr
      >
        {value}
      </Text>
      <Text variant="bodySmall" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  stat: { flexGrow: 1, maxWidth: '100%' },
  tile: {
    minWidth: '30%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
  },
  narrowTile: { paddingHorizontal: spacing.md },
}));
