import type { Skeleton } from './skeleton';
import { createRotation } from '../math/rotation';
import { getSideSign, type Side, SIDES } from '../math/vector';
import type { TrunkPose } from '../pose/types';

/** Each joint's share of a neck movement. `tuck` is in degrees: it flattens the neck's curve. */
const NECK_JOINTS = [
  { name: 'neck01', flex: 0.28, side: 0.27, turn: 0.12, nod: 0, tuck: -15 },
  { name: 'neck02', flex: 0.24, side: 0.28, turn: 0.18, nod: 0, tuck: -3 },
  { name: 'neck03', flex: 0.2, side: 0.27, turn: 0.3, nod: 0.25, tuck: 9 },
  { name: 'head', flex: 0.28, side: 0.18, turn: 0.4, nod: 0.75, tuck: 11 },
];

/** Each joint's share of the lower and upper back's movements and of the pelvic counter-tilt. */
const SPINE_JOINTS = [
  { name: 'spine04', lower: 0.45, upper: 0, tilt: -0.8 },
  { name: 'spine03', lower: 0.55, upper: 0, tilt: -0.65 },
  { name: 'spine02', lower: 0, upper: 0.55, tilt: 0.3 },
  { name: 'spine01', lower: 0, upper: 0.45, tilt: 0.15 },
];

/** The shoulder girdle's automatic share of an arm movement. */
export interface GirdleAssist {
  readonly girdleLift: number;
  readonly girdleSqueeze: number;
}

export function poseSpine(skeleton: Skeleton, pose: TrunkPose): void {
  for (const { name, lower, upper, tilt } of SPINE_JOINTS) {
    const flex = pose.lowerBackFlex * lower + pose.upperBackFlex * upper + pose.pelvisTilt * tilt;
    const turn = pose.lowerBackTurn * lower + pose.upperBackTurn * upper;
    const side = pose.lowerBackSide * lower + pose.upperBackSide * upper;
    skeleton.getBone(name).localRotation.copy(createRotation(flex, turn, side));
  }
  for (const joint of NECK_JOINTS) {
    const flex = pose.headFlex * joint.flex + pose.headNod * joint.nod + pose.chinTuck * joint.tuck;
    const rotation = createRotation(flex, pose.headTurn * joint.turn, pose.headSide * joint.side);
    skeleton.getBone(joint.name).localRotation.copy(rotation);
  }
}

export function poseFace(skeleton: Skeleton, { jawOpen, eyesClosed }: TrunkPose): void {
  skeleton.getBone('jaw').localRotation.copy(createRotation(jawOpen * 14));
  for (const side of SIDES) {
    skeleton
      .getBone('orbicularis03.L', side)
      .localRotation.copy(createRotation(1 + eyesClosed * 33));
    skeleton.getBone('orbicularis04.L', side).localRotation.copy(createRotation(eyesClosed * -7));
  }
}

export const getShoulderSqueeze = (pose: TrunkPose, side: Side) =>
  pose.shoulderSqueeze + pose[`${side}ShoulderSqueeze`];

export function poseGirdle(skeleton: Skeleton, side: Side, pose: TrunkPose, assist: GirdleAssist) {
  const sign = getSideSign(side);
  const lift = pose.shoulderLift + pose[`${side}ShoulderLift`] + assist.girdleLift;
  const squeeze = getShoulderSqueeze(pose, side) + assist.girdleSqueeze;
  const clavicle = skeleton.getBone('clavicle.L', side);
  const blade = skeleton.getBone('shoulder01.L', side);
  clavicle.localRotation.copy(createRotation(0, sign * squeeze * 15, sign * (3 - lift * 0.85)));
  blade.localRotation.copy(createRotation(0, sign * squeeze * 7, sign * (3 - lift * 0.5)));
  clavicle.updateTransforms();
}
