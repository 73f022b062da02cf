import { create } from 'zustand';

import { DEFAULT_LANGUAGE, type Language } from '@/domain/language';

import { MESSAGES as ENGLISH_MESSAGES } from './locales/en';
import { loadMessages } from './messages';
import { createTranslator, type RegionalPreferences, type Translator } from './translator';

export type { DateStyle } from './format';
export type { MessageKey, Translate } from './keys';
export type { Translator } from './translator';

const useTranslatorStore = create(() => createTranslator(DEFAULT_LANGUAGE, ENGLISH_MESSAGES));

export async function loadTranslator(
  language: Language,
  preferences?: RegionalPreferences,
): Promise<Translator> {
  return createTranslator(language, await loadMessages(language), preferences);
}

export function setInterfaceTranslator(translator: Translator): void {
  useTranslatorStore.setState(translator, true);
}

/** The interface translator, for code outside React. */
export function getTranslator(): Translator {
  return useTranslatorStore.getState();
}

export const subscribeToTranslator = useTranslatorStore.subscribe;

export function useTranslation(): Translator {
  return useTranslatorStore();
}
