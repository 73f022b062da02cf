import { Color, Vector3 } from 'three';

import { moveVertices, selectQuads } from './cage';
import { createSubdividedPart } from './layer';
import type { MakeHuman } from './makehuman';
import { getVisibleSkinRegion } from './shirt';
import type { Cage, Part } from './types';
import { smoothstep } from '../math/scalar';
import { getSymmetricFalloff, listVertices } from '../math/vector';

/** MakeHuman shape targets and their weights. */
const SHAPE: Readonly<Record<string, number>> = {
  'caucasian-female-young': 0.55,
  'asian-female-young': 0.25,
  'african-female-young': 0.2,
  'universal-female-young-averagemuscle-minweight': 0.2,
  'female-young-averagemuscle-averageweight-idealproportions': 1,
  'female-young-averagemuscle-averageweight-mincup-averagefirmness': 0.3,
  'measure-upperarm-decrease': 0.15,
  'measure-shoulder-decrease': 0.15,
  'nipple-point-in': 1,
  'nipple-size-min': 1,
  'breast-point-min': 0.7,
  'neck-double-less': 0.6,
  'head-oval': 0.4,
  'head-age-less': 0.15,
  'l-eye-size-big': 1,
  'r-eye-size-big': 1,
  'l-eye-bag-min': 0.6,
  'r-eye-bag-min': 0.6,
  'l-cheek-bones-out': 0.25,
  'r-cheek-bones-out': 0.25,
  'l-cheek-trans-vert-up': 0.3,
  'r-cheek-trans-vert-up': 0.3,
  'mouth-lowerlip-volume-deflate': 0.3,
  'mouth-upperlip-volume-deflate': 0.15,
  'mouth-trans-backward': 0.2,
  'mouth-angles-up': 0.85,
  'mouth-scale-horiz-incr': 0.2,
  'nose-scale-horiz-decr': 0.2,
  'nose-point-up': 0.25,
  'chin-prominent-more': 0.3,
};

const SKIN_COLOR = new Color('#E0AA86');
const LIP_COLOR = new Color('#D07E70');
const MOUTH_COLOR = new Color('#3E1514');
const LASH_LINE_COLOR = new Color('#24150F');
const CHEEK_COLOR = new Color('#E0987C');

function addSmile(point: Vector3): Vector3 {
  const weight = getSymmetricFalloff(point, [2.65, 62.4, 13.2], [1.5, 2, 3.2]);
  const outward = Math.sign(point.x) * smoothstep(0, 1, Math.abs(point.x));
  return point.addScaledVector(new Vector3(0.22 * outward, 0.36, -0.12), weight);
}

/** The whole base mesh in the figure's shape. */
export function createBodyCage(source: MakeHuman): Cage {
  const cage = source.readBaseCage();
  for (const [name, weight] of Object.entries(SHAPE)) {
    source.readTarget(name).forEach((offset, index) => (cage.positions[index] += offset * weight));
  }
  return moveVertices(cage, addSmile);
}

/** A lip is wherever its volume target moves vertices, which avoids the need for a texture. */
function readLipMask(source: MakeHuman, lip: string): number[] {
  const offsets = listVertices(source.readTarget(`mouth-${lip}-volume-inflate`));
  const lengths = offsets.map((offset) => offset.length());
  const maxLength = Math.max(...lengths);
  return lengths.map((length) => smoothstep(0.2, 0.5, length / maxLength));
}

const getMouthCavityWeight = ({ x, y, z }: Vector3) =>
  smoothstep(1, 0.85, Math.hypot(x / 3.6, (y - 62.4) / 2.7)) *
  smoothstep(3, 4, z) *
  smoothstep(13.6, 13.2, z + 0.16 * x * x);

/** Darkens the lid along the lashes, so that a closed eye still reads as an eye. */
function getLashLineWeight(point: Vector3, lashPoints: readonly Vector3[]): number {
  const distance = Math.min(...lashPoints.map((lashPoint) => lashPoint.distanceTo(point)));
  return smoothstep(0.26, 0.16, distance);
}

export function createSkin(source: MakeHuman, body: Cage, lashes: Part): Part {
  const lashPoints = listVertices(lashes.layers[0].positions);
  const upperLip = readLipMask(source, 'upperlip');
  const lowerLip = readLipMask(source, 'lowerlip');
  // Keyed by position, because selectQuads renumbers the vertices.
  const lipWeights = new Map(
    listVertices(body.positions).map((point, vertex) => [
      point.toArray().join(),
      Math.max(upperLip[vertex], lowerLip[vertex]),
    ]),
  );
  const getColor = (point: Vector3) =>
    SKIN_COLOR.clone()
      .lerp(CHEEK_COLOR, getSymmetricFalloff(point, [4.3, 64.4, 11], [2.5, 2.5, 2.5]))
      .lerp(LIP_COLOR, lipWeights.get(point.toArray().join()) ?? 0)
      .lerp(MOUTH_COLOR, getMouthCavityWeight(point))
      .lerp(LASH_LINE_COLOR, getLashLineWeight(point, lashPoints));
  const cage = selectQuads(body, (point) => point.y > 30 || Math.abs(point.x) > 25);
  return createSubdividedPart(cage, [
    { material: 'skin', getColor, regions: [getVisibleSkinRegion] },
  ]);
}
