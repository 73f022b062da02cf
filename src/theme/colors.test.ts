import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { SURFACES } from './surfaces';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combinePairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function findPairsBelow(minContrast, pairs, colors) {
  return pairs.filter(
    ([foreground, background]) => getContrast(colors[foreground], colors[background]) < minContrast,
  );
}

const TEXT_PAIRS = [
  ...Object.values(SURFACES).flatMap((surface) =>
    combinePairs(
      [surface.default, surface.quiet, surface.primary],
      [surface.background, surface.fill],
    ),
  ),
  ...combinePairs(['error'], ['screen', 'card', 'raised', 'sheet', 'sheetCard', 'errorTint']),
  ...combinePairs(['warning'], ['screen', 'card', 'sheet', 'warningTint']),
  ...combinePairs(['text', 'textQuiet'], ['tint', 'errorTint', 'warningTint']),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
];

const GRAPHIC_PAIRS = [
  ...combinePairs(['primary', 'textQuiet'], ['track']),
  ...combinePairs(['accent', 'onHero'], ['heroTrack']),
];

it('computes the WCAG contrast of known pairs', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_scheme, colors) => {
  it('give all text a contrast of 4.5', () => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, TEXT_PAIRS, colors)).toEqual([]);
  });

  it('give bars, sliders and switches a contrast of 3 against their track', () => {
    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
