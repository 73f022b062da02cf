import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';

import { iosBackgroundSession } from './backgroundSession';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

let player;

async function applyMode(mode, soundOn = true) {
  iosBackgroundSession.applyState({ mode, soundOn });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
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

describe('after a call made play() throw', () => {
  beforeEach(async () => {
    player.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });
    await applyMode('running');
  });

  test('plays a second later', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    expect(player.play).toHaveLastReturnedWith(undefined);
  });

  test('does not retry during a pause', async () => {
    await applyMode('paused');
    await jest.advanceTimersByTimeAsync(1000);
    expect(player.play).toHaveBeenCalledTimes(1);
  });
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
