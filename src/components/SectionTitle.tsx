import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { Text } from './Text';

export interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, trailing, style }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.line, style]}>
      <Text variant="bodyStrong" heading>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
}));
