import { Vector3 } from 'three';

import { closeFingers, findRestingOffset } from './grip';
import { type Stage, TOLERATED_DEPTH } from './stage';
import { getPerpendicular, rotateAbout, rotateVector } from '../math/rotation';
import { findMinimum, listFractions } from '../math/scalar';
import { mirrorVector, toDirection, toVector } from '../math/vector';
import { type FingerCurls, HAND_SHAPES } from '../pose/handShapes';
import { type Landmark, LANDMARKS } from '../pose/landmarks';
import type { TouchingArm } from '../pose/types';
import type { Arm } from '../rig/arm';
import { type ArmShape, getDiscomfort } from '../rig/armJoints';
import type { HandTransform } from '../rig/hand';
import { type Bone, ROOM } from '../rig/skeleton';

export interface ArmSolution {
  readonly shape: ArmShape;
  readonly curls: FingerCurls;
  /** Present when the wrist has to stay at `position` relative to `anchor`. */
  readonly target?: { readonly anchor: Bone; readonly position: Vector3 };
}

const CONTACTS = {
  palm: { hand: 'flat', heelLift: 0 },
  fingertips: { hand: 'cupped', heelLift: 10 },
} as const;

const MAX_SETTLE_ATTEMPTS = 3;

/** Degrees by which the solver may turn the hand, and the elbow, from their preferred direction. */
const HAND_TURNS = [-30, -20, -10, 0, 10, 20, 30];
const listElbowSwivels = (count: number) => listFractions(count).map((t) => (t - 0.5) * 140);

function locateContact(stage: Stage, arm: Arm, pose: TouchingArm) {
  const landmark: Landmark = LANDMARKS[pose.touch];
  const anchor = landmark.bone ? arm.skeleton.getBone(landmark.bone, arm.side) : ROOM;
  const restPoint = toVector(landmark.point).add(toVector(pose.shift ?? [0, 0, 0]));
  if (pose.touch === 'wall') restPoint.z += stage.clip.wall?.distance ?? 0;
  const point = anchor.toWorld(mirrorVector(restPoint, arm.side));
  const normal = arm.toWorldDirection(toDirection(landmark.normal), anchor);
  if (anchor !== ROOM) {
    point.add(findRestingOffset(stage, [point], normal));
    normal.add(stage.measureNormal(point.clone().addScaledVector(normal, 2), 2.5)).normalize();
  }
  const fingers = arm.toWorldDirection(toDirection(pose.fingers ?? landmark.fingers), anchor);
  const pole = arm.toWorldDirection(toDirection(pose.elbow ?? landmark.elbow));
  return { anchor, point, normal, pole, fingers: fingers.projectOnPlane(normal).normalize() };
}

/** How deep spheres along the forearm lie in the body, in total. */
function measureForearmOverlap(stage: Stage, arm: Arm, shape: ArmShape): number {
  const [elbow, wrist] = [arm.locateElbow(shape), arm.locateWrist(shape)];
  return [0, 0.3, 0.6].reduce((sum, t) => {
    const radius = 4 - 1.8 * t;
    return sum + Math.max(0, radius - stage.measureGap(elbow.clone().lerp(wrist, t)));
  }, 0);
}

interface ElbowSearch {
  readonly hand: HandTransform;
  readonly pole: Vector3;
  readonly sampleCount: number;
}

/** The most comfortable arm for a fixed hand that keeps the forearm out of the body. */
function chooseElbow(stage: Stage, arm: Arm, { hand, pole, sampleCount }: ElbowSearch) {
  const axis = hand.position.clone().sub(arm.shoulder.position).normalize();
  const candidates = listElbowSwivels(sampleCount).map((swivel) => {
    const shape = arm.solveShape(hand, rotateAbout(pole, axis, swivel));
    return { shape, cost: getDiscomfort(arm.measureJoints(shape).angles) + (swivel / 35) ** 2 };
  });
  let best = { shape: candidates[0].shape, cost: Infinity };
  for (const { shape, cost } of candidates.sort((a, b) => a.cost - b.cost)) {
    if (cost >= best.cost) break;
    const totalCost = cost + 4 * measureForearmOverlap(stage, arm, shape);
    if (totalCost < best.cost) best = { shape, cost: totalCost };
  }
  return best;
}

/** The hand's contact point and surface probes, as rest-pose offsets from the wrist. */
function measureHand(stage: Stage, arm: Arm, pose: TouchingArm, region: 'palm' | 'hand') {
  const { wrist, restPalmCentre } = arm.hand;
  const toOffset = (point: Vector3) => wrist.toRest(point).sub(wrist.restHead);
  const fingertip = arm.skeleton.getBone('finger3-3.L', arm.side);
  const contact =
    pose.contact === 'fingertips'
      ? fingertip.toWorld(fingertip.restTail)
      : wrist.toWorld(restPalmCentre);
  const probes = stage.rig.locateProbes(stage.rig.probes[arm.side][region]);
  return { contactOffset: toOffset(contact), probeOffsets: probes.map(toOffset) };
}

/** Rests the hand on a landmark of the posed body or of a prop. */
export function solveTouch(stage: Stage, arm: Arm, pose: TouchingArm): ArmSolution {
  const { contact = 'palm' } = pose;
  const { hand: handShape, heelLift } = { ...CONTACTS[contact], ...pose };
  const closesFingers = contact === 'palm' && !pose.hand;
  const { anchor, point, normal, fingers, pole } = locateContact(stage, arm, pose);
  arm.hand.curlFingers(HAND_SHAPES[handShape]);
  const { contactOffset, probeOffsets } = measureHand(
    stage,
    arm,
    pose,
    closesFingers ? 'palm' : 'hand',
  );

  const placeHand = (turn: number): HandTransform => {
    const tangent = rotateAbout(fingers, normal, turn);
    const direction = rotateAbout(tangent, getPerpendicular(normal, tangent), heelLift);
    const rotation = arm.hand.getRotation(direction, normal.clone().negate());
    return {
      rotation,
      position: new Vector3().subVectors(point, rotateVector(contactOffset, rotation)),
    };
  };
  const getTurnCost = (turn: number) =>
    chooseElbow(stage, arm, { hand: placeHand(turn), pole, sampleCount: 11 }).cost +
    (turn / 28) ** 2;

  const hand = placeHand(findMinimum(HAND_TURNS, getTurnCost));
  const probes = probeOffsets.map((offset) =>
    rotateVector(offset, hand.rotation).add(hand.position),
  );
  hand.position.add(findRestingOffset(stage, probes, normal));
  const restHand = (): ArmSolution => {
    const { shape } = chooseElbow(stage, arm, { hand, pole, sampleCount: 41 });
    arm.applyShape(shape);
    const curls = closesFingers ? closeFingers(stage, arm.hand) : HAND_SHAPES[handShape];
    return { shape, curls, target: { anchor, position: hand.position } };
  };
  let solution = restHand();
  // Bending the wrist and the digits reshapes the palm, so the hand may have to settle again.
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    const { gap } = stage.findClosestProbe(arm.side, 'hand');
    if (gap > -TOLERATED_DEPTH && gap < TOLERATED_DEPTH / 2) break;
    hand.position.addScaledVector(normal, -gap - TOLERATED_DEPTH / 2);
    solution = restHand();
  }
  return solution;
}
