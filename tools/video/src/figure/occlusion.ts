import type { Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { MeshBVH } from 'three-mesh-bvh';

import type { Layer } from './types';
import { listSphereDirections, listVertices, readVertex } from '../math/vector';
import { castRay, toGeometry } from '../mesh/bvh';
import { computeNormals } from '../mesh/topology';

const RAY_DIRECTIONS = listSphereDirections(64);
const RAY_LENGTH = 6;

function measureExposure(bvh: MeshBVH, point: Vector3, normal: Vector3): number {
  const origin = point.addScaledVector(normal, 0.08);
  let blocked = 0;
  let total = Number.EPSILON;
  for (const direction of RAY_DIRECTIONS) {
    const weight = direction.dot(normal);
    if (weight < 0.1) continue;
    const distance = Math.min(castRay(bvh, origin, direction, RAY_LENGTH), RAY_LENGTH);
    blocked += weight * (1 - (distance / RAY_LENGTH) ** 2);
    total += weight;
  }
  return 1 - blocked / total;
}

function blurValues(values: readonly number[], triangles: Uint32Array): number[] {
  const sums = [...values];
  const counts = values.map(() => 1);
  triangles.forEach((vertex, corner) => {
    const nextCorner = corner % 3 === 2 ? corner - 2 : corner + 1;
    sums[vertex] += values[triangles[nextCorner]];
    counts[vertex]++;
  });
  return sums.map((sum, vertex) => sum / counts[vertex]);
}

/** Bakes rest-pose ambient occlusion into each layer's `exposure`. */
export function bakeOcclusion(layers: readonly Layer[]): void {
  const bvh = new MeshBVH(mergeGeometries(layers.map(toGeometry)));
  for (const { positions, triangles, exposure } of layers) {
    const normals = computeNormals(positions, triangles);
    const samples = listVertices(positions).map((point, vertex) =>
      measureExposure(bvh, point, readVertex(normals, vertex)),
    );
    exposure.set(blurValues(blurValues(samples, triangles), triangles));
  }
}
