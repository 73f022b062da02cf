import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createStyles, useIsVeryNarrow } from '@/theme';

import { FittedText } from './FittedText';
import { IconTile } from './IconTile';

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
        <FittedText variant="bodyStrong">{title}</FittedText>
        <FittedText variant="bodySmall" tone="quiet">
          {body}
        </FittedText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  item: { gap: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
}));
