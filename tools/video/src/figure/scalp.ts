import { MathUtils, SplineCurve, Vector2, Vector3 } from 'three';
import type { MeshBVH } from 'three-mesh-bvh';

import { bindToBone, selectQuads, toTriangleMesh } from './cage';
import type { Cage, Part } from './types';
import { getOrbitDirection } from '../math/rotation';
import { findMinimum, listFractions, smoothstep } from '../math/scalar';
import { toDirection } from '../math/vector';
import { castRay, createBvh } from '../mesh/bvh';
import { createGridQuads } from '../mesh/topology';

/** Hair is laid out by unit directions from this point. */
export const HEAD_CENTRE = new Vector3(0, 69.2, 3.8);

/** [azimuth, elevation] in degrees, once around the head. The fringe is swept to the right. */
const HAIRLINE = new SplineCurve(
  [
    [-200, -46],
    [-180, -48],
    [-145, -45],
    [-122, -33],
    [-111, -13],
    [-100, -2],
    [-88, -3],
    [-80, -14],
    [-73, -19],
    [-64, -6],
    [-48, 6],
    [-25, 14],
    [0, 22],
    [20, 32],
    [30, 31],
    [42, 21],
    [54, 9],
    [64, -5],
    [73, -19],
    [80, -14],
    [88, -3],
    [100, -2],
    [111, -13],
    [122, -33],
    [145, -45],
    [180, -48],
    [200, -46],
  ].map(([azimuth, elevation]) => new Vector2(azimuth, elevation)),
)
  .getPoints(600)
  .map(({ x, y }) => ({ azimuth: x, direction: getOrbitDirection(x, y) }));

/** Degrees from the hairline: positive on the scalp and negative on the face and neck. */
export function getScalpDepth(direction: Vector3): number {
  const azimuth = MathUtils.radToDeg(Math.atan2(direction.x, direction.z));
  const nearest = findMinimum(HAIRLINE, (point) => -point.direction.dot(direction));
  const onMeridian = findMinimum(HAIRLINE, (point) => Math.abs(point.azimuth - azimuth));
  const sign = direction.y > onMeridian.direction.y ? 1 : -1;
  return sign * MathUtils.radToDeg(nearest.direction.angleTo(direction));
}

/** Centimetres: close at the nape, full at the crown, and under the skin beyond the hairline. */
export function getHairThickness(direction: Vector3): number {
  const depth = getScalpDepth(direction);
  if (depth < 0) return depth * 0.08;
  const crownWeight = smoothstep(0.3, 1, direction.dot(toDirection([0, 0.45, -1])));
  const fullThickness = 0.5 + 0.95 * smoothstep(-0.55, 0.35, direction.y) + 0.5 * crownWeight;
  return fullThickness * (1 - Math.exp(-depth / 9));
}

/** Cast from inside, so that the ears do not count. Rays down the neck are capped. */
export function getSkullRadius(skinBvh: MeshBVH, direction: Vector3): number {
  return Math.min(castRay(skinBvh, HEAD_CENTRE, direction), 11.5);
}

export const getHeadPoint = (direction: Vector3, radius: number) =>
  HEAD_CENTRE.clone().addScaledVector(direction, radius);

export function createSphereGrid(columnCount: number, rowCount: number) {
  const directions = listFractions(rowCount).flatMap((row) =>
    listFractions(columnCount).map((column) =>
      getOrbitDirection(column * 360 - 180, row * 179.8 - 89.9),
    ),
  );
  return { directions, quads: createGridQuads(columnCount, rowCount) };
}

/** A closed surface around head and hair, without the skin's mouth and eye cavities. */
export function createHeadEnvelope(skin: Part, headBoneIndex: number): Cage {
  const head = selectQuads(skin.cage, ({ y, z }) => y > 63 - 0.6 * Math.max(0, z));
  const bvh = createBvh(toTriangleMesh(head));
  const { directions, quads } = createSphereGrid(49, 33);
  const outerRadius = 20;
  const points = directions.map((direction) => {
    const origin = getHeadPoint(direction, outerRadius);
    const radius = Math.max(6, outerRadius - castRay(bvh, origin, direction.clone().negate()));
    return getHeadPoint(direction, radius + Math.max(0, getHairThickness(direction) + 0.3));
  });
  return bindToBone(points, quads, headBoneIndex);
}
