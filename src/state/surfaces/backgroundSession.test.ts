import { advanceTime, getSession } from '../../../test/appHarness';
import { launchWithSurfaces } from '../../../test/surfaceHarness';
import { startTodayWorkout } from '../session/start';
import { sendPlayerCommand } from '../session/store';
import { updateSettings } from '../settings';
import { speakWithWatchdog } from '../voice/watchdog';

const PAUSE_TIMEOUT_MS = 30 * 60_000;

let app;
const getMode = () => app.getRecorded().background.mode;

async function leaveEveryStep(command) {
  while (getSession().player.phase !== 'ended') {
    await advanceTime(500);
    sendPlayerCommand(command);
  }
}

beforeEach(async () => {
  app = await launchWithSurfaces();
  await startTodayWorkout();
});

test('runs from the first announcement', () => {
  expect(app.getRecorded().background).toEqual({ mode: 'running', soundOn: true });
});

test('follows the sound setting', async () => {
  await updateSettings({ soundOn: false });
  await advanceTime(3000);
  expect(app.getRecorded().background.soundOn).toBe(false);
});

test('pauses for a call', () => {
  app.services.interruptions.emit();
  expect(getMode()).toBe('paused');
});

test('stops when other speech cuts off the closing words', async () => {
  await leaveEveryStep('skip');
  speakWithWatchdog({ text: 'A sample', rate: 1, language: 'en' }, () => undefined);
  await advanceTime(0);
  expect(getMode()).toBe('off');
});

test('keeps running during the closing words', async () => {
  await leaveEveryStep('skip');
  expect(getMode()).toBe('running');
});

test.each([
  ['completion', () => advanceTime(15 * 60_000)],
  ['a stop', () => sendPlayerCommand('stop')],
  ['a stop while paused', () => ['pause', 'stop'].forEach(sendPlayerCommand)],
  ['skipping every exercise', () => leaveEveryStep('skip')],
  ['dropping every exercise', () => leaveEveryStep('drop')],
  [
    'a failed save',
    () => {
      app.services.connection.failWhen = () => true;
      sendPlayerCommand('stop');
    },
  ],
  [
    'a 30-minute pause',
    () => {
      sendPlayerCommand('pause');
      return advanceTime(PAUSE_TIMEOUT_MS);
    },
  ],
])('releases everything after %s', async (_, leaveSession) => {
  await leaveSession();
  await advanceTime(3000);
  expect(app.getRecorded()).toMatchObject({ background: { mode: 'off' }, lockScreen: null });
});

test('runs again on a resume after the pause timeout', async () => {
  sendPlayerCommand('pause');
  await advanceTime(PAUSE_TIMEOUT_MS);
  sendPlayerCommand('resume');
  expect(app.getRecorded()).toMatchObject({
    background: { mode: 'running' },
    lockScreen: { stepNumber: 1 },
  });
});
