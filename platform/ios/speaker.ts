import { createTaskQueue } from '@/domain/taskQueue';
import type { Speaker } from '@/services/speaker';

import { configureAudioModeOnce } from '../audioPlayers';
import { speaker } from '../speaker';

/** Sound-effect voices such as Bubbles and Zarvox, and the robotic Eloquence family. */
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
/** expo-speech reports premium voices as being of default quality. */
const PREMIUM_VOICE_ID = /\.premium\./;
/** The engine's rate is far from linear: this maps the 0.7–1.3 of Settings onto 0.85–1.15. */
const RATE_SLOPE = 0.5;

// Keeps a stop behind the utterance that is still waiting for the audio mode.
const enqueueTask = createTaskQueue();

export const iosSpeaker: Speaker = {
  async listVoices() {
    return (await speaker.listVoices())
      .filter(({ id }) => !NOVELTY_VOICE_ID.test(id))
      .map((voice) => (PREMIUM_VOICE_ID.test(voice.id) ? { ...voice, isPreferred: true } : voice));
  },
  speak(utterance, callbacks) {
    enqueueTask(async () => {
      // Before any session, the default mode would stop music and obey the silent switch.
      await configureAudioModeOnce();
      speaker.speak({ ...utterance, rate: 1 + (utterance.rate - 1) * RATE_SLOPE }, callbacks);
    }).catch(callbacks.onError);
  },
  stop: () => void enqueueTask(async () => speaker.stop()),
  isSpeaking: speaker.isSpeaking,
};
