import type { ClipDefinitions } from './types';
import { HANGING_SEATED } from '../pose/arms';
import type { AimedArm, TouchingArm } from '../pose/types';

const ON_TEMPLE: TouchingArm = { touch: 'temple', contact: 'fingertips', heelLift: 25 };
const ON_SKULL_BASE: TouchingArm = {
  touch: 'skullBase',
  contact: 'fingertips',
  elbow: [0.7, -0.3, 1],
  hand: 'relaxed',
  heelLift: 22,
};
const DANGLING: AimedArm = { space: 'room', upperArm: [0.14, -1, -0.18], palm: [-1, 0, 0] };

export const RELAXATION_CLIPS: ClipDefinitions = {
  sideNeckStretch: {
    camera: { azimuth: 0, shot: 'chest' },
    start: { leftArm: { touch: 'crown' } },
    move: [{ headSide: 32, upperBackSide: 3, rightShoulderLift: -4 }],
    arrows: [{ at: 'head', arc: [15, 55], radius: 24 }],
    muscles: { upperTrapezius: 'right' },
    leftSide: ['crown', 'left'],
  },
  diagonalNeckStretch: {
    camera: { azimuth: -15, elevation: 2, shot: 'head' },
    move: [{ headTurn: 42 }, { headFlex: 32, headSide: 12 }],
    path: 'steps',
    arrows: [{ at: 'head', arc: [165, 215], radius: 18, appearsAt: 0.5 }],
    muscles: { levatorScapulae: 'right' },
    leftSide: ['nose', 'left'],
  },
  napeStretch: {
    camera: { azimuth: 115, elevation: 8, shot: 'chest' },
    start: { arms: { touch: 'backOfHead', elbow: [1, 0, 0.8] } },
    move: [{ headFlex: 36, headNod: 4 }],
    arrows: [{ at: 'head', arc: [65, 15], radius: 21 }],
    muscles: { neckExtensors: 'both' },
  },
  shrugRelease: {
    camera: { azimuth: 0, shot: 'chest' },
    start: { arms: HANGING_SEATED, shoulderLift: -3 },
    move: [{ shoulderLift: 27 }],
    arrows: [
      { at: 'leftShoulder', angle: 90, length: 11, shift: [-5, 13] },
      { at: 'rightShoulder', angle: 90, length: 11, shift: [5, 13] },
    ],
    muscles: { upperTrapezius: 'both' },
  },
  bellyBreath: {
    camera: { azimuth: 60, shot: 'waist' },
    start: { arms: { touch: 'belly', shift: [2, 0, -0.5] }, eyesClosed: 1 },
    move: [{ bellyBreath: 1 }],
    arrows: [{ at: 'belly', angle: 0, shift: [17, 0] }],
    muscles: { abdomen: 'both' },
    outline: true,
  },
  ribBreath: {
    camera: { azimuth: 0, shot: 'waist' },
    stool: true,
    start: { arms: { touch: 'ribs', shift: [0.5, -1, -1], heelLift: 5 } },
    move: [{ ribBreath: 1 }],
    arrows: [
      { at: 'belly', angle: 180, length: 11, shift: [-26, -5] },
      { at: 'belly', angle: 0, length: 11, shift: [26, -5] },
    ],
    muscles: { ribs: 'both' },
    outline: true,
  },
  sunBreath: {
    camera: { azimuth: 0, shot: 'thighs' },
    move: [
      { arms: { upperArm: [1, 0, 0.25], palm: [0, 0, 1] }, ribBreath: 0.5 },
      {
        arms: { upperArm: [0.35, 1, 0.2], forearm: [0, 1, 0.15], palm: [-1, 0, 0.2] },
        ribBreath: 1,
      },
    ],
    arrows: [
      { at: 'leftShoulder', arc: [150, 110], radius: 64 },
      { at: 'rightShoulder', arc: [30, 70], radius: 64 },
    ],
    muscles: { flank: 'both' },
  },
  jawRelease: {
    camera: { azimuth: 72, elevation: 0, shot: 'head' },
    move: [{ jawOpen: 0.75 }],
    arrows: [{ at: 'chin', angle: -90, length: 8, shift: [9, 2] }],
    muscles: { jaw: 'both' },
  },
  eyePalming: {
    camera: { azimuth: 50, shot: 'waist' },
    start: { eyesClosed: 1 },
    move: [
      {
        arms: {
          upperArm: [0.15, -1, 0.55],
          forearm: [-0.2, 0.7, 1],
          palm: [-0.7, 0.5, -0.5],
          hand: 'cupped',
        },
      },
      { arms: { touch: 'eye', shift: [-0.6, -1.2, 0], heelLift: -5, hand: 'thumbTucked' } },
    ],
    arrows: [{ at: 'head', arc: [-25, 5], radius: 36 }],
    muscles: { temple: 'both', jaw: 'both' },
  },
  templeMassage: {
    camera: { azimuth: 0, shot: 'chest' },
    start: { arms: { ...ON_TEMPLE, shift: [0, -1.2, 0] }, eyesClosed: 1 },
    move: [
      { arms: { ...ON_TEMPLE, shift: [0, 0, 1.2] } },
      { arms: { ...ON_TEMPLE, shift: [0, 1.2, 0] } },
      { arms: { ...ON_TEMPLE, shift: [0, 0, -1.2] } },
    ],
    path: 'cycle',
    arrows: [
      { at: 'head', arc: [-60, 220], radius: 4, shift: [-20, 8] },
      { at: 'head', arc: [240, -40], radius: 4, shift: [20, 8] },
    ],
    muscles: { temple: 'both' },
  },
  skullBaseMassage: {
    camera: { azimuth: 180, shot: 'chest' },
    start: { arms: { ...ON_SKULL_BASE, shift: [-1.5, 1.5, 0] }, headNod: 6 },
    move: [{ arms: { ...ON_SKULL_BASE, shift: [1.8, 1.5, 0.5] } }],
    arrows: [
      { at: 'head', angle: 180, length: 10, shift: [-17, 9] },
      { at: 'head', angle: 0, length: 10, shift: [17, 9] },
    ],
    muscles: { skullBase: 'both' },
  },
  shoulderKnead: {
    camera: { azimuth: 35, elevation: 12, shot: 'chest' },
    start: {
      leftArm: HANGING_SEATED,
      rightArm: { touch: 'oppositeShoulderTop', shift: [0, 1, -2], hand: 'flat' },
    },
    move: [{ rightArm: { touch: 'oppositeShoulderTop', shift: [0, 1, -2] }, leftShoulderLift: -3 }],
    arrows: [{ at: 'leftShoulder', angle: -60, length: 9, shift: [-4, 15] }],
    muscles: { upperTrapezius: 'left' },
    leftSide: ['rightHand', 'left'],
  },
  selfHug: {
    camera: { azimuth: 30, shot: 'waist' },
    stool: true,
    start: {
      rightArm: { touch: 'oppositeShoulder' },
      leftArm: { touch: 'oppositeShoulder', shift: [-3, 1, 0], elbow: [0.2, -0.3, 1] },
      shoulderSqueeze: -0.6,
    },
    move: [{ lowerBackFlex: 10, upperBackFlex: 3, headFlex: 20, eyesClosed: 1 }],
    arrows: [{ at: 'head', arc: [35, -5], radius: 21 }],
    muscles: { upperTrapezius: 'both', rhomboids: 'both' },
  },
  fistRelease: {
    camera: { azimuth: 42, shot: 'waist' },
    move: [
      {
        arms: {
          upperArm: [0.2, -1, 0.25],
          forearm: [0.05, 1, 0.6],
          palm: [-1, 0, -0.2],
          hand: 'fist',
        },
      },
    ],
    arrows: [{ at: 'rightElbow', arc: [-10, 45], radius: 30 }],
    muscles: { forearm: 'both' },
  },
  armPendulum: {
    camera: { azimuth: 100, shot: 'full' },
    wall: { side: 'front', distance: 64 },
    start: {
      hipHinge: 40,
      hipsForward: -10,
      hipsUp: -2,
      rightArm: { touch: 'wall', shift: [0, 2, 0] },
      leftArm: DANGLING,
    },
    move: [{ leftArm: { ...DANGLING, upperArm: [0.1, -1, 0.4] } }],
    arrows: [
      { at: 'leftShoulder', arc: [-80, -66], radius: 72 },
      { at: 'leftShoulder', arc: [-84, -98], radius: 72 },
    ],
    muscles: { deltoid: 'left' },
    leftSide: ['leftHand', 'forward'],
  },
};
