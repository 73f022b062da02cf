import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { estimateWordWidth } from '@/theme';

import { FittedText } from './FittedText';

jest.mock('@/theme/fontScale', () => ({ STYLE_FONT_SCALE: 1, useFontScale: () => 2 }));

const BODY_FONT_SIZE = 16;
const WORD = 'Schulterkreisen';
const WORD_WIDTH = estimateWordWidth(WORD.length, 'body', 1);

function renderAndGetScale(text, width, props = {}) {
  render(<FittedText {...props}>{text}</FittedText>);
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });
  const {
    allowFontScaling,
    maxFontSizeMultiplier = Infinity,
    style,
  } = screen.getByText(text).props;
  const systemScale = allowFontScaling ? Math.min(2, maxFontSizeMultiplier) : 1;
  return (systemScale * StyleSheet.flatten(style).fontSize) / BODY_FONT_SIZE;
}

describe('at 200% text', () => {
  test.each([
    [3, 2],
    [1.5, 1.5],
    [0.5, 1],
  ])('a line %d times as wide as the longest word gives scale %d', (ratio, expected) => {
    expect(renderAndGetScale(`Das ${WORD} hilft`, ratio * WORD_WIDTH)).toBeCloseTo(expected);
  });

  test('a lower maxFontSizeMultiplier still applies', () => {
    expect(renderAndGetScale(WORD, 3 * WORD_WIDTH, { maxFontSizeMultiplier: 1.3 })).toBe(1.3);
  });

  test('a script that breaks between any two characters is not limited', () => {
    expect(renderAndGetScale('肩をゆっくり回します', 50)).toBe(2);
  });
});
