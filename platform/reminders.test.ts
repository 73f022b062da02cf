import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from './reminders';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Reminders' };
const TAP = { notification: { request: { identifier: 'reminder-1' } } };

let mockSystem;

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  scheduleNotificationAsync: async (request) =>
    mockSystem.requests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockSystem.requests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockSystem.requests.clear(),
  dismissNotificationAsync: jest.fn(),
  setNotificationChannelAsync: async (_, channel) => (mockSystem.channel = channel),
  getNotificationChannelAsync: async () => mockSystem.channel,
  getPermissionsAsync: async () => mockSystem.permissions,
  requestPermissionsAsync: async () => (mockSystem.channelAtPrompt = mockSystem.channel),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.emitResponse = listener;
    return { remove: () => (mockSystem.emitResponse = null) };
  },
}));

function listTriggers() {
  return [...mockSystem.requests.values()].map(({ trigger }) => trigger);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockSystem = { requests: new Map(), channel: null, lastResponse: null };
});

test.each([
  ['Sunday', 0, 1],
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
])('%s maps from weekday %i to %i', async (_, weekday, expected) => {
  await reminders.schedule('09:05', [weekday], TEXT);
  expect(listTriggers()).toEqual([
    { type: 'weekly', channelId: 'reminders', weekday: expected, hour: 9, minute: 5 },
  ]);
});

test('scheduling replaces the earlier triggers', async () => {
  await reminders.schedule('18:30', [0, 1, 5], TEXT);
  await reminders.schedule('09:00', [1, 3], TEXT);
  expect(listTriggers()).toMatchObject([
    { weekday: 2, hour: 9 },
    { weekday: 4, hour: 9 },
  ]);
});

test('cancelAll removes triggers and delivered reminders', async () => {
  await reminders.schedule('09:00', [1], TEXT);
  await reminders.cancelAll();
  expect(listTriggers()).toEqual([]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

test.each([
  ['an allowed app', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'iOS before the prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android 13 before the prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'Android 13 with notifications off',
    { status: 'denied', granted: true, canAskAgain: true },
    'denied',
  ],
])('maps the permission of %s', async (_, permissions, expected) => {
  mockSystem.permissions = permissions;
  expect(await reminders.permission()).toBe(expected);
});

test('a blocked Android channel counts as denied', async () => {
  mockSystem.permissions = { status: 'granted', granted: true };
  mockSystem.channel = { importance: Notifications.AndroidImportance.NONE };
  expect(await reminders.permission()).toBe('denied');
});

test('the Android channel exists before the prompt', async () => {
  await reminders.requestPermission(TEXT);
  expect(mockSystem.channelAtPrompt).toMatchObject({ name: 'Reminders' });
});

test('the tap that launched the app is reported once', () => {
  const listener = jest.fn();
  mockSystem.lastResponse = TAP;
  const unsubscribe = reminders.addTapListener(listener);
  unsubscribe();
  reminders.addTapListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('only taps on reminders are reported', () => {
  const listener = jest.fn();
  reminders.addTapListener(listener);
  mockSystem.emitResponse({ notification: { request: { identifier: 'session' } } });
  mockSystem.emitResponse(TAP);
  expect(listener).toHaveBeenCalledTimes(1);
});
