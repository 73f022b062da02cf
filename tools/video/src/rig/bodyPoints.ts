import type { Vector3 } from 'three';

import type { Skeleton } from './skeleton';
import { toVector, type Vec3 } from '../math/vector';

/** Points that arrows and the side check refer to: a bone and a rest-pose position. */
const BODY_POINTS = {
  crown: ['head', [0, 80, 4]],
  forehead: ['head', [0, 72.5, 13.5]],
  backOfHead: ['head', [0, 70, -6]],
  head: ['head', [0, 67, 4]],
  nose: ['head', [0, 65, 15.4]],
  chin: ['jaw', [0, 58.5, 13]],
  chest: ['spine01', [0, 40, 12]],
  upperBack: ['spine01', [0, 41, -6]],
  belly: ['spine03', [0, 20, 13]],
  lowerBack: ['spine03', [0, 18, -5]],
  hips: ['root', [0, 4, 1.6]],
  leftShoulder: ['shoulder01.L', [15.5, 47, 2]],
  rightShoulder: ['shoulder01.R', [-15.5, 47, 2]],
  leftElbow: ['lowerarm01.L', [31.4, 27.3, 2.5]],
  rightElbow: ['lowerarm01.R', [-31.4, 27.3, 2.5]],
  leftHand: ['wrist.L', [46.3, 10.3, 22.6]],
  rightHand: ['wrist.R', [-46.3, 10.3, 22.6]],
  leftKnee: ['lowerleg01.L', [13.2, -33.8, 4.8]],
  rightKnee: ['lowerleg01.R', [-13.2, -33.8, 4.8]],
  leftHeel: ['foot.L', [15.6, -79, -1]],
  rightHeel: ['foot.R', [-15.6, -79, -1]],
} satisfies Record<string, readonly [string, Vec3]>;

export type BodyPoint = keyof typeof BODY_POINTS;

export function locateBodyPoint(skeleton: Skeleton, name: BodyPoint): Vector3 {
  const [bone, restPoint] = BODY_POINTS[name];
  return skeleton.getBone(bone).toWorld(toVector(restPoint));
}
