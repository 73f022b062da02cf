import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useToneColor } from '@/theme';

import { useTapHandler } from './useTapHandler';
import { getKeyboardProps } from './webProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Added while pressed, for controls with no fill for the opacity to show on. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: pressed and disabled opacity, a focus ring and keyboard activation. */
export function Touchable({
  role = 'button',
  disabled = false,
  onPress,
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const { language } = useTranslation();
  const outlineColor = useToneColor('primary');
  const handleTap = useTapHandler(onPress);
  // react-native-web binds the space bar for buttons only.
  const needsSpaceKey = role !== 'button' && role !== 'link' && !disabled;

  return (
    <Pressable
      role={role}
      accessibilityLanguage={language}
      disabled={disabled}
      onPress={handleTap}
      {...(needsSpaceKey && getKeyboardProps({ ' ': onPress }))}
      {...pressableProps}
      style={({ pressed }) => [
        styles.focusRing,
        { outlineColor },
        style,
        pressed && [styles.pressed, pressedStyle],
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ opacity, sizes }) => ({
  // No outlineWidth: the platform draws the ring, and only for keyboard focus.
  focusRing: { outlineOffset: sizes.border },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
