/**
 * Marks that people omit when typing: Latin, Greek and Cyrillic accents, Hebrew points, Arabic
 * vowel signs, hamza and tatweel, and the Devanagari nukta. The `ignoreDiacritics` option of
 * fuse.js also strips Thai and Devanagari vowels, which makes unrelated words equal.
 */
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\u093c\u0640]/g;

/** Variants that Unicode normalization does not decompose. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Removes differences of case, accent, character width and kana script. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}
