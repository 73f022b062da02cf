import * as Speech from 'expo-speech';

import { androidSpeaker } from './speaker';
import { HandsFree } from '../../modules/hands-free/androidModule';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  isSpeakingAsync: async () => false,
}));
jest.mock('../../modules/hands-free/androidModule', () => ({
  HandsFree: { startDucking: jest.fn(), stopDucking: jest.fn() },
}));

/** Returns the options that expo-speech received. */
function speakUtterance() {
  const callbacks = { onStart() {}, onDone() {}, onError() {} };
  androidSpeaker.speak(
    { text: 'Olá', language: 'pt-BR', voiceId: 'pt-br-local', rate: 1 },
    callbacks,
  );
  return Speech.speak.mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

test('passes the bare language with the voice id', () => {
  expect(speakUtterance()).toMatchObject({ language: 'pt', voice: 'pt-br-local' });
});

test('ducks music while speaking', () => {
  speakUtterance();
  expect(HandsFree.startDucking).toHaveBeenCalledTimes(1);
  expect(HandsFree.stopDucking).not.toHaveBeenCalled();
});

test.each([
  ['onDone', (options) => options.onDone()],
  ['onError', (options) => options.onError()],
  ['a stop', () => androidSpeaker.stop()],
  ['a poll that finds the engine silent', () => androidSpeaker.isSpeaking()],
])('stops ducking after %s', async (_, endUtterance) => {
  await endUtterance(speakUtterance());
  expect(HandsFree.stopDucking).toHaveBeenCalledTimes(1);
});

test('keeps ducking after a late callback of an earlier utterance', () => {
  const earlierOptions = speakUtterance();
  speakUtterance();
  earlierOptions.onDone();
  expect(HandsFree.stopDucking).not.toHaveBeenCalled();
});
