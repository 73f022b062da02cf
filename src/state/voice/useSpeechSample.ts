import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { Translate } from '@/i18n';

import { loadCoachVoice } from './coachVoice';
import { Narrator } from './narrator';

/** Receives the translator of the language that is spoken. */
type TextGetter = (t: Translate) => string;

/** Speaks one text on request, even with voice coaching off, until the screen loses focus. */
export function useSpeechSample() {
  const [request, setRequest] = useState<{ getText: TextGetter } | null>(null);
  const stopSample = useCallback(() => setRequest(null), []);

  useFocusEffect(useCallback(() => stopSample, [stopSample]));
  useEffect(() => {
    if (!request) return undefined;
    let isCancelled = false;
    let narrator: Narrator | undefined;
    loadCoachVoice().then((voice) => {
      if (isCancelled) return;
      narrator = new Narrator(voice, { isVoiceOn: () => true });
      narrator.announceText(request.getText(narrator.t), stopSample);
    }, stopSample);
    return () => {
      isCancelled = true;
      narrator?.stopSpeech();
    };
  }, [request, stopSample]);

  return {
    isSpeaking: request !== null,
    speakSample: (getText: TextGetter) => setRequest({ getText }),
    stopSample,
  };
}
