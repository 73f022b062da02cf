import type { Vec3 } from '../math/vector';
import type { Stencil } from '../mesh/stencil';
import type { Quad } from '../mesh/topology';

export type MaterialName = 'skin' | 'cloth' | 'hair' | 'eye' | 'matte' | 'chair' | 'wall';

export interface BoneData {
  readonly name: string;
  /** -1 for the root. Parents precede their children. */
  readonly parentIndex: number;
  readonly head: Vec3;
  readonly tail: Vec3;
}

export const BONES_PER_VERTEX = 4;

/** A skinned control mesh in the rest pose. */
export interface Cage {
  readonly positions: Float32Array;
  readonly quads: readonly Quad[];
  readonly boneIndices: Uint8Array;
  readonly boneWeights: Float32Array;
}

/** A drawn surface that a stencil derives from a cage. */
export interface Layer {
  readonly material: MaterialName;
  readonly stencil: Stencil;
  /** In the rest pose, without the relief. */
  readonly positions: Float32Array;
  readonly triangles: Uint32Array;
  /** Linear RGB per vertex. */
  readonly colors: Float32Array;
  /** Centimetres along the posed normal, per vertex: folds and raised trims. */
  readonly relief?: Float32Array;
  /** The fraction of ambient light that reaches each vertex. */
  readonly exposure: Float32Array;
}

export interface Part {
  readonly cage: Cage;
  readonly layers: readonly Layer[];
}

/** In centimetres, in the rest pose: standing with the arms out and the pelvis at the origin. */
export interface Figure {
  readonly bones: readonly BoneData[];
  readonly skin: Part;
  readonly shirt: Part;
  readonly trousers: Part;
  readonly details: readonly Part[];
  /** The outer surface of head and hair, for collisions only. */
  readonly headEnvelope: Cage;
}
