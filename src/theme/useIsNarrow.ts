import { useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScale';

/** The width of the smallest common phone. */
const REGULAR_MIN_WIDTH = 360;
/** A phone 360 points wide at 150% text. */
const NARROW_MIN_WIDTH = 240;

/** Whether the window fits less text on a line than `minWidth` points do at 100%. */
export function useIsNarrow(minWidth = REGULAR_MIN_WIDTH): boolean {
  return useWindowDimensions().width / useFontScale() < minWidth;
}

/** Whether text needs the full line, with no decoration beside it. */
export function useIsVeryNarrow(): boolean {
  return useIsNarrow(NARROW_MIN_WIDTH);
}
