import { useWindowDimensions } from 'react-native';

/** The factor that text styles must include. Phones apply the user's text size themselves. */
export const STYLE_FONT_SCALE: number = 1;

/** The user's text size, where 2 is 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
