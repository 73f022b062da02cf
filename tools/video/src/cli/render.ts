import { existsSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { selectClips } from '../clips';
import type { Clip } from '../clips/types';
import { loadFigure } from '../figure/figure';
import { Animation } from '../motion/animation';
import { getPeakProgress, listFrameProgress } from '../motion/timeline';
import { encodeVideo } from '../output/ffmpeg';
import { writePoster } from '../output/images';
import { isRenderCurrent, recordRender } from '../output/manifest';
import { writeRegistries } from '../output/registry';
import { getPosterPath, getVideoPath } from '../paths';
import { Renderer } from '../render/renderer';
import { Rig } from '../rig/rig';

async function renderClip(rig: Rig, clip: Clip): Promise<void> {
  const renderer = new Renderer(new Animation(rig, clip));
  const framesByProgress = new Map<number, Buffer>();
  const getFrame = (progress: number) => {
    const frame = framesByProgress.get(progress) ?? renderer.renderFrame(progress);
    framesByProgress.set(progress, frame);
    return frame;
  };
  await encodeVideo(listFrameProgress(clip).map(getFrame), getVideoPath(clip.id));
  await writePoster(getFrame(getPeakProgress(clip)), getPosterPath(clip.id));
  recordRender(clip);
}

const isUpToDate = (clip: Clip) =>
  isRenderCurrent(clip) && existsSync(getVideoPath(clip.id)) && existsSync(getPosterPath(clip.id));

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { all: { type: 'boolean' } },
});
const isForced = values.all || positionals.length > 0;
const clips = selectClips(positionals).filter((clip) => isForced || !isUpToDate(clip));
const rig = new Rig(loadFigure());
for (const [index, clip] of clips.entries()) {
  const startTime = performance.now();
  await renderClip(rig, clip);
  const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
  const kilobytes = Math.round(statSync(getVideoPath(clip.id)).size / 1000);
  console.log(`[${index + 1}/${clips.length}] ${clip.id}: ${kilobytes} KB in ${seconds} s`);
}
writeRegistries();
console.log(`Rendered ${clips.length} clips.`);
