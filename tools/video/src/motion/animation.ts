import { MathUtils, Vector3 } from 'three';

import { type ArmState, poseArmBetweenKeys } from './armMotion';
import { Blend } from './blend';
import { type Keyframe, solveKeyframe } from './keyframe';
import { Stage, TOLERATED_DEPTH } from './stage';
import { countSegments, locateOnPath, type PathPosition } from './timeline';
import type { Clip } from '../clips/types';
import { findMinimum, listIndices } from '../math/scalar';
import { mapSides, type Side, SIDES } from '../math/vector';
import { resolvePoses } from '../pose/resolve';
import { type BodyPoint, locateBodyPoint } from '../rig/bodyPoints';
import type { Rig } from '../rig/rig';
import { poseGirdle } from '../rig/trunk';

export interface PoseState {
  readonly arms: Record<Side, ArmState>;
  readonly footShortfall: number;
}

const DETOUR_SAMPLES = [0.5, 0.3, 0.7, 0.12, 0.88];
const DETOUR_ITERATIONS = 4;
const MAX_DETOUR = 16;
/** Enough to slide over a curved surface without visibly letting go of it. */
const MAX_PINNED_DETOUR = 1.5;

/** A clip's solved keyframes. Posing it moves the rig, which all animations share. */
export class Animation {
  readonly stage: Stage;
  readonly keyframes: readonly Keyframe[];
  /** For each segment, how far each wrist bows out at its middle to clear the body. */
  private readonly detours: readonly Record<Side, Vector3>[];

  constructor(
    readonly rig: Rig,
    readonly clip: Clip,
  ) {
    const segments = listIndices(countSegments(clip));
    const poses = resolvePoses([clip.start ?? {}, ...clip.move], clip.position);
    this.stage = new Stage(rig, clip);
    this.keyframes = poses.map((pose) => solveKeyframe(this.stage, pose));
    this.detours = segments.map(() => mapSides(() => new Vector3()));
    for (const segment of segments) {
      for (const t of DETOUR_SAMPLES) this.widenDetours({ segment, t });
    }
  }

  poseAt(progress: number): PoseState {
    return this.poseOnPath(locateOnPath(this.clip, progress));
  }

  locatePoint(point: BodyPoint, progress: number): Vector3 {
    this.poseAt(progress);
    return locateBodyPoint(this.rig.skeleton, point);
  }

  poseOnPath(position: PathPosition): PoseState {
    const { rig } = this;
    const blend = this.createBlend(position);
    const trunk = blend.mixRecord((key) => key.trunk);
    const feet = mapSides((side) => blend.mixRecord((key) => key.feet[side]));
    const footShortfall = rig.poseBody({ trunk, feet }, this.clip.position);
    const arms = mapSides((side) => {
      const armBlend = blend.selectPart((key) => key.arms[side]);
      const detour = this.detours[position.segment][side]
        .clone()
        .multiplyScalar(Math.sin(Math.PI * position.t));
      poseGirdle(
        rig.skeleton,
        side,
        trunk,
        armBlend.mixRecord((key) => key.assist),
      );
      return poseArmBetweenKeys(rig.arms[side], armBlend, detour);
    });
    return { arms, footShortfall };
  }

  private createBlend({ segment, t }: PathPosition): Blend<Keyframe> {
    const { keyframes, clip } = this;
    const getKey = (offset: number) =>
      clip.path === 'cycle'
        ? keyframes[MathUtils.euclideanModulo(segment + offset, keyframes.length)]
        : keyframes[MathUtils.clamp(segment + offset, 0, keyframes.length - 1)];
    const isCurved = clip.path !== 'steps' && keyframes.length > 2;
    return new Blend([getKey(-1), getKey(0), getKey(1), getKey(2)], t, isCurved);
  }

  /** Pushes each arm's path outward until it is clear of the body at `position`. */
  private widenDetours(position: PathPosition): void {
    const { stage } = this;
    const { arms } = this.poseOnPath(position);
    this.rig.updateColliders();
    for (const side of SIDES) {
      for (let iteration = 0; iteration < DETOUR_ITERATIONS; iteration++) {
        const approaches = [
          stage.findClosestProbe(side, 'hand'),
          stage.findClosestProbe(side, 'arm'),
        ];
        const { point, gap } = findMinimum(approaches, (approach) => approach.gap);
        if (gap > -TOLERATED_DEPTH) break;
        this.detours[position.segment][side]
          .addScaledVector(stage.measureNormal(point, 1), -gap / Math.sin(Math.PI * position.t))
          .clampLength(0, arms[side].isPinned ? MAX_PINNED_DETOUR : MAX_DETOUR);
        this.poseOnPath(position);
      }
    }
  }
}
