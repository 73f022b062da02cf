import { Ray, Sphere, Vector3 } from 'three';

import type { ArmSolution } from './touch';
import { findMinimum, listFractions } from '../math/scalar';
import { mirrorVector, toDirection, toVector, type Vec3 } from '../math/vector';
import { HAND_SHAPES } from '../pose/handShapes';
import type { AimedArm, PlacedArm } from '../pose/types';
import type { Arm } from '../rig/arm';
import { type ArmShape, getDiscomfort, getForearmDirection } from '../rig/armJoints';
import { ROOM } from '../rig/skeleton';
import type { LimbDirections } from '../rig/twoBoneIk';

const CHEST_ORIGIN = new Vector3(0, 44.4, 2.1);
const STRAIGHT_ELBOW_FLEX = 7;
const STRAIGHT_ARM_EXTENSION = 0.988;
const SHOULDER_ROLLS = listFractions(45).map((t) => (t - 0.5) * 220);

type FreeArm = AimedArm | PlacedArm;

const getAnchor = (arm: Arm, { space }: FreeArm) =>
  space === 'room' ? ROOM : arm.skeleton.getChest();

const resolveDirection = (arm: Arm, pose: FreeArm, direction: Vec3) =>
  arm.toWorldDirection(toDirection(direction), getAnchor(arm, pose));

function attachHand(arm: Arm, pose: FreeArm, limb: LimbDirections): ArmShape {
  const fingers = pose.fingers ? resolveDirection(arm, pose, pose.fingers) : limb.lower;
  return { ...limb, fingers, palm: resolveDirection(arm, pose, pose.palm) };
}

export function solveAimedArm(arm: Arm, pose: AimedArm): ArmSolution {
  const upper = resolveDirection(arm, pose, pose.upperArm);
  // A straight arm does not fix the shoulder's roll, so the most comfortable one is chosen.
  const forearms = pose.forearm
    ? [resolveDirection(arm, pose, pose.forearm)]
    : SHOULDER_ROLLS.map((roll) =>
        arm.toWorldDirection(
          getForearmDirection(arm.toChestDirection(upper), roll, STRAIGHT_ELBOW_FLEX),
        ),
      );
  const shapes = forearms.map((lower) => attachHand(arm, pose, { upper, lower }));
  return {
    shape: findMinimum(shapes, (shape) => getDiscomfort(arm.measureJoints(shape).angles)),
    curls: HAND_SHAPES[pose.hand ?? 'relaxed'],
  };
}

export function solvePlacedArm(arm: Arm, pose: PlacedArm): ArmSolution {
  const anchor = getAnchor(arm, pose);
  const offset = mirrorVector(toVector(pose.wrist), arm.side);
  const position = anchor === ROOM ? offset : anchor.toWorld(offset.add(CHEST_ORIGIN));
  if (pose.straighten) {
    const reach = new Sphere(
      arm.shoulder.position,
      (arm.lengths[0] + arm.lengths[1]) * STRAIGHT_ARM_EXTENSION,
    );
    new Ray(position.clone(), resolveDirection(arm, pose, pose.straighten)).intersectSphere(
      reach,
      position,
    );
  }
  return {
    shape: attachHand(arm, pose, arm.solveLimb(position, resolveDirection(arm, pose, pose.elbow))),
    curls: HAND_SHAPES[pose.hand ?? 'relaxed'],
    target: { anchor, position },
  };
}
