import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { ColorScheme, Theme } from './themes';

/** Returns a `useStyles` hook. `buildStyles` runs once per colour scheme, on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    return getStyles(useTheme());
  };

  function getStyles(theme: Theme): Styles {
    return (cache[theme.scheme] ??= StyleSheet.create<Styles>(buildStyles(theme)));
  }
}
