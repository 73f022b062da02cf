import { MathUtils, type Matrix4, SplineCurve, Vector2 } from 'three';

import { projectPoint } from './camera';
import type { Arrow, Clip } from '../clips/types';
import { listFractions, smoothstep } from '../math/scalar';
import type { Animation } from '../motion/animation';
import { getEmphasis, getPeakProgress } from '../motion/timeline';

const SAMPLES = listFractions(25);
const DEFAULT_LENGTH = 12;

export interface ArrowPath {
  readonly arrow: Arrow;
  /** On the picture plane, at full length. */
  readonly curve: SplineCurve;
}

const getScreenDirection = (degrees: number) =>
  new Vector2(1, 0).rotateAround(new Vector2(), MathUtils.degToRad(degrees));

function listArrowPoints(animation: Animation, viewMatrix: Matrix4, arrow: Arrow): Vector2[] {
  if ('trace' in arrow) {
    const [from, to] = arrow.range ?? [0.2, 0.85];
    return SAMPLES.map((t) =>
      projectPoint(viewMatrix, animation.locatePoint(arrow.trace, MathUtils.lerp(from, to, t))),
    );
  }
  const anchor = projectPoint(
    viewMatrix,
    animation.locatePoint(arrow.at, getPeakProgress(animation.clip)),
  );
  if ('arc' in arrow) {
    const radii = new Vector2(arrow.radius, arrow.radius * (arrow.flatten ?? 1));
    return SAMPLES.map((t) =>
      getScreenDirection(MathUtils.lerp(...arrow.arc, t))
        .multiply(radii)
        .add(anchor),
    );
  }
  const length = arrow.length ?? DEFAULT_LENGTH;
  return SAMPLES.map((t) =>
    getScreenDirection(arrow.angle)
      .multiplyScalar((t - 0.5) * length)
      .add(anchor),
  );
}

export function layOutArrows(animation: Animation, viewMatrix: Matrix4): ArrowPath[] {
  return animation.clip.arrows.map((arrow) => {
    const shift = new Vector2(...(arrow.shift ?? [0, 0]));
    const points = listArrowPoints(animation, viewMatrix, arrow).map((point) => point.add(shift));
    return { arrow, curve: new SplineCurve(points) };
  });
}

/** The fraction of its length that an arrow shows at `progress`. */
export function getArrowGrowth(clip: Clip, arrow: Arrow, progress: number): number {
  if (arrow.appearsAt !== undefined) return smoothstep(arrow.appearsAt, 1, progress);
  return clip.path === 'cycle' ? 1 : MathUtils.lerp(0.55, 1, getEmphasis(clip, progress));
}
