import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

const ACTIVATION_DISTANCE = 16;
const REMOVAL_DISTANCE = 120;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/**
 * Calls `onRemove` after a swipe toward the start edge. Gesture Handler's Swipeable takes its
 * direction from I18nManager, which does not follow a language chosen inside the app.
 */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const duration = useTheme().motion.fast;
  const directionSign = useTranslation().isRtl ? 1 : -1;
  const distance = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(directionSign * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(Math.max(0, directionSign * translationX)))
    .onEnd((_, isCompleted) => {
      if (isCompleted && distance.get() >= REMOVAL_DISTANCE) scheduleOnRN(onRemove);
      else distance.set(withTiming(0, { duration }));
    });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / REMOVAL_DISTANCE),
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * distance.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Icon name="delete-outline" tone="onError" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: { overflow: 'hidden' },
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
}));
