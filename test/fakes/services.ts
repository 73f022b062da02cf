import { randomUUID } from 'node:crypto';

import { createFakeSpeaker } from './speaker';
import { createSqlConnection } from './sqlConnection';

/** One fake phone. Its database and flags outlive a relaunch of the app. */
export async function createFakeServices(overrides = {}) {
  const connection = await createSqlConnection();
  const flagValues = new Map<string, string>();
  const foregroundListeners = new Set<() => void>();
  const services = {
    connection,
    openSqlConnection: async () => connection,
    speaker: createFakeSpeaker(),
    clock: {
      utcOffsetMinutes: 0,
      now: () => Date.now(),
      getUtcOffsetMinutes: () => services.clock.utcOffsetMinutes,
    },
    device: {
      locale: { localeTags: ['en-GB'], firstWeekday: 1, uses24HourClock: true },
      emitForeground: () => foregroundListeners.forEach((listener) => listener()),
      getLocale: () => services.device.locale,
      isScreenReaderEnabled: async () => false,
      createUuid: () => randomUUID(),
      isInBackground: () => false,
      addForegroundListener: (listener) => foregroundListeners.add(listener),
    },
    flags: {
      getItem: async (key) => flagValues.get(key) ?? null,
      setItem: async (key, value) => void flagValues.set(key, value),
      removeItem: async (key) => void flagValues.delete(key),
    },
    cues: {
      prepare: jest.fn(async () => {}),
      playSound: jest.fn(),
      vibrate: jest.fn(),
      release: jest.fn(),
    },
    interruptions: {
      emit: () => {},
      addListener(listener) {
        services.interruptions.emit = listener;
      },
    },
    ...overrides,
  };
  return services;
}
