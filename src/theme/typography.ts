import { Platform, type TextStyle } from 'react-native';

import { STYLE_FONT_SCALE } from './fontScale';

interface TypeSpec {
  readonly weight: 'regular' | 'semibold';
  readonly size: number;
  readonly lineHeight: number;
  /** Letter spacing as a fraction of `size`. */
  readonly tracking?: number;
  /** Large sizes scale less than body text, as the platforms' own type ramps do. */
  readonly maxScale?: number;
  /** Digits have no stacked marks, so their line height is the same in every script. */
  readonly isNumeric?: boolean;
}

const TYPE_SCALE = {
  display: {
    weight: 'semibold',
    size: 64,
    lineHeight: 70,
    tracking: -0.03,
    maxScale: 1.1,
    isNumeric: true,
  },
  displaySmall: {
    weight: 'semibold',
    size: 48,
    lineHeight: 50,
    tracking: -0.03,
    maxScale: 1.1,
    isNumeric: true,
  },
  title: { weight: 'semibold', size: 32, lineHeight: 38, tracking: -0.03, maxScale: 1.4 },
  headline: { weight: 'semibold', size: 24, lineHeight: 31, tracking: -0.02, maxScale: 1.6 },
  subhead: { weight: 'semibold', size: 20, lineHeight: 24, tracking: -0.01, maxScale: 1.8 },
  bodyStrong: { weight: 'semibold', size: 16, lineHeight: 20 },
  label: { weight: 'semibold', size: 14, lineHeight: 18 },
  captionStrong: { weight: 'semibold', size: 12, lineHeight: 16 },
  body: { weight: 'regular', size: 16, lineHeight: 24 },
  bodySmall: { weight: 'regular', size: 14, lineHeight: 20 },
  caption: { weight: 'regular', size: 12, lineHeight: 16 },
} as const satisfies Record<string, TypeSpec>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

// Phones fall back to the system font for a missing glyph; a browser would pick a serif.
const FONT_FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600' } as const;

/** Languages whose script Inter lacks, with the line height ratio that fits their stacked marks. */
const SYSTEM_FONT_LINE_RATIOS: Readonly<Record<string, number | undefined>> = {
  ar: 1.55,
  he: 1.3,
  hi: 1.55,
  th: 1.55,
  ja: 1.35,
  ko: 1.35,
  'zh-Hans': 1.35,
};

export function getTextStyle(
  variant: TextVariant,
  language: string,
  maxScale = getMaxFontScale(variant),
  fontScale = STYLE_FONT_SCALE,
): TextStyle {
  const { weight, tracking = 0, isNumeric, ...unscaled }: TypeSpec = TYPE_SCALE[variant];
  const scale = Math.min(fontScale, maxScale ?? Infinity);
  const size = unscaled.size * scale;
  const lineHeight = unscaled.lineHeight * scale;
  const lineRatio = SYSTEM_FONT_LINE_RATIOS[language];
  if (lineRatio === undefined) {
    return {
      fontFamily: FONT_FAMILIES[weight] + FONT_FALLBACK,
      fontSize: size,
      lineHeight,
      letterSpacing: size * tracking,
    };
  }
  return {
    fontWeight: SYSTEM_FONT_WEIGHTS[weight],
    fontSize: size,
    lineHeight: isNumeric ? lineHeight : Math.max(lineHeight, Math.ceil(size * lineRatio)),
  };
}

export function getMaxFontScale(variant: TextVariant): number | undefined {
  const { maxScale }: TypeSpec = TYPE_SCALE[variant];
  return maxScale;
}

/** Latin, Greek and Cyrillic. The other scripts have short words, or break anywhere. */
const WORD = /[A-Za-z\u00c0-\u052f]+/g;
/** In ems: the mean of a word with wide letters, in Inter semibold. */
const LETTER_WIDTH = 0.66;

export function getLongestWordLength(text: string): number {
  return Math.max(0, ...(text.match(WORD) ?? []).map((word) => word.length));
}

/** In points. Flexbox on phones has no min-content size, so layouts reserve this for a word. */
export function estimateWordWidth(
  letterCount: number,
  variant: TextVariant,
  fontScale: number,
): number {
  const { size, maxScale = Infinity }: TypeSpec = TYPE_SCALE[variant];
  return letterCount * LETTER_WIDTH * size * Math.min(fontScale, maxScale);
}
