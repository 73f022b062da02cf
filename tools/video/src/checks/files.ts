import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import sharp from 'sharp';

import { MIN_HIGHLIGHT_PERCENT, MIN_LOOP_PSNR_DB } from './limits';
import { FRAMES_PER_SECOND } from '../motion/timeline';
import { decodeFrames, probeStreams } from '../output/ffmpeg';
import { FRAME_SIZE } from '../render/renderer';

/** Over the colour channels of two opaque RGBA frames. */
function measurePsnr(first: Buffer, second: Buffer): number {
  let squaredError = 0;
  for (let index = 0; index < first.length; index++)
    squaredError += (first[index] - second[index]) ** 2;
  return 10 * Math.log10((255 ** 2 * first.length * 0.75) / squaredError);
}

/** Checks an encoded clip's format, its length, and the seam between its last and first frames. */
export async function checkVideo(path: string, frameCount: number): Promise<string[]> {
  if (!existsSync(path)) return ['video file is missing'];
  const expected = `h264 ${FRAME_SIZE}x${FRAME_SIZE}, ${FRAMES_PER_SECOND}/1 fps, ${frameCount} frames`;
  const actual = (await probeStreams(path))
    .map(
      (stream) =>
        `${stream.codec_name} ${stream.width}x${stream.height}, ${stream.r_frame_rate} fps, ${stream.nb_frames} frames`,
    )
    .join(' + ');
  if (actual !== expected) return [`video format is "${actual}" (expected "${expected}")`];
  const [first, last] = await decodeFrames(path, [0, frameCount - 1]);
  const psnr = measurePsnr(first, last);
  return psnr > MIN_LOOP_PSNR_DB
    ? []
    : [`loop seam PSNR is ${psnr.toFixed(1)} dB (limit ${MIN_LOOP_PSNR_DB})`];
}

/** The highlight is a green that is brighter than the shirt and less blue than the backdrop. */
const isHighlightColor = (red: number, green: number, blue: number) =>
  green > red && green > 150 && blue < green * 0.56;

async function measureHighlightPercent(path: string): Promise<number> {
  const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += info.channels) {
    if (isHighlightColor(data[offset], data[offset + 1], data[offset + 2])) pixelCount++;
  }
  return (100 * pixelCount) / (info.width * info.height);
}

/** Checks that the poster exists and that the camera sees the highlighted muscles. */
export async function checkPoster(path: string): Promise<string[]> {
  if (!existsSync(path)) return ['poster file is missing'];
  const percent = await measureHighlightPercent(path);
  return percent >= MIN_HIGHLIGHT_PERCENT
    ? []
    : [
        `muscle highlight covers ${percent.toFixed(2)}% of the poster (limit ${MIN_HIGHLIGHT_PERCENT})`,
      ];
}

export function measureDirectoryBytes(directory: string): number {
  return readdirSync(directory).reduce(
    (sum, file) => sum + statSync(join(directory, file)).size,
    0,
  );
}

export function checkSizeBudget(directory: string, maxBytes: number): string[] {
  const bytes = measureDirectoryBytes(directory);
  return bytes <= maxBytes
    ? []
    : [`size of ${basename(directory)} is ${bytes} bytes (limit ${maxBytes})`];
}
