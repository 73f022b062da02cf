import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { reportProblems } from './report';
import englishContent from '../../../../src/i18n/locales/en/content.json';
import { checkGeometry } from '../checks/geometry';
import { selectClips } from '../clips';
import type { Clip } from '../clips/types';
import { loadFigure } from '../figure/figure';
import { listFractions } from '../math/scalar';
import { Animation } from '../motion/animation';
import { getPeakProgress, listFrameProgress } from '../motion/timeline';
import { decodeFrames } from '../output/ffmpeg';
import { type SheetEntry, writeSheet } from '../output/images';
import { getVideoPath, OUTPUT_DIRECTORY } from '../paths';
import { Renderer } from '../render/renderer';
import { Rig } from '../rig/rig';

const MAX_SHEET_SIZE = 1900;
const TEXTS: Record<string, { instruction: string }> = englishContent.exercises;

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    encoded: { type: 'boolean' },
    numbered: { type: 'boolean' },
    azimuth: { type: 'string' },
    frames: { type: 'string', default: '3' },
    size: { type: 'string', default: '300' },
    output: { type: 'string', default: OUTPUT_DIRECTORY },
  },
});
const rig = new Rig(loadFigure());
const frameCount = Number(options.frames);

const listProgress = (clip: Clip) =>
  listFractions(frameCount).map((t) => t * getPeakProgress(clip));

function readEncodedFrames(clip: Clip): Promise<Buffer[]> {
  const frames = listFrameProgress(clip);
  const indices = listProgress(clip).map((target) =>
    frames.findIndex((progress) => progress >= target),
  );
  return decodeFrames(getVideoPath(clip.id), indices);
}

function renderPosedFrames(clip: Clip): Buffer[] {
  const camera = { ...clip.camera, azimuth: Number(options.azimuth ?? clip.camera.azimuth) };
  const animation = new Animation(rig, { ...clip, camera });
  reportProblems(clip.id, checkGeometry(animation));
  const renderer = new Renderer(animation);
  return listProgress(clip).map((progress) => renderer.renderFrame(progress));
}

const entries: SheetEntry[] = [];
for (const [index, clip] of selectClips(positionals).entries()) {
  entries.push({
    caption: options.numbered ? `${index + 1}` : `${clip.id}: ${TEXTS[clip.id].instruction}`,
    frames: options.encoded ? await readEncodedFrames(clip) : renderPosedFrames(clip),
  });
}

const cellSize = Number(options.size);
const columnCount = Math.max(1, Math.floor(MAX_SHEET_SIZE / (cellSize * frameCount)));
const entriesPerSheet = columnCount * Math.max(1, Math.floor((MAX_SHEET_SIZE * 0.77) / cellSize));
mkdirSync(options.output, { recursive: true });
for (let page = 1; entries.length > 0; page++) {
  const path = join(options.output, `sheet-${page}.png`);
  await writeSheet(entries.splice(0, entriesPerSheet), { cellSize, columnCount }, path);
  console.log(path);
}
