import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import sharp from 'sharp';

import { checkPoster, checkSizeBudget, checkVideo } from './files';
import { encodeVideo } from '../output/ffmpeg';
import { FRAME_SIZE } from '../render/renderer';

let directory: string;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'napewell-video-'))));
afterEach(() => rmSync(directory, { recursive: true }));

async function encodeGreyFrames(levels: number[]): Promise<string> {
  const path = join(directory, 'clip.mp4');
  await encodeVideo(
    levels.map((level) => Buffer.alloc(FRAME_SIZE ** 2 * 4, level)),
    path,
  );
  return path;
}

/** A 100 × 100 poster in the starting outline's colour, with a square of the highlight's colour. */
async function writeHighlightedPoster(highlightSize: number): Promise<string> {
  const path = join(directory, 'poster.png');
  const padding = 100 - highlightSize;
  await sharp({
    create: { width: highlightSize, height: highlightSize, channels: 3, background: '#9FE870' },
  })
    .extend({ bottom: padding, right: padding, background: '#B4E595' })
    .toFile(path);
  return path;
}

test('a video that ends on its first frame passes', async () => {
  assert.deepEqual(await checkVideo(await encodeGreyFrames([100, 160, 100]), 3), []);
});

test('a video with a visible seam fails', async () => {
  const [problem] = await checkVideo(await encodeGreyFrames([100, 160, 106]), 3);
  assert.match(problem, /loop seam PSNR/);
});

test('a video shorter than its repetition fails', async () => {
  const [problem] = await checkVideo(await encodeGreyFrames([100, 160, 100]), 4);
  assert.match(problem, /3 frames.*expected.*4 frames/);
});

test('a missing video fails', async () => {
  assert.deepEqual(await checkVideo(join(directory, 'clip.mp4'), 3), ['video file is missing']);
});

test('a poster with a visible muscle highlight passes', async () => {
  assert.deepEqual(await checkPoster(await writeHighlightedPoster(4)), []);
});

test('a poster whose muscle highlight is too small fails', async () => {
  const [problem] = await checkPoster(await writeHighlightedPoster(3));
  assert.match(problem, /muscle highlight covers 0\.09%/);
});

test('a missing poster fails', async () => {
  assert.deepEqual(await checkPoster(join(directory, 'poster.webp')), ['poster file is missing']);
});

test('the size budget applies to the sum of the files', () => {
  for (const name of ['a', 'b']) writeFileSync(join(directory, name), Buffer.alloc(60));
  assert.deepEqual(checkSizeBudget(directory, 120), []);
  assert.match(checkSizeBudget(directory, 119)[0], /120 bytes \(limit 119\)/);
});
