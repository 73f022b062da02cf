import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { createStyles, MaxFontScaleContext, SurfaceContext, useTheme } from '@/theme';

import { getDirectionProps } from './directionProps';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { PinnedView } from './PinnedView';
import { ScreenModal } from './ScreenModal';
import { useTapHandler } from './useTapHandler';
import { useTransitionValue } from './useTransitionValue';
import { getWebProps } from './webProps';

/** The title shares its line with the close button. */
const MAX_TITLE_SCALE = 1.35;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stacked actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
}

export function Sheet({ visible, ...panelProps }: SheetProps) {
  // The panel animates itself: iOS cannot present a modal while another is animating out.
  return (
    <ScreenModal
      visible={visible}
      transparent
      animationType="none"
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SurfaceContext value="sheet">
        <MaxFontScaleContext value={Infinity}>
          <SheetPanel {...panelProps} />
        </MaxFontScaleContext>
      </SurfaceContext>
    </ScreenModal>
  );
}

function SheetPanel({ title, onClose, children, footer, testID }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { t, isRtl } = useTranslation();
  const insets = useSafeAreaInsets();
  const handleScrimTap = useTapHandler(onClose);
  const opacity = useTransitionValue(1, 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.xxxl, 0] });
  const safePadding = {
    paddingTop: insets.top + spacing.xl,
    // A larger gap would show the bottom of the screen's footer button below the panel.
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  // A modal is presented outside the root view, so it sets its own direction.
  return (
    <View {...getDirectionProps(isRtl ? 'rtl' : 'ltr', styles.fill)}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleScrimTap}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, styles.frame, safePadding]}>
          <Animated.View
            testID={testID}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { transform: [{ translateY }] }]}
          >
            <PinnedView style={styles.header}>
              <FittedText
                variant="headline"
                heading
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={styles.title}
              >
                {title}
              </FittedText>
              <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
            </PinnedView>
            {children ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                {...getWebProps({ tabIndex: 0 })}
              >
                {children}
              </ScrollView>
            ) : null}
            {footer ? <PinnedView style={styles.footer}>{footer}</PinnedView> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  fill: { flex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  frame: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, alignSelf: 'center' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
