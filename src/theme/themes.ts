import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { MOTION, OPACITY, RADII, SIZES, SPACING } from './metrics';

const METRICS = { spacing: SPACING, radii: RADII, sizes: SIZES, opacity: OPACITY, motion: MOTION };

export type ColorScheme = 'light' | 'dark';
export type Theme = Readonly<typeof METRICS & { scheme: ColorScheme; colors: Colors }>;

export const THEMES: Readonly<Record<ColorScheme, Theme>> = {
  light: { ...METRICS, scheme: 'light', colors: LIGHT_COLORS },
  dark: { ...METRICS, scheme: 'dark', colors: DARK_COLORS },
};
