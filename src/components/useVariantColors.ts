import { useFillColor, useTheme, type ColorName, type Tone } from '@/theme';

const VARIANTS = {
  primary: { background: 'primary', tone: 'onPrimary' },
  accent: { background: 'accent', tone: 'onAccent' },
  secondary: { background: 'fill', tone: 'default' },
  tint: { background: 'tint', tone: 'onTint' },
  hero: { background: 'hero', tone: 'accent' },
  danger: { background: 'error', tone: 'onError' },
  dangerTint: { background: 'errorTint', tone: 'error' },
  text: { background: 'transparent', tone: 'primary' },
  dangerText: { background: 'transparent', tone: 'error' },
  plain: { background: 'transparent', tone: 'default' },
} as const satisfies Record<string, { background: ColorName | 'fill'; tone: Tone }>;

export type ColorVariant = keyof typeof VARIANTS;

/** The background and content tone that buttons, badges and chips share. */
export function useVariantColors(variant: ColorVariant): { backgroundColor: string; tone: Tone } {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const { background, tone } = VARIANTS[variant];
  return { backgroundColor: background === 'fill' ? fillColor : colors[background], tone };
}
