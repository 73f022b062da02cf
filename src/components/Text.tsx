import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTranslation } from '@/i18n';
import {
  getMaxFontScale,
  getTextStyle,
  useFontScale,
  useMaxFontScale,
  useToneColor,
  type TextVariant,
  type Tone,
} from '@/theme';

import { getWebProps } from './webProps';

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
  /** Equal-width digits, for numbers that count. */
  tabular?: boolean;
  /** The heading level; `true` is level 2. */
  heading?: boolean | 1 | 2 | 3;
  /** Keeps a value such as 1:05 or 3/7 left to right in every language. */
  ltr?: boolean;
  /** The language of the text, where it differs from the interface's. */
  language?: string;
  /** Applied in place of the user's text size. */
  fixedFontScale?: number;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align = 'start',
  tabular = false,
  heading = false,
  ltr = false,
  language,
  fixedFontScale,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}: TextProps) {
  const { language: interfaceLanguage, isRtl } = useTranslation();
  const textLanguage = language ?? interfaceLanguage;
  const maxScale = useMaxFontScale(maxFontSizeMultiplier);
  const isAboveMaxScale = useFontScale() > (maxScale ?? Infinity);
  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const fixedScale = fixedFontScale ?? (isAboveMaxScale ? maxScale : undefined);
  const color = useToneColor(tone);
  const headingLevel = heading === true ? 2 : heading || undefined;

  return (
    <NativeText
      role={headingLevel && 'heading'}
      allowFontScaling={fixedScale === undefined}
      maxFontSizeMultiplier={maxScale}
      accessibilityLanguage={textLanguage}
      lineBreakStrategyIOS="standard"
      {...getWebProps({ 'aria-level': headingLevel, lang: language })}
      {...textProps}
      style={[
        getTextStyle(variant, textLanguage, maxScale, fixedScale),
        tabular ? styles.tabular : styles.wrapping,
        {
          color,
          textAlign: getTextAlign(align, isRtl),
          writingDirection: isRtl && !ltr ? 'rtl' : 'ltr',
        },
        style,
      ]}
    />
  );
}

function getTextAlign(align: Alignment, isRtl: boolean) {
  if (align === 'center') return 'center';
  // Phones swap left and right themselves in a right-to-left layout; browsers do not.
  const isSwapped = isRtl && Platform.OS === 'web';
  return (align === 'start') === isSwapped ? 'right' : 'left';
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
});
