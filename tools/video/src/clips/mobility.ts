import type { ClipDefinitions } from './types';
import { CROSSED_ARMS, HANGING_SEATED } from '../pose/arms';
import type { AimedArm, TouchingArm } from '../pose/types';

const FINGERTIPS_ON_SHOULDER: TouchingArm = {
  touch: 'shoulder',
  contact: 'fingertips',
  shift: [-4, 0, -1],
  hand: 'thumbTucked',
};
const REACHING_FORWARD: AimedArm = { upperArm: [0, -0.1, 1], palm: [-1, 0, 0] };
const FORWARD_PALM_DOWN: AimedArm = {
  upperArm: [0.05, -0.2, 1],
  forearm: [0, -0.08, 1],
  palm: [0, -1, 0],
};

export const MOBILITY_CLIPS: ClipDefinitions = {
  shoulderRoll: {
    camera: { azimuth: 48, shot: 'chest' },
    start: { arms: HANGING_SEATED, shoulderLift: -3 },
    move: [
      { shoulderLift: 13, shoulderSqueeze: -1.1 },
      { shoulderLift: 32, shoulderSqueeze: 0 },
      { shoulderLift: 13, shoulderSqueeze: 1.1 },
    ],
    path: 'cycle',
    arrows: [{ at: 'leftShoulder', arc: [-70, 220], radius: 6, shift: [-18, 0] }],
    muscles: { upperTrapezius: 'both' },
  },
  neckTurn: {
    camera: { azimuth: 0, elevation: 2, shot: 'head' },
    move: [{ headTurn: 60 }],
    arrows: [{ at: 'crown', arc: [-15, -175], radius: 10, flatten: 0.3, shift: [0, 7] }],
    muscles: { sternocleidomastoid: 'right' },
    leftSide: ['nose', 'left'],
  },
  neckTilt: {
    camera: { azimuth: 0, elevation: 2, shot: 'head' },
    move: [{ headSide: 30 }],
    arrows: [{ at: 'head', arc: [135, 190], radius: 16 }],
    muscles: { upperTrapezius: 'right' },
    leftSide: ['crown', 'left'],
  },
  chinToChest: {
    camera: { azimuth: 96, elevation: 2, shot: 'head' },
    move: [{ headFlex: 44, headNod: 4 }],
    arrows: [{ trace: 'forehead', shift: [9, -1] }],
    muscles: { neckExtensors: 'both' },
  },
  upwardGaze: {
    camera: { azimuth: 45, shot: 'chest' },
    start: { leftArm: { touch: 'breastbone', shift: [1, -1, 0], hand: 'flat' }, upperBackFlex: 3 },
    move: [{ upperBackFlex: -8, headFlex: -16 }],
    arrows: [{ at: 'head', arc: [-15, 25], radius: 24 }],
    muscles: { chest: 'both' },
    outline: true,
  },
  chinSweep: {
    camera: { azimuth: 0, elevation: 0, shot: 'head' },
    start: { headFlex: 30 },
    move: [{ headFlex: 24, headTurn: 52 }],
    arrows: [{ at: 'chest', arc: [-90, -160], radius: 15, shift: [0, 19] }],
    muscles: { levatorScapulae: 'right' },
    leftSide: ['chin', 'left'],
  },
  shoulderSeesaw: {
    camera: { azimuth: 0, shot: 'chest' },
    start: { arms: HANGING_SEATED },
    move: [{ leftShoulderLift: 33, rightShoulderLift: -9 }],
    arrows: [
      { at: 'leftShoulder', angle: 90, shift: [-13, 3] },
      { at: 'rightShoulder', angle: -90, shift: [11, 9] },
    ],
    muscles: { upperTrapezius: 'left' },
    outline: true,
    leftSide: ['leftShoulder', 'up'],
  },
  elbowCircle: {
    camera: { azimuth: 0, elevation: 12, shot: 'chest' },
    start: {
      arms: {
        ...FINGERTIPS_ON_SHOULDER,
        fingers: [-0.8, 0, -1],
        heelLift: -15,
        elbow: [0.3, -1, 0],
      },
    },
    move: [
      {
        arms: {
          ...FINGERTIPS_ON_SHOULDER,
          shift: [-4, 0, -3],
          fingers: [-0.3, 0, -1],
          heelLift: 12,
          elbow: [0, -0.3, 1],
        },
        shoulderSqueeze: -0.6,
      },
      {
        arms: {
          ...FINGERTIPS_ON_SHOULDER,
          shift: [-6, 0, -2],
          fingers: [-1, 0, -0.3],
          heelLift: 20,
          elbow: [1, 0, 0.4],
        },
        shoulderSqueeze: 0,
        shoulderLift: 12,
      },
      {
        arms: {
          ...FINGERTIPS_ON_SHOULDER,
          fingers: [-1, 0, -0.1],
          heelLift: 7,
          elbow: [1, -0.3, 0],
        },
        shoulderSqueeze: 0.6,
        shoulderLift: 0,
      },
    ],
    path: 'cycle',
    arrows: [
      { at: 'head', arc: [-30, 240], radius: 6, shift: [-33, 9] },
      { at: 'head', arc: [210, -60], radius: 6, shift: [33, 9] },
    ],
    muscles: { deltoid: 'both', frontShoulder: 'both' },
  },
  forwardArmRaise: {
    camera: { azimuth: 48, shot: 'waist' },
    move: [{ arms: REACHING_FORWARD }, { arms: { upperArm: [0.12, 1, 0.42], palm: [-1, 0, 0] } }],
    arrows: [{ at: 'chest', arc: [-15, 55], radius: 58 }],
    muscles: { deltoid: 'both', serratus: 'both' },
  },
  armOpener: {
    camera: { azimuth: 28, elevation: 10, shot: 'waist' },
    start: { arms: { upperArm: [-0.12, -0.08, 1], palm: [-1, 0, 0], hand: 'flat' } },
    move: [
      { arms: { upperArm: [1, -0.08, 0.05], palm: [0, 0, 1], hand: 'flat' }, shoulderSqueeze: 0.5 },
    ],
    arrows: [
      { trace: 'leftHand', range: [0.4, 0.8], shift: [0, -13] },
      { trace: 'rightHand', range: [0.2, 0.55], shift: [0, -13] },
    ],
    muscles: { chest: 'both' },
  },
  trunkTurn: {
    camera: { azimuth: 0, shot: 'waist' },
    start: CROSSED_ARMS,
    move: [{ upperBackTurn: 30, lowerBackTurn: 14 }],
    arrows: [{ at: 'crown', arc: [-15, -175], radius: 17, flatten: 0.3, shift: [0, 10] }],
    muscles: { obliques: 'both' },
    leftSide: ['nose', 'left'],
  },
  bowAndArrow: {
    camera: { azimuth: 55, elevation: 10, shot: 'waist' },
    start: { arms: { ...REACHING_FORWARD, hand: 'fist' } },
    move: [
      {
        upperBackTurn: 24,
        lowerBackTurn: 8,
        headTurn: -15,
        leftShoulderSqueeze: 0.8,
        leftArm: {
          upperArm: [1, -0.12, -0.15],
          forearm: [-0.7, 0.1, 0.8],
          palm: [0, -1, 0],
          hand: 'fist',
        },
        rightArm: { ...REACHING_FORWARD, hand: 'fist', space: 'room' },
      },
    ],
    arrows: [{ at: 'leftElbow', angle: 180, length: 20, shift: [4, 14] }],
    muscles: { deltoid: 'left' },
    leftSide: ['leftElbow', 'back'],
  },
  ceilingReach: {
    camera: { azimuth: 0, shot: 'waist' },
    start: { arms: { upperArm: [0.45, -1, 0.35], forearm: [0.1, 1, 0.15], palm: [-0.2, 0, 1] } },
    move: [
      { leftArm: { upperArm: [0.6, 0.05, 1], forearm: [-0.2, 1, -0.35], palm: [-0.2, 0, 1] } },
      {
        leftArm: {
          upperArm: [0.2, 1, 0.12],
          forearm: [0.05, 1, 0.04],
          palm: [-0.2, 0, 1],
          hand: 'flat',
        },
      },
    ],
    arrows: [{ at: 'leftHand', angle: 90, length: 24, shift: [-18, -6] }],
    muscles: { flank: 'left', deltoid: 'left' },
    leftSide: ['leftElbow', 'up'],
  },
  armGlide: {
    camera: { azimuth: 0, shot: 'waist' },
    start: {
      leftArm: {
        upperArm: [1, -0.4, 0.15],
        forearm: [0.05, 1, 0.05],
        fingers: [0.8, 0.7, 0.1],
        palm: [-0.7, 0.8, 0],
      },
    },
    move: [
      {
        headSide: 20,
        leftArm: {
          upperArm: [1, -0.3, 0.15],
          forearm: [1, 0, 0.15],
          fingers: [1, -0.3, 0.15],
          palm: [0, 1, 0.1],
          hand: 'flat',
        },
      },
    ],
    arrows: [
      { at: 'leftElbow', arc: [118, 160], radius: 44 },
      { at: 'head', arc: [80, 135], radius: 20 },
    ],
    muscles: { wholeArm: 'left' },
    leftSide: ['crown', 'left'],
  },
  wristWave: {
    camera: { azimuth: 62, shot: 'chest' },
    start: { arms: { ...FORWARD_PALM_DOWN, fingers: [0, -1, 0.6], palm: [0, -0.6, -1] } },
    move: [
      { arms: { ...FORWARD_PALM_DOWN, fingers: [0, 1, 0.65], palm: [0, -0.65, 1], hand: 'flat' } },
    ],
    arrows: [{ at: 'rightHand', arc: [-35, 45], radius: 20, shift: [-4, -7] }],
    muscles: { forearm: 'both' },
  },
};
