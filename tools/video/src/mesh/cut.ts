import { combineRows, type StencilMesh, type StencilRow } from './stencil';
import { getEdgeKey } from './topology';

/** Keeps the region where `values` (one per vertex) is positive, splitting triangles at zero. */
export function cutMesh(mesh: StencilMesh, values: readonly number[]): StencilMesh {
  const rows: StencilRow[] = [];
  const triangles: number[] = [];
  const rowIndices = new Map<number, number>();

  // With a === b this adds the vertex itself, otherwise the zero crossing of the edge.
  const addVertex = (a: number, b: number): number => {
    const existingIndex = rowIndices.get(getEdgeKey(a, b));
    if (existingIndex !== undefined) return existingIndex;
    const t = a === b ? 0 : values[a] / (values[a] - values[b]);
    rowIndices.set(getEdgeKey(a, b), rows.length);
    return (
      rows.push(
        combineRows([
          [mesh.rows[a], 1 - t],
          [mesh.rows[b], t],
        ]),
      ) - 1
    );
  };

  for (let first = 0; first < mesh.triangles.length; first += 3) {
    const polygon: number[] = [];
    for (let corner = 0; corner < 3; corner++) {
      const a = mesh.triangles[first + corner];
      const b = mesh.triangles[first + ((corner + 1) % 3)];
      if (values[a] > 0) polygon.push(addVertex(a, a));
      if (values[a] > 0 !== values[b] > 0) polygon.push(addVertex(a, b));
    }
    for (let corner = 2; corner < polygon.length; corner++) {
      triangles.push(polygon[0], polygon[corner - 1], polygon[corner]);
    }
  }
  return { rows, triangles };
}
