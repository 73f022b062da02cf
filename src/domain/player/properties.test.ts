import fc from 'fast-check';

import { createPlayerDriver, createStep } from '../../../test/playerDriver';
import { getPlannedSeconds } from '../plan';
import { getSide, getSideRemainingMs, isTimerRunning } from './selectors';
import { summarizeProgress } from './summary';

const planArbitrary = fc
  .array(
    fc.record({
      sideSeconds: fc.integer({ min: 10, max: 40 }),
      sideCount: fc.constantFrom(1, 2),
      restSeconds: fc.constantFrom(0, 5),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((steps) => [...steps.map(createStep), createStep({ restSeconds: 0 })]);

const actionArbitrary = fc.oneof(
  { weight: 40, arbitrary: fc.record({ clockDeltaMs: fc.integer({ min: 200, max: 3000 }) }) },
  { weight: 2, arbitrary: fc.record({ clockDeltaMs: fc.integer({ min: -90_000, max: 90_000 }) }) },
  // An age above 0 is a late callback. An announcement that draws no callback is a missing one.
  { weight: 12, arbitrary: fc.record({ callbackAge: fc.constantFrom(0, 0, 1, 2) }) },
  { weight: 4, arbitrary: fc.record({ command: fc.constant('resume') }) },
  {
    weight: 2,
    arbitrary: fc.record({
      command: fc.constantFrom('pause', 'interrupt', 'skip', 'drop', 'pause', 'skip', 'stop'),
    }),
  },
);

/** Calls `createCheck(plan)` once per random run, and its result after each action. */
function checkRandomRuns(createCheck) {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 100, maxLength: 200 });
  fc.assert(
    fc.property(planArbitrary, actionsArbitrary, (plan, actions) => {
      const driver = createPlayerDriver(plan);
      const checkAction = createCheck(plan);
      for (const action of actions) {
        const previous = driver.state;
        driver.now += action.clockDeltaMs ?? 0;
        const effects =
          'callbackAge' in action
            ? driver.sendEvent('announcementEnded', {
                announcementId: previous.announcementId - action.callbackAge,
              })
            : driver.sendEvent(action.command ?? 'tick');
        checkAction({ action, previous, state: driver.state, effects });
      }
    }),
  );
}

test('no timer starts before its announcement ends', () => {
  checkRandomRuns(() => {
    let isSpeaking = true;
    return ({ action, state, effects }) => {
      if (action.callbackAge === 0) isSpeaking = false;
      if (effects.some(({ type }) => type === 'announce')) isSpeaking = true;
      expect(isSpeaking && isTimerRunning(state)).toBe(false);
    };
  });
});

test('no cue repeats', () => {
  checkRandomRuns(() => {
    const playedCues = new Set();
    return ({ state, effects }) => {
      for (const { cue } of effects.filter(({ type }) => type === 'cue')) {
        // Resume replays the countdown and the start cue, under a new announcementId.
        const occurrences = {
          countdown: [state.announcementId, Math.floor(state.phaseElapsedMs / 1000)],
          start: state.announcementId,
          ending: Math.ceil(getSideRemainingMs(state) / 1000),
        };
        const key = JSON.stringify([cue, state.stepIndex, getSide(state), occurrences[cue]]);
        expect(playedCues.has(key)).toBe(false);
        playedCues.add(key);
      }
    };
  });
});

test('one event plays at most one cue', () => {
  checkRandomRuns(() => ({ effects }) => {
    expect(effects.filter(({ type }) => type === 'cue').length).toBeLessThanOrEqual(1);
  });
});

test('seconds done never exceed seconds planned', () => {
  checkRandomRuns((plan) => ({ state }) => {
    const { secondsDone, secondsPlanned } = summarizeProgress(state);
    expect(secondsDone).toBeLessThanOrEqual(Math.min(secondsPlanned, getPlannedSeconds(plan)));
  });
});

test('credited time never exceeds the time that passed with a timer running', () => {
  const sumCreditedMs = ({ steps }) =>
    steps.reduce((sum, step) => sum + step.workMs + step.restMs, 0);
  checkRandomRuns(() => ({ action, previous, state }) => {
    const limitMs = isTimerRunning(previous) ? Math.max(0, action.clockDeltaMs ?? 0) : 0;
    expect(sumCreditedMs(state) - sumCreditedMs(previous)).toBeLessThanOrEqual(limitMs);
  });
});
