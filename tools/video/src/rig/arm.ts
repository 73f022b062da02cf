import type { Vector3 } from 'three';

import { type ArmJoints, type ArmShape, mapShape, toJoints, toShape } from './armJoints';
import { Hand, type HandTransform } from './hand';
import type { Bone, Skeleton } from './skeleton';
import { type LimbDirections, solveTwoBones } from './twoBoneIk';
import {
  alignAxes,
  createAxisRotation,
  getPerpendicular,
  getTwist,
  rotateVector,
} from '../math/rotation';
import { mirrorVector, type Side } from '../math/vector';

/** One arm of a skeleton. Its methods take and return shapes in world space. */
export class Arm {
  readonly hand: Hand;
  readonly shoulder: Bone;
  readonly lengths: readonly [number, number];
  private readonly restUpper: Vector3;
  private readonly restLower: Vector3;

  constructor(
    readonly skeleton: Skeleton,
    readonly side: Side,
  ) {
    const upper = skeleton.getRestSegment('upperarm01.L', 'lowerarm01.L', side);
    const lower = skeleton.getRestSegment('lowerarm01.L', 'wrist.L', side);
    this.hand = new Hand(skeleton, side);
    this.shoulder = skeleton.getBone('upperarm01.L', side);
    this.lengths = [upper.length(), lower.length()];
    this.restUpper = upper.normalize();
    this.restLower = lower.normalize();
    // The twist bone is moved onto the arm's axis; off it, twisting would displace the elbow.
    const { restHead } = skeleton.getBone('upperarm02.L', side);
    restHead.sub(this.shoulder.restHead).projectOnVector(upper).add(this.shoulder.restHead);
  }

  /** Converts a left-arm direction in the space of `bone` to this arm's world direction. */
  toWorldDirection(direction: Vector3, bone = this.skeleton.getChest()): Vector3 {
    return mirrorVector(direction, this.side).applyQuaternion(bone.rotation);
  }

  toWorldShape(joints: ArmJoints): ArmShape {
    return mapShape(toShape(joints), (direction) => this.toWorldDirection(direction));
  }

  /** The inverse of `toWorldDirection`. */
  toChestDirection(direction: Vector3): Vector3 {
    const inverse = this.skeleton.getChest().rotation.clone().invert();
    return mirrorVector(rotateVector(direction, inverse), this.side);
  }

  measureJoints(shape: ArmShape): ArmJoints {
    return toJoints(mapShape(shape, (direction) => this.toChestDirection(direction)));
  }

  locateElbow({ upper }: LimbDirections): Vector3 {
    return this.shoulder.position.clone().addScaledVector(upper, this.lengths[0]);
  }

  locateWrist(limb: LimbDirections): Vector3 {
    return this.locateElbow(limb).addScaledVector(limb.lower, this.lengths[1]);
  }

  solveLimb(wrist: Vector3, pole: Vector3): LimbDirections {
    return solveTwoBones(this.lengths, wrist.clone().sub(this.shoulder.position), pole);
  }

  solveShape({ position, rotation }: HandTransform, pole: Vector3): ArmShape {
    return {
      ...this.solveLimb(position, pole),
      fingers: rotateVector(this.hand.restFingers, rotation),
      palm: rotateVector(this.hand.restPalm, rotation),
    };
  }

  /** Poses the bones, spreading each twist over two so that the skin does not pinch. */
  applyShape(shape: ArmShape): void {
    const { restUpper, restLower } = this;
    const getBone = (name: string) => this.skeleton.getBone(name, this.side);
    const restHinge = getPerpendicular(restUpper, restLower);
    const hinge = getPerpendicular(shape.upper, shape.lower);
    const upper = alignAxes([restUpper, restHinge], [shape.upper, hinge]);
    const lower = alignAxes([restLower, restHinge], [shape.lower, hinge]);
    const wrist = this.hand.getRotation(shape.fingers, shape.palm);
    const upperTwist = getTwist(
      getBone('shoulder01.L').rotation.clone().invert().multiply(upper),
      restUpper,
    );
    const lowerTwist = getTwist(lower.clone().invert().multiply(wrist), restLower);
    const twistUpper = (share: number) =>
      createAxisRotation(restUpper, upperTwist * share).premultiply(upper);
    const twistLower = (share: number) =>
      createAxisRotation(restLower, lowerTwist * share).premultiply(lower);
    getBone('upperarm01.L').setWorldRotation(twistUpper(-0.6));
    getBone('upperarm02.L').setWorldRotation(twistUpper(-0.15));
    getBone('lowerarm01.L').setWorldRotation(twistLower(0.2));
    getBone('lowerarm02.L').setWorldRotation(twistLower(0.7));
    this.hand.wrist.setWorldRotation(wrist);
  }
}
