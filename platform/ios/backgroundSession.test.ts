import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';

import { iosBackgroundSession } from './backgroundSession';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

let player;

async function applyMode(mode, soundOn = true) {
  iosBackgroundSession.applyState({ mode, soundOn });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
});

afterEach(() => applyMode('off'));

test('plays an audible loop that leaves the audio session active', async () => {
  await applyMode('running');
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
  expect(player).toMatchObject({ loop: true, volume: 0.5 });
});

test('mutes the loop when sounds are off', async () => {
  await applyMode('running', false);
  expect(player.volume).toBe(0);
});

test('plays on resume after a call made play() throw', async () => {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  for (const mode of ['running', 'paused', 'running']) await applyMode(mode);
  expect(player.play).toHaveLastReturnedWith(undefined);
});

test('frees the player during a pause, so the end of a call cannot restart it', async () => {
  await applyMode('running');
  await applyMode('paused');
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('frees the player and the audio session at the end', async () => {
  await applyMode('running');
  await applyMode('off');
  expect(player.release).toHaveBeenCalledTimes(1);
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});
