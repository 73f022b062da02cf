import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, getMaxFontScale } from '@/theme';

import { FittedText } from './FittedText';
import { Screen } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

export interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** The quiet line above the title. */
  overline?: string;
  trailing?: ReactNode;
  testID?: string;
}

export function TabScreen({
  title,
  overline,
  trailing,
  testID,
  children,
  ...bodyProps
}: TabScreenProps) {
  const styles = useStyles();
  return (
    <Screen insetBottom={false} testID={testID}>
      <ScreenBody {...bodyProps}>
        <View style={styles.header}>
          {overline ? (
            <Text tone="quiet" maxFontSizeMultiplier={getMaxFontScale('title')}>
              {overline}
            </Text>
          ) : null}
          <View style={styles.titleLine}>
            <FittedText variant="title" heading={1} style={styles.title}>
              {title}
            </FittedText>
            {trailing ? <View style={styles.actions}>{trailing}</View> : null}
          </View>
        </View>
        {children}
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { paddingTop: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
