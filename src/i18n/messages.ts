import type { Language } from '@/domain/language';

import * as english from './locales/en';

/** English is in the main bundle, because the first translator is created synchronously. */
const LOADERS: Readonly<Record<Language, () => Promise<{ MESSAGES: object }>>> = {
  en: () => Promise.resolve(english),
  es: () => import('./locales/es'),
  'pt-BR': () => import('./locales/pt-BR'),
  fr: () => import('./locales/fr'),
  de: () => import('./locales/de'),
  it: () => import('./locales/it'),
  nl: () => import('./locales/nl'),
  sv: () => import('./locales/sv'),
  da: () => import('./locales/da'),
  nb: () => import('./locales/nb'),
  fi: () => import('./locales/fi'),
  pl: () => import('./locales/pl'),
  cs: () => import('./locales/cs'),
  ro: () => import('./locales/ro'),
  el: () => import('./locales/el'),
  tr: () => import('./locales/tr'),
  ru: () => import('./locales/ru'),
  uk: () => import('./locales/uk'),
  ar: () => import('./locales/ar'),
  he: () => import('./locales/he'),
  hi: () => import('./locales/hi'),
  id: () => import('./locales/id'),
  vi: () => import('./locales/vi'),
  th: () => import('./locales/th'),
  ja: () => import('./locales/ja'),
  ko: () => import('./locales/ko'),
  'zh-Hans': () => import('./locales/zh-Hans'),
};

export async function loadMessages(language: Language): Promise<object> {
  return (await LOADERS[language]()).MESSAGES;
}
