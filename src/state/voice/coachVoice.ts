import type { Language } from '@/domain/language';
import { selectVoice, type Voice, type VoiceSelection } from '@/domain/voice';
import { loadTranslator, type Translate } from '@/i18n';
import { getServices } from '@/services';

import { resolveLanguage } from '../language';
import { useSettings } from '../settings';

const VOICE_LIST_TIMEOUT_MS = 1500;
/** Time for a screen reader to read the new screen or the pressed button. */
const SCREEN_READER_DELAY_MS = 2500;

export interface CoachVoice {
  readonly requestedLanguage: Language;
  /** Null when the device has no usable voice. */
  readonly selection: VoiceSelection | null;
  /** Translates into the language of `selection`. */
  readonly t: Translate;
  /** The silence before each announcement. */
  readonly announcementDelayMs: number;
}

let knownVoices: readonly Voice[] = [];
let voiceListRequest: Promise<void> | undefined;

/** Runs ahead of need, so that starting a session does not wait for the speech engine. */
export function refreshVoiceList(): void {
  voiceListRequest = new Promise((resolve) => {
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    void getServices()
      .speaker.listVoices()
      .catch(() => [])
      .then((voices) => {
        knownVoices = voices;
        resolve();
      });
  });
}

export async function loadCoachVoice(): Promise<CoachVoice> {
  await voiceListRequest;
  const locale = getServices().device.getLocale();
  const requestedLanguage = resolveLanguage(useSettings.getState().voiceLanguage, locale);
  const selection = selectVoice(requestedLanguage, locale.localeTags, knownVoices);
  const { t } = await loadTranslator(selection?.language ?? requestedLanguage);
  const hasScreenReader = await getServices().device.isScreenReaderEnabled();
  const announcementDelayMs = hasScreenReader ? SCREEN_READER_DELAY_MS : 0;
  return { requestedLanguage, selection, t, announcementDelayMs };
}
