import type { Clip } from '../clips/types';
import { easeInOut, listIndices } from '../math/scalar';

export const FRAMES_PER_SECOND = 30;

const countFrames = (seconds: number) => Math.round(seconds * FRAMES_PER_SECOND);

/** Weighting both ends gives a reversed ramp exactly the same values. */
function listRamp(seconds: number, from: number, to: number): number[] {
  const count = countFrames(seconds);
  return listIndices(count).map((frame) => (from * (count - frame) + to * frame) / count);
}

export const getPeakProgress = ({ path }: Pick<Clip, 'path'>) => (path === 'cycle' ? 0.5 : 1);

/**
 * The progress along the path, from 0 to 1, of each frame of one repetition. Equal values give
 * equal images.
 */
export function listFrameProgress(clip: Pick<Clip, 'path' | 'tempo'>): number[] {
  const { moveSeconds, holdSeconds, returnSeconds, relaxSeconds } = clip.tempo;
  const [peak, end] = [getPeakProgress(clip), clip.path === 'cycle' ? 1 : 0];
  return [
    ...listRamp(moveSeconds, 0, peak),
    ...listRamp(holdSeconds, peak, peak),
    ...listRamp(returnSeconds, peak, end),
    ...listRamp(relaxSeconds, end, end),
  ];
}

/** How strongly muscles and arrows show: 0 at the start and 1 at the peak. */
export const getEmphasis = (clip: Pick<Clip, 'path'>, progress: number) =>
  easeInOut(progress / getPeakProgress(clip));

/** A place on the path: `t` of the way from the key `segment` to the next one. */
export interface PathPosition {
  readonly segment: number;
  readonly t: number;
}

export const countSegments = ({ path, move }: Clip) => move.length + (path === 'cycle' ? 1 : 0);

export function locateOnPath(clip: Clip, progress: number): PathPosition {
  const segmentCount = countSegments(clip);
  const distance = (clip.path === 'steps' ? progress : easeInOut(progress)) * segmentCount;
  const segment = Math.min(Math.floor(distance), segmentCount - 1);
  return { segment, t: clip.path === 'steps' ? easeInOut(distance - segment) : distance - segment };
}
