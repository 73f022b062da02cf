import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isSecondTap, type Tap } from './secondTap';

let previousPress: { controlId: string; tap: Tap } | undefined;

function acceptTap(controlId: string, tap: Tap): boolean {
  if (previousPress && previousPress.controlId !== controlId && isSecondTap(tap, previousPress.tap))
    return false;
  previousPress = { controlId, tap };
  return true;
}

/**
 * Ignores the second tap of a double tap that began on another control. Otherwise it would press
 * whatever the first tap put under the finger, such as a sheet's Delete button.
 */
export function useTapHandler(onPress: (() => void) | undefined) {
  const controlId = useId();
  return (event?: GestureResponderEvent): void => {
    // For the Enter key, react-native-web passes a DOM event, which has no `nativeEvent`.
    const tap = event?.nativeEvent;
    if (!tap || acceptTap(controlId, tap)) onPress?.();
  };
}
