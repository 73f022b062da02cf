import { HANGING, ON_THIGH } from './arms';
import {
  type ArmPose,
  type FootPose,
  NEUTRAL_FOOT,
  NEUTRAL_TRUNK,
  type Pose,
  type TrunkPose,
} from './types';
import { mapSides, type Side } from '../math/vector';

export type Stance = 'seated' | 'standing';

export interface BodyPose {
  readonly trunk: TrunkPose;
  readonly feet: Record<Side, FootPose>;
}

export interface FullPose extends BodyPose {
  readonly arms: Record<Side, ArmPose>;
}

function applyChanges(previous: FullPose, pose: Pose): FullPose {
  const { arms, leftArm, rightArm, feet, leftFoot, rightFoot, ...trunk } = pose;
  const armChanges = { left: leftArm, right: rightArm };
  const footChanges = { left: leftFoot, right: rightFoot };
  return {
    trunk: { ...previous.trunk, ...trunk },
    feet: mapSides((side) => ({ ...previous.feet[side], ...feet, ...footChanges[side] })),
    arms: mapSides((side) => armChanges[side] ?? arms ?? previous.arms[side]),
  };
}

/** Completes each pose from the one before it, and the first from the stance's neutral pose. */
export function resolvePoses(poses: readonly Pose[], stance: Stance): FullPose[] {
  let current: FullPose = {
    trunk: NEUTRAL_TRUNK,
    feet: mapSides(() => NEUTRAL_FOOT),
    arms: mapSides(() => (stance === 'seated' ? ON_THIGH : HANGING)),
  };
  return poses.map((pose) => (current = applyChanges(current, pose)));
}
