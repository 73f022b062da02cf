import { getCurrentSegment } from './schedule';
import { getRemainingSeconds, getSide } from './selectors';
import { summarizeProgress } from './summary';
import { createPlayerDriver, createStep } from '../../../test/playerDriver';

const LAST_STEP = createStep({ restSeconds: 0 });

function startWorking(firstStepOverrides = {}) {
  const driver = createPlayerDriver([createStep(firstStepOverrides), LAST_STEP]);
  driver.startWork();
  return driver;
}

describe('announcements', () => {
  test('no timer starts however long the announcement takes', () => {
    const driver = createPlayerDriver([LAST_STEP]);
    driver.runFor(600_000);
    expect(driver.state.phase).toBe('announce');
  });

  test('cutting the announcement starts the countdown', () => {
    const driver = createPlayerDriver([LAST_STEP]);
    expect(driver.sendEvent('cutAnnouncement')).toEqual([
      { type: 'stopSpeech' },
      { type: 'cue', cue: 'countdown' },
    ]);
  });

  test('a late callback from an earlier announcement changes nothing', () => {
    const driver = createPlayerDriver([createStep(), LAST_STEP]);
    const { announcementId } = driver.state;
    driver.sendEvent('skip');
    driver.sendEvent('announcementEnded', { announcementId });
    expect(driver.state.phase).toBe('announce');
  });

  test('a bilateral step announces the switch between its sides', () => {
    const driver = startWorking({ sideCount: 2 });
    expect(getSide(driver.state)).toBe('left');
    driver.runFor(30_000);
    expect([driver.state.phase, getSide(driver.state), driver.state.stepIndex]).toEqual([
      'switch',
      'right',
      0,
    ]);
  });
});

describe('pausing', () => {
  test.each(['pause', 'interrupt'])('after %s, the timer waits for the user', (command) => {
    const driver = startWorking();
    driver.runFor(12_000);
    driver.sendEvent(command);
    driver.runFor(600_000);
    expect(getRemainingSeconds(driver.state, driver.now)).toBe(18);
  });

  test('resume replays the instruction', () => {
    const driver = startWorking();
    driver.sendEvent('pause');
    expect(driver.sendEvent('resume')).toContainEqual({ type: 'announce' });
  });

  test('resume restarts the repetition with the time that was left', () => {
    const driver = startWorking();
    driver.runFor(13_000);
    driver.sendEvent('pause');
    driver.sendEvent('resume');
    driver.startWork();
    expect([
      getCurrentSegment(driver.state).phase,
      getRemainingSeconds(driver.state, driver.now),
    ]).toEqual(['move', 17]);
  });

  test('a paused rest continues with the time that was left', () => {
    const driver = startWorking();
    driver.runFor(34_000);
    driver.sendEvent('pause');
    driver.sendEvent('resume');
    expect([driver.state.phase, getRemainingSeconds(driver.state, driver.now)]).toEqual([
      'rest',
      6,
    ]);
  });

  test('resuming a rest replays its cue', () => {
    const driver = startWorking();
    driver.runFor(34_000);
    driver.sendEvent('pause');
    expect(driver.sendEvent('resume')).toContainEqual({ type: 'cue', cue: 'rest' });
  });
});

describe('wall-clock timing', () => {
  test('with a tick every 1.3 s, 30 s still lasts 30 s', () => {
    const driver = startWorking();
    for (let index = 0; index < 24; index += 1) driver.jumpClock(1300);
    expect(driver.state.steps[0]).toMatchObject({ workMs: 30_000, restMs: 1200 });
  });

  test('a freeze credits the running timer and its rest, and nothing after them', () => {
    const driver = startWorking();
    driver.jumpClock(600_000);
    expect(summarizeProgress(driver.state).secondsDone).toBe(40);
  });

  test('a freeze ends with the next announcement and no missed cue', () => {
    expect(startWorking().jumpClock(600_000)).toEqual([{ type: 'announce' }]);
  });

  test('a freeze on the left side earns nothing for the right side', () => {
    const driver = startWorking({ sideCount: 2 });
    driver.jumpClock(600_000);
    expect(summarizeProgress(driver.state).secondsDone).toBe(30);
  });

  test('a freeze during the countdown earns nothing', () => {
    const driver = createPlayerDriver([LAST_STEP]);
    driver.endAnnouncement();
    driver.jumpClock(600_000);
    expect(driver.state).toMatchObject({ phase: 'work', phaseElapsedMs: 0 });
  });

  test('a clock set backwards adds no time to the countdown', () => {
    const driver = startWorking();
    driver.runFor(10_000);
    driver.jumpClock(-3_600_000);
    expect(getRemainingSeconds(driver.state, driver.now)).toBe(20);
  });
});

describe('skipping and stopping', () => {
  test('a skip forfeits both sides and removes the rest from the plan', () => {
    const driver = startWorking({ sideCount: 2 });
    driver.runFor(10_000);
    driver.sendEvent('skip');
    expect(summarizeProgress(driver.state)).toMatchObject({
      secondsDone: 10,
      secondsPlanned: 90,
      skippedCount: 1,
    });
  });

  test('a skipped rest leaves the plan and is not counted as a skip', () => {
    const driver = startWorking();
    driver.runFor(32_000);
    driver.sendEvent('skip');
    expect(summarizeProgress(driver.state)).toMatchObject({
      secondsDone: 32,
      secondsPlanned: 62,
      skippedCount: 0,
    });
  });

  test('a double tap on skip acts once', () => {
    const driver = startWorking();
    driver.sendEvent('skip');
    driver.runFor(150);
    driver.sendEvent('skip');
    expect(driver.state).toMatchObject({ stepIndex: 1, phase: 'announce' });
  });

  test('a skip that wakes a frozen app does not skip the unannounced step', () => {
    const driver = startWorking();
    driver.now += 600_000;
    driver.sendEvent('skip');
    expect(driver.state).toMatchObject({ stepIndex: 1, phase: 'announce' });
  });

  test('dropping a painful exercise does not cost the session', () => {
    const driver = startWorking({ sideSeconds: 180 });
    driver.runFor(2000);
    driver.sendEvent('drop');
    driver.startWork();
    driver.runFor(30_000);
    expect(summarizeProgress(driver.state)).toMatchObject({
      secondsPlanned: 32,
      completed: true,
      skippedCount: 0,
    });
  });

  test.each([
    [79_999, false],
    [80_000, true],
  ])('stopping a 100 s session at %i ms gives completed %s', (durationMs, completed) => {
    const driver = createPlayerDriver([createStep({ sideSeconds: 100, restSeconds: 0 })]);
    driver.startWork();
    driver.runFor(durationMs);
    driver.sendEvent('stop');
    expect(summarizeProgress(driver.state).completed).toBe(completed);
  });
});
