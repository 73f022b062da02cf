import { setImmediate as flushPromises } from 'node:timers/promises';

import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { iosSpeaker } from './speaker';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE = { text: 'Olá', language: 'pt-BR', rate: 1 };
const getFirstCallOrder = (mock) => mock.mock.invocationCallOrder[0];
const getLastCallOrder = (mock) => mock.mock.invocationCallOrder.at(-1);

test('mixes with music and ignores the silent switch from the first utterance', async () => {
  iosSpeaker.speak(UTTERANCE, {});
  await flushPromises();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(getFirstCallOrder(setAudioModeAsync)).toBeLessThan(getFirstCallOrder(Speech.speak));
});

test('an immediate stop reaches the engine after its utterance', async () => {
  iosSpeaker.speak(UTTERANCE, {});
  iosSpeaker.stop();
  await flushPromises();
  expect(getLastCallOrder(Speech.speak)).toBeLessThan(getLastCallOrder(Speech.stop));
});

test.each([
  [0.7, 0.85],
  [1, 1],
  [1.3, 1.15],
])('maps rate %d to %d', async (rate, expected) => {
  iosSpeaker.speak({ ...UTTERANCE, rate }, {});
  await flushPromises();
  expect(Speech.speak.mock.lastCall[1].rate).toBeCloseTo(expected);
});

test('omits novelty voices and prefers premium ones', async () => {
  const identifiers = [
    'com.apple.speech.synthesis.voice.Zarvox',
    'com.apple.eloquence.en-US.Grandpa',
    'com.apple.voice.compact.en-US.Samantha',
    'com.apple.voice.premium.en-US.Ava',
  ];
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier, language: 'en-US', quality: 'Default' })),
  );
  expect(await iosSpeaker.listVoices()).toMatchObject([
    { id: identifiers[2], isPreferred: false },
    { id: identifiers[3], isPreferred: true },
  ]);
});
