import type { Arrow, ClipDefinitions } from './types';
import { CROSSED_ARMS, FOREARM_ON_WALL } from '../pose/arms';
import type { PlacedArm, Pose } from '../pose/types';

const ROUNDED_SHOULDERS: Pose = {
  upperBackFlex: 12,
  shoulderSqueeze: -0.7,
  chinTuck: -0.5,
  headFlex: -9,
};
const UPRIGHT: Pose = { upperBackFlex: -3, shoulderSqueeze: 0.4, chinTuck: 0.3, headFlex: 2 };

const FOREARM_ON_THIGH: PlacedArm = {
  space: 'room',
  wrist: [10, 62, 47.5],
  elbow: [-0.1, -1, -0.4],
  palm: [-1, -0.3, 0],
};

/** The head stays still in a press, so opposing arrows show the effort. */
const createPressArrow = (angle: number, shift: readonly [number, number]): Arrow => ({
  at: 'head',
  angle,
  length: 9,
  shift,
});

export const POSTURE_CLIPS: ClipDefinitions = {
  chinTuck: {
    camera: { azimuth: 88, elevation: 2, shot: 'head' },
    start: { chinTuck: -0.25 },
    move: [{ chinTuck: 0.85 }],
    arrows: [{ at: 'chin', angle: 180, length: 9, shift: [10, 1] }],
    muscles: { deepNeckFlexors: 'both' },
    outline: true,
  },
  smallNod: {
    camera: { azimuth: 78, elevation: 2, shot: 'head' },
    move: [{ headNod: 13 }],
    arrows: [{ at: 'head', arc: [12, -22], radius: 17 }],
    muscles: { deepNeckFlexors: 'both' },
    outline: true,
  },
  sitTall: {
    camera: { azimuth: 110, shot: 'thighs' },
    stool: true,
    start: {
      ...ROUNDED_SHOULDERS,
      upperBackFlex: 24,
      lowerBackFlex: 14,
      hipHinge: -15,
      pelvisTilt: -4,
      headFlex: -14,
    },
    move: [{ ...UPRIGHT, lowerBackFlex: 0, hipHinge: 0, pelvisTilt: 2 }],
    arrows: [{ at: 'backOfHead', angle: 90, length: 22, shift: [-10, 0] }],
    muscles: { backExtensors: 'both' },
    outline: true,
  },
  openStance: {
    camera: { azimuth: 20, shot: 'thighs' },
    start: {
      ...ROUNDED_SHOULDERS,
      arms: {
        space: 'room',
        upperArm: [0.2, -1, 0],
        forearm: [0.12, -1, 0.25],
        palm: [-0.7, 0, -1],
      },
    },
    move: [
      {
        ...UPRIGHT,
        arms: {
          space: 'room',
          upperArm: [0.28, -1, -0.04],
          forearm: [0.42, -1, 0.08],
          palm: [0, 0, 1],
          hand: 'flat',
        },
      },
    ],
    arrows: [
      { at: 'leftShoulder', angle: 180, length: 13, shift: [-16, 0] },
      { at: 'rightShoulder', angle: 0, length: 13, shift: [16, 0] },
    ],
    muscles: { chest: 'both' },
  },
  wallStand: {
    camera: { azimuth: 87, shot: 'thighs' },
    wall: { side: 'behind', distance: 11.5 },
    start: ROUNDED_SHOULDERS,
    move: [{ ...UPRIGHT, chinTuck: 0.5 }],
    arrows: [
      { at: 'nose', angle: 180, length: 13, shift: [19, 0] },
      { at: 'chest', angle: 180, length: 13, shift: [20, 3] },
    ],
    muscles: { deepNeckFlexors: 'both', rearShoulder: 'both' },
    outline: true,
  },
  foreheadPress: {
    camera: { azimuth: 68, shot: 'chest' },
    start: { rightArm: { touch: 'forehead', elbow: [0.8, -1, 0.4] } },
    move: [{ rightArm: { touch: 'forehead' }, headFlex: 2 }],
    arrows: [createPressArrow(0, [-18, 5]), createPressArrow(180, [23, 7])],
    muscles: { sternocleidomastoid: 'both' },
  },
  backHeadPress: {
    camera: { azimuth: 128, shot: 'chest' },
    start: { arms: { touch: 'backOfHead', elbow: [1, 0, 0.6] } },
    move: [{ arms: { touch: 'backOfHead', elbow: [1, 0, 0.2] } }],
    arrows: [createPressArrow(0, [-21, 5]), createPressArrow(180, [18, 8])],
    muscles: { neckExtensors: 'both' },
  },
  sideHeadPress: {
    camera: { azimuth: 18, shot: 'chest' },
    start: { leftArm: { touch: 'sideOfHead', elbow: [1, -0.5, 0.9] } },
    move: [{ leftArm: { touch: 'sideOfHead' }, headSide: 2 }],
    arrows: [createPressArrow(0, [-20, 8]), createPressArrow(180, [17, 8])],
    muscles: { sideOfNeck: 'left' },
    leftSide: ['leftHand', 'up'],
  },
  turnPress: {
    camera: { azimuth: -8, shot: 'chest' },
    start: { leftArm: { touch: 'cheek', shift: [0, 2, 0] } },
    move: [{ headTurn: 2 }],
    arrows: [
      createPressArrow(0, [-18, 0]),
      { at: 'crown', arc: [-15, -175], radius: 10, flatten: 0.3, shift: [0, 8] },
    ],
    muscles: { sternocleidomastoid: 'right' },
    leftSide: ['leftHand', 'up'],
  },
  tuckAndTurn: {
    camera: { azimuth: 70, elevation: 2, shot: 'head' },
    start: { chinTuck: -0.25 },
    move: [{ chinTuck: 0.8 }, { headTurn: 38 }],
    path: 'steps',
    arrows: [
      { at: 'head', angle: 180, length: 8, shift: [19, -7] },
      { at: 'crown', arc: [-5, -130], radius: 10, flatten: 0.3, shift: [0, 7], appearsAt: 0.55 },
    ],
    muscles: { deepNeckFlexors: 'both' },
    outline: true,
    leftSide: ['nose', 'left'],
  },
  straightBackLean: {
    camera: { azimuth: 100, shot: 'thighs' },
    stool: true,
    start: { ...CROSSED_ARMS, chinTuck: 0.3 },
    move: [{ hipHinge: 30 }],
    arrows: [{ at: 'hips', arc: [84, 64], radius: 84 }],
    muscles: { backExtensors: 'both', neckExtensors: 'both' },
  },
  neckLift: {
    camera: { azimuth: 96, elevation: 18, shot: 'thighs' },
    stool: true,
    start: { hipHinge: 34.5, lowerBackFlex: 4, headFlex: 38, arms: FOREARM_ON_THIGH },
    move: [{ headFlex: -3, chinTuck: 0.5 }],
    arrows: [{ at: 'head', arc: [-15, 40], radius: 23 }],
    muscles: { neckExtensors: 'both' },
    outline: true,
  },
  airplaneHold: {
    camera: { azimuth: 0, shot: 'thighs' },
    start: { chinTuck: 0.4 },
    move: [
      { arms: { upperArm: [1, -0.04, 0.1], palm: [0, -1, 0], hand: 'flat' }, shoulderLift: -4 },
    ],
    arrows: [
      { at: 'leftShoulder', arc: [235, 198], radius: 62 },
      { at: 'rightShoulder', arc: [-55, -18], radius: 62 },
    ],
    muscles: { deltoid: 'both' },
  },
  wallPlank: {
    camera: { azimuth: 94, shot: 'full' },
    wall: { side: 'front', distance: 50.7 },
    start: {
      arms: { ...FOREARM_ON_WALL, wrist: [16, 141, 46.6] },
      bodyLean: 13,
      shoulderSqueeze: 0.6,
      upperBackFlex: -3,
    },
    move: [{ bodyLean: 9.3, shoulderSqueeze: -1, chinTuck: 0.4, upperBackFlex: 2 }],
    arrows: [{ at: 'upperBack', angle: 172, length: 20, shift: [-16, 2] }],
    muscles: { serratus: 'both', rhomboids: 'both' },
    outline: true,
  },
  tallHeelRaise: {
    camera: { azimuth: 100, shot: 'full' },
    wall: { side: 'front', distance: 39 },
    start: { arms: { touch: 'wall', contact: 'fingertips', shift: [0, 8, 0], heelLift: 18 } },
    move: [{ feet: { heelLift: 34 } }],
    arrows: [
      { at: 'leftHeel', angle: 90, length: 20, shift: [-22, 8] },
      { at: 'backOfHead', angle: 90, length: 20, shift: [-14, 0] },
    ],
    muscles: { calf: 'both' },
  },
};
