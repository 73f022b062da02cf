import { Quaternion, type Vector3 } from 'three';

import type { Bone, Skeleton } from './skeleton';
import { alignAxes, createAxisRotation, createSwing, getPerpendicular } from '../math/rotation';
import { getSideSign, type Side } from '../math/vector';
import type { FingerCurls } from '../pose/handShapes';

export const JOINTS_PER_DIGIT = 3;

export interface HandTransform {
  /** Of the wrist. */
  readonly position: Vector3;
  readonly rotation: Quaternion;
}

export class Hand {
  readonly wrist: Bone;
  /** In the order of `FingerCurls`. */
  readonly phalanges: readonly Bone[];
  readonly restFingers: Vector3;
  readonly restPalm: Vector3;
  readonly restPalmCentre: Vector3;
  private readonly restThumbFold: Vector3;

  constructor(skeleton: Skeleton, side: Side) {
    const length = skeleton.getRestSegment('wrist.L', 'finger3-1.L', side);
    const width = skeleton.getRestSegment('finger5-1.L', 'finger2-1.L', side);
    this.wrist = skeleton.getBone('wrist.L', side);
    this.phalanges = [1, 2, 3, 4, 5].flatMap((digit) =>
      [1, 2, 3].map((joint) => skeleton.getBone(`finger${digit}-${joint}.L`, side)),
    );
    this.restFingers = length.clone().normalize();
    this.restPalm = getPerpendicular(length, width).multiplyScalar(getSideSign(side));
    this.restThumbFold = width.normalize().negate().addScaledVector(this.restPalm, 0.25);
    this.restPalmCentre = this.wrist.restHead
      .clone()
      .addScaledVector(length, 0.65)
      .addScaledVector(this.restPalm, 1.3);
  }

  /** The wrist rotation that points the fingers and faces the palm as given. */
  getRotation(fingers: Vector3, palm: Vector3): Quaternion {
    return alignAxes([this.restFingers, this.restPalm], [fingers, palm]);
  }

  curlPhalanx(index: number, degrees: number): void {
    const bone = this.phalanges[index];
    const direction = bone.restTail.clone().sub(bone.restHead);
    // The thumb's outer joints fold across the palm, not toward it.
    const target = index > 0 && index < JOINTS_PER_DIGIT ? this.restThumbFold : this.restPalm;
    bone.localRotation.copy(createAxisRotation(getPerpendicular(direction, target), degrees));
    if (index % JOINTS_PER_DIGIT === 0) {
      // The rest pose spreads the digits, so each is drawn toward the middle finger.
      const closing = createSwing(
        direction.projectOnPlane(this.restPalm).normalize(),
        this.restFingers,
      );
      bone.localRotation.premultiply(new Quaternion().slerp(closing, index === 0 ? 0.45 : 0.85));
    }
    bone.updateTransforms();
  }

  curlFingers(curls: FingerCurls): void {
    curls.forEach((degrees, index) => this.curlPhalanx(index, degrees));
  }
}
