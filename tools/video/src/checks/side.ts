import { MIN_SIDE_TRAVEL_CM } from './limits';
import type { MoveDirection } from '../clips/types';
import { toVector, type Vec3 } from '../math/vector';
import { Animation } from '../motion/animation';
import { getPeakProgress } from '../motion/timeline';
import { projectPoint } from '../scene/camera';
import type { Framing } from '../scene/framing';

const DIRECTIONS: Record<MoveDirection, Vec3> = {
  left: [1, 0, 0],
  up: [0, 1, 0],
  down: [0, -1, 0],
  forward: [0, 0, 1],
  back: [0, 0, -1],
};

/** A bilateral clip must show the left side, because the Player flips it for the right. */
export function checkSide(animation: Animation, { viewMatrix }: Framing): string[] {
  const { clip, rig } = animation;
  if (!clip.bilateral) return [];
  if (!clip.leftSide) return ['side: a bilateral clip must define leftSide'];
  const [point, direction] = clip.leftSide;
  const neutral = new Animation(rig, { ...clip, start: {}, move: [{}] }).locatePoint(point, 0);
  const peak = animation.locatePoint(point, getPeakProgress(clip));
  const travel = peak.clone().sub(neutral).dot(toVector(DIRECTIONS[direction]));
  if (travel < MIN_SIDE_TRAVEL_CM) {
    return [
      `side: ${point} moves ${travel.toFixed(1)} cm ${direction} (limit ${MIN_SIDE_TRAVEL_CM})`,
    ];
  }
  if (peak.x <= 0) return [`side: ${point} is on the figure's right`];
  const movesToScreenLeft = projectPoint(viewMatrix, peak).x < projectPoint(viewMatrix, neutral).x;
  return direction === 'left' && !movesToScreenLeft
    ? [`side: ${point} moves to the screen's right`]
    : [];
}
