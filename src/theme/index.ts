export type { ColorName } from './colors';
export { createStyles } from './createStyles';
export { FONT_SOURCES } from './fonts';
export { useFontScale } from './fontScale';
export { ICON_CODE_POINTS, ICON_FONT_FAMILY } from './icons';
export { MaxFontScaleContext, useMaxFontScale } from './maxFontScale';
export { SurfaceContext, useFillColor, useSurface, useToneColor } from './surfaces';
export type { Tone } from './surfaces';
export { ThemeProvider, useReducedMotion, useTheme } from './ThemeProvider';
export { THEMES, type Theme } from './themes';
export {
  estimateWordWidth,
  getLongestWordLength,
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
} from './typography';
export { useIsNarrow, useIsVeryNarrow } from './useIsNarrow';
export { useIsShort } from './useIsShort';
