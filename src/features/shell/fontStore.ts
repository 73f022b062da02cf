import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { FONT_SOURCES } from '@/theme';

export const useFontStore = create(() => ({ isLoading: true }));

/** Called before the first render, so that the fonts load while the router mounts. */
export async function loadFonts(): Promise<void> {
  // After a failure, text is still readable in the system font.
  await loadAsync(FONT_SOURCES).catch(() => undefined);
  useFontStore.setState({ isLoading: false });
}
