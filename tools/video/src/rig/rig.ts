import type { Vector3 } from 'three';

import { Arm } from './arm';
import { Collider } from './collider';
import { poseLowerBody } from './legs';
import { selectProbes } from './probes';
import { Skeleton } from './skeleton';
import { createPalette, skinPoints } from './skinning';
import { poseFace, poseSpine } from './trunk';
import { selectQuads } from '../figure/cage';
import type { Cage, Figure } from '../figure/types';
import { getSideSign, listVertices, mapSides, type Side } from '../math/vector';
import type { BodyPose, Stance } from '../pose/resolve';
import { NEUTRAL_TRUNK } from '../pose/types';

function createColliders({ skin, shirt, trousers, headEnvelope }: Figure): Collider[] {
  const neck = selectQuads(
    skin.cage,
    ({ x, y, z }) => Math.abs(x) < 9 && y > 45 && y < 62 - 0.55 * Math.max(0, z),
  );
  const isTorsoOrShoulder = ({ x, y }: Vector3) => y > 41 || y < 29 || Math.abs(x) < 16;
  return [
    new Collider(shirt.cage, isTorsoOrShoulder),
    ...[trousers.cage, neck, headEnvelope].map((cage) => new Collider(cage)),
  ];
}

/** The sleeved half of the upper arm is left out: it always presses against the torso. */
function createArmProbes({ bones, skin }: Figure, side: Side) {
  const selectArmProbes = (pattern: RegExp, spacing: number) =>
    selectProbes(
      skin.cage,
      bones,
      spacing,
      (name, { x }) => pattern.test(name) && x * getSideSign(side) > 28,
    );
  return {
    arm: selectArmProbes(/arm/, 2.5),
    palm: selectArmProbes(/wrist|metacarpal/, 1.6),
    hand: selectArmProbes(/wrist|metacarpal|finger/, 1.6),
  };
}

/** The figure in its current pose. */
export class Rig {
  readonly skeleton: Skeleton;
  readonly arms: Record<Side, Arm>;
  readonly probes: Record<Side, ReturnType<typeof createArmProbes>>;
  trunk = NEUTRAL_TRUNK;
  private readonly colliders: readonly Collider[];

  constructor(readonly figure: Figure) {
    this.skeleton = new Skeleton(figure.bones);
    this.arms = mapSides((side) => new Arm(this.skeleton, side));
    this.probes = mapSides((side) => createArmProbes(figure, side));
    this.colliders = createColliders(figure);
  }

  /** Poses all but the shoulders and arms, and returns how far a foot is short of its target. */
  poseBody(pose: BodyPose, stance: Stance): number {
    this.trunk = pose.trunk;
    poseSpine(this.skeleton, pose.trunk);
    poseFace(this.skeleton, pose.trunk);
    return poseLowerBody(this.skeleton, pose, stance);
  }

  locateProbes(probes: Cage): Vector3[] {
    return listVertices(skinPoints(probes, probes.positions, createPalette(this.skeleton)));
  }

  /** Must follow a change of pose before `measureGap` is used. */
  updateColliders(): void {
    const palette = createPalette(this.skeleton);
    for (const collider of this.colliders) collider.updatePose(this.trunk, palette);
  }

  /** The distance from `point` to the head, neck, torso or legs; negative inside them. */
  measureGap(point: Vector3): number {
    return Math.min(...this.colliders.map((collider) => collider.measureGap(point)));
  }
}
