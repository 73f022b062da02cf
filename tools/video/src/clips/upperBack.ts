import type { ClipDefinitions } from './types';
import { FOREARM_ON_WALL, GOALPOST, HANGING_SEATED } from '../pose/arms';
import type { AimedArm, PlacedArm } from '../pose/types';

const W_SHAPE: AimedArm = {
  upperArm: [0.65, -0.8, -0.1],
  forearm: [0.45, 1, 0],
  palm: [0, 0, 1],
  hand: 'flat',
};
const ELBOW_AT_WAIST: AimedArm = { upperArm: [0.17, -1, 0.05], palm: [-0.2, 1, 0], hand: 'flat' };
const CLASPED_BEHIND: PlacedArm = {
  wrist: [4.4, -36, -16.5],
  elbow: [1, 0, -0.6],
  straighten: [0, -1, 0],
  palm: [-1, 0, 0],
  fingers: [-0.15, -1, -0.45],
  hand: 'cupped',
};

export const UPPER_BACK_CLIPS: ClipDefinitions = {
  bladeSqueeze: {
    camera: { azimuth: 180, shot: 'chest' },
    start: { arms: HANGING_SEATED, shoulderSqueeze: -0.5, upperBackFlex: 4 },
    move: [{ shoulderSqueeze: 1.3, shoulderLift: -3, upperBackFlex: -4 }],
    arrows: [
      { at: 'upperBack', angle: 0, length: 11, shift: [-17, 0] },
      { at: 'upperBack', angle: 180, length: 11, shift: [17, 0] },
    ],
    muscles: { rhomboids: 'both' },
    outline: true,
  },
  seatedRow: {
    camera: { azimuth: 118, shot: 'waist' },
    stool: true,
    start: {
      arms: {
        upperArm: [0.08, -0.3, 1],
        forearm: [0.05, -0.12, 1],
        palm: [-1, 0, 0],
        hand: 'fist',
      },
      shoulderSqueeze: -0.5,
    },
    move: [
      {
        arms: {
          upperArm: [0.25, -1, -0.7],
          forearm: [0.05, -0.15, 1],
          palm: [-1, 0, 0],
          hand: 'fist',
        },
        shoulderSqueeze: 1,
        upperBackFlex: -4,
      },
    ],
    arrows: [{ at: 'leftElbow', angle: 180, length: 16, shift: [-16, 0] }],
    muscles: { rhomboids: 'both' },
  },
  forearmFan: {
    camera: { azimuth: 12, elevation: 16, shot: 'waist' },
    start: { arms: { ...ELBOW_AT_WAIST, forearm: [-0.05, 0.05, 1] } },
    move: [{ arms: { ...ELBOW_AT_WAIST, forearm: [1, 0.1, 0.55] }, shoulderSqueeze: 0.6 }],
    arrows: [
      { trace: 'leftHand', range: [0.35, 1], shift: [-7, -10] },
      { trace: 'rightHand', range: [0.3, 1], shift: [7, -10] },
    ],
    muscles: { deltoid: 'both' },
  },
  wSqueeze: {
    camera: { azimuth: 180, shot: 'thighs' },
    stool: true,
    start: { arms: GOALPOST, shoulderSqueeze: -0.2 },
    move: [{ arms: W_SHAPE, shoulderSqueeze: 1, upperBackFlex: -4 }],
    arrows: [
      { at: 'leftElbow', angle: -50, length: 15, shift: [-7, -11] },
      { at: 'rightElbow', angle: -130, length: 15, shift: [7, -11] },
    ],
    muscles: { lowerTrapezius: 'both' },
  },
  upperBackOpener: {
    camera: { azimuth: 35, shot: 'waist' },
    start: { arms: { touch: 'backOfHead', elbow: [0.3, 0, 1] }, upperBackFlex: 6 },
    move: [
      {
        arms: { touch: 'backOfHead', elbow: [1, 0, -0.1] },
        upperBackFlex: -15,
        shoulderSqueeze: 0.6,
      },
    ],
    arrows: [
      { at: 'leftElbow', angle: 180, shift: [-13, 0] },
      { at: 'chest', angle: 65, length: 15, shift: [22, -2] },
    ],
    muscles: { chest: 'both' },
  },
  butterflyArms: {
    camera: { azimuth: 0, shot: 'waist' },
    start: {
      arms: {
        upperArm: [-0.44, -0.2, 1],
        forearm: [-0.08, 1, 0.1],
        palm: [-1, 0, 0],
        hand: 'flat',
      },
    },
    move: [{ arms: GOALPOST, shoulderSqueeze: 0.7 }],
    arrows: [
      { at: 'leftElbow', angle: 180, length: 18, shift: [0, -14] },
      { at: 'rightElbow', angle: 0, length: 18, shift: [0, -14] },
    ],
    muscles: { chest: 'both' },
  },
  chairPress: {
    camera: { azimuth: 155, elevation: 10, shot: 'thighs' },
    stool: true,
    start: {
      arms: { touch: 'seat', heelLift: 35 },
      shoulderLift: 3,
      upperBackFlex: 14,
      lowerBackFlex: 8,
      pelvisTilt: -8,
    },
    move: [{ shoulderLift: -8, upperBackFlex: -4, lowerBackFlex: 0, pelvisTilt: 0 }],
    arrows: [
      { at: 'leftHand', angle: -90, length: 16, shift: [-11, 13] },
      { at: 'rightHand', angle: -90, length: 16, shift: [13, 13] },
    ],
    muscles: { lowerTrapezius: 'both' },
    outline: true,
  },
  goalpostRotation: {
    camera: { azimuth: 38, elevation: 10, shot: 'thighs' },
    start: { arms: { ...GOALPOST, forearm: [-0.05, 0, 1], palm: [0, -1, 0] } },
    move: [{ arms: GOALPOST, shoulderSqueeze: 0.4 }],
    arrows: [{ trace: 'rightHand', range: [0.2, 0.7], shift: [14, 10] }],
    muscles: { deltoid: 'both' },
  },
  yRaise: {
    camera: { azimuth: 180, shot: 'thighs' },
    move: [
      { arms: { upperArm: [1, -0.15, 0.55], palm: [-0.5, 0, 1], hand: 'flat' } },
      {
        arms: { upperArm: [0.7, 1, 0.15], palm: [-1, 0.6, 0.2], hand: 'flat' },
        shoulderLift: -5,
        shoulderSqueeze: 0.4,
      },
    ],
    arrows: [
      { at: 'leftShoulder', arc: [185, 150], radius: 62 },
      { at: 'rightShoulder', arc: [-5, 30], radius: 62 },
    ],
    muscles: { lowerTrapezius: 'both' },
  },
  bentOverFly: {
    camera: { azimuth: 32, elevation: 10, shot: 'full' },
    start: {
      hipHinge: 40,
      hipsForward: -12,
      hipsUp: -2.5,
      arms: { space: 'room', upperArm: [0.1, -1, 0.05], palm: [-1, 0, 0] },
    },
    move: [
      { arms: { space: 'room', upperArm: [1, 0, 0.05], palm: [0, -1, 0] }, shoulderSqueeze: 1 },
    ],
    arrows: [
      { trace: 'leftHand', range: [0.45, 0.8], shift: [-13, -10] },
      { trace: 'rightHand', range: [0.45, 0.8], shift: [13, -10] },
    ],
    muscles: { rhomboids: 'both', deltoid: 'both' },
  },
  wallPushUp: {
    camera: { azimuth: 100, shot: 'full' },
    wall: { side: 'front', distance: 58 },
    start: { arms: { touch: 'wall', shift: [4, 4, 0] }, bodyLean: 5.5 },
    move: [{ bodyLean: 13, shoulderSqueeze: 0.5 }],
    arrows: [{ at: 'upperBack', angle: -8, length: 22, shift: [-38, 4] }],
    muscles: { chest: 'both', deltoid: 'both' },
  },
  wallSlide: {
    camera: { azimuth: 87, shot: 'thighs' },
    wall: { side: 'front', distance: 27.7 },
    // `shoulderSqueeze` and `bodyLean` offset the elbow's arc, which keeps the elbow on the wall.
    start: { arms: { ...FOREARM_ON_WALL, wrist: [17, 141, 23.6] }, shoulderSqueeze: -0.4 },
    move: [
      { arms: { ...FOREARM_ON_WALL, wrist: [17.5, 152, 23.6] }, shoulderSqueeze: -0.15 },
      {
        arms: { ...FOREARM_ON_WALL, wrist: [18, 164, 23.6] },
        shoulderSqueeze: -0.7,
        bodyLean: 0.3,
      },
    ],
    arrows: [{ at: 'leftHand', angle: 90, length: 28, shift: [-48, -12] }],
    muscles: { serratus: 'both', lowerTrapezius: 'both' },
  },
  wallAngel: {
    camera: { azimuth: 28, shot: 'thighs' },
    wall: { side: 'behind', distance: 11 },
    start: { arms: W_SHAPE },
    move: [{ arms: { ...W_SHAPE, upperArm: [0.75, 1, -0.1], forearm: [-0.05, 1, 0] } }],
    arrows: [
      { at: 'leftElbow', angle: 90, length: 28, shift: [-30, 4] },
      { at: 'rightElbow', angle: 90, length: 28, shift: [30, 4] },
    ],
    muscles: { deltoid: 'both', chest: 'both' },
  },
  chestOpener: {
    camera: { azimuth: 84, shot: 'thighs' },
    start: { arms: CLASPED_BEHIND, shoulderSqueeze: 0.2 },
    move: [
      {
        arms: {
          ...CLASPED_BEHIND,
          wrist: [4.4, -30, -29],
          straighten: [0, -1, -0.6],
          fingers: [-0.15, -1, -0.8],
        },
        shoulderSqueeze: 1.1,
        upperBackFlex: -7,
        headFlex: 6,
      },
    ],
    arrows: [{ at: 'leftShoulder', arc: [-112, -135], radius: 66 }],
    muscles: { chest: 'both', frontShoulder: 'both' },
    outline: true,
  },
  wallChestStretch: {
    camera: { azimuth: -3, shot: 'thighs' },
    wall: { side: 'left', distance: 42 },
    start: {
      leftArm: {
        space: 'room',
        wrist: [38.5, 150, 0],
        elbow: [1, -1, 0],
        palm: [1, 0, 0.3],
        fingers: [0, 1, 0],
        hand: 'flat',
      },
    },
    move: [{ pelvisTurn: -12, upperBackTurn: -17, headTurn: -12, leftShoulderSqueeze: 1 }],
    arrows: [{ at: 'belly', arc: [-130, -10], radius: 30, flatten: 0.3, shift: [0, 10] }],
    muscles: { chest: 'left' },
    leftSide: ['leftElbow', 'left'],
  },
};
