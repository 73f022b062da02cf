import type { Language } from '@/domain/language';
import type { Settings } from '@/domain/settings';

/** Makes scroll bars and the time input follow the app's appearance. */
export function applyAppearance(appearance: Settings['appearance']): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

/** By default, a browser breaks these languages between any two characters. */
const WORD_BREAKS: Partial<Record<Language, string>> = { ja: 'auto-phrase', ko: 'keep-all' };

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.style.wordBreak = WORD_BREAKS[language] ?? 'normal';
}
