/**
 * Runs in the page, and replaces the Web Speech API. Each utterance lasts one second and is
 * appended to `window.spokenUtterances`.
 */
export function installFakeSpeech(voiceTags: string[]) {
  const voices = voiceTags.map((lang) => ({
    lang,
    name: lang,
    voiceURI: lang,
    localService: true,
  }));
  let endTimer;
  const synthesis = {
    speaking: false,
    getVoices: () => voices,
    speak(utterance) {
      window.spokenUtterances.push({
        text: utterance.text,
        lang: utterance.lang,
        rate: utterance.rate,
      });
      synthesis.speaking = true;
      utterance.onstart({});
      endTimer = setTimeout(() => {
        synthesis.speaking = false;
        utterance.onend({});
      }, 1000);
    },
    cancel() {
      synthesis.speaking = false;
      clearTimeout(endTimer);
    },
  };
  window.spokenUtterances = [];
  window.SpeechSynthesisUtterance = class {};
  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
}
