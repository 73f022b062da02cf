import { estimateWordWidth, getLongestWordLength, useFontScale } from '@/theme';

import { Text, type TextProps } from './Text';
import { useMeasuredWidth } from './useMeasuredWidth';

export interface FittedTextProps extends Omit<TextProps, 'onLayout'> {
  children: string;
}

/**
 * Text that follows the user's text size only as far as its longest word fits on a line.
 * Its width must come from its parent: stretched in a column, or with `flex: 1` in a row.
 */
export function FittedText({ variant = 'body', ...textProps }: FittedTextProps) {
  const fontScale = useFontScale();
  const [lineWidth, measureLine] = useMeasuredWidth();
  const wordWidth = estimateWordWidth(getLongestWordLength(textProps.children), variant, 1);
  const fittingScale = lineWidth > 0 ? Math.max(1, lineWidth / wordWidth) : Infinity;
  return (
    <Text
      variant={variant}
      // Phones do not measure a text again when only its `maxFontSizeMultiplier` changes.
      fixedFontScale={fittingScale < fontScale ? fittingScale : undefined}
      // Text is never reduced below 100%, so the default size needs no second render.
      onLayout={fontScale > 1 ? measureLine : undefined}
      {...textProps}
    />
  );
}
