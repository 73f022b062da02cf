import type { Vector3 } from 'three';

import { getDominantBoneIndex, selectVertices } from '../figure/cage';
import type { BoneData, Cage } from '../figure/types';
import { listVertices } from '../math/vector';

export type ProbeFilter = (boneName: string, restPoint: Vector3) => boolean;

/** A sparse sample of a cage's surface: one vertex in each grid cell of `spacing` centimetres. */
export function selectProbes(
  cage: Cage,
  bones: readonly BoneData[],
  spacing: number,
  isIncluded: ProbeFilter,
): Cage {
  const verticesByCell = new Map<string, number>();
  listVertices(cage.positions).forEach((point, vertex) => {
    if (!isIncluded(bones[getDominantBoneIndex(cage, vertex)].name, point)) return;
    // Rounding toward zero samples the two sides of the body alike.
    verticesByCell.set(point.divideScalar(spacing).roundToZero().toArray().join(), vertex);
  });
  return selectVertices(cage, [...verticesByCell.values()]);
}
