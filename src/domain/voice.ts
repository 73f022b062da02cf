import { DEFAULT_LANGUAGE, matchLanguage, selectLanguage, type Language } from './language';

export interface Voice {
  readonly id: string;
  readonly localeTag: string;
  readonly requiresNetwork: boolean;
  /** The engine's default voice, or a high-quality one that the user installed. */
  readonly isPreferred: boolean;
}

export interface VoiceSelection {
  /** The language of both the voice and the spoken text. */
  readonly language: Language;
  readonly voiceId?: string;
}

/** The regional variant that each translation is written in, where a language has several. */
const TRANSLATION_LOCALES: Partial<Record<Language, string>> = {
  en: 'en-us',
  es: 'es-es',
  'pt-BR': 'pt-br',
  fr: 'fr-fr',
  de: 'de-de',
  nl: 'nl-nl',
  'zh-Hans': 'zh-cn',
};

const READING_BASE_MS = 1500;
const READING_MS_PER_CHARACTER = 55;
/** Han, kana and Hangul characters each carry about as much as three Latin letters. */
const SYLLABIC_CHARACTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

/** Android appends regional preferences to a tag, as in en-GB-u-fw-mon. */
function normalizeTag(localeTag: string): string {
  return localeTag.toLowerCase().replaceAll('_', '-').replace(/-u-.*/, '');
}

/** Criteria in descending priority: offline, device region, translation region, quality. */
function scoreVoice(voice: Voice, language: Language, deviceTags: readonly string[]): number {
  const tag = normalizeTag(voice.localeTag);
  return (
    (voice.requiresNetwork ? 0 : 8) +
    (deviceTags.map(normalizeTag).includes(tag) ? 4 : 0) +
    (tag === TRANSLATION_LOCALES[language] ? 2 : 0) +
    (voice.isPreferred ? 1 : 0)
  );
}

/**
 * Falls back from `requested` to the device language, then to English. An empty `voices` means
 * unknown, so `requested` is tried as it is. Returns null when none of the three has a voice.
 */
export function selectVoice(
  requested: Language,
  deviceTags: readonly string[],
  voices: readonly Voice[],
): VoiceSelection | null {
  if (voices.length === 0) return { language: requested };
  for (const language of [requested, selectLanguage(deviceTags), DEFAULT_LANGUAGE] as const) {
    const [bestVoice] = voices
      .filter((voice) => matchLanguage(voice.localeTag) === language)
      .sort((a, b) => scoreVoice(b, language, deviceTags) - scoreVoice(a, language, deviceTags));
    if (bestVoice) return { language, voiceId: bestVoice.id };
  }
  return null;
}

/** How long an announcement stays on screen when it is not spoken. */
export function estimateReadingMs(text: string): number {
  const syllabicCount = text.match(SYLLABIC_CHARACTERS)?.length ?? 0;
  return READING_BASE_MS + (text.length + 2 * syllabicCount) * READING_MS_PER_CHARACTER;
}
