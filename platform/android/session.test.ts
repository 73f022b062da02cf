import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppRegistry } from 'react-native';

import { registerSessionTask, serviceBackgroundSession } from './backgroundSession';
import { notificationLockScreen } from './lockScreen';
import { HandsFree } from '../../modules/hands-free/androidModule';

jest.mock('../../modules/hands-free/androidModule', () => ({
  HandsFree: {
    startSessionService: jest.fn(async () => {}),
    stopSessionService: jest.fn(),
    setNotification: jest.fn(),
  },
}));

const CONTENT = {
  exerciseTitle: 'Chin tuck',
  stepText: '2/6',
  statusText: '',
  fixedTimeText: '0:18',
  buttons: [{ command: 'skip', label: 'Skip' }],
};

const getNotification = () => HandsFree.setNotification.mock.lastCall[0];

/** Returns a mock that is called when the headless task finishes. */
function startSessionTask() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerSessionTask();
  serviceBackgroundSession.applyState({ mode: 'running' });
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  const onFinish = jest.fn();
  provideTask()().then(onFinish);
  return onFinish;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['paused', 0],
  ['off', 1],
])('mode %s ends the service and its task %d times', async (mode, expectedCount) => {
  const onFinish = startSessionTask();
  serviceBackgroundSession.applyState({ mode });
  await flushPromises();
  expect(onFinish).toHaveBeenCalledTimes(expectedCount);
  expect(HandsFree.stopSessionService).toHaveBeenCalledTimes(expectedCount);
});

test('the notification counts down while a timer runs', () => {
  notificationLockScreen.showSession({ ...CONTENT, timer: { startsAt: 0, endsAt: 18_000 } });
  expect(getNotification()).toMatchObject({ title: 'Chin tuck', text: '2/6', timerEndsAt: 18_000 });
});

test('the notification shows fixed seconds while paused', () => {
  notificationLockScreen.showSession({ ...CONTENT, statusText: 'Paused' });
  expect(getNotification()).toMatchObject({ text: '2/6 · Paused · 0:18', timerEndsAt: null });
});

test('the notification has no buttons or countdown during the closing words', () => {
  notificationLockScreen.showSession({ ...CONTENT, timer: { startsAt: 0, endsAt: 18_000 } });
  notificationLockScreen.hideSession();
  expect(getNotification()).toMatchObject({ title: 'Done', timerEndsAt: null, buttons: [] });
});
