/** White space, combining accents, and zero-width or direction marks. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s\u200b-\u200f]/g;

/** Dropping accents makes Turkish İ equal to i, and unaccented Greek capitals equal to lower case. */
function normalizeWord(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').toUpperCase();
}

export function matchesConfirmationWord(typedText: string, word: string): boolean {
  return normalizeWord(typedText) === normalizeWord(word);
}
