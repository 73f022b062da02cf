import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { getWebProps } from '@/components/webProps';
import { getTranslator, loadTranslator, setInterfaceTranslator, useTranslation } from '@/i18n';
import { createStyles, ThemeProvider, THEMES, useTheme } from '@/theme';

interface StoryFrameProps {
  /** True for a story that is a whole screen and scrolls by itself. */
  fullscreen: boolean;
  children: ReactNode;
}

/** Surrounds a story with switches for the colour scheme and the layout direction. */
export function StoryFrame({ fullscreen, children }: StoryFrameProps) {
  const styles = useStyles();
  const { isRtl } = useTranslation();
  const [isDark, setIsDark] = useState(useTheme().scheme === 'dark');
  const scheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    const appTranslator = getTranslator();
    return () => setInterfaceTranslator(appTranslator);
  }, []);

  async function toggleDirection() {
    setInterfaceTranslator(await loadTranslator(isRtl ? 'en' : 'ar'));
  }

  return (
    <ThemeProvider scheme={scheme}>
      <View
        testID="story-frame"
        style={[styles.frame, { backgroundColor: THEMES[scheme].colors.screen }]}
        {...getWebProps({ dir: isRtl ? 'rtl' : 'ltr' })}
      >
        <View style={styles.toolbar}>
          <Chip label="Dark" selected={isDark} onPress={() => setIsDark(!isDark)} />
          <Chip label="Right to left" selected={isRtl} onPress={() => void toggleDirection()} />
        </View>
        {fullscreen ? (
          children
        ) : (
          <ScrollView>
            <View testID="story-content" style={styles.content}>
              {children}
            </View>
          </ScrollView>
        )}
      </View>
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { flex: 1 },
  toolbar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, padding: spacing.lg },
}));
