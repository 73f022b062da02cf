import { getTextStyle } from './typography';

it.each(['en', 'ru', 'vi'])('sets %s titles in tracked Inter', (language) => {
  expect(getTextStyle('title', language)).toEqual({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.96,
  });
});

describe.each(['ar', 'he', 'hi', 'th', 'ja', 'ko', 'zh-Hans'])('a title in %s', (language) => {
  const style = getTextStyle('title', language);

  it('uses the system font without tracking', () => {
    expect(style).toEqual({ fontWeight: '600', fontSize: 32, lineHeight: expect.any(Number) });
  });

  it('has a taller line than Inter', () => {
    expect(style.lineHeight).toBeGreaterThan(getTextStyle('title', 'en').lineHeight);
  });
});

it('gives the countdown the same line height in Hindi as in English', () => {
  expect(getTextStyle('display', 'hi').lineHeight).toBe(getTextStyle('display', 'en').lineHeight);
});
