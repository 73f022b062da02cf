import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyles, useTheme } from '@/theme';

import { SERIES_STYLES, type SeriesName } from './seriesStyles';

export function SeriesLegend({ items }: { items: readonly { name: SeriesName; label: string }[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ name, label }) => {
        const { color, shape } = SERIES_STYLES[name];
        return (
          <View key={name} style={styles.item}>
            <View
              style={[
                styles.point,
                shape === 'circular' && styles.circle,
                { backgroundColor: colors[color] },
              ]}
            />
            <Text variant="label">{label}</Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, maxWidth: '100%' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  point: { width: spacing.sm, height: spacing.sm },
  circle: { borderRadius: radii.pill },
}));
