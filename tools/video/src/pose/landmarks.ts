import type { Vec3 } from '../math/vector';

/** Where the left hand rests, in the rest pose; it is mirrored for the right hand. */
export interface Landmark {
  /** The bone that carries the landmark, with `.L` for the hand's own side. Absent for props. */
  readonly bone?: string;
  readonly point: Vec3;
  readonly normal: Vec3;
  readonly fingers: Vec3;
  /** The preferred direction of the elbow, in chest space. */
  readonly elbow: Vec3;
}

// prettier-ignore
export const LANDMARKS = {
  crown: { bone: 'head', point: [-1, 80, 5.5], normal: [-0.05, 1, 0.2], fingers: [-1, 0, 0], elbow: [1, 0.2, 0.25] },
  forehead: { bone: 'head', point: [1, 73, 13.5], normal: [0.12, 0.33, 1], fingers: [-1, 0.8, 0], elbow: [0.8, -0.6, 0.4] },
  backOfHead: { bone: 'head', point: [7, 68, -2.5], normal: [0.75, -0.1, -0.7], fingers: [-0.6, 0.25, -0.7], elbow: [1, 0, 0.4] },
  sideOfHead: { bone: 'head', point: [8.5, 73.5, 4], normal: [1, 0.25, 0], fingers: [0, 1, -0.6], elbow: [1, -0.5, 0.5] },
  skullBase: { bone: 'head', point: [2.5, 65, -4], normal: [0.4, -0.3, -1], fingers: [-1, 0, -0.4], elbow: [1, 0, 0.5] },
  temple: { bone: 'head', point: [7, 70, 9], normal: [1, 0, 0.3], fingers: [0, 1, -0.2], elbow: [0.7, -1, 0.4] },
  cheek: { bone: 'head', point: [6.3, 64, 9], normal: [1, -0.2, 0.45], fingers: [0, 1, -0.5], elbow: [0.3, -1, 0.6] },
  eye: { bone: 'head', point: [4.7, 67.5, 13], normal: [0.45, 0, 1], fingers: [-0.15, 1, 0], elbow: [0.3, -1, 0.4] },
  shoulder: { bone: 'shoulder01.L', point: [17.5, 48.5, 2.5], normal: [0.3, 1, 0], fingers: [-0.4, 0, -1], elbow: [0.4, -0.5, 1] },
  oppositeShoulder: { bone: 'shoulder01.R', point: [-12, 44, 8], normal: [-0.1, 0.35, 1], fingers: [-1, 0.8, 0], elbow: [0.2, -1, 0.8] },
  oppositeShoulderTop: { bone: 'clavicle.R', point: [-11, 50, 4.5], normal: [-0.15, 0.8, 0.7], fingers: [-0.4, 0.6, -0.7], elbow: [0, -1, 0.8] },
  breastbone: { bone: 'spine01', point: [0, 42, 12], normal: [0, 0.45, 1], fingers: [-1, 0.5, 0], elbow: [0.8, -1, 0.2] },
  ribs: { bone: 'spine02', point: [12, 27, 9], normal: [1, 0, 0.55], fingers: [-0.5, -0.2, 1], elbow: [1, 0, -0.4] },
  belly: { bone: 'spine03', point: [8, 19, 12.5], normal: [0.4, 0, 1], fingers: [-1, -0.3, 0.3], elbow: [1, -0.3, -0.1] },
  hip: { bone: 'spine05', point: [14.5, 13, 7], normal: [1, 0.2, 0.4], fingers: [-0.3, -0.6, 1], elbow: [1, 0, -0.5] },
  lowerBack: { bone: 'spine05', point: [9, 11, -6], normal: [0.4, 0.25, -1], fingers: [-0.6, -1, -0.2], elbow: [0.6, 0, -1] },
  thigh: { bone: 'upperleg02.L', point: [12, -17, 12.5], normal: [0.1, 0, 1], fingers: [-0.1, -1, 0], elbow: [0.45, -0.2, -1] },
  oppositeThigh: { bone: 'upperleg02.R', point: [-13, -20, 12], normal: [-0.2, 0, 1], fingers: [-1, -0.6, 0], elbow: [0.8, -0.4, 0.2] },
  knee: { bone: 'upperleg02.L', point: [13, -26, 11.5], normal: [0.1, -0.1, 1], fingers: [0, -1, 0], elbow: [0.6, -0.4, -1] },
  shin: { bone: 'lowerleg01.L', point: [16, -48, 6.5], normal: [0.5, 0, 1], fingers: [0, -1, 0], elbow: [1, 0, -0.6] },
  outerKnee: { bone: 'lowerleg01.L', point: [18, -40, 5], normal: [1, 0, 0.55], fingers: [-0.5, -0.3, 1], elbow: [1, -0.7, 0] },
  oppositeInnerKnee: { bone: 'lowerleg01.R', point: [-9.5, -39, 6], normal: [1, 0, 0.5], fingers: [-0.5, -0.3, 1], elbow: [1, -0.7, 0] },
  innerShin: { bone: 'lowerleg01.L', point: [9, -48, 3], normal: [-1, 0, 0], fingers: [0, -0.5, 1], elbow: [0.8, -0.5, -0.6] },
  oppositeInnerShin: { bone: 'lowerleg01.R', point: [-11, -48, 2.5], normal: [1, 0, 0], fingers: [0, 0.2, 1], elbow: [0.8, -0.5, -0.6] },
  seat: { point: [23, 45, 2], normal: [0, 1, 0], fingers: [0.4, 0, 1], elbow: [0.4, 0, -1] },
  /** Measured from the surface of a wall in front. */
  wall: { point: [19, 124, 0], normal: [0, 0, -1], fingers: [0, 1, 0], elbow: [0.6, -1, -0.2] },
} satisfies Record<string, Landmark>;

export type LandmarkName = keyof typeof LANDMARKS;
