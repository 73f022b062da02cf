import { getPrimarySubtag } from '@/domain/language';
import type { Speaker } from '@/services/speaker';

import { HandsFree } from '../../modules/hands-free/androidModule';
import { speaker } from '../speaker';

/** Longer than the gaps in the 3-2-1, so that music does not swell between its words. */
const DUCKING_RELEASE_MS = 800;

let latestUtteranceId = 0;

function stopDucking(): void {
  void HandsFree.stopDucking(DUCKING_RELEASE_MS);
}

export const androidSpeaker: Speaker = {
  listVoices: speaker.listVoices,
  speak(utterance, callbacks) {
    latestUtteranceId += 1;
    const utteranceId = latestUtteranceId;
    const wrapEndCallback = (callback: () => void) => () => {
      if (utteranceId === latestUtteranceId) stopDucking();
      callback();
    };
    void HandsFree.startDucking();
    // expo-speech builds Locale("pt-BR"), which is not Portuguese. The voice id selects the region.
    speaker.speak(
      { ...utterance, language: getPrimarySubtag(utterance.language) },
      {
        onStart: callbacks.onStart,
        onDone: wrapEndCallback(callbacks.onDone),
        onError: wrapEndCallback(callbacks.onError),
      },
    );
  },
  stop() {
    speaker.stop();
    stopDucking();
  },
  async isSpeaking() {
    const isSpeaking = await speaker.isSpeaking();
    // For an engine that omits onDone, this poll is the only sign that an utterance has ended.
    if (!isSpeaking) stopDucking();
    return isSpeaking;
  },
};
