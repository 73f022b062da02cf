import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { getDirectionProps } from '@/components/directionProps';
import { ToastHost } from '@/components/ToastHost';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/state/settings';
import { ThemeProvider, THEMES } from '@/theme';

import { applyAppearance, applyLanguage } from './hostWindow';

/** Applies the appearance and the interface language to everything on screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { language, isRtl } = useTranslation();
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const direction = isRtl ? 'rtl' : 'ltr';

  useEffect(() => applyAppearance(appearance), [appearance]);
  useEffect(() => applyLanguage(language), [language]);
  useEffect(() => void setBackgroundColorAsync(THEMES[scheme].colors.screen), [scheme]);

  return (
    <ThemeProvider scheme={scheme}>
      <NavigationThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
        <LocaleProvider direction={direction}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <View {...getDirectionProps(direction, styles.frame)}>
            {children}
            <ToastHost />
          </View>
        </LocaleProvider>
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
