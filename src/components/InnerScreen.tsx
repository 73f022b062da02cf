import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { PinnedView } from './PinnedView';
import { getColumnStyle, Screen, type ScreenProps } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

/** The title shares its line with two buttons. */
const MAX_TITLE_SCALE = 1.4;
const BACK_ICONS = { back: 'arrow-back', close: 'close' } as const;

export interface InnerScreenProps extends ScreenBodyProps, Pick<ScreenProps, 'role' | 'testID'> {
  title?: string;
  onBack?: () => void;
  backKind?: keyof typeof BACK_ICONS;
  trailing?: ReactNode;
  /** Stays below the bar while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function InnerScreen({
  title,
  onBack,
  backKind = 'back',
  trailing,
  header,
  footer,
  role,
  testID,
  ...bodyProps
}: InnerScreenProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasBarContent = Boolean(title ?? onBack ?? trailing);

  return (
    <Screen role={role} testID={testID} onAccessibilityEscape={onBack}>
      <PinnedView style={[styles.column, styles.bar, hasBarContent && styles.filledBar]}>
        <View style={styles.barSide}>
          {onBack && (
            <IconButton icon={BACK_ICONS[backKind]} label={t(`kit.${backKind}`)} onPress={onBack} />
          )}
        </View>
        <View style={styles.title}>
          {title ? (
            <FittedText
              variant="bodyStrong"
              align="center"
              heading={1}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {title}
            </FittedText>
          ) : null}
        </View>
        <View style={styles.barSide}>{trailing}</View>
      </PinnedView>
      {header ? <PinnedView style={[styles.column, styles.header]}>{header}</PinnedView> : null}
      <ScreenBody {...bodyProps} />
      {footer ? (
        <View style={styles.footerEdge}>
          <PinnedView style={[styles.column, styles.footer]}>{footer}</PinnedView>
        </View>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles((theme) => {
  const { colors, sizes, spacing } = theme;
  return {
    column: getColumnStyle(theme),
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    filledBar: { minHeight: sizes.touchTarget + 2 * spacing.sm },
    barSide: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
    },
    title: { flex: 1 },
    header: { gap: spacing.xs, paddingTop: spacing.xs },
    footerEdge: { borderTopWidth: sizes.hairline, borderTopColor: colors.card },
    footer: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  };
});
