import { Color, MathUtils, Vector3 } from 'three';

import { type Field, listRings, moveVertices, selectQuads, toTriangleMesh } from './cage';
import { bridgeHollows } from './drape';
import { createSubdividedPart, type LayerStyle } from './layer';
import type { Cage, Part } from './types';
import { interpolateTable, type LookupTable, smoothstep } from '../math/scalar';
import {
  getCentroid,
  getSymmetricFalloff,
  listSphereDirections,
  toDirection,
} from '../math/vector';
import { castRay, createBvh } from '../mesh/bvh';
import { smoothRings } from '../mesh/topology';

const CLOTH_COLOR = new Color('#3A6B2D');
const TRIM_COLOR = new Color('#27501B');
const TRIM_WIDTH = 1.3;

export const HEM_HEIGHT = 8.5;
const SLEEVE_LENGTH = 12;
const SHOULDER = new Vector3(15.5, 44.4, 2.1);
const ARM_AXIS = toDirection([15.9, -17.1, 0.4]);

/** The cross-section in which the cloth hangs from the bust and the shoulder blades, by height. */
const HALF_WIDTH: LookupTable = [
  [4, 17],
  [12, 15.2],
  [20, 13.3],
  [28, 12.9],
  [36, 13],
];
const FRONT: LookupTable = [
  [4, 12.4],
  [20, 13.3],
  [34, 14.4],
];
const BACK: LookupTable = [
  [4, -9],
  [12, -6.5],
  [20, -4.6],
  [28, -4.4],
  [36, -5.2],
];

const getNecklineRegion: Field = ({ x, y, z }) => {
  const depth = MathUtils.lerp(3, 6.6, smoothstep(-3, 4, z));
  const opening = Math.hypot(x / 7.8, Math.min(0, y - 52) / depth);
  return Math.min(
    (opening - 1) * MathUtils.lerp(depth, 7.8, smoothstep(3, 8, Math.abs(x))),
    (56 - y) * 3,
  );
};

const getArmOffset = (point: Vector3) =>
  new Vector3(Math.abs(point.x), point.y, point.z).sub(SHOULDER);

const getTorsoRegion: Field = ({ x, y }) => 15.5 + Math.max(0, 37 - y) * 0.5 - Math.abs(x);

const getCuffRegion: Field = (point) =>
  Math.max(SLEEVE_LENGTH - getArmOffset(point).dot(ARM_AXIS), getTorsoRegion(point) * 3);

const getShirtRegion: Field = (point) =>
  Math.min(getNecklineRegion(point), getCuffRegion(point), point.y - HEM_HEIGHT);

/** Skin ends a little inside each opening, so that it cannot poke through the cloth. */
export const getVisibleSkinRegion: Field = (point) =>
  Math.max(1.4 - getNecklineRegion(point), 2.2 - getCuffRegion(point));

function hangFromChest(point: Vector3): Vector3 {
  const front = interpolateTable(FRONT, point.y);
  const back = interpolateTable(BACK, point.y);
  const centre = new Vector3(0, point.y, (front + back) / 2);
  const across = Math.abs(point.x) / interpolateTable(HALF_WIDTH, point.y);
  const along = Math.abs(point.z - centre.z) / ((front - back) / 2);
  const radius = (across ** 2.5 + along ** 2.5) ** (1 / 2.5);
  const weight = smoothstep(39, 33, point.y);
  return centre.lerp(point, MathUtils.lerp(1, Math.max(1, 1 / radius), weight));
}

/** Replaces the chest's depth with its average over a wide disc, as thick cloth would. */
function softenChest(cage: Cage): Cage {
  const isOnBust = (point: Vector3) =>
    getSymmetricFalloff(point, [7.5, 34.5, 14], [3.4, 3.4, 8]) > 1 / Math.E;
  const relaxed = { ...cage, positions: cage.positions.slice() };
  smoothRings(relaxed.positions, listRings(cage, isOnBust), 400);
  const bvh = createBvh(toTriangleMesh(relaxed));
  const backward = new Vector3(0, 0, -1);
  const offsets = listSphereDirections(60).map(({ x, y }) => new Vector3(x * 2, y * 5, 10));
  return moveVertices(relaxed, (point) => {
    const weight = smoothstep(0.1, 0.6, getSymmetricFalloff(point, [6, 35, 14], [4.5, 6, 8]));
    if (weight === 0) return point;
    const hits = offsets.map((offset) => {
      const origin = point.clone().add(offset);
      return origin.addScaledVector(backward, Math.min(14, castRay(bvh, origin, backward)));
    });
    return point.setZ(MathUtils.lerp(point.z, getCentroid(hits).z + 0.3, weight));
  });
}

/** Weak under the arms, where a web of cloth would hinder them. */
const getBridgingStrength: Field = (point) =>
  getShirtRegion(point) > 1 ? 1 - 0.85 * smoothstep(10, 13, Math.abs(point.x)) : 0;

function drapeShirt(fitted: Cage): Cage {
  const cage = bridgeHollows(softenChest(moveVertices(fitted, hangFromChest)), getBridgingStrength);
  const coveredRings = listRings(cage, (point) => getVisibleSkinRegion(point) < -1.6);
  smoothRings(cage.positions, coveredRings, 3);
  return moveVertices(cage, liftOffSkin);
}

function liftOffSkin(point: Vector3, normal: Vector3): Vector3 {
  return point.addScaledVector(normal, 0.35 + 0.45 * smoothstep(10, 1, getCuffRegion(point)));
}

const getFoldRelief: Field = (point) => {
  const angle = Math.atan2(point.x, point.z - 4);
  const sideWeight = Math.sin(angle) ** 2;
  const drape = Math.sin(angle * 10 + 2 * Math.sin(angle * 3 + 1) + point.y * 0.13);
  const crease = Math.sin(point.y * 1.15 - 7 * sideWeight + 1.5 * Math.sin(angle * 3));
  const waistWeight = Math.exp(-(((point.y - 19) / 7) ** 2));
  return (
    0.32 * drape * smoothstep(35, 20, point.y) * (1 - 0.6 * sideWeight) +
    0.22 * crease * waistWeight * sideWeight
  );
};

/** A groove where the sleeve is sewn on. */
const getSeamRelief: Field = ({ x, y }) => {
  const distance = Math.abs(x) - 14.2 - (y - 38) * 0.13;
  return -0.12 * Math.exp(-((distance / 0.45) ** 2)) * smoothstep(35, 38, y);
};

/** A loose T-shirt: a separate shell over the torso, with folds, seams and raised trims. */
export function createShirt(body: Cage): Part {
  const fitted = selectQuads(body, (point) => getShirtRegion(point) > -4 && point.y > 5);
  const styles: LayerStyle[] = [
    {
      material: 'cloth',
      getColor: () => CLOTH_COLOR,
      regions: [getShirtRegion],
      getRelief: (point) => getFoldRelief(point) + getSeamRelief(point),
    },
    {
      material: 'cloth',
      getColor: () => TRIM_COLOR,
      regions: [getShirtRegion, (point) => TRIM_WIDTH - getShirtRegion(point)],
      getRelief: (point) => getFoldRelief(point) + 0.1,
    },
  ];
  return createSubdividedPart(drapeShirt(fitted), styles, 2);
}
