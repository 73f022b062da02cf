import { Appearance, I18nManager } from 'react-native';

import { isRtlLanguage, type Language } from '@/domain/language';
import type { Settings } from '@/domain/settings';

/** Makes the keyboard, pickers and share sheets follow the app's appearance. */
export function applyAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

/** Native views follow from the next launch. The root view's `direction` applies at once. */
export function applyLanguage(language: Language): void {
  I18nManager.allowRTL(isRtlLanguage(language));
  I18nManager.forceRTL(isRtlLanguage(language));
}
