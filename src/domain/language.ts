// prettier-ignore
export const LANGUAGES = [
  'en', 'es', 'pt-BR', 'fr', 'de', 'it', 'nl', 'sv', 'da', 'nb', 'fi', 'pl', 'cs', 'ro',
  'el', 'tr', 'ru', 'uk', 'ar', 'he', 'hi', 'id', 'vi', 'th', 'ja', 'ko', 'zh-Hans',
] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

/** Deprecated and macrolanguage subtags that devices and speech engines still report. */
const SUBTAG_ALIASES: Readonly<Record<string, string>> = {
  iw: 'he',
  in: 'id',
  no: 'nb',
  nn: 'nb',
  cmn: 'zh',
};

export function getPrimarySubtag(localeTag: string): string {
  const [subtag = ''] = localeTag.toLowerCase().split(/[-_]/);
  return SUBTAG_ALIASES[subtag] ?? subtag;
}

export function matchLanguage(localeTag: string): Language | undefined {
  const subtag = getPrimarySubtag(localeTag);
  return LANGUAGES.find((language) => getPrimarySubtag(language) === subtag);
}

/** Returns the first supported language in `localeTags`, which is in order of preference. */
export function selectLanguage(localeTags: readonly string[]): Language {
  return localeTags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar' || language === 'he';
}
