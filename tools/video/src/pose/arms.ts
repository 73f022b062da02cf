import type { AimedArm, ArmPose, Pose, TouchingArm } from './types';

export const HANGING: AimedArm = {
  upperArm: [0.2, -1, -0.02],
  forearm: [0.16, -1, 0.18],
  palm: [-1, 0, -0.15],
};

/** Wide enough to clear the thighs and the seat. */
export const HANGING_SEATED: AimedArm = {
  upperArm: [0.25, -1, -0.02],
  forearm: [0.36, -1, 0.16],
  palm: [-1, 0, -0.1],
};

export const ON_THIGH: TouchingArm = { touch: 'thigh' };

export const GOALPOST: AimedArm = {
  upperArm: [1, -0.08, 0.12],
  forearm: [0, 1, 0.08],
  palm: [0, 0, 1],
  hand: 'flat',
};

/** An upright forearm against a wall in front. The clip adds `wrist`. */
export const FOREARM_ON_WALL = {
  space: 'room',
  elbow: [0.1, -1, 0.3],
  palm: [-1, 0, 0],
  fingers: [0, 1, -0.12],
  hand: 'flat',
} as const;

/** The left forearm lies over the right one. */
export const CROSSED_ARMS: Pose = {
  rightArm: { touch: 'oppositeShoulder', elbow: [0.4, -1, 0.3] },
  leftArm: {
    touch: 'oppositeShoulder',
    contact: 'fingertips',
    shift: [0, 2, 0],
    heelLift: 14,
    elbow: [0, -0.7, 1],
  },
};

/** A resting arm takes no part in the exercise, so the camera may crop it. */
export const isResting = (arm: ArmPose) =>
  arm === HANGING || arm === HANGING_SEATED || arm === ON_THIGH;
