import { Vector3 } from 'three';

import { solveAimedArm, solvePlacedArm } from './freeArm';
import type { Stage } from './stage';
import { type ArmSolution, solveTouch } from './touch';
import { getAngle } from '../math/rotation';
import { smoothstep } from '../math/scalar';
import { mapSides, type Side, SIDES } from '../math/vector';
import { HANGING } from '../pose/arms';
import type { FingerCurls } from '../pose/handShapes';
import type { BodyPose, FullPose } from '../pose/resolve';
import type { ArmPose } from '../pose/types';
import type { Arm } from '../rig/arm';
import type { ArmJoints } from '../rig/armJoints';
import type { HandTransform } from '../rig/hand';
import type { Bone } from '../rig/skeleton';
import { type GirdleAssist, poseGirdle } from '../rig/trunk';

/** A hand's transform in the rest space of the bone that it holds on to. */
export interface Pin extends HandTransform {
  readonly anchor: Bone;
}

export interface ArmKey extends ArmJoints {
  readonly curls: FingerCurls;
  readonly assist: GirdleAssist;
  readonly pin?: Pin;
  readonly pose: ArmPose;
}

export interface Keyframe extends BodyPose {
  readonly arms: Record<Side, ArmKey>;
}

const DOWN = new Vector3(0, -1, 0);
const NO_ASSIST: GirdleAssist = { girdleLift: 0, girdleSqueeze: 0 };

/** The shoulder blade turns up as the arm rises, and slides forward as it crosses the body. */
function getGirdleAssist(upper: Vector3): GirdleAssist {
  return {
    girdleLift: 27 * smoothstep(40, 175, getAngle(upper, DOWN)),
    girdleSqueeze: -0.9 * smoothstep(0.25, -0.5, upper.x) * smoothstep(0.2, 0.6, upper.z),
  };
}

function solveArm(stage: Stage, arm: Arm, pose: ArmPose): ArmSolution {
  if ('touch' in pose) return solveTouch(stage, arm, pose);
  return 'wrist' in pose ? solvePlacedArm(arm, pose) : solveAimedArm(arm, pose);
}

function solveArmKeys(
  stage: Stage,
  { trunk, arms }: FullPose,
  assists: Record<Side, GirdleAssist>,
) {
  const { rig } = stage;
  for (const side of SIDES) poseGirdle(rig.skeleton, side, trunk, assists[side]);
  if (SIDES.some((side) => 'touch' in arms[side])) rig.updateColliders();
  return mapSides((side): ArmKey => {
    const arm = rig.arms[side];
    const { shape, curls, target } = solveArm(stage, arm, arms[side]);
    arm.applyShape(shape);
    const pin = target && {
      anchor: target.anchor,
      position: target.anchor.toRest(target.position),
      rotation: target.anchor.rotation.clone().invert().multiply(arm.hand.wrist.rotation),
    };
    return { ...arm.measureJoints(shape), curls, pin, assist: assists[side], pose: arms[side] };
  });
}

export function solveKeyframe(stage: Stage, pose: FullPose): Keyframe {
  const noAssists = mapSides(() => NO_ASSIST);
  stage.rig.poseBody(pose, stage.clip.position);
  // The arms shape the torso, so they start from one pose whatever the rig showed before.
  solveArmKeys(stage, { ...pose, arms: mapSides(() => HANGING) }, noAssists);
  const estimate = solveArmKeys(stage, pose, noAssists);
  const assists = mapSides((side) => getGirdleAssist(estimate[side].upper));
  const isAssisted = Object.values(assists).some(
    (assist) => assist.girdleLift || assist.girdleSqueeze,
  );
  if (!isAssisted) return { ...pose, arms: estimate };
  // A hand may rest on a shoulder, whose shape is final only once both arms are posed.
  solveArmKeys(stage, pose, assists);
  return { ...pose, arms: solveArmKeys(stage, pose, assists) };
}
