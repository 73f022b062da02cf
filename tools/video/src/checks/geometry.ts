import { MathUtils, type Quaternion } from 'three';

import { Findings } from './findings';
import {
  ARM_RANGES,
  MAX_DEGREES_PER_FRAME,
  MAX_PENETRATION_MM,
  MAX_SHORTFALL_MM,
  MIN_MARGIN_PERCENT,
  type Range,
  TRUNK_RANGES,
} from './limits';
import { checkSide } from './side';
import { listFractions } from '../math/scalar';
import { SIDES } from '../math/vector';
import type { Animation } from '../motion/animation';
import { countSegments, listFrameProgress } from '../motion/timeline';
import { projectPoint } from '../scene/camera';
import { frameAnimation, type Framing, locateMovingParts, toFramePoint } from '../scene/framing';

const MM_PER_CM = 10;
const SURFACE_SAMPLE_COUNT = 15;

const listRanges = <Name extends string>(ranges: Record<Name, Range>) =>
  Object.entries(ranges) as [Name, Range][];

function checkJoints(animation: Animation, findings: Findings, progress: number): void {
  const { arms, footShortfall } = animation.poseAt(progress);
  findings.checkRange(
    'foot shortfall (mm)',
    footShortfall * MM_PER_CM,
    [0, MAX_SHORTFALL_MM],
    progress,
  );
  for (const [name, range] of listRanges(TRUNK_RANGES)) {
    findings.checkRange(name, animation.rig.trunk[name], range, progress);
  }
  for (const side of SIDES) {
    const { angles, shortfall } = arms[side];
    findings.checkRange(
      `${side} hand shortfall (mm)`,
      shortfall * MM_PER_CM,
      [0, MAX_SHORTFALL_MM],
      progress,
    );
    for (const [name, range] of listRanges(ARM_RANGES)) {
      findings.checkRange(`${side} ${name}`, angles[name], range, progress);
    }
  }
}

/** Checks the joints in every frame, and each bone's turn to the next frame around the loop. */
function checkFrames(animation: Animation, findings: Findings): void {
  const frames = listFrameProgress(animation.clip);
  const rotations = new Map<number, Quaternion[]>();
  for (const progress of new Set(frames)) {
    checkJoints(animation, findings, progress);
    rotations.set(
      progress,
      animation.rig.skeleton.bones.map((bone) => bone.rotation.clone()),
    );
  }
  frames.forEach((progress, frame) => {
    const next = rotations.get(frames[(frame + 1) % frames.length]) ?? [];
    const turns = (rotations.get(progress) ?? []).map((rotation, bone) =>
      rotation.angleTo(next[bone]),
    );
    const degrees = MathUtils.radToDeg(Math.max(...turns));
    findings.checkRange(
      'bone turn per frame (degrees)',
      degrees,
      [0, MAX_DEGREES_PER_FRAME],
      progress,
    );
  });
}

function checkPenetration({ rig, stage }: Animation, findings: Findings, progress: number): void {
  rig.updateColliders();
  for (const side of SIDES) {
    for (const region of ['hand', 'arm'] as const) {
      const depth = -stage.findClosestProbe(side, region).gap * MM_PER_CM;
      findings.checkRange(
        `${side} ${region} penetration (mm)`,
        depth,
        [-Infinity, MAX_PENETRATION_MM],
        progress,
      );
    }
  }
}

/** A hand that is told to touch a landmark must not hover above it. */
function checkContacts(animation: Animation, findings: Findings): void {
  animation.keyframes.forEach(({ arms }, index) => {
    animation.poseOnPath(index === 0 ? { segment: 0, t: 0 } : { segment: index - 1, t: 1 });
    animation.rig.updateColliders();
    for (const side of SIDES.filter((candidate) => 'touch' in arms[candidate].pose)) {
      const gap = animation.stage.findClosestProbe(side, 'hand').gap * MM_PER_CM;
      findings.checkRange(
        `${side} hand gap (mm)`,
        gap,
        [-Infinity, MAX_SHORTFALL_MM],
        index / countSegments(animation.clip),
      );
    }
  });
}

function measureMarginPercent(animation: Animation, framing: Framing): number {
  const parts = locateMovingParts(animation).map((point) =>
    projectPoint(framing.viewMatrix, point),
  );
  const margins = [...parts, ...framing.arrows.flatMap(({ curve }) => curve.points)].map(
    (point) => {
      const { x, y } = toFramePoint(framing, point);
      return Math.min(x, y, 1 - x, 1 - y);
    },
  );
  return Math.min(...margins) * 100;
}

/** Returns one message for each limit that the clip's movement breaks. */
export function checkGeometry(animation: Animation): string[] {
  const findings = new Findings();
  const framing = frameAnimation(animation);
  checkFrames(animation, findings);
  checkContacts(animation, findings);
  for (const progress of listFractions(SURFACE_SAMPLE_COUNT)) {
    animation.poseAt(progress);
    checkPenetration(animation, findings, progress);
    findings.checkRange(
      'frame margin (%)',
      measureMarginPercent(animation, framing),
      [MIN_MARGIN_PERCENT, Infinity],
      progress,
    );
  }
  return [...findings.listMessages(), ...checkSide(animation, framing)];
}
