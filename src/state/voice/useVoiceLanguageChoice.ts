import type { Language } from '@/domain/language';

import { resolveLanguage } from '../language';
import { updateSettings, useSettings } from '../settings';
import { useSpeechSample } from './useSpeechSample';

/** Spread `pickerProps` on a LanguagePicker, and `sampleProps` on a VoiceSampleButton. */
export function useVoiceLanguageChoice() {
  const value = useSettings((settings) => settings.voiceLanguage);
  const sampleProps = useSpeechSample();
  const onChange = (voiceLanguage: Language | null) => {
    sampleProps.stopSample();
    void updateSettings({ voiceLanguage });
  };
  return { sampleProps, pickerProps: { value, deviceLanguage: resolveLanguage(null), onChange } };
}
