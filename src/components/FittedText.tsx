import { estimateWordWidth, getLongestWordLength, getMaxFontScale, useFontScale } from '@/theme';

import { Text, type TextProps } from './Text';
import { useMeasuredWidth } from './useMeasuredWidth';

export interface FittedTextProps extends Omit<TextProps, 'onLayout'> {
  children: string;
}

/**
 * Text that follows the user's text size only as far as its longest word fits on a line.
 * Its width must come from its parent: stretched in a column, or with `flex: 1` in a row.
 */
export function FittedText({
  variant = 'body',
  maxFontSizeMultiplier = getMaxFontScale(variant),
  ...textProps
}: FittedTextProps) {
  const fontScale = useFontScale();
  const [lineWidth, measureLine] = useMeasuredWidth();
  const wordWidth = estimateWordWidth(getLongestWordLength(textProps.children), variant, 1);
  const fittingScale = lineWidth > 0 ? lineWidth / wordWidth : Infinity;
  const scale = Math.min(fontScale, fittingScale, maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, scale)}
      // Text is never reduced below 100%, so the default size needs no second render.
      onLayout={fontScale > 1 ? measureLine : undefined}
      {...textProps}
    />
  );
}
