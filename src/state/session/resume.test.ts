import { router } from 'expo-router';

import {
  advanceTime,
  getSession,
  launchApp,
  readSessionLogs,
  relaunchApp,
} from '../../../test/appHarness';
import { enrollInProgram } from '../enrollments';
import { activateProgram } from '../navigation';
import { endResumableSession } from './recovery';
import { resumeSession, startSession, startTodayWorkout } from './start';
import { sendPlayerCommand, useSessionStore } from './store';

const MINUTE_MS = 60_000;

let sessionId;

beforeEach(async () => {
  const services = await launchApp();
  await enrollInProgram('gentleStart');
  await startTodayWorkout();
  await advanceTime(2 * MINUTE_MS);
  sessionId = getSession().header.id;
  await relaunchApp(services);
});

test('an offer that outlasts its 30 minutes on screen resumes the session that it shows', async () => {
  await advanceTime(31 * MINUTE_MS);
  await resumeSession();
  expect(getSession().header.id).toBe(sessionId);
});

test('a double tap resumes once', async () => {
  expect(await Promise.all([resumeSession(), resumeSession()])).toEqual([
    'started',
    'alreadyRunning',
  ]);
});

test('a session that is being ended is not resumed', async () => {
  await Promise.all([endResumableSession(), resumeSession()]);
  expect(getSession()).toBeNull();
});

test('a session that is being resumed is not ended', async () => {
  await Promise.all([resumeSession(), endResumableSession()]);
  expect(await readSessionLogs()).toEqual([]);
});

test('starting the interrupted program day resumes it', async () => {
  await startSession({ kind: 'program', programId: 'gentleStart', dayIndex: 1 });
  expect(getSession().header.id).toBe(sessionId);
});

test('starting a program over saves the interrupted day and withdraws the offer', async () => {
  jest.spyOn(router, 'dismissTo').mockImplementation(() => undefined);
  await activateProgram('gentleStart');
  expect(await readSessionLogs()).toMatchObject([{ id: sessionId, completed: false }]);
  expect(useSessionStore.getState().resumable).toBeNull();
});

test('a session that is paused twice and stopped ended at the first pause', async () => {
  await resumeSession();
  const pausedAt = Date.now();
  sendPlayerCommand('pause');
  await advanceTime(10 * MINUTE_MS);
  sendPlayerCommand('pause');
  sendPlayerCommand('stop');
  expect(await readSessionLogs()).toMatchObject([{ endedAt: pausedAt }]);
});
