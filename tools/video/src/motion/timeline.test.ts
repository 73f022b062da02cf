import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listFrameProgress } from './timeline';

const tempo = { moveSeconds: 1.5, holdSeconds: 5, returnSeconds: 1.5, relaxSeconds: 2 };

test('a clip lasts exactly one repetition', () => {
  assert.equal(listFrameProgress({ tempo }).length, 300);
});

test('the peak lasts from the end of the move to the end of the hold', () => {
  const frames = listFrameProgress({ tempo });
  assert.deepEqual([frames.indexOf(1), frames.lastIndexOf(1)], [45, 195]);
});

test('the return reuses the frames of the move', () => {
  assert.equal(new Set(listFrameProgress({ tempo })).size, 46);
});

test('a movement without a hold reaches its peak', () => {
  assert.equal(listFrameProgress({ tempo: { ...tempo, holdSeconds: 0 } })[45], 1);
});

test('a cycle without a hold advances by the same step in every frame', () => {
  const frames = listFrameProgress({
    path: 'cycle',
    tempo: { ...tempo, holdSeconds: 0, relaxSeconds: 0 },
  });
  const steps = frames.slice(1).map((progress, index) => (progress - frames[index]).toFixed(6));
  assert.deepEqual([...new Set(steps)], [(1 / 90).toFixed(6)]);
});
