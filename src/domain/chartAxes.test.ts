import fc from 'fast-check';

import { getCountAxisMax, selectLabelIndexes } from './chartAxes';

const labelSpaceArbitrary = fc.record({
  bucketCount: fc.constantFrom(7, 12, 30),
  bucketWidth: fc.integer({ min: 6, max: 70 }),
  labelWidth: fc.integer({ min: 10, max: 120 }),
  overhang: fc.constant(12),
});

test.each([
  [[0, 0], 2],
  [[1, 2], 2],
  [[3], 4],
  [[31, 12], 32],
])('the axis for the counts %j ends at %i', (counts, expected) => {
  expect(getCountAxisMax(counts)).toBe(expected);
});

test.each([
  [30, [0, 1, 2, 3, 4, 5, 6]],
  [50, [0, 2, 4, 6]],
  [90, [2, 5]],
])('labels %i wide select the buckets %j', (labelWidth, expected) => {
  const { indexes } = selectLabelIndexes({
    bucketCount: 7,
    bucketWidth: 40,
    labelWidth,
    overhang: 12,
  });
  expect(indexes).toEqual(expected);
});

test('labels never overlap or pass the overhang', () => {
  fc.assert(
    fc.property(labelSpaceArbitrary, (space) => {
      const { bucketCount, bucketWidth, labelWidth, overhang } = space;
      const labelEdges = selectLabelIndexes(space).indexes.flatMap((index) => {
        const centre = (index + 0.5) * bucketWidth;
        return [centre - labelWidth / 2, centre + labelWidth / 2];
      });
      const edges = [-overhang, ...labelEdges, bucketCount * bucketWidth + overhang];
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    }),
  );
});
