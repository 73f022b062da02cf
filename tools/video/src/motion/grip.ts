import type { Vector3 } from 'three';

import type { Stage } from './stage';
import type { FingerCurls } from '../pose/handShapes';
import { type Hand, JOINTS_PER_DIGIT } from '../rig/hand';

/** The curl range of each joint in degrees, and the radius at the end of its phalanx. */
const THUMB_JOINTS = [
  { min: -50, max: -12, radius: 1.3 },
  { min: -14, max: 5, radius: 1.1 },
  { min: -14, max: 5, radius: 0.75 },
];
const FINGER_JOINTS = [
  { min: -40, max: 28, radius: 1 },
  { min: -10, max: 30, radius: 0.85 },
  { min: -10, max: 20, radius: 0.6 },
];
const BISECTION_STEPS = 6;

const getJoint = (index: number) =>
  (index < JOINTS_PER_DIGIT ? THUMB_JOINTS : FINGER_JOINTS)[index % JOINTS_PER_DIGIT];

/** Whether the digit touches a surface at or beyond the phalanx `index`. */
function isDigitTouching(stage: Stage, hand: Hand, index: number): boolean {
  const digitEnd = index - (index % JOINTS_PER_DIGIT) + JOINTS_PER_DIGIT;
  return hand.phalanges
    .slice(index, digitEnd)
    .some(
      (bone, offset) =>
        stage.measureGap(bone.toWorld(bone.restTail)) < getJoint(index + offset).radius,
    );
}

/** Closes each phalanx of the posed hand, from the knuckle outward, until its digit touches. */
export function closeFingers(stage: Stage, hand: Hand): FingerCurls {
  hand.curlFingers(hand.phalanges.map((_, index) => getJoint(index).min));
  return hand.phalanges.map((_, index) => {
    let { min, max } = getJoint(index);
    for (let step = 0; step < BISECTION_STEPS; step++) {
      const middle = (min + max) / 2;
      hand.curlPhalanx(index, middle);
      if (isDigitTouching(stage, hand, index)) max = middle;
      else min = middle;
    }
    hand.curlPhalanx(index, min);
    return min;
  });
}

/** The offset along `normal` at which `points`, lowered from above, first touch a surface. */
export function findRestingOffset(stage: Stage, points: readonly Vector3[], normal: Vector3) {
  let height = 2.5;
  for (let step = 0; step < 8; step++) {
    const { gap } = stage.findClosest(
      points.map((point) => point.clone().addScaledVector(normal, height)),
    );
    height -= gap;
    if (Math.abs(gap) < 0.1) break;
  }
  return normal.clone().multiplyScalar(height);
}
