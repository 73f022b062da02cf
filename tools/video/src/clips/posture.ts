import type { ClipDefinitions } from './types';

export const POSTURE_CLIPS: ClipDefinitions = {
  chinTuck: {
    camera: { azimuth: 88, elevation: 2, shot: 'head' },
    start: { chinTuck: -0.25 },
    move: [{ chinTuck: 0.85 }],
    arrows: [{ at: 'chin', angle: 180, length: 9, shift: [10, 1] }],
    muscles: { deepNeckFlexors: 'both' },
    outline: true,
  },
};
