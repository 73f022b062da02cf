import { BufferAttribute, BufferGeometry, DoubleSide, Ray, type Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

export interface TriangleMesh {
  readonly positions: Float32Array;
  readonly triangles: Uint32Array;
}

export function toGeometry({ positions, triangles }: TriangleMesh): BufferGeometry {
  // MeshBVH reorders the index buffer, so it gets a copy.
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setIndex(new BufferAttribute(triangles.slice(), 1));
}

export function fromGeometry(geometry: BufferGeometry): TriangleMesh {
  if (!geometry.index) throw new Error('fromGeometry requires an indexed geometry');
  return {
    positions: Float32Array.from(geometry.attributes.position.array),
    triangles: Uint32Array.from(geometry.index.array),
  };
}

export const createBvh = (mesh: TriangleMesh) => new MeshBVH(toGeometry(mesh));

/** The distance to the first hit, or Infinity. */
export function castRay(bvh: MeshBVH, origin: Vector3, direction: Vector3, far = Infinity): number {
  return bvh.raycastFirst(new Ray(origin, direction), DoubleSide, 0, far)?.distance ?? Infinity;
}
