import { Vector3 } from 'three';

import { type BonePalette, skinLinear, skinPoints } from './skinning';
import { getShoulderSqueeze } from './trunk';
import { listRings, packPoints } from '../figure/cage';
import type { Cage } from '../figure/types';
import { smoothstep } from '../math/scalar';
import { getSideSign, getSymmetricFalloff, listVertices, type Side, SIDES } from '../math/vector';
import { smoothRings } from '../mesh/topology';
import type { TrunkPose } from '../pose/types';

/** A change of shape that bones cannot make, applied in the rest pose. */
interface Morph {
  readonly getWeight: (pose: TrunkPose) => number;
  readonly getOffset: (point: Vector3) => Vector3;
}

const createBladeMorph = (side: Side): Morph => ({
  getWeight: (pose) => getShoulderSqueeze(pose, side),
  getOffset: (point) => {
    const sign = getSideSign(side);
    const onBack = smoothstep(0, 5, point.x * sign) * smoothstep(-1, -5, point.z);
    const weight = onBack * getSymmetricFalloff(point, [7.2, 40, -6], [5, 7.5, 20]);
    return new Vector3(-2 * sign, 0, -1.3).multiplyScalar(weight);
  },
});

/** Breathing is drawn larger than life, so that it shows on a phone. */
const MORPHS: readonly Morph[] = [
  ...SIDES.map(createBladeMorph),
  {
    getWeight: (pose) => pose.bellyBreath,
    getOffset: (point) =>
      new Vector3(point.x * 0.1, 0, 4.2).multiplyScalar(
        getSymmetricFalloff(point, [0, 20, 14], [13, 9, 9]),
      ),
  },
  {
    getWeight: (pose) => pose.ribBreath,
    getOffset: ({ x, y, z }) => {
      const weight = Math.exp(-(((y - 29) / 9) ** 2)) * smoothstep(19, 15, Math.abs(x));
      return new Vector3(x * 0.19, 0.5, (z - 3) * 0.14).multiplyScalar(weight);
    },
  },
];

const SMOOTHING_ITERATIONS = 10;

const isNearShoulder = ({ x, y }: Vector3) => y > 29 && y < 55 && Math.abs(x) < 28;

/** Poses one cage: morphs, skinning, then delta mush, which keeps a raised armpit smooth. */
export class Deformer {
  private readonly morphOffsets: readonly Float32Array[];
  private readonly rings: number[][];
  private readonly details: Float32Array;

  constructor(readonly cage: Cage) {
    const points = listVertices(cage.positions);
    this.morphOffsets = MORPHS.map((morph) => packPoints(points.map(morph.getOffset)));
    this.rings = listRings(cage, isNearShoulder);
    const smoothed = cage.positions.slice();
    smoothRings(smoothed, this.rings, SMOOTHING_ITERATIONS);
    this.details = cage.positions.map((value, index) => value - smoothed[index]);
  }

  deformCage(pose: TrunkPose, palette: BonePalette): Float32Array {
    const morphed = this.cage.positions.slice();
    MORPHS.forEach((morph, index) =>
      addScaled(morphed, this.morphOffsets[index], morph.getWeight(pose)),
    );
    const positions = skinPoints(this.cage, morphed, palette);
    if (this.rings.length > 0) {
      smoothRings(positions, this.rings, SMOOTHING_ITERATIONS);
      addScaled(positions, skinLinear(this.cage, this.details, palette, 0), 1);
    }
    return positions;
  }
}

function addScaled(target: Float32Array, values: Float32Array, factor: number): void {
  if (factor === 0) return;
  for (let index = 0; index < target.length; index++) target[index] += values[index] * factor;
}
