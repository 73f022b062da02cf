import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme';

interface ChartCardProps {
  title: string;
  /** A figure for the whole window. */
  badge?: string;
  /** Below the chart: the selected bucket's date, and its values. */
  caption: string;
  readout?: ReactNode;
  children: ReactNode;
  testID: string;
}

export function ChartCard({ title, badge, caption, readout, children, testID }: ChartCardProps) {
  const styles = useStyles();
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.line}>
        <Text variant="bodyStrong" heading>
          {title}
        </Text>
        {badge ? <Badge variant="accent" label={badge} /> : null}
      </View>
      {children}
      <View style={styles.line}>
        <Text variant="bodySmall" tone="quiet">
          {caption}
        </Text>
        {readout}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
