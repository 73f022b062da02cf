import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { IconButton } from './IconButton';
import { getColumnStyle, Screen } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

const BACK_ICONS = { back: 'arrow-back', close: 'close' } as const;

export interface InnerScreenProps extends ScreenBodyProps {
  title?: string;
  onBack?: () => void;
  backKind?: keyof typeof BACK_ICONS;
  trailing?: ReactNode;
  /** Stays below the bar while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

export function InnerScreen({
  title,
  onBack,
  backKind = 'back',
  trailing,
  header,
  footer,
  testID,
  ...bodyProps
}: InnerScreenProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Screen testID={testID}>
      <View style={[styles.column, styles.bar]}>
        <View style={styles.barSide}>
          {onBack && (
            <IconButton icon={BACK_ICONS[backKind]} label={t(`kit.${backKind}`)} onPress={onBack} />
          )}
        </View>
        <View style={styles.title}>
          {title ? (
            <Text variant="bodyStrong" align="center" heading={1}>
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.barSide}>{trailing}</View>
      </View>
      {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      <ScreenBody {...bodyProps} />
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </Screen>
  );
}

const useStyles = createStyles((theme) => {
  const { sizes, spacing } = theme;
  return {
    column: getColumnStyle(theme),
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    barSide: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
    },
    title: { flex: 1 },
    header: { gap: spacing.xs, paddingTop: spacing.xs },
    footer: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  };
});
