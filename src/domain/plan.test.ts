import fc from 'fast-check';

import { buildPlan, getPlannedSeconds, scaleSeconds } from './plan';

const TEMPO = { moveSeconds: 1, holdSeconds: 0, returnSeconds: 1, relaxSeconds: 0 };
const ITEMS = [
  { exerciseId: 'bilateral', seconds: 20, restSeconds: 5 },
  { exerciseId: 'single', seconds: 30, restSeconds: 5 },
];

function buildTestPlan(timingPercent: number) {
  return buildPlan(ITEMS, { timingPercent, intensityPercent: 100 }, (id) => ({
    bilateral: id === 'bilateral',
    kind: 'flow',
    tempo: TEMPO,
  }));
}

test.each([
  [50, 115, 100, 58],
  [30, 100, 85, 26],
  [30, 100, 105, 32],
  [30, 105, 105, 33],
  [10, 80, 80, 10],
  [180, 150, 130, 180],
])(
  '%i s at timing %i%% and intensity %i%% lasts %i s',
  (seconds, timingPercent, intensityPercent, expected) => {
    expect(scaleSeconds(seconds, { timingPercent, intensityPercent })).toBe(expected);
  },
);

test('scaling equals exact integer arithmetic that rounds half up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 16, max: 92 }),
      fc.integer({ min: 80, max: 150 }),
      fc.integer({ min: 80, max: 130 }),
      (seconds, timingPercent, intensityPercent) => {
        const expected = (BigInt(seconds * timingPercent * intensityPercent) + 5000n) / 10000n;
        expect(scaleSeconds(seconds, { timingPercent, intensityPercent })).toBe(Number(expected));
      },
    ),
    { numRuns: 2000 },
  );
});

test('rest is not scaled, and the last item has none', () => {
  expect(buildTestPlan(150).map((step) => step.restSeconds)).toEqual([5, 0]);
});

test('planned seconds count both sides and one rest', () => {
  expect(getPlannedSeconds(buildTestPlan(100))).toBe(75);
});
