const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web ignores. */
export const STYLE_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useFontScale(): number {
  return STYLE_FONT_SCALE;
}
