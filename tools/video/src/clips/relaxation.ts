import type { ClipDefinitions } from './types';

export const RELAXATION_CLIPS: ClipDefinitions = {
  sideNeckStretch: {
    camera: { azimuth: 0, shot: 'chest' },
    start: { leftArm: { touch: 'crown' } },
    move: [{ headSide: 32, upperBackSide: 3, rightShoulderLift: -4 }],
    arrows: [{ at: 'head', arc: [15, 60], radius: 20 }],
    muscles: { upperTrapezius: 'right' },
    leftSide: ['crown', 'left'],
  },
  bellyBreath: {
    camera: { azimuth: 60, shot: 'waist' },
    start: { arms: { touch: 'belly' }, eyesClosed: 1 },
    move: [{ bellyBreath: 1 }],
    arrows: [{ at: 'belly', angle: 0, shift: [17, 0] }],
    muscles: { abdomen: 'both' },
    outline: true,
  },
};
