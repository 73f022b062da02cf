import { Matrix4, Quaternion, Vector3 } from 'three';

import type { Skeleton } from './skeleton';
import { BONES_PER_VERTEX, type Cage } from '../figure/types';

/** Each bone's rest-to-world transform, flattened for the skinning loops. */
export interface BonePalette {
  /** 16 values per bone, column-major. */
  readonly matrices: Float32Array;
  /** 8 values per bone: the real part, then the dual part. */
  readonly dualQuaternions: Float32Array;
}

export function createPalette({ bones }: Skeleton): BonePalette {
  const matrices = new Float32Array(bones.length * 16);
  const dualQuaternions = new Float32Array(bones.length * 8);
  const matrix = new Matrix4();
  bones.forEach((bone, index) => {
    const { x, y, z } = bone.toWorld(new Vector3());
    matrix
      .makeRotationFromQuaternion(bone.rotation)
      .setPosition(x, y, z)
      .toArray(matrices, index * 16);
    bone.rotation.toArray(dualQuaternions, index * 8);
    new Quaternion(x / 2, y / 2, z / 2, 0)
      .multiply(bone.rotation)
      .toArray(dualQuaternions, index * 8 + 4);
  });
  return { matrices, dualQuaternions };
}

/** Linear blend skinning of one vector per cage vertex: `w` is 1 for points and 0 for offsets. */
export function skinLinear(cage: Cage, vectors: Float32Array, { matrices }: BonePalette, w: 0 | 1) {
  const { boneIndices, boneWeights } = cage;
  const result = new Float32Array(vectors.length);
  for (let influence = 0; influence < boneWeights.length; influence++) {
    const weight = boneWeights[influence];
    if (weight === 0) continue;
    const i = Math.floor(influence / BONES_PER_VERTEX) * 3;
    for (let axis = 0; axis < 3; axis++) {
      const m = boneIndices[influence] * 16 + axis;
      const rotated =
        matrices[m] * vectors[i] +
        matrices[m + 4] * vectors[i + 1] +
        matrices[m + 8] * vectors[i + 2];
      result[i + axis] += weight * (rotated + matrices[m + 12] * w);
    }
  }
  return result;
}

function blendDualQuaternions(cage: Cage, vertex: number, source: Float32Array, sum: Float64Array) {
  const first = vertex * BONES_PER_VERTEX;
  for (let k = 0; k < 8; k++) sum[k] = 0;
  for (let influence = first; influence < first + BONES_PER_VERTEX; influence++) {
    const weight = cage.boneWeights[influence];
    if (weight === 0) continue;
    const q = cage.boneIndices[influence] * 8;
    const alignment =
      source[q] * sum[0] + source[q + 1] * sum[1] + source[q + 2] * sum[2] + source[q + 3] * sum[3];
    for (let k = 0; k < 8; k++) sum[k] += source[q + k] * (alignment < 0 ? -weight : weight);
  }
}

/** The mean of linear and dual quaternion skinning: at a joint one collapses and the other bulges. */
export function skinPoints(cage: Cage, points: Float32Array, palette: BonePalette): Float32Array {
  const result = skinLinear(cage, points, palette, 1);
  const q = new Float64Array(8);
  for (let i = 0; i < points.length; i += 3) {
    blendDualQuaternions(cage, i / 3, palette.dualQuaternions, q);
    const scale = 2 / (q[0] * q[0] + q[1] * q[1] + q[2] * q[2] + q[3] * q[3]);
    const x = q[1] * points[i + 2] - q[2] * points[i + 1] + q[3] * points[i] + q[4];
    const y = q[2] * points[i] - q[0] * points[i + 2] + q[3] * points[i + 1] + q[5];
    const z = q[0] * points[i + 1] - q[1] * points[i] + q[3] * points[i + 2] + q[6];
    const offsetX = scale * (q[1] * z - q[2] * y + q[3] * q[4] - q[7] * q[0]);
    const offsetY = scale * (q[2] * x - q[0] * z + q[3] * q[5] - q[7] * q[1]);
    const offsetZ = scale * (q[0] * y - q[1] * x + q[3] * q[6] - q[7] * q[2]);
    result[i] = (result[i] + points[i] + offsetX) / 2;
    result[i + 1] = (result[i + 1] + points[i + 1] + offsetY) / 2;
    result[i + 2] = (result[i + 2] + points[i + 2] + offsetZ) / 2;
  }
  return result;
}
