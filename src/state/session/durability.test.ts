import fc from 'fast-check';

import {
  advanceTime,
  completeTodayWorkout,
  getSession,
  launchApp,
  readSessionLogs,
  relaunchApp,
} from '../../../test/appHarness';
import { enrollInProgram } from '../enrollments';
import { getTodayWorkout } from '../todayWorkout';
import { startSession, startTodayWorkout } from './start';
import { sendPlayerCommand, useSessionStore } from './store';

const RESUME_WINDOW_MS = 30 * 60_000;
const SAVE_STATEMENTS = [
  'begin',
  'delete from "checkpoints"',
  'insert into "session_logs"',
  'insert into "enrollments"',
  'commit',
];

let services;

async function launchEnrolledApp() {
  services = await launchApp();
  await enrollInProgram('gentleStart');
}

async function runUntil(isReached) {
  await startTodayWorkout();
  while (!isReached(getSession().player)) await advanceTime(500);
  await advanceTime(0);
}

async function readOutcome() {
  return {
    logCount: (await readSessionLogs()).length,
    currentDay: getTodayWorkout().enrollment.currentDay,
  };
}

function getResumable() {
  return useSessionStore.getState().resumable;
}

beforeEach(launchEnrolledApp);

describe('after the app is killed', () => {
  test.each(['announce', 'countdown', 'work', 'switch', 'rest'])(
    'in phase %s, the resumed session gives one log and one advance',
    async (phase) => {
      await runUntil((player) => player.phase === phase);
      const { id } = getSession().header;
      await relaunchApp(services, 60_000);
      expect(await completeTodayWorkout()).toBe(id);
      expect(await readOutcome()).toEqual({ logCount: 1, currentDay: 2 });
    },
  );

  test('the checkpoint is at most 3 s old', async () => {
    await runUntil((player) => player.steps[0].workMs >= 20_000);
    await relaunchApp(services);
    expect(getResumable().progress.steps[0].workMs).toBeGreaterThanOrEqual(17_000);
  });

  test.each([
    [RESUME_WINDOW_MS, true],
    [RESUME_WINDOW_MS + 1, false],
  ])('for %i ms, resumable is %s', async (downtimeMs, expected) => {
    await runUntil((player) => player.phase === 'rest');
    sendPlayerCommand('pause');
    await advanceTime(0);
    await relaunchApp(services, downtimeMs);
    expect(getResumable() !== null).toBe(expected);
  });

  test('for a day, a short session is saved as partial', async () => {
    await runUntil((player) => player.stepIndex === 1);
    await relaunchApp(services, 86_400_000);
    expect(await readSessionLogs()).toMatchObject([{ completed: false, localDate: '2027-01-07' }]);
  });

  test('for a day, a session past 80% advances the program', async () => {
    await runUntil((player) => player.steps.at(-1).workMs > 9000);
    await relaunchApp(services, 86_400_000);
    expect(await readOutcome()).toEqual({ logCount: 1, currentDay: 2 });
  });

  test('starting another session saves the interrupted one first', async () => {
    await runUntil((player) => player.stepIndex === 1);
    await relaunchApp(services);
    await startSession({
      kind: 'quick',
      items: [{ exerciseId: 'chinTuck', seconds: 10, restSeconds: 0 }],
    });
    expect(await readSessionLogs()).toMatchObject([{ source: 'program', completed: false }]);
  });
});

describe.each(SAVE_STATEMENTS)('when `%s` fails', (statement) => {
  beforeEach(async () => {
    await runUntil((player) => player.steps.at(-1).workMs > 9000);
    services.connection.failWhen = (sql) => sql.startsWith(statement);
    await advanceTime(300_000);
    services.connection.failWhen = () => false;
  });

  test('the failure is reported and nothing is half written', async () => {
    expect([getSession().status, await readOutcome()]).toEqual([
      'saveFailed',
      { logCount: 0, currentDay: 1 },
    ]);
  });

  test('a double tap on Retry saves the session once', async () => {
    getSession().retrySave();
    getSession().retrySave();
    await advanceTime(0);
    expect([getSession().status, await readOutcome()]).toEqual([
      'saved',
      { logCount: 1, currentDay: 2 },
    ]);
  });

  test('a later launch saves the session from its checkpoint', async () => {
    await relaunchApp(services, 3_600_000);
    expect(await readOutcome()).toEqual({ logCount: 1, currentDay: 2 });
  });
});

test('a session writes at most one log, whatever happens to it', async () => {
  const actions = {
    tick: () => advanceTime(20_000),
    freeze: () => jest.setSystemTime(Date.now() + 120_000),
    setClockBack: () => jest.setSystemTime(Date.now() - 120_000),
    call: () => services.interruptions.emit(),
    pause: () => sendPlayerCommand('pause'),
    resume: () => sendPlayerCommand('resume'),
    skip: () => sendPlayerCommand('skip'),
    stop: () => sendPlayerCommand('stop'),
    lateCallback: () => services.speaker.utterances.at(-2)?.callbacks.onDone(),
    killEngine: () => Object.assign(services.speaker, { mode: 'dead' }),
    relaunch: async () => {
      await relaunchApp(services);
      if (getResumable()) await startTodayWorkout();
    },
  };
  const namesArbitrary = fc.array(fc.constantFrom('tick', 'tick', ...Object.keys(actions)), {
    minLength: 10,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(namesArbitrary, async (names) => {
      await launchEnrolledApp();
      await startTodayWorkout();
      await advanceTime(10_000);
      for (const name of names) await actions[name]();
      await relaunchApp(services, 86_400_000);
      expect(await readSessionLogs()).toHaveLength(1);
    }),
    { numRuns: 40 },
  );
});
