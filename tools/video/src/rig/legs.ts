import { type Quaternion, Vector3 } from 'three';

import type { Skeleton } from './skeleton';
import { MAX_EXTENSION, solveTwoBones } from './twoBoneIk';
import { alignAxes, createRotation, getPerpendicular, rotateAbout } from '../math/rotation';
import { getSideSign, mapSides, mirrorVector, type Side, SIDES } from '../math/vector';
import type { BodyPose, Stance } from '../pose/resolve';
import type { FootPose } from '../pose/types';

const REST_HIP_CENTRE = new Vector3(0, 1.9, 1.6);
const HIP_HEIGHT = { seated: 52.5, standing: 84 };
const ANKLE = { seated: new Vector3(11.5, 6.6, 36), standing: new Vector3(10.5, 6.6, -2) };
const ANKLE_TO_BALL = new Vector3(0, -4.5, 11.5);
const ANKLE_TO_HEEL = new Vector3(0, -4, -1.5);
const LEFT_AXIS = new Vector3(1, 0, 0);

function locateAnkle(foot: FootPose, stance: Stance, side: Side): Vector3 {
  const getPivotShift = (pivot: Vector3, pitch: number) =>
    pivot.clone().sub(rotateAbout(pivot, LEFT_AXIS, pitch));
  const ankle = new Vector3(foot.out, foot.up, foot.forward)
    .add(ANKLE[stance])
    .add(getPivotShift(ANKLE_TO_BALL, foot.heelLift))
    .add(getPivotShift(ANKLE_TO_HEEL, -foot.toeLift));
  return mirrorVector(ankle, side);
}

function getLeg(skeleton: Skeleton, side: Side) {
  const thigh = skeleton.getRestSegment('upperleg01.L', 'lowerleg01.L', side);
  const shin = skeleton.getRestSegment('lowerleg01.L', 'foot.L', side);
  const length = (thigh.length() + shin.length()) * MAX_EXTENSION;
  return { hip: skeleton.getBone('upperleg01.L', side), thigh, shin, length };
}

/** How far the hips can rise before this leg is straight; negative if they have to sink. */
function getHeadroom(skeleton: Skeleton, side: Side, ankle: Vector3): number {
  const { hip, length } = getLeg(skeleton, side);
  const { x, y, z } = hip.position.clone().sub(ankle);
  return Math.sqrt(Math.max(0, length ** 2 - x ** 2 - z ** 2)) - y;
}

function placePelvis(skeleton: Skeleton, hipCentre: Vector3, rotation: Quaternion): void {
  const root = skeleton.getBone('root');
  root.position.subVectors(root.restHead, REST_HIP_CENTRE).applyQuaternion(rotation).add(hipCentre);
  root.setWorldRotation(rotation);
}

/** Returns the distance by which the ankle falls short of its target. */
function poseLeg(skeleton: Skeleton, side: Side, foot: FootPose, ankle: Vector3): number {
  const { hip, thigh, shin, length } = getLeg(skeleton, side);
  const reach = ankle.clone().sub(hip.position);
  const axis = reach.clone().normalize();
  const pole = rotateAbout(
    getPerpendicular(axis, LEFT_AXIS),
    axis,
    -getSideSign(side) * foot.kneeOut,
  );
  const { upper, lower } = solveTwoBones([thigh.length(), shin.length()], reach, pole);
  const hinge = getPerpendicular(pole, axis);
  const shinRotation = alignAxes([shin, LEFT_AXIS], [lower, hinge]);
  const footRotation = createRotation(foot.heelLift - foot.toeLift).slerp(
    shinRotation,
    foot.followsShin,
  );
  for (const toe of [1, 2, 3, 4, 5]) {
    skeleton.getBone(`toe${toe}-1.L`, side).localRotation.copy(createRotation(-foot.heelLift));
  }
  hip.setWorldRotation(alignAxes([thigh, LEFT_AXIS], [upper, hinge]));
  skeleton.getBone('lowerleg01.L', side).setWorldRotation(shinRotation);
  skeleton.getBone('foot.L', side).setWorldRotation(footRotation);
  return Math.max(0, reach.length() - length);
}

/** Places the pelvis and both legs, and returns the larger shortfall of the two feet. */
export function poseLowerBody(
  skeleton: Skeleton,
  { trunk, feet }: BodyPose,
  stance: Stance,
): number {
  const ankles = mapSides((side) => locateAnkle(feet[side], stance, side));
  const flex = trunk.hipHinge + trunk.bodyLean + trunk.pelvisTilt;
  const rotation = createRotation(flex, trunk.pelvisTurn, trunk.pelvisSide);
  const legHeight = new Vector3(0, HIP_HEIGHT[stance] - ANKLE[stance].y, 0);
  const hipCentre = rotateAbout(legHeight, LEFT_AXIS, trunk.bodyLean).add(
    new Vector3(trunk.hipsLeft, ANKLE[stance].y, trunk.hipsForward),
  );
  if (stance === 'standing') {
    placePelvis(skeleton, hipCentre, rotation);
    hipCentre.y += Math.min(...SIDES.map((side) => getHeadroom(skeleton, side, ankles[side])));
  }
  hipCentre.y += trunk.hipsUp;
  placePelvis(skeleton, hipCentre, rotation);
  return Math.max(...SIDES.map((side) => poseLeg(skeleton, side, feet[side], ankles[side])));
}
