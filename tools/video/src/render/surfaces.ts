import { BoxGeometry, Color, type Matrix4 } from 'three';
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';

import { packPoints } from '../figure/cage';
import type { Layer, MaterialName } from '../figure/types';
import { listVertices, toVector } from '../math/vector';
import { fromGeometry } from '../mesh/bvh';
import { applyStencil } from '../mesh/stencil';
import { computeNormals } from '../mesh/topology';
import type { Prop } from '../scene/props';

/** A posed mesh in view space, with counter-clockwise front faces. */
export interface Surface {
  readonly material: MaterialName;
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  readonly triangles: Uint32Array;
  readonly colors: Float32Array;
  readonly exposure?: Float32Array;
  readonly muscleMask?: Float32Array;
}

export function transformPoints(points: Float32Array, { elements: m }: Matrix4): Float32Array {
  const result = new Float32Array(points.length);
  for (let i = 0; i < points.length; i += 3) {
    for (let axis = 0; axis < 3; axis++) {
      result[i + axis] =
        m[axis] * points[i] +
        m[axis + 4] * points[i + 1] +
        m[axis + 8] * points[i + 2] +
        m[axis + 12];
    }
  }
  return result;
}

/** A mirrored view turns triangles inside out, which reversing their corners undoes. */
export const orientTriangles = (triangles: Uint32Array, viewMatrix: Matrix4) =>
  viewMatrix.determinant() < 0 ? triangles.toReversed() : triangles;

export function createLayerSurface(layer: Layer, cagePositions: Float32Array): Surface {
  const { relief, triangles } = layer;
  const positions = applyStencil(layer.stencil, cagePositions);
  if (relief) {
    const normals = computeNormals(positions, triangles);
    for (let i = 0; i < positions.length; i++)
      positions[i] += normals[i] * relief[Math.floor(i / 3)];
  }
  return { ...layer, positions, normals: computeNormals(positions, triangles) };
}

/** Props are finely divided, so that per-vertex lighting shows the figure's shadow on them. */
export function createPropSurface(
  { centre, size, radius, color, material = 'chair' }: Prop,
  viewMatrix: Matrix4,
): Surface {
  const segmentCounts = size.map((length) =>
    Math.max(6, Math.round(length / (material === 'wall' ? 1.6 : 1))),
  );
  const geometry = new BoxGeometry(...size, ...segmentCounts)
    .deleteAttribute('normal')
    .deleteAttribute('uv');
  const box = fromGeometry(mergeVertices(geometry));
  const innerCorner = toVector(size).multiplyScalar(0.5).subScalar(radius);
  const points = listVertices(box.positions).map((point) => {
    const inner = point.clone().clamp(innerCorner.clone().negate(), innerCorner);
    return point.sub(inner).setLength(radius).add(inner).add(toVector(centre));
  });
  const positions = transformPoints(packPoints(points), viewMatrix);
  const triangles = orientTriangles(box.triangles, viewMatrix);
  const channels = new Color(color).toArray();
  const colors = positions.map((_, index) => channels[index % 3]);
  return { material, positions, triangles, colors, normals: computeNormals(positions, triangles) };
}
