import fc from 'fast-check';

import { buildPacing } from './pacing';

const TEMPO = { moveSeconds: 2, holdSeconds: 5, returnSeconds: 2, relaxSeconds: 1 };

function describePacing(seconds: number) {
  return buildPacing(TEMPO, seconds * 1000).map(
    ({ phase, startMs, endMs }) => `${phase} ${(endMs - startMs) / 1000}`,
  );
}

test('a longer timer adds repetitions', () => {
  const repetition = ['move 2', 'hold 5', 'return 2', 'relax 1'];
  expect(describePacing(20)).toEqual([...repetition, ...repetition]);
});

test('the last hold is shortened to fit', () => {
  expect(describePacing(16).slice(4)).toEqual(['move 2', 'hold 2', 'return 2']);
});

test('time too short for a move and a return is relaxation', () => {
  expect(describePacing(13)).toEqual(['move 2', 'hold 5', 'return 2', 'relax 4']);
});

test('a remainder shorter than any repetition is all relaxation', () => {
  expect(describePacing(3)).toEqual(['relax 3']);
});

describe('for any tempo and duration', () => {
  const createPhaseArbitrary = (min: number) =>
    fc.integer({ min, max: 20 }).map((halves) => halves / 2);
  const tempoArbitrary = fc.record({
    moveSeconds: createPhaseArbitrary(1),
    holdSeconds: createPhaseArbitrary(0),
    returnSeconds: createPhaseArbitrary(1),
    relaxSeconds: createPhaseArbitrary(0),
  });
  const durationArbitrary = fc.integer({ min: 1, max: 180_000 });

  test('the segments cover the duration with no gap', () => {
    fc.assert(
      fc.property(tempoArbitrary, durationArbitrary, (tempo, durationMs) => {
        const segments = buildPacing(tempo, durationMs);
        expect([...segments.map(({ startMs }) => startMs), durationMs]).toEqual([
          0,
          ...segments.map(({ endMs }) => endMs),
        ]);
      }),
    );
  });

  test('no hold is lengthened', () => {
    fc.assert(
      fc.property(tempoArbitrary, durationArbitrary, (tempo, durationMs) => {
        const holds = buildPacing(tempo, durationMs).filter(({ phase }) => phase === 'hold');
        expect(
          holds.filter(({ startMs, endMs }) => endMs - startMs > tempo.holdSeconds * 1000),
        ).toEqual([]);
      }),
    );
  });
});
