import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 30;

export type Tap = GestureResponderEvent['nativeEvent'];

export function isSecondTap(tap: Tap, previousTap: Tap): boolean {
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  return tap.timestamp - previousTap.timestamp < DOUBLE_TAP_MS && distance < DOUBLE_TAP_DISTANCE;
}
