import { useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScale';

/** In points at 100% text, including a phone's status bar and home indicator. */
const REGULAR_MIN_HEIGHT = 780;

/** Whether a screen must omit decoration to keep its main content in view. */
export function useIsShort(): boolean {
  return useWindowDimensions().height / useFontScale() < REGULAR_MIN_HEIGHT;
}
