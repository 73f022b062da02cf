import { createPlayer, createProgress, reducePlayer } from '@/domain/player/reducer';
import { getNextDeadline } from '@/domain/player/schedule';

export function createStep(overrides = {}) {
  return {
    exerciseId: 'chinTuck',
    sideSeconds: 30,
    sideCount: 1,
    restSeconds: 10,
    kind: 'effort',
    tempo: { moveSeconds: 1, holdSeconds: 5, returnSeconds: 1, relaxSeconds: 3 },
    ...overrides,
  };
}

/** Runs the pure player on a manual clock, and records each effect with its time. */
export function createPlayerDriver(plan) {
  const driver = {
    now: 0,
    state: createPlayer(createProgress(plan), 0),
    effects: [],
    sendEvent(type, details = {}) {
      const { state, effects } = reducePlayer(driver.state, { type, ...details }, driver.now);
      driver.state = state;
      driver.effects.push(...effects.map((effect) => ({ ...effect, at: driver.now })));
      return effects;
    },
    endAnnouncement: () =>
      driver.sendEvent('announcementEnded', { announcementId: driver.state.announcementId }),
    /** Ticks at every deadline, as the runner does. */
    runFor(durationMs) {
      const endTime = driver.now + durationMs;
      while (driver.now < endTime) {
        driver.now = Math.min(endTime, getNextDeadline(driver.state) ?? endTime);
        driver.sendEvent('tick');
      }
    },
    /** Moves the clock with no tick on the way, as a freeze or a clock change does. */
    jumpClock(deltaMs) {
      driver.now += deltaMs;
      return driver.sendEvent('tick');
    },
    startWork() {
      driver.endAnnouncement();
      driver.runFor(3000);
    },
    listCues: () =>
      driver.effects.filter(({ cue }) => cue).map(({ cue, at }) => `${cue}@${at / 1000}`),
  };
  driver.sendEvent('resume');
  return driver;
}
