import { KeyboardAvoidingView, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, type Theme } from '@/theme';

import { useScreenFocus } from './useScreenFocus';

export interface ScreenProps extends Pick<
  ViewProps,
  'children' | 'testID' | 'onAccessibilityEscape'
> {
  /** False where a tab bar below the screen already clears the home indicator. */
  insetBottom?: boolean;
  /** 'none' inside a modal, where the screen behind is still the main landmark. */
  role?: 'main' | 'none';
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ insetBottom = true, role = 'main', children, ...viewProps }: ScreenProps) {
  const styles = useStyles();
  const focusProps = useScreenFocus();
  const insets = useSafeAreaInsets();
  const paddingBottom = insetBottom ? insets.bottom : 0;
  const paddingHorizontal = Math.max(insets.left, insets.right);

  // Edge-to-edge Android does not resize the window, so it needs the padding behaviour as iOS does.
  // The keyboard covers the bottom inset, hence the negative offset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View
        role={role}
        // A flattened view would not receive the escape gesture from its children.
        collapsable={false}
        {...focusProps}
        {...viewProps}
        style={[styles.screen, { paddingTop: insets.top, paddingBottom, paddingHorizontal }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The centred column, with its gutters, that a screen's content sits in. */
export function getColumnStyle({ sizes, spacing }: Theme): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: spacing.lg,
  };
}

const useStyles = createStyles(({ colors }) => ({
  // A browser would draw its focus ring around the whole screen.
  screen: { flex: 1, backgroundColor: colors.screen, outlineStyle: 'solid', outlineWidth: 0 },
}));
