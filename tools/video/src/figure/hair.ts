import { Color, Line3, MathUtils, Vector3 } from 'three';
import type { MeshBVH } from 'three-mesh-bvh';

import { bindToSkin, selectQuads } from './cage';
import { createDensePart } from './layer';
import {
  createSphereGrid,
  getHairThickness,
  getHeadPoint,
  getScalpDepth,
  getSkullRadius,
} from './scalp';
import type { Part } from './types';
import { getOrbitDirection, getPerpendicular } from '../math/rotation';
import { listFractions, smoothstep } from '../math/scalar';
import { listSphereDirections } from '../math/vector';
import { createBvh } from '../mesh/bvh';
import { createGridQuads } from '../mesh/topology';

const HAIR_COLOR = new Color('#4C2D1D');
const PARTING = new Line3(getOrbitDirection(24, 30), getOrbitDirection(165, 52));
const LOCK_COLUMN_COUNT = 5;
const LOCK_STEP_RADIANS = 0.06;
const MAX_LOCK_STEPS = 34;

/** Hair runs away from the parting, then falls, and is tucked back over the ears. */
function getCombDirection(direction: Vector3): Vector3 {
  const source = PARTING.closestPointToPoint(direction, true, new Vector3()).normalize();
  const away = direction.clone().sub(source).projectOnPlane(direction).normalize();
  const fall = smoothstep(0.7, -0.1, direction.y);
  const fringe = smoothstep(0.45, 0.85, direction.z) * Math.sign(direction.x - source.x);
  const pull = new Vector3(
    0.9 * fringe,
    -0.7 * fall,
    -0.8 * fall * Math.abs(direction.x) * smoothstep(-0.7, 0.1, direction.z),
  );
  return away.add(pull).projectOnPlane(direction).normalize();
}

function traceLock(root: Vector3): Vector3[] {
  const path: Vector3[] = [];
  let direction = root;
  while (path.length < MAX_LOCK_STEPS && getScalpDepth(direction) > -1.5) {
    path.push(direction);
    const step = getCombDirection(direction).multiplyScalar(LOCK_STEP_RADIANS);
    direction = step.add(direction).normalize();
  }
  return path;
}

/** A ridge on the cap that starts below its surface and tapers to a point. */
function createLockPoints(skinBvh: MeshBVH, path: readonly Vector3[], height: number): Vector3[] {
  return path.flatMap((centre, step) => {
    const along = step / (path.length - 1);
    const sideways = getPerpendicular(getCombDirection(centre), centre);
    const taper = Math.sin(Math.PI * (0.12 + 0.87 * along)) ** 0.6;
    return listFractions(LOCK_COLUMN_COUNT).map((column) => {
      const across = column * 2 - 1;
      const direction = centre
        .clone()
        .addScaledVector(sideways, 0.12 * taper * across)
        .normalize();
      const ridge = height * taper * (1 - across ** 2) * smoothstep(0, 0.45, along);
      const base = getHairThickness(direction) - 0.06;
      return getHeadPoint(direction, getSkullRadius(skinBvh, direction) + base + ridge);
    });
  });
}

function createLocks(skin: Part, skinBvh: MeshBVH): Part {
  const paths = listSphereDirections(330)
    .map(traceLock)
    .filter((path) => path.length > 11);
  const points: Vector3[] = [];
  const shades: number[] = [];
  const quads = paths.flatMap((path, index) => {
    const variation = MathUtils.seededRandom(index);
    const firstIndex = points.length;
    const lockPoints = createLockPoints(skinBvh, path, 0.28 + 0.2 * variation);
    points.push(...lockPoints);
    shades.push(...lockPoints.map(() => 0.85 + 0.3 * variation));
    return createGridQuads(LOCK_COLUMN_COUNT, path.length, firstIndex);
  });
  return createDensePart(bindToSkin(points, quads, skin.cage), {
    material: 'hair',
    getColor: (_, vertex) => HAIR_COLOR.clone().multiplyScalar(shades[vertex]),
  });
}

function createCap(skin: Part, skinBvh: MeshBVH): Part {
  const { directions, quads } = createSphereGrid(121, 61);
  const points = directions.map((direction) =>
    getHeadPoint(direction, getSkullRadius(skinBvh, direction) + getHairThickness(direction)),
  );
  const sphere = bindToSkin(points, quads, skin.cage);
  const cage = selectQuads(sphere, (_, vertex) => getScalpDepth(directions[vertex]) > 0);
  return createDensePart(cage, { material: 'hair', getColor: () => HAIR_COLOR });
}

/** A short cut that leaves the neck and ears visible and lets hands rest behind the head. */
export function createHair(skin: Part): Part[] {
  const skinBvh = createBvh(skin.layers[0]);
  return [createCap(skin, skinBvh), createLocks(skin, skinBvh)];
}
