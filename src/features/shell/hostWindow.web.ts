import type { Language } from '@/domain/language';
import type { Settings } from '@/domain/settings';

/** Makes scroll bars and the time input follow the app's appearance. */
export function applyAppearance(appearance: Settings['appearance']): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
}
