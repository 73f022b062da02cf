import { Vector3 } from 'three';

import type { LimbDirections } from './twoBoneIk';
import {
  createAxisRotation,
  createSwing,
  getAngle,
  getPerpendicular,
  getSignedAngle,
  rotateAbout,
  rotateVector,
} from '../math/rotation';
import { toDirection } from '../math/vector';

/** An arm as unit directions. The elbow is never fully straight. */
export interface ArmShape extends LimbDirections {
  readonly fingers: Vector3;
  readonly palm: Vector3;
}

/** Anatomical angles in degrees, which interpolate without flips. */
export type ArmAngles = Readonly<
  Record<'shoulderRoll' | 'elbowFlex' | 'forearmTwist' | 'wristFlex' | 'wristSide', number>
>;

/** A left arm in chest space. */
export interface ArmJoints {
  readonly upper: Vector3;
  readonly angles: ArmAngles;
}

/** The middle of the shoulder's range; roll is singular only opposite it, where no arm goes. */
const RANGE_CENTRE = toDirection([1, 0, 1]);
const HINGE_AT_CENTRE = new Vector3(-1, 0, 0).applyQuaternion(
  createSwing(new Vector3(0, -1, 0), RANGE_CENTRE),
);

/** The elbow's hinge axis when the shoulder's roll is zero. */
const getNeutralHinge = (upper: Vector3) =>
  rotateVector(HINGE_AT_CENTRE, createSwing(RANGE_CENTRE, upper));

export function mapShape(shape: ArmShape, mapDirection: (direction: Vector3) => Vector3): ArmShape {
  return {
    upper: mapDirection(shape.upper),
    lower: mapDirection(shape.lower),
    fingers: mapDirection(shape.fingers),
    palm: mapDirection(shape.palm),
  };
}

export function getForearmDirection(upper: Vector3, shoulderRoll: number, elbowFlex: number) {
  return rotateAbout(upper, rotateAbout(getNeutralHinge(upper), upper, shoulderRoll), elbowFlex);
}

export function toJoints({ upper, lower, fingers, palm }: ArmShape): ArmJoints {
  const hinge = getPerpendicular(upper, lower);
  const straightPalm = palm
    .clone()
    .projectOnPlane(fingers)
    .normalize()
    .applyQuaternion(createSwing(fingers, lower));
  const wristBend = fingers.clone().projectOnPlane(lower).setLength(getAngle(fingers, lower));
  const angles = {
    shoulderRoll: getSignedAngle(getNeutralHinge(upper), hinge, upper),
    elbowFlex: getAngle(upper, lower),
    forearmTwist: getSignedAngle(hinge, straightPalm, lower),
    wristFlex: wristBend.dot(straightPalm),
    wristSide: wristBend.dot(getPerpendicular(lower, straightPalm)),
  };
  return { upper, angles };
}

export function toShape({ upper, angles }: ArmJoints): ArmShape {
  const lower = getForearmDirection(upper, angles.shoulderRoll, Math.max(1, angles.elbowFlex));
  const straightPalm = rotateAbout(getPerpendicular(upper, lower), lower, angles.forearmTwist);
  const wristBend = getPerpendicular(lower, straightPalm)
    .multiplyScalar(angles.wristSide)
    .addScaledVector(straightPalm, angles.wristFlex);
  const wrist = createAxisRotation(getPerpendicular(lower, wristBend), wristBend.length());
  return {
    upper,
    lower,
    fingers: rotateVector(lower, wrist),
    palm: rotateVector(straightPalm, wrist),
  };
}

/** Grows steeply as a joint nears the end of its range. */
export function getDiscomfort(angles: ArmAngles): number {
  const loads = [
    angles.shoulderRoll / 95,
    angles.forearmTwist / 85,
    angles.wristFlex / 70,
    angles.wristSide / 28,
  ];
  return loads.reduce((sum, load) => sum + 0.3 * load ** 2 + load ** 4, 0);
}
