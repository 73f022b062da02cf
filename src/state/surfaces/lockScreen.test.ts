import { EXERCISES } from '@/content/exercises';
import { getTranslator } from '@/i18n';

import { advanceTime, getSession, relaunchApp } from '../../../test/appHarness';
import { launchWithSurfaces } from '../../../test/surfaceHarness';
import { startSession } from '../session/start';
import { sendPlayerCommand } from '../session/store';

const FIRST_EXERCISE = EXERCISES.find(({ bilateral }) => !bilateral);
const SECOND_EXERCISE = EXERCISES.find(({ bilateral }) => bilateral);
const ITEMS = [FIRST_EXERCISE, SECOND_EXERCISE].map(({ id }) => ({
  exerciseId: id,
  seconds: 30,
  restSeconds: 10,
}));
/** The fake announcement and the 3-2-1. */
const LEAD_IN_MS = 5000;

let app;
const getContent = () => app.getRecorded().lockScreen;
const getTitle = (exercise) => getTranslator().t(exercise.titleKey);

beforeEach(async () => {
  app = await launchWithSurfaces();
  await startSession({ kind: 'quick', items: ITEMS });
});

test('shows fixed seconds during the announcement', () => {
  expect(getContent()).toMatchObject({
    exerciseTitle: getTitle(FIRST_EXERCISE),
    stepText: '1/2',
    statusText: 'Get ready',
    fixedTimeText: '0:30',
    timer: undefined,
  });
});

test('hands the work interval to the system, and goes stale a second after it', async () => {
  await advanceTime(LEAD_IN_MS);
  const now = Date.now();
  expect(getContent()).toMatchObject({
    timer: { startsAt: now, endsAt: now + 30_000 },
    staleAt: now + 31_000,
  });
});

test('sends no update for the ticks within a phase', async () => {
  await advanceTime(LEAD_IN_MS);
  const showSession = jest.spyOn(app.services.lockScreen, 'showSession');
  await advanceTime(29_000);
  expect(showSession).not.toHaveBeenCalled();
});

test('names the next exercise during a rest', async () => {
  await advanceTime(LEAD_IN_MS + 30_000);
  expect(getContent()).toMatchObject({
    exerciseTitle: getTitle(SECOND_EXERCISE),
    statusText: 'Rest · Up next',
  });
});

test('skip advances to the next exercise', () => {
  app.pressButton('skip');
  expect(getSession().player.stepIndex).toBe(1);
  expect(getContent()).toMatchObject({ stepText: '2/2', statusText: 'Get ready · Left side' });
});

test('pause freezes the countdown, offers Resume and never goes stale', async () => {
  await advanceTime(LEAD_IN_MS + 12_000);
  app.pressButton('pause');
  expect(getContent()).toMatchObject({
    fixedTimeText: '0:18',
    timer: undefined,
    staleAt: undefined,
    buttons: [
      { command: 'resume', label: 'Resume' },
      { command: 'skip', label: 'Skip' },
    ],
  });
});

test('answers a Pause that arrives while paused with the current state', () => {
  app.services.interruptions.emit();
  app.store.setState({ lockScreen: null });
  app.pressButton('pause');
  expect(getContent().statusText).toBe('Paused');
});

test('is hidden when the session is stopped', () => {
  sendPlayerCommand('stop');
  expect(getContent()).toBeNull();
});

test('removes the activity of a killed process at launch', async () => {
  const lockScreen = {
    showSession: jest.fn(),
    hideSession: jest.fn(),
    addCommandListener: jest.fn(),
  };
  await relaunchApp({ ...app.services, lockScreen });
  expect(lockScreen.hideSession).toHaveBeenCalledTimes(1);
});
