import { EXERCISES } from '@/content/exercises';

import { getClipTiming } from './clipTiming';
import { createPlayerDriver, createStep } from '../../../test/playerDriver';

/** Work starts at 3 s. */
function runOneStep(overrides, durationMs = 200_000) {
  const driver = createPlayerDriver([createStep({ restSeconds: 0, ...overrides })]);
  driver.startWork();
  driver.runFor(durationMs);
  return driver;
}

function listWords(driver) {
  return driver.effects.filter(({ word }) => word).map(({ word, at }) => `${word}@${at / 1000}`);
}

describe('cues', () => {
  const OPENING_CUES = ['countdown@0', 'countdown@1', 'countdown@2', 'start@3'];

  test('a 20 s side has halfway and last-three cues', () => {
    expect(runOneStep({ sideSeconds: 20 }).listCues()).toEqual([
      ...OPENING_CUES,
      'halfway@13',
      'ending@20',
      'ending@21',
      'ending@22',
      'finish@23',
    ]);
  });

  test('a 19 s side has neither', () => {
    expect(runOneStep({ sideSeconds: 19 }).listCues()).toEqual([...OPENING_CUES, 'finish@22']);
  });
});

describe('spoken pacing', () => {
  test('an effort says "hold" once, then marks each release and repetition', () => {
    expect(listWords(runOneStep({ sideSeconds: 19 }))).toEqual([
      'hold@4',
      'release@9',
      'again@13',
      'release@19',
    ]);
  });

  test('a word that falls on the halfway cue follows it', () => {
    expect(listWords(runOneStep({ sideSeconds: 20 }))).toContain('again@13.8');
  });

  test('a release in the last three seconds falls between the ending cues', () => {
    const tempo = { moveSeconds: 2, holdSeconds: 15, returnSeconds: 2, relaxSeconds: 1 };
    expect(listWords(runOneStep({ tempo, sideSeconds: 20 })).at(-1)).toBe('release@20.3');
  });

  test.each([80, 95, 100, 105, 130])(
    'at %d%%, every paced exercise ends on its return',
    (percent) => {
      const lastWords = EXERCISES.filter(({ kind }) => kind !== 'flow').map(
        ({ id, kind, tempo, defaultSeconds }) => {
          const sideSeconds = Math.round((defaultSeconds * percent) / 100);
          return `${id} ${listWords(runOneStep({ kind, tempo, sideSeconds })).at(-1)}`;
        },
      );
      expect(lastWords.filter((lastWord) => !/ (release|exhale)@/.test(lastWord))).toEqual([]);
    },
  );

  test('a flowing movement has no words', () => {
    expect(listWords(runOneStep({ kind: 'flow' }))).toEqual([]);
  });

  test('breathing follows the move and the return', () => {
    const tempo = { moveSeconds: 4, holdSeconds: 0, returnSeconds: 6, relaxSeconds: 0 };
    expect(listWords(runOneStep({ kind: 'breath', tempo, sideSeconds: 10 }))).toEqual([
      'inhale@3.8',
      'exhale@7',
    ]);
  });
});

describe('the clip', () => {
  test('starts its loop with each repetition', () => {
    expect(getClipTiming(runOneStep({}, 12_000).state)).toEqual({
      isPlaying: true,
      startedAt: 13_000,
    });
  });

  test('jumps to its return when the last hold is shortened', () => {
    const driver = runOneStep({ sideSeconds: 14 }, 13_000);
    expect(driver.now - getClipTiming(driver.state).startedAt).toBe(6000);
  });

  test('starts no repetition in leftover time', () => {
    expect(getClipTiming(runOneStep({ sideSeconds: 11 }, 10_500).state).isPlaying).toBe(false);
  });
});
