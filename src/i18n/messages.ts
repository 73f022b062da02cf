import type { Language } from '@/domain/language';

import { MESSAGES as ENGLISH_MESSAGES } from './locales/en';

const LOADERS: Partial<Record<Language, () => Promise<object>>> = {};

export async function loadMessages(language: Language): Promise<object> {
  return (await LOADERS[language]?.()) ?? ENGLISH_MESSAGES;
}
