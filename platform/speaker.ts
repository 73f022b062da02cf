import * as Speech from 'expo-speech';

import type { Speaker } from '@/services/speaker';

export const speaker: Speaker = {
  async listVoices() {
    const voices: (Speech.Voice & Partial<Speech.WebVoice>)[] =
      await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => ({
      id: voice.identifier,
      localeTag: voice.language,
      requiresNetwork: voice.localService === false || voice.identifier.endsWith('-network'),
      isPreferred: voice.isDefault === true || voice.quality === Speech.VoiceQuality.Enhanced,
    }));
  },
  speak({ text, language, voiceId, rate }, callbacks) {
    Speech.speak(text, { language, voice: voiceId, rate, ...callbacks });
  },
  stop: () => void Speech.stop(),
  isSpeaking: Speech.isSpeakingAsync,
};
