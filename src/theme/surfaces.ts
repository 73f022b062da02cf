import { createContext, useContext } from 'react';

import type { ColorName } from './colors';
import { useTheme } from './ThemeProvider';

type SurfaceRole = 'background' | 'fill' | 'default' | 'quiet' | 'primary';

const NEUTRAL_TEXT = { default: 'text', quiet: 'textQuiet', primary: 'primary' } as const;

/** For each surface: its background, the fill of a control on it, and its three text colours. */
export const SURFACES = {
  screen: { ...NEUTRAL_TEXT, background: 'screen', fill: 'card' },
  sheet: { ...NEUTRAL_TEXT, background: 'sheet', fill: 'sheetCard' },
  card: { ...NEUTRAL_TEXT, background: 'card', fill: 'raised' },
  tint: { ...NEUTRAL_TEXT, background: 'tint', fill: 'screen', default: 'onTint' },
  warning: { ...NEUTRAL_TEXT, background: 'warningTint', fill: 'screen' },
  error: { ...NEUTRAL_TEXT, background: 'errorTint', fill: 'screen' },
  hero: {
    background: 'hero',
    fill: 'heroTrack',
    default: 'onHero',
    quiet: 'onHeroQuiet',
    primary: 'accent',
  },
} as const satisfies Record<string, Record<SurfaceRole, ColorName>>;

export type Surface = keyof typeof SURFACES;

/** `default`, `quiet` and `primary` adapt to the enclosing surface; the rest name one colour. */
export type Tone =
  | 'default'
  | 'quiet'
  | 'primary'
  | Extract<ColorName, `on${string}` | 'accent' | 'error' | 'warning'>;

export const SurfaceContext = createContext<Surface>('screen');

export function useSurface(): Surface {
  return useContext(SurfaceContext);
}

export function useToneColor(tone: Tone): string {
  const { colors } = useTheme();
  const surface = SURFACES[useSurface()];
  const isAdaptive = tone === 'default' || tone === 'quiet' || tone === 'primary';
  return colors[isAdaptive ? surface[tone] : tone];
}

/** The neutral fill that stands out from the enclosing surface: grey on a screen, white on a card. */
export function useFillColor(): string {
  return useTheme().colors[SURFACES[useSurface()].fill];
}
