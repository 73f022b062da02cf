import { parseArgs } from 'node:util';

import { reportProblems } from './report';
import { checkPoster, checkSizeBudget, checkVideo, measureDirectoryBytes } from '../checks/files';
import { checkGeometry } from '../checks/geometry';
import { MAX_POSTER_BYTES, MAX_VIDEO_BYTES } from '../checks/limits';
import { selectClips } from '../clips';
import type { Clip } from '../clips/types';
import { loadFigure } from '../figure/figure';
import { Animation } from '../motion/animation';
import { listFrameProgress } from '../motion/timeline';
import { isRenderCurrent } from '../output/manifest';
import { getPosterPath, getVideoPath, POSTER_DIRECTORY, VIDEO_DIRECTORY } from '../paths';
import { Rig } from '../rig/rig';

async function checkFiles(clip: Clip): Promise<string[]> {
  const problems = await checkVideo(getVideoPath(clip.id), listFrameProgress(clip).length);
  problems.push(...(await checkPoster(getPosterPath(clip.id))));
  if (!isRenderCurrent(clip)) problems.push('definition or tempo changed since the last render');
  return problems;
}

const formatSize = (directory: string) =>
  `${(measureDirectoryBytes(directory) / 1e6).toFixed(2)} MB`;

const clips = selectClips(parseArgs({ allowPositionals: true }).positionals);
const rig = new Rig(loadFigure());
for (const clip of clips) {
  reportProblems(clip.id, checkGeometry(new Animation(rig, clip)));
  reportProblems(clip.id, await checkFiles(clip));
}
reportProblems('budget', checkSizeBudget(VIDEO_DIRECTORY, MAX_VIDEO_BYTES));
reportProblems('budget', checkSizeBudget(POSTER_DIRECTORY, MAX_POSTER_BYTES));
console.log(
  `Checked ${clips.length} clips. Videos: ${formatSize(VIDEO_DIRECTORY)}. Posters: ${formatSize(POSTER_DIRECTORY)}.`,
);
