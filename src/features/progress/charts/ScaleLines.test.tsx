import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { I18nManager, StyleSheet } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';

import { ScaleLines } from './ScaleLines';

const BUCKET_WIDTH = 40;

const seriesArbitrary = fc.array(fc.option(fc.integer({ min: 0, max: 10 }), { freq: 2 }), {
  minLength: 7,
  maxLength: 7,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function renderLines(comfortValues, stiffnessValues = []) {
  const buckets = comfortValues.map((comfort, index) => ({
    comfort,
    stiffness: stiffnessValues[index] ?? null,
  }));
  render(<ScaleLines buckets={buckets} bucketWidth={BUCKET_WIDTH} maxValue={10} />);
}

function toBucketIndex(x) {
  return Math.floor(x / BUCKET_WIDTH);
}

function listShapeProps(type) {
  return screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
}

/** The bucket indexes at both ends of each visible line segment. */
function listDrawnSegments({ isDashed }) {
  return listShapeProps(Path)
    .filter(
      ({ stroke, strokeDasharray }) =>
        stroke !== 'transparent' && Boolean(strokeDasharray) === isDashed,
    )
    .map(({ d }) => [...d.matchAll(/[ML]\s*([\d.]+)/g)].map(([, x]) => toBucketIndex(x)))
    .flatMap((indexes) =>
      indexes.slice(1).map((endIndex, position) => [indexes[position], endIndex]),
    )
    .filter(([startIndex, endIndex]) => startIndex !== endIndex);
}

function listValueIndexes(values) {
  return values.flatMap((value, index) => (value === null ? [] : [index]));
}

function listAdjacentPairs(values) {
  const indexes = listValueIndexes(values);
  return indexes.filter((index) => indexes.includes(index + 1)).map((index) => [index, index + 1]);
}

test('lines join adjacent values and never cross a gap', () => {
  fc.assert(
    fc.property(seriesArbitrary, seriesArbitrary, (comfort, stiffness) => {
      renderLines(comfort, stiffness);
      expect(listDrawnSegments({ isDashed: false })).toEqual(listAdjacentPairs(comfort));
      expect(listDrawnSegments({ isDashed: true })).toEqual(listAdjacentPairs(stiffness));
    }),
    { numRuns: 40 },
  );
});

test('lines follow a change of the data', () => {
  renderLines([5, 6, null]);
  const buckets = [null, 6, 7].map((comfort) => ({ comfort, stiffness: null }));
  screen.rerender(<ScaleLines buckets={buckets} bucketWidth={BUCKET_WIDTH} maxValue={10} />);
  expect(listDrawnSegments({ isDashed: false })).toEqual([[1, 2]]);
});

test('every value has a point, even an isolated one, and a gap has none', () => {
  const isolatedZero = [null, null, null, null, null, null, 0];
  fc.assert(
    fc.property(seriesArbitrary, seriesArbitrary, (comfort, stiffness) => {
      renderLines(comfort, stiffness);
      expect(listShapeProps(Circle).map(({ cx }) => toBucketIndex(cx))).toEqual(
        listValueIndexes(comfort),
      );
      expect(listShapeProps(Rect).map(({ x }) => toBucketIndex(x))).toEqual(
        listValueIndexes(stiffness),
      );
    }),
    { numRuns: 20, examples: [[isolatedZero, []]] },
  );
});

test("the library's own mirroring on a right-to-left phone is cancelled", () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  renderLines([1, 2, 3]);
  const mirroredWidths = screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .map(({ props }) => StyleSheet.flatten(props.style))
    .filter((style) => style?.transform?.[0]?.scaleX === -1)
    .map(({ width }) => width);
  expect(mirroredWidths).toEqual([3 * BUCKET_WIDTH, 3 * BUCKET_WIDTH]);
});
