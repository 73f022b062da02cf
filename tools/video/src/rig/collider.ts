import { Box3, Triangle, Vector3 } from 'three';
import type { MeshBVH } from 'three-mesh-bvh';

import { Deformer } from './deformer';
import type { BonePalette } from './skinning';
import { toTriangleMesh } from '../figure/cage';
import type { Cage } from '../figure/types';
import { readVertex } from '../math/vector';
import { createBvh } from '../mesh/bvh';
import type { TrunkPose } from '../pose/types';

/** Gaps are measured up to this many centimetres, which keeps distant queries cheap. */
export const MAX_GAP = 5;

/** The signed distance to a posed part of the body. */
export class Collider {
  private readonly deformer: Deformer;
  private readonly positions: Float32Array;
  private readonly bvh: MeshBVH;
  private readonly bounds = new Box3();

  /** Only quads whose vertices all pass `isSolid` collide. */
  constructor(cage: Cage, isSolid: (restPoint: Vector3) => boolean = () => true) {
    const quads = cage.quads.filter((quad) =>
      quad.every((vertex) => isSolid(readVertex(cage.positions, vertex))),
    );
    this.deformer = new Deformer(cage);
    this.positions = cage.positions.slice();
    this.bvh = createBvh(toTriangleMesh({ ...cage, positions: this.positions, quads }));
  }

  updatePose(pose: TrunkPose, palette: BonePalette): void {
    this.positions.set(this.deformer.deformCage(pose, palette));
    this.bvh.refit();
    this.bvh.getBoundingBox(this.bounds).expandByScalar(MAX_GAP);
  }

  measureGap(point: Vector3): number {
    if (!this.bounds.containsPoint(point)) return MAX_GAP;
    const hit = this.bvh.closestPointToPoint(point, undefined, 0, MAX_GAP);
    const { index, attributes } = this.bvh.geometry;
    if (!hit || !index || hit.distance > MAX_GAP) return MAX_GAP;
    const [a, b, c] = index.array.subarray(hit.faceIndex * 3);
    const normal = new Triangle()
      .setFromAttributeAndIndices(attributes.position, a, b, c)
      .getNormal(new Vector3());
    // Past an open edge the offset is mostly tangential, and such a point is not inside.
    const isInside = hit.point.sub(point).dot(normal) > 0.85 * hit.distance;
    return isInside ? -hit.distance : hit.distance;
  }
}
