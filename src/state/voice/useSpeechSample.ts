import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { Translate } from '@/i18n';

import { createNarrator, type Narrator } from './narrator';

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
    let activeNarrator: Narrator | undefined;
    createNarrator(() => true).then((narrator) => {
      if (isCancelled) return;
      activeNarrator = narrator;
      narrator.announceText(request.getText(narrator.t), stopSample);
    }, stopSample);
    return () => {
      isCancelled = true;
      activeNarrator?.stopSpeech();
    };
  }, [request, stopSample]);

  return {
    isSpeaking: request !== null,
    speakSample: (getText: TextGetter) => setRequest({ getText }),
    stopSample,
  };
}
