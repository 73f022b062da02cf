import { Box2, type Matrix4, Vector2, type Vector3 } from 'three';

import { type ArrowPath, layOutArrows } from './arrows';
import { createViewMatrix, projectPoint, type Shot } from './camera';
import { listPropCorners, listSeatProps } from './props';
import { listFractions } from '../math/scalar';
import { SIDES } from '../math/vector';
import type { Animation } from '../motion/animation';
import { isResting } from '../pose/arms';
import { selectProbes } from '../rig/probes';

/** The rest-pose height down to which each shot shows the body. */
const SHOT_BOTTOM: Record<Shot, number> = {
  head: 39,
  chest: 26,
  waist: 10,
  thighs: -36,
  full: -90,
};
const MARGIN = 0.075;

/** The square of the picture plane that a clip shows. */
export interface Framing {
  readonly viewMatrix: Matrix4;
  readonly centre: Vector2;
  readonly size: number;
  readonly arrows: readonly ArrowPath[];
}

/** The posed head and the arms that take part: what must never leave the frame. */
export function locateMovingParts({ rig, clip, keyframes }: Animation): Vector3[] {
  const activeSides = SIDES.filter((side) =>
    keyframes.some((key) => !isResting(key.arms[side].pose)),
  );
  const armProbes = activeSides.flatMap((side) => {
    const { arm, hand } = rig.probes[side];
    return clip.camera.shot === 'head' ? [hand] : [arm, hand];
  });
  return [rig.figure.headEnvelope, ...armProbes].flatMap((probes) => rig.locateProbes(probes));
}

function measureBounds(animation: Animation, viewMatrix: Matrix4) {
  const { rig, clip } = animation;
  const { shot } = clip.camera;
  const bodyProbes = [rig.figure.shirt, rig.figure.trousers].map(({ cage }) =>
    selectProbes(cage, rig.figure.bones, 4, (_, { y }) => y > SHOT_BOTTOM[shot]),
  );
  const [moving, body] = [new Box2(), new Box2()];
  const includePoints = (bounds: Box2, points: readonly Vector3[]) => {
    for (const point of points) bounds.expandByPoint(projectPoint(viewMatrix, point));
  };
  for (const progress of listFractions(13)) {
    animation.poseAt(progress);
    includePoints(moving, locateMovingParts(animation));
    includePoints(
      body,
      bodyProbes.flatMap((probes) => rig.locateProbes(probes)),
    );
  }
  const chairCorners = listSeatProps(clip).flatMap(listPropCorners);
  if (shot === 'thighs')
    includePoints(
      moving,
      chairCorners.filter(({ y }) => y > 0),
    );
  if (shot === 'full') includePoints(moving.union(body), chairCorners);
  return { moving, body };
}

/** Fits the frame to the whole movement. A cropped body runs out of its bottom edge. */
export function frameAnimation(animation: Animation): Framing {
  const { camera } = animation.clip;
  const target = animation.locatePoint(camera.shot === 'head' ? 'head' : 'chest', 0);
  const viewMatrix = createViewMatrix(camera, target);
  const arrows = layOutArrows(animation, viewMatrix);
  const { moving, body } = measureBounds(animation, viewMatrix);
  for (const point of arrows.flatMap(({ curve }) => curve.points)) moving.expandByPoint(point);
  const { min, max } = body.union(moving);
  const size = Math.max(
    (max.x - min.x) / (1 - 2 * MARGIN),
    (max.y - moving.min.y) / (1 - 2 * MARGIN),
    (max.y - min.y) / (1 - MARGIN),
  );
  const centreY = camera.shot === 'full' ? (min.y + max.y) / 2 : max.y - size * (0.5 - MARGIN);
  return {
    viewMatrix,
    arrows,
    centre: new Vector2((min.x + max.x) / 2, centreY),
    size: size / (camera.zoom ?? 1),
  };
}

/** Picture plane to frame coordinates: (0, 0) is the top left and (1, 1) the bottom right. */
export function toFramePoint({ centre, size }: Framing, point: Vector2): Vector2 {
  return new Vector2(0.5 + (point.x - centre.x) / size, 0.5 - (point.y - centre.y) / size);
}
