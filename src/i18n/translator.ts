import { I18n } from 'i18n-js';
// The entry and version that i18n-js imports, so the bundle has one copy.
import * as pluralRules from 'make-plural';

import { getPrimarySubtag, isRtlLanguage, matchLanguage, type Language } from '@/domain/language';

import { createFormatter, type Formatter } from './format';
import type { Translate } from './keys';

export interface Translator {
  readonly t: Translate;
  readonly language: Language;
  readonly isRtl: boolean;
  readonly format: Formatter;
}

export interface RegionalPreferences {
  readonly localeTags: readonly string[];
  readonly uses24HourClock: boolean | null;
}

type PluralLanguage = Exclude<keyof typeof pluralRules, 'default'>;

const NO_PREFERENCES: RegionalPreferences = { localeTags: [], uses24HourClock: null };

export function createTranslator(
  language: Language,
  messages: object,
  preferences = NO_PREFERENCES,
): Translator {
  // The device's own variant of the language, such as en-GB, decides date and number formats.
  const localeTag = preferences.localeTags.find((tag) => matchLanguage(tag) === language);
  const format = createFormatter(localeTag ?? language, preferences.uses24HourClock);

  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every message, at each launch and before each session.
  i18n.translations = { [language]: messages };
  const selectPluralForm = pluralRules[getPrimarySubtag(language) as PluralLanguage];
  i18n.pluralization.register(language, (_, count) => [selectPluralForm(count)]);

  const { interpolate } = i18n;
  i18n.interpolate = (instance, message, values) => {
    const entries = Object.entries(values).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'number' ? format.number(value) : value,
    ]);
    return interpolate(instance, message, Object.fromEntries(entries));
  };

  return {
    t: (key, values) => i18n.t(key, values),
    language,
    isRtl: isRtlLanguage(language),
    format,
  };
}
