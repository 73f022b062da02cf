// Plain data with no imports: the widgets read this file too.
const forest = '#163300';
const lime = '#9FE870';
const pale = '#E2F6D5';

const SCHEME_INDEPENDENT_COLORS = {
  hero: forest,
  onHero: '#FFFFFF',
  onHeroQuiet: pale,
  heroTrack: '#456030',
  accent: lime,
  onAccent: forest,
  /** The background that the clips and posters are rendered on. */
  clip: pale,
  transparent: 'transparent',
} as const;

export const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  screen: '#FFFFFF',
  card: '#F3F3F3',
  /** A control that sits on a card. */
  raised: '#FFFFFF',
  sheet: '#FFFFFF',
  /** A card or control that sits on a sheet. */
  sheetCard: '#F3F3F3',
  tint: pale,
  onTint: forest,
  primary: forest,
  onPrimary: lime,
  text: '#0E0F0C',
  textQuiet: '#696A68',
  track: '#CFCFCF',
  error: '#D03238',
  onError: '#FFFFFF',
  errorTint: '#FEF2F2',
  warning: '#7A4F00',
  warningTint: '#FFF5D6',
  scrim: '#00000080',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  screen: '#0E0F0C',
  card: '#1E211B',
  raised: '#2F342A',
  sheet: '#191C16',
  sheetCard: '#272B23',
  tint: '#22331A',
  onTint: pale,
  primary: lime,
  onPrimary: forest,
  text: '#F4F6F1',
  textQuiet: '#A3A89E',
  track: '#41463C',
  error: '#FF8A8E',
  onError: '#0E0F0C',
  errorTint: '#35191A',
  warning: '#FFD166',
  warningTint: '#30280F',
  scrim: '#000000B3',
} as const satisfies Colors;
