import type { ClipDefinitions } from './types';
import { HANGING_SEATED } from '../pose/arms';
import type { AimedArm, PlacedArm, TouchingArm } from '../pose/types';

const ON_HIP: TouchingArm = { touch: 'hip' };
const ON_SEAT: TouchingArm = { touch: 'seat', heelLift: 40 };
const CLASPED_IN_FRONT: PlacedArm = {
  wrist: [4.6, -8, 24],
  elbow: [1, -0.7, 0],
  palm: [-1, 0, 0],
  fingers: [-0.35, 0.1, 1],
  hand: 'squeezing',
};
const BESIDE_KNEE = {
  space: 'room',
  elbow: [1, -0.7, 0],
  palm: [-1, -0.4, 0],
  hand: 'flat',
} as const;
const ALONG_THIGH: AimedArm = {
  space: 'room',
  upperArm: [0.17, -1, 0],
  forearm: [0.09, -1, 0.14],
  fingers: [0.02, -1, 0.05],
  palm: [-1, 0, 0],
  hand: 'flat',
};

export const BACK_RELIEF_CLIPS: ClipDefinitions = {
  catCow: {
    camera: { azimuth: 100, shot: 'thighs' },
    stool: true,
    start: {
      arms: { touch: 'knee' },
      hipHinge: 15,
      pelvisTilt: 14,
      lowerBackFlex: -6,
      upperBackFlex: -17,
      shoulderSqueeze: 0.3,
    },
    move: [
      {
        hipHinge: -13,
        pelvisTilt: -12,
        lowerBackFlex: 20,
        upperBackFlex: 34,
        headFlex: 14,
        shoulderSqueeze: -0.8,
      },
    ],
    arrows: [{ at: 'belly', arc: [175, 118], radius: 36, shift: [0, 4] }],
    muscles: { backExtensors: 'both' },
  },
  pelvicRock: {
    camera: { azimuth: 94, shot: 'thighs', zoom: 1.08 },
    stool: true,
    start: {
      arms: {
        ...ON_HIP,
        shift: [0, 1, 2],
        fingers: [-0.2, -1, 0.4],
        elbow: [1, 0, 0.25],
        heelLift: 12,
      },
      pelvisTilt: -18,
      hipHinge: -14,
      lowerBackFlex: 10,
      upperBackFlex: 20,
      headFlex: -13,
      shoulderSqueeze: -0.7,
    },
    move: [
      {
        arms: {
          ...ON_HIP,
          shift: [0, 5, -2],
          fingers: [-0.1, 0.1, 1],
          elbow: [1, 0, 0.35],
          heelLift: 12,
        },
        pelvisTilt: 14,
        hipHinge: 13,
        lowerBackFlex: -6,
        upperBackFlex: -15,
        headFlex: 6,
        shoulderSqueeze: -0.3,
      },
    ],
    arrows: [
      { at: 'hips', arc: [180, 140], radius: 25 },
      { at: 'lowerBack', angle: 0, length: 14, shift: [-25, 11] },
    ],
    muscles: { lowerBack: 'both' },
    outline: true,
  },
  seatedTwist: {
    camera: { azimuth: 8, shot: 'thighs' },
    start: { leftArm: { ...ON_SEAT, shift: [0, 0, -5] }, leftShoulderLift: -7 },
    move: [
      {
        upperBackTurn: 28,
        lowerBackTurn: 13,
        headTurn: 25,
        leftShoulderLift: -9,
        rightArm: { touch: 'oppositeThigh' },
      },
    ],
    arrows: [{ at: 'crown', arc: [-15, -175], radius: 19, flatten: 0.3, shift: [0, 11] }],
    muscles: { obliques: 'both' },
    leftSide: ['nose', 'left'],
  },
  sideReach: {
    camera: { azimuth: 0, shot: 'thighs' },
    start: { leftArm: ON_SEAT, rightArm: HANGING_SEATED, leftShoulderLift: -7 },
    move: [
      {
        rightArm: { upperArm: [1, 0, 0.25], forearm: [1, 0.35, 0.25], palm: [0, 0.5, 1] },
        upperBackSide: 3,
        lowerBackSide: 2,
      },
      {
        rightArm: { upperArm: [0.25, 1, 0.12], forearm: [-0.45, 1, 0.05], palm: [-1, -0.4, 0.4] },
        upperBackSide: 14,
        lowerBackSide: 9,
        leftShoulderLift: 0,
      },
    ],
    arrows: [{ at: 'head', arc: [10, 58], radius: 42 }],
    muscles: { flank: 'right' },
    leftSide: ['crown', 'left'],
  },
  upperBackStretch: {
    camera: { azimuth: 108, shot: 'thighs' },
    stool: true,
    start: { arms: CLASPED_IN_FRONT },
    move: [
      {
        arms: {
          ...CLASPED_IN_FRONT,
          wrist: [4.6, 17, 36],
          fingers: [-0.35, 0.45, 1],
          straighten: [0, 0.45, 1],
        },
        upperBackFlex: 38,
        lowerBackFlex: 8,
        hipHinge: -15,
        pelvisTilt: -8,
        headFlex: 14,
        shoulderSqueeze: -1,
      },
    ],
    arrows: [{ at: 'leftHand', angle: 0, length: 20, shift: [-4, -13] }],
    muscles: { rhomboids: 'both' },
  },
  forwardFold: {
    camera: { azimuth: 84, elevation: 10, shot: 'full' },
    start: { arms: { touch: 'knee' }, feet: { out: 8, forward: 3, kneeOut: 10 }, hipHinge: 4 },
    move: [
      {
        arms: { touch: 'knee', shift: [1.5, -8, 0] },
        hipHinge: 11,
        lowerBackFlex: 6,
        upperBackFlex: 6,
      },
      {
        arms: { touch: 'shin', shift: [0, 7, 2] },
        hipHinge: 20,
        lowerBackFlex: 14,
        upperBackFlex: 12,
      },
      {
        arms: { touch: 'shin', shift: [0, -5, -1] },
        hipHinge: 30,
        lowerBackFlex: 22,
        upperBackFlex: 18,
      },
    ],
    arrows: [{ at: 'leftHand', angle: -90, length: 20, shift: [16, 6] }],
    muscles: { lowerBack: 'both' },
  },
  kneeHug: {
    camera: { azimuth: 66, shot: 'full' },
    start: { arms: { touch: 'knee' } },
    move: [
      {
        leftFoot: { up: 16, forward: -2, followsShin: 0.5 },
        leftArm: { ...BESIDE_KNEE, wrist: [23, 72, 27] },
        rightArm: { ...BESIDE_KNEE, wrist: [6, 71, 27] },
        pelvisTilt: -4,
      },
      {
        leftFoot: { up: 31, forward: -5, followsShin: 1 },
        leftArm: { touch: 'outerKnee' },
        rightArm: { touch: 'oppositeInnerKnee' },
        pelvisTilt: -8,
      },
    ],
    arrows: [{ at: 'hips', arc: [8, 42], radius: 54 }],
    muscles: { gluteals: 'left' },
    leftSide: ['leftKnee', 'up'],
  },
  figureFour: {
    camera: { azimuth: 30, shot: 'thighs' },
    start: {
      leftFoot: { out: -23, up: 54, forward: -4, kneeOut: 74, followsShin: 1 },
      leftArm: { touch: 'innerShin', shift: [0, -2, 3] },
      rightArm: { touch: 'oppositeInnerShin', shift: [0, -22, 0] },
    },
    move: [{ hipHinge: 18, headFlex: -8 }],
    arrows: [{ at: 'hips', arc: [88, 68], radius: 83 }],
    muscles: { gluteals: 'left', outerThigh: 'left' },
    outline: true,
    leftSide: ['leftKnee', 'left'],
  },
  hamstringStretch: {
    camera: { azimuth: 84, shot: 'full' },
    start: {
      hipsForward: 13,
      leftFoot: { forward: 42, toeLift: 42, up: 0.8 },
      rightFoot: { forward: 10 },
      arms: { touch: 'thigh', shift: [0, 3, 0] },
    },
    move: [{ hipHinge: 26, arms: { touch: 'thigh', shift: [0, -5, 0] } }],
    arrows: [{ at: 'hips', arc: [82, 62], radius: 88 }],
    muscles: { hamstrings: 'left' },
    leftSide: ['leftHeel', 'forward'],
  },
  standingBackBend: {
    camera: { azimuth: 72, shot: 'thighs' },
    start: { arms: { touch: 'lowerBack', shift: [0, 4, 1], heelLift: 22 }, shoulderSqueeze: 0.6 },
    move: [{ lowerBackFlex: -11, upperBackFlex: -4, hipHinge: -5, hipsForward: 6, headFlex: 12 }],
    arrows: [{ at: 'hips', arc: [92, 114], radius: 86 }],
    muscles: { abdomen: 'both', lowerBack: 'both' },
    outline: true,
  },
  sideSlide: {
    camera: { azimuth: 0, shot: 'thighs' },
    start: { leftArm: ALONG_THIGH },
    move: [
      {
        lowerBackSide: 12,
        upperBackSide: 12,
        pelvisSide: 2,
        hipsLeft: -1.5,
        leftArm: {
          ...ALONG_THIGH,
          upperArm: [-0.06, -1, 0],
          forearm: [-0.16, -1, 0.14],
          fingers: [-0.13, -1, 0.05],
        },
        rightArm: {
          ...ALONG_THIGH,
          upperArm: [0.55, -1, 0],
          forearm: [0.3, -1, 0.15],
          fingers: [0.2, -1, 0.1],
        },
      },
    ],
    arrows: [{ at: 'leftHand', angle: -90, length: 22, shift: [-13, 4] }],
    muscles: { flank: 'right' },
    leftSide: ['crown', 'left'],
  },
  hipShift: {
    camera: { azimuth: 180, shot: 'full' },
    start: { arms: ON_HIP, feet: { out: 9 } },
    move: [{ hipsLeft: 9, pelvisSide: -7, lowerBackSide: -15, upperBackSide: 20, headSide: 2 }],
    arrows: [{ at: 'hips', angle: 180, length: 22, shift: [-36, -4] }],
    muscles: { gluteals: 'left', outerHip: 'left' },
    outline: true,
    leftSide: ['hips', 'left'],
  },
  hipFlexorStretch: {
    camera: { azimuth: 72, shot: 'full' },
    start: {
      arms: ON_HIP,
      hipsForward: -3,
      pelvisTilt: 5,
      leftFoot: { forward: -36, heelLift: 25 },
      rightFoot: { forward: 28 },
    },
    move: [{ hipsForward: 15, pelvisTilt: -9, hipsUp: -0.3, leftFoot: { heelLift: 38 } }],
    arrows: [{ at: 'hips', angle: -15, length: 22, shift: [-34, 2] }],
    muscles: { hipFlexors: 'left' },
    leftSide: ['leftHeel', 'back'],
  },
  wallBackStretch: {
    camera: { azimuth: 100, shot: 'full' },
    wall: { side: 'front', distance: 68 },
    start: { arms: { touch: 'wall', shift: [0, -1, 0] }, bodyLean: 6, hipHinge: 15 },
    move: [{ bodyLean: 0, hipHinge: 58, hipsForward: -18, hipsUp: -1, upperBackFlex: -4 }],
    arrows: [{ at: 'hips', angle: 180, length: 22, shift: [-30, 2] }],
    muscles: { lats: 'both' },
  },
  backLegLift: {
    camera: { azimuth: 100, shot: 'full' },
    wall: { side: 'front', distance: 47 },
    start: { arms: { touch: 'wall' }, hipHinge: 8 },
    move: [
      { hipHinge: 9.5, leftFoot: { forward: -15, up: 1.9, followsShin: 0.2 } },
      { hipHinge: 11, leftFoot: { forward: -30, up: 6.9, followsShin: 0.4 } },
    ],
    arrows: [{ at: 'hips', arc: [-119, -134], radius: 86 }],
    muscles: { gluteals: 'left' },
    leftSide: ['leftHeel', 'back'],
  },
};
