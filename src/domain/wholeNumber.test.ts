import { parseWholeNumber } from './wholeNumber';

test.each(['120', ' 120 ', '0120', '١٢٠', '۱۲۰', '१२०', '๑๒๐', '１２０\u3000', '\u200f120\u200e'])(
  '%j is 120',
  (text) => {
    expect(parseWholeNumber(text)).toBe(120);
  },
);

test('every decimal numbering system gives the same value', () => {
  const texts = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(9876543210),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(new Set(texts.map(parseWholeNumber))).toEqual(new Set([9876543210]));
});

test.each(['', ' ', '120.5', '120,5', '12o', '1 20', '-5', '1e2', '0x10', '120/80'])(
  '%j is rejected',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);
