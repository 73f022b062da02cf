import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createStyles, useIsVeryNarrow } from '@/theme';

import { IconTile } from './IconTile';
import { Text } from './Text';

export interface InfoItemProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'variant'> {
  title: string;
  body: string;
}

/** An icon beside a titled paragraph. */
export function InfoItem({ title, body, ...iconProps }: InfoItemProps) {
  const styles = useStyles();
  const isStacked = useIsVeryNarrow();
  return (
    <View accessible style={[styles.item, !isStacked && styles.row]}>
      <IconTile {...iconProps} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" tone="quiet">
          {body}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  item: { gap: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: spacing.xxs },
}));
