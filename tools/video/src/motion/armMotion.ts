import type { Vector3 } from 'three';

import type { Blend } from './blend';
import type { ArmKey } from './keyframe';
import type { Arm } from '../rig/arm';
import type { ArmAngles, ArmShape } from '../rig/armJoints';
import type { HandTransform } from '../rig/hand';

export interface ArmState {
  readonly angles: ArmAngles;
  /** Centimetres by which a pinned hand is short of its target. */
  readonly shortfall: number;
  readonly isPinned: boolean;
}

/** The hand's world transform while it holds on to one anchor. */
function locatePinnedHand(blend: Blend<ArmKey>): HandTransform | undefined {
  const [, from, to] = blend.keys;
  const start = blend.t === 1 ? to.pin : from.pin;
  const end = blend.t === 0 ? from.pin : to.pin;
  if (!start || start.anchor !== end?.anchor) return undefined;
  const { anchor } = start;
  return {
    position: anchor.toWorld(
      blend.mixPoint(({ pin }) => (pin?.anchor === anchor ? pin : start).position),
    ),
    rotation: start.rotation.clone().slerp(end.rotation, blend.t).premultiply(anchor.rotation),
  };
}

const getElbowPole = ({ upper, lower }: ArmShape) => upper.clone().sub(lower);

/** Bends the path of a free arm so that its wrist moves by about `detour`. */
function applyDetour(arm: Arm, shape: ArmShape, detour: Vector3): ArmShape {
  const limb = arm.solveLimb(arm.locateWrist(shape).add(detour), getElbowPole(shape));
  return { ...shape, ...limb };
}

/**
 * Poses an arm between two keys. Joint angles are interpolated, which swings a free hand along a
 * natural arc; a pinned hand is then put back on its anchor.
 */
export function poseArmBetweenKeys(arm: Arm, blend: Blend<ArmKey>, detour: Vector3): ArmState {
  const freeShape = arm.toWorldShape({
    upper: blend.mixDirection((key) => key.upper),
    angles: blend.mixRecord((key) => key.angles),
  });
  const hand = locatePinnedHand(blend);
  hand?.position.add(detour);
  const shape = hand
    ? arm.solveShape(hand, getElbowPole(freeShape))
    : applyDetour(arm, freeShape, detour);
  arm.applyShape(shape);
  arm.hand.curlFingers(
    arm.hand.phalanges.map((_, index) => blend.mixNumber((key) => key.curls[index])),
  );
  return {
    angles: arm.measureJoints(shape).angles,
    isPinned: hand !== undefined,
    shortfall: hand?.position.distanceTo(arm.hand.wrist.position) ?? 0,
  };
}
