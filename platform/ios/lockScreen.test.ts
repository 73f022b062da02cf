import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { liveActivityLockScreen } from './lockScreen';

jest.mock('./SessionActivity', () => ({}));
jest.mock('expo-widgets', () => {
  const factory = { start: jest.fn(), getInstances: jest.fn() };
  return { createLiveActivity: () => factory, addUserInteractionListener: jest.fn() };
});

const factory = createLiveActivity();
const activity = { update: jest.fn(), end: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  factory.start.mockReturnValue(activity);
  factory.getInstances.mockReturnValue([activity]);
});

afterEach(() => liveActivityLockScreen.hideSession());

test('starts one activity and then updates it with its stale date', () => {
  liveActivityLockScreen.showSession({ staleAt: 1000 });
  liveActivityLockScreen.showSession({ staleAt: 2000 });
  expect(factory.start).toHaveBeenCalledTimes(1);
  expect(activity.update).toHaveBeenCalledWith(expect.anything(), new Date(2000));
});

test('tries again at the next phase when iOS refuses the start', () => {
  factory.start.mockImplementationOnce(() => {
    throw new Error('Target is not foreground');
  });
  liveActivityLockScreen.showSession({});
  liveActivityLockScreen.showSession({});
  expect(factory.start).toHaveBeenCalledTimes(2);
});

test('ends an activity that this process did not start', () => {
  liveActivityLockScreen.hideSession();
  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('forwards only known button targets', () => {
  const listener = jest.fn();
  liveActivityLockScreen.addCommandListener(listener);
  const [emitInteraction] = addUserInteractionListener.mock.lastCall;
  for (const target of ['skip', 'stop']) emitInteraction({ target });
  expect(listener.mock.calls).toEqual([['skip']]);
});
