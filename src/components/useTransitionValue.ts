import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion, useTheme } from '@/theme';

/** A value for opacity or transforms that eases to `target`, or jumps there under reduced motion. */
export function useTransitionValue(target: number, initial = target): Animated.Value {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initial));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : motion.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, isMotionReduced, motion.normal]);

  return value;
}
