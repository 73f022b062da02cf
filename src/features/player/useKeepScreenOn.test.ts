import { setImmediate as flushPromises } from 'node:timers/promises';

import { renderHook } from '@testing-library/react-native';

import { useKeepScreenOn } from './useKeepScreenOn';

const mockTags = new Set();
let mockActivity;

// Behaves like the Android module: both calls throw with no activity.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockTags.size === 0) mockActivity.keepsScreenOn = true;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    mockActivity.keepsScreenOn = false;
    mockTags.delete(tag);
  },
}));

async function renderEnabledHook() {
  mockActivity = { keepsScreenOn: false };
  const hook = renderHook(useKeepScreenOn, { initialProps: true });
  await flushPromises();
  return hook;
}

test('a pause lets the screen turn off', async () => {
  const { rerender } = await renderEnabledHook();
  rerender(false);
  await flushPromises();

  expect(mockActivity.keepsScreenOn).toBe(false);
});

test('a resume just after a pause keeps the screen on', async () => {
  const { rerender } = await renderEnabledHook();
  rerender(false);
  rerender(true);
  await flushPromises();

  expect(mockActivity.keepsScreenOn).toBe(true);
});

test('a new activity keeps the screen on after the previous one was destroyed', async () => {
  const { unmount } = await renderEnabledHook();
  mockActivity = null;
  unmount();
  await flushPromises();
  await renderEnabledHook();

  expect(mockActivity.keepsScreenOn).toBe(true);
});
