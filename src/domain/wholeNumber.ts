const DECIMAL_DIGIT = /\p{Nd}/u;
/** Invisible formatting characters, such as the direction marks that pasted RTL text carries. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Unicode encodes each script's digits as a contiguous run that starts with its zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Accepts surrounding spaces and the digits of any script. Returns null for any other `text`. */
export function parseWholeNumber(text: string): number | null {
  const digits = [...text.replace(FORMAT_CHARACTERS, '').trim()];
  if (digits.length === 0 || !digits.every((digit) => DECIMAL_DIGIT.test(digit))) return null;
  return Number(digits.map(getDigitValue).join(''));
}
