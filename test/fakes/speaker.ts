/** Records what it is asked to say. With `mode` "normal", an utterance lasts `durationMs`. */
export function createFakeSpeaker() {
  let doneTimer;
  let isSpeaking = false;
  const speaker = {
    mode: 'normal' as 'normal' | 'error' | 'dead' | 'noDoneCallback',
    durationMs: 2000,
    voices: [{ id: 'english', localeTag: 'en-US', requiresNetwork: false, isPreferred: true }],
    utterances: [],
    getTexts: () => speaker.utterances.map(({ text }) => text),
    listVoices: async () => speaker.voices,
    isSpeaking: async () => isSpeaking,
    speak(utterance, callbacks) {
      speaker.utterances.push({ ...utterance, callbacks, at: Date.now() });
      if (speaker.mode === 'dead') return;
      if (speaker.mode === 'error') {
        setTimeout(callbacks.onError, 0);
        return;
      }
      isSpeaking = true;
      setTimeout(callbacks.onStart, 0);
      doneTimer = setTimeout(() => {
        isSpeaking = false;
        if (speaker.mode === 'normal') callbacks.onDone();
      }, speaker.durationMs);
    },
    stop() {
      isSpeaking = false;
      clearTimeout(doneTimer);
    },
  };
  return speaker;
}
